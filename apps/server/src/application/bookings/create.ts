import {
    GROUP_NOTICE_HOURS,
    groupRefusal,
    holdDeadline,
    HOUR_MS,
    instantOf,
    MAX_UNPAID_HOLDS,
    quote,
    type VesselStatus,
} from "@boat-rental/core";
import { sql } from "kysely";
import type { BookingOrder } from "../../domain/booking-requests";
import type { Booking } from "../../domain/bookings";
import { conflict, invalid, notFound } from "../../domain/errors";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import { requireInstallments, requireModeOnOffer } from "../payments/methods";
import type { Work } from "../transaction";
import { inDateTransaction, requireBookableStart, requireNoHolder, type DateHolder } from "./dates";
import { lockAccountAndVessel } from "./locks";
import { presentBooking } from "./present";
import { IS_UNPAID, loadBooking, withId, type BookingRecord } from "./record";

/** All that decides whether an order can be taken. The itinerary is null when it is not on offer. */
interface Offer extends DateHolder {
    marinaId: string;
    status: VesselStatus;
    capacity: number;
    itinerary: { title: string; priceCents: number; durationHours: number; startTimes: string[] } | null;
    dateIsTaken: boolean;
    earlierBookingId: string | null;
    unpaidHolds: number;
    letGroupHoldLapse: boolean;
    renterIsLeaving: boolean;
}

async function readOffer(
    work: Work,
    renterId: string,
    order: BookingOrder,
    idempotencyKey: string | null
): Promise<Offer> {
    const { rows } = await sql<Offer>`
        select v.marina_id, v.status, v.capacity,
            t.date is not null as date_is_taken, t.booking_id, t.hold_until,
            (select to_json(i) from (
                select title, price_cents, duration_hours, start_times from itineraries
                where id = ${order.itineraryId} and vessel_id = v.id and active) i) as itinerary,
            (select id from bookings where renter_id = u.id and idempotency_key = ${idempotencyKey}) as earlier_booking_id,
            (select count(*) from bookings b
                where renter_id = u.id and ${IS_UNPAID} and hold_until > ${new Date(work.now())}) as unpaid_holds,
            exists (select from bookings
                where renter_id = u.id and status = 'expired' and vessel_id = v.id and date = ${order.date}
                and payment_mode = 'group' and refund_cents = 0) as let_group_hold_lapse,
            u.deletion_requested_at is not null as renter_is_leaving
        from vessels v
        join users u on u.id = ${renterId}
        left join taken_dates t on t.vessel_id = v.id and t.date = ${order.date}
        where v.id = ${order.vesselId}`.execute(work.db);
    if (!rows[0]) throw notFound("vessel");
    return rows[0];
}

function installmentsOf(order: BookingOrder): number {
    return order.installments ?? 1;
}

function requireSameOrder(booking: BookingRecord, order: BookingOrder): BookingRecord {
    const fields = ["vesselId", "itineraryId", "startTime", "partySize", "paymentMode"] as const;
    const wasMoved = booking.history.some((entry) => entry.kind === "date_changed");
    const same =
        fields.every((field) => booking[field] === order[field]) && booking.installments === installmentsOf(order);
    if (same && (wasMoved || booking.date === order.date)) return booking;
    throw conflict("idempotency_key_reused", "This Idempotency-Key was already used for a different booking.");
}

function requireValidTrip(offer: Offer, order: BookingOrder, now: number): NonNullable<Offer["itinerary"]> {
    const { itinerary, capacity } = offer;
    if (offer.status !== "approved") throw notFound("vessel");
    if (!itinerary) throw invalid("itineraryId", "itinerary_unavailable", "This boat does not offer that itinerary.");
    if (!itinerary.startTimes.includes(order.startTime)) {
        throw invalid(
            "startTime",
            "start_time_unavailable",
            `This itinerary starts at ${itinerary.startTimes.join(", ")}.`
        );
    }
    if (order.partySize > capacity)
        throw invalid("partySize", "over_capacity", `This boat takes at most ${capacity} passengers.`);

    const startsAt = instantOf(order.date, order.startTime);
    requireBookableStart(startsAt, now);
    const refusal = order.paymentMode === "group" && groupRefusal(startsAt, order.partySize, now);
    if (refusal) {
        throw invalid(
            "paymentMode",
            refusal,
            `Group split needs two or more people and ${GROUP_NOTICE_HOURS} hours' notice.`
        );
    }
    return itinerary;
}

function requireHoldAllowed(offer: Offer, order: BookingOrder): void {
    if (offer.renterIsLeaving)
        throw conflict("deletion_pending", "An account that is being deleted takes no new bookings.");
    if (offer.unpaidHolds >= MAX_UNPAID_HOLDS) {
        throw conflict("too_many_holds", `Pay or cancel one of your ${MAX_UNPAID_HOLDS} unpaid bookings first.`);
    }
    if (order.paymentMode === "group" && offer.letGroupHoldLapse) {
        throw conflict(
            "group_hold_used",
            "Your last group hold of this date lapsed with nothing paid. Pay in full or in installments."
        );
    }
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
