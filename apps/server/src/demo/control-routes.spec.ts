import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { ok, type Person } from "../testing/api-client";
import { book, openAttempt, pay, settle } from "../testing/fixtures";
import { mailTo, reverse, setGatewayDown } from "../testing/gateway-controls";
import { startTestServer, type TestServer } from "../testing/test-server";

let server: TestServer;
let renter: Person;
let booking: { id: string; paymentUrl: string };

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
    renter = await server.signUp();
    booking = await book(renter, (await server.addBoat()).boat, "2027-03-20");
});

const status = async () => (await ok(renter.get(`/bookings/${booking.id}`))).status;

test("while the gateway is down no charge opens and no payment is heard of, and coming back up finds it", async () => {
    const paymentId = await openAttempt(renter, booking.paymentUrl);
    await setGatewayDown(renter, true);
    expect((await renter.post(`${booking.paymentUrl}/attempts`, { method: "card" })).status).toBe(503);
    await settle(renter, paymentId);
    expect(await status()).toBe("pending_payment");

    await setGatewayDown(renter, false);
    expect(await status()).toBe("confirmed");
});

test("a reversal returns a part, then what is left, and never more than was paid", async () => {
    const paymentId = await openAttempt(renter, booking.paymentUrl);
    const tryReversal = async (id: string, body?: object) =>
        (await renter.post(`/stand-in/payments/${id}/reversal`, body)).status;
    expect([await tryReversal(paymentId), await tryReversal(randomUUID())]).toEqual([409, 404]);

    await settle(renter, paymentId);
    await reverse(renter, paymentId, { amountCents: 20_000 });
    expect([await tryReversal(paymentId, { amountCents: 200_001 }), await tryReversal(paymentId)]).toEqual([409, 200]);
    const { returns } = await server.context.gateways[0].readCharge({ paymentId });
    expect(returns.map(({ amountCents }) => amountCents).sort()).toEqual([20_000, 200_000]);
});

test("the mailbox shows one person's letters, oldest first, with those that were still due", async () => {
    await pay(renter, booking.paymentUrl);
    const before = await mailTo(renter, renter.user.email.toUpperCase());
    await ok(renter.post(`/bookings/${booking.id}/cancel`));
    const after = await mailTo(renter, renter.user.email);

    expect(before.length).toBeGreaterThan(0);
    expect(after.length).toBeGreaterThan(before.length);
    expect(after.slice(0, before.length)).toEqual(before);
    expect(await mailTo(renter, "nobody@example.com")).toEqual([]);
});
