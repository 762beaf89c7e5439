import Coordinates from "coordinate-parser";
import { tidyText } from "./typed-input";

// Apart from the index, so that only the owner's screens load the library.

const BRAZIL = { south: -34, north: 6, west: -74, east: -28 };

/** The library would carry these into the next degree. */
const SIXTY_OR_MORE_MINUTES = /[^\d.][6-9]\d(\.\d+)?\s*['"′″’”]/;
/** These would be up to 100 km off. */
const WHOLE_DEGREES = /^\D*\d+[^\d.]+\d+\D*$/;

/** The library knows neither the decimal comma, nor O for west, nor a chart's 55'.14 for 55.14'. */
function inEnglishNotation(typed: string): string {
    return tidyText(typed)
        .replace(/\b(lat|lon|lng)[a-z]*/gi, " ")
        .replace(/[−–]/g, "-")
        .replace(/(\d)['′’]?[.,](\d)/g, "$1.$2")
        .replace(/o(?![a-z])/gi, "W");
}

/** Latitude and longitude in Brazil, in decimals or in degrees, minutes and seconds. */
export function readCoordinates(typed: string): { lat: number; lng: number } | null {
    const text = inEnglishNotation(typed);
    if (SIXTY_OR_MORE_MINUTES.test(text) || WHOLE_DEGREES.test(text)) return null;
    try {
        const place = new Coordinates(text);
        const lat = Number(place.getLatitude().toFixed(6));
        const lng = Number(place.getLongitude().toFixed(6));
        const isInBrazil = lat >= BRAZIL.south && lat <= BRAZIL.north && lng >= BRAZIL.west && lng <= BRAZIL.east;
        return isInBrazil ? { lat, lng } : null;
    } catch {
        return null;
    }
}
