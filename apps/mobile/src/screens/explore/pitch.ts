import type { ItineraryOutline, VesselCard } from "@boat-rental/api";
import { amenitiesFor, evenPlan, maxInstallments, pricePerPersonCents, type Occasion } from "@boat-rental/core";
import type { TFunction } from "i18next";
import type { Format } from "../../hooks/useFormat";

/** A vessel on one of its itineraries, as offered to one renter. */
export interface Offer {
    vessel: Pick<VesselCard, "amenities" | "capacity" | "lengthFt">;
    itinerary: ItineraryOutline;
    occasion?: Occasion;
    partySize?: number;
}

export interface PriceWords {
    amount: string;
    terms: string;
}

/** The other way to read the total that the occasion stresses: per person, or per installment where cards are taken. */
export function stressedPrice(offer: Offer & { takesCards: boolean }, t: TFunction, format: Format): PriceWords | null {
    const { vessel, itinerary, occasion, partySize, takesCards } = offer;
    const people = Math.min(partySize ?? vessel.capacity, vessel.capacity);
    if (occasion === "celebration" && people > 1) {
        return {
            amount: format.money(pricePerPersonCents(itinerary.totalCents, people), "short"),
            terms: t("vessel.price.perPerson", { count: people }),
        };
    }
    const { count, eachCents } = evenPlan(itinerary.totalCents, maxInstallments(itinerary.totalCents));
    if (occasion === "luxury" && takesCards && count > 1) {
        return {
            amount: t("vessel.price.installments", { count, amount: format.money(eachCents, "short") }),
            terms: t("vessel.price.interestFree"),
        };
    }
    return null;
}

function leadingFact({ vessel, itinerary, occasion, partySize }: Offer, t: TFunction, format: Format): string {
    if (occasion === "luxury") return t("vessel.feet", { length: format.decimal(vessel.lengthFt) });
    if (occasion === "leisure") {
        const hours = format.hours(itinerary.durationHours);
        const count = itinerary.stops.length;
        return count > 0 ? t("vessel.fit.stops", { hours, count }) : t("vessel.fit.noStops", { hours });
    }
    return partySize && partySize > 1 && partySize <= vessel.capacity
        ? t("vessel.fit.party", { count: partySize })
        : t("vessel.fit.capacity", { count: vessel.capacity });
}

/** Why the boat suits the occasion, from its listed facts alone. */
export function reasonToFit(offer: Offer & { occasion: Occasion }, t: TFunction, format: Format): string {
    const fact = leadingFact(offer, t, format);
    const amenities = amenitiesFor(offer.occasion, offer.vessel.amenities).map((amenity) =>
        t(`amenity.${amenity}`).toLowerCase()
    );
    return amenities.length > 0 ? t("vessel.fit.with", { fact, amenities: format.list(amenities) }) : fact;
}
