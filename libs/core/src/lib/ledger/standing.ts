import { checkingDeadline, hasLapsed } from "../deadlines";
import { canBePaid, isLive } from "../lifecycle";
import { methodsOfMode } from "../pricing";
import { cancelRefusal, refundPercent } from "../trip-changes";
import type { PayStage, ShareStatus, TripStage } from "../vocabulary";
import { attemptsOf, canSwitchMode, latestOf } from "./attempts";
import {
    currentShares,
    lackingCents,
    lackingOnShare,
    owedCents,
    paidOnShare,
    paidPayments,
    totalOf,
    wouldComplete,
} from "./balances";
import { groupChangesLeft, resplitRefusal } from "./group";
import { whyNotMovable } from "./moves";
import type { Ledger, PaymentRecord, RefundRecord, ShareRecord } from "./record";

// All that is derived from a record. The API, the pages, the mail and the app read it from here, and none of it is stored.

export function tripStage(ledger: Ledger, now: number): TripStage {
    if (ledger.status === "pending_payment") return hasLapsed(ledger.holdUntil, now) ? "checking" : "collecting";
    return ledger.postponedUntil === null ? ledger.status : "postponed";
}

/** An attempt is offered only while paying it is right, so that nobody is led to pay twice or the wrong amount. */
function isOnOffer(ledger: Ledger, attempt: PaymentRecord, now: number): boolean {
    const { paymentMode, installments } = ledger;
    return (
        attempt.status === "pending" &&
        attempt.providerRef !== null &&
        attempt.amountCents === owedCents(ledger, attempt.shareIds, now) &&
        methodsOfMode(paymentMode).includes(attempt.method) &&
        (paymentMode === "group" || attempt.installments === installments)
    );
}

/** The payments that count for a share, whichever link they came through. */
export function paymentsCovering(ledger: Ledger, shareId: string): PaymentRecord[] {
    return ledger.payments.filter(({ id }) =>
        ledger.allocations.some((part) => part.paymentId === id && part.shareId === shareId)
    );
}

export interface LinkStanding {
    stage: PayStage;
    owedCents: number;
    /** The attempt that is open, under review or declined. Otherwise the latest, if there was one. */
    attempt: PaymentRecord | undefined;
    /** That attempt is still open, for an amount that is no longer the one owed. */
    isOutdated: boolean;
}

function reviewOf(ledger: Ledger, shareId: string | null): PaymentRecord | undefined {
    const reviews = ledger.payments.filter((payment) => payment.processing);
    const own = reviews
        .filter(({ shareIds }) => shareIds.length === 0 || (shareId && shareIds.includes(shareId)))
        .pop();
    return own ?? (shareId === null && wouldComplete(ledger, reviews) ? reviews[0] : undefined);
}

function stageOfRefunds(refunds: RefundRecord[]): PayStage | null {
    if (refunds.length === 0) return null;
    return refunds.every((refund) => refund.status === "succeeded") ? "refunded" : "refunding";
}

function stageOnceClosed(ledger: Ledger, share: ShareRecord | null): PayStage {
    if (share?.removedAt) {
        const unwanted = attemptsOf(ledger, share.id).filter((payment) => payment.surplusReason !== null);
        const refunds = ledger.refunds.filter(
            ({ shareId, paymentId }) => shareId === share.id || unwanted.some(({ id }) => id === paymentId)
        );
        return stageOfRefunds(refunds) ?? "closed";
    }
    if (isLive(ledger.status)) return lackingCents(ledger, share ? [share.id] : []) === 0 ? "paid" : "checking";

    const payments = share ? [...attemptsOf(ledger, share.id), ...paymentsCovering(ledger, share.id)] : ledger.payments;
    const refunds = ledger.refunds.filter(({ paymentId }) => payments.some(({ id }) => id === paymentId));
    return stageOfRefunds(refunds) ?? (payments.some((payment) => payment.paidAt !== null) ? "paid" : "closed");
}

