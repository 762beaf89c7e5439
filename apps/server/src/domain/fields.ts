import {
    isCalendarDate,
    isClockTime,
    readCpf,
    readEmail,
    tidyLines,
    tidyText,
    withoutInvisibles,
} from "@boat-rental/core";
import { readMobile } from "@boat-rental/core/mobile-number";
import { z } from "zod";

// Request fields that several routes share. The message of a custom issue is the code that `fields` reports.

const MAX_TYPED_LENGTH = 300;

/** A string that `read` turns into its clean form, or refuses with `code`. */
export function typed<T>(
    read: (text: string) => T | null,
    code: string
): z.ZodPipe<z.ZodString, z.ZodTransform<Awaited<T>, string>> {
    return z
        .string()
        .max(MAX_TYPED_LENGTH)
        .transform((text, context) => {
            const clean = read(withoutInvisibles(text));
            if (clean === null) context.addIssue({ code: "custom", message: code });
            return clean ?? z.NEVER;
        });
}

/** One tidied line of a person's text. */
export function textLine(maxLength: number, minLength = 1): z.ZodString {
    return z.string().overwrite(tidyText).min(minLength).max(maxLength);
}

/** A description, reason or note, which keeps its line breaks. */
export function textLines(maxLength: number, minLength = 1): z.ZodString {
    return z.string().overwrite(tidyLines).min(minLength).max(maxLength);
}

export const Id = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });
export const Email = typed(readEmail, "invalid_email");
export const Cpf = typed(readCpf, "invalid_cpf");
export const Mobile = typed(readMobile, "invalid_mobile");
export const CalendarDate = z
    .string()
    .overwrite(withoutInvisibles)
    .refine(isCalendarDate, "invalid_date")
    .describe("YYYY-MM-DD");
export const ClockTime = z
    .string()
    .overwrite(withoutInvisibles)
    .refine(isClockTime, "invalid_time")
    .describe("HH:mm, Brasília time");
export const Cents = z.int().min(0).max(2_000_000_000);

/** In answers: an ISO 8601 instant in UTC. */
export const Instant = z.string().describe("ISO 8601 instant");

export function iso(instant: number): string {
    return new Date(instant).toISOString();
}
