import { hasStarted, isOpen, isSameMarina, postponeRefusal, roleToward, showsContact } from "@boat-rental/core";
import { callOffRefusal, tripStage } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import type { VesselBooking } from "../../domain/fleet";
import type { VesselBookingsQuery } from "../../domain/fleet-requests";
import type { Marina } from "../../domain/marinas";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import { withIds } from "../bookings/filters";
import { loadBookings, type BookingRecord } from "../bookings/record";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { requireVessel } from "./access";
import { keyOf, pageAfter } from "../keyset";

function present(booking: BookingRecord, caller: Caller, home: Marina, now: number): VesselBooking {
    const { status, marina, postponedUntil } = booking;
    const role = roleToward(caller, booking);
    const by = role === "own_booking" ? null : role;
    return {
        ...booking,
        renterName: booking.renterName ?? "",
        renterPhone: by === "owner" && showsContact(booking, now) ? booking.renterPhone : null,
        stage: status === "confirmed" && hasStarted(booking, now) ? "under_way" : tripStage(booking, now),
        keepsFormerMarina: isOpen(booking) && !isSameMarina(marina, home),
        postponedUntil: postponedUntil === null ? null : new Date(postponedUntil).toISOString(),
        canCallOff: by !== null && !callOffRefusal(booking, by, now),
        canPostpone: by !== null && !postponeRefusal(booking, by, now),
    };
}

/**
 * Upcoming trips, which include those under way or postponed, come soonest first; past ones, latest first. Holds that
 * expired are left out.
 */
export async function listVesselBookings(
    { db, clock }: Context,
    caller: Caller,
    vesselId: string,
    { when, cursor }: VesselBookingsQuery
): Promise<Page<VesselBooking>> {
    await requireVessel(db, caller, vesselId, "owner or staff");
    const now = clock.now();
    const upcoming = when === "upcoming";
    const { rows } = await sql<PageKey & { home: Marina }>`
        select id, starts_at as at,
            (select to_json(m) from marinas m where id = (select marina_id from vessels where id = ${vesselId})) as home
        from bookings
        where vessel_id = ${vesselId} and status <> 'expired'
            and (starts_at > ${new Date(now)} or status = 'confirmed') = ${sql.lit(upcoming)}
        ${pageAfter(cursor, ["starts_at", "id"], upcoming ? "asc" : "desc")}`.execute(db);

    const { items, nextCursor } = pageOf(rows, keyOf, (row) => row);
    const records = await loadBookings(db, withIds(items.map(({ id }) => id)));
    return {
        items: items.flatMap(({ id, home }) =>
            records.filter((record) => record.id === id).map((record) => present(record, caller, home, now))
        ),
        nextCursor,
    };
}
