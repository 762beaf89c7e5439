import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { follow, isFollowing, MAX_FOLLOWERS_OF_A_SHARE, stopFollowing } from "../../application/bookings/followers";
import type { Context } from "../../application/context";
import { Email } from "../../domain/fields";
import type { App } from "../router";
import { sendPage, words } from "./html";
import { sendLinkPage } from "./link-page";
import { FORM_ROUTE, found, isTestMode, LINK_ROUTE, LinkParams, payLinkAt, refusedFormOf } from "./page-scope";

const { t } = words;

function wordProblem(code: string, status: number): string {
    if (code === "too_many_followers") return t("pages.follow.tooMany", { most: MAX_FOLLOWERS_OF_A_SHARE });
    return t(status === 422 ? "pages.follow.invalid" : "pages.follow.failed");
}

export function followerRoutes(app: App, context: Context): void {
    async function showRefusal(
        error: FastifyError,
        request: FastifyRequest,
        reply: FastifyReply
    ): Promise<FastifyReply> {
        const { token, refusal, typed } = refusedFormOf(error, request);
        const followForm = {
            email: String(typed["email"] ?? ""),
            problem: wordProblem(refusal.body.code, refusal.status),
        };
        return sendLinkPage(reply.code(refusal.status), context, await payLinkAt(context, token), "resume", {
            followForm,
        });
    }

    app.post(
        "/pay/:token/news",
        {
            ...FORM_ROUTE,
            schema: { hide: true, params: LinkParams, body: z.object({ email: Email }) },
            errorHandler: showRefusal,
        },
        async ({ params: { token }, body: { email } }, reply) => {
            const link = await payLinkAt(context, token);
            await follow(context, link.booking.id, found(link.share).id, email);
            // The address is shown once, to the person who typed it, and never on the link.
            return sendLinkPage(reply, context, link, "resume", { followForm: { email, isSaved: true } });
        }
    );

    function showStopPage(reply: FastifyReply, state: "asking" | "stopped"): FastifyReply {
        const view = { title: t(`pages.stop.${state}.title`), text: t(`pages.stop.${state}.text`), state };
        return sendPage(reply, "stop-news", { ...view, testMode: isTestMode(context) });
    }
    // Mail programs fetch links by themselves, so only the button stops anything.
    app.get("/stop/:token", LINK_ROUTE, async ({ params }, reply) =>
        showStopPage(reply, (await isFollowing(context, params.token)) ? "asking" : "stopped")
    );
    app.post("/stop/:token", { ...FORM_ROUTE, schema: LINK_ROUTE.schema }, async ({ params }, reply) => {
        await stopFollowing(context, params.token);
        return showStopPage(reply, "stopped");
    });
}
