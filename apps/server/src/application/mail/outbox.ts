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

export type Mail = { userId: string } & (
    | { kind: BookingMailKind; params: { bookingId: string; audience: "renter" | "owner" } }
    | { kind: VesselMailKind; params: { vesselId: string } }
);

export async function queueMail(work: Work, mail: Mail[]): Promise<void> {
    if (mail.length === 0) return;
    const sendAt = new Date(work.now());
    await work.db
        .insertInto("mailOutbox")
        .values(mail.map((letter) => ({ ...letter, sendAt })))
        .execute();
}
