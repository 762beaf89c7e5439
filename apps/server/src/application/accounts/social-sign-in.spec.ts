import { tmpdir } from "node:os";
import { generateCpf } from "@brazilian-utils/brazilian-utils";
import { MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { accountGatewaysFrom } from "../../cli/account-gateways";
import { apiClient, mailedCode, ok } from "../../testing/api-client";
import { setClock } from "../../testing/fixtures";
import { startOidcProvider } from "../../testing/oidc-provider";
import { searchDatabase } from "../../testing/search-database";
import { startTestServer } from "../../testing/test-server";

const BANK = { holderName: "Bia Social", bankName: "Banco do Porto", branch: "1234", accountNumber: "12345-6" };
const EXPIRED = { status: 409, body: { code: "social_expired" } };
let provider, server;

function useProvider(shape) {
    beforeAll(async () => {
        provider = await startOidcProvider(shape);
        server = await startTestServer({
            identityProvider: accountGatewaysFrom(provider.env, tmpdir()).identityProvider,
        });
        provider.serve(server.url);
    });
    afterAll(async () => {
        provider.stop();
        await server.close();
    });
}

const start = (options = {}) =>
    ok(server.visitor.post("/auth/social/start", { client: "phone", purpose: "sign_in", ...options }));
const finish = (ticket) => server.visitor.post("/auth/social/finish", ticket);
const register = (social, details = {}) =>
    server.visitor.post("/auth/social/register", {
        social,
        name: "Bia Souza",
        cpf: generateCpf(),
        phone: "11987654321",
        ...details,
    });

async function handBack(signInUrl, form, cookies) {
    const { method, url, body } = await provider.visit(signInUrl, form, cookies);
    return (await server.visitor.send(method, url, body)).headers.get("location");
}

async function ticketFor(subject, purpose = "sign_in", cookies) {
    const { url, secret } = await start({ purpose });
    return { secret, code: new URL(await handBack(url, { subject }, cookies)).searchParams.get("code") };
}

async function join(subject) {
    const { token, user } = await ok(register(await ticketFor(subject)));
    return { ...apiClient(server.url, token), user };
}

describe("a provider that follows the standard", () => {
    useProvider("standard");

    test("a newcomer adds name, CPF and mobile, and is known the next time, under any e-mail", async () => {
        expect((await ok(server.visitor.get("/capabilities"))).socialSignIn).toBe("Farol");
        const ticket = await ticketFor("bia");
        expect(await ok(finish(ticket))).toEqual({
            signedIn: null,
            newcomer: { name: "Bia Social", email: "bia@example.com" },
        });

        const { cpf } = (await server.signUp()).user;
        expect(await register(ticket, { cpf })).toMatchObject({ status: 409, body: { code: "cpf_taken" } });
        const { user } = await ok(register(ticket, { email: "chosen@example.com" }));
        expect(user).toMatchObject({
            name: "Bia Souza",
            email: "bia@example.com",
            emailConfirmed: true,
            hasPassword: false,
        });
        expect(await finish(ticket)).toMatchObject(EXPIRED);

        provider.profiles.set("bia", { email: "renamed@example.com" });
        const again = await ticketFor("bia");
        const { signedIn } = await ok(finish(again));
        expect(await ok(apiClient(server.url, signedIn.token).get("/me"))).toEqual(user);
        expect(await finish(again)).toMatchObject(EXPIRED);
    });

    test("a matching e-mail never joins an existing account", async () => {
        await server.signUp({ email: "caio@example.com" });
        const ticket = await ticketFor("caio");
        for (const answer of [await finish(ticket), await register(ticket)]) {
            expect(answer).toMatchObject({ status: 409, body: { code: "social_email_taken" } });
        }
    });

    test("an e-mail that the provider has not verified makes no account", async () => {
        provider.profiles.set("dani", { email_verified: false });
        expect((await register(await ticketFor("dani"))).body.code).toBe("social_no_email");
    });

    test("the hand-back goes to a fixed address, and is worthless without the secret of the client that began it", async () => {
        await join("edu");
        const [mine, theirs] = [await start({ returnUrl: "https://example.com" }), await start()];
        const location = await handBack(mine.url, { subject: "edu" });
        expect(location).toMatch(/^abordo:\/\/social-return\?code=[\w-]+$/);
        const code = new URL(location).searchParams.get("code");

        expect(await finish({ secret: theirs.secret, code })).toMatchObject(EXPIRED);
        expect(await finish({ secret: mine.secret, code: "guessed" })).toMatchObject(EXPIRED);
        expect((await apiClient(server.url, code).get("/me")).status).toBe(401);
        expect((await ok(finish({ secret: mine.secret, code }))).signedIn.user.email).toBe("edu@example.com");
    });

    test("the provider's answer counts once, and only for the attempt that asked", async () => {
        const callback = new URL((await provider.visit((await start()).url, { subject: "fabi" })).url);
        callback.searchParams.set("state", new URL((await start()).url).searchParams.get("state"));
        expect((await server.visitor.get(callback.href)).headers.get("location")).toContain("error=social_failed");
        expect((await server.visitor.get(callback.href)).status).toBe(410);
        expect((await server.visitor.get("/auth/social/callback?state=%00")).status).toBe(410);
    });

    test("saying no at the provider is handed back as such", async () => {
        expect(await handBack((await start()).url, { deny: "1" })).toBe(
            "abordo://social-return?error=social_cancelled"
        );
    });

    test("an abandoned attempt lapses and leaves no trace of the person", async () => {
        const ticket = await ticketFor("gui");
        await setClock(server.visitor, server.context.clock.now() + 15 * MINUTE_MS);
        expect(await finish(ticket)).toMatchObject(EXPIRED);
        expect(await searchDatabase(server.db, ["gui@example.com"])).toEqual([]);
    });

    test("bank details of an account without a password take a fresh sign-in of that same account, once", async () => {
        const [person] = [await join("helo"), await join("igor")];
        const save = (proof) => person.send("PUT", "/me/bank-details", { ...BANK, ...proof });

        expect((await save({ currentPassword: "qualquer-senha" })).body.code).toBe("wrong_password");
        expect(await save({ social: await ticketFor("helo") })).toMatchObject(EXPIRED);
        expect((await save({ social: await ticketFor("igor", "confirm") })).body.code).toBe("social_other_account");

        const social = await ticketFor("helo", "confirm");
        await ok(save({ social }));
        expect(await save({ social })).toMatchObject(EXPIRED);
    });

    test("a sign-in that the provider only remembered does not confirm", async () => {
        const { url } = await start({ purpose: "confirm" });
        expect(new URL(url).searchParams.get("prompt")).toBe("login");
        expect(await handBack(url, { subject: "helo", secondsAgo: "900" })).toContain("error=social_failed");
    });

    test("deletion forgets the identity and the attempts under way", async () => {
        const person = await join("joana-subject");
        await ticketFor("joana-subject");
        await ok(person.send("DELETE", "/me"));
        expect(await searchDatabase(server.db, ["joana-subject"])).toEqual([]);
        expect((await ok(finish(await ticketFor("joana-subject")))).signedIn).toBeNull();
    });

    test("a browser that the provider remembers is still asked who it is", async () => {
        await join("kleber");
        const cookies = new Map();
        await ok(finish(await ticketFor("kleber", "sign_in", cookies)));
        const { url } = await start();
        expect(await handBack(url, { deny: "1" }, cookies)).toContain("error=social_cancelled");
    });

    test("an e-mail that the provider says nothing about is confirmed by a code", async () => {
        provider.profiles.set("lia", { email_verified: undefined });
        const person = await join("lia");
        expect(person.user.emailConfirmed).toBe(false);
        expect((await person.post("/me/proof-code")).body.code).toBe("email_unconfirmed");
        await ok(person.post("/me/email/confirm", { code: await mailedCode(person, "lia@example.com") }));
    });
});

describe("a provider shaped like Google", () => {
    useProvider("google");

    test("it cannot confirm a change, but a mailed code does, once", async () => {
        const person = await join("mara");
        const { url } = await start({ purpose: "confirm" });
        expect(await handBack(url, { subject: "mara" })).toContain("error=social_failed");

        await ok(person.post("/me/proof-code"));
        const change = { ...BANK, code: await mailedCode(person, "mara@example.com") };
        await ok(person.send("PUT", "/me/bank-details", change));
        expect((await person.send("PUT", "/me/bank-details", change)).body.fields).toEqual({ code: "code_dead" });
    });
});

describe("a provider shaped like Apple", () => {
    useProvider("apple");

    test("its posted answer signs a newcomer up, and then in", async () => {
        const { user } = await join("nina");
        expect(user).toMatchObject({ email: "nina@example.com", emailConfirmed: true });
        expect((await ok(finish(await ticketFor("nina")))).signedIn.user).toEqual(user);
    });

    test("an e-mail that it marks as unverified, in text, makes no account", async () => {
        provider.profiles.set("otto", { email_verified: "false" });
        expect((await register(await ticketFor("otto"))).body.code).toBe("social_no_email");
    });
});
