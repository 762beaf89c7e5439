import { sql, type Insertable } from "kysely";
import type { ItinerariesTable } from "../../database/tables/catalogue";
import { invalid } from "../../domain/errors";
import type { VesselFile } from "../../domain/fleet";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Work } from "../transaction";

type ItineraryForm = Omit<VesselForm["itineraries"][number], "id">;

/** What the form leaves out is undefined here, and so is not written. */
function columnsOf(form: ItineraryForm): Omit<Insertable<ItinerariesTable>, "vesselId"> {
    const { price, weekendPrice, seasons, inclusions, ...plain } = form;
    const byDate = seasons
        ?.map(({ from, to, price }) => ({ from, to, priceCents: price }))
        .sort((one, other) => one.from.localeCompare(other.from));
    return {
        ...plain,
        priceCents: price,
        weekendPriceCents: weekendPrice,
        seasons: byDate && JSON.stringify(byDate),
        inclusions: inclusions && Object.fromEntries(Object.entries(inclusions).filter(([, term]) => term)),
    };
}

/** Those that the form leaves out are retired. An id that is not among `current` counts as a new itinerary. */
export async function saveItineraries(
    { db }: Work,
    vesselId: string,
    itineraries: VesselForm["itineraries"],
    current: VesselFile["itineraries"] = []
): Promise<void> {
    const leftOut = new Map(current.map((itinerary) => [itinerary.id, itinerary]));
    for (const [position, { id, ...form }] of itineraries.entries()) {
        const stored = id ? leftOut.get(id) : undefined;
        if ((form.seasonalOnly ?? stored?.seasonalOnly) && !(form.seasons ?? stored?.seasons)?.length) {
            throw invalid(`itineraries.${position}.seasons`, "season_needed", "A seasonal itinerary needs a season.");
        }
        const row = { ...columnsOf(form), vesselId, position };
        if (stored) {
            leftOut.delete(stored.id);
            await db.updateTable("itineraries").set(row).where("id", "=", stored.id).execute();
        } else {
            await db.insertInto("itineraries").values(row).execute();
        }
    }
    await db
        .updateTable("itineraries")
        .set({ active: false })
        .where(sql<boolean>`id = any(${[...leftOut.keys()]})`)
        .execute();
}
