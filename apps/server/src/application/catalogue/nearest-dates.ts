import { addDays } from "@boat-rental/core";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { CatalogueMirror } from "./mirror";
import { select } from "./selection";
import { StartWindow } from "./start-times";

const SUGGESTED_DATES = 3;

/** Every bookable date, nearest to `wanted` first. At equal distance the later one leads. */
function* datesAround(wanted: string, window: StartWindow): Generator<string> {
    const centre = window.clamp(wanted);
    yield centre;
    for (let days = 1, more = true; more; days++) {
        const pair = [addDays(centre, days), addDays(centre, -days)].filter((date) => window.clamp(date) === date);
        yield* pair;
        more = pair.length > 0;
    }
}

/** The dates nearest to `wanted` on which the other filters find a vessel, in calendar order. */
export async function nearestFreeDates(
    mirror: CatalogueMirror,
    filters: VesselFilters,
    wanted: string
): Promise<string[]> {
    const finds = async (date: string | undefined): Promise<boolean> =>
        (await select(mirror, { ...filters, date })).count(filters.occasion) > 0;
    if (!(await finds(undefined))) return [];

    const found: string[] = [];
    for (const date of datesAround(wanted, StartWindow.at(mirror.context.clock.now()))) {
        if (await finds(date)) found.push(date);
        if (found.length === SUGGESTED_DATES) break;
    }
    return found.sort();
}
