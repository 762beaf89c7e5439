import { sql } from "kysely";
import type { Work } from "./transaction";

// Locks are taken in this order: the account, the vessel, the booking row, the booking's children.

const ACCOUNT_LOCKS = 1;
const VESSEL_LOCKS = 2;

async function advisoryLocks(work: Work, ...locks: [family: number, id: string][]): Promise<void> {
    // A select list is evaluated from left to right.
    const calls = locks.map(([family, id]) => sql`pg_advisory_xact_lock(${family}, hashtext(${id}))`);
    await sql`select ${sql.join(calls)}`.execute(work.db);
}

/** Guards an account's limit of holds, its idempotency keys and its deletion. */
export function lockAccount(work: Work, userId: string): Promise<void> {
    return advisoryLocks(work, [ACCOUNT_LOCKS, userId]);
}

/** Guards who gets a vessel's dates, and the status, capacity and prices that a new booking relies on. */
export function lockVessel(work: Work, vesselId: string): Promise<void> {
    return advisoryLocks(work, [VESSEL_LOCKS, vesselId]);
}

export function lockAccountAndVessel(work: Work, userId: string, vesselId: string): Promise<void> {
    return advisoryLocks(work, [ACCOUNT_LOCKS, userId], [VESSEL_LOCKS, vesselId]);
}
