import { addDays } from "@boat-rental/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { orderFor } from "../../testing/fixtures";
import { startTestServer } from "../../testing/test-server";

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());

const ROUNDS = 40;
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test("of a block and a booking of one date, exactly one wins", async () => {
    const { owner, boat } = await server.addBoat();
    for (let round = 0; round < ROUNDS; round++) {
        const renter = await server.signUp();
        const date = addDays("2027-04-01", round);
        const [booking, block] = await Promise.all([
            renter.post("/bookings", orderFor(boat, date)),
            pause(round % 5).then(() => owner.send("PUT", `/vessels/${boat.vesselId}/blocks/${date}`)),
        ]);
        expect(["201 409", "409 200"]).toContain(`${booking.status} ${block.status}`);
    }
});

test("a booking that races a suspension is refused or cancelled", async () => {
    const staff = await server.signUpStaff();
    const renter = await server.signUp();
    const { boat } = await server.addBoat();
    for (let round = 0; round < ROUNDS; round++) {
        await Promise.all([
            pause(round % 5).then(() => renter.post("/bookings", orderFor(boat, "2027-04-01"))),
            ok(staff.post(`/vessels/${boat.vesselId}/suspend`, { reason: "Denúncia" })),
        ]);
        expect((await ok(renter.get("/bookings?tab=pending"))).items).toEqual([]);
        await ok(staff.post(`/vessels/${boat.vesselId}/reinstate`));
    }
});
