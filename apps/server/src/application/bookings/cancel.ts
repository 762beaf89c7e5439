import {
    cancelStep,
    percentOf,
    refundPercent,
    splitInProportion,
    statusAfter,
    type CallOffReason,
    type Canceller,
    type CancelRefusal,
} from "@boat-rental/core";
import type { Booking, CancellationPreview } from "../../domain/bookings";
import { conflict, notFound } from "../../domain/errors";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { recheckOpenAttempts } from "../payments/settlement";
import { owePayouts, voidPayout } from "../payments/payouts";
import { oweRefunds } from "../payments/refunds";
import { inTransaction, type Work } from "../transaction";
import { announce } from "./announce";
import { loadBooking, lockBooking, ofRenter, withId, type BookingRecord } from "./record";
import { countedCents, whyNotCancellable } from "./standing";
import { readTrip } from "./trips";

const REFUSALS: Record<CancelRefusal, string> = {
    booking_closed: "This booking is already over.",
    trip_started: "A trip cannot be cancelled once it has started.",
};

function planCancellation(booking: BookingRecord, by: Canceller, now: number): CancellationPreview {
    const refusal = whyNotCancellable(booking, by, now);
    if (refusal) throw conflict(refusal, REFUSALS[refusal]);

    const percent = refundPercent({ status: booking.status, startsAt: booking.startsAt.getTime() }, by, now);
    const refundCents = percentOf(countedCents(booking), percent);
    // Share order breaks ties, and "pay the rest" comes last.
    const payments = [...booking.shares.map((share) => share.id), null].flatMap((shareId) =>
        booking.payments.filter((payment) => payment.shareId === shareId && payment.countedCents > 0)
    );
    const parts = splitInProportion(
        refundCents,
        payments.map((payment) => payment.countedCents)
    );
    const payers = payments.map(({ id, shareId, countedCents }, index) => ({
        paymentId: id,
        shareId,
        paidCents: countedCents,
        refundCents: parts[index] ?? 0,
    }));
    return { percent, refundCents, payers };
}

export interface Cancellation {
    by: Canceller;
    reason?: CallOffReason;
    expectedRefundCents?: number | null;
}

export async function cancelLockedBooking(
    work: Work,
    booking: BookingRecord,
    { by, reason, expectedRefundCents }: Cancellation
): Promise<void> {
    const now = work.now();
    const { refundCents, payers } = planCancellation(booking, by, now);
    if ((expectedRefundCents ?? refundCents) !== refundCents) {
        throw conflict("refund_changed", "The refund has changed.", { amountCents: refundCents });
    }
    if (booking.status === "completed") await voidPayout(work, booking.id);

    const status = statusAfter(booking.status, cancelStep(by));
    await work.db
        .updateTable("bookings")
        .set({ status, refundCents, cancelledAt: new Date(now), cancelledBy: by, cancelReason: reason ?? null })
        .where("id", "=", booking.id)
        .execute();
    await oweRefunds(
        work,
        "cancellation",
        payers.map(({ paymentId, refundCents }) => ({ bookingId: booking.id, paymentId, amountCents: refundCents }))
    );
    await owePayouts(work, [{ booking, keptCents: countedCents(booking) - refundCents }]);
    await recheckOpenAttempts(work, booking.payments);
    await announce(work, [{ booking: { ...booking, status }, kind: "cancelled", amountCents: refundCents }]);
}

export async function previewCancellation(
    { db, clock }: Context,
    renterId: string,
    bookingId: string
): Promise<CancellationPreview> {
    return planCancellation(await loadBooking(db, ofRenter(renterId, bookingId)), "renter", clock.now());
}

export async function cancelAsRenter(
    context: Context,
    renterId: string,
    bookingId: string,
    expectedRefundCents?: number | null
): Promise<Booking> {
    await inTransaction(context, async (work) => {
        await cancelLockedBooking(work, await lockBooking(work, ofRenter(renterId, bookingId)), {
            by: "renter",
            expectedRefundCents,
        });
    });
    return readTrip(context, renterId, bookingId);
}

/** The vessel's owner or staff cancel, and everything is refunded. */
export function callOff(context: Context, caller: Caller, bookingId: string, reason: CallOffReason): Promise<void> {
    return inTransaction(context, async (work) => {
        const booking = await lockBooking(work, withId(bookingId));
        const isStaff = caller.roles.includes("staff");
        if (!isStaff && booking.ownerId !== caller.userId) throw notFound("booking");
        await cancelLockedBooking(work, booking, { by: isStaff ? "staff" : "owner", reason });
    });
}
