import { lowestPrice, priceOn, quote, runsPastMidnight } from "@boat-rental/core";
import type { TypedFastBitSet } from "typedfastbitset";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { ListedItinerary, Listing } from "./listings";
import { startsWithin, type Hours, type StartWindow } from "./start-times";

/** The filters that one and the same itinerary must pass. */
export type TripFilter = Pick<VesselFilters, "occasion" | "fuelIncluded" | "pastMidnight">;

/** A vessel at the price of one itinerary: on one day or, without a date, the lowest still bookable. */
export interface Offer {
    listing: Listing;
    itinerary: ListedItinerary;
    totalCents: number;
    date?: string;
}

/** A bookable date, and the vessels that are spoken for on it. */
export interface Day {
    date: string;
    hours: Hours;
    taken: TypedFastBitSet;
}

/** Always of one shape, which keeps the loops that read it fast. */
export function tripFilterOf({ occasion, fuelIncluded, pastMidnight }: TripFilter): TripFilter {
    return { occasion, fuelIncluded, pastMidnight };
}

const NO_TIMES: readonly string[] = [];

/** The itinerary's start times that pass the filter. */
export function suitableTimes(itinerary: ListedItinerary, trip: TripFilter): readonly string[] {
    const { startTimes, durationHours, occasions, inclusions } = itinerary;
    if (trip.occasion && !occasions.includes(trip.occasion)) return NO_TIMES;
    if (trip.fuelIncluded && inclusions.fuel !== "included") return NO_TIMES;
    return trip.pastMidnight ? startTimes.filter((time) => runsPastMidnight(time, durationHours)) : startTimes;
}

function cheaper(
    best: Offer | undefined,
    listing: Listing,
    itinerary: ListedItinerary,
    priceCents: number | null,
    date?: string
): Offer | undefined {
    if (priceCents === null) return best;
    const { totalCents } = quote(priceCents);
    return best && best.totalCents <= totalCents ? best : { listing, itinerary, totalCents, date };
}

/** The itinerary's lowest price that can still be booked, before the fee. */
export function fromPrice(
    listing: Listing,
    itinerary: ListedItinerary,
    trip: TripFilter,
    window: StartWindow
): number | null {
    const times = suitableTimes(itinerary, trip);
    return times.length > 0 ? lowestPrice(itinerary, window.datesFor(times), listing.takenInSeason) : null;
}

/** The cheapest offer without a date. A tie goes to the owner's first itinerary. */
export function lowestOffer(listing: Listing, trip: TripFilter, window: StartWindow): Offer | undefined {
    let best: Offer | undefined;
    for (const itinerary of listing.itineraries) {
        best = cheaper(best, listing, itinerary, fromPrice(listing, itinerary, trip, window));
    }
    return best;
}

/** The cheapest offer on any free one of the days. A tie goes to the earliest day, then to the owner's first itinerary. */
export function cheapestOn(
    listing: Listing,
    number: number,
    trip: TripFilter,
    days: readonly Day[]
): Offer | undefined {
    let best: Offer | undefined;
    for (const { date, hours, taken } of days) {
        if (taken.has(number)) continue;
        for (const itinerary of listing.itineraries) {
            if (!startsWithin(suitableTimes(itinerary, trip), hours)) continue;
            best = cheaper(best, listing, itinerary, priceOn(itinerary, date), date);
        }
    }
    return best;
}
