import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { notFound, Refusal } from "../domain/errors";

function fieldCode(issue: z.core.$ZodIssue): string {
    switch (issue.code) {
        case "custom":
            return issue.message;
        case "too_big":
            return issue.origin === "string" ? "too_long" : "too_large";
        case "too_small":
            if (issue.origin !== "string") return "too_small";
            return issue.minimum === 1 ? "required" : "too_short";
        default:
            return issue.message.endsWith("received undefined") ? "required" : "invalid";
    }
}

const EXPECTED_FORMS = new Map([
    ["invalid_date", "expected a date that exists, as YYYY-MM-DD"],
    ["invalid_time", "expected a time as HH:mm"],
]);

function describe({ code, message }: z.core.$ZodIssue): string {
    return code === "custom" ? (EXPECTED_FORMS.get(message) ?? message.replaceAll("_", " ")) : message;
}

function invalidInput({ issues }: z.ZodError): Refusal {
    const named = issues.map((issue) => ({ field: issue.path.join(".") || "body", issue }));
    return new Refusal(422, {
        code: "invalid_input",
        message: named
            .slice(0, 5)
            .map(({ field, issue }) => `${field}: ${describe(issue)}`)
            .join("; "),
        // Reversed, so that a field's first issue is the one that stays.
        fields: Object.fromEntries(named.map(({ field, issue }) => [field, fieldCode(issue)]).reverse()),
    });
}

const CODES_BY_STATUS: Record<number, string> = {
    404: "not_found",
    413: "too_large",
    415: "unsupported_type",
    429: "too_many_requests",
};

/** What to tell the caller about any error. A fault's own message stays in the log. */
export function refusalFor(error: FastifyError | Error, request: FastifyRequest): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof z.ZodError && "validationContext" in error) {
        return error.validationContext === "params" ? notFound("page") : invalidInput(error);
    }
    const status = "statusCode" in error ? (error.statusCode ?? 500) : 500;
    if (status < 500) {
        return new Refusal(status === 400 ? 422 : status, {
            code: CODES_BY_STATUS[status] ?? "invalid_input",
            message: error.message,
        });
    }
    request.log.error({ err: error }, "request failed");
    return new Refusal(500, { code: "server_error", message: "Something went wrong on our side. Try again." });
}

export function replyWithError(
    error: FastifyError | Error,
    request: FastifyRequest,
    reply: FastifyReply
): FastifyReply {
    const { status, body } = refusalFor(error, request);
    if (body.retryAfterSeconds) reply.header("retry-after", body.retryAfterSeconds);
    return reply.code(status).type("application/json").send(body);
}
