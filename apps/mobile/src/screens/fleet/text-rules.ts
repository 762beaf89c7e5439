import { tidyText } from "@boat-rental/core";
import { string, type StringSchema } from "yup";

/** Measured as the server will store it. */
export function optionalText(maxLength: number): StringSchema<string> {
    return string().defined().transform(tidyText).max(maxLength, "too_long");
}

export function requiredText(maxLength: number): StringSchema<string> {
    return optionalText(maxLength).required("required");
}
