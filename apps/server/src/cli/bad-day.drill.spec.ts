import { exec } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { addDays, dateOf } from "@boat-rental/core";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { apiClient, ok, PASSWORD, signUp } from "../testing/api-client";
import { addVessel, book, bookAsGroup, openAttempt } from "../testing/fixtures";
import { listenTo } from "../testing/live-events";
import { startProductionSite } from "../testing/production-site";

const PATIENTLY = { timeout: 40_000, interval: 200 };
let site, visitor, boat;
let daysAhead = 10;

const nextDate = () => addDays(dateOf(Date.now()), daysAhead++);
const pathOf = (url) => new URL(url).pathname;

beforeAll(async () => {
    site = await startProductionSite();
    visitor = apiClient(site.nginx.url);
    const owner = await signUp(site.nginx.url);
    boat = await addVessel(site.db, owner.user.id, { vessel: { capacity: 20 } });
});
afterAll(() => site.close());

test("live events cross processes again after each restart of PostgreSQL", { timeout: 240_000 }, async () => {
    const restart = process.env.RESTART_POSTGRES;
    if (!restart) throw new Error("Set RESTART_POSTGRES to a shell command that restarts the test server.");
    const renter = await signUp(site.servers[0].url);
    const listeners = await Promise.all([
        ...site.servers.map(({ url }) => listenTo(url, renter.token)),
        listenTo(site.nginx.url, renter.token, { ca: site.nginx.ca }),
    ]);
    onTestFinished(() => listeners.forEach(({ socket }) => socket.close()));
    const listening = async () =>
        (
            await sql`select from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket%'`.execute(
                site.db
            )
        ).rows;

    for (let round = 1; round <= 2; round++) {
        await promisify(exec)(restart);
        await expect.poll(listening, PATIENTLY).toHaveLength(2);
        const { id } = await book(renter, boat, nextDate());
        await ok(renter.post(`/bookings/${id}/cancel`));
        for (const { events } of listeners) {
            await expect
                .poll(() => events, PATIENTLY)
                .toContainEqual({ event: "booking:cancelled", bookingId: id, status: "cancelled" });
        }
    }
});

test("a booking that is left locked makes only its own friends wait", async () => {
    const renter = await signUp(site.nginx.url);
    const { id, shares } = await bookAsGroup(
        renter,
        boat,
        nextDate(),
        Array.from({ length: 20 }, (_, n) => `Nº ${n}`)
    );
    // All on one process, whose pool is smaller than the group.
    const onFirst = apiClient(site.servers[0].url, renter.token);

    await site.db.transaction().execute(async (db) => {
        await db.selectFrom("bookings").select("id").where("id", "=", id).forUpdate().execute();
        let answered = 0;
        const taps = shares.map(({ linkUrl }) =>
            onFirst.post(`${pathOf(linkUrl)}/attempts`, { method: "pix" }).finally(() => answered++)
        );
        await sleep(500);
        await openAttempt(onFirst, (await book(onFirst, boat, nextDate())).paymentUrl);
        expect((await onFirst.get(pathOf(shares[0].linkUrl))).status).toBe(200);
        expect(answered).toBe(0);

        expect((await Promise.all(taps)).map(({ status, body }) => `${status} ${body.code}`)).toEqual(
            Array(20).fill("503 busy")
        );
        expect((await sql`select from pg_locks where not granted`.execute(db)).rows).toEqual([]);
    });
    await openAttempt(onFirst, shares[0].linkUrl);
});

test("running servers survive a revision that changes what their statements answer with", async () => {
    const renter = await signUp(site.nginx.url);
    async function useEachServer() {
        for (const { url } of site.servers) {
            const { token } = await ok(
                apiClient(url).post("/auth/login", { email: renter.user.email, password: PASSWORD })
            );
            const client = apiClient(url, token);
            const { id } = await book(client, boat, nextDate());
            expect((await client.post(`/bookings/${id}/cancel`)).status).toBe(200);
        }
    }
    await useEachServer();
    await sql`
        alter table users add column later text, alter column password_hash type varchar(999);
        alter table bookings add column later text, alter column party_size type bigint`.execute(site.db);
    await useEachServer();
});

test("restarting the processes in turn loses no request, and no log holds a secret", { timeout: 240_000 }, async () => {
    const renter = await signUp(site.nginx.url);
    const { shares } = await bookAsGroup(renter, boat, nextDate());
    const link = pathOf(shares[1].linkUrl);
    const statuses = new Set();
    const restarts = { done: false };

    async function keepAsking(ask) {
        for (let count = 0; !restarts.done && count < 5000; count++) {
            // Each comes from another person, so that no rate limit answers.
            statuses.add((await ask({ "x-forwarded-for": `198.51.100.${count % 250}` })).status);
            await sleep(40);
        }
    }
    const asking = Promise.all([
        keepAsking((headers) => visitor.send("GET", link, undefined, headers)),
        keepAsking((headers) => visitor.post(`${link}/attempts`, { method: "pix" }, headers)),
        keepAsking((headers) => renter.send("GET", "/bookings", undefined, headers)),
    ]);
    const exitCodes = [await site.restart(0), await site.restart(1), await site.restart(0)];
    restarts.done = true;
    await asking;
    expect(exitCodes).toEqual([0, 0, 0]);
    expect(statuses).toEqual(new Set([200, 201]));

    expect((await apiClient(site.nginx.plainUrl).get(link)).status).toBe(301);
    const logs = await site.logs();
    expect(logs).toContain("502, 200");
    for (const secret of [link.split("/").at(-1), renter.token, renter.user.email]) expect(logs).not.toContain(secret);
});

test("a process that is told to stop refuses new connections while it finishes a request", async () => {
    const renter = await signUp(site.nginx.url);
    const { id, paymentUrl } = await book(renter, boat, nextDate());
    const server = site.servers[0];
    let tap, restarted;
    await site.db.transaction().execute(async (db) => {
        await db.selectFrom("bookings").select("id").where("id", "=", id).forUpdate().execute();
        tap = apiClient(server.url).post(`${pathOf(paymentUrl)}/attempts`, { method: "pix" });
        const waiting = async () => (await sql`select from pg_locks where not granted`.execute(db)).rows;
        await expect.poll(waiting, { ...PATIENTLY, interval: 20 }).not.toEqual([]);
        restarted = site.restart(0);
        await expect
            .poll(() => fetch(`${server.url}/health`).catch(({ cause }) => cause.code), PATIENTLY)
            .toBe("ECONNREFUSED");
    });
    expect([(await tap).status, await restarted]).toEqual([201, 0]);
});

test("metrics are served on their own port alone", async () => {
    expect((await visitor.get("/metrics")).status).toBe(404);
    expect(await ok(apiClient(site.metricsUrls[0]).get(""))).toContain(
        'boat_rental_pool_connections{state="waiting"} 0'
    );
});
