import { expect, test } from "vitest";
import { instantOf } from "./calendar";
import { stoppingBlocksDate } from "./trip-changes";

test.each([
    ["late on the trip's day", "weather", false, instantOf("2027-03-13", "23:59"), true],
    ["after midnight", "weather", false, instantOf("2027-03-14", "00:00"), false],
    ["when it has no date", "breakdown", true, instantOf("2027-03-10", "09:00"), false],
    ["for another reason", "other", false, instantOf("2027-03-10", "09:00"), false],
])("whether a trip that is stopped %s blocks its date", (_when, reason, isPostponed, now, blocks) => {
    expect(stoppingBlocksDate({ date: "2027-03-13", isPostponed }, reason, now)).toBe(blocks);
});
