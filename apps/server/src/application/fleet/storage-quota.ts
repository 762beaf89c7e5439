import { sql } from "kysely";
import { conflict } from "../../domain/errors";
import type { Work } from "../transaction";

/** A vessel with 15 photos and three scans takes about 15 MB, and at most 75. */
export const MAX_UNREVIEWED_BYTES = 240 * 1024 * 1024;

/** Counts the files of an account that no approved vessel uses. Call it under the account's lock. */
export async function refusePastQuota({ db }: Work, ownerId: string): Promise<void> {
    const approved = db.selectFrom("vessels").where("vessels.ownerId", "=", ownerId).where("status", "=", "approved");
    const photos = db
        .selectFrom("photos")
        .select(({ fn }) => fn<number>("octet_length", ["source"]).as("bytes"))
        .where("ownerId", "=", ownerId)
        .where(
            "id",
            "not in",
            approved.select(({ fn }) => fn<string>("unnest", ["photoIds"]).as("id"))
        );
    const documents = db
        .selectFrom("documents")
        .select(({ fn }) => fn<number>("octet_length", ["content"]).as("bytes"))
        .where("ownerId", "=", ownerId)
        .where("id", "not in", approved.innerJoin("vesselDocuments", "vesselId", "vessels.id").select("documentId"));

    const { bytes } = await db
        .selectFrom(photos.unionAll(documents).as("files"))
        .select(({ fn }) => fn.coalesce(fn.sum<number>("bytes"), sql.lit(0)).as("bytes"))
        .executeTakeFirstOrThrow();
    if (bytes > MAX_UNREVIEWED_BYTES) {
        throw conflict(
            "storage_quota",
            `An account may keep ${MAX_UNREVIEWED_BYTES / 2 ** 20} MB of files that staff have not approved yet.`
        );
    }
}
