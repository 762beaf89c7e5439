import { holdDeadline, HOUR_MS, instantOf, quote } from "@boat-rental/core";
import type { BookingOrder } from "../../domain/booking-requests";
import type { Booking } from "../../domain/bookings";
import { conflict } from "../../domain/errors";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import { requireInstallments, requireModeOnOffer } from "../payments/methods";
import type { Work } from "../transaction";
import { inDateTransaction, requireNoHolder } from "./dates";
import { lockAccountAndVessel } from "../locks";
import { readOffer, requireHoldAllowed, requireValidTrip } from "./offer";
import { presentBooking } from "./present";
import { loadBooking, withId, type BookingRecord } from "./record";
import { wasMoved } from "./standing";

function installmentsOf(order: BookingOrder): number {
    return order.installments ?? 1;
}

function requireSameOrder(booking: BookingRecord, order: BookingOrder): BookingRecord {
    const fields = ["vesselId", "itineraryId", "startTime", "partySize", "paymentMode"] as const;
    const same =
        fields.every((field) => booking[field] === order[field]) && booking.installments === installmentsOf(order);
    if (same && (wasMoved(booking) || booking.date === order.date)) return booking;
    throw conflict("idempotency_key_reused", "This Idempotency-Key was already used for a different booking.");
}

/** Holds the date, or finds the booking that the key already made. Runs in a date transaction. */
export async function placeOrder(
    work: Work,
    renterId: string,
    order: BookingOrder,
    idempotencyKey: string | null
): Promise<BookingRecord> {
    await lockAccountAndVessel(work, renterId, order.vesselId);
    const offer = await readOffer(work, renterId, order, idempotencyKey);
    if (offer.earlierBookingId)
        return requireSameOrder(await loadBooking(work.db, withId(offer.earlierBookingId)), order);

    const now = work.now();
    const itinerary = requireValidTrip(offer, order, now);
    const price = quote(itinerary.priceCents);
    if ((order.expectedTotalCents ?? price.totalCents) !== price.totalCents) {
        throw conflict("price_changed", "The price of this itinerary has changed.", { amountCents: price.totalCents });
    }
    requireInstallments(installmentsOf(order), order.paymentMode === "installments" ? price.totalCents : null);
    requireNoHolder(work, offer.dateIsTaken ? offer : undefined);
    requireHoldAllowed(offer, order);

    const startsAt = instantOf(order.date, order.startTime);
    const { id } = await work.db
        .insertInto("bookings")
        .values({
            ...price,
            renterId,
            vesselId: order.vesselId,
            itineraryId: order.itineraryId,
            marinaId: offer.marinaId,
            itineraryTitle: itinerary.title,
            date: order.date,
            startTime: order.startTime,
            startsAt: new Date(startsAt),
            endsAt: new Date(startsAt + itinerary.durationHours * HOUR_MS),
            partySize: order.partySize,
            paymentMode: order.paymentMode,
            installments: installmentsOf(order),
            status: "pending_payment",
            holdUntil: new Date(holdDeadline(order.paymentMode, startsAt, now)),
            payToken: newLinkToken(),
            groupToken: order.paymentMode === "group" ? newLinkToken() : null,
            idempotencyKey,
            createdAt: new Date(now),
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    return loadBooking(work.db, withId(id));
}

export async function createBooking(
    context: Context,
    renterId: string,
    order: BookingOrder,
    idempotencyKey: string | null
): Promise<Booking> {
    requireModeOnOffer(context, order.paymentMode);
    return presentBooking(
        context,
        await inDateTransaction(context, (work) => placeOrder(work, renterId, order, idempotencyKey))
    );
}
