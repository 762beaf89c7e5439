import {
    firstName,
    RECOVERY_LINK_MINUTES,
    type BookingStatus,
    type Language,
    type Role,
    type VesselStatus,
} from "@boat-rental/core";
import type { Letter } from "../../gateways/mailer";
import { issueRecoveryToken } from "../accounts/recovery";
import { loadBooking, withId } from "../bookings/record";
import type { Context } from "../context";
import { WORDING, type Wording } from "../wording";
import type { AccountMail, BookingMail, BookingMailKind, QueuedMail, VesselMail, VesselMailKind } from "./outbox";

// A letter may leave long after it was queued. So it is worded from how things stand now, and dropped when its news
// no longer holds: whatever overtook it has a letter of its own.

export interface Recipient {
    name: string;
    /** Null once the person's data is deleted. */
    email: string | null;
    language: Language;
    roles: Role[];
}

interface Content {
    subject: string;
    paragraphs: (string | null)[];
    /** The screen of the app that the letter leads to. */
    path?: string;
}

const BOOKING_STATUS: Record<BookingMailKind, BookingStatus> = {
    booking_confirmed: "confirmed",
    booking_date_changed: "confirmed",
    booking_cancelled: "cancelled",
    booking_expired: "expired",
};

const VESSEL_STATUS: Record<VesselMailKind, VesselStatus> = {
    vessel_submitted: "pending_review",
    vessel_approved: "approved",
    vessel_rejected: "rejected",
    vessel_suspended: "suspended",
    review_needed: "pending_review",
    review_overdue: "pending_review",
};

async function aboutBooking(context: Context, { kind, params }: BookingMail, words: Wording): Promise<Content | null> {
    const { t } = words;
    const booking = await loadBooking(context.db, withId(params.bookingId));
    const { status, marina, cancelledBy, cancelReason, refundCents } = booking;
    if (status !== BOOKING_STATUS[kind]) return null;
    if (status === "confirmed" && booking.startsAt.getTime() <= context.clock.now()) return null;

    const values = {
        vessel: booking.vesselName,
        itinerary: booking.itineraryTitle,
        date: words.date(booking.date),
        when: `${words.date(booking.date, "long")}, ${booking.startTime}`,
        partySize: booking.partySize,
        marina: `${marina.name}, ${marina.address}, ${marina.city}`,
        skipper: firstName(booking.skipperName),
        renter: firstName(booking.renterName),
    };
    const refund = refundCents ? t("mail.refund", { amount: words.money(refundCents) }) : t("mail.noRefund");
    return {
        subject: t(`mail.${kind}.subject`, values),
        paragraphs: [
            t(`mail.${kind}.${params.audience}`, values),
            cancelledBy && cancelledBy !== params.audience ? t(`mail.cancelledBy.${cancelledBy}`) : null,
            cancelReason && t("mail.reason", { reason: t(`callOffReason.${cancelReason}`) }),
            t("mail.trip", values),
            status === "confirmed" ? null : refund,
        ],
        path: params.audience === "renter" ? `trips/${booking.id}` : "my-vessels",
    };
}

async function aboutVessel(
    { db }: Context,
    { kind, params }: VesselMail,
    words: Wording,
    roles: Role[]
): Promise<Content | null> {
    const { t } = words;
    const { name, status, rejectReason, submittedAt, createdAt } = await db
        .selectFrom("vessels")
        .select(["name", "status", "rejectReason", "submittedAt", "createdAt"])
        .where("id", "=", params.vesselId)
        .executeTakeFirstOrThrow();
    const forStaff = kind.startsWith("review_");
    if (status !== VESSEL_STATUS[kind] || (forStaff && !roles.includes("staff"))) return null;

    const values = { vessel: name, submitted: words.instant((submittedAt ?? createdAt).getTime()) };
    const reason = status === "rejected" || status === "suspended" ? rejectReason : null;
    return {
        subject: t(`mail.${kind}.subject`, values),
        paragraphs: [t(`mail.${kind}.body`, values), reason && t("mail.reason", { reason })],
        path: forStaff ? "review-queue" : "my-vessels",
    };
}

async function aboutAccount(
    context: Context,
    mail: QueuedMail & AccountMail,
    { t, instant }: Wording
): Promise<Content | null> {
    const subject = t(`mail.${mail.kind}.subject`);
    if (mail.kind !== "password_recovery") {
        return { subject, paragraphs: [t(`mail.${mail.kind}.body`, { when: instant(mail.params.at) })] };
    }
    const token = await issueRecoveryToken(context, mail);
    const body = t("mail.password_recovery.body", { minutes: RECOVERY_LINK_MINUTES });
    return token === null ? null : { subject, paragraphs: [body], path: `reset-password?token=${token}` };
}

function isAboutBooking(mail: QueuedMail): mail is QueuedMail & BookingMail {
    return mail.kind in BOOKING_STATUS;
}

function isAboutVessel(mail: QueuedMail): mail is QueuedMail & VesselMail {
    return mail.kind in VESSEL_STATUS;
}

/** Null when there is nothing left to say, or nobody to say it to. */
export async function wordLetter(context: Context, mail: QueuedMail, recipient: Recipient): Promise<Letter | null> {
    if (!recipient.email) return null;
    const words = WORDING[recipient.language];
    let content: Content | null;
    if (isAboutBooking(mail)) content = await aboutBooking(context, mail, words);
    else if (isAboutVessel(mail)) content = await aboutVessel(context, mail, words, recipient.roles);
    else content = await aboutAccount(context, mail, words);
    if (!content) return null;

    const paragraphs = [
        words.t("mail.greeting", { name: firstName(recipient.name) }),
        ...content.paragraphs,
        content.path && `${context.publicUrl}/app/${content.path}`,
        words.t("mail.signature"),
    ];
    return {
        to: "to" in mail.params ? mail.params.to : recipient.email,
        subject: content.subject,
        text: `${paragraphs.filter(Boolean).join("\n\n")}\n`,
    };
}
