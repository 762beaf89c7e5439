import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "./calendar";
import { datesOf, lowestPrice, priceOn, pricesOf, seasonProblems, type Tariff } from "./tariffs";

const yearEnd = { from: "2027-12-26", to: "2028-01-02", priceCents: 400_000 };
const tariff: Tariff = { priceCents: 200_000, weekendPriceCents: 260_000, seasons: [yearEnd], seasonalOnly: false };

test.each([
    ["a Tuesday", "2027-12-14", 200_000],
    ["a Saturday", "2027-12-18", 260_000],
    ["a national holiday on a Tuesday", "2027-11-02", 260_000],
    ["Good Friday", "2027-03-26", 260_000],
    ["Carnaval Tuesday, which is no national holiday", "2027-02-09", 200_000],
    ["a season's first day, a Sunday", "2027-12-26", 400_000],
    ["a season's last day", "2028-01-02", 400_000],
    ["the day after a season", "2028-01-03", 200_000],
])("the price of %s", (_, date, cents) => {
    expect(priceOn(tariff, date)).toBe(cents);
});

test("without a weekend price, the base price holds all week", () => {
    expect(priceOn({ ...tariff, weekendPriceCents: null }, "2027-12-18")).toBe(200_000);
});

test("a seasonal-only itinerary runs on its seasons' dates alone", () => {
    const seasonal = { ...tariff, seasonalOnly: true };

    expect(priceOn(seasonal, "2027-12-25")).toBeNull();
    expect(priceOn(seasonal, "2027-12-31")).toBe(400_000);
    expect(pricesOf(seasonal)).toEqual([400_000]);
});

test("the lowest price is the least of the dates' own prices", () => {
    const price = fc.integer({ min: 1, max: 9 });
    const day = (offset: number) => addDays("2027-10-25", offset);
    const season = (start: number) =>
        fc
            .tuple(fc.nat(9), fc.nat(9), price)
            .map(([wait, days, priceCents]) => ({ from: day(start + wait), to: day(start + wait + days), priceCents }));
    const tariffs = fc.record({
        priceCents: price,
        weekendPriceCents: fc.option(price),
        seasons: fc.tuple(season(0), season(20)),
        seasonalOnly: fc.boolean(),
    });
    const someDates = fc.subarray(datesOf({ from: day(5), to: day(30) }));
    const property = fc.property(tariffs, someDates, someDates, (random, dates, taken) => {
        const prices = dates.filter((date) => !taken.includes(date)).flatMap((date) => priceOn(random, date) ?? []);
        expect(lowestPrice(random, dates, taken)).toBe(prices.length > 0 ? Math.min(...prices) : null);
        expect(pricesOf(random)).toEqual(expect.arrayContaining(prices));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
});

test("reversed and overlapping seasons are named, and neighbours are allowed", () => {
    const seasons = [
        yearEnd,
        { from: "2028-01-03", to: "2028-01-03" },
        { from: "2028-03-02", to: "2028-03-01" },
        { from: "2027-12-01", to: "2027-12-26" },
        { from: "2028-02-01", to: "2028-04-01" },
    ];

    expect(seasonProblems(seasons)).toEqual([
        { index: 2, field: "to", code: "season_reversed" },
        { index: 3, field: "from", code: "seasons_overlap" },
    ]);
});
