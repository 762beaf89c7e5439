import { randomUUID } from "node:crypto";
import type { Decision, Moment, Verdict } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { announce, type Change } from "./announce";
import { entriesOf } from "./entries";
import { lockBooking, type BookingFilter, type BookingRecord } from "./record";
import { accepted, type RefusalCode } from "./refusals";

// Every change to a booking goes: lock, load, decide, write, and tell after the commit.

export type Decide = (booking: BookingRecord, moment: Moment) => Verdict<RefusalCode>;

export function momentAt(now: number): Moment {
    return { now, newId: randomUUID, newToken: newLinkToken };
}

/** One statement for the whole decision. Keys and triggers are checked at its end, so the order is free. */
async function write({ db }: Work, before: BookingRecord, { after }: Decision): Promise<Change> {
    const entries = entriesOf(db, before, after).map((entry, index) => sql`${sql.raw(`entry${index}`)} as (${entry})`);
    if (entries.length > 0) await sql`with ${sql.join(entries)} select`.execute(db);
    return { before, after: { ...before, ...after } };
}

/** Decides on bookings that are already locked, and answers how they then stand. A refusal is thrown. */
export async function decideOnEach(work: Work, bookings: BookingRecord[], decide: Decide): Promise<BookingRecord[]> {
    const changes: Change[] = [];
    for (const booking of bookings)
        changes.push(await write(work, booking, accepted(decide(booking, momentAt(work.now())))));
    await announce(work, changes);
    return changes.map((change) => change.after);
}

export async function decideOn(work: Work, booking: BookingRecord, decide: Decide): Promise<BookingRecord> {
    const [after = booking] = await decideOnEach(work, [booking], decide);
    return after;
}

/** A whole transaction, for a change that needs no lock but the booking's. */
export function changeBooking(context: Context, filter: BookingFilter, decide: Decide): Promise<BookingRecord> {
    return inTransaction(context, async (work) => decideOn(work, await lockBooking(work, filter), decide));
}
