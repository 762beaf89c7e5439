import { ACTIVITY_KINDS } from "@boat-rental/core";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { REST } from "../../testing/booking-model";
import { expectBalancedBooks } from "../../testing/booking-scene";
import { startHistory } from "../../testing/history-player";
import { startTestServer } from "../../testing/test-server";

const isLong = process.env.LONG_HISTORIES === "true";
const HISTORIES_PER_SEED = 12;
// Each seed gets a fresh database, since every jump of the clock polls all the attempts that ever failed.
const seeds = Array.from({ length: isLong ? 25 : 1 }, (_, index) => Number(process.env.SEED ?? 2027) + index);

const date = fc.constantFrom(
    "2027-03-03",
    "2027-03-05",
    "2027-03-06",
    "2027-03-08",
    "2027-03-09",
    "2027-03-14",
    "2027-03-25"
);
const trip = fc.nat(20);
const link = { trip, share: fc.constantFrom(0, 1, 2, REST), method: fc.constantFrom("pix", "card") };
const ending = {
    outcome: fc.constantFrom("succeeded", "succeeded", "succeeded", "failed", "pending"),
    callbacks: fc.constantFrom(1, 1, 3, 0),
};
const kind = (weight, name, fields) => ({ weight, arbitrary: fc.record({ do: fc.constant(name), ...fields }) });

const step = fc.oneof(
    kind(4, "book", { date, isGroup: fc.boolean() }),
    kind(3, "open", link),
    kind(9, "pay", { ...link, ...ending }),
    kind(3, "settleEarlier", { attempt: fc.nat(50), ...ending }),
    kind(2, "move", { trip, date }),
    kind(1, "cancel", { trip, byRenter: fc.constantFrom(true, true, false) }),
    kind(2, "wait", { minutes: fc.constantFrom(1, 29, 30, 24 * 60, 48 * 60) })
);

const seen = new Set();

test.each(seeds)(
    "random histories from seed %i agree with the model, and the books balance",
    { timeout: 600_000 },
    async (seed) => {
        const server = await startTestServer();
        onTestFinished(() => server.close());

        const agrees = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
            const play = await startHistory(server);
            for (const each of steps) await play(each);
            for (const booking of await play({ do: "wait", minutes: 28 * 24 * 60 })) {
                for (const entry of booking.history) seen.add(entry.kind);
            }
        });
        await fc.assert(agrees, { seed, numRuns: HISTORIES_PER_SEED, endOnFailure: !isLong });
        await expectBalancedBooks(server);
    }
);

test("between them, the histories met everything that can happen to a booking", () => {
    expect(seen).toEqual(new Set(ACTIVITY_KINDS));
});
