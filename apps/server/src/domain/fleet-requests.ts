import {
    AMENITIES,
    DOCUMENT_KINDS,
    fitsOneDay,
    INCLUSION_ITEMS,
    INCLUSION_TERMS,
    MAX_ADDRESS_LENGTH,
    MAX_CABINS,
    MAX_CAPACITY,
    MAX_ITINERARIES,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    MAX_PHOTOS,
    MAX_SEASONS,
    MAX_START_TIMES,
    MAX_STOPS,
    MAX_TITLE_LENGTH,
    OCCASIONS,
    readDurationHours,
    readItineraryPrice,
    readLengthFt,
    readState,
    seasonProblems,
    tidyText,
    VESSEL_STATUSES,
    VESSEL_STYLES,
    VESSEL_TYPES,
    type DocumentKind,
} from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import { z } from "zod";
import { CalendarDate, ClockTime, Id, IdParams, Mobile, textLines, textLine, typed } from "./fields";
import { Cursor } from "./paging";

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

/** Left out, the field keeps what is stored. Null or a blank clears it. */
function clearable<Field extends z.ZodType>(field: Field): z.ZodOptional<z.ZodType<z.output<Field> | null>> {
    return z
        .preprocess((value) => (typeof value === "string" && !tidyText(value) ? null : value), field.nullable())
        .optional();
}

export const FileUpload = z.object({
    file: z
        .any()
        .refine((file) => file instanceof Blob, "required")
        .meta({ type: "string", format: "binary" }),
});

const Price = typed(readItineraryPrice, "invalid_price").describe('In reais, as typed: "2000" or "R$ 2.000,00".');

const Seasons = z
    .array(z.object({ from: CalendarDate, to: CalendarDate, price: Price }))
    .max(MAX_SEASONS)
    .superRefine((seasons, context) => {
        for (const { index, field, code } of seasonProblems(seasons.slice(0, MAX_SEASONS))) {
            context.addIssue({ code: "custom", path: [index, field], message: code });
        }
    });

const ItineraryForm = z
    .object({
        id: Id.nullish().describe("Of an itinerary that the vessel already has."),
        title: textLine(MAX_TITLE_LENGTH),
        description: textLines(MAX_PARAGRAPH_LENGTH, 0).default(""),
        stops: z.array(textLine(MAX_TITLE_LENGTH)).max(MAX_STOPS).default([]),
        durationHours: typed(readDurationHours, "invalid_duration").describe('As typed: "4", "4,5" or "4h30".'),
        price: Price,
        weekendPrice: clearable(Price).describe("For Saturdays, Sundays and national holidays."),
        seasons: Seasons.optional().describe("Each includes both its dates. They may not overlap."),
        seasonalOnly: z.boolean().optional().describe("Whether it runs on its seasons' dates alone."),
        inclusions: z
            .partialRecord(z.enum(INCLUSION_ITEMS), z.enum(INCLUSION_TERMS).nullable())
            .optional()
            .describe("Replaces all the answers. Leave an item out where there is none."),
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

const Revision = z.int().min(0).nullish();

export const VesselForm = z
    .object({
        name: textLine(MAX_TITLE_LENGTH),
        description: clearable(textLines(MAX_PARAGRAPH_LENGTH)),
        type: z.enum(VESSEL_TYPES),
        style: clearable(z.enum(VESSEL_STYLES)),
        cabins: z.int().min(0).max(MAX_CABINS).nullish(),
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
            .object({ registration: Id, insurance: Id, owner_id: Id } satisfies Record<DocumentKind, unknown>)
            .refine((ids) => distinct(Object.values(ids)).length === DOCUMENT_KINDS.length, "same_document_twice")
            .describe("From POST /uploads/documents."),
        marinaId: Id.nullish().describe("Give this or newMarina."),
        newMarina: NewMarina.nullish(),
        itineraries: z.array(ItineraryForm).min(1).max(MAX_ITINERARIES),
        skipperName: textLine(MAX_NAME_LENGTH),
        skipperLicense: textLine(MAX_LABEL_LENGTH),
        contactPhone: clearable(Mobile).describe("A mobile, which a confirmed party may call or message."),
        boardingNote: clearable(textLines(MAX_PARAGRAPH_LENGTH)).describe("The pier, when to arrive, parking."),
        expectedRevision: Revision.describe("On PUT: the revision that was edited. After a later save it is a 409."),
        seenTripIds: z
            .array(Id)
            .nullish()
            .describe("On PUT: the openTrips that the owner was shown. Moving away from any other is a 409."),
    })
    .refine((form) => !form.marinaId !== !form.newMarina, { path: ["marinaId"], message: "choose_one_marina" })
    .meta({
        id: "VesselForm",
        description: "An optional field without a default keeps its stored value when it is left out. Null clears it.",
    });
export type VesselForm = z.infer<typeof VesselForm>;

export const DecisionRequest = z.object({
    reason: textLines(MAX_PARAGRAPH_LENGTH, 0).nullish().describe("Needed to reject or suspend. The owner reads it."),
    expectedRevision: Revision.describe("The revision that was looked at."),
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

export const BlockRange = z
    .object({ from: CalendarDate, to: CalendarDate })
    .refine(({ from, to }) => from <= to, { path: ["to"], message: "range_reversed" });

export const PaidRequest = z.object({ reference: textLine(MAX_NAME_LENGTH).describe("The transfer's identifier.") });
