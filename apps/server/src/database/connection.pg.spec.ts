import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../testing/databases";
import { openPostgres } from "./connection";
import { timed } from "./driver";

async function impatientDatabase() {
    const { url, drop } = await createTestDatabase();
    const { db, close } = openPostgres(url, pino({ level: "silent" }), 200);
    onTestFinished(() => close().then(drop));
    return { db, backend: async () => (await sql`select pg_backend_pid() as pid`.execute(db)).rows[0].pid };
}

test("PostgreSQL itself ends a slow statement, so that no abandoned one keeps running", async () => {
    const { db } = await impatientDatabase();
    await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toThrow("statement timeout");
});

test("a connection that stays silent is given up, and the next statement gets another", async () => {
    const { db, backend } = await impatientDatabase();
    await sql`set statement_timeout = 0`.execute(db);
    const first = await backend();
    await expect(sql`select pg_sleep(${600})`.execute(db)).rejects.toThrow("did not answer");
    expect(await backend()).not.toBe(first);
});

test("so is one that stays silent at a timed statement without parameters, as a commit is", async () => {
    const { db } = await impatientDatabase();
    await sql`set statement_timeout = 0`.execute(db);
    await expect(db.executeQuery(timed("select pg_sleep(600)"))).rejects.toThrow("did not answer");
});
