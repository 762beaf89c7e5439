import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useRefreshOnReturn } from "../hooks/useRefreshOnReturn";
import { space } from "../theme";
import { LoadingState, QueryPlaceholder, type QueryState } from "./QueryView";
import { StaleNotice } from "./StaleNotice";

interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
    // The hooks' result types are too wide a union to infer the item from.
    query: PagedQuery<NoInfer<Item>>;
    /** Shown until the server answers. */
    saved?: Item[];
    /** Scrolls with the list. */
    header?: ReactElement | null;
    empty: ReactElement | null;
    children: (item: Item) => ReactElement;
}

/** An endless list, with its loading, empty and error states. It is read again when it comes back into view. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
    const { query, saved = [], header, empty, children } = props;
    const items = query.currentData?.pages.flatMap((page) => page.items) ?? saved;
    // Without items the placeholder gives the error.
    const showsError = (query.currentData !== undefined || items.length > 0) && !query.isFetching;
    const [pulling, setPulling] = useState(false);
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    useRefreshOnReturn(query.refetch);

    const refresh = async (): Promise<void> => {
        setPulling(true);
        await query.refetch();
        setPulling(false);
    };

    return (
        <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View style={styles.gutter}>{children(item)}</View>}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={pulling}
            onRefresh={refresh}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            onEndReachedThreshold={1}
            ListHeaderComponent={header && <View style={styles.gutter}>{header}</View>}
            ListEmptyComponent={query.currentData ? empty : <QueryPlaceholder query={query} />}
            ListFooterComponent={
                <View style={styles.gutter}>
                    {query.isFetchingNextPage && <LoadingState />}
                    {showsError && <StaleNotice error={query.error} onRetry={retry} />}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({ gutter: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg } });
