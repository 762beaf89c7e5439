import { hasLapsed } from "@boat-rental/core";
import type { BookingRecord, PaymentRecord } from "../../application/bookings/record";
import { countedCents, coveringPayment } from "../../application/bookings/standing";
import { attemptsOf } from "../../application/payments/link-stage";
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
        const tone = state === "expired" ? "closed" : state === "closing" ? "waiting" : "paid";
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
    if (share && coveringPayment(booking, share.id)?.shareId === null) {
        return t(isOff ? "pages.money.coveredAndOff" : "pages.money.covered", { organiser });
    }
    if (!isOff) return null;

    const attempts = attemptsOf(link);
    const counted = attempts.find((payment) => payment.countedCents > 0);
    if (!counted) return attempts.some((payment) => payment.paidAt !== null) ? null : t("pages.money.nothingPaid");
    const refund = booking.refunds.find(({ paymentId, cause }) => paymentId === counted.id && cause !== "surplus");
    if (!refund) return t("pages.money.noRefund");
    const amounts = { refund: money(refund.amountCents), paid: money(counted.countedCents) };
    return t(refund.amountCents < counted.countedCents ? "pages.money.partRefund" : "pages.money.fullRefund", amounts);
}

export function linkOutcome(link: PayLink, trip: TripView): Outcome {
    const outcome = tripOutcome(link.booking, trip);
    const ownMoney = wordOwnMoney(link, trip);
    return ownMoney ? { ...outcome, lines: [...outcome.lines, ownMoney] } : outcome;
}

/** Why money that the booking did not need goes back. */
function surplusCause(booking: BookingRecord, payment: PaymentRecord): "overlap" | "duplicate" | "late" | "short" {
    if (payment.countedCents > 0) return "overlap";
    const wasPaid =
        payment.shareId === null
            ? countedCents(booking) === booking.totalCents
            : coveringPayment(booking, payment.shareId);
    if (wasPaid) return "duplicate";
    return booking.status === "pending_payment" && !hasLapsed(booking.holdUntil.getTime(), payment.paidAt ?? 0)
        ? "short"
        : "late";
}

function receiptEntry(booking: BookingRecord, payment: PaymentRecord): ReceiptEntry {
    return {
        amount: money(payment.amountCents),
        how: wordPayment(payment),
        when: payment.paidAt === null ? null : words.instant(payment.paidAt),
        reference: payment.id.slice(0, 8).toUpperCase(),
        refunds: booking.refunds
            .filter(({ paymentId }) => paymentId === payment.id)
            .map(({ amountCents, cause, status }) => ({
                amount: money(amountCents),
                cause: t(`pages.refund.cause.${cause === "surplus" ? surplusCause(booking, payment) : cause}`),
                returned: status === "succeeded",
                status: t(`pages.refund.status.${status}`),
                detail: t(`pages.refund.detail.${status === "succeeded" ? payment.method : status}`),
            })),
    };
}

/** Money that came through this link, or is on its way, with what went back. */
export function receiptEntries(link: PayLink): ReceiptEntry[] {
    return attemptsOf(link)
        .filter((payment) => payment.paidAt !== null || payment.processing)
        .map((payment) => receiptEntry(link.booking, payment));
}
