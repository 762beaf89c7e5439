import type { Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import type { Routes } from "../../navigation/types";

export type TripParams = {
    Booking: { vesselId: string; itineraryId?: string; date?: string; partySize?: number; occasion?: Occasion };
    BookingDetail: { bookingId: string };
};

export function MyTripsTab(): ReactElement {
    const { t } = useTranslation();
    return <Screen title={t("tabs.myTrips")}>{null}</Screen>;
}

export const tripRoutes: Routes<TripParams> = {
    Booking: { component: MyTripsTab, path: "boats/:vesselId/book", parse: { partySize: Number } },
    BookingDetail: { component: MyTripsTab, path: "trips/:bookingId" },
};
