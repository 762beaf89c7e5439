import { randomUUID } from "node:crypto";
import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { notFound } from "../../domain/errors";
import type { Upload } from "../../domain/fleet";
import { photoUrl } from "../../domain/links";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { isOwnerOrStaff, lockStayingOwner } from "./access";
import { cleanFile, type CleanFile } from "./file-checks";
import { refusePastQuota } from "./storage-quota";

export const FILE_TABLES = ["unattachedUploads", "photos", "documents"] as const;
/** Over three full drafts. Beyond it the oldest goes, so that abandoned drafts never lock an owner out. */
export const MAX_UNATTACHED_UPLOADS = 60;
export const UNATTACHED_UPLOAD_DAYS = 30;
const SWEEP_BATCH_SIZE = 100;

export function presentPhoto(publicUrl: string, id: string): Upload {
    return { id, url: photoUrl(publicUrl, id, "card"), mediaType: "image/jpeg" };
}

export function presentDocument(publicUrl: string, id: string, mediaType: Upload["mediaType"]): Upload {
    return { id, url: `${publicUrl}/documents/${id}`, mediaType };
}

export async function deleteFiles({ db }: Work, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const table of FILE_TABLES) {
        await db
            .deleteFrom(table)
            .where(sql<boolean>`id = any(${ids})`)
            .execute();
    }
}

export async function storeUpload(
    context: Context,
    ownerId: string,
    kind: "photo" | "document",
    file: Blob
): Promise<Upload> {
    const { mediaType, content } = await cleanFile(file, kind);
    const id = randomUUID();
    await inTransaction(context, async (work) => {
        const { db } = work;
        await lockStayingOwner(work, ownerId);
        const now = new Date(work.now());
        const keepUntil = new Date(now.getTime() + UNATTACHED_UPLOAD_DAYS * DAY_MS);
        await (
            kind === "photo"
                ? db.insertInto("photos").values({ id, ownerId, source: content, createdAt: now })
                : db.insertInto("documents").values({ id, ownerId, mediaType, content, uploadedAt: now })
        ).execute();
        await db.insertInto("unattachedUploads").values({ id, ownerId, kind, keepUntil }).execute();

        const surplus = await db
            .selectFrom("unattachedUploads")
            .select("id")
            .where("ownerId", "=", ownerId)
            .orderBy("serial", "desc")
            .offset(MAX_UNATTACHED_UPLOADS)
            .execute();
        await deleteFiles(
            work,
            surplus.map((upload) => upload.id)
        );
        await refusePastQuota(work, ownerId);
    });
    return kind === "photo" ? presentPhoto(context.publicUrl, id) : presentDocument(context.publicUrl, id, mediaType);
}

export async function readDocument({ db }: Context, caller: Caller, documentId: string): Promise<CleanFile> {
    const document = await db.selectFrom("documents").selectAll().where("id", "=", documentId).executeTakeFirst();
    if (!document || !isOwnerOrStaff(caller, document.ownerId)) throw notFound("document");
    return document;
}

export function sweepUploads(context: Context): Promise<number> {
    return inTransaction(context, async (work) => {
        const abandoned = await work.db
            .selectFrom("unattachedUploads")
            .select("id")
            .where("keepUntil", "<=", new Date(work.now()))
            .limit(sql.lit(SWEEP_BATCH_SIZE))
            .forUpdate()
            .skipLocked()
            .execute();
        await deleteFiles(
            work,
            abandoned.map((upload) => upload.id)
        );
        return abandoned.length;
    });
}
