import { cancelRefusal } from "@boat-rental/core";
import { sql } from "kysely";
import type { VesselBooking } from "../../domain/fleet";
import type { VesselBookingsQuery } from "../../domain/fleet-requests";
import { pageOf, type Page } from "../../domain/paging";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { requireVessel } from "./access";
import { keyOf, pageAfter } from "./keyset";

type Row = Omit<VesselBooking, "canCallOff"> & { at: Date; isPaidOut: boolean };

/** Upcoming trips come soonest first; past ones, latest first. Holds that expired are left out. */
export async function listVesselBookings(
    { db, clock }: Context,
    caller: Caller,
    vesselId: string,
    { when, cursor }: VesselBookingsQuery
): Promise<Page<VesselBooking>> {
    await requireVessel(db, caller, vesselId, "owner or staff");
    const now = clock.now();
    const upcoming = when === "upcoming";
    const { rows } = await sql<Row>`
        select id, itinerary_title, date, start_time, starts_at as at, party_size, price_cents, status, cancel_reason,
            (select name from users where id = renter_id) as renter_name,
            (select paid_at from payouts where booking_id = bookings.id) is not null as is_paid_out
        from bookings
        where vessel_id = ${vesselId} and status <> 'expired' and starts_at ${sql.raw(upcoming ? ">" : "<=")} ${new Date(now)}
        ${pageAfter(cursor, ["starts_at", "id"], upcoming ? "asc" : "desc")}`.execute(db);

    const by = caller.roles.includes("staff") ? "staff" : "owner";
    return pageOf(rows, keyOf, (row) => ({
        ...row,
        canCallOff: !row.isPaidOut && !cancelRefusal({ status: row.status, startsAt: row.at.getTime() }, by, now),
    }));
}
