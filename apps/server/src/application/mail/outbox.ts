import type { Work } from "../transaction";

export type BookingMailKind = "booking_confirmed" | "booking_date_changed" | "booking_cancelled" | "booking_expired";

/** The first four go to the vessel's owner, and the last two to staff. */
export type VesselMailKind =
    | "vessel_submitted"
    | "vessel_approved"
    | "vessel_rejected"
    | "vessel_suspended"
    | "review_needed"
    | "review_overdue";

export type NoticeKind = "bank_details_changed" | "email_changed";

export type BookingMail = { kind: BookingMailKind; params: { bookingId: string; audience: "renter" | "owner" } };
export type VesselMail = { kind: VesselMailKind; params: { vesselId: string } };

/** `to` sends a notice to the address that the account had at the time, which a thief may change next. */
export type AccountMail =
    | { kind: "password_recovery"; params: Record<string, never> }
    | { kind: NoticeKind; params: { to: string; at: number } };

export type Mail = { userId: string } & (BookingMail | VesselMail | AccountMail);

export type QueuedMail = Mail & { id: string; tries: number };

export async function queueMail(work: Work, mail: Mail[]): Promise<void> {
    if (mail.length === 0) return;
    const sendAt = new Date(work.now());
    await work.db
        .insertInto("mailOutbox")
        .values(mail.map((letter) => ({ ...letter, sendAt })))
        .execute();
}
