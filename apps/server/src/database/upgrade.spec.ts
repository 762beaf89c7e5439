import { readFileSync } from "node:fs";
import { DAY_MS, MINUTE_MS, sumCents } from "@boat-rental/core";
import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { apiClient, ok, PASSWORD } from "../testing/api-client";
import { expectBalancedBooks } from "../testing/booking-scene";
import { openAttempt, orderFor, pay, setClock, settle } from "../testing/fixtures";
import { PUBLIC_URL } from "../testing/released/play-scene";
import { START, startTestServer, type TestServer } from "../testing/test-server";

// The released code wrote these two files: see testing/released/. The tests run in order, on one database.
const fixture = (name: string) => readFileSync(new URL(`../testing/released/${name}`, import.meta.url), "utf8");
const { tokens, recoveryToken, answers } = JSON.parse(fixture("scene.json"));

let server: TestServer;
const rowsBefore: Record<string, number> = {};

const countRows = async (db, table: string) =>
    (await sql`select count(*) as rows from ${sql.table(table)}`.execute(db)).rows[0].rows;

beforeAll(async () => {
    server = await startTestServer({ publicUrl: PUBLIC_URL, payments: "stand-in" }, async (db) => {
        await sql.raw(fixture("database.sql")).execute(db);
        const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
        for (const { tablename } of rows) rowsBefore[tablename] = await countRows(db, tablename);
    });
    server.context.clock.stopAt(START);
});
afterAll(() => server.close());

const as = (who: string) => apiClient(server.url, tokens[who]);
const saidTo = (who: string, path: string) =>
    answers.find((answer) => answer.who === who && answer.path.startsWith(path)).body;
const before = (who: string) => saidTo(who, "/bookings/");
const now = (who: string) => ok(as(who).get(`/bookings/${before(who).id}`));
const statusOf = async (who: string) => (await now(who)).status;
const refundsOf = async (who: string) =>
    (await now(who)).refunds.map(({ status, amountCents }) => [status, amountCents]);

async function returnedAtGateway(who: string) {
    const { returns } = await server.context.gateways[0].readCharge({ paymentId: before(who).payments[0].id });
    return returns.map(({ amountCents }) => amountCents);
}

describe("a database of the released version migrates whole", () => {
    test("no table loses a row", async () => {
        expect(rowsBefore).toMatchObject({ bookings: 20, vessels: 4 });
        for (const [table, rows] of Object.entries(rowsBefore)) {
            expect(await countRows(server.db, table), table).toBeGreaterThanOrEqual(rows);
        }
    });

    test("everyone is still told all that the released server told them", async () => {
        for (const { who, path, body } of answers) {
            expect.soft(await ok(as(who).get(path)), `${who} at ${path}`).toMatchObject(body);
        }
    });

    test("its links, pictures and search still answer", async () => {
        const { shares, groupUrl, paymentUrl, photoUrl, vesselId } = before("collecting");
        for (const url of [groupUrl, paymentUrl, photoUrl, ...shares.map(({ linkUrl }) => linkUrl)]) {
            expect((await server.visitor.get(new URL(url).pathname)).status, url).toBe(200);
        }
        expect((await ok(server.visitor.get("/vessels?city=Ubatuba"))).items).toMatchObject([{ id: vesselId }]);
    });

    test("its bookings and blocks keep their dates", async () => {
        const { vesselId, itineraryId } = before("untouched");
        const newcomer = await server.signUp();
        for (const date of [before("untouched").date, before("moved").date, "2027-05-01"]) {
            expect((await newcomer.post("/bookings", orderFor({ vesselId, itineraryId }, date))).status).toBe(409);
        }
    });
});

