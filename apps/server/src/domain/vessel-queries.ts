import {
    addDays,
    AMENITIES,
    cityKey,
    isCalendarDate,
    MAX_SEARCH_DAYS,
    OCCASIONS,
    readState,
    SEARCH_SORTS,
    SIZE_BANDS,
    tidyText,
    VESSEL_TYPES,
    type Amenity,
} from "@boat-rental/core";
import { z } from "zod";
import { CalendarDate, ClockTime, Id, typed } from "./fields";

const MAX_TEXT_LENGTH = 200;

/** A form sends `date=` for a field that was left blank. */
function unlessBlank<Field extends z.ZodType>(field: Field): z.ZodOptional<z.ZodType<z.output<Field> | undefined>> {
    const trim = (value: unknown): unknown => (typeof value === "string" ? value.trim() || undefined : value);
    return z.preprocess(trim, field.optional()).optional();
}

const FlagText = z.stringbool();
/** Read from the query's text, and described to clients as the boolean that it is. */
const Flag = z.preprocess((text) => FlagText.safeParse(text).data ?? text, z.boolean());

function readAmenities(list: string): Amenity[] | null {
    const names = new Set(tidyText(list).toLowerCase().split(/[ ,]+/).filter(Boolean));
    const amenities = AMENITIES.filter((amenity) => names.has(amenity));
    return amenities.length === names.size ? amenities : null;
}

function checkDates({ date, dateTo }: { date?: string; dateTo?: string }, context: z.RefinementCtx): void {
    if (!dateTo) return;
    const refuse = (field: string, message: string): void =>
        context.addIssue({ code: "custom", path: [field], message });
    if (!date) refuse("date", "required");
    else if (dateTo < date) refuse("dateTo", "before_from");
    else if (isCalendarDate(date) && dateTo >= addDays(date, MAX_SEARCH_DAYS)) refuse("dateTo", "range_too_long");
}

const Filters = z.object({
    city: unlessBlank(z.string().max(MAX_TEXT_LENGTH).overwrite(cityKey).describe("Case and accents do not matter.")),
    state: unlessBlank(typed(readState, "invalid_state").describe("Such as RJ. It tells apart cities of one name.")),
    marinaId: unlessBlank(Id),
    partySize: unlessBlank(z.coerce.number().int().min(1)),
    type: unlessBlank(z.enum(VESSEL_TYPES)),
    sizeBand: unlessBlank(z.enum(SIZE_BANDS)),
    occasion: unlessBlank(z.enum(OCCASIONS)),
    amenities: unlessBlank(
        typed(readAmenities, "unknown_amenity").describe(`All are required, with commas between: ${AMENITIES}.`)
    ),
    fuelIncluded: unlessBlank(Flag.describe("Only itineraries whose price includes the fuel.")),
    pastMidnight: unlessBlank(Flag.describe("Only trips that are still out at midnight, as on New Year's Eve.")),
    date: unlessBlank(CalendarDate),
    dateTo: unlessBlank(
        CalendarDate.describe(`With \`date\`: free on any day up to this one, ${MAX_SEARCH_DAYS} days at most.`)
    ),
});

export const VesselFilters = Filters.superRefine(checkDates);
export type VesselFilters = z.infer<typeof VesselFilters>;

export const VesselSearch = Filters.extend({
    sort: unlessBlank(z.enum(SEARCH_SORTS).describe("`price` is lowest first and `capacity` largest first.")),
    cursor: unlessBlank(z.string().max(MAX_TEXT_LENGTH)),
}).superRefine(checkDates);
export type VesselSearch = z.infer<typeof VesselSearch>;

export const VesselQuery = z.object({
    date: unlessBlank(CalendarDate.describe("Only the itineraries that run that day, at that day's prices.")),
});

export const FreeDatesQuery = z
    .object({
        from: unlessBlank(CalendarDate.describe("YYYY-MM-DD. Left out, the first bookable date.")),
        to: unlessBlank(CalendarDate.describe("YYYY-MM-DD, included. Left out, the last bookable date.")),
        itineraryId: unlessBlank(Id.describe("Left out, any of the vessel's itineraries.")),
        startTime: unlessBlank(ClockTime.describe("HH:mm. Left out, any of their start times.")),
    })
    .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], message: "before_from" });
export type FreeDatesQuery = z.infer<typeof FreeDatesQuery>;
