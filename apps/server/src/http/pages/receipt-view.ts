import { sumCents, type CallOffReason } from "@boat-rental/core";
import { attemptsOf, keptOf, paymentsCovering, refundsOf, type PaymentRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import type { PayLink } from "../../application/payments/links";
import { receiptNumber } from "../../domain/receipt-number";
import { wordShares } from "./bill";
import { wordPayment } from "./choice-view";
import { words } from "./html";
import type { TripView } from "./trip-view";
import { isOwn, type Viewer } from "./viewer";

const { t, money } = words;

export interface Outcome {
    tone: "paid" | "waiting" | "closed";
    title: string;
    lines: string[];
}

export interface ReceiptEntry {
    amount: string;
    how: string;
    payer: string | null;
    /** Set when it was for several shares. */
    subject: string | null;
    when: string | null;
    reference: string;
    refunds: { amount: string; cause: string; returned: boolean; status: string; detail: string }[];
}

function wordReason(reason: CallOffReason): string {
    return t("pages.outcome.cancelled.calledOff", { reason: t(`callOffReason.${reason}`).toLowerCase() });
}

/** What became of the trip, in words that hold for anyone in the group. */
export function tripOutcome(booking: BookingRecord, { state, organiser }: TripView): Outcome {
    const title = t(`pages.outcome.${state}.title`);
    if (booking.postponedUntil && booking.postponeReason && state === "postponed") {
        const text = t("pages.outcome.postponed.text", { organiser, until: words.instant(booking.postponedUntil) });
        return { tone: "waiting", title, lines: [wordReason(booking.postponeReason), text] };
    }
    // The page's notice says the rest.
    if (state === "confirmed" && booking.vesselWithdrawn)
        return { tone: "waiting", title: t("pages.outcome.withdrawn"), lines: [] };
    if (state !== "cancelled") {
        const tone = state === "expired" ? "closed" : state === "checking" ? "waiting" : "paid";
        return { tone, title, lines: [t(`pages.outcome.${state}.text`)] };
    }
    const { cancelReason } = booking;
    const why = cancelReason ? wordReason(cancelReason) : t("pages.outcome.cancelled.byRenter", { organiser });
    return { tone: "closed", title, lines: [why] };
}

function wordRefund(booking: BookingRecord, counted: PaymentRecord[]): string {
    const paidCents = sumCents(counted.map((payment) => payment.countedCents));
    const refundCents = paidCents - sumCents(counted.map((payment) => keptOf(booking, payment)));
    if (refundCents === 0) return t("pages.money.noRefund");
    const amounts = { refund: money(refundCents), paid: money(paidCents) };
    if (refundCents >= paidCents) return t("pages.money.fullRefund", amounts);
    const wasReversed = counted.some(({ id }) => refundsOf(booking, id).some(({ cause }) => cause === "reversal"));
    return t(wasReversed ? "pages.money.partReversed" : "pages.money.partRefund", amounts);
}

function wordOwnMoney({ booking, share }: PayLink, { state, organiser }: TripView): string | null {
    const isOff = state === "cancelled" || state === "expired";
    const attempts = attemptsOf(booking, share?.id ?? null);
    const counted = attempts.filter((payment) => payment.countedCents > 0);
    if (counted.length > 0) return isOff ? wordRefund(booking, counted) : null;
    if (share && paymentsCovering(booking, share.id).length > 0) {
        return t(isOff ? "pages.money.coveredAndOff" : "pages.money.covered", { organiser });
    }
    if (!isOff || attempts.some((payment) => payment.paidAt !== null)) return null;
    // An attempt that the gateway has not closed may yet turn out to be paid.
    return t(
        attempts.every(({ status }) => status === "failed") ? "pages.money.nothingPaid" : "pages.money.nothingKnown"
    );
}

/** Two friends may have picked one share, and only one of them has paid it. */
function paidByAnother({ booking, share }: PayLink, viewer: Viewer): Outcome | null {
    const attempts = share ? attemptsOf(booking, share.id) : [];
    const counted = attempts.filter((payment) => payment.countedCents > 0);
    if (counted.length === 0 || counted.some((payment) => isOwn(payment, viewer))) return null;
    const name = counted.findLast(({ payerName }) => payerName)?.payerName;
    const who = name ? [t("pages.outcome.taken.by", { name })] : [];
    if (!attempts.some((payment) => isOwn(payment, viewer))) {
        return { tone: "paid", title: t("pages.outcome.taken.title"), lines: who };
    }
    return { tone: "waiting", title: t("pages.outcome.taken.first"), lines: [...who, t("pages.outcome.taken.text")] };
}

export function linkOutcome(link: PayLink, trip: TripView, viewer: Viewer): Outcome {
    if (link.share?.removedAt)
        return { tone: "closed", title: t("pages.outcome.removed.title"), lines: [t("pages.outcome.removed.text")] };
    const taken = trip.state === "collecting" && paidByAnother(link, viewer);
    const outcome = taken || tripOutcome(link.booking, trip);
    const ownMoney = wordOwnMoney(link, trip);
    return ownMoney ? { ...outcome, lines: [...outcome.lines, ownMoney] } : outcome;
}

export function receiptEntry(booking: BookingRecord, payment: PaymentRecord): ReceiptEntry {
    return {
        amount: money(payment.amountCents),
        how: wordPayment(payment),
        payer: payment.payerName,
        subject:
            payment.shareIds.length > 1
                ? wordShares(booking.shares.filter(({ id }) => payment.shareIds.includes(id)))
                : null,
        when: payment.paidAt === null ? null : words.instant(payment.paidAt),
        reference: receiptNumber(payment.id),
        refunds: refundsOf(booking, payment.id).map(({ amountCents, cause, status }) => ({
            amount: money(amountCents),
            cause: t(`pages.refund.cause.${cause === "surplus" ? (payment.surplusReason ?? "duplicate") : cause}`),
            returned: status === "succeeded",
            status: t(`pages.refund.status.${status}`),
            detail: t(`pages.refund.detail.${status === "succeeded" ? payment.method : status}`),
        })),
    };
}

/** Money that came through this link, or is on its way, with what went back. */
export function receiptEntries(link: PayLink): ReceiptEntry[] {
    return attemptsOf(link.booking, link.share?.id ?? null)
        .filter((payment) => payment.paidAt !== null || payment.processing)
        .map((payment) => receiptEntry(link.booking, payment));
}
