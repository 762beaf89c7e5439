import { isLive } from "@boat-rental/core";
import type { ShareRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import type { Context } from "../../application/context";
import { followRebookings } from "../../application/reservations/rebook";
import { groupLinkUrl, payLinkUrl } from "../../domain/links";

/** Where an old link leads once its trip is booked again. It has no `url` when the organiser now pays alone. */
export type Rebooking = { url: string | null } | null;

export async function rebookingOf(
    { db, publicUrl }: Context,
    old: BookingRecord,
    link: ShareRecord | "group" | "renter"
): Promise<Rebooking> {
    if (!old.rebookedAs || (typeof link === "object" && link.removedAt)) return null;
    const { booking, share } = await followRebookings(db, old, typeof link === "object" ? link : undefined);
    if (!isLive(booking.status)) return null;
    if (link === "renter") return { url: payLinkUrl(publicUrl, booking.payToken) };
    if (share) return { url: payLinkUrl(publicUrl, share.token) };
    return { url: booking.groupToken && groupLinkUrl(publicUrl, booking.groupToken) };
}
