import { MINUTE_MS } from "../calendar";
import { checkingDeadline, hasLapsed } from "../deadlines";
import { fillInOrder } from "../money";
import type { SurplusReason } from "../vocabulary";
import { keptOf, lackingCents, refundsOf, sharesFor, totalOf } from "./balances";
import { Draft, GATEWAY, PAYER, SYSTEM, type Decision, type Moment } from "./draft";
import type { Ledger, PaymentRecord, RefundRecord } from "./record";

export interface PaidReading {
    paymentId: string;
    status: "paid";
    paidAt: number;
    /** When a review began, if there was one and the gateway says. */
    submittedAt: number | null;
    paidCents: number;
    /** All that is going or has gone back. `refundId` is ours, or null when we never asked. */
    returns: { refundId: string | null; amountCents: number; status: "pending" | "done" }[];
}

/** The gateway's word on one payment. `unknown` is no word at all, and never means unpaid. */
export type Reading = PaidReading | { paymentId: string; status: "open" | "processing" | "failed" | "unknown" };

function wasInTime(ledger: Ledger, payment: PaymentRecord, { paidAt, submittedAt }: PaidReading): boolean {
    if (!hasLapsed(ledger.holdUntil, paidAt)) return true;
    const wasUnderReview = submittedAt === null ? payment.processing : !hasLapsed(ledger.holdUntil, submittedAt);
    return wasUnderReview && !hasLapsed(checkingDeadline(ledger), paidAt);
}

function whyNothingCounts(ledger: Ledger, payment: PaymentRecord, reading: PaidReading): SurplusReason {
    const { shareIds } = payment;
    if (shareIds.length > 0 && sharesFor(ledger, shareIds).length === 0) return "share_removed";
    if (lackingCents(ledger, shareIds) === 0) return "duplicate";
    if (!wasInTime(ledger, payment, reading) || reading.paidAt >= (ledger.cancelledAt ?? Infinity)) return "late";
    return ledger.status === "pending_payment" ? "short" : "heard_late";
}

function oweSurplus(draft: Draft, payment: PaymentRecord, amountCents: number, surplusReason: SurplusReason): void {
    if (amountCents <= 0) return;
    draft.setPayment(payment.id, { surplusReason });
    draft.oweRefund(payment.id, amountCents, "surplus");
    draft.note("surplus_payment", PAYER, { paymentId: payment.id, shareId: payment.shareIds[0] ?? null, amountCents });
}

function receive(draft: Draft, payment: PaymentRecord, reading: PaidReading): void {
    const before = draft.ledger;
    const { paidAt, paidCents } = reading;
    const { id: paymentId, shareIds, method, installments } = payment;
    const canCount = before.status === "pending_payment" && wasInTime(before, payment, reading);
    const owed = canCount ? lackingCents(before, shareIds) : 0;
    // A payer cannot choose to pay a part: less than was both asked for and owed counts for nothing.
    const counted = paidCents < Math.min(owed, payment.amountCents) ? 0 : Math.min(owed, paidCents);

    draft.setPayment(paymentId, {
        status: "succeeded",
        amountCents: paidCents,
        countedCents: counted,
        paidAt,
        processing: false,
    });
    if (counted > 0) {
        draft.allocate(paymentId, counted);
        draft.note("payment", PAYER, { paymentId, shareId: shareIds[0] ?? null, amountCents: counted });
        if (before.paymentMode !== "group") {
            // The attempt that was paid may be from before a switch of mode.
            const paymentMode = installments > 1 ? "installments" : method === "pix" ? "full" : before.paymentMode;
            draft.set({ paymentMode, installments });
        }
    }
    oweSurplus(draft, payment, paidCents - counted, counted ? "overlap" : whyNothingCounts(before, payment, reading));
}

/** The refunds that the gateway makes at our request. */
function isOurRequest({ cause, status, manualReference }: RefundRecord): boolean {
    return cause !== "reversal" && status !== "manual" && manualReference === null;
}

