import {
    ACTIVITY_KINDS,
    cancelRefusal,
    firstName,
    HOUR_MS,
    showsContact,
    type ActivityKind,
    type PaymentMethod,
    type PayStage,
} from "@boat-rental/core";
import {
    countedCents,
    historyEntry,
    revisionOf,
    shareNumber,
    shareStanding,
    standingOf,
    whyNotMovable,
    type HistoryEntry,
    type LinkStanding,
    type PaymentRecord,
    type ShareRecord,
} from "@boat-rental/core/ledger";
import type { Activity, Booking, Share } from "../../domain/bookings";
import { iso } from "../../domain/fields";
import { attemptUrl, calendarUrl, groupLinkUrl, payLinkUrl, photoUrl, receiptUrl } from "../../domain/links";
import type { Context } from "../context";
import type { BookingRecord } from "./record";

const STAGES_WITH_ATTEMPT: readonly PayStage[] = ["pix_open", "card_open", "under_review"];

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

function presentEntry(entry: HistoryEntry & { kind: ActivityKind }): Activity {
    const { kind, shareId, paymentId, amountCents, date, previousDate, count, previousCount } = entry;
    const at = iso(entry.at);
    return { kind, at, by: entry.actorRole, shareId, paymentId, amountCents, date, previousDate, count, previousCount };
}

function presentPayment(bookingId: string, payment: PaymentRecord): Booking["payments"][number] {
    return {
        id: payment.id,
        bookingId,
        shareId: payment.shareIds[0] ?? null,
        shareIds: payment.shareIds,
        providerRef: payment.providerRef,
        payerName: payment.payerName,
        amountCents: payment.amountCents,
        countedCents: payment.countedCents,
        surplusReason: payment.surplusReason,
        method: payment.method,
        installments: payment.installments,
        status: payment.status,
        processing: payment.processing,
        paidAt: isoOrNull(payment.paidAt),
    };
}

function declinedMethodOf({ stage, attempt }: LinkStanding): PaymentMethod | null {
    return stage === "declined" && attempt ? attempt.method : null;
}

function presentShare(publicUrl: string, booking: BookingRecord, share: ShareRecord, now: number): Share {
    const standing = shareStanding(booking, share, now);
    const { stage, status, paidCents, owedCents, payments } = standing;
    const completing = paidCents === share.amountCents ? payments.at(-1) : undefined;
    return {
        id: share.id,
        bookingId: booking.id,
        number: shareNumber(share),
        label: share.label,
        amountCents: share.amountCents,
        paidCents,
        owedCents,
        stage,
        declinedMethod: declinedMethodOf(standing),
        status,
        payerNames: [...new Set(payments.flatMap((payment) => payment.payerName ?? []))],
        linkUrl: payLinkUrl(publicUrl, share.token),
        providerRef: completing?.providerRef ?? null,
        paidAt: isoOrNull(completing?.paidAt),
        coveredByOrganiser: completing?.shareIds.length === 0,
    };
}

function presentStanding(publicUrl: string, booking: BookingRecord, now: number): Booking["standing"] {
    const standing = standingOf(booking, now);
    const { stage: payStage, owedCents, attempt } = standing.link;
    const isOwnAndOpen = STAGES_WITH_ATTEMPT.includes(payStage) && attempt?.shareIds.length === 0;
    return {
        stage: standing.stage,
        payStage,
        declinedMethod: declinedMethodOf(standing.link),
        owedCents,
        attemptUrl: isOwnAndOpen ? attemptUrl(publicUrl, booking.payToken, attempt.id) : null,
        checkingUntil: isoOrNull(standing.checkingUntil),
        receivedCents: standing.receivedCents,
        returnedCents: standing.returnedCents,
        returningCents: standing.returningCents,
        refundPercent: standing.refundPercent,
        groupChangesLeft: standing.groupChangesLeft,
        can: standing.can,
    };
}

/** The booking as its renter sees it. Fields are named one by one, since spreading a record this wide is slow. */
export function presentBooking({ publicUrl, clock }: Context, booking: BookingRecord): Booking {
    const now = clock.now();
    const { payToken } = booking;
    const standing = presentStanding(publicUrl, booking, now);
    const holdUntil = iso(booking.holdUntil);
    const sharesWhere = (isRemoved: boolean): Share[] =>
        booking.shares
            .filter((share) => (share.removedAt !== null) === isRemoved)
            .map((share) => presentShare(publicUrl, booking, share, now));
    return {
        id: booking.id,
        code: booking.code,
        status: booking.status,
        renterId: booking.renterId,
        vesselId: booking.vesselId,
        vesselName: booking.vesselName,
        vesselType: booking.vesselType,
        vesselWithdrawn: booking.vesselWithdrawn,
        capacity: booking.capacity,
        itineraryId: booking.itineraryId,
        itineraryTitle: booking.itineraryTitle,
        inclusions: booking.inclusions,
        marina: booking.marina,
        date: booking.date,
        startTime: booking.startTime,
        partySize: booking.partySize,
        priceCents: booking.priceCents,
        feeCents: booking.feeCents,
        totalCents: booking.totalCents,
        paymentMode: booking.paymentMode,
        installments: booking.installments,
        cancelledBy: booking.cancelledBy,
        cancelReason: booking.cancelReason,
        cancelNote: booking.cancelNote,
        refundCents: booking.refundCents,
        postponeReason: booking.postponeReason,
        rebookedAs: booking.rebookedAs,
        refunds: booking.refunds,
        revision: revisionOf(booking),
        standing,
        photoUrl: booking.coverPhotoId && photoUrl(publicUrl, booking.coverPhotoId, "card"),
        skipperName: firstName(booking.skipperName),
        contact: showsContact(booking, now) ? booking.contact : null,
        startsAt: iso(booking.startsAt),
        durationHours: (booking.endsAt - booking.startsAt) / HOUR_MS,
        paidCents: countedCents(booking),
        holdUntil,
        groupDeadline: booking.paymentMode === "group" ? holdUntil : null,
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
        payments: booking.payments.map((payment) => presentPayment(booking.id, payment)),
        history: historyOf(booking).filter(isForRenter).map(presentEntry),
    };
}
