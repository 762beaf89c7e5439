// Checks the Pix gateway against the Central Bank's OpenAPI file: our requests must fit it, and its examples must be read.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { test } from "node:test";
import { StoppableClock } from "../apps/server/src/demo/stoppable-clock";
import type { ChargeKey } from "../apps/server/src/gateways/payment-gateway";
import { BankError } from "../apps/server/src/gateways/pix/bank-client";
import { toBankId } from "../apps/server/src/gateways/pix/messages";
import type { PixGateway } from "../apps/server/src/gateways/pix/pix-gateway";
import { startLocalBank, type LocalBank } from "../apps/server/src/testing/local-bank";
import { problem } from "../apps/server/src/testing/local-bank-ledger";
import { Description } from "./pix-standard/description";

const file = resolve(process.env["INIT_CWD"] ?? "", process.argv[2] ?? "");
if (!process.argv[2] || !existsSync(file)) {
    console.error("Give the path of the Central Bank's OpenAPI file: npm run test:pix-standard -- FILE");
    process.exit(1);
}
const standard = new Description(file);

/** When the charges in the file's examples were made. */
const EXAMPLE_TIME = Date.parse("2020-09-09T20:15:00.358Z");
const WEBHOOK_URL = "https://boats.example/callbacks/pix";
const clock = new StoppableClock();
clock.stopAt(EXAMPLE_TIME);

interface Example {
    status?: string;
    location?: string;
    pix?: { valor: string; txid: string }[];
}

function keyOf(paymentId: string): ChargeKey {
    return { paymentId, providerRef: null, expiresAt: new Date(EXAMPLE_TIME + 1_800_000) };
}

function open(gateway: PixGateway, paymentId: string, amountCents = 55_000_000): Promise<{ pixCode: string | null }> {
    const expiresAt = new Date(EXAMPLE_TIME + 1_800_000);
    const description = "Maré Mansa ⛵ ".repeat(20);
    return gateway.openCharge({
        paymentId,
        method: "pix",
        amountCents,
        installments: 1,
        description,
        expiresAt,
        returnUrl: "",
    });
}

async function payAndRefund(bank: LocalBank, paymentId: string): Promise<string> {
    const gateway = bank.gateway();
    await open(gateway, paymentId);
    bank.pay(paymentId);
    const refund = { refundId: randomUUID(), providerRef: null, amountCents: 1 };
    return (await gateway.refund({ ...refund, charge: keyOf(paymentId) })).status;
}

/** The bank is asked about a refund only when it refuses to start it. */
function refundAfterRefusal(bank: LocalBank, paymentId: string): Promise<string> {
    bank.misbehave({ call: /^PUT \/pix/, answer: problem(400, "PixDevolucaoInvalida") });
    return payAndRefund(bank, paymentId);
}

async function openAndCancel(bank: LocalBank, paymentId: string): Promise<string> {
    await open(bank.gateway(), paymentId, 5);
    return (await bank.gateway().cancelCharge(keyOf(paymentId))).status;
}

function stateIn({ pix: [transfer] = [] }: Example): object {
    return transfer ? { status: "paid", paidCents: Math.round(Number(transfer.valor) * 100) } : { status: "open" };
}

async function read(bank: LocalBank, paymentId: string): Promise<object> {
    const charge = await bank.gateway().readCharge(keyOf(paymentId));
    return { status: charge.status, ...(charge.status === "paid" && { paidCents: charge.paidCents }) };
}

interface Call {
    /** Leads the gateway to make the call, and answers with what it concluded. */
    make(bank: LocalBank, paymentId: string): Promise<unknown>;
    /** What it must conclude from a successful example. */
    reads(example: Example): unknown;
    /** What it must conclude from the errors that are an answer. Every other error must reject. */
    survives?: Record<number, unknown>;
}

