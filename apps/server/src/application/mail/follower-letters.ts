import { attemptsOf, refundsOf, totalOf, type ShareRecord } from "@boat-rental/core/ledger";
import { payLinkUrl, stopNewsUrl } from "../../domain/links";
import { withId } from "../bookings/filters";
import { loadBooking, type BookingRecord } from "../bookings/record";
import { shareNow } from "../trip-words";
import { forTheDay, reasonLine, stillHolds, tripValues } from "./booking-letters";
import type { Content, Draft, LetterWriters } from "./content";

export type FollowerNews =
    | "following"
    | "confirmed"
    | "date_changed"
    | "postponed"
    | "cancelled"
    | "expired"
    | "group_changed"
    | "refund";

declare module "./outbox" {
    interface LetterParams {
        /** It holds no address, so stopping or erasing also ends the letters that wait. */
        follower_news: { followerId: string; news: FollowerNews; refundId: string };
    }
}

type Letter = Draft<"follower_news">;

/** What follows the opening line, or null when the news no longer holds. */
function details(
    { context, params, words }: Letter,
    booking: BookingRecord,
    share: ShareRecord
): (string | null)[] | null {
    const { t, money } = words;
    const { news } = params;
    const trip = [t("mail.trip", tripValues(booking, words)), ...forTheDay(context, booking, share.token, words)];
    if (news === "following") return share.removedAt ? [] : trip;
    if (news === "group_changed") {
        return [share.removedAt ? t("mail.follower.removed") : shareNow(booking, share, words)];
    }
    if (news === "refund") {
        const refund = booking.refunds.find(({ id }) => id === params.refundId);
        const payment = booking.payments.find(({ id }) => id === refund?.paymentId);
        return refund && payment
            ? [t(`mail.follower.returned.${payment.method}`, { amount: money(refund.amountCents) })]
            : null;
    }
    if (!stillHolds(`booking_${news}`, booking, context.clock.now())) return null;
    if (news === "confirmed" || news === "date_changed") return trip;
    if (news === "postponed") return [reasonLine(booking, words)];

    const refunds = attemptsOf(booking, share.id).flatMap((payment) => refundsOf(booking, payment.id));
    const amount = totalOf(refunds.filter(({ cause }) => cause === "cancellation" || cause === "expiry"));
    return [
        reasonLine(booking, words),
        amount > 0 ? t("mail.follower.owed", { amount: money(amount) }) : t("mail.noRefund"),
    ];
}

async function toFollower(letter: Letter): Promise<Content | null> {
    const { context, params, words } = letter;
    const follower = await context.db
        .selectFrom("followers")
        .select(["bookingId", "shareId", "email", "stopToken"])
        .where("id", "=", params.followerId)
        .executeTakeFirst();
    if (!follower?.email) return null;
    const booking = await loadBooking(context.db, withId(follower.bookingId));
    const share = booking.shares.find(({ id }) => id === follower.shareId);
    const paragraphs = share && details(letter, booking, share);
    if (!paragraphs) return null;

    const values = tripValues(booking, words);
    return {
        to: follower.email,
        subject: words.t(`mail.follower.${params.news}.subject`, values),
        paragraphs: [
            words.t(`mail.follower.${params.news}.body`, values),
            ...paragraphs,
            words.t("mail.follower.link", { url: payLinkUrl(context.publicUrl, share.token) }),
            words.t("mail.follower.stop", { url: stopNewsUrl(context.publicUrl, follower.stopToken) }),
        ],
    };
}

export const FOLLOWER_LETTERS: LetterWriters<"follower_news"> = { follower_news: toFollower };
