import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "../application/context";
import { BACKLOGS, readBacklogs } from "../application/operations/backlog";
import type { App } from "./router";

export interface PoolUse {
    totalCount: number;
    idleCount: number;
    waitingCount: number;
}

function timeRequests(app: App, registry: Registry): void {
    const durations = new Histogram({
        name: "boat_rental_request_seconds",
        help: "The time to answer a request, by its route and never its URL.",
        labelNames: ["method", "route", "status"],
        registers: [registry],
    });
    app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
        durations.observe(
            { method, route: routeOptions.url ?? "none", status: reply.statusCode },
            reply.elapsedTime / 1000
        );
        done();
    });
}

/** Times the requests of `app`, and answers with a second server, which is kept away from the public port. */
export function createMetricsServer(app: App, context: Context, pool: PoolUse): FastifyInstance {
    const registry = new Registry();
    collectDefaultMetrics({ register: registry });
    timeRequests(app, registry);
    const gauge = (name: string, help: string, label: string): Gauge =>
        new Gauge({ name: `boat_rental_${name}`, help, labelNames: [label], registers: [registry] });
    const connections = gauge("pool_connections", "Database connections, and the work that waits for one.", "state");
    const counts = gauge("unsettled", "Holds past their deadline, refunds owed, and letters not sent.", "kind");
    const ages = gauge("unsettled_oldest_seconds", "How long the oldest of them has waited.", "kind");

    async function measureBacklogs(): Promise<void> {
        const backlogs = await readBacklogs(context);
        const now = context.clock.now();
        for (const kind of BACKLOGS) {
            const { count, since } = backlogs[kind];
            counts.set({ kind }, count);
            ages.set({ kind }, since ? (now - since.getTime()) / 1000 : 0);
        }
    }

    return Fastify().get("/metrics", async (_request, reply) => {
        connections.set({ state: "busy" }, pool.totalCount - pool.idleCount);
        connections.set({ state: "idle" }, pool.idleCount);
        connections.set({ state: "waiting" }, pool.waitingCount);
        // The rest matters most while the database is down, and an unknown figure is left out, never zero.
        await measureBacklogs().catch((error: unknown) => {
            context.log.warn({ err: error }, "could not measure what is unsettled");
            counts.reset();
            ages.reset();
        });
        return reply.type(registry.contentType).send(await registry.metrics());
    });
}
