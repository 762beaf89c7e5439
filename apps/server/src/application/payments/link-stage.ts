import { hasLapsed, type BookingStatus } from "@boat-rental/core";
import type { BookingRecord, PaymentRecord } from "../bookings/record";
import { coveringPayment, owedCents } from "../bookings/standing";
import type { PayLink } from "./links";

/** `closing` is a hold whose deadline has passed, and that the sweep has not confirmed or expired yet. */
export type TripState = Exclude<BookingStatus, "pending_payment"> | "collecting" | "closing";

/** The attempt to show: this one, the latest to `resume`, or none, for a payer who wants to `choose` again. */
export type Focus = PaymentRecord | "resume" | "choose";

/** What the holder of a link does next. */
export type LinkStage =
    | { name: "choose"; owedCents: number; last: PaymentRecord | undefined; setback: "failed" | "outdated" | null }
    | { name: "pix" | "card" | "processing"; attempt: PaymentRecord }
    | { name: "receipt" };

export function tripState({ status, holdUntil }: BookingRecord, now: number): TripState {
    if (status !== "pending_payment") return status;
    return hasLapsed(holdUntil.getTime(), now) ? "closing" : "collecting";
}

export function paidShareCount(booking: BookingRecord): number {
    return booking.shares.filter((share) => coveringPayment(booking, share.id)).length;
}

/** The attempts made through this link, oldest first. */
export function attemptsOf({ booking, share }: PayLink): PaymentRecord[] {
    return booking.payments.filter((payment) => payment.shareId === (share?.id ?? null));
}

/** An attempt is offered only while it would count, so that nobody is led to pay twice. */
export function linkStage(link: PayLink, focus: Focus, now: number): LinkStage {
    const owed = owedCents(link.booking, link.share?.id ?? null, now);
    if (owed === 0) return { name: "receipt" };

    const attempts = attemptsOf(link);
    const last =
        typeof focus === "string" ? (attempts.findLast(({ processing }) => processing) ?? attempts.at(-1)) : focus;
    const choice = { name: "choose", owedCents: owed, last, setback: null } as const;
    if (!last || focus === "choose") return choice;
    if (last.status === "failed") return { ...choice, setback: "failed" };
    if (last.status !== "pending" || last.providerRef === null) return choice;
    if (last.processing) return { name: "processing", attempt: last };
    return last.amountCents === owed ? { name: last.method, attempt: last } : { ...choice, setback: "outdated" };
}
