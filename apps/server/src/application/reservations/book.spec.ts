import { HOUR_MS, instantOf, MINUTE_MS } from "@boat-rental/core";
import { describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, bookAsGroup, orderFor, pay, setClock } from "../../testing/fixtures";
import { TRIP_DATE as DATE, setUpBookingScene } from "../../testing/booking-scene";
import { START } from "../../testing/test-server";

const scene = setUpBookingScene();
const order = (overrides = {}, headers = {}) =>
    scene.renter.post("/bookings", orderFor(scene.boat, DATE, overrides), headers);

describe("creating a booking", () => {
    test("adds the fee and holds the date for 30 minutes", async () => {
        const { status, body } = await order({ paymentMode: "installments", installments: 12 });
        expect(status).toBe(201);
        expect(body).toMatchObject({
            status: "pending_payment",
            totalCents: 220_000,
            feeCents: 20_000,
            installments: 12,
            skipperName: "João",
            groupDeadline: null,
        });
        expect(Date.parse(body.holdUntil)).toBe(START + 30 * MINUTE_MS);
        expect(body).not.toHaveProperty("payToken");
        expect(body).not.toHaveProperty("ownerId");
    });

    test("refuses a taken date, and takes it over once the hold has lapsed", async () => {
        const first = await book(scene.renter, scene.boat, DATE);
        const other = await scene.server.signUp();
        expect(await other.post("/bookings", orderFor(scene.boat, DATE))).toMatchObject({
            status: 409,
            body: { code: "date_taken" },
        });

        // No sweep runs, so the second booking has to settle the first.
        scene.server.context.clock.stopAt(START + 30 * MINUTE_MS);
        expect((await other.post("/bookings", orderFor(scene.boat, DATE))).status).toBe(201);
        expect((await scene.renter.get(`/bookings/${first.id}`)).body.status).toBe("expired");
    });

    test.each([
        [{ partySize: 9 }, "partySize", "over_capacity"],
        [{ partySize: 0 }, "partySize", "too_small"],
        [{ partySize: undefined }, "partySize", "required"],
        [{ date: "2027-02-30" }, "date", "invalid_date"],
        [{ date: "2027-03-01" }, "date", "too_soon"],
        [{ date: "2028-09-02" }, "date", "too_far_ahead"],
        [{ startTime: "10:00" }, "startTime", "start_time_unavailable"],
        [{ itineraryId: "00000000-0000-4000-8000-000000000000" }, "itineraryId", "itinerary_unavailable"],
        [{ paymentMode: "group", date: "2027-03-04" }, "paymentMode", "group_too_soon"],
        [{ paymentMode: "group", partySize: 1 }, "paymentMode", "group_of_one"],
        [{ paymentMode: "full", installments: 2 }, "installments", "too_many_installments"],
        [{ paymentMode: "installments", installments: 13 }, "installments", "too_large"],
    ])("%o is a 422 that names %s", async (overrides, field, code) => {
        expect(await order(overrides)).toMatchObject({ status: 422, body: { fields: { [field]: code } } });
    });

    test("answers a changed price with the new total", async () => {
        expect(await order({ expectedTotalCents: 210_000 })).toMatchObject({
            status: 409,
            body: { code: "price_changed", amountCents: 220_000 },
        });
    });

    test("gives one booking per idempotency key", async () => {
        const key = { "idempotency-key": "tap-1" };
        const [first, second] = await Promise.all([order({}, key), order({}, key)]);
        expect([first.status, second.status]).toEqual([201, 201]);
        expect(second.body.id).toBe(first.body.id);
        expect((await order({ date: "2027-03-21" }, key)).body.code).toBe("idempotency_key_reused");
        expect((await scene.renter.get("/bookings")).body.items).toHaveLength(1);
    });

    test("allows three unpaid holds at a time", async () => {
        const first = await book(scene.renter, scene.boat, "2027-04-01");
        await book(scene.renter, scene.boat, "2027-04-02");
        await book(scene.renter, scene.boat, "2027-04-03");
        expect(await order()).toMatchObject({ status: 409, body: { code: "too_many_holds" } });
        await pay(scene.server.visitor, first.paymentUrl);
        expect((await order()).status).toBe(201);
    });

    test("does not sell a vessel that is not approved", async () => {
        Object.assign(scene, await scene.server.addBoat({ vessel: { status: "pending_review" } }));
        expect((await order()).status).toBe(404);
    });

    test("hides a booking from everyone but its renter", async () => {
        const { id } = await book(scene.renter, scene.boat, DATE);
        const stranger = await scene.server.signUp();
        expect((await stranger.get(`/bookings/${id}`)).status).toBe(404);
        expect((await stranger.post(`/bookings/${id}/cancel`)).status).toBe(404);
        expect((await stranger.get("/bookings")).body.items).toEqual([]);
        expect((await scene.server.visitor.get(`/bookings/${id}`)).status).toBe(401);
    });
});

