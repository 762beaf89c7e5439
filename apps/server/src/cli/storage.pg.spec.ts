import { pino } from "pino";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openPostgres, type Storage } from "../database/connection";
import { migrate } from "../database/migrate";
import { createTestDatabase } from "../testing/databases";
import { prepareDatabase } from "./storage";

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let processes: Storage[];

beforeEach(async () => {
    database = await createTestDatabase();
    processes = Array.from({ length: 8 }, () => openPostgres(database.url, pino({ level: "silent" })));
});
afterEach(() => Promise.all(processes.map(({ close }) => close())).then(database.drop));

test("when eight servers migrate an empty database together, one applies every revision and none fails", async () => {
    const applied = await Promise.all(processes.map(migrate));
    expect(applied.filter((revisions) => revisions.length > 0)).toHaveLength(1);
});

test("when real and sandbox servers start together, only one kind runs", async () => {
    const started = await Promise.allSettled(
        processes.map((storage, index) => {
            const purpose = index % 2 ? "real" : "sandbox";
            return prepareDatabase(storage, purpose).then(() => purpose);
        })
    );
    const running = started.filter(({ status }) => status === "fulfilled").map(({ value }) => value);
    expect(running).toEqual(Array(4).fill(running[0]));
});
