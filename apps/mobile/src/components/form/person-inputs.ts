import type { TextInputProps } from "react-native";

/** The keypad and autofill of each personal field. */
export const personInputs = {
    name: { autoComplete: "name", autoCapitalize: "words" },
    email: { autoComplete: "email", inputMode: "email", autoCapitalize: "none", autoCorrect: false },
    cpf: { inputMode: "numeric", placeholder: "000.000.000-00" },
    phone: { autoComplete: "tel", inputMode: "tel", placeholder: "(11) 98765-4321" },
} satisfies Record<string, TextInputProps>;

export const codeInput = {
    inputMode: "numeric",
    autoComplete: "one-time-code",
    placeholder: "000000",
} satisfies TextInputProps;
