import { sizeBandOf, type Occasion, type SearchOrder } from "@boat-rental/core";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { CatalogueMirror } from "./mirror";
import type { Place, RankedOffer, Tally } from "./ranking";
import { NO_HOURS, StartWindow, WHOLE_DAY } from "./start-times";

/** The vessels that pass every filter but the occasion. */
export interface Selection {
    count(occasion: Occasion | undefined): number;
    take(occasion: Occasion | undefined, order: SearchOrder, limit: number, after?: Place): RankedOffer[];
    /** Each marina's cheapest offer and count, cheapest first. */
    byMarina(occasion: Occasion | undefined): Tally[];
}

export async function select({ index, taken, context }: CatalogueMirror, filters: VesselFilters): Promise<Selection> {
    const { city, marinaId, date, partySize, type, sizeBand } = filters;
    const now = context.clock.now();
    const hours = date ? StartWindow.at(now).hoursOn(date) : WHOLE_DAY;
    const takenVessels = date && hours !== NO_HOURS ? await taken.on(date) : undefined;

    const vessels = index.offering(undefined, hours).clone();
    const facets = [
        city !== undefined && index.facet(`city ${city}`, (listing) => listing.cityKey === city),
        marinaId && index.facet(`marina ${marinaId}`, (listing) => listing.marina.id === marinaId),
        partySize && index.facet(`party ${partySize}`, (listing) => listing.capacity >= partySize),
        type && index.facet(`type ${type}`, (listing) => listing.type === type),
        sizeBand && index.facet(`size ${sizeBand}`, (listing) => sizeBandOf(listing.lengthFt) === sizeBand),
    ];
    for (const facet of facets) if (facet) vessels.intersection(facet);
    takenVessels?.removeFrom(vessels, now);

    return {
        count: (occasion) => vessels.intersection_size(index.offering(occasion, hours)),
        take: (occasion, order, limit, after) => index.ranking(occasion, hours, order).take(vessels, limit, after),
        byMarina: (occasion) => index.ranking(occasion, hours, "price").tally(vessels, index.marinas),
    };
}
