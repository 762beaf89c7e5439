import { useEffect, useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import type { FieldBinding } from "./useField";

/** Half an address always looks like a slip. */
const TYPING_PAUSE_MS = 600;

/** Goes under an e-mail field, and offers the address that was probably meant. */
export function EmailSuggestion<Values extends FieldValues>(binding: FieldBinding<Values>): ReactElement | null {
    const { t } = useTranslation();
    const { value: typed, onChange } = useController(binding).field;
    const [suggestion, setSuggestion] = useState<{ typed: string; email: string | null }>();

    useEffect(() => {
        if (!typed) return;
        const timer = setTimeout(() => {
            import("@boat-rental/core/email-suggestion").then(
                ({ suggestEmail }) => setSuggestion({ typed, email: suggestEmail(typed) }),
                // The form works without it.
                () => {}
            );
        }, TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [typed]);

    const email = suggestion?.typed === typed && suggestion?.email;
    return email ? (
        <Button kind="tonal" label={t("person.didYouMean", { email })} onPress={() => onChange(email)} />
    ) : null;
}
