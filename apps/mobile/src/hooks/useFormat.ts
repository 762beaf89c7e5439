import { dateOf, DAY_MS, formatMoney, HOUR_MS, MINUTE_MS, type Language } from "@boat-rental/core";
import { selectClockOffset, useAppSelector } from "@boat-rental/redux";
import { formatDate, formatDateRange, formatInstant, type DateStyle } from "@boat-rental/translations";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

export interface Format {
    language: Language;
    money: (cents: number, style?: "exact" | "short") => string;
    /** Takes a `YYYY-MM-DD` date. One in another year says its year. */
    date: (date: string, style?: DateStyle) => string;
    /** "13–14 mar". */
    dateRange: (from: string, to: string) => string;
    /** Takes milliseconds or ISO 8601, and answers in Brasília time: "sáb, 13 mar, 09:00". */
    instant: (instant: number | string) => string;
    /** "4 h" or "4 h 30 min". */
    hours: (hours: number) => string;
    /** Time left or elapsed: "2 d 3 h", "3 h 05 min", and "29:59" in the last hour. */
    span: (ms: number) => string;
    decimal: (value: number) => string;
    /** "Ana, Bia e Caio". */
    list: (items: readonly string[]) => string;
}

/** `toLocaleString` builds one of these at every call. */
const DECIMALS: Record<Language, Intl.NumberFormat> = {
    "pt-BR": new Intl.NumberFormat("pt-BR"),
    en: new Intl.NumberFormat("en"),
};

const twoDigits = (value: number): string => String(value).padStart(2, "0");

function createFormat(t: TFunction, language: Language, clockOffset: number): Format {
    const today = (): string => dateOf(Date.now() + clockOffset);
    return {
        language,
        date: (date, style) => formatDate(date, language, style, today()),
        dateRange: (from, to) => formatDateRange(from, to, language, today()),
        money: (cents, style) => formatMoney(cents, language, style),
        instant: (instant) => formatInstant(new Date(instant).getTime(), language, today()),
        hours(hours) {
            const minutes = Math.round((hours % 1) * 60);
            return t(minutes ? "dates.hoursMinutes" : "dates.hours", { hours: Math.floor(hours), minutes });
        },
        span(ms) {
            const whole = Math.max(0, ms);
            const hours = Math.floor(whole / HOUR_MS);
            const minutes = twoDigits(Math.floor(whole / MINUTE_MS) % 60);
            if (hours > 48) return t("dates.daysHours", { days: Math.floor(whole / DAY_MS), hours: hours % 24 });
            if (hours > 0) return t("dates.hoursMinutes", { hours, minutes });
            return `${minutes}:${twoDigits(Math.floor(whole / 1000) % 60)}`;
        },
        decimal: (value) => DECIMALS[language].format(value),
        list: (items) =>
            items.length < 2
                ? items.join("")
                : t("common.list", { most: items.slice(0, -1).join(", "), last: items.at(-1) }),
    };
}

export function useFormat(): Format {
    const { t, i18n } = useTranslation();
    const language = i18n.language as Language;
    const clockOffset = useAppSelector(selectClockOffset);
    return useMemo(() => createFormat(t, language, clockOffset), [t, language, clockOffset]);
}
