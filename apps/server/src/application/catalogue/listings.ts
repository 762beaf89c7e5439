import { firstName, quote, sizeBandOf, type Occasion } from "@boat-rental/core";
import { sql, type Selectable } from "kysely";
import type { VesselsTable } from "../../database/tables/catalogue";
import { photoUrl } from "../../domain/links";
import type { Marina } from "../../domain/marinas";
import type { Itinerary, Vessel, VesselCard } from "../../domain/vessels";
import type { Context } from "../context";
import { startsWithin, type Hours } from "./start-times";

type Facts = Pick<
    Selectable<VesselsTable>,
    "id" | "name" | "type" | "lengthFt" | "capacity" | "amenities" | "photoIds" | "skipperName"
>;

/** An approved vessel. It is replaced whole, never changed. */
export interface Listing extends Facts {
    cityKey: string;
    marina: Marina;
    /** The active ones, in the owner's order. */
    itineraries: Itinerary[];
}

/** A vessel at the price of one itinerary. */
export interface Offer {
    listing: Listing;
    itinerary: Itinerary;
}

/** All listings, or those whose vessel or marina is among `subjectIds`. */
export async function readListings({ db }: Context, subjectIds?: string[]): Promise<Listing[]> {
    const among = subjectIds ? sql`and (v.id = any(${subjectIds}) or v.marina_id = any(${subjectIds}))` : sql``;
    // Renaming every key of a whole catalogue would take the plugin longer than the query takes.
    const { rows } = await sql<Listing>`
        select v.id, v.name, type, length_ft as "lengthFt", capacity, to_json(amenities) as amenities,
            to_json(photo_ids) as "photoIds", skipper_name as "skipperName", city_key as "cityKey",
            json_build_object('id', m.id, 'name', m.name, 'address', address, 'city', city, 'state', state,
                'lat', lat, 'lng', lng) as marina,
            (select coalesce(json_agg(json_build_object('id', id, 'title', title, 'description', description,
                'stops', stops, 'durationHours', duration_hours, 'priceCents', price_cents, 'startTimes', start_times,
                'occasions', occasions) order by position, id), '[]')
            from itineraries where vessel_id = v.id and active) as itineraries
        from vessels v join marinas m on m.id = v.marina_id
        where status = 'approved' ${among}`.execute(db.withoutPlugins());
    for (const itinerary of rows.flatMap((row) => row.itineraries)) {
        itinerary.totalCents = quote(itinerary.priceCents).totalCents;
    }
    return rows;
}

/** The cheapest itinerary for the occasion that starts within the hours. A tie goes to the owner's first. */
export function bestItinerary(listing: Listing, occasion: Occasion | undefined, hours: Hours): Itinerary | undefined {
    let best: Itinerary | undefined;
    for (const itinerary of listing.itineraries) {
        const suits =
            (!occasion || itinerary.occasions.includes(occasion)) && startsWithin(itinerary.startTimes, hours);
        if (suits && itinerary.totalCents < (best?.totalCents ?? Infinity)) best = itinerary;
    }
    return best;
}

export function presentVessel(publicUrl: string, listing: Listing): Vessel {
    const previewUrls = listing.photoIds.map((id) => photoUrl(publicUrl, id, "card"));
    return {
        ...listing,
        marinaId: listing.marina.id,
        sizeBand: sizeBandOf(listing.lengthFt),
        skipperName: firstName(listing.skipperName),
        coverUrl: previewUrls[0] ?? null,
        previewUrls,
        photoUrls: listing.photoIds.map((id) => photoUrl(publicUrl, id, "full")),
    };
}

export function presentCard(publicUrl: string, { listing, itinerary }: Offer): VesselCard {
    const vessel = presentVessel(publicUrl, listing);
    return { ...vessel, coverFullUrl: vessel.photoUrls[0] ?? null, fromTotalCents: itinerary.totalCents, itinerary };
}
