import { formatMoney, HOUR_MS, MINUTE_MS, type Language } from "@boat-rental/core";
import { catalogues, formatDate, formatInstant, type DateStyle, type Messages } from "@boat-rental/translations";
import { createInstance } from "i18next";

type KeysOf<Tree> = {
    [Name in keyof Tree & string]: Tree[Name] extends string
        ? Name extends `${infer Plural}_${"one" | "other"}`
            ? Plural
            : Name
        : `${Name}.${KeysOf<Omit<Tree[Name], keyof unknown[]>>}`;
}[keyof Tree & string];

export type MessageKey = KeysOf<Messages>;

/** How the server speaks in one language. All of it is plain text, in Brasília time. */
export interface Wording {
    /** A `count` among the values picks the plural form. */
    t(key: MessageKey, values?: Record<string, string | number>): string;
    money(cents: number): string;
    /** Given `today`, a date in another year says its year. */
    date(date: string, style?: DateStyle, today?: string): string;
    instant(instant: number): string;
    /** "25 min", "6 h" or "4 h 30 min". */
    span(ms: number): string;
}

function createWording(language: Language): Wording {
    const i18n = createInstance({
        lng: language,
        resources: catalogues,
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    void i18n.init();

    // Finding a message costs three times as much as filling it in, so each is looked up once.
    const messages = new Map<string, string>();
    const t: Wording["t"] = (key, values) => {
        const count = values?.["count"];
        const form = count === undefined ? key : `${key} ${count}`;
        let message = messages.get(form);
        if (message === undefined) {
            message = i18n.t(key, { skipInterpolation: true, ...(count !== undefined && { count: Number(count) }) });
            messages.set(form, message);
        }
        return values ? i18n.services.interpolator.interpolate(message, values, language, {}) : message;
    };

    return {
        t,
        date: (date, style, today) => formatDate(date, language, style, today),
        money: (cents) => formatMoney(cents, language),
        instant: (instant) => formatInstant(instant, language),
        span(ms) {
            const hours = Math.floor(ms / HOUR_MS);
            const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
            if (hours === 0) return t("pages.minutes", { minutes: Math.max(1, minutes) });
            return t(minutes === 0 ? "dates.hours" : "dates.hoursMinutes", { hours, minutes });
        },
    };
}

export const WORDING: Record<Language, Wording> = { "pt-BR": createWording("pt-BR"), en: createWording("en") };
