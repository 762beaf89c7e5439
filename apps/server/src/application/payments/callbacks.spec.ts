import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { systemClock } from "../../domain/clock";
import { ok, type Person } from "../../testing/api-client";
import { book, openAttempt } from "../../testing/fixtures";
import { startLocalBank, type LocalBank } from "../../testing/local-bank";
import { problem } from "../../testing/local-bank-ledger";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

let now: number;
let bank: LocalBank;
let server: TestServer;
let renter: Person;
let bookingId: string;
let paymentId: string;

beforeEach(async () => {
    now = START;
    vi.spyOn(systemClock, "now").mockImplementation(() => now);
    bank = await startLocalBank(systemClock, "labels Brasília time as UTC");
    server = await startTestServer({ payments: [bank.gateway()] });
    renter = await server.signUp();
    const booking = await book(renter, (await server.addBoat()).boat, "2027-03-20");
    bookingId = booking.id;
    paymentId = await openAttempt(renter, booking.paymentUrl);
    bank.traffic.length = 0;
});
afterEach(async () => {
    await Promise.all([server.close(), bank.close()]);
    vi.restoreAllMocks();
});

const reload = () => ok(renter.get(`/bookings/${bookingId}`));
const reads = () => bank.traffic.filter(({ method }) => method === "GET").length;

function callBack() {
    const pix = Array.from({ length: 5 }, () => ({ txid: paymentId.replaceAll("-", "") }));
    return ok(server.visitor.post("/callbacks/pix/pix", { pix }));
}

function wait(seconds: number) {
    now += seconds * 1000;
    return server.jobs.runUntilIdle();
}

test("a hundred callbacks cost the bank four reads, and the news that came last is not lost", async () => {
    await Promise.all(Array.from({ length: 50 }, callBack));
    bank.pay(paymentId);
    for (let sent = 0; sent < 50; sent++) await callBack();
    await wait(5);
    expect([(await reload()).status, reads()]).toEqual(["confirmed", 4]);
});

test("a return that the bank could not tell of at its callback is read later", async () => {
    bank.pay(paymentId);
    await callBack();
    bank.returnByItself(paymentId, "200.00");
    bank.endRefunds();
    bank.misbehave({ call: /GET/, answer: problem(503, "ServicoIndisponivel"), times: 2 });
    await callBack();
    await wait(5);
    expect((await reload()).refunds).toEqual([]);
    await wait(5);
    expect((await reload()).refunds).toMatchObject([{ cause: "reversal", amountCents: 20_000 }]);
});

test("a Pix stays payable until our deadline, whatever the bank's clock says", async () => {
    await wait(30 * 60 - 16);
    expect((await reload()).payments).toMatchObject([{ status: "pending" }]);
    bank.pay(paymentId);
    await wait(60);
    expect(await reload()).toMatchObject({ status: "confirmed", payments: [{ paidAt: "2027-03-01T12:29:44.000Z" }] });
});

test("a code that was paid twice is refunded across both transfers", async () => {
    bank.pay(paymentId);
    bank.payAgain(paymentId, "2200.00");
    await callBack();
    await ok(renter.post(`/bookings/${bookingId}/cancel`));
    for (const seconds of [0, 60, 60]) {
        await wait(seconds);
        bank.endRefunds();
    }
    await wait(60);
    expect((await reload()).payments).toMatchObject([{ status: "refunded", amountCents: 440_000 }]);
    expect(bank.ledger.refunds().map(({ valor }) => valor)).toEqual(["2200.00", "2200.00"]);
});
