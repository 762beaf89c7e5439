import { OCCASIONS, SEARCH_SORTS, SIZE_BANDS, VESSEL_TYPES } from "@boat-rental/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { setClock } from "../../testing/fixtures";
import { BUSY_DATES, catalogueWriter, marinaIdAt, randomEdit, randomVessel } from "../../testing/random-catalogue";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

const HOUR = 3_600_000;
const CITY_NAMES = { buzios: "Búzios", " ANGRA  dos Reis": "Angra dos Reis", Atlântida: "Atlântida" };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const sometimes = <Value>(value: fc.Arbitrary<Value>, weight = 1) =>
    fc.oneof({ arbitrary: value, weight }, { arbitrary: fc.constant(undefined), weight: 3 });

const randomSearch = fc.record({
    city: sometimes(fc.constantFrom("buzios", ...Object.keys(CITY_NAMES))),
    marinaId: sometimes(fc.nat(2).map(marinaIdAt)),
    date: sometimes(fc.constantFrom(...BUSY_DATES, "2027-02-28", "2028-09-02"), 6),
    partySize: sometimes(fc.constantFrom(1, 8, 9, 17), 2),
    type: sometimes(fc.constantFrom(...VESSEL_TYPES)),
    sizeBand: sometimes(fc.constantFrom(...SIZE_BANDS)),
    occasion: sometimes(fc.constantFrom(...OCCASIONS), 6),
    sort: sometimes(fc.constantFrom(...SEARCH_SORTS)),
});

async function readTables() {
    const [marinas, vessels, itineraries, taken] = await Promise.all(
        ["marinas", "vessels", "itineraries", "takenDates"].map((table) =>
            server.db.selectFrom(table).selectAll().execute()
        )
    );
    return vessels.map((vessel) => ({
        ...vessel,
        city: marinas.find((marina) => marina.id === vessel.marinaId).city,
        itineraries: itineraries.filter((itinerary) => itinerary.vesselId === vessel.id && itinerary.active),
        taken: taken.filter((row) => row.vesselId === vessel.id),
    }));
}

function canStart(date: string, time: string, now: number) {
    const startsAt = Date.parse(`${date}T${time}:00-03:00`);
    const inEighteenMonths = Date.parse("2028-09-01T09:00:00-03:00") + (now - START);
    return startsAt >= now + 2 * HOUR && startsAt <= inEighteenMonths;
}

function sortKey({ vessel, total }, { sort = "recommended", occasion, partySize }) {
    const lacking = (...wanted: string[]) => wanted.filter((amenity) => !vessel.amenities.includes(amenity)).length;
    if (sort === "capacity") return [-vessel.capacity, total];
    if (sort === "price" || occasion === "leisure") return [total, -vessel.capacity];
    if (occasion === "luxury") return [lacking("suite", "air_conditioning"), -vessel.lengthFt];
    if (!occasion) return [lacking("sound", "grill", "toilet", "shade", "snorkel"), total];
    return [lacking("sound", "grill", "toilet"), partySize ? total / partySize : Math.floor(total / vessel.capacity)];
}

/** The rules once more, as plainly as they can be written, and with none of the product's code. */
function plainSearch(vessels, search, now: number) {
    const { city, marinaId, date, partySize = 0, type, sizeBand, occasion } = search;
    return vessels
        .filter((vessel) => vessel.status === "approved" && vessel.capacity >= partySize)
        .filter((vessel) => (!city || vessel.city === CITY_NAMES[city]) && (!marinaId || vessel.marinaId === marinaId))
        .filter((vessel) => !type || vessel.type === type)
        .filter(
            ({ lengthFt }) => !sizeBand || sizeBand === (lengthFt > 40 ? "large" : lengthFt > 26 ? "medium" : "small")
        )
        .filter(({ taken }) => !taken.some((row) => row.date === date && (!row.holdUntil || +row.holdUntil > now)))
        .flatMap((vessel) =>
            vessel.itineraries
                .filter((itinerary) => !occasion || itinerary.occasions.includes(occasion))
                .filter((itinerary) => !date || itinerary.startTimes.some((time) => canStart(date, time, now)))
                .sort((a, b) => a.priceCents - b.priceCents || a.position - b.position)
                .slice(0, 1)
                .map(({ id, priceCents }) => ({
                    vessel,
                    itineraryId: id,
                    total: priceCents + Math.round(priceCents / 10),
                }))
        )
        .map((match) => ({ ...match, key: sortKey(match, search) }))
        .sort((a, b) => a.key[0] - b.key[0] || a.key[1] - b.key[1] || (a.vessel.id < b.vessel.id ? -1 : 1));
}

