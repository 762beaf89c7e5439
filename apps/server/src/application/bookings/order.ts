import type { BookingOrder } from "../../domain/booking-requests";
import { conflict } from "../../domain/errors";
import { newLinkToken } from "../../domain/tokens";
import type { Work } from "../transaction";
import { requireNoHolder } from "./dates";
import {
    readOffer,
    requireHoldAllowed,
    requireValidPayment,
    requireValidTrip,
    type Offer,
    type OfferedTrip,
} from "./offer";
import { withId } from "./filters";
import { insertBooking, loadBooking, type BookingRecord } from "./record";

/** A retry may come after the renter went on with the booking, so it is compared with the booking as it was made. */
function requireSameOrder(booking: BookingRecord, order: BookingOrder): BookingRecord {
    const { history, payments } = booking;
    const firstDate = history.find((entry) => entry.previousDate)?.previousDate ?? booking.date;
    const firstParty = history.find((entry) => entry.kind === "party_changed")?.previousCount ?? booking.partySize;
    const planMayDiffer = payments.length > 0 || history.some((entry) => entry.kind === "mode_changed");
    const isSame =
        (["vesselId", "itineraryId", "startTime"] as const).every((field) => booking[field] === order[field]) &&
        firstDate === order.date &&
        firstParty === order.partySize &&
        (planMayDiffer
            ? (booking.paymentMode === "group") === (order.paymentMode === "group")
            : booking.paymentMode === order.paymentMode && booking.installments === (order.installments ?? 1));
    if (isSame) return booking;
    throw conflict("idempotency_key_reused", "This Idempotency-Key was already used for a different booking.");
}

/** Every check of an order for a valid trip. Answers the deadline of its hold. */
export function requireCanHold(offer: Offer, trip: OfferedTrip, order: BookingOrder, now: number): number {
    requireValidPayment(trip, order, now);
    requireNoHolder(now, offer.dateIsTaken ? offer : undefined);
    return requireHoldAllowed(offer, trip, order, now);
}

/** Holds the date, or finds the booking that the key already made. Needs the account's and the vessel's locks. */
export async function placeOrder(
    work: Work,
    renterId: string,
    order: BookingOrder,
    idempotencyKey: string | null
): Promise<BookingRecord> {
    const offer = await readOffer(work, renterId, order, idempotencyKey);
    if (offer.earlierBookingId)
        return requireSameOrder(await loadBooking(work.db, withId(offer.earlierBookingId)), order);

    const now = work.now();
    const trip = requireValidTrip(offer, order, now);
    const holdUntil = requireCanHold(offer, trip, order, now);

    return insertBooking(work, {
        ...trip.price,
        renterId,
        vesselId: order.vesselId,
        itineraryId: order.itineraryId,
        marinaId: offer.marinaId,
        itineraryTitle: trip.itinerary.title,
        inclusions: trip.itinerary.inclusions,
        date: order.date,
        startTime: order.startTime,
        startsAt: new Date(trip.startsAt),
        endsAt: new Date(trip.endsAt),
        partySize: order.partySize,
        paymentMode: order.paymentMode,
        installments: order.installments ?? 1,
        status: "pending_payment",
        holdUntil: new Date(holdUntil),
        payToken: newLinkToken(),
        groupToken: order.paymentMode === "group" ? newLinkToken() : null,
        idempotencyKey,
        createdAt: new Date(now),
    });
}
