import { z } from "zod";
import type { Context } from "../../application/context";
import { startAttempt } from "../../application/payments/attempts";
import { AttemptRequest } from "../../domain/booking-requests";
import type { App } from "../router";

export function paymentPages(app: App, context: Context): void {
    app.post(
        "/pay/:token/attempts",
        {
            config: { access: "public" },
            schema: {
                operationId: "startAttempt",
                summary: "Open or resume a payment attempt",
                params: z.object({ token: z.string().regex(/^[\w-]{22}$/) }),
                body: AttemptRequest,
                response: { 201: z.object({ paymentId: z.string(), url: z.string() }) },
            },
        },
        async ({ params, body }, reply) => reply.code(201).send(await startAttempt(context, params.token, body))
    );
}
