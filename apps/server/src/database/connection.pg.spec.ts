import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../testing/databases";
import { openPostgres } from "./connection";

test("a connection that stays silent is given up, and the next statement gets another", async () => {
    const { url, drop } = await createTestDatabase();
    const { db, close } = openPostgres(url, pino({ level: "silent" }), 200);
    onTestFinished(() => close().then(drop));
    const backend = async () => (await sql`select pg_backend_pid() as pid`.execute(db)).rows[0].pid;

    const first = await backend();
    await expect(sql`select pg_sleep(${600})`.execute(db)).rejects.toThrow("timeout");
    expect(await backend()).not.toBe(first);
});
