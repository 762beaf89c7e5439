import { readRecoveryLink, requestRecovery, resetPassword } from "../../application/accounts/recovery";
import { endSession } from "../../application/accounts/sessions";
import { logIn, register } from "../../application/accounts/sign-in";
import type { Context } from "../../application/context";
import { Credentials, PasswordReset, RecoveryLink, Registration, SignedIn } from "../../domain/users";
import { Done, DONE, type App } from "../router";
import { socialSignInRoutes } from "./social-sign-in";

export function authRoutes(app: App, context: Context): void {
    const tags = ["account"];
    const config = { access: "public", rateLimit: { max: 20, timeWindow: "1 minute" } } as const;

    app.post(
        "/auth/register",
        {
            config,
            schema: {
                operationId: "register",
                summary: "Create an account and sign in",
                tags,
                body: Registration,
                response: { 201: SignedIn },
            },
        },
        async ({ body }, reply) => reply.code(201).send(await register(context, body))
    );

    app.post(
        "/auth/login",
        {
            config,
            schema: {
                operationId: "logIn",
                summary: "Sign in for 30 days",
                tags,
                body: Credentials,
                response: { 200: SignedIn },
            },
        },
        ({ body }) => logIn(context, body)
    );

    app.post(
        "/auth/logout",
        { schema: { operationId: "logOut", summary: "End this session", response: { 200: Done } } },
        async ({ caller }) => {
            await endSession(context, caller);
            return DONE;
        }
    );

    app.post(
        "/auth/recovery",
        {
            config: { access: "public", rateLimit: { max: 5, timeWindow: "1 minute" } },
            schema: {
                operationId: "requestRecovery",
                summary: "Mail a link that resets the password, if the e-mail has an account",
                body: Credentials.pick({ email: true }),
                response: { 200: Done },
            },
        },
        async ({ body }) => {
            await requestRecovery(context, body.email);
            return DONE;
        }
    );

    app.post(
        "/auth/recovery/check",
        {
            config,
            schema: {
                operationId: "checkRecoveryLink",
                summary: "Whether a recovery link still works, without using it",
                body: PasswordReset.pick({ token: true }),
                response: { 200: RecoveryLink },
            },
        },
        ({ body }) => readRecoveryLink(context, body.token)
    );

    app.post(
        "/auth/reset-password",
        {
            config,
            schema: {
                operationId: "resetPassword",
                summary: "Use a recovery link: set the password, end every session and sign in",
                body: PasswordReset,
                response: { 200: SignedIn },
            },
        },
        ({ body }) => resetPassword(context, body)
    );

    socialSignInRoutes(app, context);
}
