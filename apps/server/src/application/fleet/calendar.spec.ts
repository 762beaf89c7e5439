import { MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, orderFor, setClock } from "../../testing/fixtures";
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
    expect(await calendar()).toEqual({ blocked: [DATE], booked: [] });
    expect((await renter.post("/bookings", orderFor(boat, DATE))).status).toBe(409);
    await ok(block("DELETE"));
    expect((await renter.post("/bookings", orderFor(boat, DATE))).status).toBe(201);
});

test("a held date can be neither blocked nor freed, until its hold lapses", async () => {
    const { id } = await book(renter, boat, DATE);
    expect(await block()).toMatchObject({ status: 409, body: { code: "date_taken" } });
    await ok(block("DELETE"));
    expect(await calendar()).toEqual({ blocked: [], booked: [DATE] });

    // No sweep runs, so the block has to settle the hold.
    server.context.clock.stopAt(START + 30 * MINUTE_MS);
    expect((await calendar()).booked).toEqual([]);
    await ok(block());
    expect((await ok(renter.get(`/bookings/${id}`))).status).toBe("expired");
});

test.each(["2027-02-28", "2028-09-02"])("%s is outside the calendar", async (date) => {
    expect(await block("PUT", date)).toMatchObject({ status: 422, body: { code: "outside_calendar" } });
});
