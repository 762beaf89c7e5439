import { HOUR_MS } from "@boat-rental/core";
import { expect, test, vi } from "vitest";
import { apiClient, mailedCode, ok, PASSWORD, signUp } from "../../testing/api-client";
import { setUpBookingScene } from "../../testing/booking-scene";
import { mailTo } from "../../testing/gateway-controls";
import { listenTo } from "../../testing/live-events";
import { searchDatabase } from "../../testing/search-database";
import { startTestServer } from "../../testing/test-server";

const NEW_PASSWORD = "uma-senha-nova";
const scene = setUpBookingScene();
const ask = (email = scene.renter.user.email) => scene.server.visitor.post("/auth/recovery", { email });
const reset = (token) => scene.server.visitor.post("/auth/reset-password", { token, password: NEW_PASSWORD });
const logIn = (password) => scene.server.visitor.post("/auth/login", { email: scene.renter.user.email, password });
const DEAD = { status: 409, body: { code: "recovery_link_dead" } };

async function mailedTokens() {
    await scene.server.jobs.runUntilIdle();
    return scene.server.letters
        .filter((letter) => letter.to === scene.renter.user.email)
        .flatMap((letter) => /\/app\/reset-password\?token=(\S+)/.exec(letter.text)?.[1] ?? []);
}

async function askForToken() {
    await ok(ask());
    return (await mailedTokens()).at(-1);
}

test("a link sets the password, signs in, and ends every earlier session and its socket", async () => {
    const { server, renter } = scene;
    const { socket } = await listenTo(server.url, renter.token);
    const { token } = await ok(reset(await askForToken()));

    expect(await ok(apiClient(server.url, token).get("/me"))).toEqual(renter.user);
    expect((await renter.get("/me")).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect([(await logIn(PASSWORD)).status, (await logIn(NEW_PASSWORD)).status]).toEqual([401, 200]);
});

test("a link works once, even when used many times at once, and takes the others with it", async () => {
    const [first, second] = [await askForToken(), await askForToken()];
    const answers = await Promise.all(Array.from({ length: 6 }, () => reset(first)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect(await reset(second)).toMatchObject(DEAD);
});

test("a link lasts an hour from when its letter leaves", async () => {
    vi.spyOn(scene.server.context.mailer, "send").mockRejectedValueOnce(new Error("The mail server is down."));
    expect(await askForToken()).toBeUndefined();
    await scene.wait(2 * HOUR_MS);
    const [late] = await mailedTokens();
    await scene.wait(HOUR_MS - 1);
    await ok(reset(late));

    const lapsed = await askForToken();
    await scene.wait(HOUR_MS);
    expect(await reset(lapsed)).toMatchObject(DEAD);
});

test("the token is nowhere in the database, even while its letter is leaving", async () => {
    let found;
    vi.spyOn(scene.server.context.mailer, "send").mockImplementationOnce(async ({ text }) => {
        found = await searchDatabase(scene.server.db, [/token=(\S+)/.exec(text)[1], "password_recovery"]);
    });
    await askForToken();
    await expect.poll(() => found, { timeout: 30_000 }).toEqual(["mail_outbox.kind: password_recovery"]);
});

test("an unknown e-mail gets the same answer and no letter", async () => {
    const [known, unknown] = [await ask(), await ask("nobody@example.com")];
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    expect(await mailedTokens()).toHaveLength(1);
    expect(scene.server.letters.map(({ to }) => to)).not.toContain("nobody@example.com");
});

test("a mailbox gets three links an hour, and a fourth request is told so, with or without an account", async () => {
    for (const email of [scene.renter.user.email, "no-account@example.com"]) {
        for (let asked = 0; asked < 3; asked++) await ok(ask(email));
        expect(await ask(email)).toMatchObject({
            status: 429,
            body: { code: "enough_links", retryAfterSeconds: 3600 },
        });
    }
    expect(await mailedTokens()).toHaveLength(3);
    await scene.wait(HOUR_MS);
    await askForToken();
    expect(await mailedTokens()).toHaveLength(4);
});

test("a link can be checked without using it, and its use sends a notice", async () => {
    const token = await askForToken();
    const check = () => scene.server.visitor.post("/auth/recovery/check", { token });
    const { email } = scene.renter.user;
    expect(await ok(check())).toEqual({ email, needsCpf: false });
    await ok(reset(token));
    expect(await check()).toMatchObject(DEAD);
    expect((await mailTo(scene.server.visitor, email)).at(-1).subject).toBe("Sua senha do A Bordo foi trocada");
});

test("whoever got an unconfirmed account's mail by a slip cannot recover it without the CPF", async () => {
    const { url, visitor } = scene.server;
    scene.renter = await signUp(url);
    const token = await askForToken();
    const resetWith = (cpf) => visitor.post("/auth/reset-password", { token, password: NEW_PASSWORD, cpf });

    expect((await ok(visitor.post("/auth/recovery/check", { token }))).needsCpf).toBe(true);
    expect((await resetWith(undefined)).body.fields).toEqual({ cpf: "required" });
    expect((await resetWith(scene.owner.user.cpf)).body.fields).toEqual({ cpf: "wrong_cpf" });
    expect((await ok(resetWith(scene.renter.user.cpf))).user.emailConfirmed).toBe(true);
});

test("one caller may ask five times a minute", async ({ onTestFinished }) => {
    const { visitor, close } = await startTestServer({ guards: { rateLimits: true } });
    onTestFinished(close);
    const statuses = [];
    for (const name of "abcdef")
        statuses.push((await visitor.post("/auth/recovery", { email: `${name}@example.com` })).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test("a link sent to an address that the account has left is dead", async () => {
    const token = await askForToken();
    await ok(scene.renter.send("PUT", "/me/email", { email: "moved@example.com", currentPassword: PASSWORD }));
    await ok(scene.renter.post("/me/email/confirm", { code: await mailedCode(scene.renter, "moved@example.com") }));
    expect(await reset(token)).toMatchObject(DEAD);
});
