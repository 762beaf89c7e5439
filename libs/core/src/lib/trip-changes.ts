import { HOUR_MS } from "./calendar";
import { canTake, type BookingStep } from "./lifecycle";
import type { BookingStatus, Canceller } from "./vocabulary";

export const FULL_REFUND_HOURS = 168;
export const HALF_REFUND_HOURS = 48;
export const DATE_CHANGE_HOURS = 72;

interface Trip {
    status: BookingStatus;
    startsAt: number;
}

export interface PolicyDeadlines {
    /** Cancelling strictly before this instant refunds everything. */
    fullRefundBefore: number;
    /** Cancelling up to and including this instant refunds half. */
    halfRefundUntil: number;
    dateChangeBefore: number;
}

export function policyDeadlines(startsAt: number): PolicyDeadlines {
    return {
        fullRefundBefore: startsAt - FULL_REFUND_HOURS * HOUR_MS,
        halfRefundUntil: startsAt - HALF_REFUND_HOURS * HOUR_MS,
        dateChangeBefore: startsAt - DATE_CHANGE_HOURS * HOUR_MS,
    };
}

export function refundPercent(trip: Trip, by: Canceller, now: number): 100 | 50 | 0 {
    const { fullRefundBefore, halfRefundUntil } = policyDeadlines(trip.startsAt);
    if (by !== "renter" || trip.status === "pending_payment" || now < fullRefundBefore) return 100;
    return now <= halfRefundUntil ? 50 : 0;
}

export function cancelStep(by: Canceller): BookingStep {
    return by === "staff" ? "cancel_as_staff" : "cancel";
}

export const CANCEL_REFUSALS = ["booking_closed", "trip_started"] as const;
export type CancelRefusal = (typeof CANCEL_REFUSALS)[number];

export function cancelRefusal(trip: Trip, by: Canceller, now: number): CancelRefusal | null {
    if (!canTake(trip.status, cancelStep(by))) return "booking_closed";
    return by !== "staff" && now >= trip.startsAt ? "trip_started" : null;
}

export const DATE_CHANGE_REFUSALS = [
    "booking_closed",
    "not_confirmed",
    "date_change_used",
    "date_change_too_late",
    "date_change_not_offered",
    "date_change_price_differs",
] as const;
export type DateChangeRefusal = (typeof DATE_CHANGE_REFUSALS)[number];

interface MovableTrip extends Trip {
    wasMoved: boolean;
    bookedPriceCents: number;
    /** Null once the itinerary or its vessel is off sale. A vessel that only awaits a new review still counts. */
    currentPriceCents: number | null;
}

export function dateChangeRefusal(trip: MovableTrip, now: number): DateChangeRefusal | null {
    if (!canTake(trip.status, "move")) return trip.status === "pending_payment" ? "not_confirmed" : "booking_closed";
    if (trip.wasMoved) return "date_change_used";
    if (now >= policyDeadlines(trip.startsAt).dateChangeBefore) return "date_change_too_late";
    if (trip.currentPriceCents === null) return "date_change_not_offered";
    return trip.currentPriceCents === trip.bookedPriceCents ? null : "date_change_price_differs";
}
