import { DAY_MS, MINUTE_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { TRIP_DATE, setUpBookingScene } from "../../testing/booking-scene";
import { book, bookAsGroup, openAttempt, pay, setClock, settle } from "../../testing/fixtures";
import { listenTo } from "../../testing/live-events";
import { START } from "../../testing/test-server";

const scene = setUpBookingScene();
const statuses = (items) => items.map((item) => item.status);
const attempt = (url, body) => scene.server.visitor.post(`${url}/attempts`, body);
const gateway = () => scene.server.context.gateways[0];

async function listen(person) {
    const listener = await listenTo(scene.server.url, person.token);
    onTestFinished(() => void listener.socket.close());
    return listener;
}

describe("attempts", () => {
    test("asking again resumes the open attempt, and a failure allows a new one", async () => {
        const { renter, boat } = scene;
        const booking = await book(renter, boat, TRIP_DATE);
        const [first, second] = await Promise.all([
            openAttempt(renter, booking.paymentUrl),
            openAttempt(renter, booking.paymentUrl),
        ]);
        expect(second).toBe(first);

        await settle(renter, first, "failed");
        expect(await scene.reload(booking)).toMatchObject({ status: "pending_payment", holdUntil: booking.holdUntil });
        await pay(renter, booking.paymentUrl);
        expect(await scene.reload(booking)).toMatchObject({
            status: "confirmed",
            payments: [{ status: "failed" }, { status: "succeeded" }],
        });
    });

    test("the booking shows the name and the installments that were last chosen", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE, {
            paymentMode: "installments",
            installments: 12,
        });
        await attempt(booking.paymentUrl, { method: "card", installments: 6 });
        const { body } = await attempt(booking.paymentUrl, { method: "card", installments: 6, payerName: "Ana" });
        await settle(scene.renter, body.paymentId);
        expect(await scene.reload(booking)).toMatchObject({ installments: 6, payments: [{ payerName: "Ana" }] });
    });

    test("each mode takes only its own methods", async () => {
        const full = await book(scene.renter, scene.boat, TRIP_DATE);
        expect((await attempt(full.paymentUrl, { method: "card", installments: 2 })).body.code).toBe(
            "too_many_installments"
        );

        const parted = await book(scene.renter, scene.boat, "2027-03-21", {
            paymentMode: "installments",
            installments: 12,
        });
        expect((await attempt(parted.paymentUrl, { method: "pix" })).body.code).toBe("card_only");
        await pay(scene.renter, parted.paymentUrl, "card");
        expect(await scene.reload(parted)).toMatchObject({
            status: "confirmed",
            payments: [{ installments: 12, amountCents: 220_000 }],
        });
    });

    test("R$ 149,99 takes 2 installments and R$ 150,00 takes 3", async () => {
        const { boat } = await scene.server.addBoat({ itinerary: { priceCents: 40_907 } });
        const { shares } = await bookAsGroup(scene.renter, boat, TRIP_DATE);
        expect(shares.map((share) => share.amountCents)).toEqual([15_000, 14_999, 14_999]);
        const tries = [
            [0, 3],
            [0, 4],
            [1, 2],
            [1, 3],
        ].map(([share, installments]) => attempt(shares[share].linkUrl, { method: "card", installments }));
        expect(statuses(await Promise.all(tries))).toEqual([201, 422, 201, 422]);
    });

    test("a gateway that does not answer loses nothing", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        vi.spyOn(gateway(), "openCharge").mockRejectedValueOnce(new Error("timeout"));
        expect(await attempt(booking.paymentUrl, { method: "pix" })).toMatchObject({
            status: 503,
            body: { code: "gateway_unavailable" },
        });
        await pay(scene.renter, booking.paymentUrl);
        expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", payments: [{ status: "succeeded" }] });
    });

    test("a lapsed hold opens none, even before the sweep", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        scene.server.context.clock.stopAt(Date.parse(booking.holdUntil));
        expect((await attempt(booking.paymentUrl, { method: "pix" })).status).toBe(409);
    });
});

