import en from "./en.json";
import type ptBR from "./pt-BR.json";

/** Typed so that a key missing from English fails the type check. */
export const english: { translation: typeof ptBR } = { translation: en };

/** The server and the phones have it from the start. */
export async function loadEnglish(): Promise<void> {}
