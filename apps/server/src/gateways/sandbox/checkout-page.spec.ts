import { MINUTE_MS } from "@boat-rental/core";
import { afterAll, describe, expect, it } from "vitest";
import { ok } from "../../testing/api-client";
import { openAttempt, setClock } from "../../testing/fixtures";
import { browserOf, newOuting, textOf } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const [sandbox] = server.context.gateways;
const { read, submit } = browserOf(server);
afterAll(server.close);

const APPROVED = { cardNumber: "4111 1111 1111 1111" };

async function openCharge(method: string) {
    const outing = await newOuting(server);
    const booking = await outing.alone();
    const paymentId = await openAttempt(server.visitor, booking.paymentUrl, method);
    const payment = async () => (await outing.reload(booking)).payments[0];
    return {
        paymentId,
        payment,
        hostedUrl: `/sandbox/checkout/${(await payment()).providerRef}`,
        returnUrl: `${booking.paymentUrl}/attempts/${paymentId}`,
        cancel: () => ok(outing.renter.post(`/bookings/${booking.id}/cancel`)),
    };
}

describe("the sandbox's hosted page", () => {
    it.each([
        ["card", APPROVED, { status: "succeeded" }],
        ["card", { cardNumber: "4111111111111111" }, { status: "succeeded" }],
        ["card", { cardNumber: " 4000-0000-0000-0002 " }, { status: "failed" }],
        ["card", { cardNumber: "4000 0000 0000 0044" }, { status: "pending", processing: true }],
        ["pix", { outcome: "succeeded" }, { status: "succeeded" }],
        ["pix", { outcome: "failed" }, { status: "failed" }],
        ["pix", { outcome: "pending" }, { status: "pending", processing: true }],
    ])("settles a %s charge on %j, and returns the payer", async (method, fields, result) => {
        const { hostedUrl, returnUrl, payment } = await openCharge(method);
        expect(await read(hostedUrl)).toMatch(/nenhum dinheiro é movimentado.*R\$ 2\.200,00/);
        const { status, headers } = await submit(hostedUrl, fields);
        expect([status, headers.get("location")]).toEqual([303, returnUrl]);
        expect(await payment()).toMatchObject(result);
    });

    it.each([{ cardNumber: "5555 5555 5555 4444" }, { outcome: "succeeded" }])(
        "takes listed cards only, not %j",
        async (fields) => {
            const { hostedUrl, paymentId } = await openCharge("card");
            const { status, body } = await submit(hostedUrl, fields);
            expect([status, textOf(body)]).toEqual([422, expect.stringContaining("não é de um cartão de teste")]);
            expect(await sandbox.readCharge({ paymentId })).toEqual({ status: "open" });
        }
    );

    it("resolves a charge that is processing", async () => {
        const { hostedUrl, payment } = await openCharge("card");
        await submit(hostedUrl, { cardNumber: "4000 0000 0000 0044" });
        expect(await read(hostedUrl)).toContain("Escolha a resposta do banco");
        await submit(hostedUrl, { outcome: "succeeded" });
        expect(await payment()).toMatchObject({ status: "succeeded" });
    });

    it("refuses a charge that was cancelled or has expired", async () => {
        const [cancelled, expired] = [await openCharge("card"), await openCharge("card")];
        await cancelled.cancel();
        await server.jobs.runUntilIdle();
        expect((await submit(cancelled.hostedUrl, APPROVED)).status).toBe(409);

        // Not through the control route, whose sweep would cancel the charge.
        server.context.clock.stopAt(START + 30 * MINUTE_MS);
        const { status, body } = await submit(expired.hostedUrl, APPROVED);
        expect([status, textOf(body)]).toEqual([409, expect.stringContaining("Esta cobrança expirou")]);
        for (const { paymentId } of [cancelled, expired])
            expect(await sandbox.readCharge({ paymentId })).toEqual({ status: "failed" });
    });

    it("charges once for a double tap, and stays paid", async () => {
        const { hostedUrl, paymentId } = await openCharge("card");
        await submit(hostedUrl, APPROVED);
        await setClock(server.visitor, START + MINUTE_MS);
        expect((await submit(hostedUrl, APPROVED)).status).toBe(303);
        expect((await submit(hostedUrl, { cardNumber: "4000 0000 0000 0002" })).status).toBe(409);
        expect(await sandbox.readCharge({ paymentId })).toMatchObject({ status: "paid", paidAt: new Date(START) });
    });

    it("lets only the first of two answers to the same open charge count", async () => {
        const { paymentId } = await openCharge("pix");
        const seenOpen = await sandbox.findCharge("paymentId", paymentId);
        await sandbox.answer(seenOpen, "failed");
        await sandbox.answer(seenOpen, "succeeded");
        expect(await sandbox.readCharge({ paymentId })).toEqual({ status: "failed" });
    });
});
