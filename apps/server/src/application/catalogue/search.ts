import { addDays, searchOrderOf, type Occasion } from "@boat-rental/core";
import { PAGE_SIZE } from "../../domain/paging";
import type { VesselFilters, VesselSearch } from "../../domain/vessel-queries";
import type { MarinaPin, SearchPage } from "../../domain/vessels";
import { readCursor, writeCursor } from "./cursor";
import type { CatalogueMirror } from "./mirror";
import { select } from "./selection";
import { comparePlaces } from "./shelf";
import { StartWindow } from "./start-times";

async function nearestFreeDates(mirror: CatalogueMirror, filters: VesselFilters, wanted: string): Promise<string[]> {
    async function finds(date?: string): Promise<boolean> {
        const { shelf, admits } = await select(mirror, { ...filters, date });
        return shelf.offers(filters.occasion, "price").some((offer) => admits(offer.listing));
    }
    if (!(await finds())) return [];
    const { firstDate, lastDate } = StartWindow.at(mirror.context.clock.now());
    const centre = [firstDate, wanted, lastDate].sort()[1] ?? wanted;
    const found: string[] = [];
    for (let step = 0; step < 1200 && found.length < 3; step++) {
        const date = addDays(centre, step % 2 ? (step + 1) / 2 : -step / 2);
        if (await finds(date)) found.push(date);
    }
    return found.sort();
}

export async function searchVessels(mirror: CatalogueMirror, search: VesselSearch): Promise<SearchPage> {
    const { occasion, sort = "recommended", partySize, cursor, date } = search;
    const order = searchOrderOf(sort, occasion, partySize);
    const list = `${occasion} ${sort} ${order}`;
    const after = cursor && readCursor(cursor, list);
    await mirror.catchUp();
    const { shelf, admits } = await select(mirror, search);
    const offers = shelf
        .offers(occasion, order)
        .filter((offer) => admits(offer.listing) && (!after || comparePlaces(offer, after) > 0));
    const last = offers.length > PAGE_SIZE ? offers[PAGE_SIZE - 1] : undefined;
    const page = {
        items: offers.slice(0, PAGE_SIZE).map(({ listing, itinerary }) => ({
            ...listing,
            coverFullUrl: listing.photoUrls[0] ?? null,
            itinerary,
            fromTotalCents: itinerary.totalCents,
        })),
        nextCursor: last ? writeCursor(last, list) : null,
    };
    if (after) return page;
    const count = (counted: Occasion): number =>
        shelf.offers(counted, "price").filter((offer) => admits(offer.listing)).length;
    const dates = date && offers.length === 0 ? await nearestFreeDates(mirror, search, date) : [];
    return {
        ...page,
        total: offers.length,
        occasionCounts: { celebration: count("celebration"), leisure: count("leisure"), luxury: count("luxury") },
        ...(dates.length > 0 && { nearestFreeDates: dates }),
    };
}

export async function pinMarinas(mirror: CatalogueMirror, filters: VesselFilters): Promise<MarinaPin[]> {
    await mirror.catchUp();
    const { shelf, admits } = await select(mirror, filters);
    const pins = new Map<string, MarinaPin>();
    for (const { listing, itinerary } of shelf.offers(filters.occasion, "price")) {
        if (!admits(listing)) continue;
        const pin = pins.get(listing.marina.id);
        if (pin) pin.count += 1;
        else pins.set(listing.marina.id, { marina: listing.marina, count: 1, fromTotalCents: itinerary.totalCents });
    }
    return [...pins.values()];
}
