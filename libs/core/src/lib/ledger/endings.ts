import { percentOf, splitInProportion, sumCents } from "../money";
import {
    cancelRefusal,
    cancelStep,
    refundBasis,
    refundPercent,
    type CancelRefusal,
    type RefundBasis,
} from "../trip-changes";
import type { CallOffReason, Canceller } from "../vocabulary";
import { countedCents, keptOf } from "./balances";
import { Draft, SYSTEM, type Decision, type Moment, type Verdict } from "./draft";
import type { Actor, Ledger, PaymentRecord } from "./record";

export type CallOffRefusal = CancelRefusal | "payout_paid";

export function callOffRefusal(ledger: Ledger, by: Canceller, now: number): CallOffRefusal | null {
    return cancelRefusal(ledger, by, now) ?? (ledger.payout?.status === "paid" ? "payout_paid" : null);
}

export interface CancellationPlan {
    percent: number;
    basis: RefundBasis;
    refundCents: number;
    /** The part of the refund that the gateway has already returned by itself. */
    alreadyReturnedCents: number;
    payers: {
        paymentId: string;
        shareId: string | null;
        paidCents: number;
        refundCents: number;
        alreadyReturnedCents: number;
    }[];
}

export function planCancellation(ledger: Ledger, by: Canceller, now: number): CancellationPlan {
    const percent = refundPercent(ledger, by, now);
    const refundCents = percentOf(countedCents(ledger), percent);

    // Share order breaks ties, and "pay the rest" comes last.
    const rank = ({ shareIds }: PaymentRecord): number =>
        shareIds.length === 0 ? ledger.shares.length : ledger.shares.findIndex(({ id }) => shareIds.includes(id));
    const payments = ledger.payments.filter((payment) => payment.countedCents > 0).sort((a, b) => rank(a) - rank(b));
    const parts = splitInProportion(
        refundCents,
        payments.map((payment) => payment.countedCents)
    );
    const payers = payments.map((payment, index) => ({
        paymentId: payment.id,
        shareId: payment.shareIds[0] ?? null,
        paidCents: payment.countedCents,
        refundCents: parts[index] ?? 0,
        alreadyReturnedCents: Math.min(parts[index] ?? 0, payment.countedCents - keptOf(ledger, payment)),
    }));
    const alreadyReturnedCents = sumCents(payers.map((payer) => payer.alreadyReturnedCents));
    return { percent, basis: refundBasis(ledger), refundCents, alreadyReturnedCents, payers };
}

/** The gateway is read again before the owner is paid, since news of a chargeback can be lost. */
function owePayout(draft: Draft): void {
    draft.adjustPayout();
    if (draft.ledger.payout?.status !== "due") return;
    for (const payment of draft.ledger.payments) {
        if (payment.countedCents > 0) draft.setPayment(payment.id, { checkAt: draft.now });
    }
}

export interface Cancellation {
    actor: Actor<Canceller>;
    reason?: CallOffReason | null;
    note?: string | null;
    expectedRefundCents?: number | null;
    expectedPercent?: number | null;
}

export function decideCancellation(
    ledger: Ledger,
    cancellation: Cancellation,
    moment: Moment
): Verdict<CallOffRefusal | "refund_changed" | "vessel_not_suspended"> {
    const { actor, reason = null, note = null, expectedRefundCents, expectedPercent } = cancellation;
    const refusal = callOffRefusal(ledger, actor.role, moment.now);
    if (refusal) return { refusal };
    if (reason === "vessel_suspended" && !ledger.vesselWithdrawn) return { refusal: "vessel_not_suspended" };
    const plan = planCancellation(ledger, actor.role, moment.now);
    const { percent, refundCents } = plan;
    if ((expectedRefundCents ?? refundCents) !== refundCents || (expectedPercent ?? percent) !== percent)
        return { refusal: "refund_changed", figures: { amountCents: refundCents, percent } };

    const draft = new Draft(ledger, moment);
    draft.set({ cancelledBy: actor.role, cancelReason: reason, cancelNote: note });
    return cancel(draft, plan, actor);
}

function cancel(draft: Draft, { refundCents, payers }: CancellationPlan, actor: Actor): Decision {
    draft.take(cancelStep(draft.ledger.cancelledBy ?? "staff"));
    draft.set({ refundCents, cancelledAt: draft.now });
    for (const payer of payers)
        draft.oweRefund(payer.paymentId, payer.refundCents - payer.alreadyReturnedCents, "cancellation");
    owePayout(draft);
    draft.closeNeedlessAttempts();
    draft.note("cancelled", actor, { amountCents: refundCents });
    return draft.decision();
}

/** The renter picked no new date in time, so the trip ends as if whoever postponed it had called it off. */
export function decidePostponementEnd(ledger: Ledger, moment: Moment): Decision {
    const postponer = ledger.history.filter((entry) => entry.kind === "postponed").pop()?.actorRole;
    const by = postponer === "staff" ? "staff" : "owner";
    const draft = new Draft(ledger, moment);
    draft.set({ cancelledBy: by, cancelReason: ledger.postponeReason });
    return cancel(draft, planCancellation(ledger, by, moment.now), SYSTEM);
}

export function decideCompletion(ledger: Ledger, moment: Moment): Decision {
    const draft = new Draft(ledger, moment);
    draft.take("finish");
    owePayout(draft);
    draft.note("completed", SYSTEM);
    return draft.decision();
}

/** Staff took the vessel off sale. A hold ends; a confirmed trip stands, and its renter is told. */
export function decideWithdrawal(ledger: Ledger, staff: Actor<"staff">, moment: Moment): Decision {
    const draft = new Draft(ledger, moment);
    if (ledger.status === "pending_payment") {
        draft.set({ cancelledBy: "staff", cancelReason: "vessel_suspended" });
        return cancel(draft, planCancellation(ledger, "staff", moment.now), staff);
    }
    if (!cancelRefusal(ledger, "renter", moment.now)) draft.note("vessel_withdrawn", staff);
    return draft.decision();
}
