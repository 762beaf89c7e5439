import type { BookingOrder } from "../../domain/booking-requests";
import type { Booking } from "../../domain/bookings";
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
