import { payoutCents, sumCents } from "@boat-rental/core";
import {
    countedCents,
    currentShares,
    keptCents,
    refundsOf,
    totalOf,
    type Ledger,
    type PaymentRecord,
} from "@boat-rental/core/ledger";
import { returnedCents } from "../../gateways/answers";
import type { ChargeState } from "../../gateways/payment-gateway";

export function* gatewayProblems(booking: Ledger, payment: PaymentRecord, charge: ChargeState): Generator<string> {
    const paid = charge.status === "paid" ? charge.paidCents : 0;
    const received = payment.paidAt === null ? 0 : payment.amountCents;
    if (paid !== received) yield `payment ${payment.id}: the gateway received ${paid}, the books say ${received}`;

    const refunded = charge.status === "paid" ? returnedCents(charge) : 0;
    const byGateway = refundsOf(booking, payment.id).filter((refund) => refund.manualReference === null);
    const done = totalOf(byGateway.filter((refund) => refund.status === "succeeded"));
    // One that was sent may already have been made.
    const sent = totalOf(byGateway.filter((refund) => refund.status === "pending" && refund.sentAt !== null));
    if (refunded < done || refunded > done + sent)
        yield `payment ${payment.id}: the gateway refunded ${refunded}, the books say ${done}`;
}

function reversedSince(booking: Ledger, instant: number): number {
    return totalOf(booking.refunds.filter(({ cause, createdAt }) => cause === "reversal" && createdAt >= instant));
}

/** Reversals may leave less than counts, but only once the shares can no longer open again. */
function* balanceProblems(booking: Ledger): Generator<string> {
    const due = countedCents(booking) - (booking.refundCents ?? 0);
    const leeway = booking.status === "pending_payment" ? 0 : reversedSince(booking, 0);
    const kept = keptCents(booking);
    if (kept > due || kept < due - leeway) yield `should keep ${due}, but its payments less its refunds leave ${kept}`;
}

function* statusProblems(booking: Ledger): Generator<string> {
    const { status, totalCents, refundCents } = booking;
    const counted = countedCents(booking);
    const fits = {
        pending_payment: counted < totalCents,
        confirmed: counted === totalCents,
        completed: counted === totalCents,
        cancelled: counted === totalCents || counted === refundCents,
        expired: counted === refundCents,
    };
    if (!fits[status]) yield `is ${status} with ${counted} of ${totalCents} paid and ${refundCents ?? 0} given back`;
}

function* shareProblems(booking: Ledger): Generator<string> {
    if (booking.shares.length === 0) return;
    const split = totalOf(currentShares(booking));
    if (split !== booking.totalCents) yield `its shares add up to ${split}, not ${booking.totalCents}`;
    for (const { id, countedCents: counted } of booking.payments) {
        const allocated = sumCents(booking.allocations.map((part) => (part.paymentId === id ? part.cents : 0)));
        if (allocated !== counted) yield `payment ${id}: ${counted} counts, but its shares got ${allocated}`;
    }
}

/** A payout that was paid stands, whatever the gateway takes back afterwards. */
function* payoutProblems(booking: Ledger): Generator<string> {
    const { status, payout } = booking;
    const earnedFrom = (cents: number): number =>
        status === "completed" || status === "cancelled" ? payoutCents(booking, cents) : 0;
    const earned = earnedFrom(keptCents(booking));
    const most = earnedFrom(keptCents(booking) + reversedSince(booking, payout?.paidAt ?? Infinity));
    const amount = !payout || payout.status === "void" ? 0 : payout.amountCents;
    if (amount < earned || amount > most) yield `the owner earned ${earned}, but the payout is ${amount}`;
}

/** Where a booking's books disagree with themselves. */
export function bookProblems(booking: Ledger): string[] {
    return [balanceProblems, statusProblems, shareProblems, payoutProblems].flatMap((check) => [...check(booking)]);
}
