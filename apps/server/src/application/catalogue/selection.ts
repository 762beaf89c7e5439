import { hasLapsed } from "@boat-rental/core";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { Listing } from "./listings";
import type { CatalogueMirror } from "./mirror";
import { Shelf } from "./shelf";
import { StartWindow, WHOLE_DAY } from "./start-times";

export interface Selection {
    shelf: Shelf;
    admits(listing: Listing): boolean;
}

export async function select(mirror: CatalogueMirror, filters: VesselFilters): Promise<Selection> {
    const { city, marinaId, date, partySize = 1, type, sizeBand } = filters;
    const now = mirror.context.clock.now();
    const hours = date ? StartWindow.at(now).hoursOn(date) : WHOLE_DAY;
    const taken = date && hours ? await mirror.takenOn(date) : null;
    return {
        shelf: hours ? mirror.shelf(city, hours) : new Shelf([], WHOLE_DAY),
        admits: (listing) =>
            listing.capacity >= partySize &&
            (!type || listing.type === type) &&
            (!sizeBand || listing.sizeBand === sizeBand) &&
            (!marinaId || listing.marina.id === marinaId) &&
            hasLapsed(taken?.get(listing.id) ?? 0, now),
    };
}
