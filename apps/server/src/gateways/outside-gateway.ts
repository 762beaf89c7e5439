import { z } from "zod";
import type { PaymentGateway } from "./payment-gateway";

const TIMEOUT_MS = 15_000;

const Cents = z.int().positive();
const Reference = z.string().min(1).max(200);
const Opened = z.object({
    providerRef: Reference,
    pixCode: z.string().min(1).nullable(),
    hostedUrl: z.url({ protocol: /^https?$/ }).nullable(),
});
const OPENED_BY_METHOD = {
    card: Opened.extend({ hostedUrl: Opened.shape.hostedUrl.unwrap() }),
    pix: Opened.extend({ pixCode: Opened.shape.pixCode.unwrap() }),
};
const Return = z.object({
    providerRef: Reference,
    refundId: z.guid().nullable(),
    amountCents: Cents,
    status: z.enum(["pending", "done"]),
});
const Charge = z.discriminatedUnion("status", [
    z.object({ status: z.enum(["missing", "open", "failed"]) }),
    z.object({ status: z.literal("processing"), submittedAt: z.date().nullable() }),
    z.object({
        status: z.literal("paid"),
        paidAt: z.date(),
        submittedAt: z.date().nullable(),
        paidCents: Cents,
        returns: z.array(Return),
    }),
]);
const Refund = z.object({
    status: z.enum(["pending", "succeeded", "impossible"]),
    providerRef: Reference.nullable(),
    lastWord: z.string(),
});
const Receipts = z.array(z.object({ paymentId: z.guid(), heldCents: z.int() }));
const Subjects = z.array(z.union([z.object({ paymentId: z.string() }), z.object({ providerRef: z.string() })]));

/**
 * Holds an operator's gateway to the interface. A call that hangs, or an answer of the wrong shape such as an amount
 * in reais, becomes an unknown outcome and never reaches the books.
 */
export function heldToInterface(gateway: PaymentGateway, timeoutMs = TIMEOUT_MS): PaymentGateway {
    const { name, methods, movesRealMoney } = gateway;

    async function checked<Answer>(call: string, shape: z.ZodType<Answer>, make: () => unknown): Promise<Answer> {
        let timer: NodeJS.Timeout | undefined;
        const timeout = new Promise((_resolve, reject) => {
            timer = setTimeout(() => reject(new Error("timed out")), timeoutMs);
        });
        try {
            const answer = shape.safeParse(await Promise.race([make(), timeout]));
            if (answer.success) return answer.data;
            const fields = answer.error.issues.map(({ path }) => path.join(".") || "the answer");
            throw new Error(`not valid: ${fields.join(", ")}`);
        } catch (error) {
            // An HTTP client's error carries its request, credentials included, and errors are logged.
            // oxlint-disable-next-line preserve-caught-error
            throw new Error(`${name}.${call}: ${error instanceof Error ? error.message : "failed"}`);
        } finally {
            clearTimeout(timer);
        }
    }

    return {
        name,
        methods,
        movesRealMoney,
        openCharge: (request) =>
            checked<z.infer<typeof Opened>>("openCharge", OPENED_BY_METHOD[request.method], () =>
                gateway.openCharge(request)
            ),
        readCharge: (charge) => checked("readCharge", Charge, () => gateway.readCharge(charge)),
        cancelCharge: (charge) => checked("cancelCharge", Charge, () => gateway.cancelCharge(charge)),
        refund: (request) => checked("refund", Refund, () => gateway.refund(request)),
        resolveCallback: (callback) =>
            checked("resolveCallback", Subjects.nullable(), () => gateway.resolveCallback(callback)),
        ...(gateway.listReceipts && {
            listReceipts: (from, until) => checked("listReceipts", Receipts, () => gateway.listReceipts?.(from, until)),
        }),
    };
}
