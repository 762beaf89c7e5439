import { payoutCents, sumCents } from "@boat-rental/core";
import { countedCents, keptCents, type PaymentRecord } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import pMap from "p-map";
import { returnedCents } from "../../gateways/answers";
import type { ChargeState } from "../../gateways/payment-gateway";
import { loadBookings, type BookingFilter, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";

const BATCH_SIZE = 200;
const BEFORE_ANY_ID = "00000000-0000-0000-0000-000000000000";

export interface AuditReport {
    bookings: number;
    receivedCents: number;
    differences: { bookingId: string; problem: string }[];
}

/** What the records of a batch do not carry. */
interface Ledger {
    payoutCents: Map<string, number>;
    refundsMadeByHand: Set<string>;
}

function receivedCents(payment: PaymentRecord): number {
    return payment.paidAt === null ? 0 : payment.amountCents;
}

function* paymentProblems(
    booking: BookingRecord,
    payment: PaymentRecord,
    charge: ChargeState,
    ledger: Ledger
): Generator<string> {
    const paidCents = charge.status === "paid" ? charge.paidCents : 0;
    const refundedCents = charge.status === "paid" ? returnedCents(charge, "done") : 0;
    if (paidCents !== receivedCents(payment)) {
        yield `payment ${payment.id}: the gateway received ${paidCents}, the books say ${receivedCents(payment)}`;
    }
    const refunds = booking.refunds.filter(
        (refund) => refund.paymentId === payment.id && !ledger.refundsMadeByHand.has(refund.id)
    );
    const total = (status: string): number =>
        sumCents(refunds.filter((refund) => refund.status === status).map((refund) => refund.amountCents));
    // A pending refund may already have been made at the gateway.
    if (refundedCents < total("succeeded") || refundedCents > total("succeeded") + total("pending")) {
        yield `payment ${payment.id}: the gateway refunded ${refundedCents}, the books say ${total("succeeded")}`;
    }
}

function* balanceProblems(booking: BookingRecord, ledger: Ledger): Generator<string> {
    const { status, totalCents } = booking;
    const received = sumCents(booking.payments.map(receivedCents));
    const counted = countedCents(booking);
    const kept = counted - (booking.refundCents ?? 0);
    const refunds = sumCents(booking.refunds.map((refund) => refund.amountCents));
    const reversed = sumCents(booking.refunds.map((refund) => (refund.cause === "reversal" ? refund.amountCents : 0)));
    if (received > kept + refunds || received < kept + refunds - reversed)
        yield `received ${received}, but kept ${kept} and refunded or owes ${refunds}`;

    const keptFitsStatus = {
        pending_payment: kept < totalCents,
        confirmed: kept === totalCents,
        completed: kept === totalCents,
        cancelled: kept >= 0 && counted <= totalCents,
        expired: kept === 0,
    };
    if (!keptFitsStatus[status]) yield `is ${status} with ${kept} of ${totalCents} kept`;

    const payout = ledger.payoutCents.get(booking.id) ?? 0;
    const earned = status === "completed" || status === "cancelled" ? payoutCents(booking, keptCents(booking)) : 0;
    if (payout !== earned) yield `the owner earned ${earned}, but the payout is ${payout}`;
}

interface Checked {
    booking: BookingRecord;
    problems: string[];
}

/** One snapshot, so that a busy server cannot make the books look torn. */
function readBooks({ db }: Context, filter: BookingFilter): Promise<{ bookings: BookingRecord[]; ledger: Ledger }> {
    return db
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute(async (snapshot) => {
            const bookings = await loadBookings(snapshot, filter);
            const inBatch = sql<boolean>`booking_id = any(${bookings.map((booking) => booking.id)})`;
            const payouts = await snapshot
                .selectFrom("payouts")
                .select(["bookingId", "amountCents"])
                .where(inBatch)
                .where("status", "!=", "void")
                .execute();
            const byHand = await snapshot
                .selectFrom("refunds")
                .select("id")
                .where(inBatch)
                .where("manualReference", "is not", null)
                .execute();
            const ledger = {
                payoutCents: new Map(payouts.map((payout) => [payout.bookingId, payout.amountCents])),
                refundsMadeByHand: new Set(byHand.map((refund) => refund.id)),
            };
            return { bookings, ledger };
        });
}

async function checkBookings(context: Context, filter: BookingFilter): Promise<Checked[]> {
    const { bookings, ledger } = await readBooks(context, filter);
    async function check(booking: BookingRecord): Promise<Checked> {
        const problems = [...balanceProblems(booking, ledger)];
        for (const payment of booking.payments) {
            const charge = await gatewayNamed(context, payment.gateway).readCharge({
                paymentId: payment.id,
                providerRef: payment.providerRef,
                expiresAt: new Date(booking.holdUntil),
            });
            problems.push(...paymentProblems(booking, payment, charge, ledger));
        }
        return { booking, problems };
    }
    return pMap(bookings, check, { concurrency: GATEWAY_CONCURRENCY });
}

/** Checks every booking's balance, and every payment and refund against the gateway's own records. */
export async function auditBooks(context: Context): Promise<AuditReport> {
    const totals = { bookings: 0, receivedCents: 0 };
    const suspects: string[] = [];
    let afterId: string | undefined = BEFORE_ANY_ID;
    while (afterId) {
        const batch: Checked[] = await checkBookings(
            context,
            sql`b.id > ${afterId} order by b.id limit ${sql.lit(BATCH_SIZE)}`
        );
        for (const { booking, problems } of batch) {
            totals.bookings += 1;
            totals.receivedCents += sumCents(booking.payments.map(receivedCents));
            if (problems.length > 0) suspects.push(booking.id);
        }
        afterId = batch.at(-1)?.booking.id;
    }

    // Money can move between reading our books and the gateway's, so a difference has to show twice.
    const rechecked = await checkBookings(context, sql`b.id = any(${suspects})`);
    return {
        ...totals,
        differences: rechecked.flatMap(({ booking, problems }) =>
            problems.map((problem) => ({ bookingId: booking.id, problem }))
        ),
    };
}
