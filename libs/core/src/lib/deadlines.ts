import { addMonths, dateOf, DAY_MS, HOUR_MS, MINUTE_MS } from "./calendar";
import { MIN_SHARES } from "./pricing";
import type { PaymentMode } from "./vocabulary";

export const MIN_NOTICE_HOURS = 2;
export const MAX_NOTICE_MONTHS = 18;
export const SOLO_HOLD_MINUTES = 30;
export const GROUP_HOLD_HOURS = 48;
export const GROUP_CUTOFF_HOURS = 72;
export const GROUP_NOTICE_HOURS = 96;
export const MAX_UNPAID_HOLDS = 3;
export const MAX_WASTED_HOLDS = 3;
export const CHECKING_HOURS = 6;
export const STUCK_REFUND_HOURS = 24;

export interface BookableWindow {
    earliestStart: number;
    latestStart: number;
    firstDate: string;
    lastDate: string;
}

const earliestStartAt = (now: number): number => now + MIN_NOTICE_HOURS * HOUR_MS;
const latestStartAt = (now: number): number => addMonths(now, MAX_NOTICE_MONTHS);

export function bookableWindow(now: number): BookableWindow {
    const [earliestStart, latestStart] = [earliestStartAt(now), latestStartAt(now)];
    return { earliestStart, latestStart, firstDate: dateOf(earliestStart), lastDate: dateOf(latestStart) };
}

export function startRefusal(startsAt: number, now: number): "too_soon" | "too_far_ahead" | null {
    if (startsAt < earliestStartAt(now)) return "too_soon";
    return startsAt > latestStartAt(now) ? "too_far_ahead" : null;
}

export function groupRefusal(
    startsAt: number,
    partySize: number,
    now: number
): "group_too_soon" | "group_of_one" | null {
    if (startsAt - now < GROUP_NOTICE_HOURS * HOUR_MS) return "group_too_soon";
    return partySize < MIN_SHARES ? "group_of_one" : null;
}

export function holdDeadline(mode: PaymentMode, startsAt: number, now: number): number {
    return mode === "group"
        ? Math.min(now + GROUP_HOLD_HOURS * HOUR_MS, startsAt - GROUP_CUTOFF_HOURS * HOUR_MS)
        : now + SOLO_HOLD_MINUTES * MINUTE_MS;
}

export function hasLapsed(deadline: number, now: number): boolean {
    return now >= deadline;
}

/** How long a lapsed hold may wait for the gateway's answers. */
export function checkingDeadline(hold: { holdUntil: number; startsAt: number }): number {
    return Math.min(hold.holdUntil + CHECKING_HOURS * HOUR_MS, hold.startsAt);
}

/** An account's earlier hold of the same vessel and date, which lapsed or which it cancelled, with nothing paid. */
export interface WastedHold {
    paymentMode: PaymentMode;
    holdUntil: number;
    endedAt: number;
}

export type HoldTerms =
    | { holdUntil: number }
    | { refusal: "group_hold_used" }
    | { refusal: "hold_cooldown"; retryAt: number };

/** Holding a date is free, so booking it over and over must not keep it from others. */
export function holdTerms(mode: PaymentMode, startsAt: number, wasted: readonly WastedHold[], now: number): HoldTerms {
    const inherited = mode === "group" ? wasted.filter((hold) => hold.paymentMode === "group") : [];
    const holdUntil = Math.min(holdDeadline(mode, startsAt, now), ...inherited.map((hold) => hold.holdUntil));
    if (hasLapsed(holdUntil, now)) return { refusal: "group_hold_used" };

    const retryAt = Math.max(...wasted.map((hold) => hold.endedAt)) + DAY_MS;
    return wasted.length >= MAX_WASTED_HOLDS && now < retryAt ? { refusal: "hold_cooldown", retryAt } : { holdUntil };
}
