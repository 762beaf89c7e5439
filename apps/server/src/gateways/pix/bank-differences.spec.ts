import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { systemClock } from "../../domain/clock";
import { startLocalBank } from "../../testing/local-bank";
import { BANK_KINDS, type BankKind } from "../../testing/local-bank-habits";

// The contract runs against every kind of bank too.

const WEBHOOK_URL = "https://boats.example/callbacks/pix";

async function bankThat(kind: BankKind) {
    const bank = await startLocalBank(systemClock, kind);
    onTestFinished(bank.close);
    return bank;
}

test.each(Object.keys(BANK_KINDS))("a bank that %s takes our callback address", async (kind) => {
    const bank = await bankThat(kind);
    await bank.gateway().registerWebhook(WEBHOOK_URL);
    expect(bank.webhook.url).toBe(WEBHOOK_URL);
});

test.each([
    [
        "names its errors, wants JSON and a webhook header",
        { PIX_TOKEN_FORMAT: "form" },
        "400 to the request for a token",
    ],
    ["names its errors, wants JSON and a webhook header", { PIX_EXTRA_HEADERS: "" }, "Requisição recusada"],
    ["wants an application key", { PIX_EXTRA_QUERY: "" }, "401 to the request for a token"],
    ["has no client secret", { PIX_CLIENT_SECRET: "a-secret" }, "invalid_client"],
])("a bank that %s turns down %j, and the error says why", async (kind, wrong, cause) => {
    const bank = await bankThat(kind);
    await expect(bank.gateway(wrong).registerWebhook(WEBHOOK_URL)).rejects.toThrow(cause);
});

test("an application key stays out of errors", async () => {
    const bank = await bankThat("wants an application key");
    bank.misbehave({ call: /cob/, losesAnswer: true });
    const error = await bank
        .gateway()
        .readCharge({ paymentId: randomUUID(), providerRef: null, expiresAt: new Date() })
        .catch((thrown) => inspect(thrown, { depth: 9 }));
    expect(error).toContain("did not answer GET /cob");
    expect(error).not.toContain("the-application-key");
});

test.each([
    ["PIX_TOKEN_FORMAT", "xml", "give form or json"],
    ["PIX_EXTRA_QUERY", "only-the-key", "give name=value"],
    ["PIX_EXTRA_HEADERS", "x-key: value", "give name=value"],
    ["PIX_EXTRA_HEADERS", "x-key=a%0Ab", "give names and values that a header may have"],
])("%s=%s is refused at the start", async (name, value, hint) => {
    const bank = await bankThat("follows the standard");
    expect(() => bank.gateway({ [name]: value })).toThrow(`${name} is not valid: ${hint}`);
});
