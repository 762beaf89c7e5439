import { withoutInvisibles } from "./typed-input";

export const RECOVERY_LINK_MINUTES = 60;
export const MAILED_CODE_DIGITS = 6;
export const EMAIL_CODE_HOURS = 24;
export const PROOF_CODE_MINUTES = 30;
/** How many accounts' marks of an earlier sign-in one device keeps. */
export const MAX_DEVICE_TOKENS = 5;

/** The phone app comes back to this address from a social sign-in. */
export const SOCIAL_RETURN_URL = "abordo://social-return";
/** In a browser, the provider's window reports back on the BroadcastChannel of this name. */
export const SOCIAL_RETURN_CHANNEL = "social-return";

interface Addresses {
    email: string | null;
    pendingEmail?: string | null;
    /** A user whom an earlier release stored on the phone has no such flag, and counts as confirmed. */
    emailConfirmed?: boolean;
}

/** The address that is waiting for its code, if any. */
export function emailToConfirm(user: Addresses | null): string | null {
    return user?.pendingEmail ?? (user?.emailConfirmed === false ? user.email : null);
}

function readBankNumber(typed: string, form: RegExp): string | null {
    const clean = withoutInvisibles(typed)
        .toUpperCase()
        .replace(/[\s.]/g, "")
        .replace(/[\u2010-\u2015]/g, "-");
    return form.test(clean) ? clean : null;
}

/** A bank branch, with or without its check digit, which some banks write as a letter. */
export function readBranch(typed: string): string | null {
    return readBankNumber(typed, /^\d{1,5}(-?[\dXP])?$/);
}

export function readAccountNumber(typed: string): string | null {
    return readBankNumber(typed, /^\d{1,20}-?[\dXP]$/);
}

export function readMailedCode(typed: string): string | null {
    const digits = withoutInvisibles(typed).replace(/[\s.-]/g, "");
    return /^\d+$/.test(digits) && digits.length === MAILED_CODE_DIGITS ? digits : null;
}

/** "529.982.247-25", from its 11 digits. */
export function formatCpf(cpf: string): string {
    return cpf.replace(/^(\d{3})(\d{3})(\d{3})/, "$1.$2.$3-");
}

/** "(11) 98765-4321", from E.164. It also fits a landline. */
export function formatMobile(phone: string): string {
    return phone.replace(/^\+55(\d{2})(\d{4,5})(\d{4})$/, "($1) $2-$3");
}
