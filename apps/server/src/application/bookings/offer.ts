import { GROUP_NOTICE_HOURS, groupRefusal, instantOf, MAX_UNPAID_HOLDS, type VesselStatus } from "@boat-rental/core";
import { sql } from "kysely";
import type { BookingOrder } from "../../domain/booking-requests";
import { conflict, invalid, notFound } from "../../domain/errors";
import type { Work } from "../transaction";
import { requireBookableStart, type DateHolder } from "./dates";
import { IS_UNPAID } from "./record";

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

export async function readOffer(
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

export function requireValidTrip(offer: Offer, order: BookingOrder, now: number): NonNullable<Offer["itinerary"]> {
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

export function requireHoldAllowed(offer: Offer, order: BookingOrder): void {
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
