import { sql, type Updateable } from "kysely";
import type { VesselFilingsTable } from "../../database/tables/fleet";
import type { Work } from "../transaction";

/** For a query over `vessels v`. */
export const AWAITS_REVIEW = sql<boolean>`(v.status = 'pending_review' or v.status = 'suspended' and exists (
    select from vessel_filings where vessel_id = v.id and resumes_as = 'pending_review'))`;

/** Vessels that were loaded in bulk, as the demo's are, have no filing until their first change. */
export async function updateFiling(
    { db }: Work,
    vesselId: string,
    change: Omit<Updateable<VesselFilingsTable>, "vesselId">
): Promise<void> {
    await db
        .insertInto("vesselFilings")
        .values({ revision: 0, ...change, vesselId })
        .onConflict((taken) => taken.column("vesselId").doUpdateSet(change))
        .execute();
}