/** Money that already went back first pays off the refunds that are owed. Answers how much is left over. */
function offsetOwedRefunds(draft: Draft, owed: RefundRecord[], cents: number): number {
    const cuts = fillInOrder(
        cents,
        owed.map((refund) => refund.amountCents)
    );
    owed.forEach(({ id, amountCents }, index) =>
        draft.setRefund(id, { amountCents: amountCents - (cuts[index] ?? 0) })
    );
    draft.set({ refunds: draft.ledger.refunds.filter((refund) => refund.amountCents > 0) });
    return Math.max(0, cents - totalOf(owed));
}

function reverse(draft: Draft, paymentId: string, cents: number, owed: RefundRecord[]): void {
    const kept = keptOf(draft.ledger, draft.payment(paymentId));
    const beyondOwed = offsetOwedRefunds(draft, owed, cents);
    const fromKept = Math.min(beyondOwed, kept);
    const amountCents = cents - beyondOwed + fromKept;
    if (amountCents === 0) return;

    draft.markReturned({ id: draft.oweRefund(paymentId, amountCents, "reversal"), paymentId });
    const shareId = draft.payment(paymentId).shareIds[0] ?? null;
    draft.note("reversal", GATEWAY, { paymentId, shareId, amountCents });
    if (draft.ledger.status === "pending_payment") {
        draft.uncount(paymentId, fromKept);
        draft.deallocate({ paymentId }, fromKept);
    }
    draft.adjustPayout();
}

/**
 * Records what the gateway returned without our asking, or at a request that a restore lost. Answers false while that
 * cannot be told: such a return is still under way, or a refund that it should pay off may be on its way too.
 */
function takeReturns(draft: Draft, { paymentId, returns }: PaidReading): boolean {
    const refunds = refundsOf(draft.ledger, paymentId);
    const foreign = returns.filter((part) => !refunds.some((ours) => ours.id === part.refundId && isOurRequest(ours)));
    const done = foreign.filter((part) => part.status === "done");
    const unrecorded = totalOf(done) - totalOf(refunds.filter((refund) => refund.cause === "reversal"));
    if (unrecorded > 0) {
        const owed = refunds.filter(
            ({ id, status }) =>
                status === "manual" || (status === "pending" && !returns.some((part) => part.refundId === id))
        );
        if (owed.some((refund) => refund.status === "pending" && refund.sentAt !== null)) return false;
        reverse(draft, paymentId, unrecorded, owed);
    }
    return done.length === foreign.length;
}

function takePaid(draft: Draft, payment: PaymentRecord, reading: PaidReading): void {
    if (payment.paidAt === null) receive(draft, payment, reading);
    else if (reading.paidCents > payment.amountCents) {
        // A Pix code can be paid a second time.
        draft.setPayment(payment.id, { status: "succeeded", amountCents: reading.paidCents });
        oweSurplus(draft, payment, reading.paidCents - payment.amountCents, payment.surplusReason ?? "duplicate");
    }
    draft.setPayment(payment.id, { checkAt: takeReturns(draft, reading) ? null : draft.now + MINUTE_MS });

    if (draft.ledger.status === "pending_payment" && lackingCents(draft.ledger, []) === 0) {
        draft.take("pay_in_full");
        draft.note("confirmed", SYSTEM);
    }
    if (payment.paidAt === null) draft.closeNeedlessAttempts();
}

/** Hearing the same again, or hearing older news afterwards, changes nothing. */
export function takeReading(draft: Draft, reading: Reading): void {
    if (reading.status === "unknown") return;
    const payment = draft.payment(reading.paymentId);
    if (reading.status === "paid") takePaid(draft, payment, reading);
    else if (payment.paidAt !== null) draft.setPayment(payment.id, { checkAt: null });
    else if (payment.status !== "pending") return;
    else if (reading.status === "processing") draft.setPayment(payment.id, { processing: true });
    else if (reading.status === "failed") {
        draft.setPayment(payment.id, { status: "failed", processing: false, failedAt: draft.now });
        // This may be the answer that a lapsed hold was waiting for.
        if (draft.ledger.settleAt !== null) draft.set({ settleAt: draft.now });
    }
}

export function decideReadings(ledger: Ledger, readings: readonly Reading[], moment: Moment): Decision {
    const draft = new Draft(ledger, moment);
    for (const reading of readings) takeReading(draft, reading);
    return draft.decision();
}
