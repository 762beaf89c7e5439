import { readFileSync } from "node:fs";

const PAGE = readFileSync(new URL("../../../../docs/usage/production.md", import.meta.url), "utf8");

/** The code blocks under one heading of the production page, with its example values replaced by the test's own. */
export function blocksUnder(heading: string, replacements: Record<string, string> = {}): string[] {
    let section = PAGE.split(/^## /m).find((part) => part.startsWith(`${heading}\n`));
    if (!section) throw new Error(`The production page has no heading "${heading}".`);
    for (const [example, value] of Object.entries(replacements)) {
        if (!section.includes(example)) throw new Error(`"${heading}" no longer has ${example}.`);
        section = section.replaceAll(example, () => value);
    }
    return [...section.matchAll(/^```(?:sh|nginx)\n(.*?)^```$/gms)].map(([, block = ""]) => block);
}
