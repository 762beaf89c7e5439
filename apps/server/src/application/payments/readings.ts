import { decideReadings, shouldClose, type PaymentRecord, type Reading } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import pMap from "p-map";
import { orUnknown, type ChargeAnswer } from "../../gateways/answers";
import type { ChargeKey } from "../../gateways/payment-gateway";
import { changeBooking, momentAt } from "../bookings/decisions";
import { entriesOf } from "../bookings/entries";
import { withId, withIds } from "../bookings/filters";
import { loadBookings, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";

// Only the gateway's word settles a payment. It is asked outside any transaction, and recorded under the booking's lock.

export interface Charge extends ChargeKey {
    bookingId: string;
    gateway: string;
}

export function keyOf({ paymentId, providerRef, expiresAt }: Charge): ChargeKey {
    return { paymentId, providerRef, expiresAt };
}

export function chargeOf(booking: BookingRecord, { id, gateway, providerRef }: PaymentRecord): Charge {
    return { paymentId: id, bookingId: booking.id, gateway, providerRef, expiresAt: new Date(booking.holdUntil) };
}

export async function askGateway(
    context: Context,
    charge: Charge,
    call: "readCharge" | "cancelCharge"
): Promise<ChargeAnswer> {
    const answer = await orUnknown(() => gatewayNamed(context, charge.gateway)[call](keyOf(charge)));
    if (answer.status === "unknown")
        context.log.warn({ paymentId: charge.paymentId, lastWord: answer.lastWord }, "could not check a payment");
    // A charge that the gateway never heard of may still be on its way there, unless it is no longer wanted.
    return answer.status === "missing" && call === "cancelCharge" ? { status: "failed" } : answer;
}

export function readingOf({ paymentId }: Charge, answer: ChargeAnswer): Reading {
    if (answer.status !== "paid") return { paymentId, status: answer.status === "missing" ? "open" : answer.status };
    return {
        ...answer,
        paymentId,
        paidAt: answer.paidAt.getTime(),
        submittedAt: answer.submittedAt?.getTime() ?? null,
    };
}

/** Reads each payment, and closes at the gateway the attempts that can no longer count. */
export function askAbout(context: Context, booking: BookingRecord, payments: PaymentRecord[]): Promise<Reading[]> {
    async function ask(payment: PaymentRecord): Promise<Reading> {
        const charge = chargeOf(booking, payment);
        const call = shouldClose(booking, payment, context.clock.now()) ? "cancelCharge" : "readCharge";
        return readingOf(charge, await askGateway(context, charge, call));
    }
    return pMap(payments, ask, { concurrency: GATEWAY_CONCURRENCY });
}

function record(context: Context, bookingId: string, readings: Reading[]): Promise<BookingRecord> {
    return changeBooking(context, withId(bookingId), (booking, moment) => decideReadings(booking, readings, moment));
}

/** Asks about these payments and records any news. Answers whether all that they brought and returned is now known. */
export async function reread(context: Context, booking: BookingRecord, payments: PaymentRecord[]): Promise<boolean> {
    const readings = await askAbout(context, booking, payments);
    try {
        // Most readings tell nothing new, and need no lock.
        const { after } = decideReadings(booking, readings, momentAt(context.clock.now()));
        const isNews = entriesOf(booking, after).length > 0;
        const { payments: recorded } = isNews ? await record(context, booking.id, readings) : booking;
        return readings.every(
            ({ paymentId, status }) =>
                status !== "unknown" &&
                !recorded.some(({ id, paidAt, checkAt }) => id === paymentId && paidAt && checkAt)
        );
    } catch (error) {
        context.log.warn({ err: error, bookingId: booking.id }, "could not record the gateway's word");
        return false;
    }
}

/** Rereads every payment that may have brought money. Answers the bookings about which something is still unknown. */
export async function rereadBookings(context: Context, bookingIds: readonly string[]): Promise<Set<string>> {
    const bookings = await loadBookings(context.db, withIds(bookingIds));
    const known = await pMap(bookings, (booking) => reread(context, booking, booking.payments), {
        concurrency: GATEWAY_CONCURRENCY,
    });
    return new Set(bookings.filter((_booking, index) => !known[index]).map((booking) => booking.id));
}

/** The gateway has news of a charge: its payment, a reversal or the end of a refund. Answers whether it could be read. */
export async function checkPayment(context: Context, charge: Charge): Promise<boolean> {
    const reading = readingOf(charge, await askGateway(context, charge, "readCharge"));
    if (reading.status === "unknown" || reading.status === "open") return reading.status === "open";
    const { refunds } = await record(context, charge.bookingId, [reading]);
    if (refunds.some(({ paymentId, status }) => paymentId === charge.paymentId && status === "pending")) {
        await sql`
            update refunds set retry_at = ${new Date(context.clock.now())} where id in (
                select id from refunds where payment_id = ${charge.paymentId} and status = 'pending'
                for update skip locked)`.execute(context.db);
        context.wakeJobs();
    }
    return true;
}
