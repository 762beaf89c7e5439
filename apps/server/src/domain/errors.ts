import { z } from "zod";

export const ErrorBody = z
    .object({
        code: z.string().describe("Stable. The app translates it."),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional().describe("A stable code for each field at fault."),
        amountCents: z.number().optional().describe("The new amount, when a price or refund changed."),
        percent: z.number().optional().describe("The new percentage, when a refund changed."),
        bookingId: z.string().optional().describe("The caller's own booking, when that is what holds the date."),
        retryAfterSeconds: z.number().optional().describe("How long to wait before trying again."),
    })
    .meta({ id: "ErrorBody" });
export type ErrorBody = z.infer<typeof ErrorBody>;

/** A request that is turned down on purpose. Any other error is a fault, and answers 500. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly body: ErrorBody
    ) {
        super(body.message);
    }
}

export function unauthenticated(code = "no_session", message = "Sign in to continue."): Refusal {
    return new Refusal(401, { code, message });
}

export function forbidden(code: string, message: string): Refusal {
    return new Refusal(403, { code, message });
}

export function notFound(thing: string): Refusal {
    return new Refusal(404, { code: "not_found", message: `There is no such ${thing}.` });
}

export function conflict(code: string, message: string, extra?: Omit<ErrorBody, "code" | "message">): Refusal {
    return new Refusal(409, { code, message, ...extra });
}

/** Nothing was done, and the same request may work in a moment. */
export function busy(): Refusal {
    const message = "The server is busy with this. Try again in a moment.";
    return new Refusal(503, { code: "busy", message, retryAfterSeconds: 2 });
}

export function tooFast(waitMs: number, code = "too_many_requests"): Refusal {
    const retryAfterSeconds = Math.ceil(waitMs / 1000);
    const message = `Too many requests. Try again in ${retryAfterSeconds} seconds.`;
    return new Refusal(429, { code, message, retryAfterSeconds });
}

export function invalid(field: string, code: string, message: string): Refusal {
    return new Refusal(422, { code, message, fields: { [field]: code } });
}
