import { MINUTE_MS } from "@boat-rental/core";
import { decideCheckedHold, needsAnswers } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import { changeBooking } from "../bookings/decisions";
import { withId } from "../bookings/filters";
import { loadBooking } from "../bookings/record";
import type { Context } from "../context";
import { askAbout } from "./readings";

/** They are asked about side by side, so a batch takes no longer than its slowest. */
const BATCH_SIZE = 10;
const LEASE_MS = MINUTE_MS;

/** Confirms or expires a lapsed hold or, while the answers that could confirm it are missing, lets it keep its date. */
export async function settleHold(context: Context, bookingId: string): Promise<void> {
    const hold = await loadBooking(context.db, withId(bookingId));
    const unpaid = needsAnswers(hold) ? hold.payments.filter((payment) => payment.paidAt === null) : [];
    const readings = await askAbout(context, hold, unpaid);
    await changeBooking(context, withId(bookingId), (booking, moment) => decideCheckedHold(booking, readings, moment));
}

/** Picking a hold leases it to this process. If that dies, or cannot write, another takes it when the lease ends. */
export async function checkHolds(context: Context): Promise<number> {
    const now = context.clock.now();
    const { rows: due } = await sql<{ id: string }>`
        update bookings set settle_at = ${new Date(now + LEASE_MS)}
        where id = any(array(
            select id from bookings where settle_at <= ${new Date(now)}
            order by settle_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning id`.execute(context.db);
    await Promise.all(
        due.map(({ id }) =>
            settleHold(context, id).catch((error: unknown) =>
                context.log.warn({ err: error, bookingId: id }, "could not settle a hold")
            )
        )
    );
    return due.length;
}
