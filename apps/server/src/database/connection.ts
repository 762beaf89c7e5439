import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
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
export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const ANSWER_TIMEOUT_MS = 30_000;
/** PostgreSQL ends a slow statement itself. Our own limit is for one that says nothing at all. */
const SERVERS_HEAD_START_MS = 1000;
const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 40;

function parseSafeInteger(text: string): number {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) throw new RangeError(`${text} does not fit a JavaScript number`);
    return value;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);

const statementNames = new Map<string, string>();
let statementsNamed = 0;

/** A named statement is planned once per connection. Bulk inserts vary in shape, so they stay unnamed. */
function statementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETERS) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
        statementNames.set(text, `s${statementsNamed++}`);
    }
    return statementNames.get(text);
}

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
    const pool = new pg.Pool({ types, ...config });
    // Without these handlers a dropped connection would end the process. The query that was using it still rejects.
    pool.on("connect", (client) => client.on("error", (error) => log.warn({ err: error }, "database connection lost")));
    pool.on("error", () => {});
    return pool;
}

export function databaseOver(pool: pg.Pool, answerTimeoutMs?: number): Database {
    pool.on("connect", (client) => {
        const run = client.query.bind(client);
        async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
            // Revisions have no parameters, and may take as long as they need.
            const limit = values.length > 0 &&
                answerTimeoutMs && { query_timeout: answerTimeoutMs + SERVERS_HEAD_START_MS };
            const standsAlone = client.getTransactionStatus() === "I";
            try {
                return await run({ text, values, name: statementName(text, values.length), ...limit });
            } catch (error) {
                // pg would put the silent connection back in the pool, where the next query would wait behind this one.
                if (error instanceof Error && error.message === "Query read timeout") void client.end();
                if (!isOutdatedPlan(error)) throw error;
                statementNames.delete(text);
                if (standsAlone) return query(text, values);
                throw error;
            }
        }
        Object.assign(client, { query });
    });
    return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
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

/** A revision has changed the columns that a prepared statement answers with. */
export function isOutdatedPlan(error: unknown): boolean {
    return error instanceof Error && "routine" in error && error.routine === "RevalidateCachedQuery";
}

export function isLockTimeout(error: unknown): boolean {
    return error instanceof Error && "code" in error && error.code === "55P03";
}

export function violatedConstraint(error: unknown): string | undefined {
    return error instanceof Error && "constraint" in error ? String(error.constraint) : undefined;
}
