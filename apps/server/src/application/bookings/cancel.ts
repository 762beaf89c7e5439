import { callOffRefusal, decideCancellation, planCancellation } from "@boat-rental/core/ledger";
import type { CancelRequest } from "../../domain/booking-requests";
import type { Booking, CancellationPreview } from "../../domain/bookings";
import type { Context } from "../context";
import { changeBooking } from "./decisions";
import { presentBooking } from "./present";
import { ofRenter } from "./filters";
import { loadBooking } from "./record";
import { refusalFor } from "./refusals";

export async function previewCancellation(
    { db, clock }: Context,
    renterId: string,
    bookingId: string
): Promise<CancellationPreview> {
    const booking = await loadBooking(db, ofRenter(renterId, bookingId));
    const refusal = callOffRefusal(booking, "renter", clock.now());
    if (refusal) throw refusalFor({ refusal });
    return planCancellation(booking, "renter", clock.now());
}

export async function cancelAsRenter(
    context: Context,
    renterId: string,
    bookingId: string,
    expected: CancelRequest
): Promise<Booking> {
    const cancelled = await changeBooking(context, ofRenter(renterId, bookingId), (booking, moment) =>
        decideCancellation(booking, { ...expected, actor: { role: "renter", userId: renterId } }, moment)
    );
    return presentBooking(context, cancelled);
}
