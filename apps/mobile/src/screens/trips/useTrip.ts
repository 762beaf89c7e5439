import { useGetBookingQuery, type Booking } from "@boat-rental/api";
import { hasLapsed } from "@boat-rental/core";
import { selectSavedTrip, useAppSelector } from "@boat-rental/redux";
import { useIsFocused } from "@react-navigation/native";
import type { QueryState } from "../../components/QueryView";
import { useServerNow } from "../../hooks/useServerNow";

function awaitsMoney({ status, refunds }: Booking): boolean {
    return status === "pending_payment" || refunds.some((refund) => refund.status === "pending");
}

/** A booking, from the saved copy until the server answers. Events can be lost, so it polls while money is moving. */
export function useTrip(id: string, pollMs: number = 10_000): QueryState<Booking> {
    const saved = useAppSelector((state) => selectSavedTrip(state, id));
    const polls = useIsFocused() && saved !== undefined && awaitsMoney(saved);
    const query = useGetBookingQuery(
        { id },
        { pollingInterval: polls ? pollMs : 0, skipPollingIfUnfocused: true, refetchOnFocus: true }
    );
    return { ...query, currentData: saved ?? query.currentData };
}

/** False from the deadline on, even before the server has expired the booking. */
export function useTakesPayments(booking: Booking | undefined): boolean {
    const now = useServerNow();
    return booking?.status === "pending_payment" && !hasLapsed(Date.parse(booking.holdUntil), now);
}
