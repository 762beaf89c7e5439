import { firstName, quote, sizeBandOf } from "@boat-rental/core";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { photoUrl } from "../../domain/links";
import type { Vessel } from "../../domain/vessels";
import type { Context } from "../context";

/** An approved vessel, as the public sees it. */
export interface Listing extends Vessel {
    cityKey: string;
}

/** All listings, or those whose vessel or marina is among `subjectIds`. */
export async function readListings({ db, publicUrl }: Context, subjectIds?: string[]): Promise<Listing[]> {
    const rows = await db
        .selectFrom("vessels as v")
        .innerJoin("marinas as m", "m.id", "v.marinaId")
        .select(["v.id", "v.name", "type", "lengthFt", "capacity", "amenities", "photoIds", "skipperName", "cityKey"])
        .select(["marinaId", "m.name as marinaName", "address", "city", "state", "lat", "lng"])
        .select((query) => [
            jsonArrayFrom(
                query
                    .selectFrom("itineraries as i")
                    .select(["i.id", "title", "description", "stops", "durationHours", "priceCents"])
                    .select(["startTimes", "occasions"])
                    .whereRef("vesselId", "=", "v.id")
                    .where("active", "=", true)
                    .orderBy("position")
                    .orderBy("i.id")
            ).as("itineraries"),
        ])
        .where("status", "=", "approved")
        .$if(subjectIds !== undefined, (query) =>
            query.where(sql<boolean>`(v.id = any(${subjectIds}) or v.marina_id = any(${subjectIds}))`)
        )
        .execute();

    return rows.map((row) => ({
        id: row.id,
        name: row.name,
        type: row.type,
        lengthFt: row.lengthFt,
        sizeBand: sizeBandOf(row.lengthFt),
        capacity: row.capacity,
        amenities: row.amenities,
        coverUrl: row.photoIds[0] ? photoUrl(publicUrl, row.photoIds[0], "card") : null,
        photoUrls: row.photoIds.map((id) => photoUrl(publicUrl, id, "full")),
        skipperName: firstName(row.skipperName),
        cityKey: row.cityKey,
        marina: {
            id: row.marinaId,
            name: row.marinaName,
            address: row.address,
            city: row.city,
            state: row.state,
            lat: row.lat,
            lng: row.lng,
        },
        itineraries: row.itineraries.map((trip) => ({ ...trip, totalCents: quote(trip.priceCents).totalCents })),
    }));
}
