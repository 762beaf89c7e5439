import { sql } from "kysely";
import pMap from "p-map";
import { withIds } from "../bookings/filters";
import { loadBookings } from "../bookings/record";
import type { Context } from "../context";
import { GATEWAY_CONCURRENCY } from "./methods";
import { reread } from "./readings";

const BATCH_SIZE = 50;

/**
 * Repairs lost callbacks. An open attempt is checked after a tenth of its age, between 5 seconds and 5 minutes.
 * Money can still land on a failed one, so that is checked at ever doubling intervals.
 */
export async function pollPayments(context: Context): Promise<number> {
    const now = sql`${new Date(context.clock.now())}::timestamptz`;
    const { rows: due } = await sql<{ id: string; bookingId: string }>`
        update payments set check_at = case status
            when 'failed' then ${now} + greatest(${now} - failed_at, '1 minute')
            else ${now} + least(greatest((${now} - created_at) / 10, '5 seconds'), '5 minutes')
        end
        where id = any(array(
            select id from payments where check_at <= ${now}
            order by check_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning id, booking_id`.execute(context.db);
    if (due.length === 0) return 0;

    const isDue = ({ id }: { id: string }): boolean => due.some((payment) => payment.id === id);
    const bookings = await loadBookings(context.db, withIds(due.map((payment) => payment.bookingId)));
    await pMap(bookings, (booking) => reread(context, booking, booking.payments.filter(isDue)), {
        concurrency: GATEWAY_CONCURRENCY,
    });
    return due.length;
}
