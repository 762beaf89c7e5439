import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { orderFor } from "../../testing/fixtures";
import { RACE_LOST, widenRaces, type Race } from "../../testing/races";
import { startTestServer, type TestServer } from "../../testing/test-server";
// oxlint-disable-next-line import/no-unassigned-import
import "../../testing/without-locks";

const DATE = "2027-04-01";
let server: TestServer;
let races: Awaited<ReturnType<typeof widenRaces>>;

beforeAll(async () => {
    server = await startTestServer();
    races = await widenRaces(server.db);
});
afterAll(() => server.close());
afterEach(() => vi.unstubAllEnvs());

const RACES = {
    async "of a block and a booking of one date, exactly one wins"(race: Race) {
        const { owner, boat } = await server.addBoat();
        const renter = await server.signUp();
        const [booking, block] = await race(
            () => renter.post("/bookings", orderFor(boat, DATE)),
            () => owner.send("PUT", `/vessels/${boat.vesselId}/blocks/${DATE}`)
        );
        expect([
            [201, undefined, 409],
            [409, "date_taken", 200],
        ]).toContainEqual([booking.status, booking.status === 201 ? undefined : booking.body.code, block.status]);
        expect((await ok(renter.get("/bookings?tab=pending"))).items).toHaveLength(booking.status === 201 ? 1 : 0);
    },

    async "a booking that races a suspension is told that the vessel is gone, or is cancelled"(race: Race) {
        const [staff, renter, { boat }] = await Promise.all([server.signUpStaff(), server.signUp(), server.addBoat()]);
        const [booking, suspension] = await race(
            () => renter.post("/bookings", orderFor(boat, DATE)),
            () => staff.post(`/vessels/${boat.vesselId}/suspend`, { reason: "Denúncia" })
        );
        const outcome =
            booking.status === 201 ? (await ok(renter.get(`/bookings/${booking.body.id}`))).status : booking.body.code;
        expect([
            [200, 201, "cancelled"],
            [200, 404, "not_found"],
        ]).toContainEqual([suspension.status, booking.status, outcome]);
        expect((await ok(renter.get("/bookings?tab=pending"))).items).toEqual([]);
    },
};

describe.each(Object.entries(RACES))("%s", (_name, play) => {
    test("with the locks", () => expect(races.inEveryRound(play)).resolves.toBeUndefined());

    test("and no longer without them", async () => {
        vi.stubEnv("WITHOUT_LOCKS", "true");
        await expect(races.inManyRounds(play)).rejects.toMatchObject(RACE_LOST);
    });
});
