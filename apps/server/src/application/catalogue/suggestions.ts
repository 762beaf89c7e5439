import { comingPeriods, type Period } from "@boat-rental/core";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { SuggestedCity, SuggestedPeriod, Suggestions } from "../../domain/vessels";
import type { CatalogueMirror } from "./mirror";
import { tripFilterOf } from "./offers";
import { select } from "./selection";
import { StartWindow } from "./start-times";

async function suggestCities(mirror: CatalogueMirror, filters: VesselFilters): Promise<SuggestedCity[]> {
    const anywhere = await select(mirror, { ...filters, city: undefined, state: undefined, marinaId: undefined });
    const cities = new Map<string, SuggestedCity>();
    // The tallies come cheapest first, so a city's first one holds its lowest price.
    for (const { cheapest, count } of anywhere.byMarina(tripFilterOf(filters))) {
        const { city, cityKey, state, lat, lng } = cheapest.listing.marina;
        const key = `${state} ${cityKey}`;
        const known = cities.get(key);
        if (known) known.count += count;
        else cities.set(key, { city, state, lat, lng, count, fromTotalCents: cheapest.totalCents });
    }
    return [...cities.values()].sort((a, b) => b.count - a.count);
}

async function suggestPeriod(
    mirror: CatalogueMirror,
    filters: VesselFilters,
    period: Period
): Promise<SuggestedPeriod[]> {
    const selection = await select(mirror, { ...filters, date: period.from, dateTo: period.to });
    // A Réveillon is spent aboard. Only where no trip does that are the day's other trips offered.
    for (const pastMidnight of period.name === "reveillon" ? [true, false] : [false]) {
        const trip = tripFilterOf({ ...filters, pastMidnight });
        const found = selection.matching(trip);
        const [cheapest] = selection.take(found, trip, "price", 1);
        if (cheapest) return [{ ...period, pastMidnight, count: found.size(), fromTotalCents: cheapest.totalCents }];
    }
    return [];
}

/** The places and the days that have vessels for the other filters. */
export async function suggest(mirror: CatalogueMirror, filters: VesselFilters): Promise<Suggestions> {
    await mirror.catchUp();
    const periods = comingPeriods(StartWindow.at(mirror.context.clock.now()).firstDate);
    return {
        cities: await suggestCities(mirror, filters),
        periods: (await Promise.all(periods.map((period) => suggestPeriod(mirror, filters, period)))).flat(),
    };
}
