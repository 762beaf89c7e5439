import { attemptsOf, type PaymentRecord } from "@boat-rental/core/ledger";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Context } from "../../application/context";
import { startAttempt, startGroupAttempt } from "../../application/payments/attempts";
import { findGroup, findPayLink, type PayLink } from "../../application/payments/links";
import { AttemptRequest, GroupAttemptRequest } from "../../domain/booking-requests";
import { notFound } from "../../domain/errors";
import { Id } from "../../domain/fields";
import { attemptUrl, groupLinkUrl, payLinkUrl } from "../../domain/links";
import { refusalFor } from "../error-replies";
import type { App } from "../router";
import type { RefusedForm } from "./choice-view";
import { sendGroupPage } from "./group-page";
import { ASSETS, sendPage } from "./html";
import { sendLinkPage } from "./link-page";
import { linkStage } from "./link-stage";
import { FORM_ROUTE, isFormPost, isTestMode, LinkParams, makePageScope, PAGE_ROUTE } from "./page-scope";
import { sendQrCode } from "./qr-code";

/** A link that was copied with the punctuation after it. */
const LINK_IN_A_SENTENCE = /^(\/(?:pay|group)\/[\w-]{22})(?:[/.,;:!)*]|%20)+$/;

const AttemptParams = LinkParams.extend({ paymentId: Id });
const StartedAttempt = z.object({ paymentId: z.string(), url: z.string() });
const LINK_ROUTE = { ...PAGE_ROUTE, schema: { hide: true, params: LinkParams } };
const ATTEMPT_ROUTE = { ...PAGE_ROUTE, schema: { hide: true, params: AttemptParams } };

function found<Thing>(thing: Thing | undefined | null): Thing {
    if (!thing) throw notFound("page");
    return thing;
}

export async function paymentPages(app: App, context: Context): Promise<void> {
    await makePageScope(app, context.publicUrl, isTestMode(context));

    for (const { path, type, text } of Object.values(ASSETS)) {
        app.get(path, PAGE_ROUTE, (_request, reply) =>
            reply
                .type(`${type}; charset=utf-8`)
                .header("cache-control", "public, max-age=31536000, immutable")
                .send(text)
        );
    }

    app.addHook("onRequest", (request, reply, done) => {
        const link = LINK_IN_A_SENTENCE.exec(request.url)?.[1];
        return link ? void reply.redirect(link) : done();
    });

    async function loadAttempt(params: z.infer<typeof AttemptParams>): Promise<[PayLink, PaymentRecord]> {
        const link = found(await findPayLink(context, params.token));
        return [
            link,
            found(attemptsOf(link.booking, link.share?.id ?? null).find(({ id }) => id === params.paymentId)),
        ];
    }

    async function showRefusedForm(
        error: FastifyError,
        request: FastifyRequest,
        reply: FastifyReply
    ): Promise<FastifyReply> {
        const token = LinkParams.safeParse(request.params).data?.token;
        if (!token || !isFormPost(request) || !request.body) throw error;
        const refusal = refusalFor(error, request);
        const link = found(await findPayLink(context, token));
        return sendLinkPage(reply.code(refusal.status), context, link, "choose", { refusal, typed: request.body });
    }

    app.get("/pay/:token", LINK_ROUTE, async ({ params, query }, reply) => {
        const link = found(await findPayLink(context, params.token));
        return sendLinkPage(reply, context, link, "trocar" in (query as object) ? "choose" : "resume");
    });

    app.post(
        "/pay/:token/attempts",
        {
            ...FORM_ROUTE,
            schema: {
                operationId: "startAttempt",
                summary: "Open or resume a payment attempt",
                params: LinkParams,
                body: AttemptRequest,
                response: { 201: StartedAttempt },
            },
            preValidation(request, _reply, done) {
                // The form sends its installment picker even while Pix hides it.
                const typed: RefusedForm["typed"] = request.body;
                if (isFormPost(request) && typed.method === "pix") delete typed.installments;
                done();
            },
            errorHandler: showRefusedForm,
        },
        async (request, reply) => {
            const attempt = await startAttempt(context, request.params.token, request.body);
            return isFormPost(request) ? reply.redirect(attempt.url, 303) : reply.code(201).send(attempt);
        }
    );

    // A refused form leaves this in the address bar.
    app.get("/pay/:token/attempts", LINK_ROUTE, ({ params }, reply) => reply.redirect(payLinkUrl("", params.token)));

    app.get("/pay/:token/attempts/:paymentId", ATTEMPT_ROUTE, async ({ params }, reply) =>
        sendLinkPage(reply, context, ...(await loadAttempt(params)))
    );

    // Without JavaScript this frame refreshes in place of the Pix page, whose code someone may be selecting.
    app.get("/pay/:token/attempts/:paymentId/status", ATTEMPT_ROUTE, async ({ params }, reply) => {
        const [link, attempt] = await loadAttempt(params);
        const { name } = linkStage(link, attempt, context.clock.now());
        const status = attempt.paidAt ? "paid" : name === "pix" || name === "processing" ? "waiting" : "closed";
        return sendPage(reply, "pix-status", { status, attemptPath: attemptUrl("", link.token, attempt.id) });
    });

    app.get("/pay/:token/attempts/:paymentId/qr.png", ATTEMPT_ROUTE, async ({ params }, reply) => {
        const [, { pixCode }] = await loadAttempt(params);
        return sendQrCode(reply, found(pixCode));
    });

    app.get("/group/:token", LINK_ROUTE, async ({ params: { token } }, reply) =>
        sendGroupPage(reply, context, found(await findGroup(context, token)), token)
    );

    app.post(
        "/group/:token/attempts",
        {
            ...FORM_ROUTE,
            schema: {
                operationId: "startGroupAttempt",
                summary: "Open or resume one payment for several shares",
                params: LinkParams,
                body: GroupAttemptRequest,
                response: { 201: StartedAttempt },
            },
        },
        async (request, reply) => {
            const attempt = await startGroupAttempt(context, request.params.token, request.body);
            return isFormPost(request) ? reply.redirect(attempt.url, 303) : reply.code(201).send(attempt);
        }
    );

    // The app shows and shares these, for a friend to scan.
    app.get("/pay/:token/qr.png", LINK_ROUTE, async ({ params: { token } }, reply) => {
        found(await findPayLink(context, token));
        return sendQrCode(reply, payLinkUrl(context.publicUrl, token));
    });
    app.get("/group/:token/qr.png", LINK_ROUTE, async ({ params: { token } }, reply) => {
        found(await findGroup(context, token));
        return sendQrCode(reply, groupLinkUrl(context.publicUrl, token));
    });

    for (const path of ["/pay/*", "/group/*"]) app.get(path, PAGE_ROUTE, () => found(null));
}
