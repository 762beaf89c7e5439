import { endSession } from "../../application/accounts/sessions";
import { logIn, readUser, register } from "../../application/accounts/users";
import type { Context } from "../../application/context";
import { Credentials, Registration, SignedIn, User } from "../../domain/users";
import { Done, DONE, type App } from "../router";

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

    app.get(
        "/me",
        { schema: { operationId: "getMe", summary: "The signed-in user", tags, response: { 200: User } } },
        ({ caller }) => readUser(context, caller.userId)
    );
}
