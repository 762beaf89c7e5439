import type { IncomingMessage } from "node:http";
import { MINUTE_MS } from "@boat-rental/core";
import proxyAddr from "@fastify/proxy-addr";
import rateLimit, { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor } from "@fastify/rate-limit";
import type { FastifyRequest, RouteOptions } from "fastify";
import type { Context } from "../../application/context";
import { countHit } from "../../application/operations/rate-counters";
import { tooFast } from "../../domain/errors";
import type { SocketServer } from "../realtime";
import type { App } from "../router";

/** Generous, since a mobile carrier puts many people behind one address and a list loads many pictures. */
export const GENERAL_LIMIT = { max: 3000, timeWindow: MINUTE_MS };
const MAX_TRACKED_ADDRESSES = 50_000;

/** Covers every request, even to no route or with no session, and counts in this process's memory. */
async function limitEveryRequest(app: App, sockets: SocketServer, trustedProxies: string[]): Promise<void> {
    // The plugin has one store for each scope.
    await app.register(async (scope) => {
        await scope.register(rateLimit, { ...GENERAL_LIMIT, cache: MAX_TRACKED_ADDRESSES });
        const count = scope.createRateLimit();
        async function limit(request: FastifyRequest): Promise<void> {
            const verdict = await count(request);
            if (!verdict.isAllowed && verdict.isExceeded) throw tooFast(verdict.ttl);
        }
        app.addHook("onRequest", limit);

        // Socket.IO takes its requests before Fastify sees them. These two fields are all that the plugin reads.
        const isProxy = proxyAddr.compile(trustedProxies);
        sockets.engine.use((raw: IncomingMessage, _response: unknown, next: (refusal?: Error) => void) => {
            limit({ ip: proxyAddr(raw, isProxy), routeOptions: {} } as FastifyRequest).then(() => next(), next);
        });
    });
}

/** Backs each route's `config.rateLimit` with the database, so that the limit holds across processes. */
function sharedStore(context: Context): FastifyRateLimitStoreCtor {
    return class SharedStore implements FastifyRateLimitStore {
        private route = "";

        incr(key: string, callback: Parameters<FastifyRateLimitStore["incr"]>[1], windowMs: number): void {
            countHit(context, `${this.route} ${key}`, windowMs).then(
                ({ hits, resetsInMs }) => callback(null, { current: hits, ttl: resetsInMs }),
                callback
            );
        }

        child(options: object): FastifyRateLimitStore {
            // The plugin's types leave out where it puts the route.
            const { routeInfo } = options as { routeInfo: RouteOptions };
            return Object.assign(new SharedStore(), { route: `${routeInfo.method} ${routeInfo.url}` });
        }
    };
}

export async function limitRates(
    app: App,
    context: Context,
    sockets: SocketServer,
    trustedProxies: string[] = []
): Promise<void> {
    await limitEveryRequest(app, sockets, trustedProxies);
    await app.register(rateLimit, {
        global: false,
        store: sharedStore(context),
        errorResponseBuilder: (_request, { ttl }) => tooFast(ttl),
    });
}
