import type { BookingStatus, PayStage } from "./vocabulary";

export type BookingStep = "pay_in_full" | "lapse" | "move" | "postpone" | "cancel" | "cancel_as_staff" | "finish";

/** Every way a booking can change. A step missing from a row is not allowed in that status. */
export const TRANSITIONS: Record<BookingStatus, Partial<Record<BookingStep, BookingStatus>>> = {
    pending_payment: { pay_in_full: "confirmed", lapse: "expired", cancel: "cancelled", cancel_as_staff: "cancelled" },
    confirmed: {
        move: "confirmed",
        postpone: "confirmed",
        finish: "completed",
        cancel: "cancelled",
        cancel_as_staff: "cancelled",
    },
    completed: { cancel_as_staff: "cancelled" },
    cancelled: {},
    expired: {},
};

export function canTake(status: BookingStatus, step: BookingStep): boolean {
    return step in TRANSITIONS[status];
}

export function statusAfter(status: BookingStatus, step: BookingStep): BookingStatus {
    const next = TRANSITIONS[status][step];
    if (!next) throw new Error(`A ${status} booking cannot take the step ${step}`);
    return next;
}

/** A live booking keeps its date from everyone else. */
export function isLive(status: BookingStatus): boolean {
    return status !== "cancelled" && status !== "expired";
}

export const TRIP_TABS = ["upcoming", "pending", "past"] as const;
export type TripTab = (typeof TRIP_TABS)[number];

export const STATUSES_OF_TAB: Record<TripTab, readonly BookingStatus[]> = {
    upcoming: ["confirmed"],
    pending: ["pending_payment"],
    past: ["completed", "cancelled", "expired"],
};

/** Held or confirmed, and not yet over. */
export const OPEN_STATUSES: readonly BookingStatus[] = ["pending_payment", "confirmed"];

export function isOpen({ status }: { status: BookingStatus }): boolean {
    return OPEN_STATUSES.includes(status);
}

/** A link under review still owes, but paying it again would pay twice. */
export function canBePaid({ owedCents, stage }: { owedCents: number; stage: PayStage }): boolean {
    return owedCents > 0 && stage !== "under_review";
}
