import { sumCents } from "@boat-rental/core";
import type { ChargeState, PaidCharge, RefundState } from "./payment-gateway";

/** The gateway did not answer. It may or may not have the money, or have done what was asked. */
export interface Unknown {
    status: "unknown";
    lastWord: string;
}

export type ChargeAnswer = ChargeState | Unknown;
export type RefundAnswer = RefundState | Unknown;

/** Makes a call to a gateway, and turns its failure into a value that the caller has to deal with. */
export async function orUnknown<Answer>(call: () => Promise<Answer>): Promise<Answer | Unknown> {
    try {
        return await call();
    } catch (error) {
        return { status: "unknown", lastWord: error instanceof Error ? error.message : String(error) };
    }
}

export function returnedCents({ returns }: PaidCharge): number {
    return sumCents(returns.filter((part) => part.status === "done").map((part) => part.amountCents));
}
