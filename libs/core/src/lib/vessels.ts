import type { SizeBand } from "./vocabulary";

export const SMALL_UP_TO_FT = 26;
export const MEDIUM_UP_TO_FT = 40;
export const DAY_STARTS_AT = "05:00";

export const MAX_CABINS = 20;

/** Optional, and says more than the type does. Where a vessel has one, it is shown in the type's place. */
export const VESSEL_STYLES = ["schooner", "catamaran", "trawler", "riverboat", "pontoon"] as const;
export type VesselStyle = (typeof VESSEL_STYLES)[number];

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

/** What makes a trip on 31 December a Réveillon. */
export function runsPastMidnight(startTime: string, durationHours: number): boolean {
    return hoursOf(startTime) + durationHours > 24;
}
