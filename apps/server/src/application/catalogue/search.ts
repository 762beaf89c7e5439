import { searchOrderOf, type Occasion } from "@boat-rental/core";
import { PAGE_SIZE } from "../../domain/paging";
import type { VesselFilters, VesselSearch } from "../../domain/vessel-queries";
import type { SearchPage } from "../../domain/vessels";
import { readCursor, writeCursor } from "./cursor";
import type { CatalogueMirror } from "./mirror";
import { tripFilterOf, type Offer } from "./offers";
import { placeOf } from "./ranking";
import { nearestFreeDates } from "./nearest-dates";
import { select, type Tally } from "./selection";

export interface SearchResult extends Omit<SearchPage, "items"> {
    offers: Offer[];
}

export async function searchVessels(mirror: CatalogueMirror, search: VesselSearch): Promise<SearchResult> {
    const { occasion, sort = "recommended", partySize, cursor, date } = search;
    const order = searchOrderOf(sort, occasion, partySize);
    const list = `${occasion} ${sort} ${order}`;
    const after = cursor === undefined ? undefined : readCursor(cursor, list);
    await mirror.catchUp();

    const selection = await select(mirror, search);
    const trip = tripFilterOf(search);
    const found = selection.matching(trip);
    const offers = selection.take(found, trip, order, PAGE_SIZE + 1, after);
    const last = offers.length > PAGE_SIZE ? offers[PAGE_SIZE - 1] : undefined;
    const result: SearchResult = {
        offers: offers.slice(0, PAGE_SIZE),
        nextCursor: last ? writeCursor(placeOf(order, last.listing, last.totalCents), list) : null,
    };
    if (after) return result;

    const total = found.size();
    const count = (other: Occasion): number =>
        other === occasion ? total : selection.matching({ ...trip, occasion: other }).size();
    result.total = total;
    result.occasionCounts = { celebration: count("celebration"), leisure: count("leisure"), luxury: count("luxury") };
    const dates = date && total === 0 ? await nearestFreeDates(mirror, search, date) : [];
    if (dates.length > 0) result.nearestFreeDates = dates;
    return result;
}

export async function pinMarinas(mirror: CatalogueMirror, filters: VesselFilters): Promise<Tally[]> {
    await mirror.catchUp();
    return (await select(mirror, filters)).byMarina(tripFilterOf(filters));
}
