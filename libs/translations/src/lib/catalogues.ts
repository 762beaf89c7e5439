import type { Language } from "@boat-rental/core";
import { english } from "./english";
import ptBR from "./pt-BR.json";

export type Messages = typeof ptBR;

export const catalogues: Record<Language, { translation: Messages }> = {
    "pt-BR": { translation: ptBR },
    en: english,
};

/** Fills a message's `{{blanks}}`, for places where a call to i18next would cost too much. */
export function fillBlanks(message: string, values: Record<string, string | number>): string {
    return message.replace(/{{(\w+)}}/g, (blank, name: string) => String(values[name] ?? blank));
}
