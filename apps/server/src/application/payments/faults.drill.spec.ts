import { exec } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { addDays, dateOf, DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { apiClient, signUp } from "../../testing/api-client";
import { addVessel, orderFor, setClock } from "../../testing/fixtures";
import { openSharedDatabase } from "../../testing/shared-database";

const KILLS = 50;
const RENTERS = 6;

/** Sends a request again until the server gives a real answer, as a person pressing Retry would. */
function persistent(client) {
    return async (path, body?, headers?) => {
        for (let tries = 0; tries < 1200; tries++) {
            const answer = await client.post(path, body, headers).catch(() => undefined);
            if (answer && answer.status < 500) return answer.body;
            await sleep(50);
        }
        throw new Error(`${path} was never answered`);
    };
}

/** Books as a group, pays one share twice and loses a callback, and cancels two trips in three. */
async function takeTrip(post, boat, number) {
    const order = orderFor(boat, addDays(dateOf(Date.now()), 10 + (number % 500)), { paymentMode: "group" });
    const { id } = await post("/bookings", order, { "idempotency-key": `trip-${number}` });
    // Lost callbacks can leave a renter at the limit of unpaid holds until polling catches up.
    if (!id) return sleep(100);
    const { shares } = await post(`/bookings/${id}/group`, { shares: [{}, {}] });
    const attempts = [];
    for (const [share, method] of [
        [0, "pix"],
        [0, "card"],
        [1, "pix"],
    ])
        attempts.push(await post(`${shares[share].linkUrl}/attempts`, { method }));
    for (const [index, { paymentId }] of attempts.entries()) {
        await post(`/stand-in/payments/${paymentId}`, { outcome: "succeeded", callbacks: (number + index) % 3 });
    }
    if (number % 3 !== 1) await post(`/bookings/${id}/cancel`);
    return id;
}

/** The server has to come back by itself. */
async function expectRecoveryFrom(command, url) {
    await promisify(exec)(command);
    await expect.poll(async () => (await apiClient(url).get("/health")).status, { timeout: 60_000 }).toBe(200);
}

test(
    `the books balance after ${KILLS} kills and a PostgreSQL restart under load`,
    { timeout: 20 * 60_000 },
    async () => {
        const restartPostgres = process.env.RESTART_POSTGRES;
        if (!restartPostgres)
            throw new Error("Set RESTART_POSTGRES to a command that restarts the server in TEST_DATABASE_URL.");
        const database = await openSharedDatabase();
        let server = await database.startStandIn();
        const load = { running: true, acknowledged: [] };
        onTestFinished(async () => {
            load.running = false;
            await server.stop("SIGKILL");
            await database.close();
        });

        async function keepBooking(renter, boat) {
            for (let number = 0; load.running; number++)
                load.acknowledged.push(await takeTrip(persistent(renter), boat, number));
        }
        const renters = await Promise.all(Array.from({ length: RENTERS }, () => signUp(server.url)));
        const boats = await Promise.all(renters.map((renter) => addVessel(database.db, renter.user.id)));
        const loops = renters.map((renter, index) => keepBooking(renter, boats[index]));

        for (let kill = 1; kill <= KILLS; kill++) {
            await sleep(150 + ((kill * 137) % 400));
            if (kill === KILLS / 2) await expectRecoveryFrom(restartPostgres, server.url);
            await server.stop("SIGKILL");
            server = await database.startStandIn({ PORT: server.port });
        }
        load.running = false;
        await Promise.all(loops);
        await setClock(apiClient(server.url), Date.now() + 3 * DAY_MS);

        const audit = await database.audit();
        console.log(audit.output);
        expect(audit.code).toBe(0);

        const { rows } = await sql`
        select (select count(*) from bookings) as bookings,
            (select count(*) from refunds) as owed,
            (select count(*) from refunds where status = 'succeeded') as returned,
            (select count(*) from database_origins where lost_until is not null) as restores,
            (select count(*) from sandbox_refunds) as made`.execute(database.db);
        const [{ bookings, owed, returned, made, restores }] = rows;
        console.log(`${bookings} bookings, ${owed} refunds`);
        expect(bookings).toBe(load.acknowledged.filter(Boolean).length);
        expect(owed).toBeGreaterThan(KILLS);
        expect([returned, made]).toEqual([owed, owed]);
        expect(restores, "a crash is no restore").toBe(0);
    }
);