describe("a group booking", () => {
    test("puts the odd cent on the first share and makes a link for each", async () => {
        Object.assign(scene, await scene.server.addBoat({ itinerary: { priceCents: 90_909 } }));
        const { shares, groupDeadline } = await bookAsGroup(scene.renter, scene.boat, DATE);
        expect(shares.map((share) => share.amountCents)).toEqual([33_334, 33_333, 33_333]);
        expect(new Set(shares.map((share) => share.linkUrl)).size).toBe(3);
        expect(Date.parse(groupDeadline)).toBe(START + 48 * HOUR_MS);
    });

    test("ends 72 hours before a trip that is exactly 96 hours away", async () => {
        const { groupDeadline } = await bookAsGroup(scene.renter, scene.boat, "2027-03-05");
        expect(Date.parse(groupDeadline)).toBe(instantOf("2027-03-02", "09:00"));
    });

    test("keeps its links when split again alike, and refuses other shares", async () => {
        const { id, shares } = await bookAsGroup(scene.renter, scene.boat, DATE);
        const split = (labels) =>
            scene.renter.post(`/bookings/${id}/group`, { shares: labels.map((label) => ({ label })) });
        expect((await split([" Ana", "Bia ", "Caio"])).body.shares).toEqual(shares);
        expect((await split(["Ana", "Bia"])).status).toBe(409);
        expect((await split(["A", "B", "C", "D"])).body.fields).toEqual({ shares: "more_shares_than_people" });
    });

    test("is rebooked with the same names, once however often it is asked", async () => {
        const old = await bookAsGroup(scene.renter, scene.boat, DATE);
        await pay(scene.server.visitor, old.shares[0].linkUrl);
        await setClock(scene.server.visitor, old.groupDeadline);

        const again = await ok(scene.renter.post(`/bookings/${old.id}/rebook`));
        expect(again).toMatchObject({
            status: "pending_payment",
            date: DATE,
            shares: [{ label: "Ana", status: "open" }, { label: "Bia" }, { label: "Caio" }],
        });
        expect(again.id).not.toBe(old.id);
        expect((await ok(scene.renter.post(`/bookings/${old.id}/rebook`))).id).toBe(again.id);

        await pay(scene.server.visitor, again.shares[0].linkUrl);
        await setClock(scene.server.visitor, again.groupDeadline);
        const third = await ok(scene.renter.post(`/bookings/${old.id}/rebook`));
        expect(third.status).toBe("pending_payment");
        expect((await ok(scene.renter.post(`/bookings/${again.id}/rebook`))).id).toBe(third.id);
    });

    test("gets no second free hold of a date after one lapsed with nothing paid", async () => {
        const old = await bookAsGroup(scene.renter, scene.boat, DATE);
        await setClock(scene.server.visitor, old.groupDeadline);
        expect(await scene.renter.post(`/bookings/${old.id}/rebook`)).toMatchObject({
            status: 409,
            body: { code: "group_hold_used" },
        });
        expect((await order({ paymentMode: "full" })).status).toBe(201);
    });

    test("is told beforehand the deadline that it would get, or that it would get none", async () => {
        const query = new URLSearchParams(orderFor(scene.boat, DATE, { paymentMode: "group" }));
        const preview = () => scene.renter.get(`/bookings/hold-preview?${query}`);
        const { holdUntil } = await ok(preview());
        const first = await bookAsGroup(scene.renter, scene.boat, DATE);
        expect(first.holdUntil).toBe(holdUntil);

        await ok(scene.renter.post(`/bookings/${first.id}/cancel`));
        await setClock(scene.server.visitor, START + 40 * HOUR_MS);
        expect(await ok(preview())).toEqual({ holdUntil });
        await setClock(scene.server.visitor, holdUntil);
        expect(await preview()).toMatchObject({ status: 409, body: { code: "group_hold_used" } });
    });
});

test("My trips pages through a tab without repeats or gaps", async () => {
    const dates = Array.from({ length: 23 }, (_, day) => `2027-05-${String(day + 1).padStart(2, "0")}`);
    for (const date of dates) await pay(scene.server.visitor, (await book(scene.renter, scene.boat, date)).paymentUrl);
    await book(scene.renter, scene.boat, DATE);

    const first = await ok(scene.renter.get("/bookings?tab=upcoming"));
    const second = await ok(scene.renter.get(`/bookings?tab=upcoming&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map((trip) => trip.date)).toEqual(dates);
    expect(second.nextCursor).toBeNull();
    expect((await ok(scene.renter.get("/bookings?tab=pending"))).items.map((trip) => trip.date)).toEqual([DATE]);
    expect((await scene.renter.get("/bookings?cursor=broken")).body.fields).toEqual({ cursor: "invalid_cursor" });
});
