import {
    boatPageUrl,
    evenPlan,
    HOUR_MS,
    marinaTime,
    maxInstallments,
    maxShares,
    pricePerPersonCents,
    priceVaries,
    sizedPhoto,
    wishQuery,
    type TripWish,
} from "@boat-rental/core";
import type { PublicBoat } from "../../application/catalogue/public-boats";
import type { Context } from "../../application/context";
import { availableMethods } from "../../application/payments/methods";
import type { Vessel } from "../../domain/vessels";
import { words } from "../pages/html";
import { inclusionLines, type InclusionLine } from "../pages/inclusions-view";

const { t, money } = words;

/** What both public pages say about one boat's offer. */
export interface OfferView {
    name: string;
    facts: string;
    place: string;
    /** WebP paths, cover first. */
    photos: string[];
    /** An absolute JPEG, for chat apps. */
    previewPhoto: string | null;
    itinerary: string;
    duration: string;
    date: string | null;
    times: string;
    /** What each pays, or the total when one person does. */
    price: { prefix: string | null; amount: string; terms: string; summary: string };
    total: string;
    installments: string | null;
    payersNote: string | null;
    inclusions: InclusionLine[];
    amenities: string[];
    /** Where the offer departs from the link. */
    notices: string[];
    bookPath: string;
    pagePath: string;
}

export function hoursText(hours: number): string {
    return words.span(Math.round(hours * HOUR_MS));
}

function factsOf({ style, type, lengthFt, capacity, cabins }: Vessel): string {
    const kind = style ? t(`vesselStyle.${style}`) : t(type === "other" ? "boatPages.boat" : `vesselType.${type}`);
    return [
        t("boatPages.kindAndLength", { kind, length: lengthFt.toLocaleString("pt-BR") }),
        t("boatPages.capacity", { count: capacity }),
        ...(cabins ? [t("cabins", { count: cabins })] : []),
    ].join(" · ");
}

function timesOf({ vessel: { marina }, offer }: PublicBoat): string {
    const anyOf = (times: readonly string[]): string => times.join(t("boatPages.or"));
    const local = offer.startTimes.flatMap((time) => marinaTime(marina, time) ?? []);
    const time = anyOf(offer.startTimes);
    return local.length > 0
        ? t("bothClocks", { time, localTime: anyOf(local), city: marina.city })
        : t("boatPages.times", { time });
}

/** "From", where the price depends on a date that is not chosen yet. */
export function pricePrefix({ date, itinerary }: PublicBoat["offer"]): string | null {
    return !date && priceVaries(itinerary.tariff) ? t("boatPages.from") : null;
}

function installmentsOf(context: Context, totalCents: number): string | null {
    const { count, firstCents, eachCents } = evenPlan(totalCents, maxInstallments(totalCents));
    if (count === 1 || !availableMethods(context).includes("card")) return null;
    const plan = t("boatPages.installments", { times: count, amount: money(eachCents) });
    return firstCents === eachCents
        ? plan
        : `${plan} ${t("boatPages.firstInstallment", { amount: money(firstCents) })}`;
}

function priceOf({ vessel, offer }: PublicBoat): OfferView["price"] {
    const people = offer.partySize ?? vessel.capacity;
    const payers = maxShares(people);
    const prefix = pricePrefix(offer);
    const amount = money(pricePerPersonCents(offer.totalCents, people));
    const terms = t(payers < people ? "boatPages.perPayer" : "boatPages.perPerson", { count: payers });
    return { prefix, amount, terms, summary: [prefix, amount, terms].filter(Boolean).join(" ") };
}

function noticesOf({ vessel, offer }: PublicBoat, wish: TripWish): string[] {
    const date = offer.date && words.date(offer.date, "medium");
    const notices = {
        date: date ? t("boatPages.changed.date", { date }) : t("boatPages.changed.noDate"),
        itinerary: t("boatPages.changed.itinerary", { title: offer.itinerary.title }),
        partySize: t("boatPages.changed.partySize", { capacity: vessel.capacity, asked: wish.partySize ?? 0 }),
    };
    return offer.changed.map((part) => notices[part]);
}

export function offerView(context: Context, boat: PublicBoat, wish: TripWish): OfferView {
    const { vessel, offer } = boat;
    const { itinerary, date, partySize, totalCents } = offer;
    const kept = { itineraryId: itinerary.id, date, partySize, occasion: wish.occasion };
    const people = partySize ?? vessel.capacity;
    return {
        name: vessel.name,
        facts: factsOf(vessel),
        place: `${vessel.marina.city}, ${vessel.marina.state}`,
        // Paths, since the page may be opened under another name than the public one.
        photos: vessel.previewUrls.map((url) => sizedPhoto(url, "card").slice(context.publicUrl.length)),
        previewPhoto: vessel.coverUrl,
        itinerary: itinerary.title,
        duration: hoursText(itinerary.durationHours),
        date: date ? words.date(date, "long") : null,
        times: timesOf(boat),
        price: priceOf(boat),
        total: money(totalCents),
        installments: installmentsOf(context, totalCents),
        payersNote:
            maxShares(people) < people ? t("boatPages.payersNote", { people, payers: maxShares(people) }) : null,
        inclusions: inclusionLines(itinerary.inclusions),
        amenities: vessel.amenities.map((amenity) => t(`amenity.${amenity}`)),
        notices: noticesOf(boat, wish),
        bookPath: `/app/boats/${vessel.id}/book${wishQuery(kept)}`,
        pagePath: boatPageUrl("", vessel.id, kept),
    };
}
