import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { castHistories, startHistory } from "../../testing/history-player";
import { startTestServer, type TestServer } from "../../testing/test-server";

const isLong = process.env.LONG_HISTORIES === "true";
const HISTORIES_PER_SEED = 12;
const EPISODES = 14;
const seeds = Array.from({ length: isLong ? 25 : 1 }, (_, index) => Number(process.env.SEED ?? 2027) + index);

const date = fc.constantFrom(...[3, 5, 6, 7, 8, 9, 14, 15, 25].map((day) => `2027-03-${String(day).padStart(2, "0")}`));
const trip = fc.nat(79);
const attempt = fc.nat(50);
const callbacks = fc.constantFrom(1, 1, 3, 0);
const link = { trip, shares: fc.array(fc.nat(5), { maxLength: 2 }), method: fc.constantFrom("pix", "card") };
const ending = { outcome: fc.constantFrom("succeeded", "succeeded", "succeeded", "failed", "pending"), callbacks };
const step = (name, fields = {}) => fc.record({ do: fc.constant(name), ...fields });

const book = step("book", { date, isGroup: fc.boolean() });
// The dates above fill up and pass. These stay open to a group all through a history.
const farDate = fc.integer({ min: 10, max: 30 }).map((day) => `2027-04-${day}`);
const bookGroup = step("book", { date: farDate, isGroup: fc.constant(true) });
const open = step("open", link);
const pay = step("pay", { ...link, ...ending });
const payAll = step("pay", { ...link, ...ending, shares: fc.constant([]) });
const PAY_ALL = { do: "pay", trip: 1, shares: [], method: "pix", outcome: "succeeded", callbacks: 1 };
const paySurely = fc.constant(PAY_ALL);
const settleEarlier = step("settleEarlier", { attempt, ...ending });
const reverse = step("reverse", { attempt, callbacks, percent: fc.constantFrom(100, 100, 50, 10) });
const changeGroup = step("changeGroup", { trip, leaving: fc.subarray([1, 2, 3]), joining: fc.nat(2) });
const move = step("move", { trip, date });
const [cancel, postpone, payOwner] = ["cancel", "postpone", "payOwner"].map((name) => step(name, { trip }));
const callOff = step("callOff", { trip, reason: fc.constantFrom("weather", "no_show") });
const wait = step("wait", { minutes: fc.constantFrom(1, 29, 6 * 60, 24 * 60, 48 * 60) });
const reachDeadline = step("reachDeadline", { trip, minutes: fc.constantFrom(0, 0, 359, 360) });
const [down, up] = [true, false].map((isDown) => step("gateway", { down: fc.constant(isDown) }));
const [dump, restore] = [step("dump"), step("restore")];
const anything = fc.oneof(
    book,
    open,
    pay,
    pay,
    settleEarlier,
    reverse,
    changeGroup,
    move,
    cancel,
    callOff,
    payOwner,
    wait
);

/** Single steps, and short runs of them that chance alone would seldom line up. */
const run = (weight, ...steps) => ({ weight, arbitrary: fc.tuple(...steps) });
const episode = fc.oneof(
    run(10, anything),
    run(3, book, pay, pay),
    run(3, book, payAll),
    run(4, bookGroup, pay, open, changeGroup, settleEarlier, pay, changeGroup),
    run(2, book, payAll, reachDeadline, settleEarlier),
    run(2, book, open, open, down, settleEarlier, reachDeadline, anything, up),
    run(1, down, reverse, cancel, reverse, up),
    run(1, down, anything, anything, up),
    run(2, book, paySurely, postpone, anything, move, move),
    run(1, dump, anything, anything, anything, restore),
    run(1, dump, bookGroup, paySurely, anything, restore),
    run(2, book, paySurely, dump, cancel, payOwner, anything, restore, cancel, payOwner),
    run(1, fc.oneof(dump, restore, down, up))
);

const paidTrip = (day: string) => [{ do: "book", date: `2027-${day}`, isGroup: false }, PAY_ALL];
const CANCEL_AND_PAY_OWNER = [
    { do: "cancel", trip: 5 },
    { do: "payOwner", trip: 1 },
];

/** Played first, so that no kind of happening is left to luck. Trip 1 is the first that fits a step, and 5 the second. */
const TOUR = [
    [
        { do: "book", date: "2027-04-10", isGroup: true },
        { ...PAY_ALL, shares: [1, 2] },
        { do: "changeGroup", trip: 1, leaving: [2], joining: 2 },
        { ...PAY_ALL, do: "open", method: "card" },
        PAY_ALL,
        { do: "settleEarlier", attempt: 1, outcome: "succeeded", callbacks: 1 },
        { do: "reverse", attempt: 0, percent: 10, callbacks: 1 },
        { do: "move", trip: 1, date: "2027-04-11" },
        { do: "postpone", trip: 1 },
        { do: "move", trip: 1, date: "2027-04-12" },
    ],
    [...paidTrip("03-06"), { do: "dump" }, ...CANCEL_AND_PAY_OWNER, ...paidTrip("04-20")],
    [{ do: "restore" }, ...CANCEL_AND_PAY_OWNER, ...paidTrip("03-03")],
    [
        { do: "book", date: "2027-04-21", isGroup: false },
        { ...PAY_ALL, method: "card", outcome: "pending" },
        { do: "reachDeadline", trip: 1, minutes: 0 },
        { do: "gateway", down: true },
    ],
];

const met = new Set<string>();
let server: TestServer;
let cast: Awaited<ReturnType<typeof castHistories>>;

beforeAll(async () => {
    server = await startTestServer();
    cast = await castHistories(server);
});
afterAll(() => server.close());

test.each(seeds)("random histories from seed %i agree with the model", { timeout: 1_200_000 }, async (seed) => {
    const agrees = fc.asyncProperty(
        fc.array(episode, { minLength: EPISODES, maxLength: EPISODES }),
        async (episodes) => {
            const { play, end } = await startHistory(server, cast, met);
            for (const [index, each] of episodes.flat().entries()) {
                await play(each).catch((cause) => {
                    throw new Error(`At step ${index}, ${JSON.stringify(each)}`, { cause });
                });
            }
            await end();
        }
    );
    await fc.assert(agrees, {
        seed,
        numRuns: HISTORIES_PER_SEED,
        examples: [[TOUR]],
        unbiased: true,
        endOnFailure: true,
    });
});

test("between them, the histories met all that can happen to a booking's money and date", () => {
    const entries = `created links_created payment surplus_payment confirmed date_changed cancelled expired completed
        refund_returned reversal group_changed share_added share_removed postponed rescheduled`.split(/\s+/);
    const situations = [
        "checking in an outage",
        "checking a review",
        "one attempt for several shares",
        "a paid payout that fell due again",
        "a payment that a restore lost",
    ];
    expect(met).toEqual(new Set([...entries, ...situations]));
});
