import { randomUUID } from "node:crypto";
import type { Moment, Verdict } from "@boat-rental/core/ledger";
import { compileWrite, together } from "../../database/writes";
import { newLinkToken } from "../../domain/tokens";
import type { Context } from "../context";
import { mailInsert } from "../mail/outbox";
import { inTransaction, sendWithNext, type Work } from "../transaction";
import { announce } from "./announce";
import { entriesOf } from "./entries";
import type { BookingFilter } from "./filters";
import { lockBooking, type BookingRecord } from "./record";
import { accepted, type RefusalCode } from "./refusals";

// Every change to a booking goes: lock, load, decide, write, and tell after the commit.

export type Decide = (booking: BookingRecord, moment: Moment) => Verdict<RefusalCode>;

export function momentAt(now: number): Moment {
    return { now, newId: randomUUID, newToken: newLinkToken };
}

/**
 * Decides on a booking that is already locked, and answers how it then stands. A refusal is thrown. The decision and
 * its mail are one statement.
 */
export async function decideOn(work: Work, before: BookingRecord, decide: Decide): Promise<BookingRecord> {
    const after = { ...before, ...accepted(decide(before, momentAt(work.now()))).after };
    const entries = entriesOf(before, after);
    const mail = await announce(work, { before, after });
    if (mail.length > 0) entries.push(mailInsert(work, mail));
    if (entries.length > 0) await sendWithNext(work, compileWrite(together(entries)));
    return after;
}

/** A whole transaction, for a change that needs no lock but the booking's. */
export function changeBooking(context: Context, filter: BookingFilter, decide: Decide): Promise<BookingRecord> {
    return inTransaction(context, async (work) => decideOn(work, await lockBooking(work, filter), decide));
}
