import { firstName, sizedPhoto, type TripStage } from "@boat-rental/core";
import { currentShares, paidShareCount, tripStage, type ShareRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import { photoUrl } from "../../domain/links";
import { words } from "./html";

const { t } = words;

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
    duration: string;
    place: string;
    deadline: { at: string; left: string } | null;
    progress: { paid: number; of: number } | null;
    boarding: { marina: string; address: string; directions: string; skipper: string } | null;
}

export function shareName({ label, position }: ShareRecord): string {
    return label || t("pages.unnamedShare", { number: position + 1 });
}

/** All that a link may tell about a trip. Templates never see the record, so nothing else can leak. */
export function tripView(booking: BookingRecord, publicUrl: string, now: number): TripView {
    const { marina, coverPhotoId, holdUntil, renterName } = booking;
    const shares = currentShares(booking);
    const state = tripStage(booking, now);
    const collecting = state === "collecting";
    return {
        state,
        organiser: renterName ? firstName(renterName) : t("pages.unnamedOrganiser"),
        vessel: booking.vesselName,
        itinerary: booking.itineraryTitle,
        photo: coverPhotoId && sizedPhoto(photoUrl("", coverPhotoId, "card"), "card"),
        previewPhoto: coverPhotoId && photoUrl(publicUrl, coverPhotoId, "card"),
        date: words.date(booking.date, "long"),
        shortDate: words.date(booking.date),
        time: booking.startTime,
        duration: words.span(booking.endsAt - booking.startsAt),
        place: `${marina.city}, ${marina.state}`,
        deadline: collecting ? { at: words.instant(holdUntil), left: words.span(holdUntil - now) } : null,
        progress:
            shares.length > 0 && (collecting || state === "confirmed")
                ? { paid: paidShareCount(booking), of: shares.length }
                : null,
        boarding:
            state === "confirmed"
                ? {
                      marina: marina.name,
                      address: marina.address,
                      directions: `https://www.google.com/maps/dir/?api=1&destination=${marina.lat},${marina.lng}`,
                      skipper: firstName(booking.skipperName),
                  }
                : null,
    };
}
