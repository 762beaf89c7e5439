import { statusAfter } from "@boat-rental/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { askAboutAttempts } from "../payments/polling";
import { oweRefunds } from "../payments/refunds";
import { inTransaction } from "../transaction";
import { announce } from "./announce";
import { IS_UNPAID, lockBookings } from "./record";
import { countedCents } from "./standing";

const BATCH_SIZE = 100;

/** A payment made in time may not have been heard of yet, so the gateway is asked before anything expires. */
export async function settleLapsedHolds(context: Context, bookingIds: string[], busy: "wait" | "skip"): Promise<void> {
    const attempts = await context.db
        .selectFrom("payments")
        .select(["id", "bookingId", "gateway"])
        .where(sql<boolean>`booking_id = any(${bookingIds})`)
        .where("paidAt", "is", null)
        .execute();
    await askAboutAttempts(
        context,
        attempts.map((attempt) => ({ ...attempt, stillWanted: false }))
    );

    await inTransaction(context, async (work) => {
        const lapsed = sql`b.id = any(${bookingIds}) and ${IS_UNPAID} and b.hold_until <= ${new Date(work.now())}`;
        const bookings = await lockBookings(work, lapsed, busy);
        const status = statusAfter("pending_payment", "lapse");
        await work.db
            .updateTable("bookings")
            .set({
                status,
                refundCents: sql`(select coalesce(sum(counted_cents), 0) from payments where booking_id = bookings.id)`,
            })
            .where(sql<boolean>`id = any(${bookings.map((booking) => booking.id)})`)
            .execute();
        const refunds = bookings.flatMap(({ id: bookingId, payments }) =>
            payments.map((payment) => ({ bookingId, paymentId: payment.id, amountCents: payment.countedCents }))
        );
        await oweRefunds(work, "expiry", refunds);
        await announce(
            work,
            bookings.map((booking) => ({
                booking: { ...booking, status },
                kind: "expired",
                amountCents: countedCents(booking),
            }))
        );
    });
}

export async function expireHolds(context: Context): Promise<number> {
    const due = await context.db
        .selectFrom("bookings")
        .select("id")
        .where("status", "=", sql.lit("pending_payment"))
        .where("holdUntil", "<=", new Date(context.clock.now()))
        .orderBy("holdUntil")
        .limit(sql.lit(BATCH_SIZE))
        .execute();
    if (due.length > 0)
        await settleLapsedHolds(
            context,
            due.map((booking) => booking.id),
            "skip"
        );
    return due.length;
}
