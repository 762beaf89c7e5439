import type { VesselCard } from "@boat-rental/api";
import { searchKey, selectIsOffline, useAppSelector, type SearchFilters } from "@boat-rental/redux";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LoadingState } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { space } from "../../../theme";
import { DemoNote } from "../DemoNote";
import { StaleNotice } from "../../../components/StaleNotice";
import { useServerTraits } from "../useCatalogue";
import { NoMatches } from "./NoMatches";
import { ResultsHeading } from "./ResultsHeading";
import { Unanswered } from "./Unanswered";
import type { VesselSearch } from "./useVesselSearch";
import { VesselTile } from "./VesselTile";

interface VesselResultsProps {
    filters: SearchFilters;
    search: VesselSearch;
    /** Scrolls away above the first boat. */
    children: ReactNode;
}

const idOf = ({ id }: VesselCard): string => id;
/** A boat that two searches share would otherwise hold the list at its own position. */
const NO_ANCHORING = { disabled: true };

export function VesselResults({ filters, search, children }: VesselResultsProps): ReactElement {
    const { t } = useTranslation();
    const { results, error, isBare, isFetching, refetch } = search;
    const { occasion, date, partySize } = filters;
    const { takesCards } = useServerTraits();
    const isOffline = useAppSelector(selectIsOffline);
    const [refreshing, setRefreshing] = useState(false);
    const list = useRef<FlashListRef<VesselCard>>(null);

    const key = searchKey(filters);
    const shownKey = useRef(key);
    useEffect(() => {
        if (shownKey.current !== key) list.current?.scrollToOffset({ offset: 0, animated: false });
        shownKey.current = key;
    }, [key]);

    // On a short screen, what to do about an empty list would lie below the posters, out of sight.
    const headerHeight = useRef(0);
    const showWayOut = (): void => {
        if (isBare) list.current?.scrollToOffset({ offset: headerHeight.current, animated: false });
    };

    const renderTile = useCallback(
        ({ item }: { item: VesselCard }) => (
            <VesselTile vessel={item} occasion={occasion} date={date} partySize={partySize} takesCards={takesCards} />
        ),
        [occasion, date, partySize, takesCards]
    );
    const refresh = (): void => {
        setRefreshing(true);
        void refetch().finally(() => setRefreshing(false));
    };

    const total = results?.total ?? 0;
    const hasMore = results !== undefined && results.items.length < total;
    const failure = <StaleNotice error={error} onRetry={refetch} />;

    return (
        <FlashList
            ref={list}
            testID="vessel-results"
            data={results?.items}
            keyExtractor={idOf}
            renderItem={renderTile}
            maintainVisibleContentPosition={NO_ANCHORING}
            drawDistance={700}
            onContentSizeChange={showWayOut}
            onEndReached={search.loadMore}
            onEndReachedThreshold={3}
            refreshing={refreshing}
            onRefresh={refresh}
            ListHeaderComponent={
                <View
                    style={styles.header}
                    onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
                >
                    {children}
                    {total > 0 && (
                        <View style={styles.summary}>
                            <ResultsHeading filters={filters} total={total} isChecking={search.isChecking} />
                            {failure}
                        </View>
                    )}
                </View>
            }
            ListEmptyComponent={
                results && !error ? (
                    <NoMatches date={date} nearestFreeDates={results.nearestFreeDates} />
                ) : (
                    <Unanswered error={error} onRetry={refetch} />
                )
            }
            ListFooterComponent={
                total > 0 ? (
                    <View style={styles.footer}>
                        {hasMore && isFetching && <LoadingState />}
                        {hasMore && (isOffline ? <QuietText>{t("explore.moreWhenOnline")}</QuietText> : failure)}
                        <DemoNote />
                    </View>
                ) : null
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: space.sm, paddingBottom: space.md },
    summary: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
    footer: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
