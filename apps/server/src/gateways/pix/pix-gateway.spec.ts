import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { MINUTE_MS } from "@boat-rental/core";
import { pino } from "pino";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { StoppableClock } from "../../demo/stoppable-clock";
import { makeCertificates } from "../../testing/certificates";
import { startLocalBank, TOKEN_SECONDS, type LocalBank } from "../../testing/local-bank";
import { PIX_KEY, problem } from "../../testing/local-bank-ledger";
import { toBankId } from "./messages";
import type { PixGateway } from "./pix-gateway";
import { registerUntilAccepted } from "./webhook-registration";

const START = Date.parse("2027-03-01T12:00:00Z");
const clock = new StoppableClock();
const paymentId = randomUUID();
const key = { paymentId, providerRef: null, expiresAt: new Date(START + 30 * MINUTE_MS) };
const refund = { refundId: randomUUID(), providerRef: null, charge: key, amountCents: 5 };
const charge = {
    paymentId,
    method: "pix",
    amountCents: 100_005,
    installments: 1,
    description: "⛵".repeat(200),
    expiresAt: new Date(START + 30 * MINUTE_MS),
    returnUrl: "https://boats.example/back",
} as const;
let bank: LocalBank;
let gateway: PixGateway;

beforeEach(async () => {
    clock.stopAt(START);
    bank = await startLocalBank(clock);
    gateway = bank.gateway();
});
afterEach(() => bank.close());

const tokenRequests = () => bank.traffic.filter(({ route }) => route === "/token").length;

describe("access", () => {
    test("simultaneous calls share one token, which is renewed before it expires", async () => {
        await Promise.all([1, 2, 3, 4].map(() => gateway.readCharge(key)));
        expect(tokenRequests()).toBe(1);
        clock.stopAt(START + (TOKEN_SECONDS - 5) * 1000);
        await gateway.readCharge(key);
        expect(tokenRequests()).toBe(2);
    });

    test("a token that the bank revoked is replaced without failing the call", async () => {
        await gateway.openCharge(charge);
        bank.tokens.clear();
        expect(await gateway.readCharge(key)).toEqual({ status: "open" });
    });

    test("each side refuses a peer whose certificate it cannot check", async () => {
        const stranger = await makeCertificates();
        const { cert, key: privateKey, ca } = stranger.files;
        const gateways = [{ PIX_TLS_CERT_FILE: cert, PIX_TLS_KEY_FILE: privateKey }, { PIX_TLS_CA_FILE: ca }].map(
            bank.gateway
        );
        await stranger.remove();
        for (const misled of gateways) await expect(misled.readCharge(key)).rejects.toThrow("did not answer");
        expect(bank.traffic).toEqual([]);
    });

    test("a slow bank times out", async () => {
        bank.misbehave({ call: /token/, delayMs: 1000 });
        vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(AbortSignal.timeout(50));
        await expect(gateway.readCharge(key)).rejects.toThrow("timed out");
    });

    test("errors name their cause and carry no secret, token or Pix key", async () => {
        const wrongSecret = await bank.gateway({ PIX_CLIENT_SECRET: "mistyped" }).readCharge(key).catch(inspect);
        bank.misbehave({ call: /webhook/, losesAnswer: true });
        const lost = await gateway
            .registerWebhook("https://boats.example")
            .catch((error) => inspect(error, { depth: 9 }));
        expect(wrongSecret).toContain("401 to the request for a token: invalid_client");
        expect(lost).toContain("did not answer PUT /webhook: ECONNRESET");
        expect(`${wrongSecret} ${lost}`).not.toMatch(new RegExp(`mistyped|Basic|Bearer|${PIX_KEY.slice(1)}`));
    });

    test.each([
        ["an outage", /cob/, problem(503, "ServicoIndisponivel")],
        ["a 404 from something in front of the bank", /cob/, { status: 404 }],
        ["a 404 from the token address", /token/, problem(404, "NaoEncontrado")],
        ["a 400 that names no absence", /cob/, { status: 400, body: { nome: "json_invalido", mensagem: "Inválido" } }],
        ["an answer outside the standard", /cob/, { status: 200, body: { status: "CONCLUIDA" } }],
    ])("%s is an unknown outcome, never a missing charge", async (_name, call, answer) => {
        bank.misbehave({ call, answer });
        await expect(gateway.readCharge(key)).rejects.toThrow("The bank");
    });

    test("the callback address is registered once the bank is back", async () => {
        bank.misbehave({ call: /webhook/, answer: problem(503, "ServicoIndisponivel") });
        await registerUntilAccepted(gateway, "https://boats.example/callbacks/pix", pino({ level: "silent" }));
        expect(bank.webhook.url).toBe("https://boats.example/callbacks/pix");
    });
});

