import { invalid } from "../../domain/errors";

const MAX_NESTING = 10;

/** PostgreSQL stores neither NUL nor half of a surrogate pair, which a length limit can leave of an emoji. */
function storableText(text: string): string {
    return text.replace(/[\0\p{Surrogate}]/gu, (character) => (character === "\0" ? " " : "\ufffd"));
}

/** Mends every text of a parsed body, query or path in place, and refuses nesting past the limit. */
export function makeStorable(input: unknown, depth = 1): unknown {
    if (typeof input === "string") return storableText(input);
    if (typeof input !== "object" || input === null || Buffer.isBuffer(input)) return input;
    if (depth > MAX_NESTING)
        throw invalid("body", "invalid_input", `The body nests deeper than ${MAX_NESTING} levels.`);
    const container = input as Record<string, unknown>;
    for (const key of Object.keys(container)) container[key] = makeStorable(container[key], depth + 1);
    return container;
}
