import { decideRefundNews, decideSending } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import pMap from "p-map";
import { orUnknown, type RefundAnswer } from "../../gateways/answers";
import { changeBooking } from "../bookings/decisions";
import { withId } from "../bookings/filters";
import type { Context } from "../context";
import { GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";
import { askGateway, keyOf, readingOf, type Charge } from "./readings";

const BATCH_SIZE = 20;
const MAX_LAST_WORD_LENGTH = 300;

interface DueRefund extends Charge {
    refundId: string;
    refundRef: string | null;
    amountCents: number;
}

function askToRefund(context: Context, due: DueRefund, amountCents: number): Promise<RefundAnswer> {
    const request = { charge: keyOf(due), refundId: due.refundId, providerRef: due.refundRef, amountCents };
    return orUnknown(() => gatewayNamed(context, due.gateway).refund(request));
}

/** Reads the charge first, so that what went back some other way is not returned twice. Null when nothing was asked. */
async function startRefund(context: Context, due: DueRefund): Promise<RefundAnswer | null> {
    const answer = await askGateway(context, due, "readCharge");
    if (answer.status === "unknown") return answer;
    const { refunds } = await changeBooking(context, withId(due.bookingId), (booking, moment) =>
        decideSending(booking, { refundId: due.refundId, reading: readingOf(due, answer) }, moment)
    );
    const refund = refunds.find(({ id, status, sentAt }) => id === due.refundId && status === "pending" && sentAt);
    return refund ? askToRefund(context, due, refund.amountCents) : null;
}

async function send(context: Context, due: DueRefund): Promise<void> {
    const { refundId } = due;
    const answer = await (due.refundRef ? askToRefund(context, due, due.amountCents) : startRefund(context, due));
    if (!answer) return;
    const lastWord = answer.lastWord.slice(0, MAX_LAST_WORD_LENGTH);
    if (answer.status === "unknown") context.log.warn({ refundId, lastWord }, "could not send a refund");
    await changeBooking(context, withId(due.bookingId), (booking, moment) =>
        decideRefundNews(booking, { ...answer, refundId, lastWord }, moment)
    );
}

/** Picking a refund books its next try, from 5 seconds up to about 40 minutes later, in case this one never ends. */
export async function sendRefunds(context: Context): Promise<number> {
    const now = sql`${new Date(context.clock.now())}::timestamptz`;
    const { rows } = await sql<DueRefund>`
        update refunds r set tries = tries + 1, retry_at = ${now} + interval '5 seconds' * 2 ^ least(tries, 9)
        from payments p
        where p.id = r.payment_id and r.id = any(array(
            select id from refunds where retry_at <= ${now}
            order by retry_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning r.id as refund_id, r.provider_ref as refund_ref, r.amount_cents, r.booking_id, r.payment_id, p.gateway,
            p.provider_ref, (select hold_until from bookings where id = r.booking_id) as expires_at`.execute(
        context.db
    );

    await pMap(
        rows,
        (due) =>
            send(context, due).catch((error: unknown) =>
                context.log.warn({ err: error, refundId: due.refundId }, "could not record a refund")
            ),
        { concurrency: GATEWAY_CONCURRENCY }
    );
    return rows.length;
}
