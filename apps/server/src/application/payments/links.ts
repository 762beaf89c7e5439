import { sql } from "kysely";
import { loadBookings, type BookingFilter, type BookingRecord, type ShareRecord } from "../bookings/record";
import type { Context } from "../context";

export interface PayLink {
    token: string;
    booking: BookingRecord;
    /** Null on the renter's own link, which pays all that is left. */
    share: ShareRecord | null;
}

export function withPayToken(token: string): BookingFilter {
    return sql`b.id = coalesce((select booking_id from shares where token = ${token}), (select id from bookings where pay_token = ${token}))`;
}

export function payLinkOf(booking: BookingRecord, token: string): PayLink {
    return { token, booking, share: booking.shares.find((share) => share.token === token) ?? null };
}

export async function findPayLink({ db }: Context, token: string): Promise<PayLink | undefined> {
    const [booking] = await loadBookings(db, withPayToken(token));
    return booking && payLinkOf(booking, token);
}

export async function findGroup({ db }: Context, groupToken: string): Promise<BookingRecord | undefined> {
    return (await loadBookings(db, sql`b.group_token = ${groupToken}`))[0];
}
