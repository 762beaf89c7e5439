import type {
    ActorRole,
    BookingStatus,
    CallOffReason,
    Canceller,
    HistoryKind,
    Inclusions,
    PaymentMethod,
    PaymentMode,
    PaymentStatus,
    PayoutStatus,
    PostponeReason,
    RefundCause,
    RefundStatus,
    SurplusReason,
} from "@boat-rental/core";
import type { Generated, GeneratedAlways } from "kysely";

export interface BookingsTable {
    id: Generated<string>;
    renterId: string;
    vesselId: string;
    itineraryId: string;
    marinaId: string;
    itineraryTitle: string;
    date: string;
    startTime: string;
    startsAt: Date;
    endsAt: Date;
    partySize: number;
    priceCents: number;
    feeCents: number;
    totalCents: number;
    paymentMode: PaymentMode;
    installments: number;
    status: BookingStatus;
    holdUntil: Date;
    payToken: string;
    groupToken: string | null;
    idempotencyKey: string | null;
    createdAt: Date;
    cancelledAt: Date | null;
    cancelledBy: Canceller | null;
    cancelReason: CallOffReason | null;
    cancelNote: string | null;
    refundCents: number | null;
    code: Generated<string>;
    inclusions: Generated<Inclusions>;
    checkingUntil: Date | null;
    settleAt: Date | null;
    heldAt: Date | null;
    postponedUntil: Date | null;
    postponeReason: PostponeReason | null;
    rebookedAs: string | null;
}

export interface TakenDatesTable {
    vesselId: string;
    date: string;
    bookingId: string | null;
    holdUntil: Date | null;
}

export interface BookingChangesTable {
    id: Generated<string>;
    bookingId: string;
    oldDate: string;
    newDate: string;
    at: Date;
}

export interface SharesTable {
    id: Generated<string>;
    bookingId: string;
    position: number;
    label: string;
    amountCents: number;
    token: string;
    removedAt: Date | null;
}

export interface PaymentsTable {
    id: Generated<string>;
    serial: GeneratedAlways<number>;
    bookingId: string;
    shareIds: Generated<string[]>;
    gateway: string;
    providerRef: string | null;
    pixCode: string | null;
    hostedUrl: string | null;
    method: PaymentMethod;
    installments: number;
    payerName: string | null;
    payerKey: string | null;
    turn: Generated<number>;
    amountCents: number;
    countedCents: Generated<number>;
    surplusReason: SurplusReason | null;
    status: PaymentStatus;
    processing: Generated<boolean>;
    createdAt: Date;
    paidAt: Date | null;
    failedAt: Date | null;
    checkAt: Date | null;
}

export interface AllocationsTable {
    bookingId: string;
    paymentId: string;
    shareId: string;
    serial: GeneratedAlways<number>;
    cents: number;
}

export interface RefundsTable {
    id: Generated<string>;
    serial: GeneratedAlways<number>;
    bookingId: string;
    paymentId: string;
    shareId: string | null;
    amountCents: number;
    cause: RefundCause;
    status: RefundStatus;
    tries: Generated<number>;
    retryAt: Date | null;
    sentAt: Date | null;
    providerRef: string | null;
    lastWord: string | null;
    manualReference: string | null;
    createdAt: Date;
    returnedAt: Date | null;
}

export interface PayoutsTable {
    bookingId: string;
    ownerId: string;
    amountCents: number;
    status: PayoutStatus;
    dueAt: Date;
    paidAt: Date | null;
    reference: string | null;
}

export interface BookingActivityTable {
    bookingId: string;
    id: Generated<number>;
    kind: HistoryKind;
    at: Date;
    actorRole: ActorRole;
    actorId: string | null;
    shareId: string | null;
    paymentId: string | null;
    amountCents: number | null;
    date: string | null;
    previousDate: string | null;
    count: number | null;
    previousCount: number | null;
}

export interface BookingTables {
    bookings: BookingsTable;
    takenDates: TakenDatesTable;
    bookingChanges: BookingChangesTable;
    shares: SharesTable;
    payments: PaymentsTable;
    allocations: AllocationsTable;
    refunds: RefundsTable;
    payouts: PayoutsTable;
    bookingActivity: BookingActivityTable;
}
