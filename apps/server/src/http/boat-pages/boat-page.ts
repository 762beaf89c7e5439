import { boatPageUrl, bookableWindow, nearestOffer, type TripWish } from "@boat-rental/core";
import type { PublicBoat } from "../../application/catalogue/public-boats";
import type { Context } from "../../application/context";
import { words } from "../pages/html";
import { hoursText, offerView, pricePrefix } from "./offer-view";

const { t, money } = words;

/** Each with its price on the page's date, or else on the nearest day that it runs. */
function otherItineraries({ vessel, freeDates, offer }: PublicBoat, now: number): object[] {
    const { date, partySize } = offer;
    return vessel.itineraries
        .filter((itinerary) => itinerary !== offer.itinerary)
        .flatMap((itinerary) => nearestOffer({ ...vessel, itineraries: [itinerary] }, freeDates, { date }, now) ?? [])
        .map((other) => ({
            title: other.itinerary.title,
            duration: hoursText(other.itinerary.durationHours),
            otherDate: other.date && other.date !== date ? words.date(other.date, "medium") : null,
            prefix: pricePrefix(other),
            total: money(other.totalCents),
            path: boatPageUrl("", vessel.id, { itineraryId: other.itinerary.id, date: other.date, partySize }),
        }));
}

export function boatPageView(context: Context, boat: PublicBoat, wish: TripWish): object {
    const { vessel, offer } = boat;
    const now = context.clock.now();
    const view = offerView(context, boat, wish);
    const when = offer.date ? words.date(offer.date, "medium") : view.place;
    return {
        title: vessel.name,
        boat: view,
        description: vessel.description,
        itinerary: { description: offer.itinerary.description, stops: offer.itinerary.stops },
        others: otherItineraries(boat, now),
        marina: vessel.marina,
        skipper: vessel.skipperName,
        form: {
            ...bookableWindow(now),
            itineraryId: offer.itinerary.id,
            date: offer.date ?? "",
            partySize: offer.partySize ?? "",
            capacity: vessel.capacity,
        },
        share: {
            url: context.publicUrl + view.pagePath,
            title: `${vessel.name} · ${when}`,
            text: t("boatPages.preview", { price: view.price.summary, itinerary: view.itinerary, facts: view.facts }),
            photo: view.previewPhoto,
        },
    };
}
