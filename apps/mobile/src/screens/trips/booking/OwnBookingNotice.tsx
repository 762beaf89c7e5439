import { useTripPagesInfiniteQuery, type Booking } from "@boat-rental/api";
import { isLive } from "@boat-rental/core";
import { selectSavedTrips, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";

/** The renter's own booking of this boat on the date, or else their unpaid hold of another. */
export function useOwnBooking(vesselId: string, date: string): Booking | undefined {
    // Only keeps the saved trips fresh.
    useTripPagesInfiniteQuery("pending", { selectFromResult: () => ({}) });
    return useAppSelector((state) => {
        const own = selectSavedTrips(state).filter((trip) => trip.vesselId === vesselId && isLive(trip.status));
        return (
            own.find((trip) => trip.date === date && !trip.postponedUntil) ??
            own.find(({ status }) => status === "pending_payment")
        );
    });
}

export function OwnBookingNotice({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const words = booking.status === "pending_payment" ? "booking.ownHold" : "booking.ownTrip";

    return (
        <Notice text={t(words, { date: format.date(booking.date) })}>
            <Button
                label={t("booking.openHold")}
                onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
            />
        </Notice>
    );
}
