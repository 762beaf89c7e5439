import { DAY_MS, isOpen, type HistoryKind } from "@boat-rental/core";
import { attemptsOf, paidPayments, type ShareRecord } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import { conflict } from "../../domain/errors";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import type { FollowerNews } from "../mail/follower-letters";
import { queueMail, type Mail } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { withId, withIds } from "./filters";
import { loadBookings, lockBooking, type BookingRecord, type Change } from "./record";

// A follower is a friend who has paid and left an e-mail. They have no account.

export const MAX_FOLLOWERS_OF_A_SHARE = 3;
const SWEEP_SIZE = 100;

const TRIP_NEWS: Partial<Record<HistoryKind, FollowerNews>> = {
    confirmed: "confirmed",
    date_changed: "date_changed",
    rescheduled: "date_changed",
    postponed: "postponed",
    cancelled: "cancelled",
    expired: "expired",
    group_changed: "group_changed",
};

function hasNewsToCome(booking: BookingRecord): boolean {
    return isOpen(booking) || booking.refunds.some((refund) => refund.status !== "succeeded");
}

/** The spare day lets the last letter leave. */
function eraseTime(booking: BookingRecord, now: number): Date {
    return new Date(Math.max(now, isOpen(booking) ? booking.endsAt : now) + DAY_MS);
}

export function canFollow(booking: BookingRecord, share: ShareRecord): boolean {
    const hasPaid = attemptsOf(booking, share.id).some((payment) => payment.paidAt !== null);
    return hasPaid && hasNewsToCome(booking);
}

function letterTo(followerId: string, news: FollowerNews, refundId = ""): Mail {
    return { userId: null, kind: "follower_news", params: { followerId, news, refundId } };
}

/** Giving the same address again changes nothing. */
export function follow(context: Context, bookingId: string, shareId: string, email: string): Promise<void> {
    return inTransaction(context, async (work) => {
        const booking = await lockBooking(work, withId(bookingId));
        const share = booking.shares.find(({ id }) => id === shareId);
        if (!share || !canFollow(booking, share)) throw conflict("no_news", "There is no news to come on this link.");

        const others = await work.db.selectFrom("followers").select("email").where("shareId", "=", shareId).execute();
        if (others.some((other) => other.email === email)) return;
        if (others.length >= MAX_FOLLOWERS_OF_A_SHARE) {
            throw conflict("too_many_followers", `A link takes ${MAX_FOLLOWERS_OF_A_SHARE} addresses at most.`);
        }
        const { id } = await work.db
            .insertInto("followers")
            .values({ bookingId, shareId, email, stopToken: newLinkToken(), eraseAt: eraseTime(booking, work.now()) })
            .returning("id")
            .executeTakeFirstOrThrow();
        await queueMail(work, [letterTo(id, "following")]);
    });
}

export async function isFollowing({ db }: Context, stopToken: string): Promise<boolean> {
    const follower = await db
        .selectFrom("followers")
        .select("email")
        .where("stopToken", "=", stopToken)
        .executeTakeFirst();
    return Boolean(follower?.email);
}

export async function stopFollowing({ db }: Context, stopToken: string): Promise<void> {
    await db.updateTable("followers").set({ email: null }).where("stopToken", "=", stopToken).execute();
}

function newlyReturned({ before, after }: Change): BookingRecord["refunds"] {
    const known = new Set(before.refunds.flatMap(({ id, status }) => (status === "succeeded" ? id : [])));
    return after.refunds.filter(({ id, status }) => status === "succeeded" && !known.has(id));
}

export async function lettersToFollowers(work: Work, change: Change): Promise<Mail[]> {
    const { before, after } = change;
    if (before.shares.length === 0 || paidPayments(before).length === 0) return [];
    const news = after.history.slice(before.history.length).flatMap(({ kind }) => TRIP_NEWS[kind] ?? []);
    const returned = newlyReturned(change);
    if (news.length + returned.length === 0) return [];

    const followers = await work.db
        .updateTable("followers")
        .set({ eraseAt: eraseTime(after, work.now()) })
        .where("bookingId", "=", after.id)
        .returning(["id", "shareId", "email"])
        .execute();
    return followers.flatMap(({ id, shareId, email }) => {
        if (!email) return [];
        const hadLeft = before.shares.some((share) => share.id === shareId && share.removedAt !== null);
        const own = attemptsOf(after, shareId).map((payment) => payment.id);
        return [
            ...(hadLeft ? [] : news.map((item) => letterTo(id, item))),
            ...returned.flatMap((refund) => (own.includes(refund.paymentId) ? letterTo(id, "refund", refund.id) : [])),
        ];
    });
}

export function eraseFollowers(context: Context): Promise<number> {
    return inTransaction(context, async ({ db, now }) => {
        const due = await db
            .selectFrom("followers")
            .select(["id", "bookingId"])
            .where("eraseAt", "<=", new Date(now()))
            .limit(sql.lit(SWEEP_SIZE))
            .forUpdate()
            .skipLocked()
            .execute();
        if (due.length === 0) return 0;
        for (const booking of await loadBookings(db, withIds(due.map(({ bookingId }) => bookingId)))) {
            const ids = due.flatMap(({ id, bookingId }) => (bookingId === booking.id ? id : []));
            await (
                hasNewsToCome(booking)
                    ? db
                          .updateTable("followers")
                          .set({ eraseAt: eraseTime(booking, now()) })
                          .where("id", "in", ids)
                    : db.deleteFrom("followers").where("id", "in", ids)
            ).execute();
        }
        return due.length;
    });
}
