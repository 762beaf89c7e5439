import {
    ACTIVITY_KINDS,
    cancelRefusal,
    firstName,
    HOUR_MS,
    showsContact,
    type ActivityKind,
    type PayStage,
} from "@boat-rental/core";
import {
    countedCents,
    historyEntry,
    revisionOf,
    shareStanding,
    standingOf,
    whyNotMovable,
    type HistoryEntry,
    type ShareRecord,
} from "@boat-rental/core/ledger";
import type { Activity, Booking, Share } from "../../domain/bookings";
import { attemptUrl, calendarUrl, groupLinkUrl, payLinkUrl, photoUrl, receiptUrl } from "../../domain/links";
import type { Context } from "../context";
import type { BookingRecord } from "./record";

const STAGES_WITH_ATTEMPT: readonly PayStage[] = ["pix_open", "card_open", "under_review"];

function iso(instant: number): string {
    return new Date(instant).toISOString();
}

function isoOrNull(instant: number | null | undefined): string | null {
    return instant ? iso(instant) : null;
}

/** The whole history, which starts with the booking's creation. */
export function historyOf({ createdAt, renterId, history }: BookingRecord): HistoryEntry[] {
    return [historyEntry("created", createdAt, { role: "renter", userId: renterId }), ...history];
}

function isForRenter(entry: HistoryEntry): entry is HistoryEntry & { kind: ActivityKind } {
    return ACTIVITY_KINDS.some((kind) => kind === entry.kind);
}

function presentHistory(booking: BookingRecord): Activity[] {
    return historyOf(booking)
        .filter(isForRenter)
        .map((entry) => ({ ...entry, at: iso(entry.at), by: entry.actorRole }));
}

function presentShare(publicUrl: string, booking: BookingRecord, share: ShareRecord, now: number): Share {
    const { stage, status, paidCents, owedCents, payments } = shareStanding(booking, share, now);
    const completing = paidCents === share.amountCents ? payments.at(-1) : undefined;
    return {
        id: share.id,
        bookingId: booking.id,
        number: share.position + 1,
        label: share.label,
        amountCents: share.amountCents,
        paidCents,
        owedCents,
        stage,
        status,
        payerNames: [...new Set(payments.flatMap((payment) => payment.payerName ?? []))],
        linkUrl: payLinkUrl(publicUrl, share.token),
        providerRef: completing?.providerRef ?? null,
        paidAt: isoOrNull(completing?.paidAt),
        coveredByOrganiser: completing?.shareIds.length === 0,
    };
}

/** The booking as its renter sees it. The route's schema drops the record's other fields. */
export function presentBooking({ publicUrl, clock }: Context, booking: BookingRecord): Booking {
    const now = clock.now();
    const { payToken } = booking;
    const { link, ...standing } = standingOf(booking, now);
    const attempt = STAGES_WITH_ATTEMPT.includes(link.stage) && link.attempt?.shareIds.length === 0 && link.attempt;
    const sharesWhere = (isRemoved: boolean): Share[] =>
        booking.shares
            .filter((share) => (share.removedAt !== null) === isRemoved)
            .map((share) => presentShare(publicUrl, booking, share, now));
    return {
        ...booking,
        revision: revisionOf(booking),
        standing: {
            ...standing,
            payStage: link.stage,
            owedCents: link.owedCents,
            attemptUrl: attempt ? attemptUrl(publicUrl, payToken, attempt.id) : null,
            checkingUntil: isoOrNull(standing.checkingUntil),
        },
        photoUrl: booking.coverPhotoId && photoUrl(publicUrl, booking.coverPhotoId, "card"),
        skipperName: firstName(booking.skipperName),
        contact: showsContact(booking, now) ? booking.contact : null,
        startsAt: iso(booking.startsAt),
        durationHours: (booking.endsAt - booking.startsAt) / HOUR_MS,
        paidCents: countedCents(booking),
        holdUntil: iso(booking.holdUntil),
        groupDeadline: booking.paymentMode === "group" ? iso(booking.holdUntil) : null,
        createdAt: iso(booking.createdAt),
        cancelledAt: isoOrNull(booking.cancelledAt),
        postponedUntil: isoOrNull(booking.postponedUntil),
        paymentUrl: payLinkUrl(publicUrl, payToken),
        groupUrl: booking.groupToken && groupLinkUrl(publicUrl, booking.groupToken),
        calendarUrl: standing.stage === "confirmed" ? calendarUrl(publicUrl, payToken) : null,
        receiptUrl: standing.receivedCents > 0 ? receiptUrl(publicUrl, payToken) : null,
        cancelRefusal: cancelRefusal(booking, "renter", now),
        dateChangeRefusal: whyNotMovable(booking, now),
        shares: sharesWhere(false),
        removedShares: sharesWhere(true),
        payments: booking.payments.map((payment) => ({
            ...payment,
            bookingId: booking.id,
            shareId: payment.shareIds[0] ?? null,
            paidAt: isoOrNull(payment.paidAt),
        })),
        history: presentHistory(booking),
    };
}
