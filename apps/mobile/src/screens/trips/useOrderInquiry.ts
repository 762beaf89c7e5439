import { toApiError, useFindBookingByKeyQuery, type Booking } from "@boat-rental/api";
import { MINUTE_MS } from "@boat-rental/core";
import type { SentOrder } from "@boat-rental/redux";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

const POLL_MS = 2000;
/** An order that has made no booking by then is no longer on its way. */
const LONGEST_JOURNEY_MS = 2 * MINUTE_MS;

/** Asks the server what became of an unanswered order, until it knows: a booking, or null for none. */
export function useOrderInquiry(order: SentOrder | undefined, onOutcome: (booking: Booking | null) => void): void {
    const { key = "", sentAt = 0 } = order ?? {};
    const { outcome } = useFindBookingByKeyQuery(
        { key },
        {
            skip: !useIsFocused() || !order,
            pollingInterval: POLL_MS,
            selectFromResult({ currentData, isError, error, startedTimeStamp = 0 }) {
                const isMissing = isError && toApiError(error).status === 404;
                return { outcome: isMissing && startedTimeStamp - sentAt > LONGEST_JOURNEY_MS ? null : currentData };
            },
        }
    );
    const tell = useEffectEvent(onOutcome);
    useEffect(() => {
        if (outcome !== undefined) tell(outcome);
    }, [outcome]);
}
