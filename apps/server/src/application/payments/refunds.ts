import { sumCents, type RefundCause } from "@boat-rental/core";
import { sql } from "kysely";
import pMap from "p-map";
import { conflict, notFound } from "../../domain/errors";
import { announce, publish } from "../bookings/announce";
import { lockBooking, type BookingFilter, type BookingRecord, type RefundRecord } from "../bookings/record";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { chargeKeyOf, GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";

const BATCH_SIZE = 20;

interface OwedRefund {
    bookingId: string;
    paymentId: string;
    amountCents: number;
}

/** Records what is owed, in the transaction that makes it so. `sendRefunds` then tries until it is returned. */
export async function oweRefunds(work: Work, cause: RefundCause, refunds: OwedRefund[]): Promise<void> {
    const now = new Date(work.now());
    const rows = refunds
        .filter((refund) => refund.amountCents > 0)
        .map((refund) => ({ ...refund, cause, status: "pending" as const, createdAt: now, retryAt: now }));
    if (rows.length === 0) return;
    await work.db.insertInto("refunds").values(rows).execute();
    work.afterCommit((context) => context.wakeJobs());
}

/** The gateway has news of a payment that is already settled, which can only be about its refunds. */
export async function hurryRefunds(context: Context, paymentId: string): Promise<void> {
    await sql`
        update refunds set retry_at = ${new Date(context.clock.now())}
        where id in (select id from refunds where payment_id = ${paymentId} and status = 'pending' for update skip locked)`.execute(
        context.db
    );
    context.wakeJobs();
}

async function lockRefund(work: Work, refundId: string): Promise<{ booking: BookingRecord; refund: RefundRecord }> {
    const holdsRefund: BookingFilter = sql`b.id = (select booking_id from refunds where id = ${refundId})`;
    const booking = await lockBooking(work, holdsRefund);
    const refund = booking.refunds.find(({ id }) => id === refundId);
    if (!refund) throw notFound("refund");
    return { booking, refund };
}

async function markReturned(
    work: Work,
    booking: BookingRecord,
    refund: RefundRecord,
    manualReference: string | null
): Promise<void> {
    await work.db
        .updateTable("refunds")
        .set({ status: "succeeded", retryAt: null, returnedAt: new Date(work.now()), manualReference })
        .where("id", "=", refund.id)
        .execute();

    const payment = booking.payments.find(({ id }) => id === refund.paymentId);
    const returned = booking.refunds.filter(
        (other) => other === refund || (other.paymentId === refund.paymentId && other.status === "succeeded")
    );
    if (sumCents(returned.map((part) => part.amountCents)) === payment?.amountCents) {
        await work.db.updateTable("payments").set({ status: "refunded" }).where("id", "=", refund.paymentId).execute();
    }
    await announce(work, [
        { booking, kind: "refund_returned", shareId: payment?.shareId, amountCents: refund.amountCents },
    ]);
}

function recordOutcome(context: Context, refundId: string, outcome: "succeeded" | "impossible"): Promise<void> {
    return inTransaction(context, async (work) => {
        const { booking, refund } = await lockRefund(work, refundId);
        if (refund.status !== "pending") return;
        if (outcome === "succeeded") return markReturned(work, booking, refund, null);
        await work.db
            .updateTable("refunds")
            .set({ status: "manual", retryAt: null })
            .where("id", "=", refundId)
            .execute();
        publish(work, booking, "booking:updated");
    });
}

/** Picking a refund books its next try, from 5 seconds up to about 40 minutes later, in case this one never ends. */
export async function sendRefunds(context: Context): Promise<number> {
    const now = sql`${new Date(context.clock.now())}::timestamptz`;
    const { rows: due } = await sql<{ refundId: string; paymentId: string; amountCents: number; gateway: string }>`
        update refunds r set tries = tries + 1, retry_at = ${now} + interval '5 seconds' * 2 ^ least(tries, 9)
        from payments p
        where p.id = r.payment_id and r.id = any(array(
            select id from refunds where retry_at <= ${now}
            order by retry_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning r.id as refund_id, r.payment_id, r.amount_cents, p.gateway`.execute(context.db);

    async function send({ gateway, paymentId, ...request }: (typeof due)[number]): Promise<void> {
        try {
            const charge = await chargeKeyOf(context, paymentId);
            const { status: state } = await gatewayNamed(context, gateway).refund({
                ...request,
                charge,
                providerRef: null,
            });
            if (state !== "pending") await recordOutcome(context, request.refundId, state);
        } catch (error) {
            context.log.warn({ err: error, refundId: request.refundId }, "could not send a refund");
        }
    }
    await pMap(due, send, { concurrency: GATEWAY_CONCURRENCY });
    return due.length;
}

/** Staff returned money that the gateway could not. */
export function markRefundPaidByHand(context: Context, refundId: string, reference: string): Promise<void> {
    return inTransaction(context, async (work) => {
        const { booking, refund } = await lockRefund(work, refundId);
        if (refund.status !== "manual") throw conflict("not_due", "This refund is not waiting to be paid by hand.");
        await markReturned(work, booking, refund, reference);
    });
}
