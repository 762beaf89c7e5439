import { HOUR_MS, instantOf, MINUTE_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { afterEach, describe, expect, test, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, bookAsGroup, openAttempt, orderFor, pay, setClock, settle } from "../../testing/fixtures";
import { setGatewayDown } from "../../testing/gateway-controls";
import { START } from "../../testing/test-server";
import { expireHolds } from "../bookings/sweeps";
import { checkHolds } from "./holds";

const scene = setUpBookingScene();
const gateway = () => scene.server.context.gateways[0];
const outage = (down) => setGatewayDown(scene.renter, down);
const afterDeadline = (booking, ms = 0) => setClock(scene.renter, Date.parse(booking.holdUntil) + ms);
const CHECKING = { status: "pending_payment", standing: { stage: "checking", can: { pay: false } }, refunds: [] };
afterEach(() => outage(false));

async function expectDateKept(date = TRIP_DATE) {
    const rival = await scene.server.signUp();
    expect((await rival.post("/bookings", orderFor(scene.boat, date))).body.code).toBe("date_taken");
    const { dates } = await ok(rival.get(`/vessels/${scene.boat.vesselId}/free-dates?from=${date}&to=${date}`));
    expect(dates).toEqual([]);
}

async function groupWithLastShareOpen() {
    const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
    for (const share of booking.shares.slice(0, 2)) await pay(scene.renter, share.linkUrl);
    return { booking, last: await openAttempt(scene.renter, booking.shares[2].linkUrl) };
}

async function underReview(date = TRIP_DATE) {
    const booking = await book(scene.renter, scene.boat, date);
    const card = await openAttempt(scene.renter, booking.paymentUrl, "card");
    await settle(scene.renter, card, "pending");
    return { booking, card };
}

describe("a gateway that does not answer at the deadline", () => {
    test("leaves a group checking, and confirmed once it says that the last friend paid in time", async () => {
        const { booking, last } = await groupWithLastShareOpen();
        await afterDeadline(booking, -16_000);
        await outage(true);
        await settle(scene.renter, last);
        await afterDeadline(booking, MINUTE_MS);

        const checking = await scene.reload(booking);
        expect(checking).toMatchObject(CHECKING);
        expect(checking.shares.map((share) => share.stage)).toEqual(["paid", "paid", "checking"]);
        expect(Date.parse(checking.standing.checkingUntil) - Date.parse(booking.holdUntil)).toBe(6 * HOUR_MS);
        await expectDateKept();

        await outage(false);
        expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", refunds: [] });
    });

    test("lets it expire once it says that nobody paid", async () => {
        const { booking } = await groupWithLastShareOpen();
        await outage(true);
        await afterDeadline(booking);
        await outage(false);
        expect(await scene.reload(booking)).toMatchObject({ status: "expired", standing: { returnedCents: 146_667 } });
    });

    test("keeps the date for six hours, and money heard of later is returned as that", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        const pix = await openAttempt(scene.renter, booking.paymentUrl);
        await outage(true);
        await settle(scene.renter, pix);
        await afterDeadline(booking, 6 * HOUR_MS - 1);
        expect(await scene.reload(booking)).toMatchObject(CHECKING);
        await scene.wait(1);
        expect((await scene.reload(booking)).status).toBe("expired");

        await outage(false);
        expect(await scene.reload(booking)).toMatchObject({
            status: "expired",
            payments: [{ status: "refunded", surplusReason: "heard_late" }],
            standing: { payStage: "refunded", receivedCents: 220_000, returnedCents: 220_000 },
        });
    });

    test("delays no hold that the missing answers could not complete", async () => {
        const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        // Two attempts on one share count once.
        for (const [share, method] of [
            [0, "pix"],
            [1, "pix"],
            [1, "card"],
        ])
            await openAttempt(scene.renter, booking.shares[share].linkUrl, method);
        await outage(true);
        await afterDeadline(booking);
        expect((await scene.reload(booking)).status).toBe("expired");
    });
});

test("a write of ours that fails at the deadline expires nothing", async () => {
    const { db } = scene.server;
    const { booking, last } = await groupWithLastShareOpen();
    await settle(scene.renter, last, "succeeded", 0);
    await sql`alter table allocations add constraint broken check (false) not valid`.execute(db);
    await afterDeadline(booking);
    await sql`alter table allocations drop constraint broken`.execute(db);
    expect(await scene.reload(booking)).toMatchObject(CHECKING);

    await scene.wait(MINUTE_MS);
    expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", refunds: [] });
});

describe("a card under review", () => {
    test("stops the renter from paying again, keeps the date past the deadline, and counts if approved", async () => {
        const { booking, card } = await underReview();
        expect((await scene.reload(booking)).standing).toMatchObject({ payStage: "under_review", can: { pay: false } });
        await afterDeadline(booking, 2 * HOUR_MS);
        expect(await scene.reload(booking)).toMatchObject(CHECKING);
        await expectDateKept();
        await settle(scene.renter, card);
        expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", refunds: [] });
    });

    test("frees the date as soon as it is declined", async () => {
        const { booking, card } = await underReview();
        await afterDeadline(booking, HOUR_MS);
        await settle(scene.renter, card, "failed");
        expect((await scene.reload(booking)).status).toBe("expired");
    });

    test("never keeps it past the trip's start", async () => {
        const startsAt = instantOf(TRIP_DATE, "09:00");
        await setClock(scene.renter, startsAt - 2 * HOUR_MS);
        const { booking, card } = await underReview();
        await setClock(scene.renter, startsAt - 1);
        expect(await scene.reload(booking)).toMatchObject(CHECKING);
        await setClock(scene.renter, startsAt);
        await settle(scene.renter, card);
        expect(await scene.reload(booking)).toMatchObject({ status: "expired", payments: [{ surplusReason: "late" }] });
    });
});

describe("the sweep", () => {
    async function holdsWithAndWithoutAttempt() {
        const [asked, plain] = [
            await book(scene.renter, scene.boat, TRIP_DATE),
            await book(scene.renter, scene.boat, "2027-03-21"),
        ];
        await openAttempt(scene.renter, asked.paymentUrl);
        scene.server.context.clock.stopAt(START + 30 * MINUTE_MS);
        return { asked, plain };
    }

    test("expires a hold that needs no answer while the gateway hangs, and leases the other to one process", async () => {
        const { context } = scene.server;
        const { asked, plain } = await holdsWithAndWithoutAttempt();
        let answer;
        const hanging = vi
            .spyOn(gateway(), "cancelCharge")
            .mockReturnValue(new Promise((resolve) => (answer = resolve)));

        await expireHolds(context);
        const firstProcess = checkHolds(context);
        await vi.waitFor(() => expect(hanging).toHaveBeenCalled());
        expect((await scene.reload(plain)).status).toBe("expired");
        expect([await checkHolds(context), await expireHolds(context)]).toEqual([0, 0]);
        expect(hanging).toHaveBeenCalledOnce();

        answer({ status: "failed" });
        await firstProcess;
        expect((await scene.reload(asked)).status).toBe("expired");
    });
});
