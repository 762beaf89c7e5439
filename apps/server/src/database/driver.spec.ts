import { CompiledQuery, sql } from "kysely";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { startTestServer } from "../testing/test-server";
import { aheadOfNext } from "./driver";
import { violatedConstraint } from "./errors";
import { prepared } from "./prepared";
import { runTransaction } from "./transactions";
import { compileWrite, deleting, inserting, together, updating } from "./writes";

let server;
beforeAll(async () => {
    server = await startTestServer();
    await sql`create table sea_notes (id int primary key, said_by text default 'nobody')`.execute(server.db);
});
beforeEach(() => sql`truncate sea_notes`.execute(server.db));
afterAll(() => server.close());

const note = (id) => aheadOfNext(CompiledQuery.raw("insert into sea_notes (id) values ($1)", [id]));
const notes = async (db = server.db) => (await sql`select * from sea_notes order by id`.execute(db)).rows;

test("a statement that waited for the next has run before it", async () => {
    const seen = await runTransaction(server.db, async (db) => {
        await db.executeQuery(note(1));
        const rows = await notes(db);
        await db.executeQuery(note(2));
        return rows;
    });
    expect([seen.length, (await notes()).length]).toEqual([1, 2]);
});

test("one that fails on its way with the commit fails the transaction with its own cause, and nothing is kept", async () => {
    const error = await runTransaction(server.db, async (db) => {
        for (const id of [1, 1, 2]) await db.executeQuery(note(id));
    }).catch((error) => error);
    expect(violatedConstraint(error)).toBe("sea_notes_pkey");
    expect(await notes()).toEqual([]);
});

test("a value that cannot be sent stops the commit behind it", async () => {
    const writing = runTransaction(server.db, async (db) => {
        for (const id of [1, { big: 1n }]) await db.executeQuery(note(id));
    });
    await expect(writing).rejects.toThrow("BigInt");
    expect(await notes()).toEqual([]);
});

test("a refusal undoes a statement that was still waiting", async () => {
    const refused = runTransaction(server.db, async (db) => {
        await db.executeQuery(note(1));
        throw new Error("refused");
    });
    await expect(refused).rejects.toThrow("refused");
    expect(await notes()).toEqual([]);
});

test("a prepared query takes each call's values, wherever they stand", async () => {
    const query = prepared(({ a, b }) => sql`select ${b}::text || ${"-"} || ${a}::text || ${b}::text as text`);
    const run = async (values) => (await server.db.executeQuery(query(values))).rows[0].text;
    expect([await run({ a: "1", b: "2" }), await run({ a: "$1", b: "'" })]).toEqual(["2-12", "'-$1'"]);
});

test("writes keep text as text, and leave a missing column to its default", async () => {
    const write = (...writes) => server.db.executeQuery(compileWrite(together(writes)));
    await write(inserting("seaNotes", [{ id: 1 }, { id: 2, saidBy: null }, { id: 3, saidBy: "Bia" }, { id: 4 }]));
    await write(updating("seaNotes", { id: 3 }, { id: undefined, saidBy: "'); --" }), deleting("seaNotes", { id: 4 }));
    expect(await notes()).toEqual([
        { id: 1, saidBy: "nobody" },
        { id: 2, saidBy: null },
        { id: 3, saidBy: "'); --" },
    ]);
});
