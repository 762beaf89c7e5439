import { firstName, hasStarted, showsContact, type TripStage } from "@boat-rental/core";
import { countedCents, tripStage } from "@boat-rental/core/ledger";
import { calendarUrl } from "../../domain/links";
import type { BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { boardingLines, marinaClock, organiserName, phoneLine } from "../trip-words";
import type { Wording } from "../wording";
import type { Content, Draft, LetterWriters } from "./content";

/** The stages in which each letter's news still holds. */
const STAGES = {
    booking_confirmed: ["confirmed"],
    booking_date_changed: ["confirmed"],
    booking_postponed: ["postponed"],
    booking_vessel_withdrawn: ["confirmed", "postponed"],
    booking_vessel_cleared: ["confirmed", "postponed"],
    booking_cancelled: ["cancelled"],
    booking_expired: ["expired"],
} satisfies Record<string, TripStage[]>;

export type BookingMailKind = keyof typeof STAGES;

declare module "./outbox" {
    interface LetterParams extends Record<BookingMailKind, { bookingId: string; audience: "renter" | "owner" }> {
        booking_reversal: { bookingId: string; audience: "owner" | "staff"; amountCents: number };
    }
}

export function stillHolds(kind: BookingMailKind, booking: BookingRecord, now: number): boolean {
    const stage = tripStage(booking, now);
    if (stage === "confirmed" && hasStarted(booking, now)) return false;
    if (kind === "booking_vessel_withdrawn" && !booking.vesselWithdrawn) return false;
    if (kind === "booking_vessel_cleared" && booking.vesselWithdrawn) return false;
    return STAGES[kind].some((wanted) => wanted === stage);
}

export function tripValues(booking: BookingRecord, words: Wording) {
    const { marina, postponedUntil } = booking;
    return {
        code: booking.code,
        vessel: booking.vesselName,
        itinerary: booking.itineraryTitle,
        date: words.date(booking.date),
        when: `${words.date(booking.date, "long")}, ${booking.startTime}`,
        clock: [words.t("common.brasiliaTime"), marinaClock(booking, words)].filter(Boolean).join("; "),
        until: postponedUntil ? words.instant(postponedUntil) : "",
        partySize: booking.partySize,
        marina: `${marina.name}, ${marina.address}, ${marina.city}`,
        skipper: firstName(booking.skipperName),
        renter: organiserName(booking, words),
    };
}

export function reasonLine({ cancelReason, postponeReason }: BookingRecord, { t }: Wording): string | null {
    const reason = cancelReason ?? postponeReason;
    return reason && t("mail.reason", { reason: t(`callOffReason.${reason}`) });
}

/** How the party gets aboard a confirmed trip, with the calendar file of the link that has this token. */
export function forTheDay(
    { clock, publicUrl }: Context,
    booking: BookingRecord,
    token: string,
    words: Wording
): string[] {
    const now = clock.now();
    const calendar = words.t("mail.calendar", { url: calendarUrl(publicUrl, token) });
    return [...boardingLines(booking, words, now), ...(tripStage(booking, now) === "confirmed" ? [calendar] : [])];
}

function cancellerLine(
    { cancelledBy, history }: BookingRecord,
    reader: "renter" | "owner",
    { t }: Wording
): string | null {
    if (history.some(({ kind, actorRole }) => kind === "cancelled" && actorRole === "system"))
        return t("mail.noDayPicked");
    return cancelledBy && cancelledBy !== reader ? t(`mail.cancelledBy.${cancelledBy}`) : null;
}

function refundLine(booking: BookingRecord, { t, money }: Wording): string | null {
    const { refundCents, payments } = booking;
    if (refundCents === null) return null;
    if (refundCents > 0) return t("mail.refund", { amount: money(refundCents) });
    // Money can still land on any attempt, and no later letter would take back "nothing".
    return t(payments.length > 0 && countedCents(booking) === 0 ? "mail.nothingKnown" : "mail.noRefund");
}

async function aboutBooking({
    context,
    kind,
    params,
    words,
    readBooking,
}: Draft<BookingMailKind>): Promise<Content | null> {
    const { t } = words;
    const now = context.clock.now();
    const booking = await readBooking(params.bookingId);
    if (!stillHolds(kind, booking, now)) return null;

    const values = tripValues(booking, words);
    const renterPhone = showsContact(booking, now) ? booking.renterPhone : null;
    return {
        subject: t(`mail.${kind}.subject`, values),
        paragraphs: [
            kind === "booking_vessel_withdrawn" || kind === "booking_vessel_cleared"
                ? t(`mail.${kind}.renter`)
                : t(`mail.${kind}.${params.audience}`, values),
            cancellerLine(booking, params.audience, words),
            reasonLine(booking, words),
            booking.cancelNote,
            t("mail.trip", values),
            ...(params.audience === "renter"
                ? forTheDay(context, booking, booking.payToken, words)
                : [renterPhone && phoneLine("renter", renterPhone, words)]),
            refundLine(booking, words),
        ],
        path: params.audience === "renter" ? `trips/${booking.id}` : "my-vessels",
    };
}

async function aboutReversal({ params, words, readBooking }: Draft<"booking_reversal">): Promise<Content> {
    const booking = await readBooking(params.bookingId);
    const values = { ...tripValues(booking, words), amount: words.money(params.amountCents) };
    return {
        subject: words.t("mail.booking_reversal.subject", values),
        paragraphs: [
            words.t(`mail.booking_reversal.${params.audience}`, values),
            words.t(`mail.booking_reversal.${booking.payout?.status === "paid" ? "alreadyPaid" : "payout"}`),
            words.t("mail.trip", values),
        ],
    };
}

export const BOOKING_LETTERS: LetterWriters<BookingMailKind | "booking_reversal"> = {
    booking_confirmed: aboutBooking,
    booking_date_changed: aboutBooking,
    booking_postponed: aboutBooking,
    booking_vessel_withdrawn: aboutBooking,
    booking_vessel_cleared: aboutBooking,
    booking_cancelled: aboutBooking,
    booking_expired: aboutBooking,
    booking_reversal: aboutReversal,
};
