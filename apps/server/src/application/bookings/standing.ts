import {
    cancelRefusal,
    dateChangeRefusal,
    hasLapsed,
    sumCents,
    type CancelRefusal,
    type Canceller,
    type DateChangeRefusal,
    type ShareStatus,
} from "@boat-rental/core";
import type { BookingRecord, PaymentRecord, ShareRecord } from "./record";

// Where a booking stands, worked out from its record. Nothing here is stored.

export function countedCents(booking: BookingRecord): number {
    return sumCents(booking.payments.map((payment) => payment.countedCents));
}

/** The share's own payment or, failing that, the one that paid the rest. */
export function coveringPayment(booking: BookingRecord, shareId: string): PaymentRecord | undefined {
    const counted = booking.payments.filter((payment) => payment.countedCents > 0);
    return (
        counted.find((payment) => payment.shareId === shareId) ?? counted.find((payment) => payment.shareId === null)
    );
}

export function shareStatus(booking: BookingRecord, share: ShareRecord): ShareStatus {
    const payment = coveringPayment(booking, share.id);
    if (payment) return payment.status === "refunded" ? "refunded" : "paid";
    return booking.status === "pending_payment" ? "open" : "expired";
}

/** What money dated `at` can still pay on a share or, with a null share, on the booking as a whole. */
export function owedCents(booking: BookingRecord, shareId: string | null, at: number): number {
    if (booking.status !== "pending_payment" || hasLapsed(booking.holdUntil.getTime(), at)) return 0;
    if (shareId === null) return booking.totalCents - countedCents(booking);
    const share = booking.shares.find(({ id }) => id === shareId);
    return share && !coveringPayment(booking, shareId) ? share.amountCents : 0;
}

export function wasMoved(booking: BookingRecord): boolean {
    return booking.history.some((entry) => entry.kind === "date_changed");
}

export function whyNotCancellable(booking: BookingRecord, by: Canceller, now: number): CancelRefusal | null {
    return cancelRefusal({ status: booking.status, startsAt: booking.startsAt.getTime() }, by, now);
}

export function whyNotMovable(booking: BookingRecord, now: number): DateChangeRefusal | null {
    const trip = {
        status: booking.status,
        startsAt: booking.startsAt.getTime(),
        wasMoved: wasMoved(booking),
        bookedPriceCents: booking.priceCents,
        currentPriceCents: booking.currentPriceCents,
    };
    return dateChangeRefusal(trip, now);
}
