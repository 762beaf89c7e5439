import { useTripPagesInfiniteQuery, type Booking } from "@boat-rental/api";
import { STATUSES_OF_TAB, type TripTab } from "@boat-rental/core";
import { selectIsOffline, selectSavedTrips, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import emptyTrips from "../../../../assets/empty-trips.webp";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { LoadingState, QueryPlaceholder } from "../../../components/QueryView";
import { space } from "../../../theme";
import { TripCard } from "./TripCard";

function savedOfTab(saved: Booking[], tab: TripTab): Booking[] {
    const soonestFirst = saved
        .filter(({ status }) => STATUSES_OF_TAB[tab].includes(status))
        .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
    return tab === "past" ? soonestFirst.reverse() : soonestFirst;
}

export function TripList({ tab }: { tab: TripTab }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const saved = useAppSelector(selectSavedTrips);
    const offline = useAppSelector(selectIsOffline);
    const query = useTripPagesInfiniteQuery(tab, { refetchOnFocus: true });
    const [pulling, setPulling] = useState(false);
    const trips = query.currentData?.pages.flatMap((page) => page.items) ?? savedOfTab(saved, tab);

    if (trips.length === 0) {
        if (!query.currentData) return <QueryPlaceholder query={query} />;
        return (
            <ScrollView contentContainerStyle={styles.empty}>
                <EmptyState
                    picture={emptyTrips}
                    title={saved.length === 0 ? t("myTrips.empty") : t(`myTrips.none.${tab}`)}
                    text={t("myTrips.emptyText")}
                >
                    <Button
                        kind="main"
                        label={t("tabs.explore")}
                        onPress={() => navigation.navigate("Tabs", { screen: "Explore" })}
                        style={styles.explore}
                    />
                </EmptyState>
            </ScrollView>
        );
    }

    return (
        <FlashList
            data={trips}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <TripCard booking={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={pulling}
            onRefresh={() => {
                setPulling(true);
                void query.refetch().then(() => setPulling(false));
            }}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            onEndReachedThreshold={1}
            ListFooterComponent={
                <View style={styles.footer}>
                    {query.isFetchingNextPage && <LoadingState />}
                    {!offline && !query.isFetching && (
                        <ErrorNotice
                            error={query.error}
                            onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
                        />
                    )}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 }, explore: { minWidth: 200 }, footer: { padding: space.lg } });