async function expectAgreement(vessels, search, now: number) {
    const query = new URLSearchParams(Object.entries(search).filter(([, value]) => value !== undefined));
    const pages = [await ok(server.visitor.get(`/vessels?${query}`))];
    while (pages.at(-1).nextCursor)
        pages.push(await ok(server.visitor.get(`/vessels?${query}&cursor=${pages.at(-1).nextCursor}`)));
    const pins = (await ok(server.visitor.get(`/marinas/pins?${query}`))).items;

    const expected = plainSearch(vessels, search, now);
    expect(
        pages
            .flatMap((page) => page.items)
            .map((item) => [item.id, item.marina.city, item.itinerary.id, item.fromTotalCents])
    ).toEqual(expected.map(({ vessel, itineraryId, total }) => [vessel.id, vessel.city, itineraryId, total]));
    expect(pages).toHaveLength(Math.max(1, Math.ceil(expected.length / 20)));
    expect(pages[0].total).toBe(expected.length);
    for (const occasion of OCCASIONS) {
        expect(pages[0].occasionCounts[occasion]).toBe(plainSearch(vessels, { ...search, occasion }, now).length);
    }

    const expectedPins = {};
    for (const { vessel, total } of expected) {
        const [count, lowest] = expectedPins[vessel.marinaId] ?? [0, Infinity];
        expectedPins[vessel.marinaId] = [count + 1, Math.min(lowest, total)];
    }
    expect(Object.fromEntries(pins.map((pin) => [pin.marina.id, [pin.count, pin.fromTotalCents]]))).toEqual(
        expectedPins
    );

    const onlyDateInTheWay =
        expected.length === 0 && plainSearch(vessels, { ...search, date: undefined }, now).length > 0;
    const suggested = pages[0].nearestFreeDates ?? [];
    expect(suggested.filter((date) => plainSearch(vessels, { ...search, date }, now).length > 0)).toHaveLength(
        onlyDateInTheWay ? 3 : 0
    );
    return pages.length;
}

test("search, counts and pins agree with a plain filter while a random catalogue changes", async () => {
    const writer = catalogueWriter(server.db, (await server.signUp()).user.id);
    const round = fc.record({
        now: fc.constantFrom(START, START + 1, START + 2 * HOUR, START + 4 * HOUR),
        edits: fc.array(randomEdit, { minLength: 3, maxLength: 12 }),
    });
    let mostPages = 0;

    await fc.assert(
        fc.asyncProperty(
            fc.array(randomVessel, { minLength: 40, maxLength: 120, size: "max" }),
            fc.array(randomSearch, { minLength: 10, maxLength: 10 }),
            fc.array(round, { minLength: 3, maxLength: 3 }),
            async (catalogue, searches, rounds) => {
                await writer.restart(catalogue);
                for (const { now, edits } of rounds) {
                    await setClock(server.visitor, now);
                    for (const edit of edits) await writer.edit(edit);
                    const vessels = await readTables();
                    for (const search of searches)
                        mostPages = Math.max(mostPages, await expectAgreement(vessels, search, now));
                }
            }
        ),
        { seed: 2027, numRuns: 10, endOnFailure: true }
    );
    expect(mostPages).toBeGreaterThan(2);
});
