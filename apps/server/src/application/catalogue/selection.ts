import { datesOf, sizeBandOf, type SearchOrder } from "@boat-rental/core";
import { TypedFastBitSet } from "typedfastbitset";
import type { VesselFilters } from "../../domain/vessel-queries";
import type { ListingIndex } from "./listing-index";
import type { CatalogueMirror } from "./mirror";
import { cheapestOn, lowestOffer, type Day, type Offer, type TripFilter } from "./offers";
import { comparePlaces, placeOf, type Place } from "./ranking";
import { NO_HOURS, StartWindow } from "./start-times";

/** Up to this many vessels, pricing and sorting them all is quicker than looking for them in a ranking. */
const FEW_VESSELS = 64;

/** A marina's cheapest offer, and how many of its vessels match. */
export interface Tally {
    cheapest: Offer;
    count: number;
}

/** The vessels that pass the filters on the vessel itself. */
export function vesselsPassing(index: ListingIndex, filters: VesselFilters): TypedFastBitSet {
    const { city, state, marinaId, partySize, type, sizeBand, amenities = [] } = filters;
    const facets = [
        city !== undefined && index.facet(`city ${city}`, (listing) => listing.marina.cityKey === city),
        state && index.facet(`state ${state}`, (listing) => listing.marina.state === state),
        marinaId && index.facet(`marina ${marinaId}`, (listing) => listing.marina.id === marinaId),
        partySize && index.facet(`party ${partySize}`, (listing) => listing.capacity >= partySize),
        type && index.facet(`type ${type}`, (listing) => listing.type === type),
        sizeBand && index.facet(`size ${sizeBand}`, (listing) => sizeBandOf(listing.lengthFt) === sizeBand),
        ...amenities.map((amenity) => index.facet(`has ${amenity}`, (listing) => listing.amenities.includes(amenity))),
    ];
    const vessels = index.everyListing().clone();
    for (const facet of facets) if (facet) vessels.intersection(facet);
    return vessels;
}

/** The vessels that a search finds, under any trip filter. */
export class Selection {
    constructor(
        private readonly index: ListingIndex,
        private readonly vessels: TypedFastBitSet,
        private readonly window: StartWindow,
        /** Undefined for a search without dates. */
        private readonly days?: readonly Day[]
    ) {}

    matching(trip: TripFilter): TypedFastBitSet {
        const { index, vessels, days } = this;
        if (!days) return index.onAnyDate(trip, this.window).clone().intersection(vessels);
        const found = new TypedFastBitSet(undefined, new Uint32Array(vessels.words.length));
        for (const { date, hours, taken } of days) {
            addFree(found.words, index.allYear(trip, hours).words, taken.words);
            index.seasonal(trip, hours).forEachOn(date, (number) => taken.has(number) || found.add(number));
        }
        return found.intersection(vessels);
    }

    /** The first offers of `found`, which is what `matching` gave for the trip. */
    take(found: TypedFastBitSet, trip: TripFilter, order: SearchOrder, limit: number, after?: Place): Offer[] {
        const offerOf = (number: number): Offer | undefined => this.offerOf(number, trip);
        if (found.size() > FEW_VESSELS) {
            return this.index.ranking({ occasion: trip.occasion, order }).take(found, offerOf, limit, after);
        }
        return found
            .array()
            .flatMap((number) => offerOf(number) ?? [])
            .map((offer) => ({ offer, place: placeOf(order, offer.listing, offer.totalCents) }))
            .filter(({ place }) => !after || comparePlaces(place, after) > 0)
            .sort((a, b) => comparePlaces(a.place, b.place))
            .slice(0, limit)
            .map(({ offer }) => offer);
    }

    /** Cheapest first. Each marina has a ranking of its own, whose first match is all that needs a price. */
    byMarina(trip: TripFilter): Tally[] {
        const { marinas, marinaIds } = this.index;
        const found = this.matching(trip);
        const counts = new Uint32Array(marinaIds.length);
        found.forEach((number) => void ((counts[marinas[number] as number] as number) += 1));

        const offerOf = (number: number): Offer | undefined => this.offerOf(number, trip);
        const tallies: Tally[] = [];
        counts.forEach((count, marina) => {
            if (count === 0) return;
            const ranking = this.index.ranking({
                occasion: trip.occasion,
                order: "price",
                marinaId: marinaIds[marina],
            });
            const [cheapest] = ranking.take(found, offerOf, 1);
            if (cheapest) tallies.push({ cheapest, count });
        });
        return tallies.sort((a, b) => a.cheapest.totalCents - b.cheapest.totalCents);
    }

    private offerOf(number: number, trip: TripFilter): Offer | undefined {
        const listing = this.index.listings[number];
        if (!listing) return undefined;
        return this.days ? cheapestOn(listing, number, trip, this.days) : lowestOffer(listing, trip, this.window);
    }
}

/** Sets the bits of the vessels that offer a trip and are not taken. The set's own operations would need a copy. */
function addFree(found: Uint32Array, offering: Uint32Array, taken: Uint32Array): void {
    const length = Math.min(found.length, offering.length);
    for (let at = 0; at < length; at++) {
        const spokenFor = at < taken.length ? (taken[at] as number) : 0;
        found[at] = (found[at] as number) | ((offering[at] as number) & ~spokenFor);
    }
}

/** Those of the dates that can be booked. */
export function readDays({ taken, context }: CatalogueMirror, dates: readonly string[]): Promise<Day[]> {
    const now = context.clock.now();
    const window = StartWindow.at(now);
    return Promise.all(
        dates
            .filter((date) => window.hoursOn(date) !== NO_HOURS)
            .map(async (date) => ({ date, hours: window.hoursOn(date), taken: (await taken.on(date)).at(now) }))
    );
}

export async function select(mirror: CatalogueMirror, filters: VesselFilters): Promise<Selection> {
    const { index, context } = mirror;
    const { date, dateTo } = filters;
    const window = StartWindow.at(context.clock.now());
    const days = date ? await readDays(mirror, dateTo ? datesOf({ from: date, to: dateTo }) : [date]) : undefined;
    return new Selection(index, vesselsPassing(index, filters), window, days);
}
