import { dictionary } from "@zxcvbn-ts/language-common";

/** The list is of the whole world's leaks, and lacks some that are first guesses here. */
const LOCAL = [
    "abordo",
    "a bordo",
    "mudar",
    "trocar",
    "minhasenha",
    "novasenha",
    "corinthians",
    "deusefiel",
    "lancha",
    "87654321",
];
const COMMON = new Set([...dictionary["passwords-common"], ...LOCAL]);

/** A listed password, one with a few digits or signs after it, or a short run said over and over. */
export function isCommonPassword(password: string): boolean {
    const lower = password.normalize("NFKC").toLowerCase();
    return COMMON.has(lower) || COMMON.has(lower.replace(/(?<=\p{L})\P{L}{1,6}$/u, "")) || /^(.{1,4})\1+$/u.test(lower);
}
