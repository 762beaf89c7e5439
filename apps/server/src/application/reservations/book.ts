import { instantOf } from "@boat-rental/core";
import type { BookingOrder, HoldQuery } from "../../domain/booking-requests";
import type { Booking, HoldPreview } from "../../domain/bookings";
import { notFound } from "../../domain/errors";
import { iso } from "../../domain/fields";
import { readOffer, requireHoldTerms } from "../bookings/offer";
import { placeOrder } from "../bookings/order";
import { presentBooking } from "../bookings/present";
import type { Context } from "../context";
import { lockAccountAndVessel } from "../locks";
import { requireModeOnOffer } from "../payments/methods";
import { inDateTransaction } from "./date-transaction";

export async function createBooking(
    context: Context,
    renterId: string,
    order: BookingOrder,
    idempotencyKey: string | null
): Promise<Booking> {
    requireModeOnOffer(context, order.paymentMode);
    const booking = await inDateTransaction(context, async (work) => {
        await lockAccountAndVessel(work, renterId, order.vesselId);
        return placeOrder(work, renterId, order, idempotencyKey);
    });
    return presentBooking(context, booking);
}

/** It judges only the caller's earlier holds of the date. The rest of an order is checked when it is placed. */
export async function previewHold({ db, clock }: Context, renterId: string, query: HoldQuery): Promise<HoldPreview> {
    const now = clock.now();
    const offer = await readOffer({ db, now: () => now }, renterId, query, null);
    if (offer.status !== "approved") throw notFound("vessel");
    return { holdUntil: iso(requireHoldTerms(offer, query.paymentMode, instantOf(query.date, query.startTime), now)) };
}
