import { DAY_MS, HOUR_MS, instantOf, MINUTE_MS } from "@boat-rental/core";
import { describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, bookAsGroup, openAttempt, orderFor, pay, setClock, settle } from "../../testing/fixtures";
import { mailTo } from "../../testing/gateway-controls";

const scene = setUpBookingScene();
const order = (overrides = {}, headers?) =>
    scene.renter.post("/bookings", orderFor(scene.boat, TRIP_DATE, overrides), headers);
const act = (booking, action, body?) => scene.renter.post(`/bookings/${booking.id}/${action}`, body);
const rebooking = (booking) => ok(scene.renter.get(`/bookings/${booking.id}/rebooking`));

describe("holding one date again", () => {
    test("keeps a group's first deadline, waits a day after the third, and never writes to the owner", async () => {
        const first = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await ok(act(first, "cancel"));
        for (let held = 1; held < 3; held++) {
            await scene.wait(HOUR_MS);
            const next = await ok(order({ paymentMode: "group" }));
            expect(next.holdUntil).toBe(first.holdUntil);
            await ok(act(next, "cancel"));
        }
        expect((await order()).body).toMatchObject({ code: "hold_cooldown", retryAfterSeconds: 86_400 });
        expect(await mailTo(scene.owner, scene.owner.user.email)).toEqual([]);

        await setClock(scene.renter, first.holdUntil);
        expect((await order({ paymentMode: "group" })).body.code).toBe("group_hold_used");
        await ok(order());
    });

    test("starts afresh when something was paid, or when the owner called it off", async () => {
        const paid = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await pay(scene.renter, paid.shares[0].linkUrl);
        await ok(act(paid, "cancel"));
        const calledOff = await ok(order({ paymentMode: "group" }));
        await ok(scene.owner.post(`/bookings/${calledOff.id}/call-off`, { reason: "no_show" }));
        await scene.wait(HOUR_MS);
        expect(Date.parse((await ok(order({ paymentMode: "group" }))).holdUntil)).toBe(
            Date.parse(paid.holdUntil) + HOUR_MS
        );
    });
});

test("a booking takes its date's price and the inclusions of the day, and keeps them", async () => {
    const seasons = JSON.stringify([{ from: "2027-12-26", to: "2028-01-02", priceCents: 400_000 }]);
    const itinerary = { weekendPriceCents: 260_000, seasons, inclusions: { fuel: "included" } };
    const { boat } = await scene.server.addBoat({ itinerary });
    const bookings = [];
    for (const date of ["2027-12-14", "2027-11-02", "2027-12-26"]) bookings.push(await book(scene.renter, boat, date));
    expect(bookings.map((booking) => booking.priceCents)).toEqual([200_000, 260_000, 400_000]);
    expect(new Set(bookings.map((booking) => /^[2-9A-Z]{6}$/.exec(booking.code)[0])).size).toBe(3);

    await scene.server.db
        .updateTable("itineraries")
        .set({ seasonalOnly: true, inclusions: {} })
        .where("id", "=", boat.itineraryId)
        .execute();
    expect((await scene.reload(bookings[0])).inclusions).toEqual({ fuel: "included" });
    expect((await scene.renter.post("/bookings", orderFor(boat, TRIP_DATE))).body.fields).toEqual({
        date: "not_on_that_date",
    });
});

test("an order whose answer was lost is found by its key, by repeating it later, or by its date", async () => {
    const key = { "idempotency-key": "form/1" };
    const find = () => scene.renter.get(`/bookings/by-key/${encodeURIComponent("form/1")}`);
    expect((await find()).status).toBe(404);
    const { id } = await ok(order({}, key));
    expect((await ok(find())).id).toBe(id);

    await ok(act({ id }, "payment-mode", { paymentMode: "installments", installments: 3 }));
    expect((await ok(order({}, key))).id).toBe(id);
    expect((await order({ date: "2027-03-21" }, key)).body.code).toBe("idempotency_key_reused");
    expect((await order()).body).toMatchObject({ code: "date_taken", bookingId: id });
    expect((await scene.owner.post("/bookings", orderFor(scene.boat, TRIP_DATE))).body).not.toHaveProperty("bookingId");
});

