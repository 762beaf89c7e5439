import { sql } from "kysely";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Work } from "../transaction";

/** Those that the form leaves out are retired. An id that is not among `currentIds` counts as a new itinerary. */
export async function saveItineraries(
    { db }: Work,
    vesselId: string,
    itineraries: VesselForm["itineraries"],
    currentIds: string[] = []
): Promise<void> {
    const leftOut = new Set(currentIds);
    for (const [position, { id, price, ...itinerary }] of itineraries.entries()) {
        const row = { ...itinerary, vesselId, position, priceCents: price };
        if (id && leftOut.delete(id)) await db.updateTable("itineraries").set(row).where("id", "=", id).execute();
        else await db.insertInto("itineraries").values(row).execute();
    }
    await db
        .updateTable("itineraries")
        .set({ active: false })
        .where(sql<boolean>`id = any(${[...leftOut]})`)
        .execute();
}
