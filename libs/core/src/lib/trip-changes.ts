import { dateOf, DAY_MS, HOUR_MS } from "./calendar";
import { canTake, type BookingStep } from "./lifecycle";
import { POSTPONE_REASONS, type BookingStatus, type CallOffReason, type Canceller, type Role } from "./vocabulary";

export const FULL_REFUND_HOURS = 168;
export const HALF_REFUND_HOURS = 48;
export const DATE_CHANGE_HOURS = 72;
export const POSTPONE_DAYS = 14;
export const MAX_CALL_OFF_NOTE_LENGTH = 300;

interface Trip {
    status: BookingStatus;
    startsAt: number;
    /** Set while a postponed trip has no date, when `startsAt` no longer counts. */
    postponedUntil?: number | null;
    /** Staff have suspended or rejected the vessel. */
    vesselWithdrawn?: boolean;
}

export function hasStarted(trip: Trip, now: number): boolean {
    return !trip.postponedUntil && now >= trip.startsAt;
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

/** What sets a renter's refund. All but `tier` return everything. */
export const REFUND_BASES = ["tier", "unconfirmed", "postponed", "withdrawn"] as const;
export type RefundBasis = (typeof REFUND_BASES)[number];

export function refundBasis(trip: Trip): RefundBasis {
    if (trip.status === "pending_payment") return "unconfirmed";
    if (trip.postponedUntil) return "postponed";
    return trip.vesselWithdrawn ? "withdrawn" : "tier";
}

export function refundPercent(trip: Trip, by: Canceller, now: number): 100 | 50 | 0 {
    const { fullRefundBefore, halfRefundUntil } = policyDeadlines(trip.startsAt);
    if (by !== "renter" || refundBasis(trip) !== "tier" || now < fullRefundBefore) return 100;
    return now <= halfRefundUntil ? 50 : 0;
}

/** In what capacity someone may call a trip off. Staff never act as staff on their own booking or vessel. */
export function roleToward(
    person: { userId: string; roles: readonly Role[] },
    booking: { renterId: string; ownerId: string }
): "owner" | "staff" | "own_booking" | null {
    if (person.userId === booking.ownerId) return "owner";
    if (!person.roles.includes("staff")) return null;
    return person.userId === booking.renterId ? "own_booking" : "staff";
}

export function cancelStep(by: Canceller): BookingStep {
    return by === "staff" ? "cancel_as_staff" : "cancel";
}

export const CANCEL_REFUSALS = ["booking_closed", "trip_started"] as const;
export type CancelRefusal = (typeof CANCEL_REFUSALS)[number];

export function cancelRefusal(trip: Trip, by: Canceller, now: number): CancelRefusal | null {
    if (!canTake(trip.status, cancelStep(by))) return "booking_closed";
    return by !== "staff" && hasStarted(trip, now) ? "trip_started" : null;
}

export type PostponeRefusal = CancelRefusal | "not_confirmed" | "already_postponed";

export function postponeRefusal(trip: Trip, by: Canceller, now: number): PostponeRefusal | null {
    if (!canTake(trip.status, "postpone")) return notConfirmed(trip);
    return trip.postponedUntil ? "already_postponed" : cancelRefusal(trip, by, now);
}

function notConfirmed({ status }: Trip): "not_confirmed" | "booking_closed" {
    return status === "pending_payment" ? "not_confirmed" : "booking_closed";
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
    itineraryIsActive: boolean;
}

/** Why no date at all can be picked. The day that is picked must also pass `acceptsDatePrice`. */
export function dateChangeRefusal(trip: MovableTrip, now: number): DateChangeRefusal | null {
    if (!canTake(trip.status, "move")) return notConfirmed(trip);
    if (trip.postponedUntil) {
        if (now >= trip.postponedUntil) return "booking_closed";
    } else {
        if (trip.wasMoved) return "date_change_used";
        if (now >= policyDeadlines(trip.startsAt).dateChangeBefore) return "date_change_too_late";
    }
    return trip.itineraryIsActive && !trip.vesselWithdrawn ? null : "date_change_not_offered";
}

/** The free change keeps the price. A postponed trip may also take a cheaper day. */
export function acceptsDatePrice(trip: { priceCents: number; isPostponed: boolean }, datePriceCents: number): boolean {
    return trip.isPostponed ? datePriceCents <= trip.priceCents : datePriceCents === trip.priceCents;
}

/** Renter and owner can reach each other from confirmation until a day after the trip. */
export function showsContact(trip: Trip & { endsAt: number }, now: number): boolean {
    if (trip.status !== "confirmed" && trip.status !== "completed") return false;
    return Boolean(trip.postponedUntil) || now < trip.endsAt + DAY_MS;
}

/** A boat that has to stay in port is not offered again for that day. */
export function stoppingBlocksDate(
    trip: { date: string; isPostponed: boolean },
    reason: CallOffReason | undefined,
    now: number
): boolean {
    return POSTPONE_REASONS.some((known) => known === reason) && !trip.isPostponed && trip.date >= dateOf(now);
}

/** A party that was booked stays allowed. */
export function seatsOf({ capacity, partySize }: { capacity: number; partySize: number }): number {
    return Math.max(capacity, partySize);
}
