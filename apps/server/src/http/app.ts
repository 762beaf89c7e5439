import { SERVER_TIME_HEADER } from "@boat-rental/core";
import compress from "@fastify/compress";
import Fastify, { type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Context } from "../application/context";
import { notFound } from "../domain/errors";
import { guardAccess } from "./access";
import { enforceContract } from "./contract";
import { replyWithError } from "./error-replies";
import { addGuards, serverOptions, type GuardSettings } from "./guards";
import { paymentPages } from "./pages/payment-pages";
import { attachSockets, type SocketServer } from "./realtime";
import { RequestLog } from "./request-log";
import type { App } from "./router";
import { accountRoutes } from "./routers/account";
import { authRoutes } from "./routers/auth";
import { bookingRoutes } from "./routers/bookings";
import { callbackRoutes } from "./routers/callbacks";
import { catalogueRoutes } from "./routers/catalogue";
import { fleetRoutes } from "./routers/fleet";
import { statusRoutes } from "./routers/status";
import { supportRoutes } from "./routers/support";

const ROUTERS = [
    statusRoutes,
    authRoutes,
    accountRoutes,
    catalogueRoutes,
    bookingRoutes,
    fleetRoutes,
    supportRoutes,
    callbackRoutes,
    paymentPages,
];

/** A smaller answer reaches a phone in the first round trip anyway. */
const COMPRESS_FROM_BYTES = 4096;

function answerNotFound(request: FastifyRequest, reply: FastifyReply): void {
    replyWithError(notFound("route"), request, reply);
}

/** The server with its guards and no routes yet, so that a mode can add hooks that cover them all. */
export async function createApp(context: Context, sockets: SocketServer, settings: GuardSettings): Promise<App> {
    const loggerInstance: FastifyBaseLogger = context.log;
    const app = Fastify({
        ...serverOptions(settings),
        loggerInstance,
        logController: new RequestLog(),
        // A path that cannot be decoded, or whose parts are too long, names nothing.
        frameworkErrors: (_error, request, reply) => answerNotFound(request, reply),
    }).withTypeProvider<ZodTypeProvider>();
    app.decorate("helpContact", context.helpContact);
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler(answerNotFound);
    app.addHook("onRequest", (_request, reply, done) => {
        reply.header(SERVER_TIME_HEADER, context.clock.now());
        done();
    });
    attachSockets(app, sockets, context);
    await addGuards(app, context, sockets, settings);
    await app.register(compress, { encodings: ["gzip"], threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
    guardAccess(app, context);
    await enforceContract(app);
    return app;
}

export async function addRoutes(app: App, context: Context): Promise<void> {
    // Each router has its own scope, so its parsers and hooks stay its own.
    for (const router of ROUTERS) await app.register(async (scope: App) => router(scope, context));
}
