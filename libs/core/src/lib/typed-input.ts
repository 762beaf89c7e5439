import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { isValidEmail } from "@brazilian-utils/brazilian-utils/is-valid-email";

// Each reader returns the clean form of what a person typed, or null when it cannot be read safely.

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_LABEL_LENGTH = 40;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** The same, but for the joiners, selectors and tags that an emoji is made of, which the group catches. */
const INVISIBLE_OUTSIDE_EMOJI =
    /([\p{Extended_Pictographic}\p{Emoji_Modifier}](?:\u200d|\ufe0e|\ufe0f|[\u{e0020}-\u{e007f}])+|\ufe0f\u20e3)|\p{Default_Ignorable_Code_Point}/gu;

/** For a number, code or address. Text copied from a chat or a contact card brings such characters along. */
export function withoutInvisibles(typed: string): string {
    return typed.replace(INVISIBLE, "").trim();
}

export function readCpf(typed: string): string | null {
    const digits = typed.replace(/\D/g, "");
    return digits.length === 11 && isValidCpf(digits) ? digits : null;
}

/** For finding an account, which may have been made with an address that `readEmail` refuses. */
export function readAccountEmail(typed: string): string | null {
    const email = withoutInvisibles(typed).toLowerCase();
    return email.length <= 254 && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email) ? email : null;
}

export function readEmail(typed: string): string | null {
    const email = readAccountEmail(typed);
    return email !== null && isValidEmail(email) ? email : null;
}

// Three digits after a dot are thousands; one or two are decimals. "1,500" fits neither, and is refused.
const DECIMAL_FORMS = [/^([1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,(\d{1,2}))?$/, /^([1-9]\d{0,2}(?:,\d{3})+|\d+)\.(\d{1,2})$/];
const MAX_DECIMAL_LENGTH = 15;

function readHundredths(text: string): number | null {
    const match = DECIMAL_FORMS.map((form) => form.exec(text)).find(Boolean);
    if (!match || text.length > MAX_DECIMAL_LENGTH) return null;
    const [, whole = "", fraction = ""] = match;
    return Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
}

/** A price in reais, as cents. */
export function readPrice(typed: string): number | null {
    return readHundredths(withoutInvisibles(typed).replace(/^R\$\s*/i, ""));
}

/** A length or duration, with a decimal comma or point. */
export function readDecimal(typed: string): number | null {
    const hundredths = readHundredths(withoutInvisibles(typed));
    return hundredths === null ? null : hundredths / 100;
}

/** One line of text, without stray spaces or invisible characters. */
export function tidyText(typed: string): string {
    return typed
        .replace(INVISIBLE_OUTSIDE_EMOJI, "$1")
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
}

/** Several tidied lines, with at most one empty line in a row. */
export function tidyLines(typed: string): string {
    return typed
        .split(/\r\n|[\n\r\u2028\u2029]/)
        .map(tidyText)
        .join("\n")
        .replace(/\n{3,}/g, "\n\n")
        .trim();
}

/** What makes "buzios" and "BÚZIOS " the same city. */
export function cityKey(typed: string): string {
    return tidyText(withoutInvisibles(typed))
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}

export function firstName(fullName: string): string {
    return tidyText(fullName).split(" ")[0] ?? "";
}
