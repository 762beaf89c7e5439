// An entry point of its own, so that the app loads the checker only when a form needs it.
import { POPULAR_DOMAINS, POPULAR_SLDS, POPULAR_TLDS, run } from "@zootools/email-spell-checker";
import { readEmail } from "./typed-input";

// Left to its own lists, the checker takes every ".com.br" for a slip.
const LISTS = {
    domains: [...POPULAR_DOMAINS, "globo.com", ...["uol", "bol", "terra", "ig", "oi"].map((name) => `${name}.com.br`)],
    secondLevelDomains: [...POPULAR_SLDS, "gmail"],
    topLevelDomains: [
        ...["com", "net", "org", "gov", "edu", "adv", "eng"].map((kind) => `${kind}.br`),
        ...POPULAR_TLDS,
    ],
};

/** The address that was probably meant, or null when this one looks right. */
export function suggestEmail(typed: string): string | null {
    const email = readEmail(typed);
    return (email && run({ email, ...LISTS })?.full) || null;
}
