import type { IncomingMessage } from "node:http";
import { MINUTE_MS } from "@boat-rental/core";
import proxyAddr from "@fastify/proxy-addr";
import rateLimit, {
    normalizeIP,
    type FastifyRateLimitStore,
    type FastifyRateLimitStoreCtor,
} from "@fastify/rate-limit";
import type { FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import { LRUCache } from "lru-cache";
import type { Server } from "socket.io";
import type { Context } from "../../application/context";
import { countHit, resetCounter } from "../../application/operations/rate-counters";
import { Refusal } from "../../domain/errors";
import type { Credentials } from "../../domain/users";
import type { App } from "../router";

/** Generous, since a mobile carrier puts many people behind one address and a list loads many pictures. */
export const GENERAL_LIMIT = { max: 3000, windowMs: MINUTE_MS };
export const SIGN_IN_LIMIT = { max: 10, windowMs: 15 * MINUTE_MS };
const MAX_TRACKED_ADDRESSES = 50_000;

function tooFast(waitMs: number): Refusal {
    const message = `Too many requests. Try again in ${Math.ceil(waitMs / 1000)} seconds.`;
    return new Refusal(429, { code: "too_many_requests", message });
}

function refuseFor(waitMs: number, reply: FastifyReply): Refusal {
    reply.header("retry-after", Math.ceil(waitMs / 1000));
    return tooFast(waitMs);
}

/** Counts a request against the general limit, in this process's memory. Answers how long its sender must wait. */
function generalCounter({ clock }: Context): (ip: string | undefined) => number {
    const windows = new LRUCache<string, { hits: number; resetsAt: number }>({ max: MAX_TRACKED_ADDRESSES });
    return (ip) => {
        const address = normalizeIP(ip ?? "");
        const now = clock.now();
        let window = windows.get(address);
        if (!window || window.resetsAt <= now) {
            window = { hits: 0, resetsAt: now + GENERAL_LIMIT.windowMs };
            windows.set(address, window);
        }
        return ++window.hits > GENERAL_LIMIT.max ? window.resetsAt - now : 0;
    };
}

/** Covers every request, even to no route or with no session. */
function limitEveryRequest(app: App, context: Context): void {
    const count = generalCounter(context);
    app.addHook("onRequest", (request, reply, done) => {
        const waitMs = count(request.ip);
        done(waitMs > 0 ? refuseFor(waitMs, reply) : undefined);
    });
}

/** Socket.IO takes its requests before Fastify sees them. */
export function limitSocketRequests(engine: Server["engine"], context: Context, trustedProxies: string[] = []): void {
    const count = generalCounter(context);
    const isProxy = proxyAddr.compile(trustedProxies);
    engine.use((request: IncomingMessage, _response: unknown, next: (refusal?: Error) => void) => {
        const waitMs = count(proxyAddr(request, isProxy));
        next(waitMs > 0 ? tooFast(waitMs) : undefined);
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

/** Stops many addresses from guessing one password. A try is counted before it is checked, and success clears all. */
function limitSignInsPerAccount(app: App, context: Context): void {
    const keyOf = (request: FastifyRequest): string => `sign-in ${(request.body as Credentials).email}`;

    async function count(request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const { hits, resetsInMs } = await countHit(context, keyOf(request), SIGN_IN_LIMIT.windowMs);
        if (hits > SIGN_IN_LIMIT.max) throw refuseFor(resetsInMs, reply);
    }
    async function clearOnSuccess(request: FastifyRequest, reply: FastifyReply): Promise<void> {
        if (reply.statusCode === 200) await resetCounter(context, keyOf(request));
    }
    app.addHook("onRoute", (route) => {
        if (route.url !== "/auth/login") return;
        route.preHandler = [count, route.preHandler ?? []].flat();
        route.onSend = [clearOnSuccess, route.onSend ?? []].flat();
    });
}

export async function limitRates(app: App, context: Context): Promise<void> {
    limitEveryRequest(app, context);
    limitSignInsPerAccount(app, context);
    await app.register(rateLimit, {
        global: false,
        store: sharedStore(context),
        errorResponseBuilder: (_request, { ttl }) => tooFast(ttl),
    });
}