describe("a group", () => {
    test("is confirmed by its last share, and only the people concerned hear of it", async () => {
        const { renter, owner, boat, server } = scene;
        const [organiser, boatOwner, stranger] = [
            await listen(renter),
            await listen(owner),
            await listen(await server.signUp()),
        ];
        const booking = await bookAsGroup(renter, boat, TRIP_DATE);
        for (const share of booking.shares.slice(1)) await pay(server.visitor, share.linkUrl);
        expect(await scene.reload(booking)).toMatchObject({ status: "pending_payment", paidCents: 146_666 });

        await pay(server.visitor, booking.shares[0].linkUrl, "card");
        await expect.poll(organiser.names).toEqual(["share:paid", "share:paid", "share:paid", "booking:confirmed"]);
        await expect
            .poll(() => boatOwner.events)
            .toEqual([{ event: "booking:confirmed", bookingId: booking.id, status: "confirmed" }]);
        expect(stranger.events).toEqual([]);
    });

    test("refunds a share paid twice, and covers no other share with it", async () => {
        const { renter, boat } = scene;
        const booking = await bookAsGroup(renter, boat, TRIP_DATE);
        const { linkUrl, amountCents } = booking.shares[1];
        const [card, pix] = [await openAttempt(renter, linkUrl, "card"), await openAttempt(renter, linkUrl, "pix")];
        await settle(renter, card);
        await settle(renter, pix);

        const after = await scene.reload(booking);
        expect(statuses(after.shares)).toEqual(["open", "paid", "open"]);
        expect(statuses(after.payments)).toEqual(["succeeded", "refunded"]);
        expect(after).toMatchObject({
            paidCents: amountCents,
            refunds: [{ paymentId: pix, amountCents, status: "succeeded" }],
        });
    });

    test("closes a share's other attempt at the gateway once it is paid", async () => {
        const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        const [leftOpen, neighbour] = [
            await openAttempt(scene.renter, booking.shares[0].linkUrl),
            await openAttempt(scene.renter, booking.shares[1].linkUrl),
        ];
        await pay(scene.renter, booking.shares[0].linkUrl, "card");
        expect(
            statuses([
                await gateway().readCharge({ paymentId: leftOpen }),
                await gateway().readCharge({ paymentId: neighbour }),
            ])
        ).toEqual(["failed", "open"]);
    });

    test("lets the organiser pay the rest, and returns its overlap with a friend's payment", async () => {
        const { renter, boat } = scene;
        const booking = await bookAsGroup(renter, boat, TRIP_DATE);
        await pay(renter, booking.shares[0].linkUrl);
        const rest = await openAttempt(renter, booking.paymentUrl, "card", 12);
        await pay(renter, booking.shares[1].linkUrl);
        await settle(renter, rest);

        const after = await scene.reload(booking);
        expect(after).toMatchObject({
            status: "confirmed",
            paidCents: 220_000,
            refunds: [{ paymentId: rest, amountCents: 73_333 }],
        });
        expect(after.payments[1]).toMatchObject({ status: "succeeded", amountCents: 146_666, countedCents: 73_333 });
        expect(after.shares.map((share) => share.coveredByOrganiser)).toEqual([false, false, true]);
    });

    test("expires at its deadline, refunds the paid shares and frees the date", async () => {
        const { renter, boat } = scene;
        const booking = await bookAsGroup(renter, boat, TRIP_DATE);
        for (const share of booking.shares.slice(0, 2)) await pay(renter, share.linkUrl);
        await setClock(renter, Date.parse(booking.groupDeadline) - 1);
        expect((await scene.reload(booking)).status).toBe("pending_payment");

        await setClock(renter, booking.groupDeadline);
        const after = await scene.reload(booking);
        expect(after).toMatchObject({ status: "expired", refundCents: 146_667 });
        expect(statuses(after.shares)).toEqual(["refunded", "refunded", "expired"]);
        expect((await book(await scene.server.signUp(), boat, TRIP_DATE)).status).toBe("pending_payment");
    });
});

