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
    state: sometimes(fc.constantFrom("RJ", "rn")),
    date: sometimes(fc.constantFrom(...BUSY_DATES, "2027-02-28", "2028-09-02"), 6),
    moreDays: sometimes(fc.constantFrom(0, 1, 6, 30), 3),
    amenities: sometimes(fc.constantFrom("toilet", "shade,toilet")),
    fuelIncluded: sometimes(fc.boolean()),
    pastMidnight: sometimes(fc.boolean()),
    partySize: sometimes(fc.constantFrom(1, 8, 9, 17), 2),
    type: sometimes(fc.constantFrom(...VESSEL_TYPES)),
    sizeBand: sometimes(fc.constantFrom(...SIZE_BANDS)),
    occasion: sometimes(fc.constantFrom(...OCCASIONS), 6),
    sort: sometimes(fc.constantFrom(...SEARCH_SORTS)),
});
/** Few filters leave enough vessels for several pages, and for the rankings to be used. */
const broadSearch = randomSearch.map(({ date, moreDays, occasion, sort }) => ({ date, moreDays, occasion, sort }));
const searches = fc.array(fc.oneof(randomSearch, broadSearch), { minLength: 12, maxLength: 12 }).map((list) =>
    list.map(({ moreDays, ...search }) => ({
        ...search,
        dateTo: search.date && moreDays !== undefined ? daysFrom(search.date, moreDays + 1).at(-1) : undefined,
    }))
);

function daysFrom(date: string, count: number) {
    return Array.from({ length: count }, (_, n) =>
        new Date(Date.parse(date) + n * 24 * HOUR).toISOString().slice(0, 10)
    );
}

const EVERY_DATE = daysFrom("2027-02-25", 560);
const NATIONAL_HOLIDAYS = /(01-01|04-21|05-01|09-07|10-12|11-02|11-15|11-20|12-25|2027-03-26|2028-04-14)$/;
const DAYS_OFF = new Set(
    EVERY_DATE.filter((date) => new Date(date).getUTCDay() % 6 === 0 || NATIONAL_HOLIDAYS.test(date))
);
/** Every date near a season or an end of the window, which between them hold each price. */
const TELLING_DATES = EVERY_DATE.filter((date) => date < "2027-03-20" || date > "2028-08-28");

function priceOf(itinerary, date: string) {
    const season = itinerary.seasons.find(({ from, to }) => from <= date && date <= to);
    if (season || itinerary.seasonalOnly) return season?.priceCents;
    return (DAYS_OFF.has(date) && itinerary.weekendPriceCents) || itinerary.priceCents;
}

async function readTables() {
    const [marinas, vessels, itineraries, taken] = await Promise.all(
        ["marinas", "vessels", "itineraries", "takenDates"].map((table) =>
            server.db.selectFrom(table).selectAll().execute()
        )
    );
    return vessels.map((vessel) => ({
        ...vessel,
        marina: marinas.find((marina) => marina.id === vessel.marinaId),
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

/** A vessel's cheapest trip. Without a date, a hold may yet lapse, so only bookings and blocks count. */
function cheapestTrip(vessel, { date, dateTo = date, occasion, fuelIncluded, pastMidnight }, now: number) {
    const itineraries = vessel.itineraries
        .filter((itinerary) => !occasion || itinerary.occasions.includes(occasion))
        .filter((itinerary) => !fuelIncluded || itinerary.inclusions.fuel === "included");
    return (date ? EVERY_DATE.filter((day) => day >= date && day <= dateTo) : TELLING_DATES)
        .filter(
            (day) => !vessel.taken.some((row) => row.date === day && (!row.holdUntil || (date && +row.holdUntil > now)))
        )
        .flatMap((day) => itineraries.map((itinerary) => ({ day, itinerary, price: priceOf(itinerary, day) })))
        .filter(({ price }) => price)
        .sort(
            (a, b) =>
                a.price - b.price ||
                (date ? a.day.localeCompare(b.day) : 0) ||
                a.itinerary.position - b.itinerary.position
        )
        .find(({ day, itinerary }) =>
            itinerary.startTimes.some(
                (time) => canStart(day, time, now) && (!pastMidnight || parseInt(time) + itinerary.durationHours > 24)
            )
        );
}

/** The rules once more, as plainly as they can be written, and with none of the product's code. */
function plainSearch(vessels, search, now: number) {
    const { city, state, marinaId, date, partySize = 0, type, sizeBand, amenities } = search;
    return vessels
        .filter((vessel) => vessel.status === "approved" && vessel.capacity >= partySize)
        .filter(({ marina }) => (!city || marina.city === CITY_NAMES[city]) && (!marinaId || marina.id === marinaId))
        .filter(({ marina }) => !state || marina.state === state.toUpperCase())
        .filter((vessel) => !type || vessel.type === type)
        .filter((vessel) => !amenities || amenities.split(",").every((amenity) => vessel.amenities.includes(amenity)))
        .filter(
            ({ lengthFt }) => !sizeBand || sizeBand === (lengthFt > 40 ? "large" : lengthFt > 26 ? "medium" : "small")
        )
        .flatMap((vessel) => {
            const trip = cheapestTrip(vessel, search, now);
            if (!trip) return [];
            const total = trip.price + Math.round(trip.price / 10);
            return { vessel, itineraryId: trip.itinerary.id, total, date: date && trip.day };
        })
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
            .map((item) => [item.id, item.marina.city, item.itinerary.id, item.fromTotalCents, item.date])
    ).toEqual(
        expected.map(({ vessel, itineraryId, total, date }) => [
            vessel.id,
            vessel.marina.city,
            itineraryId,
            total,
            date,
        ])
    );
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

    const finds = (date: string) => plainSearch(vessels, { ...search, date, dateTo: date }, now).length > 0;
    const suggested = pages[0].nearestFreeDates ?? [];
    expect(suggested.filter(finds)).toEqual(suggested);
    expect(suggested).toHaveLength(expected.length > 0 ? 0 : Math.min(3, TELLING_DATES.filter(finds).length));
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
            fc.array(randomVessel, { minLength: 100, maxLength: 220, size: "max" }),
            searches,
            fc.array(round, { minLength: 3, maxLength: 3 }),
            async (catalogue, queries, rounds) => {
                await writer.restart(catalogue);
                for (const { now, edits } of rounds) {
                    await setClock(server.visitor, now);
                    for (const edit of edits) await writer.edit(edit);
                    const vessels = await readTables();
                    for (const search of queries)
                        mostPages = Math.max(mostPages, await expectAgreement(vessels, search, now));
                }
            }
        ),
        { seed: 2027, numRuns: 4, endOnFailure: true }
    );
    expect(mostPages).toBeGreaterThan(4);
});
