import { DateTime, IANAZone, type DateTimeMaybeValid } from "luxon";

/** Instants are milliseconds since 1970. Calendar dates are `YYYY-MM-DD` and times `HH:mm`, in Brasília time. */
export const TIME_ZONE = "America/Sao_Paulo";
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_REMEMBERED_OFFSETS = 50_000;

/** Each offset costs luxon an Intl call, which would dominate a request. Offsets change only on the hour. */
class RememberingZone extends IANAZone {
    private readonly offsets = new Map<number, number>();

    override offset(instant: number): number {
        const hour = Math.floor(instant / HOUR_MS);
        let offset = this.offsets.get(hour);
        if (offset === undefined) {
            if (this.offsets.size >= MAX_REMEMBERED_OFFSETS) this.offsets.clear();
            offset = super.offset(instant);
            this.offsets.set(hour, offset);
        }
        return offset;
    }
}

const brasilia = { zone: new RememberingZone(TIME_ZONE), locale: "en-US" };

function inBrasilia(instant: number): DateTimeMaybeValid {
    return DateTime.fromMillis(instant, brasilia);
}

export function isCalendarDate(text: string): boolean {
    // A day past the month's end either rolls over or is refused, depending on the engine.
    return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function isClockTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** NaN for what is no date or time. It spares luxon's parser, which a search would run for every start time. */
export function instantOf(date: string, time: string): number {
    if (!isCalendarDate(date) || !isClockTime(time)) return NaN;
    const onTheWall = Date.parse(`${date}T${time}Z`);
    const offsetAt = (instant: number): number => brasilia.zone.offset(instant) * MINUTE_MS;
    return onTheWall - offsetAt(onTheWall - offsetAt(onTheWall));
}

export function dateOf(instant: number): string {
    return inBrasilia(instant).toISODate() ?? "";
}

export function timeOf(instant: number): string {
    return inBrasilia(instant).toISOTime()?.slice(0, 5) ?? "";
}

export function addDays(date: string, days: number): string {
    return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(instant: number, months: number): number {
    return inBrasilia(instant).plus({ months }).toMillis();
}

export interface DateParts {
    year: number;
    /** 1 is January. */
    month: number;
    day: number;
    /** 0 is Sunday. */
    weekday: number;
}

/** Numbers only: month and weekday names come from the translations. */
export function dateParts(date: string): DateParts {
    const day = new Date(date);
    return {
        year: day.getUTCFullYear(),
        month: day.getUTCMonth() + 1,
        day: day.getUTCDate(),
        weekday: day.getUTCDay(),
    };
}
