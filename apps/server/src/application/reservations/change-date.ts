import { priceOn } from "@boat-rental/core";
import { decideMove } from "@boat-rental/core/ledger";
import type { Booking } from "../../domain/bookings";
import { findDateHolder, lockVesselAndBooking, requireNoHolder } from "../bookings/dates";
import { decideOn } from "../bookings/decisions";
import { presentBooking } from "../bookings/present";
import { ofRenter } from "../bookings/filters";
import { accepted } from "../bookings/refusals";
import type { Context } from "../context";
import { inDateTransaction } from "./date-transaction";

/** The free change, or the new date of a postponed trip. */
export async function changeDate(
    context: Context,
    renterId: string,
    bookingId: string,
    date: string
): Promise<Booking> {
    const moved = await inDateTransaction(context, async (work) => {
        const booking = await lockVesselAndBooking(work, ofRenter(renterId, bookingId));
        const holder = await findDateHolder(work, booking.vesselId, date);
        const tariff = await work.db
            .selectFrom("itineraries")
            .select(["priceCents", "weekendPriceCents", "seasons", "seasonalOnly"])
            .where("id", "=", booking.itineraryId)
            .executeTakeFirstOrThrow();

        const move = { actor: { role: "renter", userId: renterId }, date, priceCents: priceOn(tariff, date) } as const;
        return decideOn(work, booking, (ledger, moment) => {
            const decision = accepted(decideMove(ledger, move, moment));
            if (holder?.bookingId !== bookingId) requireNoHolder(work.now(), holder);
            return decision;
        });
    });
    return presentBooking(context, moved);
}
