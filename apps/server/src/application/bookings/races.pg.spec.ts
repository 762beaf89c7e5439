import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { apiClient, signUp } from "../../testing/api-client";
import { addVessel, book, bookAsGroup, openAttempt, orderFor, pay, setClock, settle } from "../../testing/fixtures";
import { listenTo } from "../../testing/live-events";
import { RACE_LOST, widenRaces } from "../../testing/races";
import { openSharedDatabase } from "../../testing/shared-database";
import { START } from "../../testing/test-server";

const DATE = "2027-03-20";
const sum = (items) => items.reduce((total, item) => total + item.amountCents, 0);
const statusesOf = (answers) => answers.map((answer) => answer.status).sort();

function setUpTwoProcesses(env) {
    const pair = {};
    beforeAll(async () => {
        pair.database = await openSharedDatabase();
        pair.processes = [await pair.database.startStandIn(env), await pair.database.startStandIn(env)];
        Object.assign(pair, await widenRaces(pair.database.db));
    });
    afterAll(async () => {
        await Promise.all(pair.processes.map((process) => process.stop()));
        await pair.database.close();
    });

    /** One renter, signed in at both processes, and a new boat. */
    pair.newScene = async () => {
        const urls = pair.processes.map((process) => process.url);
        await Promise.all(urls.map((url) => setClock(apiClient(url), START)));
        const { token, user } = await signUp(urls[0]);
        const [a, b] = urls.map((url) => apiClient(url, token));
        const reload = async (booking) => (await a.get(`/bookings/${booking.id}`)).body;
        // Signing up is slow, so the rounds share one crowd.
        const crowd = () =>
            (pair.crowd ??= Promise.all(Array.from({ length: 50 }, (_, index) => signUp(urls[index % 2]))));
        return { a, b, urls, crowd, token, reload, boat: await addVessel(pair.database.db, user.id) };
    };
    return pair;
}

async function paidTrip({ a, boat }, date = DATE) {
    const booking = await book(a, boat, date);
    await pay(a, booking.paymentUrl);
    return booking;
}

const RACES = {
    async "the last two shares, paid at once, confirm the trip"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        const first = await openAttempt(a, booking.shares[0].linkUrl);
        const second = await openAttempt(b, booking.shares[1].linkUrl);
        await race(
            () => settle(a, first),
            () => settle(b, second)
        );
        expect((await reload(booking)).status).toBe("confirmed");
    },

    async "the last payment against expiry confirms the trip or refunds everyone"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        await pay(a, booking.shares[0].linkUrl);
        const last = await openAttempt(a, booking.shares[1].linkUrl);
        // Only the second process reaches the deadline.
        await race(
            () => settle(a, last),
            () => setClock(b, booking.groupDeadline)
        );

        const { status, refunds, history } = await reload(booking);
        expect([
            ["confirmed", 0],
            ["expired", 220_000],
        ]).toContainEqual([status, sum(refunds)]);
        expect(history.filter(({ kind }) => kind === "confirmed" || kind === "expired")).toHaveLength(1);
    },

    async "a payment against cancellation is refunded in full"(race, { a, b, boat, reload }) {
        const booking = await book(a, boat, DATE);
        const attempt = await openAttempt(a, booking.paymentUrl);
        await race(
            () => settle(a, attempt),
            () => b.post(`/bookings/${booking.id}/cancel`)
        );
        const { status, refunds } = await reload(booking);
        expect([status, sum(refunds)]).toEqual(["cancelled", 220_000]);
    },

    async "two cancellations refund once"(race, scene) {
        const booking = await paidTrip(scene);
        const cancelAt = (side) => () => side.post(`/bookings/${booking.id}/cancel`);
        expect(statusesOf(await race(cancelAt(scene.a), cancelAt(scene.b)))).toEqual([200, 409]);
        expect((await scene.reload(booking)).refunds).toMatchObject([{ amountCents: 220_000 }]);
    },

    async "two bookings cannot swap dates, and only one gets a free date that both want"(race, scene) {
        const [first, second] = [await paidTrip(scene), await paidTrip(scene, "2027-03-21")];
        const move = (side, booking, date) => () => side.post(`/bookings/${booking.id}/change-date`, { date });
        const moveBoth = async (one, other) =>
            statusesOf(await race(move(scene.a, first, one), move(scene.b, second, other)));
        expect(await moveBoth(second.date, first.date)).toEqual([409, 409]);
        expect(await moveBoth("2027-03-22", "2027-03-22")).toEqual([200, 409]);
    },

    async "one account's simultaneous bookings stop at three holds"(race, { a, b, boat }) {
        const order = (day) => () => [a, b][day % 2].post("/bookings", orderFor(boat, `2027-04-0${day}`));
        expect(statusesOf(await race(...[1, 2, 3, 4, 5, 6].map(order)))).toEqual([201, 201, 201, 409, 409, 409]);
    },

    async "50 simultaneous bookings of one date give one 201 and 49 409s"(race, { crowd, boat }) {
        const orders = (await crowd()).map((renter) => () => renter.post("/bookings", orderFor(boat, DATE)));
        expect(statusesOf(await race(...orders))).toEqual([201, ...Array(49).fill(409)]);
    },
};

describe("across two processes", () => {
    const pair = setUpTwoProcesses({});

    test.each(Object.entries(RACES))("%s", async (_name, play) => {
        await expect(pair.inEveryRound(async (race) => play(race, await pair.newScene()))).resolves.toBeUndefined();
    });

    test("an event raised in one reaches a socket on the other", async () => {
        const scene = await pair.newScene();
        const listener = await listenTo(scene.urls[1], scene.token);
        onTestFinished(() => void listener.socket.close());
        const { id } = await paidTrip(scene);
        await expect
            .poll(() => listener.events, { timeout: 10_000 })
            .toEqual([{ event: "booking:confirmed", bookingId: id, status: "confirmed" }]);
    });

    test("the audit finds no difference afterwards", async () => {
        expect(await pair.database.audit()).toMatchObject({ code: 0 });
    });
});

describe("with the locks taken away, this no longer holds:", () => {
    const pair = setUpTwoProcesses({
        NODE_OPTIONS: `--import tsx --import ${new URL("../../testing/without-locks.ts", import.meta.url)}`,
        WITHOUT_LOCKS: "true",
    });

    test.each(Object.entries(RACES))("%s", async (_name, play) => {
        await expect(pair.inManyRounds(async (race) => play(race, await pair.newScene()))).rejects.toMatchObject(
            RACE_LOST
        );
    });
});
