import { expect, test } from "vitest";
import { comingPeriods, PERIOD_NAMES } from "./holidays";

const coming = (today: string) =>
    Object.fromEntries(comingPeriods(today).map(({ name, from, to }) => [name, `${from} ${to}`]));

test("every period comes once, the holidays soonest first", () => {
    expect(comingPeriods("2027-01-06").map(({ name }) => name)).toEqual(PERIOD_NAMES);
    expect(comingPeriods("2027-11-21").map(({ name }) => name)).toEqual([
        ...PERIOD_NAMES.slice(0, 2),
        ...PERIOD_NAMES.slice(-2),
        ...PERIOD_NAMES.slice(2, -2),
    ]);
});

test("a holiday takes the days off around it", () => {
    expect(coming("2027-01-06")).toMatchObject({
        this_weekend: "2027-01-09 2027-01-10",
        next_weekend: "2027-01-16 2027-01-17",
        carnival: "2027-02-06 2027-02-09",
        easter: "2027-03-26 2027-03-28",
        tiradentes: "2027-04-21 2027-04-21",
        republic: "2027-11-13 2027-11-15",
        reveillon: "2027-12-31 2027-12-31",
    });
});

test("a period that has begun starts today, and one that has passed is next year's", () => {
    expect(coming("2027-02-07")).toMatchObject({
        this_weekend: "2027-02-07 2027-02-07",
        next_weekend: "2027-02-13 2027-02-14",
        carnival: "2027-02-07 2027-02-09",
    });
    expect(coming("2027-02-10").carnival).toBe("2028-02-26 2028-02-29");
});
