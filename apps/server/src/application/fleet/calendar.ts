import { bookableWindow, dateOf, MAX_NOTICE_MONTHS } from "@boat-rental/core";
import { sql } from "kysely";
import { invalid } from "../../domain/errors";
import type { VesselCalendar } from "../../domain/fleet";
import type { Caller } from "../caller";
import { findDateHolder, inDateTransaction, requireNoHolder } from "../bookings/dates";
import { lockVessel } from "../locks";
import type { Context } from "../context";
import { requireVessel } from "./access";

/** The dates that are spoken for, from today on. */
export async function readCalendar({ db, clock }: Context, caller: Caller, vesselId: string): Promise<VesselCalendar> {
    await requireVessel(db, caller, vesselId, "owner");
    const now = clock.now();
    const taken = await db
        .selectFrom("takenDates")
        .select(["date", "bookingId"])
        .where("vesselId", "=", vesselId)
        .where("date", ">=", dateOf(now))
        .where(sql<boolean>`(hold_until is null or hold_until > ${new Date(now)})`)
        .orderBy("date")
        .execute();
    return {
        blocked: taken.filter((day) => !day.bookingId).map((day) => day.date),
        booked: taken.filter((day) => day.bookingId).map((day) => day.date),
    };
}

export function blockDate(context: Context, caller: Caller, vesselId: string, date: string): Promise<void> {
    return inDateTransaction(context, async (work) => {
        await requireVessel(work.db, caller, vesselId, "owner");
        if (date < dateOf(work.now()) || date > bookableWindow(work.now()).lastDate) {
            throw invalid(
                "date",
                "outside_calendar",
                `Dates from today to ${MAX_NOTICE_MONTHS} months ahead can be blocked.`
            );
        }
        await lockVessel(work, vesselId);
        const holder = await findDateHolder(work, vesselId, date);
        if (holder?.bookingId === null) return;
        requireNoHolder(work, holder);
        await work.db.insertInto("takenDates").values({ vesselId, date }).execute();
    });
}

export async function unblockDate({ db }: Context, caller: Caller, vesselId: string, date: string): Promise<void> {
    await requireVessel(db, caller, vesselId, "owner");
    await db
        .deleteFrom("takenDates")
        .where("vesselId", "=", vesselId)
        .where("date", "=", date)
        .where("bookingId", "is", null)
        .execute();
}
