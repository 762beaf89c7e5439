import {
    ACTIVITY_KINDS,
    ACTOR_ROLES,
    BOOKING_STATUSES,
    CALL_OFF_REASONS,
    CANCEL_REFUSALS,
    CANCELLERS,
    DATE_CHANGE_REFUSALS,
    INCLUSION_ITEMS,
    INCLUSION_TERMS,
    PAY_STAGES,
    PAYMENT_METHODS,
    PAYMENT_MODES,
    PAYMENT_STATUSES,
    POSTPONE_REASONS,
    REFUND_BASES,
    REFUND_CAUSES,
    REFUND_STATUSES,
    SHARE_STATUSES,
    SURPLUS_REASONS,
    TRIP_STAGES,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { z } from "zod";
import { Instant } from "./fields";
import { Marina } from "./marinas";

const DeclinedMethod = z.enum(PAYMENT_METHODS).nullable().describe("What was tried, while the stage is declined.");

export const Share = z
    .object({
        id: z.string(),
        bookingId: z.string(),
        label: z.string().describe("Empty when none was given. The first share is the organiser's."),
        amountCents: z.number(),
        number: z.number().describe("From 1, and never changes. It names a share that has no label."),
        paidCents: z.number(),
        owedCents: z.number().describe("What its link asks for now."),
        stage: z.enum(PAY_STAGES),
        declinedMethod: DeclinedMethod,
        payerNames: z.array(z.string()),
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
        shareId: z.string().nullable().describe("The first of shareIds."),
        shareIds: z.array(z.string()).describe("Empty for the whole amount, or the rest of a group's."),
        providerRef: z.string().nullable(),
        payerName: z.string().nullable(),
        amountCents: z.number(),
        countedCents: z.number(),
        surplusReason: z.enum(SURPLUS_REASONS).nullable().describe("Why some of it never counted."),
        paidAt: Instant.nullable(),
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
        shareId: z.string().nullable().describe("The share that was removed or became cheaper."),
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
        by: z.enum(ACTOR_ROLES),
        paymentId: z.string().nullable(),
        date: z.string().nullable().describe("The new date, for date_changed and rescheduled."),
        previousDate: z.string().nullable(),
        count: z.number().nullable().describe("Of shares, passengers or installments."),
        previousCount: z.number().nullable(),
    })
    .meta({ id: "Activity" });
export type Activity = z.infer<typeof Activity>;

const Standing = z
    .object({
        stage: z.enum(TRIP_STAGES),
        payStage: z.enum(PAY_STAGES).describe("Of paymentUrl."),
        declinedMethod: DeclinedMethod,
        attemptUrl: z.string().nullable().describe("The attempt on paymentUrl that is open or under review."),
        owedCents: z.number(),
        receivedCents: z.number().describe("All that came in, whether or not it counted."),
        returnedCents: z.number(),
        returningCents: z.number().describe("Refunds that are still owed."),
        checkingUntil: Instant.nullable(),
        refundPercent: z.number().describe("For cancelling now."),
        groupChangesLeft: z.number(),
        can: z.object({
            pay: z.boolean(),
            switchMode: z.boolean(),
            changeShares: z.boolean().describe("Add or remove."),
            editParty: z.boolean().describe("Labels and the party size."),
            changeDate: z.boolean(),
            cancel: z.boolean(),
            rebook: z.boolean().describe("Worth asking for a rebooking's preview."),
        }),
    })
    .meta({ id: "Standing" });

export const Booking = z
    .object({
        id: z.string(),
        code: z.string().describe("Short, and readable aloud."),
        revision: z.number().describe("Grows with the history."),
        standing: Standing,
        renterId: z.string(),
        vesselId: z.string(),
        itineraryId: z.string(),
        vesselName: z.string(),
        vesselType: z.enum(VESSEL_TYPES),
        photoUrl: z.string().nullable(),
        itineraryTitle: z.string(),
        skipperName: z.string().describe("First name only."),
        marina: Marina,
        capacity: z.number(),
        vesselWithdrawn: z.boolean().describe("Staff have suspended or rejected the vessel."),
        inclusions: z.partialRecord(z.enum(INCLUSION_ITEMS), z.enum(INCLUSION_TERMS)),
        contact: z
            .object({ phone: z.string().nullable(), boardingNote: z.string().nullable() })
            .nullable()
            .describe("From confirmation until a day after the trip."),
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
        installments: z.number().describe("The plan that was paid, or else the one last chosen."),
        status: z.enum(BOOKING_STATUSES),
        holdUntil: Instant.describe("The payment deadline, in every mode."),
        groupDeadline: Instant.nullable(),
        createdAt: Instant,
        cancelledAt: Instant.nullable(),
        cancelledBy: z.enum(CANCELLERS).nullable(),
        cancelReason: z.enum(CALL_OFF_REASONS).nullable(),
        cancelNote: z.string().nullable(),
        refundCents: z.number().nullable(),
        postponedUntil: Instant.nullable().describe("Until when a postponed trip may be given a new date."),
        postponeReason: z.enum(POSTPONE_REASONS).nullable(),
        rebookedAs: z.string().nullable(),
        calendarUrl: z.string().nullable(),
        receiptUrl: z.string().nullable(),
        paymentUrl: z.string().describe("The renter's own page: the whole amount, or the rest of a group's."),
        groupUrl: z.string().nullable(),
        cancelRefusal: z.enum(CANCEL_REFUSALS).nullable().describe("Why it cannot be cancelled now."),
        dateChangeRefusal: z.enum(DATE_CHANGE_REFUSALS).nullable().describe("Why its date cannot be changed now."),
        shares: z.array(Share),
        removedShares: z.array(Share),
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
        basis: z.enum(REFUND_BASES).describe("What sets the percentage."),
        alreadyReturnedCents: z.number().describe("The part of the refund that the bank has already sent back."),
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

export const GroupChangePreview = z
    .object({
        revision: z.number().describe("Send it as expectedRevision."),
        partySize: z.number(),
        shares: z.array(
            z.object({
                id: z.string().nullable(),
                label: z.string(),
                change: z.enum(["kept", "added", "removed"]),
                previousCents: z.number(),
                amountCents: z.number(),
                paidCents: z.number().describe("Before the change."),
                refundCents: z.number(),
                owedCents: z.number(),
            })
        ),
    })
    .meta({ id: "GroupChangePreview" });
export type GroupChangePreview = z.infer<typeof GroupChangePreview>;

export const HoldPreview = z.object({ holdUntil: Instant }).meta({ id: "HoldPreview" });
export type HoldPreview = z.infer<typeof HoldPreview>;

export const RebookingPreview = z
    .object({
        refusal: z.string().nullable().describe("The error code, when no mode would succeed."),
        totalCents: z.number().describe("At today's price."),
        paymentModes: z.array(z.enum(PAYMENT_MODES)).describe("Those that would succeed."),
    })
    .meta({ id: "RebookingPreview" });
export type RebookingPreview = z.infer<typeof RebookingPreview>;
