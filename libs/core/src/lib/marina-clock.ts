interface Place {
    state: string;
    lat: number;
    lng: number;
}

const HOURS_FROM_BRASILIA: Record<string, number> = { AC: -2, AM: -1, MS: -1, MT: -1, RO: -1, RR: -1 };
/** The mainland ends at 34.8° W. Beyond are Fernando de Noronha and the other ocean islands. */
const ISLANDS_EAST_OF = -34;

/** Amazonas keeps Acre's time from the line between Tabatinga and Porto Acre westward, both towns included. */
function isWesternAmazonas({ state, lat, lng }: Place): boolean {
    return state === "AM" && lat < -4 && lng < -69.8 + (-4.25 - lat) * 0.45;
}

/** Brazil keeps no summer time, so the difference holds all year. */
function hoursFromBrasilia(place: Place): number {
    if (place.lng > ISLANDS_EAST_OF) return 1;
    return isWesternAmazonas(place) ? -2 : (HOURS_FROM_BRASILIA[place.state] ?? 0);
}

/** What the marina's own clock shows at a Brasília `HH:mm`, or null where the two agree. */
export function marinaTime(marina: Place, time: string): string | null {
    const difference = hoursFromBrasilia(marina);
    if (difference === 0) return null;
    const hour = (Number(time.slice(0, 2)) + difference + 24) % 24;
    return `${String(hour).padStart(2, "0")}${time.slice(2)}`;
}
