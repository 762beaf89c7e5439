import type { VesselValues } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { Choice, type ChoiceOption } from "../../../components/form/Choice";
import { useField, type FieldBinding } from "../../../components/form/useField";

interface FormOptionalChoiceProps extends FieldBinding<VesselValues> {
    label: string;
    options: ChoiceOption<string>[];
}

/** Pressing the chosen option again takes the answer back. */
export function FormOptionalChoice({ control, name, ...look }: FormOptionalChoiceProps): ReactElement {
    const { field, error } = useField({ control, name });
    const chosen = String(field.value);
    return (
        <Choice
            {...look}
            value={chosen}
            error={error}
            onChange={(value) => field.onChange(value === chosen ? "" : value)}
        />
    );
}
