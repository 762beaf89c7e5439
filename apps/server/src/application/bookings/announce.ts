import type { ActivityKind, LiveEvent } from "@boat-rental/core";
import type { BookingMailKind } from "../mail/booking-letters";
import { queueMail, type Mail } from "../mail/outbox";
import type { Work } from "../transaction";
import type { BookingRecord } from "./record";

export interface Happening {
    /** As it stands afterwards. */
    booking: Pick<BookingRecord, "id" | "status" | "renterId" | "ownerId">;
    kind: ActivityKind;
    shareId?: string | null;
    amountCents?: number;
    date?: string;
}

/** What each happening sets off. Those that are mailed concern the owner too; the rest, the renter alone. */
const NEWS: Partial<Record<ActivityKind, { event: LiveEvent; mail?: BookingMailKind }>> = {
    confirmed: { event: "booking:confirmed", mail: "booking_confirmed" },
    cancelled: { event: "booking:cancelled", mail: "booking_cancelled" },
    expired: { event: "booking:expired", mail: "booking_expired" },
    date_changed: { event: "booking:updated", mail: "booking_date_changed" },
    completed: { event: "booking:updated" },
    refund_returned: { event: "booking:updated" },
};

export function publish(work: Work, booking: Happening["booking"], event: LiveEvent, shareId?: string): void {
    work.afterCommit(({ live }) =>
        live.publish([booking.renterId], event, { bookingId: booking.id, status: booking.status, shareId })
    );
}

/** Writes the history and the mail with the change, and sends the live events once it has committed. */
export async function announce(work: Work, happenings: Happening[]): Promise<void> {
    if (happenings.length === 0) return;
    const at = new Date(work.now());
    await work.db
        .insertInto("bookingActivity")
        .values(
            happenings.map(({ booking, kind, shareId = null, amountCents = null, date = null }) => ({
                bookingId: booking.id,
                kind,
                at,
                shareId,
                amountCents,
                date,
            }))
        )
        .execute();

    const mail: Mail[] = [];
    for (const { booking, kind } of happenings) {
        const news = NEWS[kind];
        if (!news) continue;
        const { id: bookingId, status, renterId, ownerId } = booking;
        const userIds = news.mail ? [renterId, ownerId] : [renterId];
        work.afterCommit(({ live }) => live.publish(userIds, news.event, { bookingId, status }));
        if (!news.mail) continue;
        mail.push({ userId: renterId, kind: news.mail, params: { bookingId, audience: "renter" } });
        mail.push({ userId: ownerId, kind: news.mail, params: { bookingId, audience: "owner" } });
    }
    await queueMail(work, mail);
}