describe("and carries on", () => {
    test("the work that was under way is finished, and each refund is made once", async () => {
        await setClock(server.visitor, START);
        expect([await statusOf("paidUnheard"), await statusOf("lapsedUnswept")]).toEqual(["confirmed", "expired"]);
        for (const [who, cents] of Object.entries({
            refundAnswerLost: 220_000,
            refundUnsent: 220_000,
            lapsedUnswept: 73_334,
        })) {
            expect([await refundsOf(who), await returnedAtGateway(who)], who).toEqual([
                [["succeeded", cents]],
                [cents],
            ]);
        }
    });

    test("the letters that waited are sent", async () => {
        const subjectsFor = (who: string) =>
            server.letters.filter(({ to }) => to === saidTo(who, "/me").email).map(({ subject }) => subject);
        const waiting = await server.db.selectFrom("mailOutbox").select("kind").distinct().orderBy("kind").execute();
        expect(waiting, "only reminders are left").toEqual([{ kind: "deadline_near" }, { kind: "trip_near" }]);
        for (const who of ["refundUnsent", "leaving", "staff"]) expect(subjectsFor(who), who).not.toEqual([]);
        for (const status of ["rejected", "suspended"])
            expect(subjectsFor("owner").join()).toContain(`Barco ${status}`);
        expect(subjectsFor("moved")).toEqual(Array(2).fill(expect.stringContaining("Barco approved")));
        expect(subjectsFor("forgetful")).toEqual([expect.stringContaining("password")]);
    });

    test("an open attempt is resumed, also one that the gateway never heard of", async () => {
        for (const who of ["pixOpen", "neverOpened"]) {
            expect(await pay(server.visitor, before(who).paymentUrl)).toBe(before(who).payments[0].id);
            expect(await statusOf(who)).toBe("confirmed");
        }
    });

    test("a group goes on collecting, and a Pix for the rest that is now too large counts for what is owed", async () => {
        const { shares, payments } = before("collecting");
        expect(await openAttempt(server.visitor, shares[1].linkUrl)).toBe(payments[2].id);
        await settle(server.visitor, payments[2].id);
        await settle(server.visitor, payments[3].id);
        expect(await now("collecting")).toMatchObject({
            status: "confirmed",
            refunds: [{ paymentId: payments[3].id, amountCents: 73_333, status: "succeeded" }],
        });
    });

    test("a group that was not split yet can be", async () => {
        const { shares } = await ok(
            as("unsplit").post(`/bookings/${before("unsplit").id}/group`, { shares: [{}, {}] })
        );
        expect(shares.map(({ amountCents }) => amountCents)).toEqual([110_000, 110_000]);
    });

    test("at the deadline a hold expires, but one with a card under review waits for it", async () => {
        await setClock(server.visitor, START + 15 * MINUTE_MS);
        expect([await statusOf("untouched"), await statusOf("underReview")]).toEqual(["expired", "pending_payment"]);
        await settle(server.visitor, before("underReview").payments[0].id);
        expect(await statusOf("underReview")).toBe("confirmed");
    });

    test("cancelling returns to each payment what it brought, and no earlier surplus again", async () => {
        const { refunds, payments } = await ok(as("restPaid").post(`/bookings/${before("restPaid").id}/cancel`));
        const returnedTo = ({ id }) =>
            sumCents(refunds.filter(({ paymentId }) => paymentId === id).map((refund) => refund.amountCents));
        expect(payments.map(returnedTo)).toEqual([73_333, 73_333, 146_667]);
    });

    test("a free change of date that was used stays used", async () => {
        const move = (who: string, date: string) => as(who).post(`/bookings/${before(who).id}/change-date`, { date });
        expect((await move("moved", "2027-05-10")).status).toBe(409);
        expect((await move("inInstallments", "2027-05-10")).status).toBe(200);
    });

    test("staff pay what was due, with no talk of a restore, and not what was paid", async () => {
        const record = async (path: string) =>
            (await as("staff").post(`/staff/${path}/paid`, { reference: "TED 2" })).status;
        expect(await record(`payouts/${before("paidOut").id}`)).toBe(409);
        expect(await record(`payouts/${before("payoutDue").id}`)).toBe(200);
        expect(await record(`payouts/${before("halfRefunded").id}`)).toBe(200);
        expect(await record(`refunds/${before("refundByHand").refunds[0].id}`)).toBe(200);
    });

    test("staff approve the vessel that was waiting", async () => {
        const [{ id }] = saidTo("staff", "/staff/review-queue").items;
        await ok(as("staff").post(`/vessels/${id}/review`, { decision: "approve" }));
        expect((await server.visitor.get(`/vessels/${id}`)).status).toBe(200);
    });

    test("passwords and recovery links work, and a deletion that waited is finished", async () => {
        await ok(
            server.visitor.post("/auth/reset-password", { token: recoveryToken, password: "outra-senha-bem-longa" })
        );
        const logIn = async () =>
            (await server.visitor.post("/auth/login", { email: saidTo("leaving", "/me").email, password: PASSWORD }))
                .status;
        expect(await logIn()).toBe(200);
        await setClock(server.visitor, START + 90 * DAY_MS);
        expect(await logIn()).toBe(401);
    });

    test("the books balance", () => expectBalancedBooks(server));
});
