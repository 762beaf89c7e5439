import type { Kysely } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { kyselyOver } from "./dialect";
import { pipeliningDriver } from "./driver";
import type { Tables } from "./tables";

export type Database = Kysely<Tables>;

export interface Storage {
    db: Database;
    pool: pg.Pool;
    /** Set for a PostgreSQL server, which other processes may share. */
    serverUrl: string | null;
    close(): Promise<void>;
}

/** How long any work waits for a lock in all. */
export const LOCK_PATIENCE_MS = 8000;
const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const ANSWER_TIMEOUT_MS = 30_000;
/** PostgreSQL ends a slow statement itself. Our own limit is for one that says nothing at all. */
const SERVERS_HEAD_START_MS = 1000;

function parseSafeInteger(text: string): number {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) throw new RangeError(`${text} does not fit a JavaScript number`);
    return value;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
    // An idle connection stays, since a new one would plan every statement afresh.
    const pool = new pg.Pool({ types, pipeline: true, idleTimeoutMillis: 0, ...config });
    // Without these handlers a dropped connection would end the process. The query that was using it still rejects.
    pool.on("connect", (client) => client.on("error", (error) => log.warn({ err: error }, "database connection lost")));
    pool.on("error", () => {});
    return pool;
}

export function databaseOver(pool: pg.Pool, answerTimeoutMs?: number): Database {
    return kyselyOver(pipeliningDriver(pool, answerTimeoutMs && answerTimeoutMs + SERVERS_HEAD_START_MS));
}

export function createServerPool(url: string, size: number, log: Logger, answerTimeoutMs = ANSWER_TIMEOUT_MS): pg.Pool {
    const patience = {
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
        // PostgreSQL gives up too, or a statement that we abandoned would keep its connection.
        statement_timeout: answerTimeoutMs,
        lock_timeout: LOCK_PATIENCE_MS,
        // Frees the locks of a process that froze or lost its network.
        idle_in_transaction_session_timeout: ANSWER_TIMEOUT_MS,
    };
    return createPool({ connectionString: url, max: size, ...patience }, log);
}

export function openPostgres(url: string, log: Logger, answerTimeoutMs = ANSWER_TIMEOUT_MS): Storage {
    const pool = createServerPool(url, POOL_SIZE, log, answerTimeoutMs);
    const db = databaseOver(pool, answerTimeoutMs);
    return { db, pool, serverUrl: url, close: () => db.destroy() };
}
