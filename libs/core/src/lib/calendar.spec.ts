import { describe, expect, test } from "vitest";
import { addDays, dateOf, dateParts, HOUR_MS, instantOf, isCalendarDate, timeOf } from "./calendar";

describe("the calendar", () => {
    test("is in Brasília time", () => {
        expect(new Date(instantOf("2027-03-20", "09:00")).toISOString()).toBe("2027-03-20T12:00:00.000Z");
        const lateEvening = Date.parse("2027-03-21T02:30:00Z");
        expect([dateOf(lateEvening), timeOf(lateEvening)]).toEqual(["2027-03-20", "23:30"]);
    });

    test("follows the zone's history", () => {
        expect(new Date(instantOf("2018-01-10", "09:00")).toISOString()).toBe("2018-01-10T11:00:00.000Z");
    });

    test("knows real dates", () => {
        expect(["2028-02-29", "2027-02-29", "2027-3-1", "20270301", "0000-01-01"].map(isCalendarDate)).toEqual([
            true,
            false,
            false,
            false,
            false,
        ]);
        expect(addDays("2027-12-31", 1)).toBe("2028-01-01");
        expect(dateParts("2027-03-20")).toEqual({ year: 2027, month: 3, day: 20, weekday: 6 });
    });

    test("a date and a time lead back to themselves through a year with summer time", () => {
        const onTheWall = (instant: number) => [dateOf(instant), timeOf(instant)] as const;
        const start = Date.parse("2018-01-01T00:30Z");
        const hours = Array.from({ length: 365 * 24 }, (_, hour) => onTheWall(start + hour * HOUR_MS));
        expect(hours.map((hour) => onTheWall(instantOf(...hour)))).toEqual(hours);
    });

    test.each([
        ["2027-02-30", "09:00"],
        ["2027-03-01", "25:00"],
        ["tomorrow", "09:00"],
        ["2027-03-01", ""],
    ])("%s at %s is no instant", (date, time) => {
        expect(instantOf(date, time)).toBeNaN();
    });
});
