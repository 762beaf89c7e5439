import { SEARCH_ORDERS, type Occasion, type SearchOrder } from "@boat-rental/core";
import { LRUCache } from "lru-cache";
import { TypedFastBitSet } from "typedfastbitset";
import { bestItinerary, type Listing } from "./listings";
import { Ranking } from "./ranking";
import { NO_HOURS, WHOLE_DAY, type Hours } from "./start-times";

const MAX_FACETS = 3000;
const MAX_RANKINGS = 48;
/** Past this many changes at once, sorting again costs less than moving each vessel. */
const MAX_PATCHED = 1000;

interface Facet {
    test(listing: Listing): boolean;
    members: TypedFastBitSet;
}

/** The listings, each under a small number. Facets and rankings are built on first use, and patched from then on. */
export class ListingIndex {
    /** By vessel number, a number that stands for its marina. */
    readonly marinas: number[] = [];
    private readonly marinaNumbers = new Map<string, number>();
    private readonly numbers = new Map<string, number>();
    private readonly listings: (Listing | undefined)[] = [];
    private readonly facets = new LRUCache<string, Facet>({ max: MAX_FACETS });
    private readonly rankings = new LRUCache<string, Ranking>({ max: MAX_RANKINGS });
    private startTimes: string[] = [];

    /** A vessel keeps its number for the life of the process, listed or not. */
    numberOf(vesselId: string): number {
        let number = this.numbers.get(vesselId);
        if (number === undefined) {
            number = this.listings.push(undefined) - 1;
            this.marinas.push(-1);
            this.numbers.set(vesselId, number);
        }
        return number;
    }

    find(vesselId: string): Listing | undefined {
        return this.listings[this.numbers.get(vesselId) ?? -1];
    }

    /** Takes in `fresh`, and drops those of `doubtfulIds` that are not among them. Left out, all are in doubt. */
    replace(fresh: readonly Listing[], doubtfulIds: Iterable<string> = this.numbers.keys()): void {
        const changes = new Map<number, Listing | undefined>();
        for (const id of doubtfulIds) if (this.find(id)) changes.set(this.numberOf(id), undefined);
        for (const listing of fresh) changes.set(this.numberOf(listing.id), listing);
        if (changes.size > MAX_PATCHED) {
            this.facets.clear();
            this.rankings.clear();
        }
        for (const [number, listing] of changes) this.put(number, listing);

        const times = fresh.flatMap(({ itineraries }) => itineraries.flatMap((itinerary) => itinerary.startTimes));
        this.startTimes = [...new Set([...this.startTimes, ...times])].sort();
    }

    /** The listings that pass `test`. One name stands for one test, and the caller must not change the set. */
    facet(name: string, test: Facet["test"]): TypedFastBitSet {
        let facet = this.facets.get(name);
        if (!facet) {
            const members = new TypedFastBitSet(undefined, new Uint32Array((this.listings.length >>> 5) + 1));
            this.listings.forEach((listing, number) => listing && test(listing) && members.add(number));
            facet = { test, members };
            this.facets.set(name, facet);
        }
        return facet.members;
    }

    offering(occasion: Occasion | undefined, wanted: Hours): TypedFastBitSet {
        const hours = this.tighten(wanted);
        return this.facet(
            `offering ${occasion} ${hours[0]} ${hours[1]}`,
            (listing) => bestItinerary(listing, occasion, hours) !== undefined
        );
    }

    ranking(occasion: Occasion | undefined, wanted: Hours, order: SearchOrder): Ranking {
        const hours = this.tighten(wanted);
        const name = `${occasion} ${hours[0]} ${hours[1]} ${order}`;
        let ranking = this.rankings.get(name);
        if (!ranking) {
            ranking = new Ranking(this.listings, (listing) => {
                const itinerary = bestItinerary(listing, occasion, hours);
                const rank = itinerary && SEARCH_ORDERS[order](listing, itinerary.totalCents);
                return itinerary && rank && { id: listing.id, rank, listing, itinerary };
            });
            this.rankings.set(name, ranking);
        }
        return ranking;
    }

    private put(number: number, listing: Listing | undefined): void {
        this.listings[number] = listing;
        if (listing) this.marinas[number] = this.marinaNumberOf(listing.marina.id);
        for (const ranking of this.rankings.values()) ranking.update(number, listing);
        for (const { test, members } of this.facets.values()) {
            if (listing && test(listing)) members.add(number);
            else members.remove(number);
        }
    }

    private marinaNumberOf(marinaId: string): number {
        const number = this.marinaNumbers.get(marinaId) ?? this.marinaNumbers.size;
        this.marinaNumbers.set(marinaId, number);
        return number;
    }

    /** Today's hours move every minute, but what they admit changes only as a start time passes. */
    private tighten(hours: Hours): Hours {
        if (hours === WHOLE_DAY) return hours;
        const admitted = this.startTimes.filter((time) => time >= hours[0] && time <= hours[1]);
        if (admitted.length === this.startTimes.length) return WHOLE_DAY;
        return [admitted[0] ?? NO_HOURS[0], admitted.at(-1) ?? NO_HOURS[1]];
    }
}
