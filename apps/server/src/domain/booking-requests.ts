import {
    CALL_OFF_REASONS,
    MAX_CALL_OFF_NOTE_LENGTH,
    MAX_INSTALLMENTS,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_SHARES,
    MIN_SHARES,
    PAYMENT_METHODS,
    PAYMENT_MODES,
    POSTPONE_REASONS,
    TRIP_TABS,
} from "@boat-rental/core";
import { z } from "zod";
import { CalendarDate, Cents, ClockTime, Id, textLine, textLines } from "./fields";
import { Cursor } from "./paging";

const Installments = z.int().min(1).max(MAX_INSTALLMENTS);
const Label = textLine(MAX_LABEL_LENGTH, 0);

export const BookingOrder = z.object({
    vesselId: Id,
    itineraryId: Id,
    date: CalendarDate,
    startTime: ClockTime,
    partySize: z.int().min(1),
    paymentMode: z.enum(PAYMENT_MODES),
    installments: Installments.nullish(),
    expectedTotalCents: Cents.nullish(),
});
export type BookingOrder = z.infer<typeof BookingOrder>;

export const HoldQuery = BookingOrder.pick({
    vesselId: true,
    itineraryId: true,
    date: true,
    startTime: true,
    paymentMode: true,
});
export type HoldQuery = z.infer<typeof HoldQuery>;

const IdempotencyKey = z.string().min(1).max(200);
export const IdempotencyHeaders = z.looseObject({ "idempotency-key": IdempotencyKey.optional() });
export const KeyParams = z.object({ key: IdempotencyKey });

export const GroupSplit = z.object({
    shares: z
        .array(z.object({ label: Label.nullish() }))
        .min(MIN_SHARES)
        .max(MAX_SHARES),
});

export const GroupChangeRequest = z.object({
    shares: z
        .array(z.object({ id: Id.nullish(), label: Label.nullish() }))
        .min(MIN_SHARES)
        .max(MAX_SHARES)
        .nullish()
        .describe("The whole new list, with an id for each share that stays. New shares go last."),
    partySize: z.int().min(1).nullish(),
    expectedRevision: z.int().min(0).nullish().describe("The preview's. It is a 409 when the booking has moved on."),
});
export type GroupChangeRequest = z.infer<typeof GroupChangeRequest>;

export const ModeRequest = z.object({
    paymentMode: z.enum(PAYMENT_MODES).exclude(["group"]),
    installments: Installments.nullish(),
});
export type ModeRequest = z.infer<typeof ModeRequest>;

export const TripsQuery = z.object({ tab: z.enum(TRIP_TABS).optional(), cursor: Cursor.optional() });
export type TripsQuery = z.infer<typeof TripsQuery>;

export const CancelRequest = z.object({
    expectedRefundCents: Cents.nullish(),
    expectedPercent: z.int().min(0).max(100).nullish(),
});
export type CancelRequest = z.infer<typeof CancelRequest>;

const OfShownTrip = z.object({
    expectedDate: CalendarDate.nullish().describe("The date that was shown. It is a 409 when the trip has moved."),
});

export const CallOffRequest = OfShownTrip.extend({
    reason: z.enum(CALL_OFF_REASONS),
    note: textLines(MAX_CALL_OFF_NOTE_LENGTH, 0).nullish().describe('The renter reads it. "other" needs one.'),
});
export type CallOffRequest = z.infer<typeof CallOffRequest>;

export const PostponeRequest = OfShownTrip.extend({ reason: z.enum(POSTPONE_REASONS) });
export type PostponeRequest = z.infer<typeof PostponeRequest>;

export const DateChangeRequest = z.object({ date: CalendarDate });

export const RebookRequest = z.object({
    expectedTotalCents: Cents.nullish().describe("The old total when left out."),
    paymentMode: z.enum(PAYMENT_MODES).nullish().describe("The old mode when left out."),
});
export type RebookRequest = z.infer<typeof RebookRequest>;

export const AttemptRequest = z.object({
    method: z.enum(PAYMENT_METHODS),
    // A form sends numbers as text.
    installments: z.coerce.number<number>().int().min(1).max(MAX_INSTALLMENTS).nullish(),
    payerName: textLine(MAX_NAME_LENGTH, 0).nullish(),
    expectedCents: z.coerce.number<number>().int().optional().describe("Answers 409 when another amount is owed."),
});
export type AttemptRequest = z.infer<typeof AttemptRequest>;

export const GroupAttemptRequest = AttemptRequest.extend({ shareIds: z.array(Id).min(1).max(MAX_SHARES) });
