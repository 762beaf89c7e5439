import { Draft, GATEWAY, type Decision, type Moment, type Verdict } from "./draft";
import { takeReading, type Reading } from "./readings";
import type { Actor, Ledger, RefundRecord } from "./record";

// Money on its way out: refunds by the gateway, refunds by hand, and the owner's payout.

function pendingRefund(ledger: Ledger, refundId: string): RefundRecord | undefined {
    return ledger.refunds.find(({ id, status }) => id === refundId && status === "pending");
}

/**
 * Whoever holds a refund's lease has read its charge. What the gateway already returned by itself comes off the
 * refund, and what is left is marked as sent, unless the reading leaves a doubt.
 */
export function decideSending(
    ledger: Ledger,
    { refundId, reading }: { refundId: string; reading: Reading },
    moment: Moment
): Decision {
    if (reading.status === "unknown" || !pendingRefund(ledger, refundId)) return { after: ledger };
    const draft = new Draft(ledger, moment);
    // Any earlier try is over. If it reached the gateway, the reading lists it.
    draft.setRefund(refundId, { sentAt: null });
    takeReading(draft, reading);
    if (draft.payment(reading.paymentId).checkAt === null) draft.setRefund(refundId, { sentAt: draft.now });
    return draft.decision();
}

function noteReturned(draft: Draft, refund: RefundRecord, actor: Actor): void {
    const { paymentId, amountCents } = refund;
    draft.markReturned(refund);
    const shareId = refund.shareId ?? draft.payment(paymentId).shareIds[0] ?? null;
    draft.note("refund_returned", actor, { paymentId, shareId, amountCents });
}

export interface RefundNews {
    refundId: string;
    /** `impossible` is final: the money has to go back by hand. */
    status: "pending" | "succeeded" | "impossible" | "unknown";
    providerRef?: string | null;
    lastWord: string;
}

export function decideRefundNews(ledger: Ledger, news: RefundNews, moment: Moment): Decision {
    const refund = pendingRefund(ledger, news.refundId);
    if (!refund) return { after: ledger };
    const draft = new Draft(ledger, moment);
    draft.setRefund(refund.id, { lastWord: news.lastWord, providerRef: news.providerRef ?? refund.providerRef });
    if (news.status === "succeeded") noteReturned(draft, refund, GATEWAY);
    if (news.status === "impossible") {
        draft.setRefund(refund.id, { status: "manual", retryAt: null });
        // A part of it may have gone through, or the money may have gone back some other way.
        draft.setPayment(refund.paymentId, { checkAt: draft.now });
    }
    return draft.decision();
}

export interface Transfer {
    actor: Actor<"staff">;
    reference: string;
    expectedCents?: number | null;
}

export type TransferRefusal = "not_due" | "check_statement" | "amount_changed";

function refuseTransfer(
    ledger: Ledger,
    { amountCents }: { amountCents: number },
    { expectedCents }: Transfer
): Verdict<TransferRefusal> | null {
    if (ledger.heldAt !== null) return { refusal: "check_statement" };
    return (expectedCents ?? amountCents) === amountCents
        ? null
        : { refusal: "amount_changed", figures: { amountCents } };
}

export function decideRefundByHand(
    ledger: Ledger,
    transfer: Transfer & { refundId: string },
    moment: Moment
): Verdict<TransferRefusal> {
    const refund = ledger.refunds.find(({ id }) => id === transfer.refundId);
    if (refund?.status !== "manual") return { refusal: "not_due" };
    const draft = new Draft(ledger, moment);
    draft.setRefund(refund.id, { manualReference: transfer.reference });
    noteReturned(draft, refund, transfer.actor);
    return refuseTransfer(ledger, refund, transfer) ?? draft.decision();
}

export function decidePayoutPaid(ledger: Ledger, transfer: Transfer, moment: Moment): Verdict<TransferRefusal> {
    const { payout } = ledger;
    if (payout?.status !== "due") return { refusal: "not_due" };
    const draft = new Draft(ledger, moment);
    draft.set({ payout: { ...payout, status: "paid", paidAt: draft.now, reference: transfer.reference } });
    draft.note("payout_paid", transfer.actor, { amountCents: payout.amountCents });
    return refuseTransfer(ledger, payout, transfer) ?? draft.decision();
}

/** Staff have looked in the bank's statement for transfers that a restore may have lost. */
export function decideStatementChecked(ledger: Ledger, actor: Actor<"staff">, moment: Moment): Decision {
    if (ledger.heldAt === null) return { after: ledger };
    const draft = new Draft(ledger, moment);
    draft.set({ heldAt: null });
    draft.note("statement_checked", actor);
    return draft.decision();
}
