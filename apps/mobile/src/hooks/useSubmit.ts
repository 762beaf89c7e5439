import { toApiError } from "@boat-rental/api";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useKeptForm } from "./useKeptForm";
import { useAction } from "./useAction";

export interface Submission {
    submit: () => void;
    submitting: boolean;
    /** A failure that no field of the form could show. Give it to an ErrorNotice. */
    error: unknown;
}

/** Validates, runs `send` once however fast the taps, and puts the server's field errors beside their fields. */
export function useSubmit<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    send: (values: Output) => Promise<unknown>
): Submission {
    useKeptForm(form);

    const sendValid = async (values: Output): Promise<void> => {
        try {
            await send(values);
        } catch (failure) {
            const placeable = Object.entries(toApiError(failure).fields ?? {}).filter(
                ([name]) => form.getValues(name as FieldPath<Values>) !== undefined
            );
            placeable.forEach(([name, message], index) =>
                form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 })
            );
            if (placeable.length === 0) throw failure;
        }
    };

    const { run, running, error } = useAction(() => form.handleSubmit(sendValid)());
    return { submit: run, submitting: running, error };
}
