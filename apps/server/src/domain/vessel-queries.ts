import { cityKey, OCCASIONS, SEARCH_SORTS, SIZE_BANDS, VESSEL_TYPES } from "@boat-rental/core";
import { z } from "zod";
import { CalendarDate, ClockTime, Id } from "./fields";

const MAX_TEXT_LENGTH = 200;

/** A form sends `date=` for a field that was left blank. */
function unlessBlank<Field extends z.ZodType>(field: Field): z.ZodOptional<z.ZodType<z.output<Field> | undefined>> {
    const trim = (value: unknown): unknown => (typeof value === "string" ? value.trim() || undefined : value);
    return z.preprocess(trim, field.optional()).optional();
}

export const VesselFilters = z.object({
    city: unlessBlank(z.string().max(MAX_TEXT_LENGTH).overwrite(cityKey).describe("Case and accents do not matter.")),
    marinaId: unlessBlank(Id),
    date: unlessBlank(CalendarDate),
    partySize: unlessBlank(z.coerce.number().int().min(1)),
    type: unlessBlank(z.enum(VESSEL_TYPES)),
    sizeBand: unlessBlank(z.enum(SIZE_BANDS)),
    occasion: unlessBlank(z.enum(OCCASIONS)),
});
export type VesselFilters = z.infer<typeof VesselFilters>;

export const VesselSearch = VesselFilters.extend({
    sort: unlessBlank(z.enum(SEARCH_SORTS).describe("`price` is lowest first and `capacity` largest first.")),
    cursor: unlessBlank(z.string().max(MAX_TEXT_LENGTH)),
});
export type VesselSearch = z.infer<typeof VesselSearch>;

export const FreeDatesQuery = z
    .object({
        from: unlessBlank(CalendarDate.describe("YYYY-MM-DD. Left out, the first bookable date.")),
        to: unlessBlank(CalendarDate.describe("YYYY-MM-DD, included. Left out, the last bookable date.")),
        startTime: unlessBlank(ClockTime.describe("HH:mm. Left out, any of the vessel's start times.")),
    })
    .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], message: "before_from" });
export type FreeDatesQuery = z.infer<typeof FreeDatesQuery>;
