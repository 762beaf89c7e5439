import { tooFast } from "../../domain/errors";
import type { Context } from "../context";
import { countHit } from "../operations/rate-counters";

export interface Allowance {
    max: number;
    windowMs: number;
    /** The refusal's code, where it has one of its own. */
    code?: string;
}

/** Counts one use against `key`, from whatever address it comes, and refuses with the true wait once they are spent. */
export async function spendAllowance(context: Context, key: string, { max, windowMs, code }: Allowance): Promise<void> {
    const { hits, resetsInMs } = await countHit(context, key, windowMs);
    if (hits > max) throw tooFast(resetsInMs, code);
}
