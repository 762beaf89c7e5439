import type { Itinerary, Vessel, VesselCard } from "@boat-rental/api";
import type { SavedCatalogue } from "../explore/saved";

const UNDESCRIBED = { style: null, cabins: null };
const UNANSWERED = { inclusions: {}, seasonalOnly: false };

/** Version 1 knew one price for each itinerary. */
function withTariff(itinerary: Itinerary): Itinerary {
    const tariff = { priceCents: itinerary.priceCents, weekendPriceCents: null, seasons: [], seasonalOnly: false };
    return { ...itinerary, ...UNANSWERED, tariff };
}

function upgradeVessel(vessel: Vessel): Vessel {
    return { ...vessel, ...UNDESCRIBED, description: "", itineraries: vessel.itineraries.map(withTariff) };
}

function upgradeCard(card: VesselCard, date?: string): VesselCard {
    return { ...card, ...UNDESCRIBED, date, priceVaries: false, itinerary: { ...card.itinerary, ...UNANSWERED } };
}

/** Gives the saved boats and cards the fields that the server has added since. */
export function exploreToVersion2<Stored extends { saved: SavedCatalogue }>(stored: Stored): Stored {
    const { saved } = stored;
    const searches = saved.searches.map(({ filters, answer }) => ({
        filters,
        answer: { ...answer, items: answer.items.map((card) => upgradeCard(card, filters.date)) },
    }));
    return { ...stored, saved: { ...saved, searches, vessels: saved.vessels.map(upgradeVessel) } };
}
