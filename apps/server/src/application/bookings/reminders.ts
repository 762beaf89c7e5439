import { addDays, DAY_MS, HOUR_MS, instantOf } from "@boat-rental/core";
import { movesOf, type HistoryEntry } from "@boat-rental/core/ledger";
import type { Mail } from "../mail/outbox";
import { DEADLINE_WARNING_HOURS } from "../mail/reminder-letters";
import type { BookingRecord } from "./record";

const EVE_MORNING = "08:00";

/** The letters that this news makes due later. Each is dropped when its time comes, if it no longer holds. */
export function remindersOf(booking: BookingRecord, { kind, at }: HistoryEntry): Mail[] {
    const { id: bookingId, renterId: userId } = booking;
    const mail: (Mail & { dueAt: number })[] = [];
    if (kind === "links_created") {
        for (const hours of DEADLINE_WARNING_HOURS) {
            const dueAt = booking.holdUntil - hours * HOUR_MS;
            mail.push({ userId, kind: "deadline_near", params: { bookingId, hours }, dueAt });
        }
    }
    if (kind === "confirmed" || kind === "date_changed" || kind === "rescheduled") {
        const dueAt = Math.min(booking.startsAt - DAY_MS, instantOf(addDays(booking.date, -1), EVE_MORNING));
        mail.push({ userId, kind: "trip_near", params: { bookingId, moves: movesOf(booking).length }, dueAt });
    }
    return mail.filter(({ dueAt }) => dueAt > at);
}
