import {
    currentShares,
    lackingOnShare,
    owedCents,
    paidShareCount,
    shareNumber,
    sharesFor,
    type ShareRecord,
} from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import type { PayLink } from "../../application/payments/links";
import { shareName } from "../../application/trip-words";
import { groupLinkUrl, payLinkUrl } from "../../domain/links";
import { allOf, words } from "./html";

const { t } = words;

/** What a payment form asks for, and where it is sent. */
export interface Bill {
    subject: string;
    owedCents: number;
    action: string;
    /** Sent with the form, when it pays for several shares. */
    shareIds: string[];
}

export function wordShares(shares: ShareRecord[]): string {
    const [only] = shares;
    if (only && shares.length === 1)
        return only.label ? t("pages.subject.share", { name: only.label }) : shareName(only, words);
    return t("pages.subject.shares", { names: allOf(shares.map((share) => shareName(share, words))) });
}

export function billOfLink({ booking, share, token }: PayLink, now: number): Bill {
    const owed = owedCents(booking, share ? [share.id] : [], now);
    const open = owed === 0 ? 0 : currentShares(booking).length - paidShareCount(booking);
    const rest = open === 0 ? t("pages.subject.whole") : t("pages.subject.openShares", { count: open });
    return {
        subject: share ? wordShares([share]) : rest,
        owedCents: owed,
        action: `${payLinkUrl("", token)}/attempts`,
        shareIds: [],
    };
}

/** Null when nothing is owed on any of them. */
export function billOfShares(booking: BookingRecord, shareIds: string[], now: number): Bill | null {
    const owed = shareIds.length === 0 ? 0 : owedCents(booking, shareIds, now);
    if (owed === 0 || !booking.groupToken) return null;
    const unpaid = sharesFor(booking, shareIds).filter((share) => lackingOnShare(booking, share) > 0);
    return {
        subject: wordShares(unpaid),
        owedCents: owed,
        action: `${groupLinkUrl("", booking.groupToken)}/attempts`,
        shareIds: unpaid.map(({ id }) => id),
    };
}

/** The page on which these shares are paid together. */
export function severalPath(booking: BookingRecord, shareIds: string[]): string {
    const numbers = sharesFor(booking, shareIds).map((share) => `cota=${shareNumber(share)}`);
    return `${groupLinkUrl("", booking.groupToken ?? "")}/pay?${numbers.join("&")}`;
}
