import { isLive } from "@boat-rental/core";
import type { Booking } from "../../domain/bookings";
import { conflict } from "../../domain/errors";
import type { Context } from "../context";
import { requireModeOnOffer } from "../payments/methods";
import { placeOrder } from "./create";
import { inDateTransaction } from "./dates";
import { addShares } from "./group";
import { presentBooking } from "./present";
import { loadBooking, ofRenter } from "./record";

/** Books an expired trip again, with the same boat, date and names. Asking twice gives the same new booking. */
export async function rebook(
    context: Context,
    renterId: string,
    bookingId: string,
    expectedTotalCents?: number | null
): Promise<Booking> {
    const expired = await loadBooking(context.db, ofRenter(renterId, bookingId));
    if (expired.status !== "expired") throw conflict("not_expired", "Only an expired booking can be rebooked.");
    requireModeOnOffer(context, expired.paymentMode);

    const order = { ...expired, expectedTotalCents: expectedTotalCents ?? expired.totalCents };
    const labels = expired.shares.map((share) => share.label);
    const booking = await inDateTransaction(context, async (work) => {
        let placed = expired;
        // An earlier rebooking may have ended too, and is then rebooked in its turn.
        while (!isLive(placed.status)) placed = await placeOrder(work, renterId, order, `rebook:${placed.id}`);
        return labels.length > 0 ? addShares(work, placed, labels) : placed;
    });
    return presentBooking(context, booking);
}
