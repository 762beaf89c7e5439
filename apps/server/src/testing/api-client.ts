import { generateCpf } from "@brazilian-utils/brazilian-utils";
import { randomUUID } from "node:crypto";
import type { Database } from "../database/connection";

export const PASSWORD = "uma-senha-longa";

/** Calls a running server over HTTP. A path may also be a whole URL, such as a payment link. */
export function apiClient(baseUrl: string, token?: string) {
    async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
        const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
        const response = await fetch(new URL(path, baseUrl), {
            method,
            redirect: "manual",
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { "content-type": "application/json" }),
                ...headers,
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const text = await response.text();
        const answersJson = response.headers.get("content-type")?.includes("json");
        return { status: response.status, headers: response.headers, body: answersJson ? JSON.parse(text) : text };
    }
    return {
        send,
        get: (path: string) => send("GET", path),
        post: (path: string, body?: unknown, headers?: Record<string, string>) => send("POST", path, body, headers),
    };
}

export type ApiClient = ReturnType<typeof apiClient>;

/** The body of an answer that has to succeed for the test to go on. */
export async function ok(answer: ReturnType<ApiClient["send"]>) {
    const { status, body } = await answer;
    if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
    return body;
}

export async function everyPage(client: ApiClient, path: string) {
    const items = [];
    let cursor = "";
    for (;;) {
        const page = await ok(client.get(path + cursor));
        items.push(...page.items);
        if (!page.nextCursor) return items;
        cursor = `${path.includes("?") ? "&" : "?"}cursor=${encodeURIComponent(page.nextCursor)}`;
    }
}

export function newRegistration(overrides = {}) {
    return {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        name: "Ana Teste",
        cpf: generateCpf(),
        phone: "(11) 98765-4321",
        ...overrides,
    };
}

export async function signUp(baseUrl: string, overrides = {}) {
    const { token, user } = await ok(apiClient(baseUrl).post("/auth/register", newRegistration(overrides)));
    return { ...apiClient(baseUrl, token), token, user };
}

/** As if the mailed code had been typed, and with no letter to show for it. */
export async function signUpConfirmed(baseUrl: string, db: Database, overrides = {}) {
    const person = await signUp(baseUrl, overrides);
    await db.deleteFrom("mailOutbox").where("userId", "=", person.user.id).execute();
    await db.updateTable("users").set({ emailConfirmed: true }).where("id", "=", person.user.id).execute();
    return { ...person, user: { ...person.user, emailConfirmed: true, suggestedEmail: null } };
}

/** The code in the latest letter that a stand-in sent to this address. */
export async function mailedCode(client: ApiClient, to: string) {
    const { items } = await ok(client.get(`/stand-in/mail?${new URLSearchParams({ to })}`));
    return items.flatMap(({ text }) => /(?:código é|code is) (\d{6})/.exec(text)?.[1] ?? []).at(-1);
}

export type Person = Awaited<ReturnType<typeof signUp>>;

/** A fresh session, for when the clock has moved past the old one. */
export async function logInAgain(baseUrl: string, { user }: Person): Promise<Person> {
    const { token } = await ok(apiClient(baseUrl).post("/auth/login", { email: user.email, password: PASSWORD }));
    return { ...apiClient(baseUrl, token), token, user };
}
