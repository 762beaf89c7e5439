import { instantOf, isCalendarDate } from "./calendar";
import { startRefusal } from "./deadlines";
import { quote } from "./pricing";
import { priceOn, type Tariff } from "./tariffs";
import { OCCASIONS, type Occasion } from "./vocabulary";

export const MAX_COMPARED_BOATS = 5;

/** What a link asks for. It may be old or edited, so none of it is trusted. */
export interface TripWish {
    itineraryId?: string;
    date?: string;
    partySize?: number;
    occasion?: string;
}

export interface OfferedItinerary {
    id: string;
    /** Without a date: the lowest still bookable. */
    totalCents: number;
    tariff: Tariff;
    startTimes: readonly string[];
    occasions: readonly Occasion[];
}

/** A trip that can be booked as it stands. */
export interface TrueOffer<Itinerary> {
    itinerary: Itinerary;
    /** Left out when no date was asked for, or no day is free. The total is then a "from" price. */
    date?: string;
    /** On that date, those that can still be booked. */
    startTimes: readonly string[];
    totalCents: number;
    partySize?: number;
    /** The parts of the wish that could not be kept, which the renter must be told. */
    changed: ("date" | "itinerary" | "partySize")[];
}

type DayOffer<Itinerary> = Pick<TrueOffer<Itinerary>, "itinerary" | "date" | "startTimes" | "totalCents">;

function cheapest<Offer extends { totalCents: number }>(offers: readonly Offer[]): Offer | undefined {
    return [...offers].sort((a, b) => a.totalCents - b.totalCents)[0];
}

/** The itineraries that can still leave on a free date, each at that day's total. */
export function offersOn<Itinerary extends OfferedItinerary>(
    itineraries: readonly Itinerary[],
    date: string,
    now: number
): DayOffer<Itinerary>[] {
    return itineraries.flatMap((itinerary) => {
        const price = priceOn(itinerary.tariff, date);
        if (price === null) return [];
        const startTimes = itinerary.startTimes.filter((time) => !startRefusal(instantOf(date, time), now));
        return startTimes.length > 0 ? { itinerary, date, startTimes, totalCents: quote(price).totalCents } : [];
    });
}

/** Nearest first. At equal distance the later one leads, and an impossible date is near the first. */
export function nearestFirst(dates: readonly string[], wanted: string): string[] {
    const target = isCalendarDate(wanted) ? Date.parse(wanted) : 0;
    return dates
        .map((date) => ({ date, distance: Math.abs(Date.parse(date) - target - 1) }))
        .sort((a, b) => a.distance - b.distance)
        .map(({ date }) => date);
}

/**
 * The offer closest to a wish. The day matters most: on a free one, another itinerary stands in for one that does not
 * run or has left. Undefined when the vessel has no itinerary.
 */
export function nearestOffer<Itinerary extends OfferedItinerary>(
    vessel: { capacity: number; itineraries: readonly Itinerary[] },
    freeDates: readonly string[],
    wish: TripWish,
    now: number
): TrueOffer<Itinerary> | undefined {
    const occasion = knownOccasion(wish);
    const preferences = [
        vessel.itineraries.filter(({ id }) => id === wish.itineraryId),
        vessel.itineraries.filter(({ occasions }) => occasion && occasions.includes(occasion)),
        vessel.itineraries,
    ].filter((itineraries) => itineraries.length > 0);
    const undated = cheapest(preferences[0] ?? []);
    if (!undated) return undefined;

    function firstOffer(dates: readonly string[]): DayOffer<Itinerary> | undefined {
        for (const itineraries of preferences) {
            for (const date of dates) {
                const offer = cheapest(offersOn(itineraries, date, now));
                if (offer) return offer;
            }
        }
        return undefined;
    }
    const dated = wish.date
        ? (firstOffer(freeDates.filter((date) => date === wish.date)) ?? firstOffer(nearestFirst(freeDates, wish.date)))
        : undefined;
    const offer = dated ?? { itinerary: undated, startTimes: undated.startTimes, totalCents: undated.totalCents };

    const { partySize: asked = 0 } = wish;
    const partySize = Number.isInteger(asked) && asked > 0 ? Math.min(asked, vessel.capacity) : undefined;
    const changed: TrueOffer<Itinerary>["changed"] = [];
    if (wish.date && dated?.date !== wish.date) changed.push("date");
    if (wish.itineraryId && offer.itinerary.id !== wish.itineraryId) changed.push("itinerary");
    if (partySize && partySize < asked) changed.push("partySize");
    return { ...offer, partySize, changed };
}

/** Such as `?date=2027-12-31&partySize=8`, or nothing. */
export function wishQuery({ itineraryId, date, partySize, occasion }: TripWish): string {
    const pairs = Object.entries({ itineraryId, date, partySize, occasion }).flatMap(([name, value]) =>
        value ? `${name}=${encodeURIComponent(value)}` : []
    );
    return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

export function boatPageUrl(serverUrl: string, vesselId: string, wish: TripWish = {}): string {
    return `${serverUrl}/boats/${vesselId}${wishQuery(wish)}`;
}

export function comparePageUrl(serverUrl: string, vesselIds: readonly string[], wish: TripWish = {}): string {
    return `${serverUrl}/compare/${vesselIds.join("_")}${wishQuery(wish)}`;
}

export function knownOccasion({ occasion }: TripWish): Occasion | undefined {
    return OCCASIONS.find((known) => known === occasion);
}
