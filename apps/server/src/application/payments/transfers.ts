import { decidePayoutPaid, decideRefundByHand } from "@boat-rental/core/ledger";
import { notFound } from "../../domain/errors";
import { changeBooking } from "../bookings/decisions";
import { staffActor } from "../bookings/money-due";
import { withId } from "../bookings/filters";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { rereadBookings } from "./readings";

// Staff record a transfer that they made by hand. The gateway is read first, but its silence refuses nothing: the
// money has already left.

export interface TransferRecord {
    reference: string;
    /** What staff were shown. */
    expectedCents?: number | null;
}

export async function markPayoutPaid(
    context: Context,
    staff: Caller,
    bookingId: string,
    transfer: TransferRecord
): Promise<void> {
    await rereadBookings(context, [bookingId]);
    await changeBooking(context, withId(bookingId), (booking, moment) =>
        decidePayoutPaid(booking, { ...transfer, actor: staffActor(staff, booking) }, moment)
    );
}

export async function markRefundPaidByHand(
    context: Context,
    staff: Caller,
    refundId: string,
    transfer: TransferRecord
): Promise<void> {
    const refund = await context.db
        .selectFrom("refunds")
        .select("bookingId")
        .where("id", "=", refundId)
        .executeTakeFirst();
    if (!refund) throw notFound("refund");
    await rereadBookings(context, [refund.bookingId]);
    await changeBooking(context, withId(refund.bookingId), (booking, moment) =>
        decideRefundByHand(booking, { ...transfer, refundId, actor: staffActor(staff, booking) }, moment)
    );
}
