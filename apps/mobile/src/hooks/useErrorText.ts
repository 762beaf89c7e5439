import { toApiError } from "@boat-rental/api";
import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";
import { useFormat } from "./useFormat";

/** The translation sections that hold error codes, one for each area. */
const SECTIONS = ["errors", "tripErrors", "fleetErrors", "accountErrors"];

/** Words for a failed call or a field's error code. A text may quote the error's `{{amount}}` and `{{minutes}}`. */
export function useErrorText(): (error: unknown) => string {
    const { t } = useTranslation();
    const format = useFormat();

    return (error) => {
        const {
            code,
            fields = {},
            amountCents = 0,
            retryAfterSeconds = 0,
        } = typeof error === "string" ? { code: error } : toApiError(error);
        const fallback = typeof error === "string" ? "errors.invalid" : "errors.unexpected";
        const keys = [code, ...Object.values(fields)].flatMap((one) => SECTIONS.map((section) => `${section}.${one}`));
        const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
        return t([...keys, fallback] as ParseKeys[], { amount: format.money(amountCents), minutes });
    };
}
