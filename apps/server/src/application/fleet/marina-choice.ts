import { cityKey } from "@boat-rental/core";
import { invalid } from "../../domain/errors";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Work } from "../transaction";

/** The marina that a form names or describes. One that is not listed yet belongs to a single vessel. */
export async function chooseMarina(
    { db }: Work,
    ownerId: string,
    { marinaId, newMarina }: VesselForm,
    currentId?: string
): Promise<string> {
    if (!newMarina) {
        const marina = await db
            .selectFrom("marinas")
            .select(["id", "listed"])
            .where("id", "=", marinaId ?? null)
            .executeTakeFirst();
        if (marina && (marina.listed || marina.id === currentId)) return marina.id;
        throw invalid("marinaId", "unknown_marina", "There is no such marina.");
    }

    const { coordinates, ...place } = newMarina;
    const key = cityKey(place.city);
    const neighbour = await db
        .selectFrom("marinas")
        .select("city")
        .where("cityKey", "=", key)
        .where("listed", "=", true)
        .limit(1)
        .executeTakeFirst();
    const { id } = await db
        .insertInto("marinas")
        // "buzios" takes the spelling that renters already see.
        .values({ ...place, ...coordinates, ...neighbour, cityKey: key, listed: false, createdBy: ownerId })
        .returning("id")
        .executeTakeFirstOrThrow();
    return id;
}

/** Call it once the vessel has left the marina. */
export async function dropUnlistedMarina({ db }: Work, marinaId: string): Promise<void> {
    await db.deleteFrom("marinas").where("id", "=", marinaId).where("listed", "=", false).execute();
}
