import pg from "pg";
import { pino } from "pino";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { ok } from "../../testing/api-client";
import { addVessel } from "../../testing/fixtures";
import { startTestServer, type TestServer } from "../../testing/test-server";
import { CatalogueMirror } from "./mirror";
import { select } from "./selection";

const DATE = "2027-03-20";

let server: TestServer;
let ownerId: string;
beforeAll(async () => {
    server = await startTestServer({ log: pino({ level: "silent" }) });
    ownerId = (await server.signUp()).user.id;
});
afterAll(() => server.close());

const add = async (city: string) => (await addVessel(server.db, ownerId, { city })).vesselId;
const freeIds = async (city: string) =>
    (await ok(server.visitor.get(`/vessels?city=${city}&date=${DATE}`))).items.map((item) => item.id);

/** A connection that the server knows nothing of, as another process's would be. */
async function outsider() {
    const client = new pg.Client({ connectionString: server.databaseUrl, lock_timeout: 5000 });
    await client.connect();
    onTestFinished(() => client.end());
    return client;
}
const block = (client: pg.Client, vesselId: string, date = DATE) =>
    client.query("insert into taken_dates values ($1, $2)", [vesselId, date]);

test("a transaction that began first and commits last is not missed", async () => {
    const [slowBoat, quickBoat] = [await add("ordem"), await add("ordem")];
    const [slow, quick] = [await outsider(), await outsider()];
    expect(await freeIds("ordem")).toHaveLength(2);

    await slow.query("begin; savepoint inner_work");
    await block(slow, slowBoat);
    await block(quick, quickBoat);
    expect(await freeIds("ordem")).toEqual([slowBoat]);

    await slow.query("commit");
    expect(await freeIds("ordem")).toEqual([]);
});

test("writers of one vessel's dates, itineraries and facts do not wait for each other, and a rollback leaves no trace", async () => {
    const id = await add("espera");
    const writers = [await outsider(), await outsider(), await outsider(), await outsider()];
    for (const writer of writers) await writer.query("begin");

    await block(writers[0], id);
    await block(writers[1], id, "2027-03-21");
    await writers[2].query("update itineraries set active = false where vessel_id = $1", [id]);
    await writers[3].query("update vessels set status = 'suspended' where id = $1", [id]);
    expect(await freeIds("espera")).toEqual([id]);

    for (const writer of writers) await writer.query("rollback");
    expect(await freeIds("espera")).toEqual([id]);
});

test("under many writers and searchers, each search shows the write that came before it", async () => {
    async function takeAndRelease(city: string) {
        const [id, writer] = [await add(city), await outsider()];
        for (let turn = 0; turn < 25; turn++) {
            await block(writer, id);
            expect(await freeIds(city)).toEqual([]);
            await writer.query("delete from taken_dates where vessel_id = $1", [id]);
            expect(await freeIds(city)).toEqual([id]);
        }
    }
    await Promise.all(Array.from({ length: 8 }, (_, n) => takeAndRelease(`corrida${n}`)));
});

test("a check that fails is made up for by the next", async () => {
    const [id, writer] = [await add("falha"), await outsider()];
    expect(await freeIds("falha")).toEqual([id]);

    await writer.query("update vessels set status = 'suspended' where id = $1", [id]);
    await writer.query("alter table marinas rename to marinas_away");
    expect((await server.visitor.get("/vessels")).status).toBe(500);
    await writer.query("alter table marinas_away rename to marinas");

    expect(await freeIds("falha")).toEqual([]);
});

test("a caller does not share a check that began before its write", async () => {
    const [id, writer, obstacle] = [await add("atraso"), await outsider(), await outsider()];
    const mirror = new CatalogueMirror(server.context);
    const countFree = async () => (await select(mirror, { city: "atraso", date: DATE })).matching({}).size();
    await mirror.catchUp();
    expect(await countFree()).toBe(1);

    // The first check learns of the new name, and is held up while it reads the vessel.
    await writer.query("update vessels set name = 'Novo' where id = $1", [id]);
    await obstacle.query("begin; lock table marinas");
    const underWay = mirror.catchUp();
    const waiters = "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'";
    await expect.poll(async () => (await writer.query(waiters)).rowCount, { timeout: 30_000 }).toBeGreaterThan(0);
    await block(writer, id);
    await Promise.all([underWay, mirror.catchUp(), obstacle.query("rollback")]);

    expect(await countFree()).toBe(0);
});

test("tables that are restored under a running server are read again", async () => {
    const [id, writer] = [await add("copia"), await outsider()];
    expect(await freeIds("copia")).toEqual([id]);

    // A restore makes the tables anew, and fills them before their triggers exist.
    await block(writer, id);
    await writer.query(`
        create table restored (like catalogue_changes including all);
        drop table catalogue_changes;
        alter table restored rename to catalogue_changes;
        alter table catalogue_changes rename constraint restored_pkey to catalogue_changes_pkey`);

    expect(await freeIds("copia")).toEqual([]);
});
