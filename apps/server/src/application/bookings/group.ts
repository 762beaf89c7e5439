import { maxShares, splitEvenly } from "@boat-rental/core";
import type { Booking } from "../../domain/bookings";
import { conflict, invalid } from "../../domain/errors";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { announce } from "./announce";
import { presentBooking } from "./present";
import { loadBooking, lockBooking, ofRenter, withId, type BookingRecord } from "./record";
import { owedCents } from "./standing";

/** Makes one share per label. The same labels again change nothing, so a retry gets the same links. */
export async function addShares(work: Work, booking: BookingRecord, labels: string[]): Promise<BookingRecord> {
    if (booking.paymentMode !== "group") throw conflict("not_a_group", "This booking was not made in Group mode.");
    if (labels.length > maxShares(booking.partySize)) {
        throw invalid(
            "shares",
            "more_shares_than_people",
            `A party of ${booking.partySize} has at most that many shares.`
        );
    }
    if (booking.shares.length > 0) {
        const same =
            booking.shares.length === labels.length &&
            booking.shares.every((share) => share.label === labels[share.position]);
        if (same) return booking;
        throw conflict("shares_already_made", "This booking is already split into other shares.");
    }
    if (owedCents(booking, null, work.now()) === 0)
        throw conflict("booking_closed", "This booking takes no more payments.");

    const shares = splitEvenly(booking.totalCents, labels.length).map((amountCents, position) => ({
        bookingId: booking.id,
        position,
        label: labels[position] ?? "",
        amountCents,
        token: newLinkToken(),
    }));
    await work.db.insertInto("shares").values(shares).execute();
    await announce(work, [{ booking, kind: "links_created" }]);
    return loadBooking(work.db, withId(booking.id));
}

export async function splitBooking(
    context: Context,
    renterId: string,
    bookingId: string,
    labels: string[]
): Promise<Booking> {
    const booking = await inTransaction(context, async (work) =>
        addShares(work, await lockBooking(work, ofRenter(renterId, bookingId)), labels)
    );
    return presentBooking(context, booking);
}
