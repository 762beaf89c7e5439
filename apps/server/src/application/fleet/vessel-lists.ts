import { sql, type RawBuilder } from "kysely";
import type { FleetVessel } from "../../domain/fleet";
import type { VesselLookup } from "../../domain/fleet-requests";
import { photoUrl } from "../../domain/links";
import { PAGE_SIZE, pageOf, type Page, type PageKey } from "../../domain/paging";
import type { Context } from "../context";
import { AWAITS_REVIEW } from "./filings";
import { keyOf, pageAfter } from "../keyset";

interface Row extends Omit<FleetVessel, "photoUrl" | "submittedAt"> {
    coverId: string | null;
    submittedAt: Date | null;
    at: Date;
}

async function listVessels(
    { db, publicUrl }: Context,
    cursorColumn: "created_at" | "submitted_at",
    page: RawBuilder<unknown>
): Promise<Page<FleetVessel>> {
    const { rows } = await sql<Row>`
        select id, name, status, reject_reason, submitted_at, photo_ids[1] as cover_id, ${sql.raw(cursorColumn)} as at,
            (select city from marinas where id = marina_id) as city, ${AWAITS_REVIEW} as awaits_review
        from vessels v where ${page}`.execute(db);
    return pageOf(rows, keyOf, (row) => ({
        ...row,
        photoUrl: row.coverId && photoUrl(publicUrl, row.coverId, "card"),
        submittedAt: row.submittedAt?.toISOString() ?? null,
    }));
}

export function listOwnVessels(context: Context, ownerId: string, cursor?: PageKey): Promise<Page<FleetVessel>> {
    const page = pageAfter(cursor, ["created_at", "id"], "desc");
    return listVessels(context, "created_at", sql`owner_id = ${ownerId} ${page}`);
}

export function listReviewQueue(context: Context, cursor?: PageKey): Promise<Page<FleetVessel>> {
    const page = pageAfter(cursor, ["submitted_at", "id"], "asc");
    return listVessels(context, "submitted_at", sql`status = 'pending_review' ${page}`);
}

/** By name. The cursor's id finds the name to go on from. */
export function lookUpVessels(context: Context, { status, name, cursor }: VesselLookup): Promise<Page<FleetVessel>> {
    const key = sql`(name_key(name) collate "C")`;
    const start = cursor
        ? sql`(${key}, id) > ((select name_key(name) from vessels where id = ${cursor.id}), ${cursor.id})`
        : sql`${key} >= name_key(${name})`;
    return listVessels(
        context,
        "created_at",
        sql`status = ${status} and ${start} and ${key} < name_key(${name}) || chr(1114111)
            order by ${key}, id limit ${sql.lit(PAGE_SIZE + 1)}`
    );
}
