import type {
    ActorRole,
    BookingStatus,
    CallOffReason,
    Canceller,
    HistoryKind,
    PaymentMethod,
    PaymentMode,
    PaymentStatus,
    PayoutStatus,
    PostponeReason,
    RefundCause,
    RefundStatus,
    SurplusReason,
} from "../vocabulary";

// A booking's books, as plain data. Instants are milliseconds since 1970, and lists are oldest first.

export interface Actor<Role extends ActorRole = ActorRole> {
    role: Role;
    userId: string | null;
}

export interface ShareRecord {
    id: string;
    /** 0 is the organiser's. It never changes, so a removed share leaves a gap. */
    position: number;
    label: string;
    amountCents: number;
    token: string;
    removedAt: number | null;
}

export interface PaymentRecord {
    id: string;
    /** What it was opened for. Empty for the whole amount, or the rest of a group's. */
    shareIds: string[];
    gateway: string;
    providerRef: string | null;
    pixCode: string | null;
    hostedUrl: string | null;
    method: PaymentMethod;
    installments: number;
    payerName: string | null;
    /** Tells apart the browsers of people who use one link. */
    payerKey: string | null;
    /** Highest on the attempt that was last opened or resumed. */
    turn: number;
    /** What was asked for or, once paid, what came in. */
    amountCents: number;
    /** The part that went toward the booking. */
    countedCents: number;
    surplusReason: SurplusReason | null;
    status: PaymentStatus;
    /** The payer has done their part, and the provider is reviewing it. */
    processing: boolean;
    createdAt: number;
    paidAt: number | null;
    failedAt: number | null;
    /** When to ask the gateway next. Null once it is paid and nothing about it is in doubt. */
    checkAt: number | null;
}

/** The part of a payment's counted cents that went to one share. */
export interface Allocation {
    paymentId: string;
    shareId: string;
    cents: number;
}

export interface RefundRecord {
    id: string;
    paymentId: string;
    /** The share that was removed or became cheaper, for `group_change`. */
    shareId: string | null;
    amountCents: number;
    cause: RefundCause;
    status: RefundStatus;
    providerRef: string | null;
    lastWord: string | null;
    manualReference: string | null;
    createdAt: number;
    /** From this instant the gateway may be making it, so its amount cannot change. */
    sentAt: number | null;
    retryAt: number | null;
    returnedAt: number | null;
}

export interface PayoutRecord {
    amountCents: number;
    status: PayoutStatus;
    dueAt: number;
    paidAt: number | null;
    reference: string | null;
}

/** It holds ids and no names, so erasing a person leaves nothing to scrub here. */
export interface HistoryEntry {
    kind: HistoryKind;
    at: number;
    actorRole: ActorRole;
    actorId: string | null;
    shareId: string | null;
    paymentId: string | null;
    amountCents: number | null;
    date: string | null;
    previousDate: string | null;
    /** Of shares, passengers or installments. */
    count: number | null;
    previousCount: number | null;
}

/** What a decision may change on the booking itself. */
export interface BookingTerms {
    status: BookingStatus;
    paymentMode: PaymentMode;
    installments: number;
    partySize: number;
    date: string;
    startsAt: number;
    endsAt: number;
    /** Set once the gateway has been asked about a lapsed hold, and left it in doubt. */
    checkingUntil: number | null;
    /** When to ask the gateway about a lapsed hold. */
    settleAt: number | null;
    postponedUntil: number | null;
    postponeReason: PostponeReason | null;
    cancelledAt: number | null;
    cancelledBy: Canceller | null;
    cancelReason: CallOffReason | null;
    cancelNote: string | null;
    /** The part of the counted money that cancellation or expiry gave back. */
    refundCents: number | null;
    /** Set while its payout and refunds by hand wait for staff to check the bank's statement. */
    heldAt: number | null;
}

export interface Ledger extends BookingTerms {
    startTime: string;
    holdUntil: number;
    priceCents: number;
    totalCents: number;
    capacity: number;
    vesselWithdrawn: boolean;
    itineraryIsActive: boolean;
    /** In order of position, removed ones included. */
    shares: ShareRecord[];
    payments: PaymentRecord[];
    allocations: Allocation[];
    refunds: RefundRecord[];
    payout: PayoutRecord | null;
    history: HistoryEntry[];
}
