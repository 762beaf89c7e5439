import type { VesselCard } from "@boat-rental/api";
import { searchKey, selectIsOffline, useAppSelector } from "@boat-rental/redux";
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadingState } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { StaleNotice } from "../../../components/StaleNotice";
import { space, useAppTheme } from "../../../theme";
import { DemoNote } from "../DemoNote";
import { experienceOf } from "../experiences";
import { offerOfCard } from "../pitch";
import { OccasionEntries } from "../search/OccasionEntries";
import { useTileWording } from "../tiles/useTileWording";
import { useServerTraits } from "../useCatalogue";
import type { SearchControl } from "../useFilters";
import { BoatList, type BoatListRef } from "./BoatList";
import { NoMatches } from "./NoMatches";
import { ResultsHeading } from "./ResultsHeading";
import { Unanswered } from "./Unanswered";
import type { VesselSearch } from "./useVesselSearch";

interface VesselResultsProps {
    control: SearchControl;
    search: VesselSearch;
}

export const VesselResults = memo(function VesselResults({ control, search }: VesselResultsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const wording = useTileWording();
    const { filters } = control;
    const { results, occasionCounts, error, isBare, isChecking, retry } = search;
    const { occasion, partySize } = filters;
    const { takesCards } = useServerTraits();
    const isOffline = useAppSelector(selectIsOffline);
    const [refreshing, setRefreshing] = useState(false);
    const list = useRef<BoatListRef<VesselCard>>(null);
    const { Lead, Tile, shape } = experienceOf(occasion);

    const key = searchKey(filters);
    const shownKey = useRef(key);
    useLayoutEffect(() => {
        if (shownKey.current !== key) list.current?.scrollToOffset({ offset: 0, animated: false });
        shownKey.current = key;
    }, [key]);
    // The list holds on to the boat in view when others come or go. A boat that two searches share must not hold it.
    const keyOf = useCallback(({ id }: VesselCard) => key + id, [key]);

    // On a short screen, what to do about an empty list would lie below the controls, out of sight.
    const headerHeight = useRef(0);
    const showWayOut = (): void => {
        if (isBare) list.current?.scrollToOffset({ offset: headerHeight.current, animated: false });
    };

    const renderTile = useCallback(
        ({ item, index }: { item: VesselCard; index: number }) => (
            <Tile
                offer={offerOfCard(item, { occasion, partySize })}
                wording={wording}
                shape={shape}
                takesCards={takesCards}
                isFirst={index === 0}
            />
        ),
        [Tile, shape, occasion, partySize, takesCards, wording]
    );
    const pull = (): void => {
        setRefreshing(true);
        void search.refresh().finally(() => setRefreshing(false));
    };

    const total = results?.total ?? 0;
    const hasMore = results !== undefined && results.items.length < total;
    const failure = total > 0 && error !== undefined && <StaleNotice error={error} onRetry={retry} />;
    const whyNoMore = isOffline ? <QuietText>{t("explore.moreWhenOnline")}</QuietText> : failure;
    // Each page and each refresh redraws the list: these parts are redrawn only when they change.
    const entries = useMemo(() => <OccasionEntries {...control} counts={occasionCounts} />, [control, occasionCounts]);
    const lead = useMemo(() => <Lead {...control} />, [Lead, control]);
    const heading = useMemo(
        () => <ResultsHeading {...control} total={total} isChecking={isChecking} />,
        [control, total, isChecking]
    );

    return (
        <BoatList
            ref={list}
            testID="vessel-results"
            style={{ backgroundColor: colors.background }}
            data={results?.items}
            keyExtractor={keyOf}
            renderItem={renderTile}
            onContentSizeChange={showWayOut}
            onEndReached={search.loadMore}
            onEndReachedThreshold={4}
            refreshing={refreshing}
            onRefresh={pull}
            ListHeaderComponent={
                <View
                    style={styles.header}
                    onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
                >
                    {entries}
                    {lead}
                    {heading}
                    {failure && <View style={styles.gutter}>{failure}</View>}
                </View>
            }
            ListEmptyComponent={
                results && !error ? (
                    <NoMatches filters={filters} nearestFreeDates={results.nearestFreeDates} />
                ) : (
                    <Unanswered error={error} onRetry={retry} />
                )
            }
            ListFooterComponent={
                total > 0 ? (
                    <View style={[styles.gutter, styles.footer]}>
                        {search.isLoadingMore && <LoadingState />}
                        {hasMore ? whyNoMore : <DemoNote />}
                    </View>
                ) : null
            }
        />
    );
});

const styles = StyleSheet.create({
    header: { gap: space.md, paddingVertical: space.sm },
    gutter: { paddingHorizontal: space.lg },
    footer: { gap: space.lg, paddingBottom: space.xl },
});
