import { isLive, PAYMENT_MODES, type PaymentMode } from "@boat-rental/core";
import { currentShares, type ShareRecord } from "@boat-rental/core/ledger";
import type { BookingOrder, RebookRequest } from "../../domain/booking-requests";
import type { Booking, RebookingPreview } from "../../domain/bookings";
import type { Database } from "../../database/connection";
import { conflict, Refusal } from "../../domain/errors";
import { isLapsedHold } from "../bookings/dates";
import { decideOn } from "../bookings/decisions";
import { splitInto } from "../bookings/group";
import { readOffer, requireValidTrip } from "../bookings/offer";
import { placeOrder, requireCanHold } from "../bookings/order";
import { presentBooking } from "../bookings/present";
import { ofRenter, withId } from "../bookings/filters";
import { loadBooking, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { lockAccountAndVessel } from "../locks";
import { requireModeOnOffer } from "../payments/methods";
import { inDateTransaction } from "./date-transaction";

async function loadExpired({ db }: Context, renterId: string, bookingId: string): Promise<BookingRecord> {
    const booking = await loadBooking(db, ofRenter(renterId, bookingId));
    if (booking.status !== "expired") throw conflict("not_expired", "Only an expired booking can be rebooked.");
    return booking;
}

function orderAgain(expired: BookingRecord, paymentMode: PaymentMode): BookingOrder {
    const { vesselId, itineraryId, date, startTime, partySize } = expired;
    const installments = paymentMode === expired.paymentMode ? expired.installments : 1;
    return { vesselId, itineraryId, date, startTime, partySize, paymentMode, installments };
}

/** A rebooking may have ended and been rebooked in its turn. This is the last of the line, and the share's heir in it. */
export async function followRebookings(
    db: Database,
    booking: BookingRecord,
    share?: ShareRecord
): Promise<{ booking: BookingRecord; share: ShareRecord | undefined }> {
    if (!booking.rebookedAs) return { booking, share };
    const next = await loadBooking(db, withId(booking.rebookedAs));
    return followRebookings(db, next, share && next.shares[currentShares(booking).indexOf(share)]);
}

/** Puts the order of each mode through the checks that placing it would. */
export async function previewRebooking(
    context: Context,
    renterId: string,
    bookingId: string
): Promise<RebookingPreview> {
    const expired = await loadExpired(context, renterId, bookingId);
    const now = context.clock.now();
    const reader = { db: context.db, now: () => now };
    const offer = await readOffer(reader, renterId, orderAgain(expired, "full"), null);
    let { totalCents } = expired;

    function refusalOf(order: BookingOrder): string | null {
        try {
            const trip = requireValidTrip(offer, order, now);
            ({ totalCents } = trip.price);
            requireModeOnOffer(context, order.paymentMode);
            requireCanHold({ ...offer, dateIsTaken: offer.dateIsTaken && !isLapsedHold(offer, now) }, trip, order, now);
            return null;
        } catch (error) {
            if (error instanceof Refusal) return error.body.code;
            throw error;
        }
    }
    const refusals = PAYMENT_MODES.map((mode) => refusalOf(orderAgain(expired, mode)));
    const paymentModes = PAYMENT_MODES.filter((_mode, index) => refusals[index] === null);
    return { totalCents, paymentModes, refusal: paymentModes.length > 0 ? null : (refusals[0] ?? null) };
}

/** Books an expired trip again, with the same boat, date and names. Asking twice gives the same new booking. */
export async function rebook(
    context: Context,
    renterId: string,
    bookingId: string,
    request: RebookRequest
): Promise<Booking> {
    const expired = await loadExpired(context, renterId, bookingId);
    const paymentMode = request.paymentMode ?? expired.paymentMode;
    requireModeOnOffer(context, paymentMode);
    const expectedTotalCents = request.expectedTotalCents ?? expired.totalCents;
    const order = { ...orderAgain(expired, paymentMode), expectedTotalCents };
    const labels = paymentMode === "group" ? currentShares(expired).map((share) => share.label) : [];

    const booking = await inDateTransaction(context, async (work) => {
        await lockAccountAndVessel(work, renterId, expired.vesselId);
        const { booking: latest } = await followRebookings(work.db, await loadBooking(work.db, withId(bookingId)));
        if (isLive(latest.status)) return latest;

        const placed = await placeOrder(work, renterId, order, null);
        await work.db.updateTable("bookings").set({ rebookedAs: placed.id }).where("id", "=", latest.id).execute();
        return labels.length > 0 ? decideOn(work, placed, splitInto(labels)) : placed;
    });
    return presentBooking(context, booking);
}
