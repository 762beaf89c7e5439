import type { Booking, Share } from "@boat-rental/api";
import { canBePaid, HOUR_MS, instantOf, timeOf, type PaymentMethod, type PayStage } from "@boat-rental/core";

export function openShares({ shares }: Booking): Share[] {
    return shares.filter(({ status }) => status === "open");
}

/** Those whom a reminder is for. The first share is the organiser's. */
export function friendsToPay({ shares }: Booking): Share[] {
    return shares.slice(1).filter(canBePaid);
}

/** What the renter pays themselves: their share of a group's total, or else all of it. */
export interface OwnLink {
    stage: PayStage;
    declinedMethod: PaymentMethod | null;
    owedCents: number;
    url: string;
}

export function ownLink({ shares: [mine], standing, paymentUrl }: Booking): OwnLink {
    const { declinedMethod, owedCents } = mine ?? standing;
    return mine
        ? { declinedMethod, owedCents, stage: mine.stage, url: mine.linkUrl }
        : { declinedMethod, owedCents, stage: standing.payStage, url: standing.attemptUrl ?? paymentUrl };
}

export function isUnderReview(booking: Booking): boolean {
    return booking.standing.payStage === "under_review" || ownLink(booking).stage === "under_review";
}

export function returnTime(date: string, startTime: string, durationHours: number): string {
    return timeOf(instantOf(date, startTime) + durationHours * HOUR_MS);
}
