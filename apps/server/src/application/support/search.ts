import { readAccountEmail, readCpf, withoutInvisibles } from "@boat-rental/core";
import { sql } from "kysely";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { BookingLookup, StaffBooking } from "../../domain/staff-bookings";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { keyOf, pageAfter } from "../keyset";
import { readStaffBookings } from "./bookings";

/** Whatever was typed is tried as each thing that it could be. Newest first. */
export async function findBookings(
    context: Context,
    caller: Caller,
    { q, cursor }: BookingLookup
): Promise<Page<StaffBooking>> {
    const text = withoutInvisibles(q);
    const bare = text.replace(/[\s#-]/g, "");
    // A receipt shows the first eight digits of the payment's id.
    const idStart = /^([\da-f]{8}|[\da-f]{32})$/i.test(bare) ? bare : null;
    const ids = sql`${idStart?.padEnd(32, "0") ?? null} and ${idStart?.padEnd(32, "f") ?? null}`;
    const email = readAccountEmail(text);
    const people = sql`array(select id from users where email = ${email} or cpf = ${readCpf(text)})`;
    const { rows } = await sql<PageKey>`
        select id, created_at as at from bookings where id = any(array(
            select id from bookings where code = ${bare.toUpperCase()}
            union select booking_id from payments where id between ${ids} or provider_ref = any(${[text, text.toLowerCase(), text.toUpperCase()]})
            union select booking_id from followers where email = ${email}
            union select id from bookings where renter_id = any(${people})
            union select id from bookings where vessel_id = any(array(select id from vessels where owner_id = any(${people})))))
        ${pageAfter(cursor, ["created_at", "id"], "desc")}`.execute(context.db);

    const { items: found, nextCursor } = pageOf(rows, keyOf, ({ id }) => id);
    const bookings = await readStaffBookings(context, caller, found);
    return { items: bookings.sort((one, other) => found.indexOf(one.id) - found.indexOf(other.id)), nextCursor };
}
