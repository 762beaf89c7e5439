import {
    CALL_OFF_REASONS,
    MAX_INSTALLMENTS,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SHARES,
    MIN_SHARES,
    PAYMENT_METHODS,
    PAYMENT_MODES,
    TRIP_TABS,
} from "@boat-rental/core";
import { z } from "zod";
import { CalendarDate, Cents, ClockTime, Id, textLine } from "./fields";
import { Cursor } from "./paging";

export const BookingOrder = z.object({
    vesselId: Id,
    itineraryId: Id,
    date: CalendarDate,
    startTime: ClockTime,
    partySize: z.int().min(1),
    paymentMode: z.enum(PAYMENT_MODES),
    installments: z.int().min(1).max(MAX_INSTALLMENTS).nullish(),
    expectedTotalCents: Cents.nullish(),
});
export type BookingOrder = z.infer<typeof BookingOrder>;

export const IdempotencyHeaders = z.looseObject({ "idempotency-key": z.string().min(1).max(200).optional() });

export const GroupSplit = z.object({
    shares: z
        .array(z.object({ label: textLine(MAX_LABEL_LENGTH, 0).nullish() }))
        .min(MIN_SHARES)
        .max(MAX_SHARES),
});

export const TripsQuery = z.object({ tab: z.enum(TRIP_TABS).optional(), cursor: Cursor.optional() });
export type TripsQuery = z.infer<typeof TripsQuery>;

export const CancelRequest = z.object({ expectedRefundCents: Cents.nullish() });
export const CallOffRequest = z.object({ reason: z.enum(CALL_OFF_REASONS).exclude(["vessel_suspended"]) });
export const DateChangeRequest = z.object({ date: CalendarDate });
export const RebookRequest = z.object({ expectedTotalCents: Cents.nullish().describe("The old total when left out.") });

export const AttemptRequest = z.object({
    method: z.enum(PAYMENT_METHODS),
    // A form sends numbers as text.
    installments: z.coerce.number<number>().int().min(1).max(MAX_INSTALLMENTS).nullish(),
    payerName: textLine(MAX_NAME_LENGTH, 0).nullish(),
});
export type AttemptRequest = z.infer<typeof AttemptRequest>;
