import { CompiledQuery } from "kysely";
import pRetry from "p-retry";
import { LOCK_PATIENCE_MS, type Database } from "./connection";
import { aheadOfNext } from "./driver";
import { isLockTimeout, isOutdatedPlan } from "./errors";

const BEGIN = aheadOfNext(CompiledQuery.raw("begin; set local lock_timeout = '200ms'"));
const COMMIT = CompiledQuery.raw("commit");
const ROLLBACK = CompiledQuery.raw("rollback");

function attempt<Result>(pool: Database, run: (db: Database) => Promise<Result>): Promise<Result> {
    return pool.connection().execute(async (db) => {
        await db.executeQuery(BEGIN);
        try {
            const result = await run(db);
            await db.executeQuery(COMMIT);
            return result;
        } catch (error) {
            // It fails only on a connection that is gone, which has rolled back, and must not hide why.
            await db.executeQuery(ROLLBACK).catch(() => {});
            throw error;
        }
    });
}

function mayPassNextTime(error: unknown): boolean {
    return isLockTimeout(error) || isOutdatedPlan(error);
}

/**
 * Waits only briefly for a lock, then gives its connection back and starts over. So a crowd behind one locked row
 * never takes the pool from everyone else.
 */
export function runTransaction<Result>(pool: Database, run: (db: Database) => Promise<Result>): Promise<Result> {
    return pRetry(() => attempt(pool, run), {
        shouldRetry: ({ error }) => mayPassNextTime(error),
        minTimeout: 100,
        maxTimeout: 1500,
        randomize: true,
        maxRetryTime: LOCK_PATIENCE_MS,
    });
}
