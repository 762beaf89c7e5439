import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";

// Each reader returns the clean form of what a person typed, or null when it cannot be read safely.

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_LABEL_LENGTH = 40;

export function readCpf(typed: string): string | null {
    const digits = typed.replace(/\D/g, "");
    return digits.length === 11 && isValidCpf(digits) ? digits : null;
}

export function readEmail(typed: string): string | null {
    const email = tidyText(typed).toLowerCase();
    return email.length <= 254 && /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/.test(email)
        ? email
        : null;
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
    return readHundredths(typed.trim().replace(/^R\$\s*/i, ""));
}

/** A length or duration, with a decimal comma or point. */
export function readDecimal(typed: string): number | null {
    const hundredths = readHundredths(typed.trim());
    return hundredths === null ? null : hundredths / 100;
}

/** One line of text, without stray spaces or invisible characters. */
export function tidyText(typed: string): string {
    return typed
        .normalize("NFC")
        .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
}

/** What makes "buzios" and "BÚZIOS " the same city. */
export function cityKey(typed: string): string {
    return tidyText(typed)
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}

export function firstName(fullName: string): string {
    return tidyText(fullName).split(" ")[0] ?? "";
}
