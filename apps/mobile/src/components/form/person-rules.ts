import {
    MAX_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    readAccountEmail,
    readCpf,
    readEmail,
    withoutInvisibles,
} from "@boat-rental/core";
import { string, type StringSchema } from "yup";

/** A required text that one of the core's readers must understand. Messages are error codes. */
export function readableBy(read: (typed: string) => unknown, code: string): StringSchema<string> {
    return string()
        .required("required")
        .test(code, code, (typed) => !typed || read(withoutInvisibles(typed)) !== null);
}

/** When the phone library cannot be loaded, the server still checks the number. */
function couldBeMobile(typed: string): Promise<boolean> {
    return import("@boat-rental/core/mobile-number").then(
        ({ readMobile }) => readMobile(typed) !== null,
        () => true
    );
}

export const accountEmailRule = readableBy(readAccountEmail, "invalid_email");

export const personRules = {
    name: string().trim().required("required").max(MAX_NAME_LENGTH, "too_long"),
    email: readableBy(readEmail, "invalid_email"),
    cpf: readableBy(readCpf, "invalid_cpf"),
    phone: string()
        .required("required")
        .test("invalid_mobile", "invalid_mobile", (typed) => !typed || couldBeMobile(typed)),
    password: string()
        .required("required")
        .min(MIN_PASSWORD_LENGTH, "password_too_short")
        .max(MAX_PASSWORD_LENGTH, "too_long"),
};
