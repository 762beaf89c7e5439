import type { Marina } from "@boat-rental/api";
import { cityKey, marinaMatches } from "@boat-rental/core";

/** A city is its name and its state: there is a Valença in Bahia and another in Rio de Janeiro. */
export interface City {
    city: string;
    state: string;
    marinas: Marina[];
}

export const keyOfCity = ({ city, state }: Pick<City, "city" | "state">): string => `${cityKey(city)}/${state}`;

/** The cities of the marinas whose name, city or state holds every typed word, whatever its case and accents. */
export function citiesOf(marinas: readonly Marina[], typed: string): City[] {
    const cities = new Map<string, City>();
    for (const marina of marinas) {
        if (!marinaMatches(marina, typed)) continue;
        const city = cities.get(keyOfCity(marina)) ?? { city: marina.city, state: marina.state, marinas: [] };
        city.marinas.push(marina);
        cities.set(keyOfCity(marina), city);
    }
    return [...cities.values()];
}

export function nearestTo<Place extends { lat: number; lng: number }>(
    { latitude, longitude }: { latitude: number; longitude: number },
    places: readonly Place[]
): Place | undefined {
    // Degrees of longitude shrink away from the equator. A flat map is otherwise close enough to rank by.
    const shrink = Math.cos((latitude * Math.PI) / 180);
    const distance = ({ lat, lng }: Place): number => Math.hypot(lat - latitude, (lng - longitude) * shrink);
    return [...places].sort((a, b) => distance(a) - distance(b))[0];
}
