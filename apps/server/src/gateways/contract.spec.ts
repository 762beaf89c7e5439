import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { StoppableClock } from "../demo/stoppable-clock";
import createAcquirerGateway from "../testing/acquirer-module.mts";
import { startLocalAcquirer } from "../testing/local-acquirer";
import { BANK_KINDS, type BankKind } from "../testing/local-bank-habits";
import { startLocalBank } from "../testing/local-bank";
import { START, startTestServer } from "../testing/test-server";
import { returnedCents } from "./answers";
import { heldToInterface } from "./outside-gateway";
import type { GatewayCallback, PaymentGateway } from "./payment-gateway";
import { SandboxGateway } from "./sandbox/sandbox-gateway";

/** A gateway, and the levers that only its provider or a payer has. */
interface Rig {
    gateway: PaymentGateway;
    /** Pays an open charge, and answers with the callback that the provider sends about it. */
    pay(paymentId: string): Promise<GatewayCallback>;
    /** Lets the refunds under way succeed. */
    endRefunds(paymentId: string): unknown;
    /** The provider returns R$ 100 by itself. */
    reverse(paymentId: string): unknown;
    close(): Promise<void>;
}

async function sandboxRig(clock: StoppableClock): Promise<Rig> {
    const { db, url, close } = await startTestServer();
    const sent: GatewayCallback[] = [];
    const gateway = new SandboxGateway({ db, clock, publicUrl: url, deliver: async (callback) => sent.push(callback) });
    const pay = (paymentId: string) => gateway.settle(paymentId, "succeeded").then(() => sent.at(-1));
    return { gateway, pay, endRefunds: () => {}, reverse: (paymentId) => gateway.reverse(paymentId, 10_000), close };
}

async function pixRig(clock: StoppableClock, kind: BankKind): Promise<Rig> {
    const bank = await startLocalBank(clock, kind);
    async function pay(paymentId: string) {
        bank.takeCallback();
        bank.pay(paymentId);
        return bank.takeCallback();
    }
    return {
        gateway: bank.gateway(),
        pay,
        endRefunds: () => bank.endRefunds(),
        reverse: (paymentId) => bank.returnByItself(paymentId, "100.00"),
        close: bank.close,
    };
}

async function acquirerRig(clock: StoppableClock): Promise<Rig> {
    const { settings, pay, settleCredits, saleFor, chargeBack, close } = await startLocalAcquirer(clock);
    return {
        gateway: heldToInterface(await createAcquirerGateway(settings)),
        pay: async (paymentId) => pay(paymentId),
        endRefunds: (paymentId) => saleFor(paymentId) && settleCredits(paymentId),
        reverse: (paymentId) => chargeBack(paymentId, 10_000),
        close,
    };
}

const RIGS = [
    { name: "the sandbox", method: "card", refundDays: null, start: sandboxRig },
    { name: "the sandbox", method: "pix", refundDays: 90, start: sandboxRig },
    { name: "an operator's acquirer", method: "card", refundDays: null, start: acquirerRig },
    ...Object.keys(BANK_KINDS).map((kind) => ({
        name: `a bank that ${kind}`,
        method: "pix",
        refundDays: 90,
        start: (clock: StoppableClock) => pixRig(clock, kind),
    })),
];

