import { MINUTE_MS, SERVER_TIME_HEADER } from "@boat-rental/core";
import cors from "@fastify/cors";
import type { FastifyServerOptions } from "fastify";
import type { Context } from "../../application/context";
import type { SocketServer } from "../realtime";
import type { App } from "../router";
import { parseJsonBodies } from "./json-bodies";
import { limitRates } from "./rate-limits";
import { addSecurityHeaders } from "./security-headers";

export const MAX_BODY_BYTES = 64 * 1024;

export interface GuardSettings {
    rateLimits: boolean;
    /** The only peers whose X-Forwarded-For is believed. */
    trustedProxies?: string[];
}

export function serverOptions({ trustedProxies }: GuardSettings): FastifyServerOptions {
    return {
        bodyLimit: MAX_BODY_BYTES,
        // The time to send a whole request, such as a document over a weak mobile signal.
        requestTimeout: 5 * MINUTE_MS,
        // A request that was accepted before a stop is answered like any other.
        return503OnClosing: false,
        trustProxy: trustedProxies ?? false,
    };
}

export async function addGuards(
    app: App,
    context: Context,
    sockets: SocketServer,
    settings: GuardSettings
): Promise<void> {
    addSecurityHeaders(app, context.publicUrl);
    // Sessions travel in a header and never in a cookie, so any origin may call.
    await app.register(cors, {
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: [SERVER_TIME_HEADER, "retry-after"],
    });
    if (settings.rateLimits) await limitRates(app, context, sockets, settings.trustedProxies);
    parseJsonBodies(app);
}
