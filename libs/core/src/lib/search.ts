import { evenPlan } from "./pricing";
import type { Amenity, Occasion } from "./vocabulary";

export const SEARCH_SORTS = ["recommended", "price", "capacity"] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** The party, leisure and premium amenities, in the order that a card names them. */
export const OCCASION_AMENITIES: Record<Occasion, readonly Amenity[]> = {
    celebration: ["sound", "grill", "toilet"],
    leisure: ["shade", "snorkel"],
    luxury: ["suite", "air_conditioning"],
};

/** Those of a vessel's amenities that matter for the occasion. */
export function amenitiesFor(occasion: Occasion, amenities: readonly Amenity[]): Amenity[] {
    return OCCASION_AMENITIES[occasion].filter((amenity) => amenities.includes(amenity));
}

/** One share of the total: among the party, or among a full boat while the party size is unknown. */
export function pricePerPersonCents(totalCents: number, capacity: number, partySize?: number): number {
    return evenPlan(totalCents, partySize ?? capacity).eachCents;
}

/** What an order looks at: a vessel, at the total of its matching itinerary. */
export interface Rankable {
    amenities: readonly Amenity[];
    capacity: number;
    lengthFt: number;
    totalCents: number;
}

/** Lower comes first. The second number breaks ties of the first. */
export type Rank = readonly [number, number];

function equipment(occasion: Occasion, { amenities }: Rankable): number {
    return -amenitiesFor(occasion, amenities).length;
}

export const SEARCH_ORDERS = {
    price: (offer) => [offer.totalCents, -offer.capacity],
    capacity: (offer) => [-offer.capacity, offer.totalCents],
    dayOut: (offer) => [equipment("celebration", offer) + equipment("leisure", offer), offer.totalCents],
    fullBoatParty: (offer) => [equipment("celebration", offer), pricePerPersonCents(offer.totalCents, offer.capacity)],
    // One party divides every total alike, so its price per person orders as the total does.
    knownParty: (offer) => [equipment("celebration", offer), offer.totalCents],
    luxury: (offer) => [equipment("luxury", offer), -offer.lengthFt],
} satisfies Record<string, (offer: Rankable) => Rank>;
export type SearchOrder = keyof typeof SEARCH_ORDERS;

export function searchOrderOf(sort: SearchSort, occasion?: Occasion, partySize?: number): SearchOrder {
    if (sort !== "recommended") return sort;
    if (occasion === "celebration") return partySize === undefined ? "fullBoatParty" : "knownParty";
    if (occasion === "leisure") return "price";
    return occasion ?? "dayOut";
}
