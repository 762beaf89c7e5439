import { sql } from "kysely";
import { lockVessel } from "../locks";
import type { Work } from "../transaction";

async function lockVesselsOf(work: Work, ownerId: string): Promise<string[]> {
    const vessels = await work.db
        .selectFrom("vessels")
        .select("id")
        .where("ownerId", "=", ownerId)
        .orderBy("id")
        .execute();
    for (const { id } of vessels) await lockVessel(work, id);
    return vessels.map(({ id }) => id);
}

/** Takes a leaving owner's vessels out of search, and out of reach of any review that would put them back. Their bookings stand. */
export async function pauseVessels(work: Work, ownerId: string): Promise<void> {
    const ids = await lockVesselsOf(work, ownerId);
    await sql`
        with paused as (
            insert into paused_vessels (vessel_id, status)
            select id, status from vessels where id = any(${ids}) and status <> 'draft'
            on conflict (vessel_id) do update set status = excluded.status
            returning vessel_id)
        update vessels set status = 'draft' from paused where id = paused.vessel_id`.execute(work.db);
}

export async function resumeVessels(work: Work, ownerId: string): Promise<void> {
    const ids = await lockVesselsOf(work, ownerId);
    await sql`
        with paused as (delete from paused_vessels where vessel_id = any(${ids}) returning vessel_id, status)
        update vessels v set status = paused.status from paused where v.id = paused.vessel_id and v.status = 'draft'`.execute(
        work.db
    );
}
