import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { apiClient, ok, signUp } from "../../testing/api-client";
import { addVessel, orderFor, setClock } from "../../testing/fixtures";
import { openSharedDatabase } from "../../testing/shared-database";
import { START } from "../../testing/test-server";

const ROUNDS = 12;
const WITHOUT_LOCKS = {
    NODE_OPTIONS: `--import tsx --import ${new URL("../../testing/without-locks.ts", import.meta.url)}`,
};

/** Races a booking against each party's deletion, and answers who was ever erased with the booking made. */
async function erasedWithABooking(env) {
    const database = await openSharedDatabase();
    const server = await database.startStandIn(env);
    onTestFinished(() => server.stop().then(database.close));
    await setClock(apiClient(server.url), START);

    const wronged = new Set();
    for (let round = 0; round < ROUNDS; round++) {
        for (const leaver of ["owner", "renter"]) {
            const people = { renter: await signUp(server.url), owner: await signUp(server.url) };
            const boat = await addVessel(database.db, people.owner.user.id);
            const [booking, { deleted }] = await Promise.all([
                people.renter.post("/bookings", orderFor(boat, "2027-03-20")),
                setTimeout(round * 2).then(() => ok(people[leaver].send("DELETE", "/me"))),
            ]);
            expect(booking.status).toBeLessThan(500);
            if (deleted && booking.status === 201) wronged.add(leaver);
        }
    }
    return [...wronged].sort();
}

test("a booking and a deletion never both go through", { timeout: 180_000 }, async () => {
    expect(await erasedWithABooking({})).toEqual([]);
});

test("with the locks taken away, they do", { timeout: 180_000 }, async () => {
    expect(await erasedWithABooking(WITHOUT_LOCKS)).not.toEqual([]);
});
