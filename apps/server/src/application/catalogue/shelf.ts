import { SEARCH_ORDERS, type Occasion, type Rank, type SearchOrder } from "@boat-rental/core";
import type { Itinerary } from "../../domain/vessels";
import type { Listing } from "./listings";
import { startsWithin, type Hours } from "./start-times";

/** A place in an order. The vessel's id breaks ties, so no two places are equal. */
export interface Place {
    rank: Rank;
    id: string;
}

/** A vessel at the price of its cheapest itinerary that matches. */
export interface Offer extends Place {
    listing: Listing;
    itinerary: Itinerary;
}

export function comparePlaces(a: Place, b: Place): number {
    return a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** The listings of one city, or of all, with their itineraries that start within some hours. It never changes. */
export class Shelf {
    private readonly sorted = new Map<string, Offer[]>();

    constructor(
        readonly listings: readonly Listing[],
        private readonly hours: Hours
    ) {}

    offers(occasion: Occasion | undefined, order: SearchOrder): readonly Offer[] {
        const key = `${occasion} ${order}`;
        let offers = this.sorted.get(key);
        if (!offers) {
            offers = this.listings.flatMap((listing) => this.offerOf(listing, occasion, order)).sort(comparePlaces);
            this.sorted.set(key, offers);
        }
        return offers;
    }

    private offerOf(listing: Listing, occasion: Occasion | undefined, order: SearchOrder): Offer | [] {
        const [itinerary] = listing.itineraries
            .filter(
                (trip) => (!occasion || trip.occasions.includes(occasion)) && startsWithin(trip.startTimes, this.hours)
            )
            .sort((a, b) => a.totalCents - b.totalCents);
        if (!itinerary) return [];
        const { id, amenities, capacity, lengthFt } = listing;
        const rank = SEARCH_ORDERS[order]({ amenities, capacity, lengthFt, totalCents: itinerary.totalCents });
        return { id, rank, listing, itinerary };
    }
}
