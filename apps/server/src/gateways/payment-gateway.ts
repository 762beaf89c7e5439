// The package exports these types to operators who write a gateway of their own, so this file imports nothing.

export type GatewayMethod = "card" | "pix";

export interface ChargeRequest {
    /** A UUID, and the idempotency key of every call about this charge. */
    paymentId: string;
    method: GatewayMethod;
    amountCents: number;
    installments: number;
    description: string;
    /** Our deadline. The charge must take no payment from then on. */
    expiresAt: Date;
    /** Where a page hosted by the gateway sends the payer afterwards. */
    returnUrl: string;
}

export interface OpenedCharge {
    /** The provider's own id. It is stored, and comes back in every later call. */
    providerRef: string;
    /** The copy-and-paste code of a Pix charge. */
    pixCode: string | null;
    /** The gateway's own page for this charge, if it has one. Cards always do. */
    hostedUrl: string | null;
}

/** All that we know of a charge, so that a gateway need store nothing. */
export interface ChargeKey {
    paymentId: string;
    /** Null when the answer to `openCharge` was lost. */
    providerRef: string | null;
    /** As it was given to `openCharge`. */
    expiresAt: Date;
}

/** Money on its way back to the payer, or already there. A return that failed is not listed. */
export interface ChargeReturn {
    /** Never changes, and no other return of the charge has it. */
    providerRef: string;
    /** The id that we gave to `refund`. Null for the provider's own doing, such as a chargeback. */
    refundId: string | null;
    amountCents: number;
    status: "pending" | "done";
}

export interface PaidCharge {
    status: "paid";
    /** By our clock: a gateway corrects a provider's clock that it knows to differ. */
    paidAt: Date;
    /** When the payer did their part, if a review came between that and `paidAt`. */
    submittedAt: Date | null;
    /** All that came in, whatever went back since. */
    paidCents: number;
    returns: ChargeReturn[];
}

/** The payer has done their part, and the provider is reviewing it. */
export interface ProcessingCharge {
    status: "processing";
    /** Null when the provider does not say. */
    submittedAt: Date | null;
}

export interface UnpaidCharge {
    /** `open` awaits the payer. `failed` covers declined, cancelled and expired. */
    status: "missing" | "open" | "failed";
}

export type ChargeState = PaidCharge | ProcessingCharge | UnpaidCharge;

export interface RefundRequest {
    charge: ChargeKey;
    /** A UUID, and the idempotency key. */
    refundId: string;
    /** The provider's id for this refund, once an earlier answer has given one. */
    providerRef: string | null;
    amountCents: number;
}

export interface RefundState {
    /** `impossible` is final: what the charge's returns do not show under this refund has to go back by hand. */
    status: "pending" | "succeeded" | "impossible";
    providerRef: string | null;
    /** The provider's status or reason, for staff to read. It must hold no secret and no personal data. */
    lastWord: string;
}

export interface Receipt {
    paymentId: string;
    /** What came in, less what went back or is on its way back. */
    heldCents: number;
}

export interface GatewayCallback {
    headers: Record<string, string | string[] | undefined>;
    /** The exact text, as a signature needs it. */
    body: string;
}

/** A charge that a callback is about, by our id or by the provider's. */
export type CallbackSubject = { paymentId: string } | { providerRef: string };

/**
 * An outside party that moves money. Every call is safe to repeat. It rejects when the outcome is unknown, with a
 * message that staff may read. No call may be made inside a database transaction.
 */
export interface PaymentGateway {
    /** Stored with each payment. Callbacks arrive at `/callbacks/<name>` or one path segment below it. */
    readonly name: string;
    readonly methods: readonly GatewayMethod[];
    readonly movesRealMoney: boolean;
    openCharge(request: ChargeRequest): Promise<OpenedCharge>;
    readCharge(charge: ChargeKey): Promise<ChargeState>;
    /** Stops an open charge from being paid. Answers with the resulting state, which may be `paid` or `processing`. */
    cancelCharge(charge: ChargeKey): Promise<ChargeState>;
    /** Starts the refund or, when it was started before, reports how it is going. */
    refund(request: RefundRequest): Promise<RefundState>;
    /** What a callback is about, or null when it is not the gateway's. A hint: only a read is believed. */
    resolveCallback(callback: GatewayCallback): Promise<CallbackSubject[] | null>;
    /** The charges paid in a period. With it, the audit finds money whose booking was lost in a restore. */
    listReceipts?(from: Date, until: Date): Promise<Receipt[]>;
}

/** The default export of the module that `GATEWAY_MODULE` names. It reads its own settings, and throws on a bad one. */
export type GatewayFactory = (env: Record<string, string | undefined>) => PaymentGateway | Promise<PaymentGateway>;
