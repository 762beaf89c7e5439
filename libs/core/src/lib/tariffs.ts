import { addDays } from "./calendar";
import { isWeekendOrHoliday, type DateRange } from "./holidays";

export const MAX_SEASONS = 12;

export interface Season extends DateRange {
    priceCents: number;
}

/** What an itinerary costs, before the fee, through the year. A row of `itineraries` is one. */
export interface Tariff {
    priceCents: number;
    /** Null means the base price. */
    weekendPriceCents: number | null;
    seasons: readonly Season[];
    seasonalOnly: boolean;
}

export function seasonOn({ seasons }: Pick<Tariff, "seasons">, date: string): Season | undefined {
    return seasons.find(({ from, to }) => date >= from && date <= to);
}

/** The one function that prices a date. Null when the itinerary does not run that day. `quote` adds the fee. */
export function priceOn(tariff: Tariff, date: string): number | null {
    const season = seasonOn(tariff, date);
    if (season) return season.priceCents;
    if (tariff.seasonalOnly) return null;
    return tariff.weekendPriceCents !== null && isWeekendOrHoliday(date) ? tariff.weekendPriceCents : tariff.priceCents;
}

/** Every price that `priceOn` can answer. */
export function pricesOf({ priceCents, weekendPriceCents, seasons, seasonalOnly }: Tariff): number[] {
    const everyday = seasonalOnly ? [] : [priceCents, weekendPriceCents ?? priceCents];
    return [...new Set([...everyday, ...seasons.map((season) => season.priceCents)])];
}

function positionOf(date: string, sortedDates: readonly string[]): number {
    let low = 0;
    for (let high = sortedDates.length; low < high;) {
        const middle = (low + high) >>> 1;
        if ((sortedDates[middle] as string) < date) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The "from" price: the least that `priceOn` answers on the dates that are not taken, found without pricing each. */
export function lowestPrice(
    tariff: Tariff,
    sortedDates: readonly string[],
    takenDates: readonly string[] = []
): number | null {
    let lowest = Infinity;
    const floor = tariff.seasonalOnly ? Infinity : Math.min(tariff.priceCents, tariff.weekendPriceCents ?? Infinity);
    for (const date of tariff.seasonalOnly ? [] : sortedDates) {
        if (!takenDates.includes(date)) lowest = Math.min(lowest, priceOn(tariff, date) ?? Infinity);
        if (lowest <= floor) break;
    }
    for (const { from, to, priceCents } of tariff.seasons) {
        if (priceCents >= lowest) continue;
        let at = positionOf(from, sortedDates);
        while (takenDates.includes(sortedDates[at] ?? "")) at += 1;
        const firstFree = sortedDates[at];
        if (firstFree !== undefined && firstFree <= to) lowest = priceCents;
    }
    return lowest === Infinity ? null : lowest;
}

export function datesOf({ from, to }: DateRange): string[] {
    const dates: string[] = [];
    for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
    return dates;
}

export interface SeasonProblem {
    /** Of the season to mend: of two that overlap, the later in the list. */
    index: number;
    field: "from" | "to";
    code: "season_reversed" | "seasons_overlap";
}

export function seasonProblems(seasons: readonly DateRange[]): SeasonProblem[] {
    return seasons.flatMap(({ from, to }, index): SeasonProblem[] => {
        if (to < from) return [{ index, field: "to", code: "season_reversed" }];
        const overlaps = (other: DateRange): boolean => other.from <= other.to && other.from <= to && from <= other.to;
        return seasons.slice(0, index).some(overlaps) ? [{ index, field: "from", code: "seasons_overlap" }] : [];
    });
}

/** Whether a price shown without a date is only a "from" price. */
export function priceVaries(tariff: Tariff): boolean {
    return pricesOf(tariff).length > 1;
}