const refundStateIn = ({ status }: Example): string => (status === "NAO_REALIZADO" ? "impossible" : "pending");
const CALLS: Record<string, Call> = {
    "PUT /cob/:txid": {
        make: async (bank, id) => (await open(bank.gateway(), id)).pixCode?.match(/pix\.example\.com\/qr\/\w{32}/)?.[0],
        reads: ({ location }) => location,
    },
    "GET /cob/:txid": {
        make: read,
        reads: stateIn,
        survives: { 404: { status: "missing" } },
    },
    // The gateway believes only the read that follows, and a replaced answer leaves the charge active.
    "PATCH /cob/:txid": { make: openAndCancel, reads: () => "open", survives: { 400: "open" } },
    "PUT /pix/:e2eid/devolucao/:id": { make: payAndRefund, reads: refundStateIn },
    "GET /pix/:e2eid/devolucao/:id": { make: refundAfterRefusal, reads: refundStateIn },
    "GET /pix": {
        make: async (bank) =>
            (await bank.gateway().listReceipts(new Date(0), new Date(EXAMPLE_TIME))).map(({ paymentId }) =>
                toBankId(paymentId)
            ),
        reads: ({ pix = [] }) => [...new Set(pix.map(({ txid }) => txid))],
    },
    "PUT /webhook/:chave": { make: (bank) => bank.gateway().registerWebhook(WEBHOOK_URL), reads: () => undefined },
};

function withBank(run: (bank: LocalBank) => Promise<void>): () => Promise<void> {
    return async () => {
        const bank = await startLocalBank(clock);
        await run(bank).finally(bank.close);
    };
}

function expectBankError(error: unknown): void {
    assert.ok(error instanceof BankError, String(error));
}

async function checkTraffic(bank: LocalBank): Promise<void> {
    for (const { make } of Object.values(CALLS)) await make(bank, randomUUID()).catch(expectBankError);
    const scopes = bank.traffic[0]?.body?.scope.split(" ") ?? [];
    const exchanges = bank.traffic.filter(({ route }) => route !== "/token");
    assert.deepEqual(new Set(exchanges.map(({ method, route }) => `${method} ${route}`)), new Set(Object.keys(CALLS)));

    for (const { method, route, params, body, answer } of exchanges) {
        const operation = standard.operation(method, route);
        const documented = operation.answers.get(answer.status);
        const misfits = [
            ...Object.entries(params).map(([name, value]) => standard.misfit(operation.pathSchemas[name], value)),
            standard.misfit(operation.bodySchema, body),
            ...operation.scopes.map((scope) => (scopes.includes(scope) ? null : `the token lacks ${scope}`)),
            documented ? standard.misfit(documented.schema, answer.body) : `${answer.status} is not documented`,
        ];
        assert.deepEqual(misfits.filter(Boolean), [], `${method} ${route}`);
    }
}

test("every request of the gateway, and every answer of the local bank, fits the standard", withBank(checkTraffic));

for (const [name, { make, reads, survives = {} }] of Object.entries(CALLS)) {
    const [method = "", route = ""] = name.split(" ");
    for (const [status, { examples }] of standard.operation(method, route).answers) {
        for (const [index, body] of examples.entries()) {
            async function feedExample(bank: LocalBank): Promise<void> {
                bank.misbehave({ call: new RegExp(`^${name}$`), answer: { status, body } });
                const concluded = make(bank, randomUUID());
                if (status < 300) assert.deepEqual(await concluded, reads(body));
                else if (status in survives) assert.deepEqual(await concluded, survives[status]);
                else await assert.rejects(concluded, BankError);
            }
            test(`${name}: example ${index + 1} of answer ${status}`, withBank(feedExample));
        }
    }
}

async function feedCallback(bank: LocalBank): Promise<void> {
    const pix = standard.callbackExamples();
    const subjects = await bank.gateway().resolveCallback({ headers: {}, body: JSON.stringify({ pix }) });
    assert.notEqual(pix.length, 0);
    assert.deepEqual(
        subjects?.map((subject) => "paymentId" in subject && toBankId(subject.paymentId)),
        pix.map(({ txid }) => txid)
    );
}

test("the example callback yields its charges", withBank(feedCallback));
