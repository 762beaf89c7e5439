import type { Language } from "@boat-rental/core";
import en from "./en";
import ptBR from "./pt-BR";

export type Messages = typeof ptBR;

/** Typed so that a key missing from English fails the type check. */
export const catalogues: Record<Language, { translation: Messages }> = {
    "pt-BR": { translation: ptBR },
    en: { translation: en },
};

/** Fills a message's `{{blanks}}`, for places where a call to i18next would cost too much. */
export function fillBlanks(message: string, values: Record<string, string | number>): string {
    return message.replace(/{{(\w+)}}/g, (blank, name: string) => String(values[name] ?? blank));
}