describe("unreliable callbacks", () => {
    test("a Pix at minute 31 is refunded, and the date's new booking is untouched", async () => {
        const { renter, boat, server } = scene;
        const booking = await book(renter, boat, TRIP_DATE);
        const pix = await openAttempt(renter, booking.paymentUrl);
        await setClock(renter, START + 31 * MINUTE_MS);
        const rival = await server.signUp();
        const theirs = await book(rival, boat, TRIP_DATE);

        await settle(renter, pix);
        expect(await scene.reload(booking)).toMatchObject({
            status: "expired",
            payments: [{ status: "refunded" }],
            refunds: [{ amountCents: 220_000, status: "succeeded" }],
        });
        expect((await rival.get(`/bookings/${theirs.id}`)).body).toEqual(theirs);
    });

    test("one that fails midway and is sent twice more counts once, with one event", async () => {
        const { renter, boat, server } = scene;
        const listener = await listen(renter);
        const booking = await book(renter, boat, TRIP_DATE);
        const pix = await openAttempt(renter, booking.paymentUrl);

        // Mail is the last thing that a confirmation writes.
        await sql`alter table mail_outbox add constraint broken check (false) not valid`.execute(server.db);
        await settle(renter, pix);
        await sql`alter table mail_outbox drop constraint broken`.execute(server.db);
        expect(await scene.reload(booking)).toMatchObject({ status: "pending_payment", paidCents: 0 });

        await settle(renter, pix, "succeeded", 2);
        const after = await scene.reload(booking);
        expect(after.history.map((entry) => entry.kind)).toEqual(["created", "payment", "confirmed"]);
        await renter.post(`/bookings/${booking.id}/cancel`);
        await expect.poll(() => listener.names().slice(0, 2)).toEqual(["booking:confirmed", "booking:cancelled"]);
    });

    test("polling finds a payment whose callback was lost", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        await settle(scene.renter, await openAttempt(scene.renter, booking.paymentUrl), "succeeded", 0);
        expect((await scene.reload(booking)).status).toBe("pending_payment");
        await scene.wait(5000);
        expect((await scene.reload(booking)).status).toBe("confirmed");
    });

    test("a rival for a lapsed hold finds that it was paid in time", async () => {
        const { renter, boat, server } = scene;
        const booking = await book(renter, boat, TRIP_DATE);
        await settle(renter, await openAttempt(renter, booking.paymentUrl), "succeeded", 0);
        server.context.clock.stopAt(START + 45 * MINUTE_MS);
        await expect(book(await server.signUp(), boat, TRIP_DATE)).rejects.toThrow("date_taken");
        expect((await scene.reload(booking)).status).toBe("confirmed");
    });

    test("money that lands silently on a closed attempt is still found and returned", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        const pix = await openAttempt(scene.renter, booking.paymentUrl);
        await scene.wait(DAY_MS);
        await settle(scene.renter, pix, "succeeded", 0);
        await scene.wait(5 * MINUTE_MS);
        expect((await scene.reload(booking)).payments).toMatchObject([{ status: "refunded" }]);
    });

    test("so is money that lands more than a week later", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        const pix = await openAttempt(scene.renter, booking.paymentUrl);
        for (const days of [1, 8]) await scene.wait(days * DAY_MS);
        await settle(scene.renter, pix, "succeeded", 0);
        await scene.wait(8 * DAY_MS);
        expect((await scene.reload(booking)).payments).toMatchObject([{ status: "refunded" }]);
    });

    test("an unsigned one is refused", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        const paymentId = await openAttempt(scene.renter, booking.paymentUrl);
        expect((await scene.server.visitor.post("/callbacks/sandbox", { paymentId, status: "paid" })).status).toBe(401);
        expect((await scene.reload(booking)).status).toBe("pending_payment");
    });
});
