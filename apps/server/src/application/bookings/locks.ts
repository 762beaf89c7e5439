import { sql } from "kysely";
import type { Work } from "../transaction";

// Locks are taken in this order: the account, the vessel, the booking row, the booking's children.

const ACCOUNT_LOCKS = 1;
const VESSEL_LOCKS = 2;

async function advisoryLock(work: Work, family: number, id: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(${family}, hashtext(${id}))`.execute(work.db);
}

/** Guards an account's limit of holds, its idempotency keys and its deletion. */
export function lockAccount(work: Work, userId: string): Promise<void> {
    return advisoryLock(work, ACCOUNT_LOCKS, userId);
}

/** Guards who gets a vessel's dates, and the status, capacity and prices that a new booking relies on. */
export function lockVessel(work: Work, vesselId: string): Promise<void> {
    return advisoryLock(work, VESSEL_LOCKS, vesselId);
}
