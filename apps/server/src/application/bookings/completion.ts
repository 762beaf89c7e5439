import { statusAfter } from "@boat-rental/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { owePayouts } from "../payments/payouts";
import { inTransaction } from "../transaction";
import { announce } from "./announce";
import type { BookingRecord } from "./record";

const BATCH_SIZE = 100;

export function completeTrips(context: Context): Promise<number> {
    return inTransaction(context, async (work) => {
        const { rows: bookings } = await sql<
            Pick<BookingRecord, "id" | "status" | "renterId" | "ownerId" | "priceCents" | "totalCents">
        >`
            update bookings b set status = ${statusAfter("confirmed", "finish")}
            from vessels v
            where v.id = b.vessel_id and b.id = any(array(
                select id from bookings where status = 'confirmed' and ends_at <= ${new Date(work.now())}
                order by ends_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
            returning b.id, b.status, b.renter_id, v.owner_id, b.price_cents, b.total_cents`.execute(work.db);
        await owePayouts(
            work,
            bookings.map((booking) => ({ booking, keptCents: booking.totalCents }))
        );
        await announce(
            work,
            bookings.map((booking) => ({ booking, kind: "completed" }))
        );
        return bookings.length;
    });
}
