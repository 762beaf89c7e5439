import type { BookingStatus, HistoryKind, LiveEvent } from "@boat-rental/core";
import { countedCents, currentShares, keptCents, lackingOnShare } from "@boat-rental/core/ledger";
import type { BookingMailKind } from "../mail/booking-letters";
import type { Mail } from "../mail/outbox";
import { payoutLetter } from "../mail/payout-letters";
import { staffIds } from "../mail/staff";
import type { Work } from "../transaction";
import { lettersToFollowers } from "./followers";
import type { BookingRecord, Change } from "./record";
import { remindersOf } from "./reminders";

const STATUS_EVENTS: Partial<Record<BookingStatus, LiveEvent>> = {
    confirmed: "booking:confirmed",
    cancelled: "booking:cancelled",
    expired: "booking:expired",
};

const LETTERS: Partial<Record<HistoryKind, BookingMailKind>> = {
    confirmed: "booking_confirmed",
    cancelled: "booking_cancelled",
    expired: "booking_expired",
    date_changed: "booking_date_changed",
    rescheduled: "booking_date_changed",
    postponed: "booking_postponed",
    vessel_withdrawn: "booking_vessel_withdrawn",
};

/** What a screen that shows the booking would draw differently. New links, and an attempt that merely opens, are left out. */
function appearance({ history, checkingUntil, installments, payments, refunds }: BookingRecord): string {
    const hadSetback = payments.some((payment) => payment.status === "failed");
    const attempts = payments.filter((payment) => hadSetback || payment.processing);
    return [
        history.filter((entry) => entry.kind !== "links_created").length,
        checkingUntil,
        installments,
        ...attempts.map(({ status, processing, turn }) => [status, processing, turn]),
        ...refunds.map((refund) => refund.status),
    ].join();
}

function publish(work: Work, { before, after }: Change): void {
    const { id: bookingId, status, renterId, ownerId } = after;
    function send(userIds: string[], event: LiveEvent, shareId?: string): void {
        work.afterCommit(({ live }) => live.publish(userIds, event, { bookingId, status, shareId }));
    }

    const nowPaid =
        countedCents(after) > countedCents(before)
            ? currentShares(after).filter((share) => !lackingOnShare(after, share) && lackingOnShare(before, share))
            : [];
    for (const share of nowPaid) send([renterId], "share:paid", share.id);

    const concernsOwner = (["date", "postponedUntil", "partySize"] as const).some((key) => after[key] !== before[key]);
    if (status !== before.status) send([renterId, ownerId], STATUS_EVENTS[status] ?? "booking:updated");
    else if (concernsOwner) send([renterId, ownerId], "booking:updated");
    else if (nowPaid.length === 0 && appearance(after) !== appearance(before)) send([renterId], "booking:updated");
}

async function lettersOf(work: Work, { before, after }: Change): Promise<Mail[]> {
    const { id: bookingId, renterId, ownerId } = after;
    const news = after.history.slice(before.history.length);
    // An owner hears nothing of a hold on which nothing was paid, and hears of a suspension by its own letter.
    const tellsOwner = before.status !== "pending_payment" || countedCents(after) > 0;
    const mail = news.flatMap((entry): Mail[] => {
        const kind = LETTERS[entry.kind];
        if (!kind) return [];
        const toRenter: Mail = { userId: renterId, kind, params: { bookingId, audience: "renter" } };
        if (!tellsOwner || kind === "booking_vessel_withdrawn") return [toRenter];
        return [toRenter, { userId: ownerId, kind, params: { bookingId, audience: "owner" } }];
    });

    mail.push(...news.flatMap((entry) => remindersOf(after, entry)));

    const amountCents = keptCents(before) - keptCents(after);
    if (before.status !== "pending_payment" && amountCents > 0 && news.some((entry) => entry.kind === "reversal")) {
        for (const userId of new Set([ownerId, ...(await staffIds(work))])) {
            const audience = userId === ownerId ? "owner" : "staff";
            mail.push({ userId, kind: "booking_reversal", params: { bookingId, audience, amountCents } });
        }
    }
    return mail;
}

/** Sends the live events once the change has committed, and answers the mail that is to be written with it. */
export async function announce(work: Work, change: Change): Promise<Mail[]> {
    const { before, after } = change;
    publish(work, change);
    if (after.refunds.length > before.refunds.length) work.afterCommit((context) => context.wakeJobs());

    const mail = [...(await lettersOf(work, change)), ...(await lettersToFollowers(work, change))];
    if (after.payout && after.payout !== before.payout)
        mail.push(payoutLetter(after.ownerId, after.id, after.payout.status));
    return mail;
}
