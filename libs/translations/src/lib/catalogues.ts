import type { Language } from "@boat-rental/core";
import { english } from "./english";
import ptBR from "./pt-BR.json";

export type Messages = typeof ptBR;

export const catalogues: Record<Language, { translation: Messages }> = {
    "pt-BR": { translation: ptBR },
    en: english,
};
