import sharp from "sharp";
import { violatedConstraint } from "../../database/connection";
import { notFound } from "../../domain/errors";
import type { PhotoSize } from "../../domain/links";
import type { Context } from "../context";

const LONGEST_SIDE: Record<PhotoSize, number> = { card: 900, full: 1600 };

/** Renditions being made, so that a crowd asking for a new photo costs one conversion. */
const underWay = new Map<string, Promise<Buffer>>();

/** JPEG, because every chat app reads it in a link preview. sharp drops the metadata, a phone's location included. */
function render(source: Buffer, size: PhotoSize): Promise<Buffer> {
    return sharp(source, { autoOrient: true })
        .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: 82, progressive: true })
        .toBuffer();
}

async function makeRendition({ db }: Context, photoId: string, size: PhotoSize): Promise<Buffer> {
    const photo = await db.selectFrom("photos").select("source").where("id", "=", photoId).executeTakeFirst();
    if (!photo) throw notFound("photo");
    const jpeg = await render(photo.source, size);
    try {
        await db
            .insertInto("photoRenditions")
            .values({ photoId, size, jpeg })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    } catch (error) {
        throw violatedConstraint(error) === "photo_renditions_photo_id_fkey" ? notFound("photo") : error;
    }
    return jpeg;
}

export async function readPhoto(context: Context, photoId: string, size: PhotoSize): Promise<Buffer> {
    const stored = await context.db
        .selectFrom("photoRenditions")
        .select("jpeg")
        .where("photoId", "=", photoId)
        .where("size", "=", size)
        .executeTakeFirst();
    if (stored) return stored.jpeg;

    const key = `${photoId} ${size}`;
    const making = underWay.get(key) ?? makeRendition(context, photoId, size).finally(() => underWay.delete(key));
    underWay.set(key, making);
    return making;
}
