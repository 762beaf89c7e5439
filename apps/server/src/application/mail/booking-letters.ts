import { firstName, type BookingStatus } from "@boat-rental/core";
import { loadBooking, withId } from "../bookings/record";
import type { Content, Draft, LetterWriters } from "./content";

export type BookingMailKind = "booking_confirmed" | "booking_date_changed" | "booking_cancelled" | "booking_expired";

declare module "./outbox" {
    interface LetterParams extends Record<BookingMailKind, { bookingId: string; audience: "renter" | "owner" }> {}
}

const BOOKING_STATUS: Record<BookingMailKind, BookingStatus> = {
    booking_confirmed: "confirmed",
    booking_date_changed: "confirmed",
    booking_cancelled: "cancelled",
    booking_expired: "expired",
};

async function aboutBooking({ context, kind, params, words }: Draft<BookingMailKind>): Promise<Content | null> {
    const { t } = words;
    const booking = await loadBooking(context.db, withId(params.bookingId));
    const { status, marina, cancelledBy, cancelReason, refundCents } = booking;
    if (status !== BOOKING_STATUS[kind]) return null;
    if (status === "confirmed" && booking.startsAt.getTime() <= context.clock.now()) return null;

    const values = {
        vessel: booking.vesselName,
        itinerary: booking.itineraryTitle,
        date: words.date(booking.date),
        when: `${words.date(booking.date, "long")}, ${booking.startTime}`,
        partySize: booking.partySize,
        marina: `${marina.name}, ${marina.address}, ${marina.city}`,
        skipper: firstName(booking.skipperName),
        renter: firstName(booking.renterName),
    };
    const refund = refundCents ? t("mail.refund", { amount: words.money(refundCents) }) : t("mail.noRefund");
    return {
        subject: t(`mail.${kind}.subject`, values),
        paragraphs: [
            t(`mail.${kind}.${params.audience}`, values),
            cancelledBy && cancelledBy !== params.audience ? t(`mail.cancelledBy.${cancelledBy}`) : null,
            cancelReason && t("mail.reason", { reason: t(`callOffReason.${cancelReason}`) }),
            t("mail.trip", values),
            status === "confirmed" ? null : refund,
        ],
        path: params.audience === "renter" ? `trips/${booking.id}` : "my-vessels",
    };
}

export const BOOKING_LETTERS: LetterWriters<BookingMailKind> = {
    booking_confirmed: aboutBooking,
    booking_date_changed: aboutBooking,
    booking_cancelled: aboutBooking,
    booking_expired: aboutBooking,
};
