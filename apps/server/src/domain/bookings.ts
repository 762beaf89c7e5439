import {
    ACTIVITY_KINDS,
    BOOKING_STATUSES,
    CALL_OFF_REASONS,
    CANCEL_REFUSALS,
    CANCELLERS,
    DATE_CHANGE_REFUSALS,
    PAYMENT_METHODS,
    PAYMENT_MODES,
    PAYMENT_STATUSES,
    REFUND_CAUSES,
    REFUND_STATUSES,
    SHARE_STATUSES,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { z } from "zod";
import { Instant } from "./fields";
import { Marina } from "./marinas";

export const Share = z
    .object({
        id: z.string(),
        bookingId: z.string(),
        label: z.string().describe("Empty when none was given. The first share is the organiser's."),
        amountCents: z.number(),
        linkUrl: z.string(),
        providerRef: z.string().nullable(),
        status: z.enum(SHARE_STATUSES),
        paidAt: Instant.nullable(),
        coveredByOrganiser: z.boolean().describe('Paid through "pay the rest".'),
    })
    .meta({ id: "Share" });
export type Share = z.infer<typeof Share>;

export const Payment = z
    .object({
        id: z.string(),
        bookingId: z.string(),
        shareId: z.string().nullable(),
        providerRef: z.string().nullable(),
        payerName: z.string().nullable(),
        amountCents: z.number(),
        countedCents: z.number(),
        method: z.enum(PAYMENT_METHODS),
        installments: z.number(),
        status: z.enum(PAYMENT_STATUSES),
        processing: z.boolean().describe("The payer has done their part, and the provider has not answered yet."),
    })
    .meta({ id: "Payment" });

export const Refund = z
    .object({
        id: z.string(),
        paymentId: z.string(),
        amountCents: z.number(),
        cause: z.enum(REFUND_CAUSES),
        status: z.enum(REFUND_STATUSES),
    })
    .meta({ id: "Refund" });

export const Activity = z
    .object({
        kind: z.enum(ACTIVITY_KINDS),
        at: Instant,
        shareId: z.string().nullable(),
        amountCents: z.number().nullable(),
        date: z.string().nullable().describe("The new date, for date_changed."),
    })
    .meta({ id: "Activity" });

export const Booking = z
    .object({
        id: z.string(),
        renterId: z.string(),
        vesselId: z.string(),
        itineraryId: z.string(),
        vesselName: z.string(),
        vesselType: z.enum(VESSEL_TYPES),
        photoUrl: z.string().nullable(),
        itineraryTitle: z.string(),
        skipperName: z.string().describe("First name only."),
        marina: Marina,
        date: z.string(),
        startTime: z.string(),
        startsAt: Instant,
        durationHours: z.number(),
        partySize: z.number(),
        priceCents: z.number(),
        feeCents: z.number(),
        totalCents: z.number(),
        paidCents: z.number().describe("What counts toward the total."),
        paymentMode: z.enum(PAYMENT_MODES),
        installments: z.number(),
        status: z.enum(BOOKING_STATUSES),
        holdUntil: Instant.describe("The payment deadline, in every mode."),
        groupDeadline: Instant.nullable(),
        createdAt: Instant,
        cancelledAt: Instant.nullable(),
        cancelledBy: z.enum(CANCELLERS).nullable(),
        cancelReason: z.enum(CALL_OFF_REASONS).nullable(),
        refundCents: z.number().nullable(),
        paymentUrl: z.string().describe("The renter's own page: the whole amount, or the rest of a group's."),
        groupUrl: z.string().nullable(),
        cancelRefusal: z.enum(CANCEL_REFUSALS).nullable().describe("Why it cannot be cancelled now."),
        dateChangeRefusal: z.enum(DATE_CHANGE_REFUSALS).nullable().describe("Why its date cannot be changed now."),
        shares: z.array(Share),
        payments: z.array(Payment).describe("Oldest first."),
        refunds: z.array(Refund),
        history: z.array(Activity).describe("Oldest first."),
    })
    .meta({ id: "Booking" });
export type Booking = z.infer<typeof Booking>;

export const CancellationPreview = z
    .object({
        refundCents: z.number(),
        percent: z.number(),
        payers: z.array(
            z.object({
                paymentId: z.string(),
                shareId: z.string().nullable(),
                paidCents: z.number(),
                refundCents: z.number(),
            })
        ),
    })
    .meta({ id: "CancellationPreview" });
export type CancellationPreview = z.infer<typeof CancellationPreview>;
