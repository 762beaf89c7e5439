import { dateOf, dateParts, timeOf, type Language } from "@boat-rental/core";
import { catalogues, fillBlanks } from "./catalogues";

/** "13 mar", "sáb, 13 mar", "sáb, 13 mar 2027", "sábado, 13 de março de 2027", "março de 2027". */
export type DateStyle = "short" | "weekday" | "medium" | "long" | "month";

/** Words a `YYYY-MM-DD` date from the translations, since a phone's Intl may lack the names. */
export function formatDate(date: string, language: Language, style: DateStyle = "weekday"): string {
    const { dates } = catalogues[language].translation;
    const parts = dateParts(date);
    const month = dates.months[parts.month - 1] ?? "";
    const weekday = dates.weekdays[parts.weekday] ?? "";
    return fillBlanks(dates[style], { ...parts, month, weekday, mon: month.slice(0, 3), wkd: weekday.slice(0, 3) });
}

/** "sáb, 13 mar, 09:00", in Brasília time. */
export function formatInstant(instant: number, language: Language): string {
    return `${formatDate(dateOf(instant), language)}, ${timeOf(instant)}`;
}
