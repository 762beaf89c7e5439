import { tidyLines, tidyText } from "@boat-rental/core";
import { string, type StringSchema } from "yup";

// Texts are measured as the server will store them.

export function optionalLines(maxLength: number): StringSchema<string> {
    return string().defined().transform(tidyLines).max(maxLength, "too_long");
}

export function requiredText(maxLength: number, multiline = false): StringSchema<string> {
    return string()
        .transform(multiline ? tidyLines : tidyText)
        .max(maxLength, "too_long")
        .required("required");
}
