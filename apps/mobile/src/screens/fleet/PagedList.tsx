import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorNotice } from "../../components/ErrorNotice";
import { LoadingState, QueryPlaceholder, type QueryState } from "../../components/QueryView";
import { layout } from "./layout";

interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
    // The hooks' result types are too wide a union to infer the item from.
    query: PagedQuery<NoInfer<Item>>;
    /** Scrolls with the list. */
    header?: ReactElement | null;
    empty: ReactElement | null;
    children: (item: Item) => ReactElement;
}

/** An endless list, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
    const { query, header, empty, children } = props;
    const [pulling, setPulling] = useState(false);
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;

    const refresh = async (): Promise<void> => {
        setPulling(true);
        await query.refetch();
        setPulling(false);
    };

    return (
        <FlashList
            data={query.currentData?.pages.flatMap((page) => page.items)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View style={layout.gutter}>{children(item)}</View>}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={pulling}
            onRefresh={refresh}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            ListHeaderComponent={header && <View style={layout.gutter}>{header}</View>}
            ListEmptyComponent={query.currentData ? empty : <QueryPlaceholder query={query} />}
            ListFooterComponent={
                <View style={layout.gutter}>
                    {query.isFetchingNextPage && <LoadingState />}
                    {query.currentData && !query.isFetching && <ErrorNotice error={query.error} onRetry={retry} />}
                </View>
            }
        />
    );
}
