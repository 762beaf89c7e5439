import { chatUrl, dateOf, firstName, formatMobile, showsContact, sizedPhoto, type TripStage } from "@boat-rental/core";
import { currentShares, paidShareCount, tripStage, type ShareRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import { marinaClock, organiserName } from "../../application/trip-words";
import { photoUrl } from "../../domain/links";
import { words } from "./html";

interface Boarding {
    code: string;
    marina: string;
    address: string;
    directions: string;
    skipper: string;
    note: string | null;
    phone: { text: string; call: string; chat: string } | null;
}

export interface TripView {
    state: TripStage;
    organiser: string;
    vessel: string;
    itinerary: string;
    photo: string | null;
    /** Absolute, for chat apps. */
    previewPhoto: string | null;
    date: string;
    shortDate: string;
    time: string;
    localTime: string | null;
    duration: string;
    place: string;
    deadline: { at: string; left: string } | null;
    progress: { paid: number; of: number } | null;
    boarding: Boarding | null;
}

function boardingOf({ code, marina, skipperName, contact: { phone, boardingNote } }: BookingRecord): Boarding {
    return {
        code,
        marina: marina.name,
        address: marina.address,
        directions: `https://www.google.com/maps/dir/?api=1&destination=${marina.lat},${marina.lng}`,
        skipper: firstName(skipperName),
        note: boardingNote,
        phone: phone ? { text: formatMobile(phone), call: `tel:${phone}`, chat: chatUrl(phone) } : null,
    };
}

/** All that a link may tell about a trip. Templates never see the record, so nothing else can leak. */
export function tripView(booking: BookingRecord, share: ShareRecord | null, publicUrl: string, now: number): TripView {
    const { marina, coverPhotoId, holdUntil } = booking;
    const shares = currentShares(booking);
    const state = tripStage(booking, now);
    const isAboard = !share?.removedAt;
    const collecting = isAboard && state === "collecting";
    return {
        state,
        organiser: organiserName(booking, words),
        vessel: booking.vesselName,
        itinerary: booking.itineraryTitle,
        photo: coverPhotoId && sizedPhoto(photoUrl("", coverPhotoId, "card"), "card"),
        previewPhoto: coverPhotoId && photoUrl(publicUrl, coverPhotoId, "card"),
        date: words.date(booking.date, "long"),
        shortDate: words.date(booking.date, "weekday", dateOf(now)),
        time: booking.startTime,
        localTime: marinaClock(booking, words),
        duration: words.span(booking.endsAt - booking.startsAt),
        place: `${marina.city}, ${marina.state}`,
        deadline: collecting ? { at: words.instant(holdUntil), left: words.span(holdUntil - now) } : null,
        progress:
            shares.length > 0 && (collecting || (isAboard && state === "confirmed"))
                ? { paid: paidShareCount(booking), of: shares.length }
                : null,
        boarding: isAboard && showsContact(booking, now) ? boardingOf(booking) : null,
    };
}
