import en from "./lib/en";
import ptBR from "./lib/pt-BR";

export type Messages = typeof ptBR;

/** Typed so that a key missing from English fails the type check. */
export const catalogues: Record<"pt-BR" | "en", { translation: Messages }> = {
    "pt-BR": { translation: ptBR },
    en: { translation: en },
};
