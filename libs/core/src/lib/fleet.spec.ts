import { expect, test } from "vitest";
import { HOUR_MS } from "./calendar";
import {
    savingAsksForReview,
    isReviewOverdue,
    marinaMatches,
    readDurationHours,
    readItineraryPrice,
    readLengthFt,
    readStartTimes,
    readState,
} from "./fleet";

test.each([
    ["R$ 2.000", readItineraryPrice, 200_000],
    ["500.000,01", readItineraryPrice, null],
    ["26,5", readLengthFt, 26.5],
    ["32 pés", readLengthFt, 32],
    ["9 m", readLengthFt, null],
    ["4,5 h", readDurationHours, 4.5],
    ["4 h 30 min", readDurationHours, 4.5],
    ["4:15", readDurationHours, 4.25],
    ["25", readDurationHours, null],
    ["14h30 e 9h, 09:00", readStartTimes, ["09:00", "14:30"]],
    ["9\u200bh, 14:30\ufe0d", readStartTimes, ["09:00", "14:30"]],
    ["9, 25h", readStartTimes, null],
    ["9 am", readStartTimes, null],
    [",", readStartTimes, null],
    [" rj", readState, "RJ"],
    ["XX", readState, null],
])("reading %j", (typed, read, clean) => {
    expect(read(typed)).toEqual(clean);
});

test("a luxury tag needs a review on each itinerary that gains it", () => {
    const documentIds = { registration: "r", insurance: "i", owner_id: "o" };
    const documents = Object.entries(documentIds).map(([kind, id]) => ({ kind, id }));
    const luxury = { id: "1", occasions: ["luxury"] };
    const vessel = { status: "approved", capacity: 8, skipperLicense: "A", documents, itineraries: [luxury] };
    const adding = (occasion) => ({ ...vessel, documentIds, itineraries: [luxury, { occasions: [occasion] }] });
    expect(savingAsksForReview(vessel, adding("leisure"))).toBe(false);
    expect(savingAsksForReview(vessel, adding("luxury"))).toBe(true);
});

test("a review is overdue past 20 hours", () => {
    expect([isReviewOverdue(0, 20 * HOUR_MS), isReviewOverdue(0, 20 * HOUR_MS + 1)]).toEqual([false, true]);
});

test.each([
    ["verolme angra", true],
    ["Angra dos Reis, RJ", true],
    ["  MARÍNA ", true],
    ["verolme paraty", false],
])("typing %j finds Marina Verolme: %s", (typed, isFound) => {
    expect(marinaMatches({ name: "Marina Verolme", city: "Angra dos Reis", state: "RJ" }, typed)).toBe(isFound);
});
