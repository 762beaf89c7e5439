import { bookableWindow, dateOf, datesOf, MINUTE_MS, timeOf } from "@boat-rental/core";

/** Clock times, both included. */
export type Hours = readonly [from: string, to: string];
export const WHOLE_DAY: Hours = ["00:00", "23:59"];
export const NO_HOURS: Hours = ["23:59", "00:00"];

/** The bookable window in the terms of an itinerary: dates and whole minutes. */
export class StartWindow {
    private static latest: StartWindow | undefined;
    readonly firstDate: string;
    readonly lastDate: string;
    readonly dates: readonly string[];
    /** The dates without the first, the last or both, for itineraries whose start times miss those days. */
    private readonly shortened: readonly (readonly string[])[];
    private readonly firstTime: string;
    private readonly lastTime: string;

    /** The window moves once a minute, and working it out costs more than a search. */
    static at(now: number): StartWindow {
        const instant = now % MINUTE_MS === 0 ? now : now - (now % MINUTE_MS) + 1;
        if (this.latest?.instant !== instant) this.latest = new StartWindow(instant);
        return this.latest;
    }

    private constructor(readonly instant: number) {
        const { earliestStart, latestStart, lastDate } = bookableWindow(instant);
        const firstStart = Math.ceil(earliestStart / MINUTE_MS) * MINUTE_MS;
        this.firstDate = dateOf(firstStart);
        this.firstTime = timeOf(firstStart);
        this.lastDate = lastDate;
        this.lastTime = timeOf(latestStart);
        const dates = datesOf({ from: this.firstDate, to: lastDate });
        this.dates = dates;
        this.shortened = [dates, dates.slice(1), dates.slice(0, -1), dates.slice(1, -1)];
    }

    /** The bookable date nearest to this one. */
    clamp(date: string): string {
        if (date < this.firstDate) return this.firstDate;
        return date > this.lastDate ? this.lastDate : date;
    }

    /** The dates on which one of these start times can be booked. */
    datesFor(startTimes: readonly string[]): readonly string[] {
        const missesFirst = startTimes.every((time) => time < this.firstTime);
        const missesLast = startTimes.every((time) => time > this.lastTime);
        return this.shortened[Number(missesFirst) + 2 * Number(missesLast)] ?? [];
    }

    /** When a trip on that date may start. */
    hoursOn(date: string): Hours {
        if (date < this.firstDate || date > this.lastDate) return NO_HOURS;
        if (date === this.firstDate) return [this.firstTime, WHOLE_DAY[1]];
        return date === this.lastDate ? [WHOLE_DAY[0], this.lastTime] : WHOLE_DAY;
    }
}

export function startsWithin(startTimes: readonly string[], hours: Hours): boolean {
    if (hours === WHOLE_DAY) return startTimes.length > 0;
    return startTimes.some((time) => time >= hours[0] && time <= hours[1]);
}
