import { nearestFirst } from "@boat-rental/core";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { CatalogueMirror } from "./mirror";
import { tripFilterOf } from "./offers";
import { readDays, Selection, vesselsPassing } from "./selection";
import { StartWindow } from "./start-times";

const SUGGESTED_DATES = 3;

/** The dates nearest to `wanted` on which the other filters find a vessel, in calendar order. */
export async function nearestFreeDates(
    mirror: CatalogueMirror,
    filters: VesselFilters,
    wanted: string
): Promise<string[]> {
    const { index, context } = mirror;
    const trip = tripFilterOf(filters);
    const window = StartWindow.at(context.clock.now());
    const vessels = vesselsPassing(index, filters);
    if (new Selection(index, vessels, window).matching(trip).isEmpty()) return [];

    const found: string[] = [];
    for (const date of nearestFirst(window.dates, wanted)) {
        const hours = window.hoursOn(date);
        let runs = index.allYear(trip, hours).intersects(vessels);
        index.seasonal(trip, hours).forEachOn(date, (number) => (runs ||= vessels.has(number)));
        // A day on which nothing runs needs no look at its bookings.
        if (!runs) continue;
        const day = new Selection(index, vessels, window, await readDays(mirror, [date]));
        if (!day.matching(trip).isEmpty()) found.push(date);
        if (found.length === SUGGESTED_DATES) break;
    }
    return found.sort();
}
