import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient, ok, signUp } from "../testing/api-client";
import { createTestDatabase } from "../testing/databases";
import { book, bookAsGroup, openAttempt, type Boat } from "../testing/fixtures";
import { listenTo } from "../testing/live-events";
import { startLocalBank, type LocalBank } from "../testing/local-bank";
import { problem } from "../testing/local-bank-ledger";
import { addBoatTo, inDays, PATIENTLY, serveSettings } from "../testing/production";
import { runCommand, startServerProcess, type ServerProcess } from "../testing/server-process";

let bank: LocalBank;
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let settings: Record<string, string>;
let first: ServerProcess;
let second: ServerProcess;
let boat: Boat;

beforeAll(async () => {
    [bank, database] = await Promise.all([startLocalBank(), createTestDatabase()]);
    settings = { ...bank.settings, ...(await serveSettings(database.url)) };
    bank.misbehave({ call: /webhook/, answer: problem(503, "ServicoIndisponivel"), times: 2 });
    [first, second] = await Promise.all([1, 2].map(() => startServerProcess(["serve"], settings)));
    boat = await addBoatTo(first.url, database.url);
});
afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    await Promise.all([bank.close(), database.drop()]);
});

test("a group booking is confirmed and then refunded through the bank, across two processes", async () => {
    await expect.poll(() => bank.webhook.url, PATIENTLY).toBe("https://boats.example/callbacks/pix");
    const renter = await signUp(first.url);
    const onSecond = apiClient(second.url, renter.token);
    const live = await listenTo(first.url, renter.token);
    const { id, shares } = await bookAsGroup(renter, boat, inDays(30));
    const reload = () => ok(renter.get(`/bookings/${id}`));

    const paymentIds = [];
    for (const { linkUrl } of shares) {
        const [one, other] = await Promise.all([renter, onSecond].map((client) => openAttempt(client, linkUrl)));
        expect(other).toBe(one);
        paymentIds.push(one);
    }

    // A callback that the bank never sent proves nothing.
    await ok(
        onSecond.post("/callbacks/pix/pix", { pix: [{ txid: paymentIds[0].replaceAll("-", ""), valor: "333.34" }] })
    );
    expect((await reload()).shares[0].status).toBe("open");

    bank.pay(paymentIds[0]);
    bank.pay(paymentIds[1]);
    expect((await bank.sendCallback(second.url)).status).toBe(200);
    expect((await reload()).shares.map(({ status }) => status)).toEqual(["paid", "paid", "open"]);

    // The last callback is lost and the bank fails for a moment, so polling has to find the money.
    bank.misbehave({ call: /GET \/cob/, answer: problem(503, "ServicoIndisponivel") });
    bank.pay(paymentIds[2]);
    bank.takeCallback();
    await expect.poll(live.names, PATIENTLY).toContain("booking:confirmed");
    live.socket.close();

    bank.misbehave({ call: /PUT \/pix/, losesAnswer: true });
    await ok(onSecond.post(`/bookings/${id}/cancel`));
    await expect.poll(() => bank.ledger.refunds().length, PATIENTLY).toBe(3);
    bank.endRefunds();
    await bank.sendCallback(first.url);
    const refundStatuses = async () => (await reload()).refunds.map(({ status }) => status);
    await expect.poll(refundStatuses, PATIENTLY).toEqual(["succeeded", "succeeded", "succeeded"]);
    expect(
        bank.ledger
            .refunds()
            .map(({ valor }) => valor)
            .sort()
    ).toEqual(["333.33", "333.33", "333.34"]);

    const secrets = [renter.token, renter.user.email, renter.user.cpf, settings.PIX_CLIENT_SECRET, settings.PIX_KEY];
    secrets.push(...shares.map(({ linkUrl }) => linkUrl.split("/").at(-1)));
    const logged = first.output() + second.output();
    expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
    expect(
        logged
            .trim()
            .split("\n")
            .map((line) => JSON.parse(line).route)
    ).toContain("/pay/:token/attempts");

    expect(await runCommand(["admin", "audit"], settings)).toEqual({
        code: 0,
        output: expect.stringContaining("1,000.00"),
    });
    bank.ledger.refunds()[0].valor = "1.00";
    expect(await runCommand(["admin", "audit"], settings)).toEqual({
        code: 1,
        output: expect.stringContaining(`booking ${id}: payment ${paymentIds[0]}: the gateway refunded 100,`),
    });
});

test("there is no test money: no card, demo account or control route, and no mode that would add them", async () => {
    const visitor = apiClient(first.url);
    expect(await ok(visitor.get("/capabilities"))).toMatchObject({
        paymentMethods: ["pix"],
        sandbox: false,
        demoAccounts: [],
    });
    expect(
        (await visitor.post("/auth/login", { email: "staff@example.com", password: "passeio-de-barco" })).status
    ).toBe(401);
    expect((await visitor.post("/stand-in/clock", { now: "2027-03-01T00:00:00Z" })).status).toBe(404);

    const withoutPix = Object.fromEntries(Object.entries(settings).filter(([name]) => !name.startsWith("PIX_")));
    const refusals = await Promise.all([
        runCommand(["demo"], { DATABASE_URL: database.url }),
        runCommand(["stand-in", "--database-url", database.url]),
        runCommand(["serve"], { ...withoutPix, SANDBOX_PAYMENTS: "true" }),
    ]);
    for (const refusal of refusals)
        expect(refusal).toEqual({ code: 1, output: expect.stringContaining("holds real money") });
});

test("the two processes share one rate limit for an address", async () => {
    const statuses = await Promise.all(
        Array.from({ length: 30 }, async (_, index) => {
            const client = apiClient([first, second][index % 2].url);
            return (await client.post("/auth/register", {}, { "x-forwarded-for": "203.0.113.7" })).status;
        })
    );
    expect(statuses.filter((status) => status === 429)).toHaveLength(10);
});

test("the staff role is granted and revoked on the command line, for open sessions too", async () => {
    const person = await signUp(first.url);
    for (const [command, status] of [
        ["grant-staff", 200],
        ["revoke-staff", 403],
    ]) {
        expect((await runCommand(["admin", command, person.user.email.toUpperCase()], settings)).code).toBe(0);
        expect((await person.get("/staff/review-queue")).status).toBe(status);
    }
});

test("a process that is told to stop finishes the request under way, and exits cleanly", async () => {
    const renter = await signUp(second.url);
    const { paymentUrl } = await book(renter, boat, inDays(31));
    await listenTo(second.url, renter.token);
    let exited;
    bank.misbehave({ call: /PUT \/cob/, meanwhile: () => void (exited = second.stop()), delayMs: 1000 });
    const paymentId = await openAttempt(renter, paymentUrl);
    expect(await exited).toBe(0);
    expect(await openAttempt(apiClient(first.url), paymentUrl)).toBe(paymentId);
});
