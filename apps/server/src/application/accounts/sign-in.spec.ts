import { MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { newRegistration, ok, PASSWORD } from "../../testing/api-client";
import { setClock } from "../../testing/fixtures";
import { mailTo } from "../../testing/gateway-controls";
import { startTestServer } from "../../testing/test-server";
import { hashPassword } from "./passwords";

let server;
let addressesUsed = 0;

beforeAll(async () => {
    server = await startTestServer({ guards: { rateLimits: true } });
});
afterAll(() => server.close());

/** Each from another network address, so that only the account's own limit is met. */
function post(url, body) {
    return server.app.inject({ method: "POST", url, body, remoteAddress: `192.0.2.${++addressesUsed % 250}` });
}
const logIn = (email, password, deviceTokens) => post("/auth/login", { email, password, deviceTokens });
const pass = (ms) => setClock(server.visitor, server.context.clock.now() + ms);

async function guess(email, deviceTokens) {
    const answers = await Promise.all(
        Array.from({ length: 12 }, () => logIn(email.toUpperCase(), "a-guess", deviceTokens))
    );
    expect(answers.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
}

test("ten wrong passwords lock out unknown devices, which are told the true wait", async () => {
    const { email } = (await server.signUp()).user;
    await guess(email);
    await pass(4 * MINUTE_MS);
    const refused = await logIn(email, PASSWORD, ["made-up"]);
    expect([refused.statusCode, refused.json().retryAfterSeconds, refused.headers["retry-after"]]).toEqual([
        429,
        660,
        "660",
    ]);
    await pass(11 * MINUTE_MS);
    expect((await logIn(email, PASSWORD)).statusCode).toBe(200);
});

test("an e-mail without an account is locked in the same way", async () => {
    await guess("nobody@example.com");
    expect((await logIn("nobody@example.com", PASSWORD)).statusCode).toBe(429);
});

test("strangers cannot lock out a known device, which has a limit of its own", async () => {
    const { user, deviceToken } = (await post("/auth/register", newRegistration())).json();
    const strangers = (await post("/auth/register", newRegistration())).json().deviceToken;
    await guess(user.email, [strangers]);
    for (let count = 0; count < 11; count++) {
        expect((await logIn(user.email, PASSWORD, [strangers, deviceToken])).json()).toMatchObject({ deviceToken });
    }
    expect((await logIn(user.email, PASSWORD, [strangers])).statusCode).toBe(429);

    await guess(user.email, [deviceToken]);
});

test("a reset lifts the lock", async () => {
    const { email } = (await server.signUp()).user;
    await guess(email);
    await post("/auth/recovery", { email });
    const [, token] = /token=(\S+)/.exec((await mailTo(server.visitor, email))[0].text);
    await post("/auth/reset-password", { token, password: "uma-senha-nova" });
    expect((await logIn(email, "uma-senha-nova")).statusCode).toBe(200);
});

test.each(["12345678", "senha123", "Senha@2027", "MUDAR123", "aaaaaaaa", "abcabcabc"])(
    "%s is too common for a new password",
    async (password) => {
        expect((await post("/auth/register", newRegistration({ password }))).json().fields).toEqual({
            password: "common_password",
        });
    }
);

test("a common password from before still signs in, and cannot be chosen again", async () => {
    const person = await server.signUp();
    const passwordHash = await hashPassword("senha123");
    await server.db.updateTable("users").set({ passwordHash }).where("id", "=", person.user.id).execute();
    expect((await logIn(person.user.email, "senha123")).statusCode).toBe(200);
    const change = (password) => person.send("PUT", "/me/password", { currentPassword: "senha123", password });
    expect((await change("12345678")).body.code).toBe("common_password");
    await ok(change("a senha do barco azul"));
});

test("a language counts as the account's once someone has chosen it", async () => {
    const person = await server.signUp();
    expect(person.user.languageChosen).toBe(false);
    expect((await ok(person.send("PATCH", "/me", { language: "pt-BR" }))).languageChosen).toBe(true);
    expect((await server.signUp({ language: "en" })).user).toMatchObject({ language: "en", languageChosen: true });
});
