import { LRUCache } from "lru-cache";
import { TypedFastBitSet } from "typedfastbitset";
import type { Listing } from "./listings";
import { fromPrice, suitableTimes, type TripFilter } from "./offers";
import { Ranking, type RankingScope } from "./ranking";
import { SeasonalTrips } from "./seasonal-trips";
import { NO_HOURS, startsWithin, WHOLE_DAY, type Hours, type StartWindow } from "./start-times";

const MAX_FACETS = 3000;
const MAX_SEASONAL_FILTERS = 64;
/** Most are one marina's, and small. */
const MAX_RANKINGS = 8000;
/** Past this many changes at once, sorting again costs less than moving each vessel. */
const MAX_PATCHED = 200;
const NO_MARINA = -1;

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
    private readonly seasonalTrips = new LRUCache<string, SeasonalTrips>({ max: MAX_SEASONAL_FILTERS });
    private startTimes: string[] = [];

    /** A vessel keeps its number for the life of the process, listed or not. */
    numberOf(vesselId: string): number {
        let number = this.numbers.get(vesselId);
        if (number === undefined) {
            number = this.listings.push(undefined) - 1;
            this.marinas.push(NO_MARINA);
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

    /** The vessels with such a trip in its seasons alone. */
    seasonal(trip: TripFilter, wanted: Hours): SeasonalTrips {
        const hours = this.tighten(wanted);
        const name = `${nameOf(trip)} ${hours[0]} ${hours[1]}`;
        let trips = this.seasonalTrips.get(name);
        if (!trips) {
            const members = this.facet("seasonal", ({ itineraries }) => itineraries.some((each) => each.seasonalOnly));
            trips = new SeasonalTrips(this.listings, members, (each) => startsWithin(suitableTimes(each, trip), hours));
            this.seasonalTrips.set(name, trips);
        }
        return trips;
    }

    /** The vessels with such a trip on some date that can still be booked. */
    onAnyDate(trip: TripFilter, window: StartWindow): TypedFastBitSet {
        const ends = [window.firstDate, window.lastDate].map((date) => `${date} ${this.tighten(window.hoursOn(date))}`);
        return this.facet(`any date ${nameOf(trip)} ${ends}`, (listing) =>
            listing.itineraries.some((itinerary) => fromPrice(listing, itinerary, trip, window) !== null)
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

    /** Reads numbers only, since the first map asks this for every marina. */
    private atMarina(marinaId: string): number[] {
        const { marinas } = this;
        const marina = this.marinaNumbers.get(marinaId) ?? NaN;
        const numbers: number[] = [];
        for (let at = marinas.indexOf(marina); at >= 0; at = marinas.indexOf(marina, at + 1)) numbers.push(at);
        return numbers;
    }

    private put(number: number, listing: Listing | undefined): void {
        const before = this.listings[number];
        this.listings[number] = listing;
        this.marinas[number] = listing ? this.marinaNumberOf(listing.marina.id) : NO_MARINA;
        for (const ranking of this.rankings.values()) ranking.update(number, before);
        for (const trips of this.seasonalTrips.values()) trips.update(number, before, listing);
        for (const { test, members } of this.facets.values()) {
            if (listing && test(listing)) members.add(number);
            else members.remove(number);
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
