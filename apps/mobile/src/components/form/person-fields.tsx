import { formatCpf, formatMobile } from "@boat-rental/core";
import type { ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EmailSuggestion } from "./EmailSuggestion";
import { personInputs } from "./person-inputs";
import { FormTextField } from "./TextField";

interface PersonFieldProps<Values extends FieldValues> {
    control: Control<Values, unknown, Values>;
    name: FieldPath<Values> & keyof typeof personInputs;
    hint?: string;
    enterKeyHint?: "next";
    onSubmitEditing?: () => void;
}

/** Only bare digits are touched: any other form is already as its owner writes it. */
const PUNCTUATION: Record<string, (typed: string) => string> = {
    cpf: (typed) => typed.replace(/^\d{11}$/, formatCpf),
    phone: (typed) => typed.replace(/^[1-9]\d{10}$/, (digits) => formatMobile(`+55${digits}`)),
};

/** A personal field with its usual label, keypad and autofill. */
export function PersonField<Values extends FieldValues>(props: PersonFieldProps<Values>): ReactElement {
    const { t } = useTranslation();
    const name: keyof typeof personInputs = props.name;
    return (
        <>
            <FormTextField {...props} label={t(`person.${name}`)} tidy={PUNCTUATION[name]} {...personInputs[name]} />
            {name === "email" && <EmailSuggestion control={props.control} name={props.name} />}
        </>
    );
}

export function NewPasswordField<Values extends { password: string }>(
    props: Omit<PersonFieldProps<Values>, "name">
): ReactElement {
    const { t } = useTranslation();
    const words = { label: t("profile.newPassword"), hint: t("person.passwordHint") };
    return (
        <FormTextField
            {...props}
            {...words}
            name={"password" as FieldPath<Values>}
            password
            autoComplete="new-password"
        />
    );
}
