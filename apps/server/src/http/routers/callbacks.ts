import { z } from "zod";
import type { Context } from "../../application/context";
import { receiveCallback } from "../../application/payments/callbacks";
import { DONE, type App } from "../router";

export function callbackRoutes(app: App, context: Context): void {
    // A signature covers the exact text, so the body is not parsed here.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser("*", { parseAs: "string" }, (_request, body, done) => done(null, body));

    app.post(
        "/callbacks/:gateway/:suffix?",
        { config: { access: "public" }, schema: { hide: true, params: z.object({ gateway: z.string() }) } },
        async ({ params, headers, body }) => {
            await receiveCallback(context, params.gateway, { headers, body: String(body) });
            return DONE;
        }
    );
}
