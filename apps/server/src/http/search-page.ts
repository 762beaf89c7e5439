import { presentCard, type Offer } from "../application/catalogue/listings";
import type { SearchResult } from "../application/catalogue/search";
import { VesselCard } from "../domain/vessels";

const OPENING = Buffer.from('{"items":[');

/**
 * Writes a `SearchPage`. Encoding twenty cards would cost several times the search, so each card passes its schema
 * once and is kept as bytes. Any change to a vessel replaces its itineraries, and its cards go with them.
 */
export function searchPageWriter(publicUrl: string): (result: SearchResult) => Buffer {
    const cards = new WeakMap<Offer["itinerary"], Buffer>();

    function commaAndCard(offer: Offer): Buffer {
        let card = cards.get(offer.itinerary);
        if (!card) {
            card = Buffer.from(`,${JSON.stringify(VesselCard.parse(presentCard(publicUrl, offer)))}`);
            cards.set(offer.itinerary, card);
        }
        return card;
    }

    return ({ offers, ...rest }) => {
        const items = offers.map(commaAndCard);
        if (items[0]) items[0] = items[0].subarray(1);
        return Buffer.concat([OPENING, ...items, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)]);
    };
}
