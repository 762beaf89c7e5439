import type { FastifyRequest } from "fastify";
import { findCaller, whyNoSession } from "../application/accounts/sessions";
import type { Caller } from "../application/caller";
import type { Context } from "../application/context";
import { forbidden } from "../domain/errors";
import type { App } from "./router";

export type Access = "public" | "user" | "staff";

declare module "fastify" {
    interface FastifyContextConfig {
        /** Who may call the route. Left out, it takes a signed-in user. */
        access?: Access;
    }
    interface FastifyRequest {
        /** Not set on public routes. */
        caller: Caller;
    }
}

/** Guards every route that is added to `app` afterwards, before its body is read. */
export function guardAccess(app: App, context: Context): void {
    app.decorateRequest("caller");
    app.addHook("onRoute", (route) => {
        const access = route.config?.access ?? "user";
        if (access === "public") return;

        async function identify(request: FastifyRequest): Promise<void> {
            const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
            const caller = token && (await findCaller(context, token));
            if (!caller) throw await whyNoSession(context, token);
            if (access === "staff" && !caller.roles.includes("staff"))
                throw forbidden("staff_only", "Only staff may do this.");
            request.caller = caller;
        }
        route.onRequest = [identify, route.onRequest ?? []].flat();
        route.schema = { ...route.schema, security: [{ session: [] }] };
    });
}