describe("the way of paying", () => {
    test("goes from a declined card to Pix on the same hold, until something is paid", async () => {
        const booking = await ok(order({ paymentMode: "installments", installments: 12 }));
        await settle(scene.renter, await openAttempt(scene.renter, booking.paymentUrl, "card"), "failed");
        await scene.wait(MINUTE_MS);
        expect((await scene.reload(booking)).standing.payStage).toBe("declined");
        expect((await act(booking, "payment-mode", { paymentMode: "full", installments: 2 })).status).toBe(422);
        expect(await ok(act(booking, "payment-mode", { paymentMode: "full" }))).toMatchObject({
            paymentMode: "full",
            installments: 1,
            holdUntil: booking.holdUntil,
        });
        await pay(scene.renter, booking.paymentUrl);
        expect((await act(booking, "payment-mode", { paymentMode: "installments" })).body.code).toBe("mode_locked");
    });

    test("shows the plan that will be charged, and then the one that was", async () => {
        const booking = await ok(order({ paymentMode: "installments", installments: 12 }));
        const shown = [];
        const attempts = [];
        for (const count of [12, 6, 12, 6]) {
            attempts.push(await openAttempt(scene.renter, booking.paymentUrl, "card", count));
            shown.push((await scene.reload(booking)).installments);
        }
        await settle(scene.renter, attempts[0]);
        expect([...shown, (await scene.reload(booking)).installments]).toEqual([12, 6, 12, 6, 12]);
    });

    test("is the open Pix again when it is asked for after a declined card", async () => {
        const booking = await ok(order());
        const pix = await openAttempt(scene.renter, booking.paymentUrl);
        await settle(scene.renter, await openAttempt(scene.renter, booking.paymentUrl, "card"), "failed");
        expect(await openAttempt(scene.renter, booking.paymentUrl)).toBe(pix);
        expect((await scene.reload(booking)).standing).toMatchObject({
            payStage: "pix_open",
            attemptUrl: `${booking.paymentUrl}/attempts/${pix}`,
        });
    });

    test.each(["full", "group"])("names the declined method by the try made last, when paying as %s", async (mode) => {
        const booking = await (mode === "group" ? bookAsGroup(scene.renter, scene.boat, TRIP_DATE) : ok(order()));
        const link = booking.shares[0]?.linkUrl ?? booking.paymentUrl;
        const declined = async () => {
            const { shares, standing } = await scene.reload(booking);
            return (shares[0] ?? standing).declinedMethod;
        };
        const card = await openAttempt(scene.renter, link, "card");
        await settle(scene.renter, await openAttempt(scene.renter, link), "failed");
        expect(await declined()).toBe("pix");

        expect(await openAttempt(scene.renter, link, "card")).toBe(card);
        expect(await declined()).toBeNull();
        await settle(scene.renter, card, "failed");
        expect(await declined()).toBe("card");
    });
});

describe("rebooking", () => {
    test("is offered only in the modes that would succeed, and links the old booking to the new", async () => {
        await setClock(scene.renter, instantOf(TRIP_DATE, "09:00") - 5 * DAY_MS);
        const group = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await pay(scene.renter, group.shares[0].linkUrl);
        await setClock(scene.renter, group.holdUntil);
        expect(await rebooking(group)).toEqual({
            refusal: null,
            totalCents: 220_000,
            paymentModes: ["full", "installments"],
        });
        expect((await act(group, "rebook")).body.code).toBe("group_too_soon");

        const again = await ok(act(group, "rebook", { paymentMode: "full" }));
        expect(again).toMatchObject({ paymentMode: "full", shares: [] });
        expect(await scene.reload(group)).toMatchObject({ rebookedAs: again.id });
    });

    test("says why it cannot be done, and gives today's price", async () => {
        const booking = await ok(order());
        await scene.wait(30 * MINUTE_MS);
        await scene.server.db
            .updateTable("itineraries")
            .set({ priceCents: 100_000 })
            .where("id", "=", scene.boat.itineraryId)
            .execute();
        await book(await scene.server.signUp(), scene.boat, TRIP_DATE);
        expect(await rebooking(booking)).toEqual({ refusal: "date_taken", totalCents: 110_000, paymentModes: [] });
    });
});
