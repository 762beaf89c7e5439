import { MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, orderFor, pay, setClock } from "../../testing/fixtures";
import { START, startTestServer } from "../../testing/test-server";

let server, owner, boat, renter;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
    await setClock(server.visitor, START);
    ({ owner, boat } = await server.addBoat());
    renter = await server.signUp();
});

const DATE = "2027-03-20";
const block = (method = "PUT", date = DATE) => owner.send(method, `/vessels/${boat.vesselId}/blocks/${date}`);
const calendar = () => ok(owner.get(`/vessels/${boat.vesselId}/calendar`));

test("a blocked date cannot be booked until it is unblocked", async () => {
    await ok(block());
    await ok(block());
    expect(await calendar()).toEqual({ blocked: [DATE], booked: [], held: [] });
    expect((await renter.post("/bookings", orderFor(boat, DATE))).status).toBe(409);
    await ok(block("DELETE"));
    expect((await renter.post("/bookings", orderFor(boat, DATE))).status).toBe(201);
});

test("a held date can be neither blocked nor freed, until its hold lapses", async () => {
    const { id } = await book(renter, boat, DATE);
    expect(await block()).toMatchObject({ status: 409, body: { code: "date_taken" } });
    await ok(block("DELETE"));
    expect(await calendar()).toEqual({ blocked: [], booked: [DATE], held: [DATE] });

    // No sweep runs, so the block has to settle the hold.
    server.context.clock.stopAt(START + 30 * MINUTE_MS);
    expect((await calendar()).booked).toEqual([]);
    await ok(block());
    expect((await ok(renter.get(`/bookings/${id}`))).status).toBe("expired");
});

test.each(["2027-02-28", "2028-09-02"])("%s is outside the calendar", async (date) => {
    expect(await block("PUT", date)).toMatchObject({ status: 422, body: { code: "outside_calendar" } });
});

describe("a range", () => {
    const change = (action, from, to) => owner.post(`/vessels/${boat.vesselId}/${action}`, { from, to });

    test("is blocked and freed at once, around the days that are booked or held", async () => {
        await pay(renter, (await book(renter, boat, "2027-03-30")).paymentUrl);
        await book(renter, boat, "2027-04-01");
        await ok(block("PUT", "2027-03-31"));
        const taken = ["2027-03-30", "2027-04-01"];

        expect(await ok(change("block", "2027-03-29", "2027-04-02"))).toEqual({ taken });
        expect(await calendar()).toEqual({
            blocked: ["2027-03-29", "2027-03-31", "2027-04-02"],
            booked: taken,
            held: ["2027-04-01"],
        });
        await ok(change("unblock", "2027-03-29", "2027-04-01"));
        expect(await calendar()).toMatchObject({ blocked: ["2027-04-02"], booked: taken });

        const log = await server.db
            .selectFrom("vesselActivity")
            .select(["kind", "actorId"])
            .where("vesselId", "=", boat.vesselId)
            .orderBy("id")
            .execute();
        expect(log).toEqual(["block", "block", "unblock"].map((kind) => ({ kind, actorId: owner.user.id })));
    });

    test("takes the day of a hold that has lapsed", async () => {
        await book(renter, boat, DATE);
        server.context.clock.stopAt(START + 30 * MINUTE_MS);
        expect(await ok(change("block", "2027-03-01", "2028-08-31"))).toEqual({ taken: [] });
        expect((await calendar()).blocked).toHaveLength(550);
    });

    test.each([
        ["2027-03-21", "2027-03-20", { to: "range_reversed" }],
        ["2027-02-28", "2027-03-20", { from: "outside_calendar" }],
        ["2027-03-20", "2999-12-31", { to: "outside_calendar" }],
    ])("from %s to %s is refused whole", async (from, to, fields) => {
        expect(await change("block", from, to)).toMatchObject({ status: 422, body: { fields } });
        expect((await calendar()).blocked).toEqual([]);
    });
});
