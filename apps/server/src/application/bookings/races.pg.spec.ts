import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { apiClient, signUp } from "../../testing/api-client";
import { addVessel, book, bookAsGroup, openAttempt, orderFor, pay, setClock, settle } from "../../testing/fixtures";
import { listenTo } from "../../testing/live-events";
import { openSharedDatabase } from "../../testing/shared-database";
import { START } from "../../testing/test-server";

const DATE = "2027-03-20";
const ROUNDS = 15;
const sum = (items) => items.reduce((total, item) => total + item.amountCents, 0);
const statusesOf = async (answers) => (await Promise.all(answers)).map((answer) => answer.status).sort();

function setUpTwoProcesses(env) {
    const pair = {};
    beforeAll(async () => {
        pair.database = await openSharedDatabase();
        pair.processes = [await pair.database.startStandIn(env), await pair.database.startStandIn(env)];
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
        return { a, b, urls, token, reload, boat: await addVessel(pair.database.db, user.id) };
    };
    return pair;
}

async function paidTrip({ a, boat }, date = DATE) {
    const booking = await book(a, boat, date);
    await pay(a, booking.paymentUrl);
    return booking;
}

const RACES = {
    async "the last two shares, paid at once, confirm the trip"({ a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        const [first, second] = [
            await openAttempt(a, booking.shares[0].linkUrl),
            await openAttempt(b, booking.shares[1].linkUrl),
        ];
        await Promise.all([settle(a, first), settle(b, second)]);
        expect((await reload(booking)).status).toBe("confirmed");
    },

    async "the last payment against expiry confirms the trip or refunds everyone"({ a, b, boat, reload }, round) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        await pay(a, booking.shares[0].linkUrl);
        const last = await openAttempt(a, booking.shares[1].linkUrl);
        // Only the second process has reached the deadline. Each round lets it get a little further ahead.
        const paying = new Promise((resolve) => setTimeout(resolve, round * 3)).then(() => settle(a, last));
        await Promise.all([paying, setClock(b, booking.groupDeadline)]);

        const { status, refunds, history } = await reload(booking);
        expect([
            ["confirmed", 0],
            ["expired", 220_000],
        ]).toContainEqual([status, sum(refunds)]);
        expect(history.filter(({ kind }) => kind === "confirmed" || kind === "expired")).toHaveLength(1);
    },

    async "a payment against cancellation is refunded in full"({ a, b, boat, reload }, round) {
        const booking = await book(a, boat, DATE);
        const attempt = await openAttempt(a, booking.paymentUrl);
        const cancelling = new Promise((resolve) => setTimeout(resolve, round)).then(() =>
            b.post(`/bookings/${booking.id}/cancel`)
        );
        await Promise.all([settle(a, attempt), cancelling]);
        const { status, refunds } = await reload(booking);
        expect([status, sum(refunds)]).toEqual(["cancelled", 220_000]);
    },

    async "two cancellations refund once"(scene) {
        const booking = await paidTrip(scene);
        expect(await statusesOf([scene.a, scene.b].map((side) => side.post(`/bookings/${booking.id}/cancel`)))).toEqual(
            [200, 409]
        );
        expect((await scene.reload(booking)).refunds).toMatchObject([{ amountCents: 220_000 }]);
    },

    async "two bookings cannot swap dates, and only one gets a free date that both want"(scene) {
        const [first, second] = [await paidTrip(scene), await paidTrip(scene, "2027-03-21")];
        const move = (side, booking, date) => side.post(`/bookings/${booking.id}/change-date`, { date });
        expect(await statusesOf([move(scene.a, first, second.date), move(scene.b, second, first.date)])).toEqual([
            409, 409,
        ]);
        expect(await statusesOf([move(scene.a, first, "2027-03-22"), move(scene.b, second, "2027-03-22")])).toEqual([
            200, 409,
        ]);
    },

    async "one account's simultaneous bookings stop at three holds"({ a, b, boat }) {
        const orders = [1, 2, 3, 4, 5, 6].map((day) =>
            [a, b][day % 2].post("/bookings", orderFor(boat, `2027-04-0${day}`))
        );
        expect(await statusesOf(orders)).toEqual([201, 201, 201, 409, 409, 409]);
    },
};

async function expectOneOfFiftyToGetTheDate({ urls, boat }) {
    const renters = await Promise.all(Array.from({ length: 50 }, (_, index) => signUp(urls[index % 2])));
    expect(await statusesOf(renters.map((renter) => renter.post("/bookings", orderFor(boat, DATE))))).toEqual([
        201,
        ...Array(49).fill(409),
    ]);
}

async function expectEveryRoundToHold(pair, race) {
    for (let round = 0; round < ROUNDS; round++) await race(await pair.newScene(), round);
}

describe("across two processes", () => {
    const pair = setUpTwoProcesses({});

    test("50 simultaneous bookings of one date give one 201 and 49 409s", async () => {
        await expectOneOfFiftyToGetTheDate(await pair.newScene());
    });

    test.each(Object.entries(RACES))("%s", (_name, race) => expectEveryRoundToHold(pair, race));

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
    });
    const brokenExpectation = { name: "AssertionError" };

    test("50 simultaneous bookings of one date give one 201 and 49 409s", async () => {
        await expect(expectOneOfFiftyToGetTheDate(await pair.newScene())).rejects.toMatchObject(brokenExpectation);
    });

    test.each(Object.entries(RACES))("%s", async (_name, race) => {
        await expect(expectEveryRoundToHold(pair, race)).rejects.toMatchObject(brokenExpectation);
    });
});
