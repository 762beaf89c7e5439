import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inspect } from "node:util";
import { afterAll, describe, expect, test } from "vitest";
import { heldToInterface } from "../gateways/outside-gateway";
import { loadGatewayModule } from "./gateway-module";
import { paymentsFrom } from "./payment-settings";

const folder = mkdtempSync(join(tmpdir(), "boat-modules-"));
afterAll(() => rmSync(folder, { recursive: true }));

let modules = 0;
function moduleOf(source: string) {
    const path = join(folder, `gateway ${modules++}.mjs`);
    writeFileSync(path, source);
    return path;
}

const gatewayWith = (members: string) => `export default (env) => ({
    name: "cards", methods: ["card"], movesRealMoney: true,
    openCharge() {}, readCharge() {}, cancelCharge() {}, refund() {}, resolveCallback() {}, ${members} })`;

describe("GATEWAY_MODULE", () => {
    test("is enough by itself, and reads its own settings", async () => {
        const open = paymentsFrom({ GATEWAY_MODULE: moduleOf(gatewayWith("name: env.OWN_NAME")), OWN_NAME: "mine" });
        expect(await open()).toMatchObject([{ name: "mine", methods: ["card"] }]);
    });

    test("never runs beside the sandbox", () => {
        expect(() => paymentsFrom({ GATEWAY_MODULE: "any.mjs", SANDBOX_PAYMENTS: "true" })).toThrow("cannot be on");
    });

    test.each([
        ["export const gateway = 1", "its default export must be a function"],
        ["export default () => { throw new Error('set OWN_KEY') }", "cannot be loaded: set OWN_KEY"],
        ["export default () => {}", "the gateway must be an object"],
        [gatewayWith("name: 'pix'"), "neither pix nor sandbox"],
        [gatewayWith("methods: ['boleto']"), "methods must list card, pix or both"],
        [gatewayWith("movesRealMoney: false"), "movesRealMoney must be true"],
        [gatewayWith("refund: undefined"), "refund must be a function"],
    ])("names what is wrong with module %#", async (source, problem) => {
        await expect(loadGatewayModule(moduleOf(source), {})).rejects.toThrow(problem);
    });

    test("names a file that is not there", async () => {
        await expect(loadGatewayModule(join(folder, "absent.mjs"), {})).rejects.toThrow(/cannot be loaded.*absent.mjs/);
    });
});

describe("an operator's gateway gives an unknown outcome", () => {
    const paid = { status: "paid", paidAt: new Date(), submittedAt: null, paidCents: 33_334, returns: [] };
    const reading = (readCharge: () => unknown) => heldToInterface({ name: "cards", readCharge }, 20).readCharge({});

    test.each([
        ["answers in reais", async () => ({ ...paid, paidCents: 333.34 }), "not valid: paidCents"],
        ["answers with a time as text", async () => ({ ...paid, paidAt: "2027-03-01" }), "not valid: paidAt"],
        ["answers nothing", () => {}, "not valid: the answer"],
        ["hangs", () => new Promise(() => {}), "timed out"],
    ])("when it %s", async (_name, readCharge, cause) => {
        await expect(reading(readCharge)).rejects.toThrow(`cards.readCharge: ${cause}`);
    });

    test("when it throws, of which only the message is kept", async () => {
        const failure = Object.assign(new Error("503"), { config: { authorization: "Bearer its-key" } });
        const error = await reading(() => Promise.reject(failure)).catch((thrown) => inspect(thrown, { depth: 9 }));
        expect(error).toContain("cards.readCharge: 503");
        expect(error).not.toContain("its-key");
    });

    test("when it opens a card charge with no page to pay on", async () => {
        const openCharge = async () => ({ providerRef: "1", pixCode: null, hostedUrl: null });
        await expect(heldToInterface({ openCharge }).openCharge({ method: "card" })).rejects.toThrow("hostedUrl");
    });
});
