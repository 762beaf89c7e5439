import type { PayoutStatus } from "@boat-rental/core";
import type { Mail } from "./outbox";

export type PayoutMailKind = `payout_${PayoutStatus}`;

declare module "./outbox" {
    interface LetterParams extends Record<PayoutMailKind, { bookingId: string }> {}
}

/** Tells an owner that their payout has fallen due, been paid or become void. */
export function payoutLetter(ownerId: string, bookingId: string, status: PayoutStatus): Mail {
    return { userId: ownerId, kind: `payout_${status}`, params: { bookingId } };
}
