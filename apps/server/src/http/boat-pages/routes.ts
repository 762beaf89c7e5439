import { knownOccasion, MAX_COMPARED_BOATS, type TripWish } from "@boat-rental/core";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { CatalogueMirror } from "../../application/catalogue/mirror";
import { readPublicBoats } from "../../application/catalogue/public-boats";
import { sendPage, words } from "../pages/html";
import { isTestMode, makePageScope, PAGE_ROUTE } from "../pages/page-scope";
import type { App } from "../router";
import { boatPageView } from "./boat-page";
import { comparePageView } from "./compare-page";

const MAX_PART_LENGTH = 250;
const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A link is never refused for its query: a part that cannot be read is left out, as is punctuation after it. */
function linkPart<Value>(read: (text: string) => Value | undefined): z.ZodType<Value | undefined> {
    return z
        .string()
        .max(MAX_PART_LENGTH)
        .transform((text) => read(text.trim().replace(/[.,;:!)*]+$/, "")))
        .optional()
        .catch(undefined);
}

const Wish: z.ZodType<TripWish> = z.object({
    itineraryId: linkPart((text) => text.toLowerCase() || undefined),
    date: linkPart((text) => text || undefined),
    partySize: linkPart((text) => (/^0*[1-9]\d{0,5}$/.test(text) ? Number(text) : undefined)),
    occasion: linkPart((occasion) => knownOccasion({ occasion })),
});

// Five ids are longer than a named parameter may be.
const ROUTE = {
    ...PAGE_ROUTE,
    schema: {
        hide: true,
        params: z.object({ "*": z.string().transform((path) => [...new Set(path.toLowerCase().match(IDS))]) }),
        querystring: Wish,
    },
};

/** The pages that anyone can open: one boat, and a few to choose between. */
export async function boatPages(app: App, mirror: CatalogueMirror): Promise<void> {
    const { context } = mirror;
    const testMode = isTestMode(context);
    await makePageScope(app, context.publicUrl, testMode);

    function refuse(reply: FastifyReply, status: number, cause: "gone" | "allGone" | "tooMany"): FastifyReply {
        const title = words.t(`boatPages.${cause}`, { most: MAX_COMPARED_BOATS });
        return sendPage(reply.code(status), "boat-gone", { title, testMode });
    }

    app.get("/boats/*", ROUTE, async ({ params, query }, reply) => {
        const [boat] = await readPublicBoats(mirror, params["*"].slice(0, 1), query);
        if (!boat) return refuse(reply, 404, "gone");
        return sendPage(reply, "boat", { ...boatPageView(context, boat, query), testMode });
    });

    app.get("/compare/*", ROUTE, async ({ params: { "*": ids }, query }, reply) => {
        if (ids.length > MAX_COMPARED_BOATS) return refuse(reply, 422, "tooMany");
        const boats = await readPublicBoats(mirror, ids, query);
        if (!boats.some(Boolean)) return refuse(reply, 404, "allGone");
        return sendPage(reply, "boat-compare", { ...comparePageView(context, ids, boats, query), testMode });
    });
}
