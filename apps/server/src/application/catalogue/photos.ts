import { violatedConstraint } from "../../database/errors";
import { notFound } from "../../domain/errors";
import type { Context } from "../context";
import { resizeInTurn } from "../heavy-work";
import { RENDITIONS, type Rendition } from "./renditions";

/** Renditions being made, so that a crowd asking for a new photo costs one conversion. */
const underWay = new Map<string, Promise<Buffer>>();

async function makeAndStore({ db }: Context, photoId: string, size: string, { make }: Rendition): Promise<Buffer> {
    const content = await resizeInTurn(async () => {
        const photo = await db.selectFrom("photos").select("source").where("id", "=", photoId).executeTakeFirst();
        if (!photo) throw notFound("photo");
        return make(photo.source);
    });
    try {
        await db
            .insertInto("photoRenditions")
            .values({ photoId, size, content })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    } catch (error) {
        throw violatedConstraint(error) === "photo_renditions_photo_id_fkey" ? notFound("photo") : error;
    }
    return content;
}

export async function readPhoto(
    context: Context,
    photoId: string,
    size: string
): Promise<{ type: string; content: Buffer }> {
    const rendition = RENDITIONS.get(size);
    if (!rendition) throw notFound("photo");
    const { type } = rendition;
    const stored = await context.db
        .selectFrom("photoRenditions")
        .select("content")
        .where("photoId", "=", photoId)
        .where("size", "=", size)
        .executeTakeFirst();
    if (stored) return { type, content: stored.content };

    const key = `${photoId} ${size}`;
    const making =
        underWay.get(key) ?? makeAndStore(context, photoId, size, rendition).finally(() => underWay.delete(key));
    underWay.set(key, making);
    return { type, content: await making };
}
