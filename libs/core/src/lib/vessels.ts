import type { SizeBand } from "./vocabulary";

export const SMALL_UP_TO_FT = 26;
export const MEDIUM_UP_TO_FT = 40;
export const DAY_STARTS_AT = "05:00";

export function sizeBandOf(lengthFt: number): SizeBand {
    if (lengthFt <= SMALL_UP_TO_FT) return "small";
    return lengthFt <= MEDIUM_UP_TO_FT ? "medium" : "large";
}

function hoursOf(time: string): number {
    return Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;
}

/** A vessel's day runs from 05:00 to 05:00, so that a trip past midnight still holds a single date. */
export function fitsOneDay(startTime: string, durationHours: number): boolean {
    const hoursIntoDay = hoursOf(startTime) - hoursOf(DAY_STARTS_AT);
    return hoursIntoDay >= 0 && hoursIntoDay + durationHours <= 24;
}