describe.each(RIGS)("$name, paying by $method", ({ method, refundDays, start }) => {
    const clock = new StoppableClock();
    const expiresAt = new Date(START + 30 * MINUTE_MS);
    let rig: Rig;
    let gateway: PaymentGateway;
    let paymentId: string;
    let providerRef: string | null;

    beforeAll(async () => {
        rig = await start(clock);
        gateway = rig.gateway;
    });
    afterAll(() => rig.close());
    beforeEach(() => {
        clock.stopAt(START);
        paymentId = randomUUID();
        providerRef = null;
    });

    const key = () => ({ paymentId, providerRef, expiresAt });
    const refund = async (amountCents: number, refundId: string) =>
        (await gateway.refund({ charge: key(), refundId, providerRef: null, amountCents })).status;
    const open = () =>
        gateway.openCharge({
            paymentId,
            method,
            amountCents: 33_304,
            installments: 1,
            description: "A Bordo: Maré Mansa",
            expiresAt,
            returnUrl: "https://boats.example/back",
        });
    async function openAndPay() {
        ({ providerRef } = await open());
        return rig.pay(paymentId);
    }
    const paid = () => ({ status: "paid", paidAt: new Date(START), submittedAt: null, paidCents: 33_304, returns: [] });
    const refundedCents = async () => returnedCents(await gateway.readCharge(key()));

    async function refundToItsEnd(amountCents: number, refundId = randomUUID()) {
        await refund(amountCents, refundId);
        rig.endRefunds(paymentId);
        return refund(amountCents, refundId);
    }

    test("an opened charge waits for the payer, and gives them a way to pay", async () => {
        const opened = await open();
        expect(gateway.methods).toContain(method);
        expect(opened.providerRef).toMatch(/\w/);
        expect(method === "pix" ? opened.pixCode : opened.hostedUrl).toMatch(/\w/);
        expect(await gateway.readCharge(key())).toEqual({ status: "open" });
    });

    test("opening again, at once, later or after payment, gives the same charge", async () => {
        const [first, second] = await Promise.all([open(), open()]);
        expect(second).toEqual(first);
        await rig.pay(paymentId);
        expect(await open()).toEqual(first);
        expect(await gateway.readCharge(key())).toEqual(paid());
    });

    test("a charge lasts exactly as long as the hold, however late it is opened again", async () => {
        await open();
        clock.stopAt(START + 20 * MINUTE_MS);
        await open();
        clock.stopAt(expiresAt.getTime() - 1000);
        expect(await gateway.readCharge(key())).toEqual({ status: "open" });
        clock.stopAt(expiresAt.getTime());
        expect(await gateway.readCharge(key())).toEqual({ status: "failed" });
    });

    test("a paid charge keeps its amount and time, also after it would have expired", async () => {
        await openAndPay();
        clock.stopAt(START + DAY_MS);
        expect(await gateway.readCharge(key())).toEqual(paid());
    });

    test("a payment in the last second is dated before our deadline", async () => {
        await open();
        const lastSecond = new Date(expiresAt.getTime() - 1000);
        clock.stopAt(lastSecond.getTime());
        await rig.pay(paymentId);
        clock.stopAt(START + DAY_MS);
        expect(await gateway.readCharge(key())).toMatchObject({ paidAt: lastSecond });
    });

    test("a charge that was never opened is missing, and cancelling it is harmless", async () => {
        expect(await gateway.readCharge(key())).toEqual({ status: "missing" });
        expect(await gateway.cancelCharge(key())).toEqual({ status: "missing" });
    });

    test("cancelling closes an open charge for good, however often it is asked", async () => {
        await open();
        const states = await Promise.all([gateway.cancelCharge(key()), gateway.cancelCharge(key())]);
        await open();
        states.push(await gateway.cancelCharge(key()), await gateway.readCharge(key()));
        expect(states.map(({ status }) => status)).toEqual(["failed", "failed", "failed", "failed"]);
    });

    test("cancelling a paid charge reports the money", async () => {
        await openAndPay();
        expect(await gateway.cancelCharge(key())).toEqual(paid());
    });

    test("a callback names its payment, and anything else is not a callback", async () => {
        const subjects = await gateway.resolveCallback(await openAndPay());
        expect([[{ paymentId }], [{ providerRef }]]).toContainEqual(subjects);
        for (const body of ["", "null", "[]", "<html>", '{"pix":7}']) {
            expect(await gateway.resolveCallback({ headers: {}, body })).toBeNull();
        }
    });

    test("a refund that is asked for many times at once is made once", async () => {
        await openAndPay();
        const refundId = randomUUID();
        const states = await Promise.all([1, 2, 3].map(() => refund(16_652, refundId)));
        expect(states).not.toContain("impossible");
        expect(await refundToItsEnd(16_652, refundId)).toBe("succeeded");
        expect(await refundedCents()).toBe(16_652);
    });

    test("partial refunds add up to the whole, and not a cent more", async () => {
        await openAndPay();
        expect(await refundToItsEnd(33_299)).toBe("succeeded");
        expect(await refundToItsEnd(5)).toBe("succeeded");
        expect(await refundToItsEnd(1)).toBe("impossible");
        expect(await refundedCents()).toBe(33_304);
    });

    test("a charge tells our refunds from what the provider returned by itself, and both use up its money", async () => {
        await openAndPay();
        await rig.reverse(paymentId);
        const refundId = randomUUID();
        await refundToItsEnd(23_000, refundId);
        const { returns } = await gateway.readCharge(key());
        expect(returns).toMatchObject([
            { refundId: null, amountCents: 10_000, status: "done" },
            { refundId, amountCents: 23_000, status: "done" },
        ]);
        expect(new Set(returns.map((part) => part.providerRef)).size).toBe(2);
        expect(await refundToItsEnd(305)).toBe("impossible");
        expect((await gateway.readCharge(key())).returns).toEqual(returns);
    });

    test("a period's receipts are its paid charges, less what went back", async () => {
        await openAndPay();
        await rig.reverse(paymentId);
        const receiptsOfDay = (day: number) =>
            gateway.listReceipts(new Date(START + (day - 0.5) * DAY_MS), new Date(START + (day + 0.5) * DAY_MS));
        expect(await receiptsOfDay(0)).toContainEqual({ paymentId, heldCents: 23_304 });
        expect(await receiptsOfDay(1)).toEqual([]);
    });

    test("an unpaid or missing charge cannot be refunded", async () => {
        expect(await refundToItsEnd(100)).toBe("impossible");
        await open();
        expect(await refundToItsEnd(100)).toBe("impossible");
    });

    test("past the provider's window a new refund is impossible, and an earlier one still reads as made", async () => {
        await openAndPay();
        const earlier = randomUUID();
        await refundToItsEnd(100, earlier);
        clock.stopAt(START + ((refundDays ?? 365) + 1) * DAY_MS);
        expect(await refundToItsEnd(100)).toBe(refundDays === null ? "succeeded" : "impossible");
        expect(await refundToItsEnd(100, earlier)).toBe("succeeded");
    });
});
