import { gunzipSync } from "node:zlib";
import { addDays, dateOf, MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { newRegistration } from "../../testing/api-client";
import { book, openAttempt, setClock } from "../../testing/fixtures";
import { START, startTestServer, type TestServer } from "../../testing/test-server";
import { MAX_BODY_BYTES } from ".";
import { GENERAL_LIMIT } from "./rate-limits";

const PROXY = "10.0.0.1";
let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({ guards: { rateLimits: true, trustedProxies: [PROXY] } });
});
afterAll(() => server.close());

function postRaw(url: string, body: string | Buffer, headers = {}) {
    return server.app.inject({
        method: "POST",
        url,
        body,
        headers: { "content-type": "application/json", ...headers },
    });
}

describe("bodies", () => {
    test("a byte order mark is tolerated", async () => {
        expect((await postRaw("/auth/register", `\ufeff${JSON.stringify(newRegistration())}`)).statusCode).toBe(201);
    });

    test("an empty body with the JSON type counts as no body", async () => {
        const { token } = await server.signUp();
        expect((await postRaw("/auth/logout", "", { authorization: `Bearer ${token}` })).statusCode).toBe(200);
        expect((await postRaw("/auth/login", "")).json().fields).toEqual({ email: "required", password: "required" });
    });

    test.each([
        ["too large", JSON.stringify({ email: "a".repeat(MAX_BODY_BYTES) }), 413, /too large/],
        ["too deep", `{"extra":${"[".repeat(20_000)}${"]".repeat(20_000)}}`, 422, /deeper than 10/],
        ["not JSON", "{email:", 422, /not valid JSON/],
        ["not UTF-8", Buffer.from('{"email":"joão"}', "latin1"), 422, /not UTF-8/],
    ])("a body that is %s is refused with its cause", async (_name, body, status, message) => {
        const answer = await postRaw("/auth/login", body);
        expect(answer.statusCode).toBe(status);
        expect(answer.json().message).toMatch(message);
    });

    test("a date written another way is refused with the form that is expected", async () => {
        expect((await server.visitor.get("/vessels?date=20/03/2027")).body).toMatchObject({
            message: expect.stringContaining("YYYY-MM-DD"),
            fields: { date: "invalid_date" },
        });
    });

    test("half an emoji and NUL are mended, and whole emoji kept", async () => {
        const { user } = await server.signUp({ name: "Ana\0Sol 😀 \ud83d" });
        expect(user.name).toBe("Ana Sol 😀 \ufffd");
    });

    test.each(["/vessels/%E0%A4%A", `/vessels/${"a".repeat(500)}`])("an unreadable path is a 404", async (url) => {
        const answer = await server.app.inject(url);
        expect([answer.statusCode, answer.json().code]).toEqual([404, "not_found"]);
    });
});

describe("rate limits", () => {
    const logIn = (email: string, password: string, remoteAddress: string, forwardedFor = "") =>
        server.app.inject({
            method: "POST",
            url: "/auth/login",
            remoteAddress,
            headers: { "x-forwarded-for": forwardedFor },
            body: { email, password },
        });

    /** An invalid body is counted like any other, and costs no password hash. */
    async function triesAllowed(from: (index: number) => [remoteAddress: string, forwardedFor?: string]) {
        let tries = 0;
        while (tries < 40 && (await logIn("", "", ...from(tries))).statusCode !== 429) tries++;
        return tries;
    }

    test("a forged X-Forwarded-For evades nothing, with or without the proxy between", async () => {
        expect(await triesAllowed((index) => ["192.0.2.1", `198.51.100.${index}`])).toBe(20);
        expect(await triesAllowed((index) => [PROXY, `198.51.100.${index}, 192.0.2.2`])).toBe(20);
    });

    test("people behind the proxy have a limit each, and an IPv6 network counts as one", async () => {
        expect(await triesAllowed((index) => [PROXY, `203.0.113.${index}`])).toBe(40);
        expect(await triesAllowed((index) => [PROXY, `2001:db8::${index + 1}`])).toBe(20);
    });

    test("a refusal says how long to wait, and the count is dropped afterwards", async () => {
        await triesAllowed(() => ["192.0.2.99"]);
        const refused = await logIn("", "", "192.0.2.99");
        expect([refused.json().retryAfterSeconds, refused.headers["retry-after"]]).toEqual([60, "60"]);

        await setClock(server.visitor, START + 15 * MINUTE_MS);
        expect(await server.db.selectFrom("rateCounters").selectAll().execute()).toEqual([]);
    });

    test("the general limit covers requests that have no session or no route", async () => {
        const get = (url: string, remoteAddress = "192.0.2.97") => server.app.inject({ url, remoteAddress });
        for (let count = 1; count < GENERAL_LIMIT.max; count++) await get("/nowhere");
        expect((await get("/me")).statusCode).toBe(401);
        expect((await get("/me")).statusCode).toBe(429);
        expect((await get("/me", "192.0.2.96")).statusCode).toBe(401);
    });
});

test("a large answer is compressed and a small one is not", async () => {
    for (let count = 0; count < 3; count++) await server.addBoat({ vessel: { name: "Barco ".repeat(400) } });
    const get = (url: string) => server.app.inject({ url, headers: { "accept-encoding": "gzip, br" } });
    expect(JSON.parse(gunzipSync((await get("/vessels")).rawPayload).toString()).items).toHaveLength(3);
    expect((await get("/health")).headers["content-encoding"]).toBeUndefined();
});

test("the sandbox's callbacks arrive even while this machine's own address is past its limit", async () => {
    const trial = await startTestServer({ payments: "sandbox", guards: { rateLimits: true } });
    onTestFinished(() => trial.close());
    const [{ boat }, renter] = [await trial.addBoat(), await trial.signUp()];
    const { id, paymentUrl } = await book(renter, boat, addDays(dateOf(Date.now()), 30));
    const { reference } = await trial.context.gateways[0].findCharge(
        "paymentId",
        await openAttempt(renter, paymentUrl)
    );
    for (let count = 0; count < GENERAL_LIMIT.max; count++) await trial.app.inject("/nowhere");

    const fromElsewhere = (request) => trial.app.inject({ remoteAddress: "192.0.2.1", ...request });
    await fromElsewhere({ method: "POST", url: `/sandbox/checkout/${reference}`, body: { outcome: "succeeded" } });
    const booking = await fromElsewhere({
        url: `/bookings/${id}`,
        headers: { authorization: `Bearer ${renter.token}` },
    });
    expect(booking.json().status).toBe("confirmed");
});
