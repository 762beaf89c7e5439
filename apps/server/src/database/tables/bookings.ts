import type {
    ActivityKind,
    BookingStatus,
    CallOffReason,
    Canceller,
    PaymentMethod,
    PaymentMode,
    PaymentStatus,
    PayoutStatus,
    RefundCause,
    RefundStatus,
} from "@boat-rental/core";
import type { Generated } from "kysely";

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
    refundCents: number | null;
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
}

export interface PaymentsTable {
    id: Generated<string>;
    bookingId: string;
    shareId: string | null;
    gateway: string;
    providerRef: string | null;
    pixCode: string | null;
    hostedUrl: string | null;
    method: PaymentMethod;
    installments: number;
    payerName: string | null;
    amountCents: number;
    countedCents: Generated<number>;
    status: PaymentStatus;
    processing: Generated<boolean>;
    createdAt: Date;
    paidAt: Date | null;
    failedAt: Date | null;
    checkAt: Date | null;
}

export interface RefundsTable {
    id: Generated<string>;
    bookingId: string;
    paymentId: string;
    amountCents: number;
    cause: RefundCause;
    status: RefundStatus;
    tries: Generated<number>;
    retryAt: Date | null;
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
    kind: ActivityKind;
    at: Date;
    shareId: string | null;
    amountCents: number | null;
    date: string | null;
}

export interface BookingTables {
    bookings: BookingsTable;
    takenDates: TakenDatesTable;
    bookingChanges: BookingChangesTable;
    shares: SharesTable;
    payments: PaymentsTable;
    refunds: RefundsTable;
    payouts: PayoutsTable;
    bookingActivity: BookingActivityTable;
}
