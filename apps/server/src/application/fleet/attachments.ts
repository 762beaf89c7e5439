import { DOCUMENT_KINDS } from "@boat-rental/core";
import { sql } from "kysely";
import { Refusal } from "../../domain/errors";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Work } from "../transaction";
import { deleteFiles } from "./uploads";
import type { VesselRecord } from "./vessel-file";

type Holder = Pick<VesselRecord, "id" | "ownerId" | "photoIds" | "documents">;

/** Vessels that were loaded in bulk, as the demo's are, may share a photo. */
async function unusedElsewhere({ db }: Work, vessel: Holder, fileIds: string[]): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select file.id from unnest(${fileIds}::uuid[]) file (id) where not exists (
            select from vessels v
            where owner_id = ${vessel.ownerId} and v.id <> ${vessel.id} and file.id = any(photo_ids))`.execute(db);
    return rows.map((file) => file.id);
}

/**
 * Gives the vessel the files that its form names, and deletes those it no longer names. Each is either on the vessel
 * already or an unattached upload of its owner. The refusal names every other, so that only those are sent again.
 */
export async function attachFiles(work: Work, vessel: Holder, { photoIds, documentIds }: VesselForm): Promise<void> {
    const wanted = [
        ...photoIds.map((id, index) => ({ id, kind: "photo", field: `photoIds.${index}` })),
        ...DOCUMENT_KINDS.map((kind) => ({ id: documentIds[kind], kind: "document", field: `documentIds.${kind}` })),
    ];
    const wantedIds = wanted.map((file) => file.id);
    const held = [
        ...vessel.photoIds.map((id) => ({ id, kind: "photo" })),
        ...vessel.documents.map(({ id }) => ({ id, kind: "document" })),
    ];
    const claimed = await work.db
        .deleteFrom("unattachedUploads")
        .where("ownerId", "=", vessel.ownerId)
        .where(sql<boolean>`id = any(${wantedIds})`)
        .returning(["id", "kind"])
        .execute();

    const usable = [...held, ...claimed];
    const missing = wanted.filter(({ id, kind }) => !usable.some((file) => file.id === id && file.kind === kind));
    if (missing.length > 0) {
        const code = "upload_missing";
        throw new Refusal(422, {
            code,
            message: "A file is no longer stored, or is used by another vessel. Upload it again.",
            fields: Object.fromEntries(missing.map(({ field }) => [field, code])),
        });
    }

    await work.db.deleteFrom("vesselDocuments").where("vesselId", "=", vessel.id).execute();
    await work.db
        .insertInto("vesselDocuments")
        .values(DOCUMENT_KINDS.map((kind) => ({ vesselId: vessel.id, kind, documentId: documentIds[kind] })))
        .execute();
    await deleteFiles(
        work,
        await unusedElsewhere(
            work,
            vessel,
            held.map((file) => file.id).filter((id) => !wantedIds.includes(id))
        )
    );
}
