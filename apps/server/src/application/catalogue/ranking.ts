import type { Rank } from "@boat-rental/core";
import type { TypedFastBitSet } from "typedfastbitset";
import type { Listing, Offer } from "./listings";

/** A place in an order. The vessel's id breaks ties, so no two places are equal. */
export interface Place {
    rank: Rank;
    id: string;
}

export interface RankedOffer extends Offer, Place {}

export interface Tally {
    first: Offer;
    count: number;
}

function comparePlaces(a: Place, b: Place): number {
    return a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** The whole catalogue in one order. It holds vessel numbers, so that passing over a vessel touches no object. */
export class Ranking {
    private readonly offers: (RankedOffer | undefined)[];
    private readonly numbers: number[];

    constructor(
        listings: readonly (Listing | undefined)[],
        private readonly offerOf: (listing: Listing) => RankedOffer | undefined
    ) {
        this.offers = listings.map((listing) => listing && offerOf(listing));
        this.numbers = [...this.offers.keys()]
            .filter((number) => this.offers[number])
            .sort((a, b) => comparePlaces(this.offerAt(a), this.offerAt(b)));
    }

    update(number: number, listing: Listing | undefined): void {
        const old = this.offers[number];
        if (old) this.numbers.splice(this.positionAfter(old) - 1, 1);
        const offer = listing && this.offerOf(listing);
        if (offer) this.numbers.splice(this.positionAfter(offer), 0, number);
        this.offers[number] = offer;
    }

    /** The first offers of the wanted vessels. `after` need not be a place that any vessel still has. */
    take(wanted: TypedFastBitSet, limit: number, after?: Place): RankedOffer[] {
        const { numbers } = this;
        const taken: RankedOffer[] = [];
        for (let at = after ? this.positionAfter(after) : 0; at < numbers.length && taken.length < limit; at++) {
            const number = numbers[at] as number;
            if (wanted.has(number)) taken.push(this.offerAt(number));
        }
        return taken;
    }

    /** The wanted vessels, gathered by `groups[number]`, in the order of each group's first offer. */
    tally(wanted: TypedFastBitSet, groups: readonly number[]): Tally[] {
        const tallies = new Map<number | undefined, Tally>();
        for (const number of this.numbers) {
            if (!wanted.has(number)) continue;
            const tally = tallies.get(groups[number]);
            if (tally) tally.count += 1;
            else tallies.set(groups[number], { first: this.offerAt(number), count: 1 });
        }
        return [...tallies.values()];
    }

    private offerAt(number: number): RankedOffer {
        return this.offers[number] as RankedOffer;
    }

    private positionAfter(place: Place): number {
        let low = 0;
        let high = this.numbers.length;
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (comparePlaces(this.offerAt(this.numbers[middle] as number), place) > 0) high = middle;
            else low = middle + 1;
        }
        return low;
    }
}
