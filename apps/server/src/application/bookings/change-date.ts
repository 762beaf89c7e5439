import { DATE_CHANGE_HOURS, instantOf, type DateChangeRefusal } from "@boat-rental/core";
import type { Booking } from "../../domain/bookings";
import { conflict, invalid } from "../../domain/errors";
import type { Context } from "../context";
import { announce } from "./announce";
import { findDateHolder, inDateTransaction, requireBookableStart, requireNoHolder } from "./dates";
import { lockVessel } from "../locks";
import { loadBooking, lockBooking, ofRenter, withId } from "./record";
import { whyNotMovable } from "./standing";
import { readTrip } from "./trips";

const REFUSALS: Record<DateChangeRefusal, string> = {
    booking_closed: "This booking is over.",
    not_confirmed: "Only a confirmed booking can change its date.",
    date_change_used: "The free change of date was already used. Cancel and book again.",
    date_change_too_late: `The date can be changed until ${DATE_CHANGE_HOURS} hours before the trip.`,
    date_change_not_offered: "This boat or itinerary is no longer on offer, so the trip keeps its date.",
    date_change_price_differs: "The itinerary's price has changed. Cancel and book again.",
};

export async function changeDate(
    context: Context,
    renterId: string,
    bookingId: string,
    date: string
): Promise<Booking> {
    const { vesselId } = await loadBooking(context.db, ofRenter(renterId, bookingId));
    await inDateTransaction(context, async (work) => {
        await lockVessel(work, vesselId);
        const booking = await lockBooking(work, withId(bookingId));
        const refusal = whyNotMovable(booking, work.now());
        // The retry of a change that went through.
        if (refusal === "date_change_used" && booking.date === date) return;
        if (refusal) throw conflict(refusal, REFUSALS[refusal]);
        if (booking.date === date) throw invalid("date", "same_date", "The trip is already on that date.");

        const startsAt = instantOf(date, booking.startTime);
        requireBookableStart(startsAt, work.now());
        requireNoHolder(work, await findDateHolder(work, vesselId, date));

        const endsAt = startsAt + (booking.endsAt.getTime() - booking.startsAt.getTime());
        await work.db
            .updateTable("bookings")
            .set({ date, startsAt: new Date(startsAt), endsAt: new Date(endsAt) })
            .where("id", "=", bookingId)
            .execute();
        await work.db
            .insertInto("bookingChanges")
            .values({ bookingId, oldDate: booking.date, newDate: date, at: new Date(work.now()) })
            .execute();
        await announce(work, [{ booking, kind: "date_changed", date }]);
    });
    return readTrip(context, renterId, bookingId);
}
