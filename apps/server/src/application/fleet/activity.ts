import { VESSEL_EVENTS, type VesselEvent } from "@boat-rental/core";
import { sql, type Insertable } from "kysely";
import type { Database } from "../../database/connection";
import type { VesselActivityTable } from "../../database/tables/fleet";
import type { VesselFile } from "../../domain/fleet";
import type { Work } from "../transaction";

const HISTORY_LENGTH = 30;

export async function recordActivity(work: Work, entry: Omit<Insertable<VesselActivityTable>, "at">): Promise<void> {
    await work.db
        .insertInto("vesselActivity")
        .values({ ...entry, at: new Date(work.now()) })
        .execute();
}

export async function readHistory(
    db: Database,
    vessel: { id: string; ownerId: string },
    readerId: string
): Promise<VesselFile["history"]> {
    const entries = await db
        .selectFrom("vesselActivity")
        .innerJoin("users", "users.id", "actorId")
        .select(["kind", "at", "actorId", "name"])
        .where("vesselId", "=", vessel.id)
        .where("kind", "in", VESSEL_EVENTS)
        .$narrowType<{ kind: VesselEvent }>()
        .orderBy("vesselActivity.id", "desc")
        .limit(sql.lit(HISTORY_LENGTH))
        .execute();
    return entries.map(({ kind, at, actorId, name }) => ({
        kind,
        at: at.toISOString(),
        actorName: readerId === vessel.ownerId && actorId !== readerId ? null : name,
    }));
}
