import type { ItineraryOutline, VesselCard } from "@boat-rental/api";
import {
    amenitiesFor,
    evenPlan,
    MAX_SHARES,
    maxInstallments,
    pricePerPersonCents,
    type Occasion,
} from "@boat-rental/core";
import type { TFunction } from "i18next";
import type { Format } from "../../hooks/useFormat";

/** What a card and the whole vessel both hold. */
export type BoatFacts = Pick<
    VesselCard,
    "id" | "name" | "type" | "style" | "lengthFt" | "capacity" | "cabins" | "amenities" | "coverUrl" | "marina"
>;

/** A vessel on one of its itineraries, as offered to one renter. */
export interface Offer {
    vessel: BoatFacts;
    itinerary: ItineraryOutline;
    totalCents: number;
    /** The total is the lowest of several, since no day is chosen. */
    isFrom: boolean;
    date?: string;
    occasion?: Occasion;
    partySize?: number;
}

export function offerOfCard(card: VesselCard, wish: Pick<Offer, "occasion" | "partySize">): Offer {
    const { itinerary, date, priceVaries } = card;
    const { occasion, partySize } = wish;
    const isFrom = priceVaries && !date;
    return { vessel: card, itinerary, totalCents: itinerary.totalCents, isFrom, date, occasion, partySize };
}

export interface Wording {
    t: TFunction;
    format: Format;
}

export interface PriceWords {
    amount: string;
    terms: string;
}

/** What each pays in a split, which has at most 20 payers. Until the party is known, the boat is full. */
export function pricePerPerson({ vessel, totalCents, partySize }: Offer, { t, format }: Wording): PriceWords | null {
    const people = Math.min(partySize ?? vessel.capacity, vessel.capacity);
    if (people < 2) return null;
    return {
        amount: format.money(pricePerPersonCents(totalCents, people), "short"),
        terms: people > MAX_SHARES ? t("vessel.price.perPayer") : t("vessel.price.perPerson", { count: people }),
    };
}

export function priceInInstallments({ totalCents }: Offer, { t, format }: Wording): PriceWords | null {
    const { count, eachCents } = evenPlan(totalCents, maxInstallments(totalCents));
    if (count < 2) return null;
    return {
        amount: t("vessel.price.installments", { count, amount: format.money(eachCents, "short") }),
        terms: t("vessel.price.interestFree"),
    };
}

/** The other way to read the total that the occasion stresses: per person, or per installment where cards are taken. */
export function stressedPrice(offer: Offer, takesCards: boolean, wording: Wording): PriceWords | null {
    if (offer.occasion === "celebration") return pricePerPerson(offer, wording);
    return offer.occasion === "luxury" && takesCards ? priceInInstallments(offer, wording) : null;
}

/** "Escuna" or "Lancha". A boat of some other type has no word worth leading with. */
export function kindOf({ type, style }: BoatFacts, t: TFunction): string | undefined {
    if (style) return t(`vesselStyle.${style}`);
    return type === "other" ? undefined : t(`vesselType.${type}`);
}

export const placeOf = ({ marina }: BoatFacts): string => `${marina.city}, ${marina.state}`;

export function dotted(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(" · ");
}

export function outingOf({ title, durationHours }: ItineraryOutline, format: Format): string {
    return dotted(title, format.hours(durationHours).replaceAll(" ", "\u00a0"));
}

/** Why the boat suits the occasion, from its listed facts alone. */
export function reasonToFit(offer: Offer, occasion: Occasion, { t, format }: Wording): string {
    const { vessel, itinerary, partySize = 0 } = offer;
    const { cabins, capacity } = vessel;
    const leads: Record<Occasion, () => string> = {
        celebration: () =>
            partySize > 1 && partySize <= capacity
                ? t("vessel.fit.party", { count: partySize })
                : t("vessel.fit.capacity", { count: capacity }),
        leisure() {
            const hours = format.hours(itinerary.durationHours);
            const count = itinerary.stops.length;
            return count > 0 ? t("vessel.fit.stops", { hours, count }) : t("vessel.fit.noStops", { hours });
        },
        luxury: () =>
            cabins ? t("cabins", { count: cabins }) : t("vessel.feet", { length: format.decimal(vessel.lengthFt) }),
    };
    const fact = leads[occasion]();
    const amenities = amenitiesFor(occasion, vessel.amenities).map((amenity) => t(`amenity.${amenity}`).toLowerCase());
    return amenities.length > 0 ? t("vessel.fit.with", { fact, amenities: format.list(amenities) }) : fact;
}
