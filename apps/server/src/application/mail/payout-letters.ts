import type { PayoutStatus } from "@boat-rental/core";
import type { Work } from "../transaction";
import { queueMail } from "./outbox";

export type PayoutMailKind = `payout_${PayoutStatus}`;

declare module "./outbox" {
    interface LetterParams extends Record<PayoutMailKind, { bookingId: string }> {}
}

/** Tells each owner that their payout has fallen due, been paid or become void. */
export function queuePayoutLetter(
    work: Work,
    payouts: { bookingId: string; ownerId: string }[],
    kind: PayoutMailKind
): Promise<void> {
    return queueMail(
        work,
        payouts.map(({ bookingId, ownerId }) => ({ userId: ownerId, kind, params: { bookingId } }))
    );
}
