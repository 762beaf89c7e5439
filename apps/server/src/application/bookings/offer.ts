import {
    GROUP_NOTICE_HOURS,
    groupRefusal,
    holdTerms,
    HOUR_MS,
    instantOf,
    MAX_UNPAID_HOLDS,
    MAX_WASTED_HOLDS,
    priceOn,
    quote,
    startRefusal,
    type Inclusions,
    type PaymentMode,
    type Quote,
    type Tariff,
    type VesselStatus,
    type WastedHold,
} from "@boat-rental/core";
import { mostInstallments } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import { firstRow, prepared, type Blanks } from "../../database/prepared";
import type { BookingOrder, HoldQuery } from "../../domain/booking-requests";
import { conflict, invalid, notFound } from "../../domain/errors";
import type { Work } from "../transaction";
import type { DateHolder } from "./dates";
import { refusalFor } from "./refusals";

interface OfferedItinerary extends Tariff {
    title: string;
    durationHours: number;
    startTimes: string[];
    inclusions: Inclusions;
}

/** All that decides whether an order can be taken. The itinerary is null when it is not on offer. */
export interface Offer extends DateHolder {
    marinaId: string;
    status: VesselStatus;
    capacity: number;
    itinerary: OfferedItinerary | null;
    dateIsTaken: boolean;
    isCallersOwn: boolean;
    earlierBookingId: string | null;
    unpaidHolds: number;
    wastedHolds: WastedHold[];
    renterIsLeaving: boolean;
}

type OfferKey = Pick<BookingOrder, "vesselId" | "itineraryId" | "date"> & {
    renterId: string;
    idempotencyKey: string | null;
    now: Date;
};

/**
 * The subquery hides the value from the planner: statistics taken at a quiet hour make the index of all unpaid
 * bookings look empty, and it would then read that whole index at every call.
 */
const IS_UNPAID = sql`b.status = (select 'pending_payment')`;

const selectOffer = prepared(
    ({ renterId, vesselId, itineraryId, date, idempotencyKey, now }: Blanks<OfferKey>) => sql<Offer>`
        select v.marina_id, v.status, v.capacity,
            t.date is not null as date_is_taken, t.booking_id, t.hold_until,
            exists (select from bookings where id = t.booking_id and renter_id = u.id) as is_callers_own,
            (select to_json(i) from (
                select title, price_cents, weekend_price_cents, seasons, seasonal_only, duration_hours, start_times,
                    inclusions
                from itineraries where id = ${itineraryId} and vessel_id = v.id and active) i) as itinerary,
            (select id from bookings where renter_id = u.id and idempotency_key = ${idempotencyKey}) as earlier_booking_id,
            (select count(*) from bookings b
                where renter_id = u.id and ${IS_UNPAID} and hold_until > ${now}) as unpaid_holds,
            (select coalesce(json_agg(wasted), '[]') from (
                select payment_mode, (date_part('epoch', hold_until) * 1000)::bigint as hold_until,
                    (date_part('epoch', coalesce(cancelled_at, hold_until)) * 1000)::bigint as ended_at
                from bookings b
                where vessel_id = v.id and date = ${date}
                and starts_at between ${date}::date - 1 and ${date}::date + 2
                and renter_id = u.id and (status = 'expired' or cancelled_by = 'renter')
                and not exists (select from payments
                    where booking_id = b.id and (counted_cents > 0 or surplus_reason = 'heard_late'))
            ) wasted) as wasted_holds,
            u.deletion_requested_at is not null as renter_is_leaving
        from vessels v
        join users u on u.id = ${renterId}
        left join taken_dates t on t.vessel_id = v.id and t.date = ${date}
        where v.id = ${vesselId}`
);

export async function readOffer(
    work: Pick<Work, "db" | "now">,
    renterId: string,
    { vesselId, itineraryId, date }: HoldQuery,
    idempotencyKey: string | null
): Promise<Offer> {
    const now = new Date(work.now());
    const offer = await firstRow(work.db, selectOffer({ renterId, vesselId, itineraryId, date, idempotencyKey, now }));
    if (!offer) throw notFound("vessel");
    return offer;
}

export interface OfferedTrip {
    itinerary: OfferedItinerary;
    price: Quote;
    startsAt: number;
    endsAt: number;
}

export function requireValidTrip(offer: Offer, order: BookingOrder, now: number): OfferedTrip {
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
    const refusal = startRefusal(startsAt, now);
    if (refusal) throw refusalFor({ refusal });
    const priceCents = priceOn(itinerary, order.date);
    if (priceCents === null) throw refusalFor({ refusal: "not_on_that_date" });
    return { itinerary, price: quote(priceCents), startsAt, endsAt: startsAt + itinerary.durationHours * HOUR_MS };
}

export function requireValidPayment({ price, startsAt }: OfferedTrip, order: BookingOrder, now: number): void {
    const refusal = order.paymentMode === "group" && groupRefusal(startsAt, order.partySize, now);
    if (refusal) {
        throw invalid(
            "paymentMode",
            refusal,
            `Group split needs two or more people and ${GROUP_NOTICE_HOURS} hours' notice.`
        );
    }
    if ((order.expectedTotalCents ?? price.totalCents) !== price.totalCents)
        throw conflict("price_changed", "The price of this itinerary has changed.", { amountCents: price.totalCents });
    if ((order.installments ?? 1) > mostInstallments(order.paymentMode, price.totalCents))
        throw refusalFor({ refusal: "too_many_installments" });
}

/** Answers the deadline of the hold that this account may have. */
export function requireHoldAllowed(offer: Offer, { startsAt }: OfferedTrip, order: BookingOrder, now: number): number {
    if (offer.renterIsLeaving)
        throw conflict("deletion_pending", "An account that is being deleted takes no new bookings.");
    if (offer.unpaidHolds >= MAX_UNPAID_HOLDS)
        throw conflict("too_many_holds", `Pay or cancel one of your ${MAX_UNPAID_HOLDS} unpaid bookings first.`);
    return requireHoldTerms(offer, order.paymentMode, startsAt, now);
}

/** Answers the deadline that the account's earlier holds of this date leave it. */
export function requireHoldTerms({ wastedHolds }: Offer, mode: PaymentMode, startsAt: number, now: number): number {
    const terms = holdTerms(mode, startsAt, wastedHolds, now);
    if ("holdUntil" in terms) return terms.holdUntil;
    if (terms.refusal === "group_hold_used")
        throw conflict(terms.refusal, "Your group's time for this date is over. Pay in full or in installments.");
    throw conflict(terms.refusal, `You held this date ${MAX_WASTED_HOLDS} times without paying. Try again in a day.`, {
        retryAfterSeconds: Math.ceil((terms.retryAt - now) / 1000),
    });
}
