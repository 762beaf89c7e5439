import { sql } from "kysely";
import pMap from "p-map";
import { loadBookings } from "../bookings/record";
import { owedCents } from "../bookings/standing";
import type { Context } from "../context";
import { chargeKeyOf, GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";
import { applyChargeState } from "./settlement";

export const FIRST_CHECK_MS = 5000;
const BATCH_SIZE = 50;

interface Attempt {
    id: string;
    bookingId: string;
    gateway: string;
}

/** Learns each attempt's state, and closes those that are no longer wanted. A failure leaves it for its next check. */
export async function askAboutAttempts(
    context: Context,
    attempts: (Attempt & { stillWanted: boolean })[]
): Promise<void> {
    async function ask({ stillWanted, ...attempt }: (typeof attempts)[number]): Promise<void> {
        try {
            const gateway = gatewayNamed(context, attempt.gateway);
            const key = await chargeKeyOf(context, attempt.id);
            const charge = await (stillWanted ? gateway.readCharge(key) : gateway.cancelCharge(key));
            await applyChargeState(
                context,
                attempt,
                charge.status === "missing" && !stillWanted ? { status: "failed" } : charge
            );
        } catch (error) {
            context.log.warn({ err: error, paymentId: attempt.id }, "could not check a payment");
        }
    }
    await pMap(attempts, ask, { concurrency: GATEWAY_CONCURRENCY });
}

/**
 * Repairs lost callbacks. An open attempt is checked after a tenth of its age, between 5 seconds and 5 minutes.
 * Money can still land on a failed one, so that is checked at ever doubling intervals.
 */
export async function pollPayments(context: Context): Promise<number> {
    const now = sql`${new Date(context.clock.now())}::timestamptz`;
    const { rows: due } = await sql<Attempt & { shareId: string | null }>`
        update payments set check_at = case
            when failed_at is null then ${now} + least(greatest((${now} - created_at) / 10, '5 seconds'), '5 minutes')
            else ${now} + greatest(${now} - failed_at, '1 minute')
        end
        where id = any(array(
            select id from payments where check_at <= ${now}
            order by check_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning id, booking_id, share_id, gateway`.execute(context.db);
    if (due.length === 0) return 0;

    const bookings = await loadBookings(context.db, sql`b.id = any(${due.map((attempt) => attempt.bookingId)})`);
    const isWanted = (attempt: (typeof due)[number]): boolean =>
        bookings.some(
            (booking) =>
                booking.id === attempt.bookingId && owedCents(booking, attempt.shareId, context.clock.now()) > 0
        );
    await askAboutAttempts(
        context,
        due.map((attempt) => ({ ...attempt, stillWanted: isWanted(attempt) }))
    );
    return due.length;
}
