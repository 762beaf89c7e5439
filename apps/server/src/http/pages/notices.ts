import { currentShares, lastMove, type ShareRecord } from "@boat-rental/core/ledger";
import type { BookingRecord } from "../../application/bookings/record";
import { shareNow } from "../../application/trip-words";
import { words } from "./html";

const { t } = words;

function wordGroupChange(booking: BookingRecord, share: ShareRecord | null): string | null {
    const { history } = booking;
    const change = history.findLast(({ kind }) => kind === "group_changed");
    if (!change || booking.status !== "pending_payment") return null;
    // It is no news to someone who joined with it.
    if (history.some(({ kind, shareId, at }) => kind === "share_added" && shareId === share?.id && at === change.at))
        return null;
    const count = currentShares(booking).length;
    const news =
        change.previousCount === count
            ? t("pages.notice.swapped")
            : t("pages.notice.resplit", { before: change.previousCount ?? "", now: count });
    return share ? `${news} ${shareNow(booking, share, words)}` : news;
}

/** What has changed since the link went out. */
export function noticesOf(booking: BookingRecord, share: ShareRecord | null): string[] {
    if (share?.removedAt) return [];
    const isOn = booking.status === "confirmed";
    const from = isOn && !booking.postponedUntil && lastMove(booking)?.previousDate;
    return [
        wordGroupChange(booking, share),
        // A postponed trip may come back to its own day.
        from &&
            from !== booking.date &&
            t("pages.notice.moved", { from: words.date(from), to: words.date(booking.date) }),
        isOn && booking.vesselWithdrawn && t("pages.notice.withdrawn"),
    ].flatMap((notice) => notice || []);
}
