import { HOUR_MS } from "../calendar";
import { maxCardInstallments, maxInstallments, methodsOfMode } from "../pricing";
import type { PaymentMethod, PaymentMode } from "../vocabulary";
import { countedCents, isCollecting, lackingOnShare, owedCents, sharesFor } from "./balances";
import { Draft, type Moment, type Verdict } from "./draft";
import type { Actor, Ledger, PaymentRecord } from "./record";

export const MAX_ATTEMPTS_PER_HOUR = 30;
const FIRST_CHECK_MS = 5000;

/** The attempts that a share's link or, with null, the renter's own link shows. */
export function attemptsOf(ledger: Ledger, shareId: string | null): PaymentRecord[] {
    return ledger.payments.filter(({ shareIds }) => (shareId ? shareIds.includes(shareId) : shareIds.length === 0));
}

export interface AttemptOrder {
    /** Empty for the whole amount, or the rest of a group's. */
    shareIds: readonly string[];
    gateway: string;
    method: PaymentMethod;
    installments: number | null;
    payerName: string | null;
    payerKey: string | null;
    /** What the payer was shown. */
    expectedCents?: number;
}

export type AttemptRefusal =
    | "unknown_share"
    | "nothing_to_pay"
    | "amount_changed"
    | "card_only"
    | "too_many_installments"
    | "too_many_attempts";

/** Two people who use one link each get an attempt of their own, when their browsers or names tell them apart. */
export function isSamePayer(
    attempt: PaymentRecord,
    { payerKey, payerName }: Pick<AttemptOrder, "payerKey" | "payerName">
): boolean {
    if (attempt.payerName && payerName) return attempt.payerName.toLowerCase() === payerName.toLowerCase();
    return attempt.payerKey === payerKey;
}

/** The attempt that was last opened or resumed. */
export function latestOf(attempts: readonly PaymentRecord[]): PaymentRecord | undefined {
    return [...attempts].sort((a, b) => a.turn - b.turn).pop();
}

/** Opens an attempt, or resumes the payer's open one for the same thing. Either way it becomes the latest. */
export function decideAttempt(ledger: Ledger, order: AttemptOrder, moment: Moment): Verdict<AttemptRefusal> {
    const { now } = moment;
    const { gateway, method, payerName, payerKey } = order;
    if (sharesFor(ledger, order.shareIds).length < new Set(order.shareIds).size) return { refusal: "unknown_share" };
    const amountCents = owedCents(ledger, order.shareIds, now);
    if (amountCents === 0) return { refusal: "nothing_to_pay" };
    if ((order.expectedCents ?? amountCents) !== amountCents)
        return { refusal: "amount_changed", figures: { amountCents } };
    if (!methodsOfMode(ledger.paymentMode).includes(method)) return { refusal: "card_only" };
    const installments = order.installments ?? ledger.installments;
    if (installments > (method === "card" ? maxCardInstallments(ledger.paymentMode, amountCents) : 1))
        return { refusal: "too_many_installments" };

    const unpaid = sharesFor(ledger, order.shareIds).filter((share) => lackingOnShare(ledger, share) > 0);
    const shareIds = order.shareIds.length === 0 ? [] : unpaid.map((share) => share.id);
    const earlier = attemptsOf(ledger, shareIds[0] ?? null);
    const open = earlier.find(
        (payment) =>
            payment.status === "pending" &&
            payment.method === method &&
            payment.installments === installments &&
            payment.amountCents === amountCents &&
            payment.shareIds.join() === shareIds.join() &&
            isSamePayer(payment, order)
    );
    if (!open && earlier.filter((payment) => payment.createdAt > now - HOUR_MS).length >= MAX_ATTEMPTS_PER_HOUR)
        return { refusal: "too_many_attempts" };

    const draft = new Draft(ledger, moment);
    if (ledger.paymentMode === "installments") draft.set({ installments });
    const turn = 1 + Math.max(0, ...ledger.payments.map((payment) => (payment === open ? 0 : payment.turn)));
    if (open) {
        draft.setPayment(open.id, { turn, payerKey, payerName: payerName ?? open.payerName });
        return draft.decision();
    }
    const attempt: PaymentRecord = {
        id: moment.newId(),
        shareIds,
        gateway,
        providerRef: null,
        pixCode: null,
        hostedUrl: null,
        method,
        installments,
        payerName,
        payerKey,
        turn,
        amountCents,
        countedCents: 0,
        surplusReason: null,
        status: "pending",
        processing: false,
        createdAt: now,
        paidAt: null,
        failedAt: null,
        checkAt: now + FIRST_CHECK_MS,
    };
    draft.set({ payments: [...ledger.payments, attempt] });
    return draft.decision();
}

export function canSwitchMode(ledger: Ledger, now: number): boolean {
    const isUntouched = countedCents(ledger) === 0 && !ledger.payments.some((payment) => payment.processing);
    return ledger.paymentMode !== "group" && isCollecting(ledger, now) && isUntouched;
}

export function mostInstallments(mode: PaymentMode, totalCents: number): number {
    return mode === "installments" ? maxInstallments(totalCents) : 1;
}

export function decideModeSwitch(
    ledger: Ledger,
    { actor, paymentMode, installments }: { actor: Actor; paymentMode: "full" | "installments"; installments: number },
    moment: Moment
): Verdict<"mode_locked" | "too_many_installments"> {
    if (!canSwitchMode(ledger, moment.now)) return { refusal: "mode_locked" };
    if (installments > mostInstallments(paymentMode, ledger.totalCents)) return { refusal: "too_many_installments" };
    const draft = new Draft(ledger, moment);
    if (paymentMode !== ledger.paymentMode || installments !== ledger.installments) {
        draft.set({ paymentMode, installments });
        draft.note("mode_changed", actor, { count: installments, previousCount: ledger.installments });
    }
    return draft.decision();
}
