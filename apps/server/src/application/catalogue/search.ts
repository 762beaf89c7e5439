import { searchOrderOf } from "@boat-rental/core";
import { PAGE_SIZE } from "../../domain/paging";
import type { VesselFilters, VesselSearch } from "../../domain/vessel-queries";
import type { MarinaPin, SearchPage } from "../../domain/vessels";
import { readCursor, writeCursor } from "./cursor";
import type { Offer } from "./listings";
import type { CatalogueMirror } from "./mirror";
import { nearestFreeDates } from "./nearest-dates";
import { select } from "./selection";

export interface SearchResult extends Omit<SearchPage, "items"> {
    offers: Offer[];
}

export async function searchVessels(mirror: CatalogueMirror, search: VesselSearch): Promise<SearchResult> {
    const { occasion, sort = "recommended", partySize, cursor, date } = search;
    const order = searchOrderOf(sort, occasion, partySize);
    const list = `${occasion} ${sort} ${order}`;
    const after = cursor === undefined ? undefined : readCursor(cursor, list);
    await mirror.catchUp();

    const { count, take } = await select(mirror, search);
    const total = count(occasion);
    const found = take(occasion, order, Math.min(total, PAGE_SIZE + 1), after);
    const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
    const result: SearchResult = {
        offers: found.slice(0, PAGE_SIZE),
        nextCursor: last ? writeCursor(last, list) : null,
    };
    if (after) return result;

    result.total = total;
    result.occasionCounts = { celebration: count("celebration"), leisure: count("leisure"), luxury: count("luxury") };
    const dates = date && total === 0 ? await nearestFreeDates(mirror, search, date) : [];
    if (dates.length > 0) result.nearestFreeDates = dates;
    return result;
}

export async function pinMarinas(mirror: CatalogueMirror, filters: VesselFilters): Promise<MarinaPin[]> {
    await mirror.catchUp();
    const { byMarina } = await select(mirror, filters);
    return byMarina(filters.occasion).map(({ first, count }) => ({
        marina: first.listing.marina,
        count,
        fromTotalCents: first.itinerary.totalCents,
    }));
}
