import ptBR from "./pt-BR.json";

/** A browser downloads English only when it is asked for. */
export const english = { translation: ptBR };

export async function loadEnglish(): Promise<void> {
    english.translation = (await import("./en.json")).default;
}
