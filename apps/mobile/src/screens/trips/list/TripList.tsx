import { useListBookingsQuery, useTripPagesInfiniteQuery, type Booking } from "@boat-rental/api";
import { STATUSES_OF_TAB, type TripTab } from "@boat-rental/core";
import { selectSavedTrips, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import emptyTrips from "../../../../assets/empty-trips.webp";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { LoadingState } from "../../../components/QueryView";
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
    const query = useTripPagesInfiniteQuery(tab, { refetchOnFocus: true });

    // "No trips yet" needs the server's word on the other tabs too.
    const isEmpty = query.currentData?.pages[0]?.items.length === 0;
    const ever = useListBookingsQuery({}, { skip: !isEmpty || saved.length > 0 });
    const isNewcomer = saved.length === 0 && ever.currentData?.items.length === 0;

    const empty = ever.isLoading ? (
        <LoadingState />
    ) : (
        <EmptyState
            picture={emptyTrips}
            title={isNewcomer ? t("myTrips.empty") : t(`myTrips.none.${tab}`)}
            text={t("myTrips.emptyText")}
        >
            <Button
                kind="main"
                label={t("tabs.explore")}
                onPress={() => navigation.navigate("Tabs", { screen: "Explore" })}
                style={styles.explore}
            />
        </EmptyState>
    );

    return (
        // The empty header leaves a gap under the tabs.
        <PagedList query={query} saved={savedOfTab(saved, tab)} header={<View />} empty={empty}>
            {(booking: Booking) => <TripCard booking={booking} />}
        </PagedList>
    );
}

const styles = StyleSheet.create({ explore: { minWidth: 200 } });
