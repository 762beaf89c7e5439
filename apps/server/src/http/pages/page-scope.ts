import formBody from "@fastify/formbody";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../../application/context";
import { findPayLink, type PayLink } from "../../application/payments/links";
import { notFound, type Refusal } from "../../domain/errors";
import { LINK_TOKEN } from "../../domain/tokens";
import { refusalFor, replyWithError } from "../error-replies";
import type { App } from "../router";
import { sendPage, words } from "./html";

export const PAGE_ROUTE = {
    config: { access: "public" },
    schema: { hide: true },
    // A page is a few kilobytes, for which a trip to the thread pool costs more than compressing it on the spot,
    // and zlib's usual tables more to set up than to use.
    compress: { threshold: 1024, syncThreshold: 64 * 1024, zlibOptions: { level: 1, windowBits: 13, memLevel: 5 } },
} as const;
export const FORM_ROUTE = {
    ...PAGE_ROUTE,
    config: { access: "public", rateLimit: { max: 30, timeWindow: "1 minute" } },
} as const;
export const LinkParams = z.object({ token: z.string().regex(LINK_TOKEN) });
export const LINK_ROUTE = { ...PAGE_ROUTE, schema: { hide: true, params: LinkParams } };

export function found<Thing>(thing: Thing | undefined | null): Thing {
    if (!thing) throw notFound("page");
    return thing;
}

export async function payLinkAt(context: Context, token: string): Promise<PayLink> {
    return found(await findPayLink(context, token));
}

export function isTestMode({ gateways }: Context): boolean {
    return gateways.some((gateway) => !gateway.movesRealMoney);
}

export function isFormPost(request: FastifyRequest): boolean {
    return request.headers["content-type"]?.startsWith("application/x-www-form-urlencoded") ?? false;
}

/** A form that was turned down, with what it held. */
export interface RefusedForm {
    refusal: Refusal;
    typed: Record<string, unknown>;
}

/** For a route's error handler, to show the form again. Any other error goes on to the scope's. */
export function refusedFormOf(error: FastifyError, request: FastifyRequest): RefusedForm & { token: string } {
    const token = LinkParams.safeParse(request.params).data?.token;
    if (!token || !isFormPost(request) || !request.body) throw error;
    return { token, refusal: refusalFor(error, request), typed: { ...request.body } };
}

function sendErrorPage(reply: FastifyReply, { status }: Refusal, testMode: boolean): FastifyReply {
    const cause = status === 404 ? "notFound" : status === 429 ? "tooFast" : status < 500 ? "unreadable" : "fault";
    const title = words.t(`pages.error.${cause}.title`);
    return sendPage(reply.code(status), "error", { title, text: words.t(`pages.error.${cause}.text`), testMode });
}

/** A program that posts JSON gets the API's error. A browser gets a page. */
function wantsPage(request: FastifyRequest): boolean {
    return request.method !== "POST" || isFormPost(request);
}

/** Makes the routes of `app` private pages: they take forms, stay out of caches and indexes, and fail as HTML. */
export async function makePageScope(app: App, publicUrl: string, testMode: boolean): Promise<void> {
    const headers = {
        "cache-control": "no-store",
        "referrer-policy": "no-referrer",
        "x-robots-tag": "noindex, nofollow",
        // form-action also governs where a post is redirected. A gateway's page is reached by a link, never by a post.
        "content-security-policy":
            "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' data:; connect-src 'self'; " +
            `frame-src 'self'; frame-ancestors 'self'; base-uri 'none'; form-action 'self' ${new URL(publicUrl).origin}`,
    };
    app.addHook("onRequest", (_request, reply, done) => {
        reply.headers(headers);
        done();
    });
    app.setErrorHandler((error: FastifyError, request, reply) =>
        wantsPage(request)
            ? sendErrorPage(reply, refusalFor(error, request), testMode)
            : replyWithError(error, request, reply)
    );
    await app.register(formBody);
}