describe("charges", () => {
    test("the bank is asked for a fixed amount that expires with the hold", async () => {
        await gateway.openCharge(charge);
        expect(bank.traffic.at(-1).body).toEqual({
            calendario: { expiracao: 1800 },
            valor: { original: "1000.05", modalidadeAlteracao: 0 },
            chave: PIX_KEY,
            solicitacaoPagador: "⛵".repeat(140),
        });
    });

    test("without a ready-made code, it builds the one in the Central Bank's manual", async () => {
        bank.ledger.sendsCode = false;
        await gateway.openCharge(charge);
        bank.ledger.charges.get(toBankId(paymentId)).location = "pix.example.com/8b3da2f39a4140d1a91abd93113bd441";
        const named = bank.gateway({ PIX_MERCHANT_NAME: "Fulano de Tal", PIX_MERCHANT_CITY: "BRASILIA" });
        expect((await named.openCharge(charge)).pixCode).toBe(
            "00020101021226700014br.gov.bcb.pix2548pix.example.com/8b3da2f39a4140d1a91abd93113bd4415204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***630464E4"
        );
    });

    test("a charge whose answer was lost is found again, unchanged", async () => {
        bank.misbehave({ call: /PUT \/cob/, losesAnswer: true });
        await expect(gateway.openCharge(charge)).rejects.toThrow("did not answer");
        await bank.gateway().openCharge(charge);
        expect([...bank.ledger.charges.values()]).toMatchObject([{ revisao: 0 }]);
    });

    test("a payment that beats the cancellation is reported", async () => {
        await gateway.openCharge(charge);
        bank.misbehave({ call: /PATCH/, meanwhile: () => bank.pay(paymentId) });
        expect(await gateway.cancelCharge(key)).toMatchObject({ status: "paid", paidCents: 100_005 });
    });

    test("a batched callback yields our payments and skips the account's other business", async () => {
        const txids = [
            toBankId(paymentId),
            "pedido123",
            undefined,
            7,
            "z".repeat(32),
            toBankId(refund.refundId).toUpperCase(),
        ];
        const body = JSON.stringify({ pix: txids.map((txid) => ({ txid })) });
        expect(await gateway.resolveCallback({ headers: {}, body })).toEqual([
            { paymentId },
            { paymentId: refund.refundId },
        ]);
    });
});

describe("refunds", () => {
    beforeEach(async () => {
        await gateway.openCharge(charge);
        bank.pay(paymentId);
    });

    test("a refund is pending until the bank ends it, and one that it did not make is impossible", async () => {
        expect(await gateway.refund(refund)).toMatchObject({ status: "pending" });
        expect(await gateway.readCharge(key)).toMatchObject({ returns: [{ status: "pending" }] });
        bank.endRefunds("NAO_REALIZADO");
        expect(await gateway.refund(refund)).toMatchObject({
            status: "impossible",
            lastWord: "NAO_REALIZADO: Conta encerrada",
        });
        expect(await gateway.readCharge(key)).toMatchObject({ returns: [] });
    });

    test("a refund whose answer was lost is not made twice", async () => {
        bank.misbehave({ call: /PUT \/pix/, losesAnswer: true });
        await expect(gateway.refund(refund)).rejects.toThrow("did not answer");
        expect(await gateway.refund(refund)).toMatchObject({ status: "pending" });
        expect(bank.ledger.refunds()).toMatchObject([{ valor: "0.05" }]);
    });

    test("a whole refund that another process sent first is not taken for impossible", async () => {
        const whole = { ...refund, amountCents: charge.amountCents };
        bank.misbehave({ call: /PUT \/pix/, meanwhile: () => bank.gateway().refund(whole) });
        expect(await gateway.refund(whole)).toMatchObject({ status: "pending" });
        expect(bank.ledger.refunds()).toHaveLength(1);
    });

    test("a refund spreads over the transfers that paid the charge, and reads as one", async () => {
        bank.payAgain(paymentId, "1000.05");
        await gateway.refund(refund);
        const rest = { ...refund, refundId: randomUUID(), amountCents: 200_005 };
        bank.misbehave({ call: /PUT \/pix/, losesAnswer: true });
        await expect(gateway.refund(rest)).rejects.toThrow("did not answer");
        await Promise.all([gateway.refund(rest), bank.gateway().refund(rest)]);
        bank.endRefunds();

        expect(await gateway.refund(rest)).toMatchObject({ status: "succeeded" });
        expect(bank.ledger.refunds().map(({ valor }) => valor)).toEqual(["0.05", "1000.00", "1000.05"]);
        expect(await gateway.readCharge(key)).toMatchObject({
            paidCents: 200_010,
            returns: [refund, rest].map(({ refundId, amountCents }) => ({ refundId, amountCents, status: "done" })),
        });
    });

    test("a refund of which the bank made only a part is impossible, and the charge shows that part", async () => {
        bank.payAgain(paymentId, "10.00");
        const whole = { ...refund, amountCents: 101_005 };
        await gateway.refund(whole);
        bank.ledger.refunds()[0].status = "NAO_REALIZADO";
        expect(await gateway.refund(whole)).toMatchObject({ status: "pending" });
        bank.endRefunds();
        expect(await gateway.refund(whole)).toMatchObject({ status: "impossible" });
        expect(await gateway.readCharge(key)).toMatchObject({ returns: [{ amountCents: 1000, status: "done" }] });
    });

    test("a refund waits while a return that may still fail takes up its money", async () => {
        bank.returnByItself(paymentId, "1000.05");
        expect(await gateway.refund(refund)).toMatchObject({ status: "pending", providerRef: null });
        bank.endRefunds("NAO_REALIZADO");
        await gateway.refund(refund);
        expect(await gateway.readCharge(key)).toMatchObject({ returns: [{ refundId: refund.refundId }] });
    });

    test("a refusal that the standard's rules do not explain is tried again", async () => {
        bank.misbehave({ call: /PUT \/pix/, answer: problem(400, "PixDevolucaoInvalida", "Saldo insuficiente") });
        await expect(gateway.refund(refund)).rejects.toThrow("Saldo insuficiente");
        expect(await gateway.refund(refund)).toMatchObject({ status: "pending" });
    });
});
