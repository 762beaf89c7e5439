import type { Work } from "../transaction";

export type BookingMailKind = "booking_confirmed" | "booking_date_changed" | "booking_cancelled" | "booking_expired";

export type Mail = { userId: string } & {
    kind: BookingMailKind;
    params: { bookingId: string; audience: "renter" | "owner" };
};

export async function queueMail(work: Work, mail: Mail[]): Promise<void> {
    if (mail.length === 0) return;
    const sendAt = new Date(work.now());
    await work.db
        .insertInto("mailOutbox")
        .values(mail.map((letter) => ({ ...letter, sendAt })))
        .execute();
}
