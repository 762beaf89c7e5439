import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { apiClient, ok, signUp } from "../../testing/api-client";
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

    /** One renter, signed in at both processes, and a new boat whose owner uses the second. */
    pair.newScene = async () => {
        const urls = pair.processes.map((process) => process.url);
        await Promise.all(urls.map((url) => setClock(apiClient(url), START)));
        const { token } = await signUp(urls[0]);
        const [a, b] = urls.map((url) => apiClient(url, token));
        const reload = async (booking) => (await a.get(`/bookings/${booking.id}`)).body;
        // Signing up is slow, so the rounds share one crowd.
        const crowd = () =>
            (pair.crowd ??= Promise.all(Array.from({ length: 50 }, (_, index) => signUp(urls[index % 2]))));
        const owner = await (pair.owner ??= signUp(urls[1]));
        return { a, b, urls, crowd, token, reload, owner, boat: await addVessel(pair.database.db, owner.user.id) };
    };
    return pair;
}

async function paidTrip({ a, boat }, date = DATE) {
    const booking = await book(a, boat, date);
    await pay(a, booking.paymentUrl);
    return booking;
}

const changeGroup = (side, booking, shares) =>
    side.send("PUT", `/bookings/${booking.id}/group`, { shares: shares.map(({ id }) => ({ id })), partySize: 8 });
const postpone = (owner, booking) => owner.post(`/bookings/${booking.id}/postpone`, { reason: "weather" });

