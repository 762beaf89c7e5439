import { attemptsOf, type PaymentRecord } from "@boat-rental/core/ledger";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { Context } from "../../application/context";
import { startAttempt, switchPaymentMode } from "../../application/payments/attempts";
import type { PayLink } from "../../application/payments/links";
import { AttemptRequest } from "../../domain/booking-requests";
import { Id } from "../../domain/fields";
import { attemptUrl, payLinkUrl } from "../../domain/links";
import type { App } from "../router";
import { ATTEMPT_FORM, sendStarted, StartedAttempt } from "./attempt-form";
import { sendCalendarFile } from "./calendar-file";
import { sendPage } from "./html";
import { sendLinkPage } from "./link-page";
import { linkStage } from "./link-stage";
import { FORM_ROUTE, found, LINK_ROUTE, LinkParams, PAGE_ROUTE, payLinkAt, refusedFormOf } from "./page-scope";
import { sendPrintedReceipt } from "./printed-receipt";
import { sendQrCode } from "./qr-code";
import { payerKeyOf } from "./viewer";

const AttemptParams = LinkParams.extend({ paymentId: Id });
const ATTEMPT_ROUTE = { ...PAGE_ROUTE, schema: { hide: true, params: AttemptParams } };

/** A share's link, and the renter's own. */
export function linkRoutes(app: App, context: Context): void {
    async function loadAttempt(params: z.infer<typeof AttemptParams>): Promise<[PayLink, PaymentRecord]> {
        const link = await payLinkAt(context, params.token);
        return [
            link,
            found(attemptsOf(link.booking, link.share?.id ?? null).find(({ id }) => id === params.paymentId)),
        ];
    }

    async function showRefusal(
        error: FastifyError,
        request: FastifyRequest,
        reply: FastifyReply
    ): Promise<FastifyReply> {
        const { token, ...refused } = refusedFormOf(error, request);
        return sendLinkPage(reply.code(refused.refusal.status), context, await payLinkAt(context, token), "choose", {
            refused,
        });
    }

    app.get("/pay/:token", LINK_ROUTE, async ({ params, query }, reply) =>
        sendLinkPage(
            reply,
            context,
            await payLinkAt(context, params.token),
            "trocar" in (query as object) ? "choose" : "resume"
        )
    );

    app.post(
        "/pay/:token/attempts",
        {
            ...ATTEMPT_FORM,
            schema: {
                operationId: "startAttempt",
                summary: "Open or resume a payment attempt",
                params: LinkParams,
                body: AttemptRequest,
                response: { 201: StartedAttempt },
            },
            errorHandler: showRefusal,
        },
        async (request, reply) =>
            sendStarted(
                reply,
                await startAttempt(context, request.params.token, { ...request.body, payerKey: payerKeyOf(request) })
            )
    );

    // After a declined card in Installments mode, which takes no Pix.
    app.post(
        "/pay/:token/pix",
        { ...FORM_ROUTE, schema: LINK_ROUTE.schema, errorHandler: showRefusal },
        async (request, reply) => {
            const { booking, token } = await payLinkAt(context, request.params.token);
            await switchPaymentMode(context, booking.renterId, booking.id, { paymentMode: "full" });
            const { url } = await startAttempt(context, token, { method: "pix", payerKey: payerKeyOf(request) });
            return reply.redirect(url, 303);
        }
    );

    // A refused form leaves these in the address bar.
    for (const form of ["attempts", "pix", "news"]) {
        app.get(`/pay/:token/${form}`, LINK_ROUTE, ({ params }, reply) => reply.redirect(payLinkUrl("", params.token)));
    }

    app.get("/pay/:token/attempts/:paymentId", ATTEMPT_ROUTE, async ({ params }, reply) =>
        sendLinkPage(reply, context, ...(await loadAttempt(params)))
    );

    // Without JavaScript this frame refreshes in place of the Pix page, whose code someone may be selecting.
    app.get("/pay/:token/attempts/:paymentId/status", ATTEMPT_ROUTE, async ({ params }, reply) => {
        const [link, attempt] = await loadAttempt(params);
        const { name } = linkStage(link, attempt, attempt, context.clock.now());
        const status = attempt.paidAt ? "paid" : name === "pix" || name === "processing" ? "waiting" : "closed";
        return sendPage(reply, "pix-status", { status, attemptPath: attemptUrl("", link.token, attempt.id) });
    });

    app.get("/pay/:token/attempts/:paymentId/qr.png", ATTEMPT_ROUTE, async ({ params }, reply) => {
        const [, { pixCode }] = await loadAttempt(params);
        return sendQrCode(reply, found(pixCode));
    });

    // The app shows and shares it, for a friend to scan.
    app.get("/pay/:token/qr.png", LINK_ROUTE, async ({ params }, reply) =>
        sendQrCode(reply, payLinkUrl(context.publicUrl, (await payLinkAt(context, params.token)).token))
    );

    app.get("/pay/:token/trip.ics", LINK_ROUTE, async ({ params: { token } }, reply) =>
        sendCalendarFile(reply, context, await payLinkAt(context, token), payLinkUrl(context.publicUrl, token))
    );

    app.get("/pay/:token/receipt", LINK_ROUTE, async ({ params }, reply) =>
        sendPrintedReceipt(reply, context, await payLinkAt(context, params.token))
    );
}
