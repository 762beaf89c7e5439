import type { Context } from "../../application/context";
import { LINK_TOKEN_PATTERN } from "../../domain/tokens";
import type { App } from "../router";
import { followerRoutes } from "./follower-routes";
import { groupRoutes } from "./group-routes";
import { ASSETS } from "./html";
import { linkRoutes } from "./link-routes";
import { found, isTestMode, makePageScope, PAGE_ROUTE } from "./page-scope";

/** A link that was copied with the punctuation after it. */
const LINK_IN_A_SENTENCE = new RegExp(`^(/(?:pay|group)/${LINK_TOKEN_PATTERN})(?:[/.,;:!)*]|%20)+$`);

export async function paymentPages(app: App, context: Context): Promise<void> {
    await makePageScope(app, context.publicUrl, isTestMode(context));

    for (const { path, type, text } of Object.values(ASSETS)) {
        app.get(path, PAGE_ROUTE, (_request, reply) =>
            reply
                .type(`${type}; charset=utf-8`)
                .header("cache-control", "public, max-age=31536000, immutable")
                .send(text)
        );
    }

    app.addHook("onRequest", (request, reply, done) => {
        const link = LINK_IN_A_SENTENCE.exec(request.url)?.[1];
        return link ? void reply.redirect(link) : done();
    });

    linkRoutes(app, context);
    groupRoutes(app, context);
    followerRoutes(app, context);
    for (const path of ["/pay/*", "/group/*"]) app.get(path, PAGE_ROUTE, () => found(null));
}
