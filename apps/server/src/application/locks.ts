import { sql, type RawBuilder } from "kysely";
import { prepared, type Blanks } from "../database/prepared";
import { sendWithNext, type Work } from "./transaction";

// Locks are taken in this order: the account, the vessel, the booking row, the booking's children.

const ACCOUNT_LOCKS = 1;
const VESSEL_LOCKS = 2;

function lockOf(family: number, id: string | RawBuilder<string>): RawBuilder<unknown> {
    return sql`pg_advisory_xact_lock(${family}, hashtext(${id}))`;
}

/** Guards an account's limit of holds, its idempotency keys and its deletion. */
export async function lockAccount(work: Work, userId: string): Promise<void> {
    await sql`select ${lockOf(ACCOUNT_LOCKS, userId)}`.execute(work.db);
}

/** Guards who gets a vessel's dates, and the status, capacity and prices that a new booking relies on. */
export async function lockVessel(work: Work, vesselId: string): Promise<void> {
    await sql`select ${lockOf(VESSEL_LOCKS, vesselId)}`.execute(work.db);
}

// A select list is evaluated from left to right.
const bothLocks = prepared(
    ({ userId, vesselId }: Blanks<{ userId: string; vesselId: string }>) =>
        sql`select ${lockOf(ACCOUNT_LOCKS, userId)}, ${lockOf(VESSEL_LOCKS, vesselId)}`
);

/** They are held from the next statement on. */
export async function lockAccountAndVessel(work: Work, userId: string, vesselId: string): Promise<void> {
    await sendWithNext(work, bothLocks({ userId, vesselId }));
}
