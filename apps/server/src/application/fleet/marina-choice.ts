import { cityKey, isSameMarina } from "@boat-rental/core";
import { sql } from "kysely";
import { invalid } from "../../domain/errors";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Marina } from "../../domain/marinas";
import type { Work } from "../transaction";

// Until a vessel is approved, its new marina is its own, so that no owner can see or change what another has typed.

type Place = Pick<Marina, "name" | "city" | "state">;
export type ChosenMarina = Place & { id: string; listed: boolean };

const COLUMNS = ["id", "name", "city", "state", "listed"] as const;

function listedInCity({ db }: Work, { city, state }: Place): Promise<ChosenMarina[]> {
    return db
        .selectFrom("marinas")
        .select(COLUMNS)
        .where("cityKey", "=", cityKey(city))
        .where("state", "=", state)
        .where("listed", "=", true)
        .execute();
}

async function findListedTwin(work: Work, place: Place): Promise<ChosenMarina | undefined> {
    return (await listedInCity(work, place)).find((marina) => isSameMarina(marina, place));
}

async function chooseById(work: Work, marinaId: string | null, currentId?: string): Promise<ChosenMarina> {
    const marina = await work.db.selectFrom("marinas").select(COLUMNS).where("id", "=", marinaId).executeTakeFirst();
    if (marina?.listed) return marina;
    const twin = marina && (await findListedTwin(work, marina));
    if (twin) return twin;
    if (marina && marina.id === currentId) return marina;
    throw invalid("marinaId", "unknown_marina", "There is no such marina.");
}

/** The marina that a form names or describes. One that is public under that name is taken as it stands. */
export async function chooseMarina(
    work: Work,
    ownerId: string,
    { marinaId = null, newMarina }: VesselForm,
    currentId?: string
): Promise<ChosenMarina> {
    if (!newMarina) return chooseById(work, marinaId, currentId);

    const { coordinates, ...place } = newMarina;
    const neighbours = await listedInCity(work, place);
    const twin = neighbours.find((marina) => isSameMarina(marina, place));
    if (twin) return twin;
    // "buzios" takes the spelling that renters already see.
    const city = neighbours[0]?.city ?? place.city;
    return work.db
        .insertInto("marinas")
        .values({ ...place, ...coordinates, city, cityKey: cityKey(city), listed: false, createdBy: ownerId })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow();
}

/**
 * Answers the public marina for a vessel that is being approved. Where another approval listed that name first, the
 * vessel's own row stays behind, so that a form which still names it leads to the public one.
 */
export async function listMarina(work: Work, marina: ChosenMarina): Promise<string> {
    if (marina.listed) return marina.id;
    await sql`select pg_advisory_xact_lock(hashtext(${`marinas of ${cityKey(marina.city)}`}))`.execute(work.db);
    const twin = await findListedTwin(work, marina);
    if (twin) return twin.id;
    await work.db.updateTable("marinas").set({ listed: true }).where("id", "=", marina.id).execute();
    return marina.id;
}

/** Call it once the vessel has left the marina. */
export async function dropUnlistedMarina({ db }: Work, marinaId: string): Promise<void> {
    await db.deleteFrom("marinas").where("id", "=", marinaId).where("listed", "=", false).execute();
}
