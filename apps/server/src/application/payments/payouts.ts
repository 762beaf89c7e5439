import { payoutCents } from "@boat-rental/core";
import { conflict } from "../../domain/errors";
import { lockBooking, withId, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";

interface EndedBooking {
    booking: Pick<BookingRecord, "id" | "ownerId" | "priceCents" | "totalCents">;
    keptCents: number;
}

export async function owePayouts(work: Work, ended: EndedBooking[]): Promise<void> {
    const dueAt = new Date(work.now());
    const payouts = ended
        .map(({ booking, keptCents }) => ({
            bookingId: booking.id,
            ownerId: booking.ownerId,
            amountCents: payoutCents(booking, keptCents),
            status: "due" as const,
            dueAt,
        }))
        .filter((payout) => payout.amountCents > 0);
    if (payouts.length > 0) await work.db.insertInto("payouts").values(payouts).execute();
}

async function closeDuePayout(
    work: Work,
    bookingId: string,
    change: { status: "void" } | { status: "paid"; paidAt: Date; reference: string }
): Promise<boolean> {
    const { numUpdatedRows } = await work.db
        .updateTable("payouts")
        .set(change)
        .where("bookingId", "=", bookingId)
        .where("status", "=", "due")
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0n;
}

export async function voidPayout(work: Work, bookingId: string): Promise<void> {
    if (!(await closeDuePayout(work, bookingId, { status: "void" }))) {
        throw conflict("payout_paid", "The owner has been paid, so this trip can no longer be cancelled.");
    }
}

export function markPayoutPaid(context: Context, bookingId: string, reference: string): Promise<void> {
    return inTransaction(context, async (work) => {
        await lockBooking(work, withId(bookingId));
        if (!(await closeDuePayout(work, bookingId, { status: "paid", paidAt: new Date(work.now()), reference }))) {
            throw conflict("not_due", "This payout is not due.");
        }
    });
}
