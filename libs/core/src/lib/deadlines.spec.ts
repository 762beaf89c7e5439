import { describe, expect, test } from "vitest";
import { HOUR_MS, instantOf, MINUTE_MS } from "./calendar";
import { groupRefusal, hasLapsed, holdDeadline, startRefusal } from "./deadlines";
import { statusAfter } from "./lifecycle";
import { acceptsDatePrice, cancelRefusal, dateChangeRefusal, refundPercent } from "./trip-changes";
import { fitsOneDay, sizeBandOf } from "./vessels";

const startsAt = instantOf("2027-03-20", "09:00");
const before = (hours, extraMs = 0) => startsAt - hours * HOUR_MS - extraMs;
const confirmed = { status: "confirmed", startsAt };

describe("boundaries", () => {
    test("refund tiers include 168 and 48 hours in the half", () => {
        const at = [before(168, 1), before(168), before(48), before(48, -1)];
        expect(at.map((now) => refundPercent(confirmed, "renter", now))).toEqual([100, 50, 50, 0]);
    });

    test("owners, staff and unconfirmed bookings refund everything", () => {
        expect(refundPercent(confirmed, "owner", before(1))).toBe(100);
        expect(refundPercent(confirmed, "staff", before(1))).toBe(100);
        expect(refundPercent({ status: "pending_payment", startsAt }, "renter", before(3))).toBe(100);
    });

    test("only staff cancel once the trip has started", () => {
        expect(cancelRefusal(confirmed, "renter", startsAt - 1)).toBeNull();
        expect(cancelRefusal(confirmed, "owner", startsAt)).toBe("trip_started");
        expect(cancelRefusal({ status: "completed", startsAt }, "staff", startsAt + 9 * HOUR_MS)).toBeNull();
    });

    test("a date changes once, more than 72 hours ahead, at the same price", () => {
        const trip = { ...confirmed, wasMoved: false, itineraryIsActive: true };
        expect(dateChangeRefusal(trip, before(72, 1))).toBeNull();
        expect(dateChangeRefusal(trip, before(72))).toBe("date_change_too_late");
        expect(dateChangeRefusal({ ...trip, wasMoved: true }, before(99))).toBe("date_change_used");
        expect(
            [999, 1000, 1001].map((cents) => acceptsDatePrice({ priceCents: 1000, isPostponed: false }, cents))
        ).toEqual([false, true, false]);
        expect(dateChangeRefusal({ ...trip, status: "pending_payment" }, before(99))).toBe("not_confirmed");
    });

    test("a group needs 96 hours and two people", () => {
        expect(groupRefusal(startsAt, 2, before(96))).toBeNull();
        expect(groupRefusal(startsAt, 2, before(96, -1))).toBe("group_too_soon");
        expect(groupRefusal(startsAt, 1, before(96))).toBe("group_of_one");
    });

    test("a hold ends at its deadline", () => {
        expect(holdDeadline("installments", startsAt, before(200))).toBe(before(200) + 30 * MINUTE_MS);
        expect(holdDeadline("group", startsAt, before(200))).toBe(before(152));
        expect(holdDeadline("group", startsAt, before(100))).toBe(before(72));
        expect([hasLapsed(10, 9), hasLapsed(10, 10)]).toEqual([false, true]);
    });

    test("a trip is bookable from 2 hours to 18 months ahead", () => {
        const eighteenMonthsBefore = instantOf("2025-09-20", "09:00");
        const at = [before(2), before(2, -1), eighteenMonthsBefore, eighteenMonthsBefore - 1];
        expect(at.map((now) => startRefusal(startsAt, now))).toEqual([null, "too_soon", null, "too_far_ahead"]);
    });

    test("a trip stays between 05:00 and 05:00", () => {
        expect([
            fitsOneDay("20:00", 9),
            fitsOneDay("20:00", 9.5),
            fitsOneDay("05:00", 24),
            fitsOneDay("04:59", 1),
        ]).toEqual([true, false, true, false]);
    });

    test("size bands end at 26 and 40 feet", () => {
        expect([26, 26.5, 40, 40.1].map(sizeBandOf)).toEqual(["small", "medium", "medium", "large"]);
    });
});

test("money never revives a closed booking", () => {
    expect(() => statusAfter("expired", "pay_in_full")).toThrow("expired booking");
    expect(() => statusAfter("cancelled", "pay_in_full")).toThrow("cancelled booking");
});
