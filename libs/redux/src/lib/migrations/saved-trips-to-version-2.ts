import type { Booking, Share } from "@boat-rental/api";
import { sumCents, type PayStage, type ShareStatus } from "@boat-rental/core";
import type { SavedTripsState } from "../saved-trips";

const SHARE_STAGES: Record<ShareStatus, PayStage> = {
    open: "to_pay",
    paid: "paid",
    refunded: "refunded",
    expired: "closed",
};

const total = (entries: { amountCents: number }[]): number => sumCents(entries.map((entry) => entry.amountCents));

function upgradeShare(share: Share, index: number, { payments }: Booking): Share {
    const { id, status, amountCents } = share;
    const isInReview = status === "open" && payments.some(({ shareId, processing }) => shareId === id && processing);
    return {
        ...share,
        number: index + 1,
        paidCents: share.paidAt ? amountCents : 0,
        owedCents: status === "open" ? amountCents : 0,
        stage: isInReview ? "under_review" : SHARE_STAGES[status],
        declinedMethod: null,
        payerNames: [],
    };
}

/** It offers no more than version 1 did, until the server's own standing replaces it. */
function standingOf(booking: Booking): Booking["standing"] {
    const { status, payments, refunds } = booking;
    const isPending = status === "pending_payment";
    const isInReview = payments.some(({ shareId, processing }) => shareId === null && processing);
    const returnedCents = total(refunds.filter((refund) => refund.status === "succeeded"));
    return {
        stage: isPending ? "collecting" : status,
        payStage: isPending ? (isInReview ? "under_review" : "to_pay") : "closed",
        declinedMethod: null,
        attemptUrl: null,
        owedCents: isPending ? booking.totalCents - booking.paidCents : 0,
        receivedCents: total(payments.filter((payment) => ["succeeded", "refunded"].includes(payment.status))),
        returnedCents,
        returningCents: total(refunds) - returnedCents,
        checkingUntil: null,
        refundPercent: 0,
        groupChangesLeft: 0,
        can: {
            pay: isPending && !isInReview,
            switchMode: false,
            changeShares: false,
            editParty: false,
            changeDate: booking.dateChangeRefusal === null,
            cancel: booking.cancelRefusal === null,
            rebook: false,
        },
    };
}

function upgradeBooking(booking: Booking): Booking {
    return {
        ...booking,
        code: "",
        revision: 0,
        standing: standingOf(booking),
        capacity: booking.partySize,
        vesselWithdrawn: false,
        inclusions: {},
        contact: null,
        cancelNote: null,
        postponedUntil: null,
        postponeReason: null,
        rebookedAs: null,
        calendarUrl: null,
        receiptUrl: null,
        shares: booking.shares.map((share, index) => upgradeShare(share, index, booking)),
        removedShares: [],
        payments: booking.payments.map((payment) => ({
            ...payment,
            shareIds: payment.shareId ? [payment.shareId] : [],
            surplusReason: null,
            paidAt: null,
        })),
        refunds: booking.refunds.map((refund) => ({ ...refund, shareId: null })),
        history: booking.history.map((entry) => ({
            ...entry,
            by: "system",
            paymentId: null,
            previousDate: null,
            count: null,
            previousCount: null,
        })),
    };
}

/** Gives saved tickets the fields that the server has added since, so that they open without it. */
export function savedTripsToVersion2({ bookings }: SavedTripsState): SavedTripsState {
    return { bookings: bookings.map(upgradeBooking) };
}
