import type { DateRange } from "@boat-rental/core";
import type { ListedItinerary, Listing } from "./listings";

interface SharedSeason extends DateRange {
    vessels: Set<number>;
}

/**
 * The vessels that have a suitable trip in its seasons alone. They are kept by season, which many share, since a set for
 * each date would be built hundreds of times over.
 */
export class SeasonalTrips {
    private readonly seasons = new Map<string, SharedSeason>();

    constructor(
        listings: readonly (Listing | undefined)[],
        members: Iterable<number>,
        private readonly suits: (itinerary: ListedItinerary) => boolean
    ) {
        for (const number of members) this.update(number, undefined, listings[number]);
    }

    update(number: number, before: Listing | undefined, after: Listing | undefined): void {
        for (const { from, to } of this.seasonsOf(before)) {
            const season = this.seasons.get(from + to);
            season?.vessels.delete(number);
            if (season?.vessels.size === 0) this.seasons.delete(from + to);
        }
        for (const { from, to } of this.seasonsOf(after)) {
            const season = this.seasons.get(from + to) ?? { from, to, vessels: new Set() };
            season.vessels.add(number);
            this.seasons.set(from + to, season);
        }
    }

    /** A vessel in two such seasons is visited twice. */
    forEachOn(date: string, visit: (number: number) => void): void {
        for (const { from, to, vessels } of this.seasons.values()) {
            if (date >= from && date <= to) for (const number of vessels) visit(number);
        }
    }

    private seasonsOf(listing: Listing | undefined): DateRange[] {
        const trips = listing?.itineraries.filter((itinerary) => itinerary.seasonalOnly && this.suits(itinerary));
        return trips?.flatMap(({ seasons }) => seasons) ?? [];
    }
}
