import { attemptsOf, keptOf, paymentsCovering, refundsOf, type PaymentRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import type { PayLink } from "../../application/payments/links";
import { wordPayment } from "./choice-view";
import { words } from "./html";
import type { TripView } from "./trip-view";

const { t, money } = words;

export interface Outcome {
    tone: "paid" | "waiting" | "closed";
    title: string;
    lines: string[];
}

export interface ReceiptEntry {
    amount: string;
    how: string;
    when: string | null;
    reference: string;
    refunds: { amount: string; cause: string; returned: boolean; status: string; detail: string }[];
}

/** What became of the trip, in words that hold for anyone in the group. */
export function tripOutcome(booking: BookingRecord, { state, organiser }: TripView): Outcome {
    const title = t(`pages.outcome.${state}.title`);
    if (state !== "cancelled") {
        const tone =
            state === "expired" ? "closed" : state === "checking" || state === "postponed" ? "waiting" : "paid";
        return { tone, title, lines: [t(`pages.outcome.${state}.text`)] };
    }
    const { cancelReason } = booking;
    const why = cancelReason
        ? t("pages.outcome.cancelled.calledOff", { reason: t(`callOffReason.${cancelReason}`).toLowerCase() })
        : t("pages.outcome.cancelled.byRenter", { organiser });
    return { tone: "closed", title, lines: [why] };
}

function wordOwnMoney(link: PayLink, { state, organiser }: TripView): string | null {
    const { booking, share } = link;
    const isOff = state === "cancelled" || state === "expired";
    if (share && paymentsCovering(booking, share.id).some(({ shareIds }) => shareIds.length === 0)) {
        return t(isOff ? "pages.money.coveredAndOff" : "pages.money.covered", { organiser });
    }
    if (!isOff) return null;

    const attempts = attemptsOf(booking, share?.id ?? null);
    const counted = attempts.find((payment) => payment.countedCents > 0);
    if (!counted) return attempts.some((payment) => payment.paidAt !== null) ? null : t("pages.money.nothingPaid");
    const refundCents = counted.countedCents - keptOf(booking, counted);
    if (refundCents === 0) return t("pages.money.noRefund");
    const amounts = { refund: money(refundCents), paid: money(counted.countedCents) };
    return t(refundCents < counted.countedCents ? "pages.money.partRefund" : "pages.money.fullRefund", amounts);
}

export function linkOutcome(link: PayLink, trip: TripView): Outcome {
    if (link.share?.removedAt)
        return { tone: "closed", title: t("pages.outcome.removed.title"), lines: [t("pages.outcome.removed.text")] };
    const outcome = tripOutcome(link.booking, trip);
    const ownMoney = wordOwnMoney(link, trip);
    return ownMoney ? { ...outcome, lines: [...outcome.lines, ownMoney] } : outcome;
}

function receiptEntry(booking: BookingRecord, payment: PaymentRecord): ReceiptEntry {
    return {
        amount: money(payment.amountCents),
        how: wordPayment(payment),
        when: payment.paidAt === null ? null : words.instant(payment.paidAt),
        reference: payment.id.slice(0, 8).toUpperCase(),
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
