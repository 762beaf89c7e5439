import type { PaymentMethod } from "@boat-rental/core";

export interface ChargeRequest {
    /** A UUID, and the idempotency key of every call about this charge. */
    paymentId: string;
    method: PaymentMethod;
    amountCents: number;
    installments: number;
    description: string;
    expiresAt: Date;
    /** Where a page hosted by the gateway sends the payer afterwards. */
    returnUrl: string;
}

export interface OpenedCharge {
    providerRef: string;
    /** The copy-and-paste code of a Pix charge. */
    pixCode: string | null;
    /** The gateway's own page for this charge, if it has one. Cards always do. */
    hostedUrl: string | null;
}

export type ChargeState =
    /** `open` awaits the payer, `processing` awaits the provider, `failed` covers declined, cancelled and expired. */
    | { status: "missing" | "open" | "processing" | "failed" }
    | { status: "paid"; paidAt: Date; paidCents: number; refundedCents: number };

export interface RefundRequest {
    /** A UUID, and the idempotency key. */
    refundId: string;
    paymentId: string;
    amountCents: number;
}

/** `impossible` is final: the money has to go back by hand. */
export type RefundState = "pending" | "succeeded" | "impossible";

export interface GatewayCallback {
    headers: Record<string, string | string[] | undefined>;
    body: string;
}

/**
 * An outside party that moves money. Every call is safe to repeat, and rejects when the outcome is unknown.
 * No call may be made inside a database transaction.
 */
export interface PaymentGateway {
    /** Stored with each payment. Callbacks arrive at `/callbacks/<name>` or one path segment below it. */
    readonly name: string;
    readonly methods: readonly PaymentMethod[];
    readonly movesRealMoney: boolean;
    openCharge(request: ChargeRequest): Promise<OpenedCharge>;
    readCharge(paymentId: string): Promise<ChargeState>;
    /** Stops an open charge from being paid. Answers with the resulting state, which may be `paid`. */
    cancelCharge(paymentId: string): Promise<ChargeState>;
    /** Starts the refund or, when it was started before, reports how it is going. */
    refund(request: RefundRequest): Promise<RefundState>;
    /** The payments a callback is about, or null when it is not the gateway's. A hint: only a read is believed. */
    paymentIdsInCallback(callback: GatewayCallback): string[] | null;
}
