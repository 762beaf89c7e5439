import {
    MAX_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    readCpf,
    readEmail,
    readMobile,
} from "@boat-rental/core";
import { string, type StringSchema } from "yup";

/** A required text that one of the core's readers must understand. Messages are error codes. */
export function readableBy(read: (typed: string) => unknown, code: string): StringSchema<string> {
    return string()
        .required("required")
        .test(code, code, (typed) => !typed || read(typed) !== null);
}

export const personRules = {
    name: string().trim().required("required").max(MAX_NAME_LENGTH, "too_long"),
    email: readableBy(readEmail, "invalid_email"),
    cpf: readableBy(readCpf, "invalid_cpf"),
    phone: readableBy(readMobile, "invalid_mobile"),
    password: string()
        .required("required")
        .min(MIN_PASSWORD_LENGTH, "password_too_short")
        .max(MAX_PASSWORD_LENGTH, "too_long"),
};
