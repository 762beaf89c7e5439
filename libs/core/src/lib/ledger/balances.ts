import { hasLapsed } from "../deadlines";
import { fillInOrder, sumCents } from "../money";
import type { Ledger, PaymentRecord, RefundRecord, ShareRecord } from "./record";

export function totalOf(rows: readonly { amountCents: number }[]): number {
    return sumCents(rows.map((row) => row.amountCents));
}

export function currentShares(ledger: Ledger): ShareRecord[] {
    return ledger.shares.filter((share) => share.removedAt === null);
}

export function paidPayments(ledger: Ledger): PaymentRecord[] {
    return ledger.payments.filter((payment) => payment.paidAt !== null);
}

export function refundsOf(ledger: Ledger, paymentId: string): RefundRecord[] {
    return ledger.refunds.filter((refund) => refund.paymentId === paymentId);
}

export function countedCents(ledger: Ledger): number {
    return sumCents(ledger.payments.map((payment) => payment.countedCents));
}

/** What a paid payment brought, less all that went back or is owed back. */
export function keptOf(ledger: Ledger, payment: PaymentRecord): number {
    return payment.amountCents - totalOf(refundsOf(ledger, payment.id));
}

export function keptCents(ledger: Ledger): number {
    return totalOf(paidPayments(ledger)) - totalOf(ledger.refunds);
}

export function paidOnShare(ledger: Ledger, shareId: string): number {
    return sumCents(ledger.allocations.map((part) => (part.shareId === shareId ? part.cents : 0)));
}

export function lackingOnShare(ledger: Ledger, share: ShareRecord): number {
    return share.amountCents - paidOnShare(ledger, share.id);
}

/** The shares that a payment opened for these ids can go to. No ids means all of them. */
export function sharesFor(ledger: Ledger, shareIds: readonly string[]): ShareRecord[] {
    return currentShares(ledger).filter((share) => shareIds.length === 0 || shareIds.includes(share.id));
}

/** What these shares or, with no ids, the whole booking still lack, whatever its status. */
export function lackingCents(ledger: Ledger, shareIds: readonly string[]): number {
    if (shareIds.length === 0) return ledger.totalCents - countedCents(ledger);
    return sumCents(sharesFor(ledger, shareIds).map((share) => lackingOnShare(ledger, share)));
}

export function isCollecting(ledger: Ledger, now: number): boolean {
    return ledger.status === "pending_payment" && !hasLapsed(ledger.holdUntil, now);
}

/** What a new payment for these shares would be asked for. */
export function owedCents(ledger: Ledger, shareIds: readonly string[], now: number): number {
    return isCollecting(ledger, now) ? lackingCents(ledger, shareIds) : 0;
}

/** Whether the total would be reached if all these attempts were paid. */
export function wouldComplete(ledger: Ledger, attempts: readonly PaymentRecord[]): boolean {
    const lacking = new Map(currentShares(ledger).map((share) => [share.id, lackingOnShare(ledger, share)]));
    let left = lackingCents(ledger, []);
    // An attempt for few shares has little choice of where to go, so it goes first.
    for (const { shareIds, amountCents } of [...attempts].sort((a, b) => a.shareIds.length - b.shareIds.length)) {
        const claims = shareIds.map((id) => lacking.get(id) ?? 0);
        const parts = fillInOrder(amountCents, claims);
        shareIds.forEach((id, index) => lacking.set(id, (claims[index] ?? 0) - (parts[index] ?? 0)));
        left -= shareIds.length === 0 ? amountCents : sumCents(parts);
    }
    return left <= 0;
}

/** An unpaid attempt that could no longer count is closed at the gateway. A review outlives the deadline. */
export function shouldClose(ledger: Ledger, payment: PaymentRecord, now: number): boolean {
    if (payment.paidAt !== null) return false;
    const isInTime = payment.processing ? ledger.status === "pending_payment" : isCollecting(ledger, now);
    return !isInTime || lackingCents(ledger, payment.shareIds) === 0;
}

/** From 1, and never changes. */
export function shareNumber({ position }: ShareRecord): number {
    return position + 1;
}
