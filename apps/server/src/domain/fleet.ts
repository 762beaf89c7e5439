import {
    AMENITIES,
    BOOKING_STATUSES,
    CALL_OFF_REASONS,
    CANCELLERS,
    DOCUMENT_KINDS,
    INCLUSION_ITEMS,
    INCLUSION_TERMS,
    OCCASIONS,
    PAYOUT_STATUSES,
    SIZE_BANDS,
    TRIP_STAGES,
    VESSEL_EVENTS,
    VESSEL_STATUSES,
    VESSEL_STYLES,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { z } from "zod";
import { Instant } from "./fields";
import { Marina } from "./marinas";

export const Upload = z
    .object({ id: z.string(), url: z.string(), mediaType: z.enum(["application/pdf", "image/jpeg"]) })
    .meta({ id: "Upload" });
export type Upload = z.infer<typeof Upload>;

export const FleetVessel = z
    .object({
        id: z.string(),
        name: z.string(),
        city: z.string(),
        photoUrl: z.string().nullable(),
        status: z.enum(VESSEL_STATUSES),
        awaitsReview: z.boolean().describe("Also true of a suspended vessel that has changes to review."),
        rejectReason: z.string().nullable().describe("Why staff last rejected or suspended it. Approval clears it."),
        submittedAt: Instant.nullable(),
    })
    .meta({ id: "FleetVessel" });
export type FleetVessel = z.infer<typeof FleetVessel>;

/** A vessel as its owner and staff see it. */
export const VesselFile = FleetVessel.omit({ city: true, photoUrl: true })
    .extend({
        ownerId: z.string(),
        marinaId: z.string(),
        sizeBand: z.enum(SIZE_BANDS),
        photoUrls: z.array(z.string()),
        revision: z.number(),
        reviewedAt: Instant.nullable(),
        owner: z.object({
            id: z.string(),
            name: z.string(),
            cpf: z.string().nullable(),
            email: z.string().nullable(),
            phone: z.string().nullable(),
        }),
        description: z.string(),
        type: z.enum(VESSEL_TYPES),
        style: z.enum(VESSEL_STYLES).nullable(),
        cabins: z.number().nullable(),
        lengthFt: z.number(),
        capacity: z.number(),
        amenities: z.array(z.enum(AMENITIES)),
        photos: z.array(Upload),
        documents: z.array(Upload.extend({ kind: z.enum(DOCUMENT_KINDS) })),
        marina: Marina.extend({ listed: z.boolean().describe("False for a new one, until the vessel is approved.") }),
        itineraries: z.array(
            z.object({
                id: z.string(),
                title: z.string(),
                description: z.string(),
                stops: z.array(z.string()),
                durationHours: z.number(),
                priceCents: z.number(),
                weekendPriceCents: z.number().nullable(),
                seasons: z.array(z.object({ from: z.string(), to: z.string(), priceCents: z.number() })),
                seasonalOnly: z.boolean(),
                inclusions: z.partialRecord(z.enum(INCLUSION_ITEMS), z.enum(INCLUSION_TERMS)),
                startTimes: z.array(z.string()),
                occasions: z.array(z.enum(OCCASIONS)),
            })
        ),
        skipperName: z.string(),
        skipperLicense: z.string(),
        contactPhone: z.string().nullable(),
        boardingNote: z.string(),
        openTrips: z
            .array(z.object({ id: z.string(), date: z.string(), startTime: z.string(), partySize: z.number() }))
            .describe("The pending and confirmed bookings from its present marina, soonest first."),
        history: z
            .array(
                z.object({
                    kind: z.enum(VESSEL_EVENTS),
                    at: Instant,
                    actorName: z.string().nullable().describe("The owner is not given the names of staff."),
                })
            )
            .describe("The latest saves and decisions, newest first."),
    })
    .meta({ id: "VesselFile" });
export type VesselFile = z.infer<typeof VesselFile>;

export const VesselCalendar = z
    .object({
        blocked: z.array(z.string()),
        booked: z.array(z.string()).describe("Includes unpaid holds."),
        held: z.array(z.string()).describe("Those of the booked dates that are not paid yet."),
    })
    .meta({ id: "VesselCalendar" });
export type VesselCalendar = z.infer<typeof VesselCalendar>;

export const BlockedRange = z
    .object({ taken: z.array(z.string()).describe("The dates that stay with their bookings and holds.") })
    .meta({ id: "BlockedRange" });
export type BlockedRange = z.infer<typeof BlockedRange>;

export const Payout = z
    .object({
        id: z.string().describe("The booking's, since each has one payout."),
        vesselName: z.string(),
        itineraryTitle: z.string(),
        date: z.string().describe("The trip's."),
        amountCents: z.number(),
        status: z.enum(PAYOUT_STATUSES),
        paidAt: Instant.nullable(),
        reference: z.string().nullable(),
        origin: z
            .enum(["trip", "cancellation", "returned"])
            .describe("A completed trip, the part of a cancelled one that was kept, or one whose money all went back."),
        priceCents: z.number().describe("The owner's price, without the fee."),
        totalCents: z.number(),
        refundCents: z.number().describe("What a cancellation gave back."),
        reversedCents: z.number().describe("What the payers' banks took back by themselves."),
    })
    .meta({ id: "Payout" });
export type Payout = z.infer<typeof Payout>;

export const VesselBooking = z
    .object({
        id: z.string(),
        code: z.string(),
        renterName: z.string(),
        renterPhone: z.string().nullable().describe("For the owner, from confirmation until a day after the trip."),
        itineraryTitle: z.string(),
        date: z.string(),
        startTime: z.string(),
        partySize: z.number(),
        priceCents: z.number().describe("The owner's price, without the fee."),
        status: z.enum(BOOKING_STATUSES),
        stage: z.enum([...TRIP_STAGES, "under_way"]),
        marina: Marina,
        keepsFormerMarina: z.boolean().describe("Of an open trip whose vessel has since moved."),
        postponedUntil: Instant.nullable(),
        cancelledBy: z.enum(CANCELLERS).nullable(),
        cancelNote: z.string().nullable(),
        cancelReason: z.enum(CALL_OFF_REASONS).nullable(),
        canCallOff: z.boolean().describe("Whether the caller may cancel it now."),
        canPostpone: z.boolean(),
    })
    .meta({ id: "VesselBooking" });
export type VesselBooking = z.infer<typeof VesselBooking>;
