import { useGetBookingQuery, type Booking } from "@boat-rental/api";
import { hasLapsed } from "@boat-rental/core";
import { selectSavedTrip, useAppSelector } from "@boat-rental/redux";
import { useIsFocused } from "@react-navigation/native";
import { quietRefetch, type QueryState } from "../../components/QueryView";
import { useServerNow } from "../../hooks/useServerNow";
import { ownLink } from "./progress";

const PAYING_POLL_MS = 3000;
const WAITING_POLL_MS = 10_000;

function pollingInterval(booking: Booking): number {
    if (booking.status !== "pending_payment") return booking.standing.returningCents > 0 ? WAITING_POLL_MS : 0;
    const { stage } = ownLink(booking);
    const isPaying = booking.paymentMode !== "group" || stage === "pix_open" || stage === "card_open";
    return isPaying ? PAYING_POLL_MS : WAITING_POLL_MS;
}

/** A booking, from the saved copy until the server answers. Events can be lost, so it polls while money is moving. */
export function useTrip(id: string): QueryState<Booking> {
    const saved = useAppSelector((state) => selectSavedTrip(state, id));
    const isFocused = useIsFocused();
    const query = useGetBookingQuery(
        { id },
        {
            pollingInterval: isFocused && saved ? pollingInterval(saved) : 0,
            skipPollingIfUnfocused: true,
            refetchOnFocus: true,
            selectFromResult: quietRefetch,
        }
    );
    return { ...query, currentData: saved ?? query.currentData };
}

/** False from the deadline on, even while the copy on screen is older than that. */
export function useIsCollecting({ standing, holdUntil }: Booking): boolean {
    const now = useServerNow();
    return standing.stage === "collecting" && !hasLapsed(Date.parse(holdUntil), now);
}
