import { evenPlan, maxShares } from "./pricing";
import type { Amenity, Occasion } from "./vocabulary";

export const SEARCH_SORTS = ["recommended", "price", "capacity"] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** The longest range of dates that one search covers. */
export const MAX_SEARCH_DAYS = 31;

/** What a family asks for first. */
export const FAMILY_AMENITIES: readonly Amenity[] = ["toilet", "shade", "child_life_jackets"];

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

/** One share of the total, among as many of the party as can pay. */
export function pricePerPersonCents(totalCents: number, people: number): number {
    return evenPlan(totalCents, maxShares(people)).eachCents;
}

/** What an order looks at, besides the total of the vessel's matching itinerary. */
export interface Rankable {
    amenities: readonly Amenity[];
    capacity: number;
    lengthFt: number;
}

/** Lower comes first. The second number breaks ties of the first. */
export type Rank = readonly [number, number];

function equipment(occasion: Occasion, { amenities }: Rankable): number {
    return -amenitiesFor(occasion, amenities).length;
}

export const SEARCH_ORDERS = {
    price: (vessel, total) => [total, -vessel.capacity],
    capacity: (vessel, total) => [-vessel.capacity, total],
    dayOut: (vessel, total) => [equipment("celebration", vessel) + equipment("leisure", vessel), total],
    fullBoatParty: (vessel, total) => [equipment("celebration", vessel), pricePerPersonCents(total, vessel.capacity)],
    // One party divides every total alike, so its price per person orders as the total does.
    knownParty: (vessel, total) => [equipment("celebration", vessel), total],
    luxury: (vessel, _total) => [equipment("luxury", vessel), -vessel.lengthFt],
} satisfies Record<string, (vessel: Rankable, totalCents: number) => Rank>;
export type SearchOrder = keyof typeof SEARCH_ORDERS;

export function searchOrderOf(sort: SearchSort, occasion?: Occasion, partySize?: number): SearchOrder {
    if (sort !== "recommended") return sort;
    if (occasion === "celebration") return partySize === undefined ? "fullBoatParty" : "knownParty";
    if (occasion === "leisure") return "price";
    return occasion ?? "dayOut";
}
