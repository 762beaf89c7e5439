import { firstName, type BookingStatus } from "@boat-rental/core";
import { loadBooking, withId } from "../bookings/record";
import type { Context } from "../context";
import type { Wording } from "../wording";
import type { Content } from "./content";
import type { BookingMail, BookingMailKind, QueuedMail } from "./outbox";

const BOOKING_STATUS: Record<BookingMailKind, BookingStatus> = {
    booking_confirmed: "confirmed",
    booking_date_changed: "confirmed",
    booking_cancelled: "cancelled",
    booking_expired: "expired",
};

export function isAboutBooking(mail: QueuedMail): mail is QueuedMail & BookingMail {
    return mail.kind in BOOKING_STATUS;
}

export async function aboutBooking(
    context: Context,
    { kind, params }: BookingMail,
    words: Wording
): Promise<Content | null> {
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
