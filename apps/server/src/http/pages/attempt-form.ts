import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { FORM_ROUTE, isFormPost } from "./page-scope";

export const StartedAttempt = z.object({ paymentId: z.string(), url: z.string() });

/** A field that a form may send any number of times. */
export function valuesOf(field: unknown): string[] {
    return [field ?? []].flat().map(String);
}

function readAsProgramsSendIt(request: FastifyRequest, _reply: FastifyReply, done: () => void): void {
    if (isFormPost(request)) {
        const typed = request.body as Record<string, unknown>;
        // The form sends its installment picker even while Pix hides it.
        if (typed["method"] === "pix") delete typed["installments"];
        typed["shareIds"] = valuesOf(typed["shareIds"]);
    }
    done();
}

/** For the routes that open an attempt, from a page's form or from a program's JSON. */
export const ATTEMPT_FORM = { ...FORM_ROUTE, preValidation: readAsProgramsSendIt };

export function sendStarted(reply: FastifyReply, attempt: z.infer<typeof StartedAttempt>): FastifyReply {
    return isFormPost(reply.request) ? reply.redirect(attempt.url, 303) : reply.code(201).send(attempt);
}
