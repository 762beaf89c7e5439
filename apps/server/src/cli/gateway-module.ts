import { pathToFileURL } from "node:url";
import { PAYMENT_METHODS } from "@boat-rental/core";
import { z } from "zod";
import { heldToInterface } from "../gateways/outside-gateway";
import type { GatewayFactory, PaymentGateway } from "../gateways/payment-gateway";
import { failsWith, OperatorError } from "./operator-error";

const NAME_HINT = "must be up to 40 lower-case letters, digits or dashes, and neither pix nor sandbox";
const METHODS_HINT = "must list card, pix or both";
const Call = z.custom((value) => typeof value === "function", "must be a function");
const Gateway = z.object(
    {
        name: z.string(NAME_HINT).regex(/^(?!(pix|sandbox)$)[a-z\d-]{1,40}$/, NAME_HINT),
        methods: z.array(z.enum(PAYMENT_METHODS, METHODS_HINT), METHODS_HINT).min(1, METHODS_HINT),
        movesRealMoney: z.literal(true, "must be true, since test money never runs beside real money"),
        openCharge: Call,
        readCharge: Call,
        cancelCharge: Call,
        refund: Call,
        resolveCallback: Call,
        listReceipts: Call.optional(),
    },
    "must be an object"
);

async function makeGateway(path: string, env: NodeJS.ProcessEnv): Promise<PaymentGateway> {
    const { default: factory }: { default?: GatewayFactory } = await import(pathToFileURL(path).href);
    if (typeof factory !== "function") throw new Error("its default export must be a function that makes the gateway");
    return factory(env);
}

/** Loads the operator's own gateway from a file. */
export async function loadGatewayModule(path: string, env: NodeJS.ProcessEnv): Promise<PaymentGateway> {
    const gateway = await makeGateway(path, env).catch(failsWith("GATEWAY_MODULE cannot be loaded"));
    const problems = (Gateway.safeParse(gateway).error?.issues ?? []).map(
        ({ path: [member], message }) => `GATEWAY_MODULE is not valid: ${String(member ?? "the gateway")} ${message}`
    );
    if (problems.length > 0) throw new OperatorError(problems.join("\n"));
    return heldToInterface(gateway);
}
