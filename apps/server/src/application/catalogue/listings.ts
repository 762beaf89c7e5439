import { seasonOn } from "@boat-rental/core";
import { sql, type Selectable } from "kysely";
import type { ItinerariesTable, VesselsTable } from "../../database/tables/catalogue";
import type { Marina } from "../../domain/marinas";
import type { Context } from "../context";
import type { DateChange } from "./changes";

/** Reading a whole catalogue at once would hold several copies of it. */
const BATCH_SIZE = 500;
const LOWEST_ID = "00000000-0000-0000-0000-000000000000";

export type ListedItinerary = Omit<Selectable<ItinerariesTable>, "vesselId" | "position" | "active">;

type Facts = Pick<
    Selectable<VesselsTable>,
    | "id"
    | "name"
    | "description"
    | "type"
    | "style"
    | "cabins"
    | "lengthFt"
    | "capacity"
    | "amenities"
    | "photoIds"
    | "skipperName"
>;

/** An approved vessel. It is replaced whole, never changed, so listings may share their equal parts. */
export interface Listing extends Facts {
    marina: Marina & { cityKey: string };
    /** The active ones, in the owner's order. */
    itineraries: ListedItinerary[];
    /** Those booked or blocked inside a season, whose price may then be no longer on offer. */
    takenInSeason: string[];
}

/** The fields of a `Tariff`, for `json_build_object` over `itineraries`. */
export const TARIFF_FIELDS = sql`'priceCents', price_cents, 'weekendPriceCents', weekend_price_cents,
    'seasons', seasons, 'seasonalOnly', seasonal_only`;

async function readBatch({ db }: Context, afterId: string, subjectIds?: string[]): Promise<Listing[]> {
    const among = subjectIds ? sql`and (v.id = any(${subjectIds}) or v.marina_id = any(${subjectIds}))` : sql``;
    // Renaming every key of a whole catalogue would take the plugin longer than the query takes.
    const { rows } = await sql<{ listing: Listing }>`
        select json_build_object('id', v.id, 'name', v.name, 'description', v.description, 'type', type, 'style', style,
            'cabins', cabins, 'lengthFt', length_ft, 'capacity', capacity, 'amenities', amenities,
            'photoIds', photo_ids, 'skipperName', skipper_name,
            'marina', (select json_build_object('id', id, 'name', name, 'address', address, 'city', city,
                'cityKey', city_key, 'state', state, 'lat', lat, 'lng', lng) from marinas where id = v.marina_id),
            'itineraries', (select coalesce(json_agg(json_build_object('id', id, 'title', title,
                'description', description, 'stops', stops, 'durationHours', duration_hours, 'startTimes', start_times,
                'occasions', occasions, 'inclusions', inclusions, ${TARIFF_FIELDS}) order by position, id), '[]')
                from itineraries where vessel_id = v.id and active),
            'takenInSeason', dates_taken_in_season(v.id)) as listing
        from vessels v
        where status = 'approved' and v.id > ${afterId} ${among}
        order by v.id limit ${sql.lit(BATCH_SIZE)}`.execute(db.withoutPlugins());
    return rows.map(({ listing }) => listing);
}

/** Marinas, amenities, start times and the like repeat through a catalogue, and one copy of each will do. */
function shareEqualParts(listing: Listing, known: Map<string, unknown>): void {
    function shared<Part>(part: Part): Part {
        const key = JSON.stringify(part);
        if (!known.has(key)) known.set(key, part);
        return known.get(key) as Part;
    }
    listing.marina = shared(listing.marina);
    listing.amenities = shared(listing.amenities);
    for (const itinerary of listing.itineraries) {
        itinerary.startTimes = shared(itinerary.startTimes);
        itinerary.occasions = shared(itinerary.occasions);
        itinerary.inclusions = shared(itinerary.inclusions);
    }
}

/** All listings, or those whose vessel or marina is among `subjectIds`. */
export async function readListings(context: Context, subjectIds?: string[]): Promise<Listing[]> {
    const listings: Listing[] = [];
    const knownParts = new Map<string, unknown>();
    for (let isFull = true; isFull;) {
        const batch = await readBatch(context, listings.at(-1)?.id ?? LOWEST_ID, subjectIds);
        for (const listing of batch) shareEqualParts(listing, knownParts);
        listings.push(...batch);
        isFull = batch.length === BATCH_SIZE;
    }
    return listings;
}

/** The listing once a date is taken or freed, or undefined when that leaves it as it is. A hold may yet lapse. */
export function withDateChange(listing: Listing, { date, takenUntil }: DateChange): Listing | undefined {
    const belongs = takenUntil === Infinity && listing.itineraries.some((itinerary) => seasonOn(itinerary, date));
    if (belongs === listing.takenInSeason.includes(date)) return undefined;
    const others = listing.takenInSeason.filter((other) => other !== date);
    return { ...listing, takenInSeason: belongs ? [...others, date] : others };
}
