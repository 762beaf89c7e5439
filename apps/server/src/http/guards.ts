import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { SERVER_TIME_HEADER } from "@boat-rental/core";
import type { FastifyServerOptions } from "fastify";
import type { Context } from "../application/context";
import type { App } from "./router";

export interface GuardSettings {
    rateLimits: boolean;
    /** The only peers whose X-Forwarded-For is believed. */
    trustedProxies?: string[];
}

export function serverOptions(_settings: GuardSettings): FastifyServerOptions {
    return { bodyLimit: 64 * 1024 };
}

export async function addGuards(app: App, _context: Context, settings: GuardSettings): Promise<void> {
    // Sessions travel in a header and never in a cookie, so any origin may call.
    await app.register(cors, {
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: [SERVER_TIME_HEADER],
    });
    if (settings.rateLimits) await app.register(rateLimit, { global: false });
}
