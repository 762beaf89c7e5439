import { priceVaries } from "@boat-rental/core";
import type { ListedItinerary, Listing } from "../application/catalogue/listings";
import type { SearchResult } from "../application/catalogue/search";
import type { Tally } from "../application/catalogue/selection";
import { presentFacts } from "../application/catalogue/vessel";
import { Marina } from "../domain/marinas";
import { CardFacts, ItineraryOutline } from "../domain/vessels";

// Encoding twenty cards would cost several times the search. So each part that no search changes passes its schema once
// and is kept as bytes, for as long as its listing lives, and only prices and dates are written each time.

const OPENING = Buffer.from('{"items":[');
const UnpricedOutline = ItineraryOutline.omit({ totalCents: true });

/** An object's JSON without the closing brace, so that more fields can follow. */
function leftOpen(value: object): string {
    return JSON.stringify(value).slice(0, -1);
}

function encodedOnce<Part extends object>(encode: (part: Part) => string): (part: Part) => Buffer {
    const encoded = new WeakMap<Part, Buffer>();
    return (part) => {
        let bytes = encoded.get(part);
        if (!bytes) encoded.set(part, (bytes = Buffer.from(encode(part))));
        return bytes;
    };
}

/** Each item is its kept parts and an ASCII ending. `closing` follows the list. */
function writeList(items: [...parts: Buffer[], ending: string][], closing: string): Buffer {
    const pieces = [OPENING, ...items.flatMap((item, at) => (at > 0 ? [",", ...item] : item)), closing];
    const bytes = Buffer.allocUnsafe(pieces.reduce((size, piece) => size + piece.length, 0));
    let offset = 0;
    for (const piece of pieces) {
        if (typeof piece === "string") bytes.write(piece, offset, "ascii");
        else bytes.set(piece, offset);
        offset += piece.length;
    }
    return bytes;
}

/** Writes a `SearchPage`. */
export function searchPageWriter(publicUrl: string): (result: SearchResult) => Buffer {
    const vesselPart = encodedOnce((listing: Listing) => {
        const facts = presentFacts(publicUrl, listing);
        return leftOpen(CardFacts.parse({ ...facts, coverFullUrl: facts.photoUrls[0] ?? null }));
    });
    const itineraryPart = encodedOnce(
        (itinerary: ListedItinerary) =>
            `,"priceVaries":${priceVaries(itinerary)},"itinerary":${leftOpen(UnpricedOutline.parse(itinerary))}`
    );
    return ({ offers, ...rest }) =>
        writeList(
            offers.map(({ listing, itinerary, totalCents, date }) => [
                vesselPart(listing),
                itineraryPart(itinerary),
                `,"totalCents":${totalCents}},"fromTotalCents":${totalCents}${date ? `,"date":"${date}"` : ""}}`,
            ]),
            `],${JSON.stringify(rest).slice(1)}`
        );
}

const marinaPart = encodedOnce((marina: Listing["marina"]) => leftOpen({ marina: Marina.parse(marina) }));

/** Writes a list of `MarinaPin`. */
export function writePins(tallies: Tally[]): Buffer {
    return writeList(
        tallies.map(({ cheapest, count }) => [
            marinaPart(cheapest.listing.marina),
            `,"count":${count},"fromTotalCents":${cheapest.totalCents}}`,
        ]),
        "]}"
    );
}
