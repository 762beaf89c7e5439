import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { orderFor } from "../../testing/fixtures";
import { RACE_LOST, widenRaces, type Race } from "../../testing/races";
import { startTestServer } from "../../testing/test-server";
// oxlint-disable-next-line import/no-unassigned-import
import "../../testing/without-locks";

let server, races;

beforeAll(async () => {
    server = await startTestServer();
    races = await widenRaces(server.db);
});
afterAll(() => server.close());
afterEach(() => vi.unstubAllEnvs());

describe.each(["owner", "renter"])("a booking and the deletion of its %s never both go through", (leaver) => {
    async function play(race: Race) {
        const { boat, ...people } = { ...(await server.addBoat()), renter: await server.signUp() };
        const [booking, deletion] = await race(
            () => people.renter.post("/bookings", orderFor(boat, "2027-03-20")),
            () => people[leaver].send("DELETE", "/me")
        );
        expect([booking.status < 500, deletion.body.deleted]).toEqual([true, booking.status !== 201]);
    }

    test("with the locks", () => expect(races.inEveryRound(play)).resolves.toBeUndefined());

    test("and no longer without them", async () => {
        vi.stubEnv("WITHOUT_LOCKS", "true");
        await expect(races.inManyRounds(play)).rejects.toMatchObject(RACE_LOST);
    });
});
