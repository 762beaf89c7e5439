import type { Page } from "@playwright/test";
import { DEMO_PASSWORD } from "../../apps/server/src/demo/accounts";
import { apiClient, mailedCode, newRegistration } from "../../apps/server/src/testing/api-client";
import type { StandIn } from "./stand-in";

export interface Session {
    token: string;
    user: { id: string; name: string; email: string; cpf: string };
}

export function codeSentTo(server: StandIn, email: string): Promise<string> {
    return mailedCode(apiClient(server.url), email);
}

/** A new account whose e-mail is confirmed. */
export async function register(server: StandIn, name: string = "Ana Souza"): Promise<Session> {
    const body = newRegistration({ name, password: DEMO_PASSWORD });
    const { token } = await server.call<Session>("POST", "/auth/register", { body });
    const code = await codeSentTo(server, body.email);
    return { token, user: await server.call("POST", "/me/email/confirm", { token, body: { code } }) };
}

export function logIn(server: StandIn, account: "renter" | "owner" | "staff"): Promise<Session> {
    return server.call("POST", "/auth/login", { body: { email: `${account}@example.com`, password: DEMO_PASSWORD } });
}

/** Opens the app at `path`, such as "trips", on a phone that holds this session and nothing else. */
export async function openApp(page: Page, { token, user }: Session, path: string = ""): Promise<void> {
    await page.goto("/health");
    await page.evaluate((session) => {
        const stored = { session, _persist: JSON.stringify({ version: 1, rehydrated: true }) };
        localStorage.setItem("persist:a-bordo", JSON.stringify(stored));
    }, JSON.stringify({ token, user }));
    await page.goto(`/app/${path}`);
}
