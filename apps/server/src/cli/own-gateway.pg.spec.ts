import { fileURLToPath } from "node:url";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok, signUp } from "../testing/api-client";
import { createTestDatabase } from "../testing/databases";
import { bookAsGroup, openAttempt } from "../testing/fixtures";
import { startLocalAcquirer, type LocalAcquirer } from "../testing/local-acquirer";
import { startLocalBank, type LocalBank } from "../testing/local-bank";
import { addBoatTo, inDays, PATIENTLY, serveSettings } from "../testing/production";
import { runCommand, startServerProcess, type ServerProcess } from "../testing/server-process";

// The package check runs this file too, with the installed command and the module compiled against its types.
const GATEWAY_MODULE =
    process.env.INSTALLED_GATEWAY_MODULE ?? fileURLToPath(new URL("../testing/acquirer-module.mts", import.meta.url));

let bank: LocalBank;
let acquirer: LocalAcquirer;
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let settings: Record<string, string>;
let server: ServerProcess;

beforeAll(async () => {
    [bank, acquirer, database] = await Promise.all([
        startLocalBank(undefined, "names its errors, wants JSON and a webhook header"),
        startLocalAcquirer(),
        createTestDatabase(),
    ]);
    settings = { ...(await serveSettings(database.url)), ...bank.settings, ...acquirer.settings, GATEWAY_MODULE };
    server = await startServerProcess(["serve"], settings);
});
afterAll(async () => {
    await server?.stop();
    await Promise.all([bank.close(), acquirer.close(), database.drop()]);
});

const callBack = (callback: RequestInit) => fetch(`${server.url}/callbacks/acquirer`, { method: "POST", ...callback });

test("one group pays by Pix and in installments, and each is refunded where they paid", async () => {
    const renter = await signUp(server.url);
    expect((await ok(renter.get("/capabilities"))).paymentMethods.sort()).toEqual(["card", "pix"]);
    const { id, shares } = await bookAsGroup(renter, await addBoatTo(server.url, database.url), inDays(30));
    const reload = () => ok(renter.get(`/bookings/${id}`));

    const byPix = await openAttempt(renter, shares[0].linkUrl, "pix");
    const inSix = await openAttempt(renter, shares[1].linkUrl, "card", 6);
    const reviewed = await openAttempt(renter, shares[2].linkUrl, "card", 2);
    expect(acquirer.saleFor(inSix)).toMatchObject({ amount: 33_333, installments: 6 });
    const page = await ok(renter.get(`${new URL(shares[1].linkUrl).pathname}/attempts/${inSix}`));
    expect(page).toContain(acquirer.saleFor(inSix).checkoutUrl);

    bank.pay(byPix);
    await expect.poll(() => bank.webhook.url, PATIENTLY).not.toBe("");
    await bank.sendCallback(server.url);
    await callBack(acquirer.pay(inSix));
    await callBack(acquirer.review(reviewed));
    expect((await callBack({ body: "event_0000" })).status).toBe(401);
    expect((await reload()).shares.map(({ status }) => status)).toEqual(["paid", "paid", "open"]);
    await callBack(acquirer.pay(reviewed));
    expect((await reload()).status).toBe("confirmed");

    await ok(renter.post(`/bookings/${id}/cancel`));
    const credits = (paymentId: string) =>
        acquirer.saleFor(paymentId).credits.map(({ kind, amount }) => [kind, amount]);
    const returned = () => [bank.ledger.refunds().map(({ valor }) => valor), credits(inSix), credits(reviewed)];
    const rightly = [["333.34"], [["refund", 33_333]], [["refund", 33_333]]];
    await expect.poll(returned, PATIENTLY).toEqual(rightly);

    bank.endRefunds();
    await bank.sendCallback(server.url);
    for (const paymentId of [inSix, reviewed]) await callBack(acquirer.settleCredits(paymentId));
    const paymentStatuses = async () => (await reload()).payments.map(({ status }) => status);
    await expect.poll(paymentStatuses, PATIENTLY).toEqual(["refunded", "refunded", "refunded"]);
    expect(returned()).toEqual(rightly);
    expect(await runCommand(["admin", "audit"], settings)).toEqual({
        code: 0,
        output: expect.stringContaining("1,000.00"),
    });
    expect(server.output()).not.toContain(settings.ACQUIRER_KEY);
});
