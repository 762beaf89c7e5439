import { statusAfter, type BookingStep } from "../lifecycle";
import { fillInOrder } from "../money";
import { payoutCents } from "../pricing";
import type { HistoryKind, RefundCause } from "../vocabulary";
import { keptCents, lackingOnShare, refundsOf, sharesFor, shouldClose, totalOf } from "./balances";
import type { Actor, HistoryEntry, Ledger, PaymentRecord, RefundRecord } from "./record";

export const SYSTEM: Actor = { role: "system", userId: null };
export const GATEWAY: Actor = { role: "gateway", userId: null };
export const PAYER: Actor = { role: "payer", userId: null };

/** All that a decision takes from the world outside its record. */
export interface Moment {
    now: number;
    newId(): string;
    newToken(): string;
}

/** The record as it should now be. A row that did not change is the same object as before. */
export interface Decision {
    after: Ledger;
}

export interface Refused<Code extends string> {
    refusal: Code;
    /** The figures as they now are, where the refusal is that they changed. */
    figures?: { amountCents: number; percent?: number };
}

export type Verdict<Code extends string> = Decision | Refused<Code>;

type EntryDetails = Partial<Omit<HistoryEntry, "kind" | "at" | "actorRole" | "actorId">>;

export function historyEntry(kind: HistoryKind, at: number, actor: Actor, details?: EntryDetails): HistoryEntry {
    return {
        kind,
        at,
        actorRole: actor.role,
        actorId: actor.userId,
        shareId: null,
        paymentId: null,
        amountCents: null,
        date: null,
        previousDate: null,
        count: null,
        previousCount: null,
        ...details,
    };
}

function withRow<Row extends { id: string }>(rows: Row[], id: string, changes: Partial<Row>): Row[] {
    return rows.map((row) => (row.id === id ? { ...row, ...changes } : row));
}

/** A decision being worked out, with the moves that all decisions share. It never alters the record it was given. */
export class Draft {
    readonly now: number;

    constructor(
        public ledger: Ledger,
        readonly moment: Moment
    ) {
        this.now = moment.now;
    }

    decision(): Decision {
        return { after: this.ledger };
    }

    set(changes: Partial<Ledger>): void {
        this.ledger = { ...this.ledger, ...changes };
    }

    /** Moves the booking on, and ends whatever it was waiting for. */
    take(step: BookingStep): void {
        const status = statusAfter(this.ledger.status, step);
        this.set({ status, checkingUntil: null, settleAt: null, postponedUntil: null, postponeReason: null });
    }

    note(kind: HistoryKind, actor: Actor, details?: EntryDetails): void {
        this.set({ history: [...this.ledger.history, historyEntry(kind, this.now, actor, details)] });
    }

    payment(id: string): PaymentRecord {
        const payment = this.ledger.payments.find((candidate) => candidate.id === id);
        if (!payment) throw new Error(`The booking has no payment ${id}`);
        return payment;
    }

    setPayment(id: string, changes: Partial<PaymentRecord>): void {
        this.set({ payments: withRow(this.ledger.payments, id, changes) });
    }

    setRefund(id: string, changes: Partial<RefundRecord>): void {
        this.set({ refunds: withRow(this.ledger.refunds, id, changes) });
    }

    /** Spreads counted cents over what the payment's shares lack, in their order. */
    allocate(paymentId: string, cents: number): void {
        const shares = sharesFor(this.ledger, this.payment(paymentId).shareIds);
        const parts = fillInOrder(
            cents,
            shares.map((share) => lackingOnShare(this.ledger, share))
        );
        const added = shares.map((share, index) => ({ paymentId, shareId: share.id, cents: parts[index] ?? 0 }));
        this.set({ allocations: [...this.ledger.allocations, ...added.filter((part) => part.cents > 0)] });
    }

    /** Takes cents off a share's or a payment's allocations, latest first, and answers what came off each. */
    deallocate(of: { shareId: string } | { paymentId: string }, cents: number): { paymentId: string; cents: number }[] {
        const latestFirst = this.ledger.allocations
            .filter((part) => ("shareId" in of ? part.shareId === of.shareId : part.paymentId === of.paymentId))
            .reverse();
        const cuts = fillInOrder(
            cents,
            latestFirst.map((part) => part.cents)
        );
        const allocations = this.ledger.allocations.map((part) => {
            const cut = cuts[latestFirst.indexOf(part)];
            return cut ? { ...part, cents: part.cents - cut } : part;
        });
        this.set({ allocations: allocations.filter((part) => part.cents > 0) });
        return latestFirst.map(({ paymentId }, index) => ({ paymentId, cents: cuts[index] ?? 0 }));
    }

    uncount(paymentId: string, cents: number): void {
        if (cents > 0) this.setPayment(paymentId, { countedCents: this.payment(paymentId).countedCents - cents });
    }

    oweRefund(paymentId: string, amountCents: number, cause: RefundCause, shareId: string | null = null): string {
        const id = this.moment.newId();
        const refund: RefundRecord = {
            id,
            paymentId,
            shareId,
            amountCents,
            cause,
            status: "pending",
            providerRef: null,
            lastWord: null,
            manualReference: null,
            createdAt: this.now,
            sentAt: null,
            retryAt: this.now,
            returnedAt: null,
        };
        if (amountCents > 0) this.set({ refunds: [...this.ledger.refunds, refund] });
        return id;
    }

    markReturned({ id, paymentId }: Pick<RefundRecord, "id" | "paymentId">): void {
        this.setRefund(id, { status: "succeeded", retryAt: null, returnedAt: this.now });
        const returned = refundsOf(this.ledger, paymentId).filter((refund) => refund.status === "succeeded");
        if (totalOf(returned) === this.payment(paymentId).amountCents)
            this.setPayment(paymentId, { status: "refunded" });
    }

    /** Brings forward the next look at attempts that can no longer count, which closes them at the gateway. */
    closeNeedlessAttempts(): void {
        for (const payment of this.ledger.payments) {
            if (payment.status === "pending" && shouldClose(this.ledger, payment, this.now))
                this.setPayment(payment.id, { checkAt: this.now });
        }
    }

    /** Once a booking is over, and until the owner is paid, the payout follows what is kept. */
    adjustPayout(): void {
        const { status, payout } = this.ledger;
        if ((status !== "completed" && status !== "cancelled") || (payout && payout.status !== "due")) return;
        const amountCents = payoutCents(this.ledger, keptCents(this.ledger));
        if (amountCents === (payout?.amountCents ?? 0)) return;
        if (payout) this.set({ payout: amountCents > 0 ? { ...payout, amountCents } : { ...payout, status: "void" } });
        else this.set({ payout: { amountCents, status: "due", dueAt: this.now, paidAt: null, reference: null } });
    }
}
