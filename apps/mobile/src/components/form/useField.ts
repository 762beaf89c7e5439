import {
    useController,
    type Control,
    type ControllerRenderProps,
    type FieldPath,
    type FieldValues,
} from "react-hook-form";
import { useErrorText } from "../../hooks/useErrorText";

export interface FieldBinding<Values extends FieldValues, Output = Values> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** Schemas and the server both give an error as a code; this is where it becomes words. */
export function useField<Values extends FieldValues, Output>(
    binding: FieldBinding<Values, Output>
): { field: ControllerRenderProps<Values>; error: string | undefined } {
    const errorText = useErrorText();
    const { field, fieldState } = useController(binding);
    return { field, error: fieldState.error && errorText(fieldState.error.message ?? "invalid") };
}
