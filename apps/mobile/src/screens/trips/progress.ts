import type { Booking, Payment, Share } from "@boat-rental/api";
import { HOUR_MS, instantOf, timeOf } from "@boat-rental/core";

export function amountLeft({ totalCents, paidCents }: Booking): number {
    return totalCents - paidCents;
}

export function openShares({ shares }: Booking): Share[] {
    return shares.filter(({ status }) => status === "open");
}

/** The first share is the organiser's. */
export function friendsToPay(booking: Booking): Share[] {
    return openShares(booking).filter((share) => share !== booking.shares[0]);
}

export function paidCount({ shares }: Booking): { paid: number; all: number } {
    return { paid: shares.filter(({ paidAt }) => paidAt !== null).length, all: shares.length };
}

export type AttemptState = "none" | "waiting" | "processing" | "failed";

/** How the tries at paying a share stand or, with no share, those on the renter's own page. */
export function attemptState(payments: Payment[], shareId: string | null): AttemptState {
    const attempts = payments.filter((payment) => payment.shareId === shareId);
    if (attempts.some(({ status, processing }) => status === "pending" && processing)) return "processing";
    const latest = attempts.at(-1)?.status;
    if (latest === "failed") return "failed";
    return latest === "pending" ? "waiting" : "none";
}

export function returnTime(date: string, startTime: string, durationHours: number): string {
    return timeOf(instantOf(date, startTime) + durationHours * HOUR_MS);
}
