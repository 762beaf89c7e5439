import { seasonOn } from "@boat-rental/core";
import { LRUCache } from "lru-cache";
import { TypedFastBitSet } from "typedfastbitset";
import type { ListedItinerary, Listing } from "./listings";
import { fromPrice, suitableTimes, type TripFilter } from "./offers";
import { Ranking, type RankingScope } from "./ranking";
import { NO_HOURS, startsWithin, WHOLE_DAY, type Hours, type StartWindow } from "./start-times";

const MAX_FACETS = 6000;
/** Most are one marina's, and small. */
const MAX_RANKINGS = 8000;
/** Past this many changes at once, sorting again costs less than moving each vessel. */
const MAX_PATCHED = 200;

interface Facet {
    test(listing: Listing): boolean;
    members: TypedFastBitSet;
}

function nameOf({ occasion, fuelIncluded = false, pastMidnight = false }: TripFilter): string {
    return `${occasion} ${fuelIncluded} ${pastMidnight}`;
}

/** The listings, each under a small number. Facets and rankings are built on first use, and patched from then on. */
export class ListingIndex {
    /** By vessel number. */
    readonly listings: (Listing | undefined)[] = [];
    /** By vessel number, a number that stands for its marina. */
    readonly marinas: number[] = [];
    /** By marina number. */
    readonly marinaIds: string[] = [];
    private readonly marinaNumbers = new Map<string, number>();
    private readonly numbers = new Map<string, number>();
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

        const times = new Set(this.startTimes);
        for (const { itineraries } of fresh) {
            for (const { startTimes } of itineraries) for (const time of startTimes) times.add(time);
        }
        // Facets are named by the start times that they admit, and a new one may fall on either side.
        if (changes.size > MAX_PATCHED || times.size > this.startTimes.length) this.facets.clear();
        if (changes.size > MAX_PATCHED) this.rankings.clear();
        this.startTimes = [...times].sort();
        for (const [number, listing] of changes) this.put(number, listing);
    }

    /**
     * The listings that pass `test`. One name stands for one test, and the caller must not change the set.
     * `candidates` spares a look at the others, and must hold all that can pass.
     */
    facet(name: string, test: Facet["test"], candidates?: () => Iterable<number>): TypedFastBitSet {
        let facet = this.facets.get(name);
        if (!facet) {
            const members = new TypedFastBitSet();
            for (const number of candidates?.() ?? this.listings.keys()) {
                const listing = this.listings[number];
                if (listing && test(listing)) members.add(number);
            }
            members.trim();
            facet = { test, members };
            this.facets.set(name, facet);
        }
        return facet.members;
    }

    everyListing(): TypedFastBitSet {
        return this.facet("listed", () => true);
    }

    /** The vessels with such a trip on any day, starting within the hours. */
    allYear(trip: TripFilter, wanted: Hours): TypedFastBitSet {
        const hours = this.tighten(wanted);
        return this.facet(`all year ${nameOf(trip)} ${hours[0]} ${hours[1]}`, ({ itineraries }) =>
            itineraries.some((each) => !each.seasonalOnly && startsWithin(suitableTimes(each, trip), hours))
        );
    }

    /** The vessels with such a trip that runs in its seasons alone, the date being in one. */
    inSeason(trip: TripFilter, date: string, wanted: Hours): TypedFastBitSet {
        const hours = this.tighten(wanted);
        return this.seasonalFacet(
            `${nameOf(trip)} ${date} ${hours[0]} ${hours[1]}`,
            (itinerary) =>
                seasonOn(itinerary, date) !== undefined && startsWithin(suitableTimes(itinerary, trip), hours)
        );
    }

    /** The same, for any date that can still be booked. */
    inComingSeason(trip: TripFilter, window: StartWindow): TypedFastBitSet {
        const ends = [window.firstDate, window.lastDate].map((date) => `${date} ${this.tighten(window.hoursOn(date))}`);
        return this.seasonalFacet(
            `${nameOf(trip)} ${ends}`,
            (itinerary, listing) => fromPrice(listing, itinerary, trip, window) !== null
        );
    }

    ranking(scope: RankingScope): Ranking {
        const { occasion, order, marinaId } = scope;
        const name = `${occasion} ${order} ${marinaId}`;
        let ranking = this.rankings.get(name);
        if (!ranking) {
            ranking = new Ranking(this.listings, scope, marinaId ? this.atMarina(marinaId) : this.everyListing());
            this.rankings.set(name, ranking);
        }
        return ranking;
    }

    atMarina(marinaId: string): TypedFastBitSet {
        return this.facet(`marina ${marinaId}`, (listing) => listing.marina.id === marinaId);
    }

    /** There is one of these for each date, so they are built from the few vessels that can be in them. */
    private seasonalFacet(
        name: string,
        test: (itinerary: ListedItinerary, listing: Listing) => boolean
    ): TypedFastBitSet {
        return this.facet(
            `seasonal ${name}`,
            (listing) => listing.itineraries.some((itinerary) => itinerary.seasonalOnly && test(itinerary, listing)),
            () => this.facet("seasonal", ({ itineraries }) => itineraries.some(({ seasonalOnly }) => seasonalOnly))
        );
    }

    private put(number: number, listing: Listing | undefined): void {
        const before = this.listings[number];
        this.listings[number] = listing;
        if (listing) this.marinas[number] = this.marinaNumberOf(listing.marina.id);
        for (const ranking of this.rankings.values()) ranking.update(number, before);
        for (const { test, members } of this.facets.values()) {
            if (listing && test(listing)) members.add(number);
            // Removing would first grow the set to reach that number.
            else if (members.has(number)) members.remove(number);
        }
    }

    private marinaNumberOf(marinaId: string): number {
        const number = this.marinaNumbers.get(marinaId) ?? this.marinaIds.push(marinaId) - 1;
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
