import { shareNumber } from "@boat-rental/core/ledger";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../../application/context";
import { startGroupAttempt } from "../../application/payments/attempts";
import { findGroup } from "../../application/payments/links";
import { GroupAttemptRequest } from "../../domain/booking-requests";
import { groupLinkUrl } from "../../domain/links";
import type { App } from "../router";
import { ATTEMPT_FORM, sendStarted, StartedAttempt, valuesOf } from "./attempt-form";
import { sendCalendarFile } from "./calendar-file";
import { sendGroupPage, sendSeveralPage, type GroupLink } from "./group-page";
import { found, LINK_ROUTE, LinkParams, refusedFormOf } from "./page-scope";
import { sendQrCode } from "./qr-code";
import { payerKeyOf } from "./viewer";

/** The one link that goes to the group's chat. */
export function groupRoutes(app: App, context: Context): void {
    const linkOf = async (token: string): Promise<GroupLink> => ({
        token,
        booking: found(await findGroup(context, token)),
    });

    async function showRefusal(
        error: FastifyError,
        request: FastifyRequest,
        reply: FastifyReply
    ): Promise<FastifyReply> {
        const { token, ...refused } = refusedFormOf(error, request);
        const shareIds = valuesOf(refused.typed["shareIds"]);
        return sendSeveralPage(reply.code(refused.refusal.status), context, await linkOf(token), shareIds, refused);
    }

    app.get("/group/:token", LINK_ROUTE, async ({ params }, reply) =>
        sendGroupPage(reply, context, await linkOf(params.token))
    );

    app.get("/group/:token/pay", LINK_ROUTE, async ({ params, query }, reply) => {
        const link = await linkOf(params.token);
        const numbers = valuesOf((query as Record<string, unknown>)["cota"]);
        const ticked = link.booking.shares.filter((share) => numbers.includes(String(shareNumber(share))));
        return sendSeveralPage(
            reply,
            context,
            link,
            ticked.map(({ id }) => id)
        );
    });

    app.post(
        "/group/:token/attempts",
        {
            ...ATTEMPT_FORM,
            schema: {
                operationId: "startGroupAttempt",
                summary: "Open or resume one payment for several shares",
                params: LinkParams,
                body: GroupAttemptRequest,
                response: { 201: StartedAttempt },
            },
            errorHandler: showRefusal,
        },
        async (request, reply) =>
            sendStarted(
                reply,
                await startGroupAttempt(context, request.params.token, {
                    ...request.body,
                    payerKey: payerKeyOf(request),
                })
            )
    );

    // A refused form leaves this in the address bar.
    app.get("/group/:token/attempts", LINK_ROUTE, ({ params }, reply) =>
        reply.redirect(groupLinkUrl("", params.token))
    );

    app.get("/group/:token/qr.png", LINK_ROUTE, async ({ params }, reply) =>
        sendQrCode(reply, groupLinkUrl(context.publicUrl, (await linkOf(params.token)).token))
    );

    app.get("/group/:token/trip.ics", LINK_ROUTE, async ({ params: { token } }, reply) =>
        sendCalendarFile(reply, context, await linkOf(token), groupLinkUrl(context.publicUrl, token))
    );
}
