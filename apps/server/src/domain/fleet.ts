import {
    AMENITIES,
    BOOKING_STATUSES,
    CALL_OFF_REASONS,
    DOCUMENT_KINDS,
    OCCASIONS,
    SIZE_BANDS,
    VESSEL_STATUSES,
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
        type: z.enum(VESSEL_TYPES),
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
                startTimes: z.array(z.string()),
                occasions: z.array(z.enum(OCCASIONS)),
            })
        ),
        skipperName: z.string(),
        skipperLicense: z.string(),
    })
    .meta({ id: "VesselFile" });
export type VesselFile = z.infer<typeof VesselFile>;

export const VesselCalendar = z
    .object({ blocked: z.array(z.string()), booked: z.array(z.string()).describe("Includes unpaid holds.") })
    .meta({ id: "VesselCalendar" });
export type VesselCalendar = z.infer<typeof VesselCalendar>;

export const VesselBooking = z
    .object({
        id: z.string(),
        renterName: z.string(),
        itineraryTitle: z.string(),
        date: z.string(),
        startTime: z.string(),
        partySize: z.number(),
        priceCents: z.number().describe("The owner's price, without the fee."),
        status: z.enum(BOOKING_STATUSES),
        cancelReason: z.enum(CALL_OFF_REASONS).nullable(),
        canCallOff: z.boolean().describe("Whether the caller may cancel it now."),
    })
    .meta({ id: "VesselBooking" });
export type VesselBooking = z.infer<typeof VesselBooking>;