/** The sweep passes over a booking that the other process has locked, even for its own background work. */
async function onceSwept({ b, reload }, booking) {
    for (let turn = 0; turn < 50 && (await reload(booking)).status === "pending_payment"; turn++) {
        await setClock(b, booking.groupDeadline).then(() => sleep(turn * 10));
    }
    return reload(booking);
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

    async "a share paid as its group expires is refunded"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE);
        const attempt = await openAttempt(a, booking.shares[1].linkUrl);
        // Only the second process reaches the deadline.
        await race(
            () => settle(a, attempt),
            () => setClock(b, booking.groupDeadline)
        );
        const { status, refunds } = await onceSwept({ b, reload }, booking);
        expect([status, sum(refunds)]).toEqual(["expired", 73_333]);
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

    async "a chargeback against cancellation returns the money once"(race, scene) {
        const { id, payments } = await scene.reload(await paidTrip(scene));
        await race(
            () => scene.a.post(`/stand-in/payments/${payments[0].id}/reversal`, { amountCents: 20_000 }),
            () => scene.b.post(`/bookings/${id}/cancel`)
        );
        await setClock(scene.b, START);
        const { status, refunds } = await scene.reload({ id });
        expect([status, sum(refunds)]).toEqual(["cancelled", 220_000]);
        expect(refunds.filter((refund) => refund.status === "manual")).toEqual([]);
    },

    async "a share that is paid as it is removed gets all of it back"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE);
        const [ana, bia, caio] = booking.shares;
        const attempt = await openAttempt(a, caio.linkUrl);
        await race(
            () => settle(a, attempt),
            () => changeGroup(b, booking, [ana, bia])
        );
        const { shares, paidCents, refunds } = await reload(booking);
        expect([shares.length, paidCents, sum(refunds)]).toEqual([2, 0, 73_333]);
    },

    async "a friend added as the last share is paid is refused, or makes that share cheaper"(
        race,
        { a, b, boat, reload }
    ) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        await pay(a, booking.shares[0].linkUrl);
        const last = await openAttempt(a, booking.shares[1].linkUrl);
        const [, change] = await race(
            () => settle(a, last),
            () => changeGroup(b, booking, [...booking.shares, {}])
        );
        const { status, shares, refunds } = await reload(booking);
        expect([
            [409, "confirmed", [110_000, 110_000], 0],
            [200, "pending_payment", [73_334, 73_333, 0], 73_333],
        ]).toContainEqual([change.status, status, shares.map(({ paidCents }) => paidCents), sum(refunds)]);
    },

    async "a change of group against the deadline refunds each cent once"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        await pay(a, booking.shares[0].linkUrl);
        const [change] = await race(
            () => changeGroup(a, booking, [...booking.shares, {}, {}]),
            () => setClock(b, booking.groupDeadline)
        );
        const { status, shares, refunds } = await onceSwept({ b, reload }, booking);
        expect([
            [200, "expired", 4, 110_000],
            [409, "expired", 2, 110_000],
        ]).toContainEqual([change.status, status, shares.length, sum(refunds)]);
    },

    async "of two changes to one list, the later is refused"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE);
        const [ana, bia, caio] = booking.shares;
        const changes = await race(
            () => changeGroup(a, booking, [ana, bia]),
            () => changeGroup(b, booking, [ana, caio])
        );
        expect([statusesOf(changes), sum((await reload(booking)).shares)]).toEqual([[200, 409], 220_000]);
    },

    async "a share paid by its friend and by someone who pays for several counts once"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE);
        const [, bia, caio] = booking.shares;
        const forBoth = { method: "pix", shareIds: [bia.id, caio.id] };
        const { paymentId } = await ok(a.post(`${new URL(booking.groupUrl).pathname}/attempts`, forBoth));
        const own = await openAttempt(b, caio.linkUrl);
        await race(
            () => settle(a, paymentId),
            () => settle(b, own)
        );
        const { shares, refunds } = await reload(booking);
        expect([shares.map(({ paidCents }) => paidCents), sum(refunds)]).toEqual([[0, 73_333, 73_333], 73_333]);
    },

    async "a cancellation against postponing refunds half and ends it, or refunds all"(race, scene) {
        const booking = await paidTrip(scene, "2027-03-06");
        const [cancelling, postponing] = await race(
            () => scene.a.post(`/bookings/${booking.id}/cancel`),
            () => postpone(scene.owner, booking)
        );
        const { status, refunds } = await scene.reload(booking);
        expect([
            [200, 409, "cancelled", 110_000],
            [200, 200, "cancelled", 220_000],
        ]).toContainEqual([cancelling.status, postponing.status, status, sum(refunds)]);
    },

    async "a new date against the end of a postponement keeps the trip or refunds it"(race, scene) {
        const booking = await paidTrip(scene);
        await ok(postpone(scene.owner, booking));
        const { postponedUntil } = await scene.reload(booking);
        const [move] = await race(
            () => scene.a.post(`/bookings/${booking.id}/change-date`, { date: "2027-04-10" }),
            () => setClock(scene.b, postponedUntil)
        );
        const { status, refunds } = await scene.reload(booking);
        expect([
            [200, "confirmed", 0],
            [409, "cancelled", 220_000],
        ]).toContainEqual([move.status, status, sum(refunds)]);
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

/** The database's own constraints refuse the second writer, so these hold without the locks too. */
const GUARDED_TWICE = {
    async "the last payment, heard of twice at the deadline, confirms the trip once"(race, { a, b, boat, reload }) {
        const booking = await bookAsGroup(a, boat, DATE, ["Ana", "Bia"]);
        await pay(a, booking.shares[0].linkUrl);
        const last = await openAttempt(a, booking.shares[1].linkUrl);
        await settle(a, last, "succeeded", 0);
        // Its callback comes to the first process, while the second reaches the deadline and asks the gateway.
        await race(
            () => settle(a, last),
            () => setClock(b, booking.groupDeadline)
        );

        const { status, refunds, history } = await reload(booking);
        expect([status, sum(refunds)]).toEqual(["confirmed", 0]);
        expect(history.filter(({ kind }) => kind === "confirmed")).toHaveLength(1);
    },
};

describe("across two processes", () => {
    const pair = setUpTwoProcesses({});

    test.each(Object.entries({ ...RACES, ...GUARDED_TWICE }))("%s", async (_name, play) => {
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
