import { instantOf, startRefusal } from "@boat-rental/core";

/** The start times that can still be booked on a date. All of them, while no date is chosen. */
export function openTimesOn({ startTimes }: { startTimes: string[] }, date: string | undefined, now: number): string[] {
    return startTimes.filter((time) => !date || !startRefusal(instantOf(date, time), now));
}
