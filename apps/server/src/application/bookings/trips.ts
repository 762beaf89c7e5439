import { BOOKING_STATUSES, STATUSES_OF_TAB } from "@boat-rental/core";
import { sql } from "kysely";
import type { TripsQuery } from "../../domain/booking-requests";
import type { Booking } from "../../domain/bookings";
import { PAGE_SIZE, pageOf, type Page } from "../../domain/paging";
import type { Context } from "../context";
import { pageAfter } from "../keyset";
import { lockAccount } from "../locks";
import { inTransaction } from "../transaction";
import { presentBooking } from "./present";
import { matching, ofRenter } from "./filters";
import { loadBooking, loadBookings } from "./record";
import { where } from "./record-query";

export async function readTrip(context: Context, renterId: string, bookingId: string): Promise<Booking> {
    return presentBooking(context, await loadBooking(context.db, ofRenter(renterId, bookingId)));
}

/** Tells whether an order whose answer was lost went through. It waits for one that is being placed. */
export async function findTripByKey(context: Context, renterId: string, idempotencyKey: string): Promise<Booking> {
    const booking = await inTransaction(context, async (work) => {
        await lockAccount(work, renterId);
        return loadBooking(
            work.db,
            matching(where.and({ "b.renterId": renterId, "b.idempotencyKey": idempotencyKey }))
        );
    });
    return presentBooking(context, booking);
}

/** Trips still ahead come soonest first; the other lists, latest first. */
export async function listTrips(
    context: Context,
    renterId: string,
    { tab, cursor }: TripsQuery
): Promise<Page<Booking>> {
    const direction = tab === "upcoming" || tab === "pending" ? "asc" : "desc";
    const order = sql.raw(`b.starts_at ${direction}, b.id ${direction}`);
    // A page of each status comes straight off the index, so the cost does not grow with the account.
    const bookings = await loadBookings(
        context.db,
        matching(sql`b.id = any(array(
            select id from unnest(${tab ? STATUSES_OF_TAB[tab] : BOOKING_STATUSES}::text[]) wanted, lateral (
                select id, starts_at from bookings b
                where renter_id = ${renterId} and status = wanted ${pageAfter(cursor, ["starts_at", "id"], direction)}
            ) b order by ${order} limit ${sql.lit(PAGE_SIZE + 1)}
        )) order by ${order}`)
    );
    return pageOf(
        bookings,
        ({ startsAt, id }) => ({ at: new Date(startsAt), id }),
        (booking) => presentBooking(context, booking)
    );
}
