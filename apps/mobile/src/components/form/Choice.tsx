import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../../theme";
import type { IconName } from "../Icon";
import { Chip } from "./Chip";
import { ChoiceCard, type ChoiceCardContent } from "./ChoiceCard";
import { FieldMessage } from "./FieldMessage";
import { useField, type FieldBinding } from "./useField";

export interface ChoiceOption<Value> extends ChoiceCardContent {
    value: Value;
    /** Shown on chips only. */
    icon?: IconName;
}

interface ChoiceLook<Value> {
    label: string;
    /** Keeps the label for screen readers only, as under a Section's title. */
    hideLabel?: boolean;
    hint?: string;
    look?: "chips" | "cards";
    /** Checkboxes in place of radios. */
    multiple?: boolean;
    options: readonly ChoiceOption<Value>[];
}

interface ChoiceProps<Value> extends ChoiceLook<Value> {
    value: Value | readonly Value[] | null | undefined;
    /** Gets the option that was pressed. */
    onChange: (value: Value) => void;
    error?: string;
}

export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
    const { label, hideLabel, hint, look = "chips", multiple, options, value, onChange, error } = props;
    const Option = look === "chips" ? Chip : ChoiceCard;
    const chosen: unknown[] = [value].flat();

    return (
        <View style={styles.stack}>
            {!hideLabel && <Text variant="labelLarge">{label}</Text>}
            <View
                role={multiple ? "group" : "radiogroup"}
                aria-label={label}
                style={[styles.stack, look === "chips" && styles.chips]}
            >
                {options.map((option) => (
                    <Option
                        key={option.value}
                        {...option}
                        role={multiple ? "checkbox" : "radio"}
                        selected={chosen.includes(option.value)}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}

/** With `multiple`, the form's value is an array. */
export function FormChoice<Values extends FieldValues, Output, Value extends string | number>({
    control,
    name,
    ...props
}: FieldBinding<Values, Output> & ChoiceLook<Value>): ReactElement {
    const { field, error } = useField({ control, name });
    const toggled = (value: Value): Value[] => {
        const chosen: Value[] = field.value ?? [];
        return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
    };
    const onChange = (value: Value): void => field.onChange(props.multiple ? toggled(value) : value);
    return <Choice<Value> {...props} value={field.value} onChange={onChange} error={error} />;
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, chips: { flexDirection: "row", flexWrap: "wrap" } });
