/** The parts that are there, one a line. */
export function lines(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join("\n");
}
