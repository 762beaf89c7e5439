import { SERVER_TIME_HEADER } from "@boat-rental/core";
import Fastify, { type FastifyBaseLogger } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Context } from "../application/context";
import { notFound } from "../domain/errors";
import { guardAccess } from "./access";
import { enforceContract } from "./contract";
import { replyWithError } from "./error-replies";
import { addGuards, serverOptions, type GuardSettings } from "./guards";
import { paymentPages } from "./pages/payment-pages";
import type { App } from "./router";
import { accountRoutes } from "./routers/account";
import { authRoutes } from "./routers/auth";
import { bookingRoutes } from "./routers/bookings";
import { callbackRoutes } from "./routers/callbacks";
import { catalogueRoutes } from "./routers/catalogue";
import { fleetRoutes } from "./routers/fleet";
import { statusRoutes } from "./routers/status";

const ROUTERS = [
    statusRoutes,
    authRoutes,
    accountRoutes,
    catalogueRoutes,
    bookingRoutes,
    fleetRoutes,
    callbackRoutes,
    paymentPages,
];

/** The server with its guards and no routes yet, so that a mode can add hooks that cover them all. */
export async function createApp(context: Context, settings: GuardSettings): Promise<App> {
    const loggerInstance: FastifyBaseLogger = context.log;
    const app = Fastify({ ...serverOptions(settings), loggerInstance }).withTypeProvider<ZodTypeProvider>();
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler((request, reply) => replyWithError(notFound("route"), request, reply));
    app.addHook("onRequest", (_request, reply, done) => {
        reply.header(SERVER_TIME_HEADER, context.clock.now());
        done();
    });
    await addGuards(app, context, settings);
    guardAccess(app, context);
    await enforceContract(app);
    return app;
}

export async function addRoutes(app: App, context: Context): Promise<void> {
    // Each router has its own scope, so its parsers and hooks stay its own.
    for (const router of ROUTERS) await app.register(async (scope: App) => router(scope, context));
}
