import { dateOf, dateParts, timeOf, type Language } from "@boat-rental/core";
import { catalogues } from "./catalogues";

/** "13 mar", "sáb, 13 mar", "sáb, 13 mar 2027", "sábado, 13 de março de 2027", "março de 2027". */
export type DateStyle = "short" | "weekday" | "medium" | "long" | "month";

const WITH_YEAR = {
    short: "shortWithYear",
    weekday: "medium",
    medium: "medium",
    long: "long",
    month: "month",
} as const;

/** Fills a date pattern's `{{blanks}}`. A calendar words too many dates to call i18next for each. */
function fillBlanks(message: string, values: Record<string, string | number>): string {
    return message.replace(/{{(\w+)}}/g, (blank, name: string) => String(values[name] ?? blank));
}

const inAnotherYear = (date: string, today: string = date): boolean => date.slice(0, 4) !== today.slice(0, 4);

/**
 * Words a `YYYY-MM-DD` date from the translations, since a phone's Intl may lack the names.
 * Given `today`, a date in another year says its year in any style.
 */
export function formatDate(date: string, language: Language, style: DateStyle = "weekday", today?: string): string {
    const { dates } = catalogues[language].translation;
    const parts = dateParts(date);
    const month = dates.months[parts.month - 1] ?? "";
    const weekday = dates.weekdays[parts.weekday] ?? "";
    const pattern = dates[inAnotherYear(date, today) ? WITH_YEAR[style] : style];
    return fillBlanks(pattern, { ...parts, month, weekday, mon: month.slice(0, 3), wkd: weekday.slice(0, 3) });
}

/** "13–14 mar", "27 fev – 2 mar", "30 dez – 1 jan 2028". One day reads as `formatDate` has it. */
export function formatDateRange(from: string, to: string, language: Language, today?: string): string {
    if (from === to) return formatDate(from, language, "weekday", today);
    if (from.slice(0, 7) !== to.slice(0, 7)) {
        return `${formatDate(from, language, "short")} – ${formatDate(to, language, "short", today)}`;
    }
    const { dates } = catalogues[language].translation;
    const { day, month, year } = dateParts(from);
    const blanks = { day: `${day}–${dateParts(to).day}`, mon: dates.months[month - 1]?.slice(0, 3) ?? "", year };
    return fillBlanks(inAnotherYear(from, today) ? dates.shortWithYear : dates.short, blanks);
}

/** "sáb, 13 mar, 09:00", in Brasília time. */
export function formatInstant(instant: number, language: Language, today?: string): string {
    return `${formatDate(dateOf(instant), language, "weekday", today)}, ${timeOf(instant)}`;
}
