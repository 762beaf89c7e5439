import { chatUrl, firstName, formatMobile, marinaTime, showsContact } from "@boat-rental/core";
import { lackingOnShare, paidOnShare, shareNumber, type ShareRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "./bookings/record";
import type { Wording } from "./wording";

// What the pages, the calendar file and the letters all say about a trip.

export function organiserName({ renterName }: BookingRecord, { t }: Wording): string {
    return renterName ? firstName(renterName) : t("pages.unnamedOrganiser");
}

export function shareName(share: ShareRecord, { t }: Wording): string {
    return share.label || t("pages.unnamedShare", { number: shareNumber(share) });
}

/** "08:00 em Manaus", or null where the marina keeps Brasília's time. */
export function marinaClock({ marina, startTime }: BookingRecord, { t }: Wording): string | null {
    const time = marinaTime(marina, startTime);
    return time && t("mail.localTime", { time, city: marina.city });
}

export function phoneLine(who: "boat" | "renter", phone: string, { t }: Wording): string {
    return t(`mail.phone.${who}`, { phone: formatMobile(phone), chat: chatUrl(phone) });
}

/** The boat's phone and boarding note, while the party may see them. */
export function boardingLines(booking: BookingRecord, words: Wording, now: number): string[] {
    if (!showsContact(booking, now)) return [];
    const { phone, boardingNote: note } = booking.contact;
    return [note && words.t("mail.boardingNote", { note }), phone && phoneLine("boat", phone, words)].flatMap(
        (line) => line || []
    );
}

/** What a share comes to after the group has changed, and what that leaves to pay. */
export function shareNow(booking: BookingRecord, share: ShareRecord, { t, money }: Wording): string {
    const [paid, lacking] = [paidOnShare(booking, share.id), lackingOnShare(booking, share)];
    const amounts = { amount: money(share.amountCents), paid: money(paid), lacking: money(lacking) };
    return t(paid > 0 && lacking > 0 ? "mail.shareNowShort" : "mail.shareNow", amounts);
}
