import { bookableWindow, dateOf, datesOf, MAX_NOTICE_MONTHS, type DateRange } from "@boat-rental/core";
import { sql } from "kysely";
import { invalid } from "../../domain/errors";
import type { BlockedRange, VesselCalendar } from "../../domain/fleet";
import type { Caller } from "../caller";
import { findDateHolder, isLapsedHold, requireNoHolder } from "../bookings/dates";
import { lockVessel } from "../locks";
import type { Context } from "../context";
import { inDateTransaction } from "../reservations/date-transaction";
import { inTransaction, type Work } from "../transaction";
import { requireVessel } from "./access";
import { recordActivity } from "./activity";

/** The dates that are spoken for, from today on. */
export async function readCalendar({ db, clock }: Context, caller: Caller, vesselId: string): Promise<VesselCalendar> {
    await requireVessel(db, caller, vesselId, "owner");
    const now = clock.now();
    const taken = await db
        .selectFrom("takenDates")
        .select(["date", "bookingId", "holdUntil"])
        .where("vesselId", "=", vesselId)
        .where("date", ">=", dateOf(now))
        .where(sql<boolean>`(hold_until is null or hold_until > ${new Date(now)})`)
        .orderBy("date")
        .execute();
    return {
        blocked: taken.filter((day) => !day.bookingId).map((day) => day.date),
        booked: taken.filter((day) => day.bookingId).map((day) => day.date),
        held: taken.filter((day) => day.holdUntil).map((day) => day.date),
    };
}

function requireInCalendar(date: string, field: string, now: number): void {
    if (date >= dateOf(now) && date <= bookableWindow(now).lastDate) return;
    throw invalid(field, "outside_calendar", `Dates from today to ${MAX_NOTICE_MONTHS} months ahead can be blocked.`);
}

async function addBlocks(work: Work, { userId }: Caller, vesselId: string, dates: string[]): Promise<void> {
    if (dates.length === 0) return;
    await sql`insert into taken_dates (vessel_id, date) select ${vesselId}, unnest(${dates}::date[])`.execute(work.db);
    await recordActivity(work, { vesselId, kind: "block", actorId: userId, dates });
}

export function blockDate(context: Context, caller: Caller, vesselId: string, date: string): Promise<void> {
    return inDateTransaction(context, async (work) => {
        await requireVessel(work.db, caller, vesselId, "owner");
        requireInCalendar(date, "date", work.now());
        await lockVessel(work, vesselId);
        const holder = await findDateHolder(work, vesselId, date);
        if (holder?.bookingId === null) return;
        requireNoHolder(work.now(), holder);
        await addBlocks(work, caller, vesselId, [date]);
    });
}

/** Blocks the free days of the range, and answers those that bookings keep. */
export function blockRange(
    context: Context,
    caller: Caller,
    vesselId: string,
    range: DateRange
): Promise<BlockedRange> {
    return inDateTransaction(context, async (work) => {
        await requireVessel(work.db, caller, vesselId, "owner");
        for (const end of ["from", "to"] as const) requireInCalendar(range[end], end, work.now());
        await lockVessel(work, vesselId);
        const holders = await work.db
            .selectFrom("takenDates")
            .select(["date", "bookingId", "holdUntil"])
            .where("vesselId", "=", vesselId)
            .where((where) => where.between("date", range.from, range.to))
            .orderBy("date")
            .execute();
        const booked = holders.filter((holder) => holder.bookingId);
        // A lapsed hold is settled first, so that its day is not left on sale.
        requireNoHolder(
            work.now(),
            booked.find((holder) => isLapsedHold(holder, work.now()))
        );

        const spokenFor = new Set(holders.map(({ date }) => date));
        await addBlocks(
            work,
            caller,
            vesselId,
            datesOf(range).filter((date) => !spokenFor.has(date))
        );
        return { taken: booked.map(({ date }) => date) };
    });
}

export function unblockRange(
    context: Context,
    caller: Caller,
    vesselId: string,
    { from, to }: DateRange
): Promise<void> {
    return inTransaction(context, async (work) => {
        await requireVessel(work.db, caller, vesselId, "owner");
        await lockVessel(work, vesselId);
        const freed = await work.db
            .deleteFrom("takenDates")
            .where("vesselId", "=", vesselId)
            .where((where) => where.between("date", from, to))
            .where("bookingId", "is", null)
            .returning("date")
            .execute();
        const dates = freed.map(({ date }) => date);
        if (dates.length > 0) await recordActivity(work, { vesselId, kind: "unblock", actorId: caller.userId, dates });
    });
}
