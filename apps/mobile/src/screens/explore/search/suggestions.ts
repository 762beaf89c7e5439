import type { Marina } from "@boat-rental/api";
import { addDays, cityKey, dateParts } from "@boat-rental/core";

export const COMMON_PARTY_SIZES = [2, 4, 6, 8, 10, 12, 15, 20, 25, 30];
export const CELEBRATION_SIZES = COMMON_PARTY_SIZES.filter((size) => size >= 6);

const WEEKEND = [6, 0];
const DAYS_SUGGESTED = 28;

/** The Saturdays and Sundays of the four weeks after `today`. */
export function comingWeekends(today: string): string[] {
    return Array.from({ length: DAYS_SUGGESTED }, (_, index) => addDays(today, index + 1)).filter((date) =>
        WEEKEND.includes(dateParts(date).weekday)
    );
}

export interface City {
    name: string;
    state: string;
    marinas: Marina[];
}

/** The cities of the marinas whose name, city or state holds every typed word, whatever its case and accents. */
export function citiesOf(marinas: readonly Marina[], typed: string = ""): City[] {
    const words = cityKey(typed).split(/[\s,/-]+/);
    const cities = new Map<string, City>();
    for (const marina of marinas) {
        const text = cityKey(`${marina.name} ${marina.city} ${marina.state}`);
        if (!words.every((word) => text.includes(word))) continue;
        const key = cityKey(marina.city);
        const city = cities.get(key) ?? { name: marina.city, state: marina.state, marinas: [] };
        city.marinas.push(marina);
        cities.set(key, city);
    }
    return [...cities.values()];
}

interface Position {
    latitude: number;
    longitude: number;
}

export function nearestMarina(marinas: readonly Marina[], { latitude, longitude }: Position): Marina | undefined {
    // Degrees of longitude shrink away from the equator. A flat map is otherwise close enough to rank by.
    const shrink = Math.cos((latitude * Math.PI) / 180);
    const distance = ({ lat, lng }: Marina): number => Math.hypot(lat - latitude, (lng - longitude) * shrink);
    return [...marinas].sort((a, b) => distance(a) - distance(b))[0];
}