/** Where a share's link or, with null, the renter's own link stands: by its latest attempt, or by the one given. */
export function linkStanding(
    ledger: Ledger,
    share: ShareRecord | null,
    now: number,
    focus?: PaymentRecord
): LinkStanding {
    const attempt = focus ?? latestOf(attemptsOf(ledger, share?.id ?? null));
    const owed = owedCents(ledger, share ? [share.id] : [], now);
    const standing = { owedCents: owed, attempt, isOutdated: false };
    if (owed === 0) return { ...standing, stage: stageOnceClosed(ledger, share) };
    // A payer who chose another way in spite of a review is shown that way.
    const review = reviewOf(ledger, share?.id ?? null);
    const hasMovedOn = focus && !focus.processing && isOnOffer(ledger, focus, now);
    if (review && !hasMovedOn) return { ...standing, stage: "under_review", attempt: review };
    if (!attempt) return { ...standing, stage: "to_pay" };
    if (isOnOffer(ledger, attempt, now)) return { ...standing, stage: `${attempt.method}_open` };

    const isStillOwed = attempt.amountCents === owedCents(ledger, attempt.shareIds, now);
    if (attempt.status === "failed" && isStillOwed) return { ...standing, stage: "declined" };
    return { ...standing, stage: "to_pay", isOutdated: attempt.status === "pending" && !isStillOwed };
}

export interface ShareStanding extends LinkStanding {
    status: ShareStatus;
    paidCents: number;
    payments: PaymentRecord[];
}

export function shareStanding(ledger: Ledger, share: ShareRecord, now: number): ShareStanding {
    const link = linkStanding(ledger, share, now);
    const payments = paymentsCovering(ledger, share.id);
    const paidCents = paidOnShare(ledger, share.id);

    function status(): ShareStatus {
        if (share.removedAt) return link.stage === "refunded" ? "refunded" : "expired";
        if (payments.length > 0 && payments.every((payment) => payment.status === "refunded")) return "refunded";
        if (paidCents === share.amountCents) return "paid";
        return ledger.status === "pending_payment" ? "open" : "expired";
    }
    return { ...link, status: status(), paidCents, payments };
}

export function paidShareCount(ledger: Ledger): number {
    return currentShares(ledger).filter((share) => lackingOnShare(ledger, share) === 0).length;
}

export interface Standing {
    stage: TripStage;
    /** The renter's own link: the whole amount, or the rest of a group's. */
    link: LinkStanding;
    receivedCents: number;
    returnedCents: number;
    /** Refunds that are still owed. */
    returningCents: number;
    checkingUntil: number | null;
    /** What the renter would get by cancelling now. */
    refundPercent: number;
    groupChangesLeft: number;
    can: Record<"pay" | "switchMode" | "changeShares" | "editParty" | "changeDate" | "cancel" | "rebook", boolean>;
}

export function standingOf(ledger: Ledger, now: number): Standing {
    const stage = tripStage(ledger, now);
    const link = linkStanding(ledger, null, now);
    const returnedCents = totalOf(ledger.refunds.filter((refund) => refund.status === "succeeded"));
    const isAhead = cancelRefusal(ledger, "renter", now) === null;
    return {
        stage,
        link,
        receivedCents: totalOf(paidPayments(ledger)),
        returnedCents,
        returningCents: totalOf(ledger.refunds) - returnedCents,
        checkingUntil: stage === "checking" ? checkingDeadline(ledger) : null,
        refundPercent: refundPercent(ledger, "renter", now),
        groupChangesLeft: groupChangesLeft(ledger),
        can: {
            pay: canBePaid(link),
            switchMode: canSwitchMode(ledger, now),
            changeShares: resplitRefusal(ledger, now) === null,
            editParty: isAhead,
            changeDate: whyNotMovable(ledger, now) === null,
            cancel: isAhead,
            rebook: stage === "expired" && now < ledger.startsAt && ledger.itineraryIsActive && !ledger.vesselWithdrawn,
        },
    };
}
