import type { ShareRecord } from "@boat-rental/core/ledger";
import { withGroupToken, withPayToken } from "../bookings/filters";
import { loadBookings, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";

export interface PayLink {
    token: string;
    booking: BookingRecord;
    /** Null on the renter's own link, which pays all that is left. */
    share: ShareRecord | null;
}

export function payLinkOf(booking: BookingRecord, token: string): PayLink {
    return { token, booking, share: booking.shares.find((share) => share.token === token) ?? null };
}

export async function findPayLink({ db }: Context, token: string): Promise<PayLink | undefined> {
    const [booking] = await loadBookings(db, withPayToken(token));
    return booking && payLinkOf(booking, token);
}

export async function findGroup({ db }: Context, groupToken: string): Promise<BookingRecord | undefined> {
    return (await loadBookings(db, withGroupToken(groupToken)))[0];
}
