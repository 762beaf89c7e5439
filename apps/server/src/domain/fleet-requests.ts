import {
    AMENITIES,
    DOCUMENT_KINDS,
    fitsOneDay,
    MAX_ADDRESS_LENGTH,
    MAX_CAPACITY,
    MAX_ITINERARIES,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    MAX_PHOTOS,
    MAX_START_TIMES,
    MAX_STOPS,
    MAX_TITLE_LENGTH,
    OCCASIONS,
    readDurationHours,
    readItineraryPrice,
    readLengthFt,
    readState,
    VESSEL_STATUSES,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import { z } from "zod";
import { CalendarDate, ClockTime, Id, IdParams, textLine, typed } from "./fields";
import { Cursor } from "./paging";

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

export const FileUpload = z.object({
    file: z
        .any()
        .refine((file) => file instanceof Blob, "required")
        .meta({ type: "string", format: "binary" }),
});

const ItineraryForm = z
    .object({
        id: Id.nullish().describe("Of an itinerary that the vessel already has."),
        title: textLine(MAX_TITLE_LENGTH),
        description: textLine(MAX_PARAGRAPH_LENGTH, 0).default(""),
        stops: z.array(textLine(MAX_TITLE_LENGTH)).max(MAX_STOPS).default([]),
        durationHours: typed(readDurationHours, "invalid_duration").describe('As typed: "4", "4,5" or "4h30".'),
        price: typed(readItineraryPrice, "invalid_price").describe('In reais, as typed: "2000" or "R$ 2.000,00".'),
        startTimes: z
            .array(ClockTime)
            .min(1)
            .max(MAX_START_TIMES)
            .overwrite((times) => distinct(times).sort()),
        occasions: z.array(z.enum(OCCASIONS)).min(1).overwrite(distinct),
    })
    .refine(({ startTimes, durationHours }) => startTimes.every((time) => fitsOneDay(time, durationHours)), {
        path: ["startTimes"],
        message: "outside_vessel_day",
        when: ({ issues }) => issues.length === 0,
    });

const NewMarina = z.object({
    name: textLine(MAX_TITLE_LENGTH),
    address: textLine(MAX_ADDRESS_LENGTH),
    city: textLine(MAX_TITLE_LENGTH),
    state: typed(readState, "invalid_state"),
    coordinates: typed(readCoordinates, "invalid_coordinates").describe(
        `Such as "-22.919, -43.170" or 22°55'08.4"S 43°10'12.0"W.`
    ),
});

export const VesselForm = z
    .object({
        name: textLine(MAX_TITLE_LENGTH),
        type: z.enum(VESSEL_TYPES),
        lengthFt: typed(readLengthFt, "invalid_length").describe('As typed: "26" or "26,5".'),
        capacity: z.int().min(1).max(MAX_CAPACITY).describe("Passengers, without the crew."),
        amenities: z.array(z.enum(AMENITIES)).overwrite(distinct).default([]),
        photoIds: z
            .array(Id)
            .overwrite(distinct)
            .refine((ids) => ids.length <= MAX_PHOTOS, "too_many_photos")
            .default([])
            .describe("From POST /uploads/photos. The first is the cover."),
        documentIds: z
            .object({ registration: Id, insurance: Id, owner_id: Id })
            .refine((ids) => distinct(Object.values(ids)).length === DOCUMENT_KINDS.length, "same_document_twice")
            .describe("From POST /uploads/documents."),
        marinaId: Id.nullish().describe("Give this or newMarina."),
        newMarina: NewMarina.nullish(),
        itineraries: z.array(ItineraryForm).min(1).max(MAX_ITINERARIES),
        skipperName: textLine(MAX_NAME_LENGTH),
        skipperLicense: textLine(MAX_LABEL_LENGTH),
    })
    .refine((form) => !form.marinaId !== !form.newMarina, { path: ["marinaId"], message: "choose_one_marina" })
    .meta({ id: "VesselForm" });
export type VesselForm = z.infer<typeof VesselForm>;

export const DecisionRequest = z.object({
    reason: textLine(MAX_PARAGRAPH_LENGTH, 0).nullish().describe("Needed to reject or suspend. The owner reads it."),
    expectedRevision: z.int().min(0).nullish().describe("The revision that was looked at."),
});
export type DecisionRequest = z.infer<typeof DecisionRequest>;

export const ReviewRequest = DecisionRequest.extend({ decision: z.enum(["approve", "reject"]) });

export const PageQuery = z.object({ cursor: Cursor.optional() });

export const VesselLookup = PageQuery.extend({
    status: z.enum(VESSEL_STATUSES).default("approved"),
    name: textLine(MAX_TITLE_LENGTH, 0).default("").describe("How the name starts, whatever its case and accents."),
});
export type VesselLookup = z.infer<typeof VesselLookup>;

export const VesselBookingsQuery = PageQuery.extend({ when: z.enum(["upcoming", "past"]).default("upcoming") });
export type VesselBookingsQuery = z.infer<typeof VesselBookingsQuery>;

export const BlockParams = IdParams.extend({ date: CalendarDate });

export const PaidRequest = z.object({ reference: textLine(MAX_NAME_LENGTH).describe("The transfer's identifier.") });
