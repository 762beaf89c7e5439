import { methodsOfMode, PAYMENT_METHODS, type PaymentMethod, type PaymentMode } from "@boat-rental/core";
import { invalid } from "../../domain/errors";
import type { PaymentGateway } from "../../gateways/payment-gateway";
import type { Context } from "../context";

/** How many calls a background job has open at a gateway. */
export const GATEWAY_CONCURRENCY = 4;

export function availableMethods({ gateways }: Context): PaymentMethod[] {
    return PAYMENT_METHODS.filter((method) => gateways.some((gateway) => gateway.methods.includes(method)));
}

export function gatewayFor({ gateways }: Context, method: PaymentMethod): PaymentGateway {
    const gateway = gateways.find(({ methods }) => methods.includes(method));
    if (!gateway) throw invalid("method", "method_unavailable", `This server takes no ${method} payments.`);
    return gateway;
}

export function gatewayNamed({ gateways }: Context, name: string): PaymentGateway {
    const gateway = gateways.find((candidate) => candidate.name === name);
    if (!gateway) throw new Error(`The gateway "${name}" is not configured`);
    return gateway;
}

/** A date is held only for a booking that could be paid. */
export function requireModeOnOffer(context: Context, mode: PaymentMode): void {
    if (!availableMethods(context).some((method) => methodsOfMode(mode).includes(method))) {
        throw invalid("paymentMode", "method_unavailable", "This server has no payment method for that mode.");
    }
}
