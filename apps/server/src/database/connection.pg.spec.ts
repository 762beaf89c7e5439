import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../testing/databases";
import { openPostgres } from "./connection";
import { migrate } from "./migrate";

async function impatientDatabase() {
    const { url, drop } = await createTestDatabase();
    const storage = openPostgres(url, pino({ level: "silent" }), 200);
    const { db, close } = storage;
    onTestFinished(() => close().then(drop));
    return { storage, db, backend: async () => (await sql`select pg_backend_pid() as pid`.execute(db)).rows[0].pid };
}

test("PostgreSQL itself ends a slow statement, so that no abandoned one keeps running", async () => {
    const { db } = await impatientDatabase();
    await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toThrow("statement timeout");
});

test("a connection that stays silent is given up, and the next statement gets another", async () => {
    const { db, backend } = await impatientDatabase();
    await sql`set statement_timeout = 0`.execute(db);
    const first = await backend();
    await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toThrow("did not answer");
    expect(await backend()).not.toBe(first);
});

test("revisions wait past both limits for another process's", async () => {
    const { storage, db } = await impatientDatabase();
    await migrate(storage);
    const other = await storage.pool.connect();
    await other.query("begin; lock table kysely_migration");
    const migrating = migrate(storage);
    await setTimeout(1500);
    await other.query("commit");
    other.release();

    expect(await migrating).toEqual([]);
    await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toThrow("statement timeout");
});
