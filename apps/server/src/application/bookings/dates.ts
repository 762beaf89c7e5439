import { hasLapsed } from "@boat-rental/core";
import { around, firstRow } from "../../database/prepared";
import { conflict, notFound } from "../../domain/errors";
import { lockVessel } from "../locks";
import type { Work } from "../transaction";
import type { BookingFilter } from "./filters";
import { lockBooking, type BookingRecord } from "./record";

/** `inDateTransaction` catches it, settles the hold, and runs again. */
export class LapsedHoldInTheWay extends Error {
    constructor(readonly bookingId: string) {
        super("A lapsed hold has to be settled first");
    }
}

export interface DateHolder {
    /** Null for an owner's block. */
    bookingId: string | null;
    holdUntil: Date | null;
}

const selectVessel = around<{ vesselId: string }>((filter) => `select vessel_id from bookings b where ${filter}`);

/** For a change that may take or free a date, or that relies on the vessel's capacity or prices. */
export async function lockVesselAndBooking(work: Work, filter: BookingFilter): Promise<BookingRecord> {
    const found = await firstRow(work.db, selectVessel(filter));
    if (!found) throw notFound("booking");
    await lockVessel(work, found.vesselId);
    return lockBooking(work, filter);
}

export function findDateHolder(work: Work, vesselId: string, date: string): Promise<DateHolder | undefined> {
    return work.db
        .selectFrom("takenDates")
        .select(["bookingId", "holdUntil"])
        .where("vesselId", "=", vesselId)
        .where("date", "=", date)
        .executeTakeFirst();
}

export function isLapsedHold({ holdUntil }: DateHolder, now: number): boolean {
    return holdUntil !== null && hasLapsed(holdUntil.getTime(), now);
}

/** Call it in a date transaction, on a holder that was read under the vessel's lock. */
export function requireNoHolder(now: number, holder?: DateHolder & { isCallersOwn?: boolean }): void {
    if (!holder) return;
    const { bookingId, isCallersOwn } = holder;
    if (bookingId && isLapsedHold(holder, now)) throw new LapsedHoldInTheWay(bookingId);
    throw conflict("date_taken", "This boat is not free on that date.", {
        fields: { date: "date_taken" },
        ...(isCallersOwn && bookingId && { bookingId }),
    });
}
