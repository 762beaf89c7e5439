import formBody from "@fastify/formbody";
import { z } from "zod";
import {
    answerSocialAttempt,
    SOCIAL_CALLBACK_PATH,
    startSocialAttempt,
} from "../../application/accounts/social-attempts";
import { finishSocialSignIn, registerSocially } from "../../application/accounts/social-sign-in";
import type { Context } from "../../application/context";
import { SocialOutcome, SocialRegistration, SocialStart, SocialStarted } from "../../domain/social-sign-in";
import { SignedIn, SocialTicket } from "../../domain/users";
import { replyWithHandBack } from "../pages/social-hand-back";
import type { App } from "../router";

export function socialSignInRoutes(app: App, context: Context): void {
    const config = { access: "public", rateLimit: { max: 20, timeWindow: "1 minute" } } as const;

    app.post(
        "/auth/social/start",
        {
            config,
            schema: {
                operationId: "startSocialSignIn",
                summary: "Get the provider's address to open in a browser",
                body: SocialStart,
                response: { 200: SocialStarted },
            },
        },
        ({ body }) => startSocialAttempt(context, body)
    );

    app.get(
        SOCIAL_CALLBACK_PATH,
        { config, exposeHeadRoute: false, schema: { hide: true } },
        async (request, reply) => {
            const answer = new URL(request.url, context.publicUrl).searchParams;
            return replyWithHandBack(reply, await answerSocialAttempt(context, answer));
        }
    );

    // Its own scope, so that no other route takes a form.
    void app.register(async (scope: App) => {
        await scope.register(formBody);
        const schema = { hide: true, body: z.record(z.string(), z.string()) };
        scope.post(SOCIAL_CALLBACK_PATH, { config, schema }, async ({ body }, reply) =>
            replyWithHandBack(reply, await answerSocialAttempt(context, new URLSearchParams(body)))
        );
    });

    app.post(
        "/auth/social/finish",
        {
            config,
            schema: {
                operationId: "finishSocialSignIn",
                summary: "Sign in with what the browser handed back",
                body: SocialTicket,
                response: { 200: SocialOutcome },
            },
        },
        ({ body }) => finishSocialSignIn(context, body)
    );

    app.post(
        "/auth/social/register",
        {
            config,
            schema: {
                operationId: "registerSocially",
                summary: "Create a newcomer's account and sign in",
                body: SocialRegistration,
                response: { 201: SignedIn },
            },
        },
        async ({ body }, reply) => reply.code(201).send(await registerSocially(context, body))
    );
}
