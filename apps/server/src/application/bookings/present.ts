import { firstName, HOUR_MS } from "@boat-rental/core";
import type { Booking, Share } from "../../domain/bookings";
import { groupLinkUrl, payLinkUrl, photoUrl } from "../../domain/links";
import type { Context } from "../context";
import type { ActivityRecord, BookingRecord, ShareRecord } from "./record";
import { countedCents, coveringPayment, shareStatus, whyNotCancellable, whyNotMovable } from "./standing";

function presentShare(publicUrl: string, booking: BookingRecord, share: ShareRecord): Share {
    const payment = coveringPayment(booking, share.id);
    return {
        id: share.id,
        bookingId: booking.id,
        label: share.label,
        amountCents: share.amountCents,
        linkUrl: payLinkUrl(publicUrl, share.token),
        providerRef: payment?.providerRef ?? null,
        status: shareStatus(booking, share),
        paidAt: payment?.paidAt ? new Date(payment.paidAt).toISOString() : null,
        coveredByOrganiser: payment?.shareId === null,
    };
}

/** The renter may change the count on the payment page. */
function installmentsOf({ paymentMode, payments, installments }: BookingRecord): number {
    const paid = paymentMode === "installments" && payments.find((payment) => payment.countedCents > 0);
    return paid ? paid.installments : installments;
}

/** The booking as its renter sees it. The route's schema drops the record's other fields. */
export function presentBooking({ publicUrl, clock }: Context, booking: BookingRecord): Booking {
    const now = clock.now();
    const holdUntil = booking.holdUntil.toISOString();
    const created: ActivityRecord = {
        kind: "created",
        at: booking.createdAt.getTime(),
        shareId: null,
        amountCents: null,
        date: null,
    };
    return {
        ...booking,
        photoUrl: booking.coverPhotoId && photoUrl(publicUrl, booking.coverPhotoId, "card"),
        skipperName: firstName(booking.skipperName),
        startsAt: booking.startsAt.toISOString(),
        durationHours: (booking.endsAt.getTime() - booking.startsAt.getTime()) / HOUR_MS,
        paidCents: countedCents(booking),
        installments: installmentsOf(booking),
        holdUntil,
        groupDeadline: booking.paymentMode === "group" ? holdUntil : null,
        createdAt: booking.createdAt.toISOString(),
        cancelledAt: booking.cancelledAt?.toISOString() ?? null,
        paymentUrl: payLinkUrl(publicUrl, booking.payToken),
        groupUrl: booking.groupToken && groupLinkUrl(publicUrl, booking.groupToken),
        cancelRefusal: whyNotCancellable(booking, "renter", now),
        dateChangeRefusal: whyNotMovable(booking, now),
        shares: booking.shares.map((share) => presentShare(publicUrl, booking, share)),
        payments: booking.payments.map((payment) => ({ ...payment, bookingId: booking.id })),
        history: [created, ...booking.history].map((entry) => ({ ...entry, at: new Date(entry.at).toISOString() })),
    };
}
