import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { apiClient, ok, signUp } from "../testing/api-client";
import { createTestDatabase } from "../testing/databases";
import { book, openAttempt, type Boat } from "../testing/fixtures";
import { startLocalBank, type LocalBank } from "../testing/local-bank";
import { addBoatTo, inDays, PATIENTLY, serveSettings, withDatabase } from "../testing/production";
import { runCommand, startServerProcess, type ServerProcess } from "../testing/server-process";

// One dump, by pg_dump. Life goes on, the database is lost, and the dump comes back. The tests run in order.

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), "boat-dump-"));
const dumpFile = join(folder, "boats.dump");
const databases: Awaited<ReturnType<typeof createTestDatabase>>[] = [];
const tokens = { renter: "", staff: "" };
const trips: Record<string, { id: string; code: string; paymentId: string }> = {};
let bank: LocalBank;
let settings: Record<string, string>;
let server: ServerProcess;
let boat: Boat;

const as = (who: keyof typeof tokens) => apiClient(server.url, tokens[who]);
const reload = (name: string) => ok(as("renter").get(`/bookings/${trips[name].id}`));
const atBank = (name: string) =>
    bank.ledger.charges.get(trips[name].paymentId.replaceAll("-", "")).pix[0].devolucoes.map(({ valor }) => valor);

async function useNewDatabase() {
    databases.unshift(await createTestDatabase());
    settings = { ...bank.settings, ...(await serveSettings(databases[0].url)) };
}

/** Cancelling refunds half of a trip 5 days ahead, and all of one 30 days ahead. */
async function payForTrip(name: string, daysAhead: number) {
    const { id, code, paymentUrl } = await book(as("renter"), boat, inDays(daysAhead));
    trips[name] = { id, code, paymentId: await openAttempt(as("renter"), paymentUrl) };
    bank.pay(trips[name].paymentId);
    await bank.sendCallback(server.url);
}

async function cancel(name: string) {
    await ok(as("renter").post(`/bookings/${trips[name].id}/cancel`));
    async function isRefunded() {
        bank.endRefunds();
        await bank.sendCallback(server.url);
        return (await reload(name)).refunds.every(({ status }) => status === "succeeded");
    }
    await vi.waitUntil(isRefunded, PATIENTLY);
}

async function payOwner(name: string) {
    const { status, body } = await as("staff").post(`/staff/payouts/${trips[name].id}/paid`, { reference: "TED 1" });
    return status === 200 ? "paid" : body.code;
}

beforeAll(async () => {
    bank = await startLocalBank();
    await useNewDatabase();
    server = await startServerProcess(["serve"], settings);
    await vi.waitUntil(() => bank.webhook.url, PATIENTLY);
    const [renter, staff] = [await signUp(server.url), await signUp(server.url)];
    Object.assign(tokens, { renter: renter.token, staff: staff.token });
    await withDatabase(settings.DATABASE_URL, (db) =>
        db
            .updateTable("users")
            .set({ roles: ["renter", "staff"] })
            .where("id", "=", staff.user.id)
            .execute()
    );
    boat = await addBoatTo(server.url, settings.DATABASE_URL);
    for (const [name, daysAhead] of Object.entries({ half: 4, payoutDue: 5, whole: 30 }))
        await payForTrip(name, daysAhead);
    await cancel("payoutDue");

    await run("pg_dump", ["--format=custom", `--file=${dumpFile}`, settings.DATABASE_URL]);
}, 180_000);
afterAll(async () => {
    await server?.stop();
    await Promise.all([bank.close(), ...databases.map((database) => database.drop())]);
    rmSync(folder, { recursive: true });
});

test("neither a dump, a full vacuum nor a restart is taken for a restore", async () => {
    await server.stop();
    await run("psql", ["--command=vacuum full freeze", settings.DATABASE_URL]);
    server = await startServerProcess(["serve"], settings);
    await Promise.all([cancel("half"), cancel("whole"), payForTrip("lost", 31)]);
    expect([await payOwner("payoutDue"), await payOwner("half")]).toEqual(["paid", "paid"]);
});

test("the audit of the restored database lists what moved since the dump, also for a booking that it lacks", async () => {
    await server.stop();
    await useNewDatabase();
    await run("pg_restore", ["--no-owner", "--exit-on-error", `--dbname=${settings.DATABASE_URL}`, dumpFile]);

    const { code, output } = await runCommand(["admin", "audit"], settings);
    expect(output).toContain(`${trips.half.paymentId}: the gateway refunded 50000, the books say 0`);
    expect(output).toContain(`${trips.whole.paymentId}: the gateway refunded 100000, the books say 0`);
    expect(output).toContain(`gateway pix: it holds 100000 for payment ${trips.lost.paymentId}`);
    expect([code, output]).toEqual([1, expect.stringContaining("Differences: 3")]);
});

test("the server notices the restore by itself, holds the payout that was paid, and rereads the bank", async () => {
    server = await startServerProcess(["serve"], settings);
    expect(await payOwner("payoutDue")).toBe("check_statement");
    expect(server.output()).toContain("the database was restored");
    const refundsOf = async () => (await reload("half")).refunds;
    await expect.poll(refundsOf, PATIENTLY).toMatchObject([{ cause: "reversal", amountCents: 50_000 }]);
});

test("cancelling again returns nothing twice, and offers staff nothing to pay", async () => {
    await Promise.all([cancel("half"), cancel("whole")]);
    expect([atBank("half"), atBank("whole")]).toEqual([["500.00"], ["1000.00"]]);
    const { items } = await ok(as("staff").get("/staff/tasks"));
    const held = { kind: "payout", obstacle: "check_statement" };
    expect(items.filter(({ kind }) => kind !== "reversal")).toMatchObject([held, held]);
    expect((await ok(as("staff").get("/staff/money-due"))).items).toEqual([]);
});

test("a payout that falls due again is held too, until staff have checked the statement", async () => {
    expect(await payOwner("half")).toBe("check_statement");
    await ok(as("staff").post(`/staff/bookings/${trips.half.id}/statement-checked`));
    expect([await payOwner("half"), await payOwner("payoutDue")]).toEqual(["paid", "check_statement"]);
});

test("a booking from after the restore is not held, unless the operator declares another", async () => {
    for (const [name, daysAhead] of Object.entries({ fresh: 4, snapshotted: 5 })) {
        await payForTrip(name, daysAhead);
        await cancel(name);
    }
    expect(trips.fresh.code, "a lost booking's code is not given out again").not.toBe(trips.lost.code);
    expect(await payOwner("fresh")).toBe("paid");

    expect((await runCommand(["admin", "declare-restore"], settings)).code).toBe(0);
    await expect.poll(() => server.output().match(/the database was restored/g), PATIENTLY).toHaveLength(2);
    expect(await payOwner("snapshotted")).toBe("check_statement");
});

test("the audit is clean once the lost booking's money has been refunded at the bank", async () => {
    bank.returnByItself(trips.lost.paymentId, "1000.00");
    expect(await runCommand(["admin", "audit"], settings)).toMatchObject({ code: 0 });
});
