import { attemptsOf, keptOf, paidPayments, totalOf, type PaymentRecord } from "@boat-rental/core/ledger";
import { dateOf, sumCents, timeOf } from "@boat-rental/core";
import type { FastifyReply } from "fastify";
import type { Context } from "../../application/context";
import type { PayLink } from "../../application/payments/links";
import { shareName } from "../../application/trip-words";
import { payLinkUrl } from "../../domain/links";
import { allOf, sendPage, words } from "./html";
import { isTestMode } from "./page-scope";
import { receiptEntry } from "./receipt-view";
import { tripView } from "./trip-view";

const { t, money } = words;

/** For paper: a share's own payments or, on the renter's link, the whole booking's. */
export function sendPrintedReceipt(
    reply: FastifyReply,
    context: Context,
    { booking, share, token }: PayLink
): FastifyReply {
    const now = context.clock.now();
    const trip = tripView(booking, share, context.publicUrl, now);
    const payments = (share ? attemptsOf(booking, share.id) : paidPayments(booking)).filter(
        ({ paidAt }) => paidAt !== null
    );

    function payerOf({ payerName, shareIds }: PaymentRecord): string {
        if (payerName) return payerName;
        if (shareIds.length === 0) return booking.renterName ?? trip.organiser;
        return allOf(booking.shares.filter(({ id }) => shareIds.includes(id)).map((one) => shareName(one, words)));
    }
    const kept = sumCents(payments.map((payment) => keptOf(booking, payment)));
    return sendPage(reply, "printed-receipt", {
        title: t("pages.printed.title", { code: booking.code }),
        trip,
        path: payLinkUrl("", token),
        operator: context.operator,
        issued: `${words.date(dateOf(now), "long")}, ${timeOf(now)}`,
        status: t(`pages.printed.status.${trip.state}`),
        price: { itinerary: money(booking.priceCents), fee: money(booking.feeCents), total: money(booking.totalCents) },
        totals: { paid: money(totalOf(payments)), refunded: money(totalOf(payments) - kept), kept: money(kept) },
        entries: payments.map((payment) => ({ ...receiptEntry(booking, payment), payer: payerOf(payment) })),
        testMode: isTestMode(context),
    });
}
