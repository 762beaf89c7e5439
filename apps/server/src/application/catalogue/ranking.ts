import { pricesOf, quote, SEARCH_ORDERS, type Rank, type SearchOrder } from "@boat-rental/core";
import type { TypedFastBitSet } from "typedfastbitset";
import type { Listing } from "./listings";
import { suitableTimes, type Offer, type TripFilter } from "./offers";

/** Room for new prices, so that not every edit needs new arrays. */
const SPARE_ENTRIES = 64;

/** A place in an order. The vessel's id breaks ties, so no two vessels' places are equal. */
export interface Place {
    rank: Rank;
    id: string;
}

export function placeOf(order: SearchOrder, listing: Listing, totalCents: number): Place {
    return { rank: SEARCH_ORDERS[order](listing, totalCents), id: listing.id };
}

function compareIds(a: string, b: string): number {
    return a < b ? -1 : Number(a > b);
}

export function comparePlaces(a: Place, b: Place): number {
    return a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || compareIds(a.id, b.id);
}

export interface RankingScope extends Pick<TripFilter, "occasion"> {
    order: SearchOrder;
    /** Left out, the whole catalogue. */
    marinaId?: string;
}

/**
 * Vessels in one order, for any dates. A vessel has an entry for each total that it can have, and a search stops at the
 * one that its own dates give. Entries are plain numbers, so passing over one touches no object.
 */
export class Ranking {
    private numbers: Int32Array;
    private totals: Int32Array;
    private size: number;

    /** `listings` is by vessel number. Its owner calls `update` after each change to it. */
    constructor(
        private readonly listings: readonly (Listing | undefined)[],
        private readonly scope: RankingScope,
        members: Iterable<number>
    ) {
        const byId = [...members].sort((a, b) => compareIds(this.listingAt(a).id, this.listingAt(b).id));
        this.size = byId.reduce((count, number) => count + this.totalsOf(listings[number]).length, 0);
        const [numbers, totals] = [new Int32Array(this.size), new Int32Array(this.size)];
        const [firsts, seconds] = [new Float64Array(this.size), new Float64Array(this.size)];
        let entry = 0;
        for (const number of byId) {
            for (const total of this.totalsOf(listings[number])) {
                [firsts[entry], seconds[entry]] = SEARCH_ORDERS[scope.order](this.listingAt(number), total);
                numbers[entry] = number;
                totals[entry++] = total;
            }
        }
        const gap = (keys: Float64Array, a: number, b: number): number => (keys[a] as number) - (keys[b] as number);
        const sorted = numbers.map((_, at) => at).sort((a, b) => gap(firsts, a, b) || gap(seconds, a, b) || a - b);
        this.numbers = sorted.map((at) => numbers[at] as number);
        this.totals = sorted.map((at) => totals[at] as number);
    }

    update(number: number, before: Listing | undefined): void {
        const after = this.listings[number];
        if (this.signatureOf(before) === this.signatureOf(after)) return;
        this.remove(number);
        for (const total of this.totalsOf(after)) this.insert(number, total);
    }

    /** The first offers of the wanted vessels. `after` need not be a place that any vessel still has. */
    take(
        wanted: TypedFastBitSet,
        offerOf: (number: number) => Offer | undefined,
        limit: number,
        after?: Place
    ): Offer[] {
        const { numbers, totals, size } = this;
        const offers: Offer[] = [];
        for (let at = after ? this.positionAfter(after) : 0; at < size && offers.length < limit; at++) {
            const number = numbers[at] as number;
            if (!wanted.has(number)) continue;
            const offer = offerOf(number);
            if (offer && offer.totalCents === totals[at]) offers.push(offer);
        }
        return offers;
    }

    private listingAt(number: number): Listing {
        return this.listings[number] as Listing;
    }

    private totalsOf(listing: Listing | undefined): number[] {
        const { marinaId } = this.scope;
        if (!listing || (marinaId && listing.marina.id !== marinaId)) return [];
        const totals: number[] = [];
        for (const itinerary of listing.itineraries) {
            if (suitableTimes(itinerary, this.scope).length === 0) continue;
            for (const price of pricesOf(itinerary)) {
                const { totalCents } = quote(price);
                if (!totals.includes(totalCents)) totals.push(totalCents);
            }
        }
        return totals;
    }

    /** Equal for two versions of a vessel that have the same entries in the same places. */
    private signatureOf(listing: Listing | undefined): string {
        if (!listing) return "";
        return this.totalsOf(listing)
            .map((total) => `${total} ${SEARCH_ORDERS[this.scope.order](listing, total)}`)
            .join(" ");
    }

    private remove(number: number): void {
        const { numbers, totals } = this;
        for (let at = numbers.indexOf(number); at >= 0 && at < this.size; at = numbers.indexOf(number, at)) {
            for (const entries of [numbers, totals]) entries.copyWithin(at, at + 1, this.size);
            this.size -= 1;
        }
    }

    private insert(number: number, total: number): void {
        const at = this.positionAfter(placeOf(this.scope.order, this.listingAt(number), total));
        this.numbers = withEntry(this.numbers, this.size, at, number);
        this.totals = withEntry(this.totals, this.size, at, total);
        this.size += 1;
    }

    private positionAfter(place: Place): number {
        let low = 0;
        for (let high = this.size; low < high;) {
            const middle = (low + high) >>> 1;
            const listing = this.listingAt(this.numbers[middle] as number);
            const there = placeOf(this.scope.order, listing, this.totals[middle] as number);
            if (comparePlaces(there, place) > 0) high = middle;
            else low = middle + 1;
        }
        return low;
    }
}

/** Inserts among the first `size` entries, in place while there is room. */
function withEntry(entries: Int32Array, size: number, at: number, value: number): Int32Array {
    const roomy = size < entries.length ? entries : new Int32Array(size + SPARE_ENTRIES);
    if (roomy !== entries) roomy.set(entries);
    roomy.copyWithin(at + 1, at, size);
    roomy[at] = value;
    return roomy;
}
