import { useTripPagesInfiniteQuery } from "@boat-rental/api";
import type { TripTab } from "@boat-rental/core";
import { selectSavedTrips, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/Screen";
import { TripList } from "./TripList";
import { TripTabs } from "./TripTabs";

export function MyTripsScreen(): ReactElement {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState<TripTab | null>(null);
    // Keeps the count of unpaid trips fresh, whichever tab is open.
    useTripPagesInfiniteQuery("pending", { refetchOnFocus: true });
    const pendingCount = useAppSelector(selectSavedTrips).filter(({ status }) => status === "pending_payment").length;
    // Until the renter chooses, a deadline comes first.
    const tab = chosen ?? (pendingCount > 0 ? "pending" : "upcoming");

    return (
        <Screen title={t("tabs.myTrips")} layout="fixed">
            <TripTabs current={tab} pendingCount={pendingCount} onChange={setChosen} />
            <TripList key={tab} tab={tab} />
        </Screen>
    );
}
