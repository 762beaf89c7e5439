import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "react-native-paper";
import { DISPLAY_FONT, radius, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { IconButton } from "../IconButton";
import { QuietText } from "../QuietText";
import { FieldMessage } from "./FieldMessage";
import { useField, type FieldBinding } from "./useField";

interface StepperLimits {
    label: string;
    hint?: string;
    min: number;
    max: number;
}

interface StepperProps extends StepperLimits {
    /** 0 while the box is empty. A typed number may lie outside the limits: say so in `error`. */
    value: number;
    onChange: (value: number) => void;
    error?: string;
}

export function Stepper({ label, hint, min, max, value, onChange, error }: StepperProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const step = (by: number): void => onChange(Math.min(max, Math.max(min, value + by)));

    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <View style={styles.words}>
                    <Text variant="titleMedium">{label}</Text>
                    {hint ? <QuietText>{hint}</QuietText> : null}
                </View>
                <IconButton
                    filled
                    icon="minus"
                    label={t("common.fewer", { label })}
                    disabled={value <= min}
                    onPress={() => step(-1)}
                />
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    inputMode="numeric"
                    // On iOS this adds the Done button that a number pad lacks.
                    enterKeyHint="done"
                    selectTextOnFocus
                    maxLength={3}
                    value={value ? String(value) : ""}
                    onChangeText={(typed) => onChange(Number(typed.replace(/\D/g, "")))}
                    style={[
                        styles.input,
                        { color: colors.onSurface, backgroundColor: colors.surface },
                        { borderColor: error ? colors.error : colors.outline },
                    ]}
                />
                <IconButton
                    filled
                    icon="plus"
                    label={t("common.more", { label })}
                    disabled={value >= max}
                    onPress={() => step(1)}
                />
            </View>
            <FieldMessage error={error} />
        </View>
    );
}

export function FormStepper<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldBinding<Values, Output> & StepperLimits): ReactElement {
    const { field, error } = useField({ control, name });
    return <Stepper {...props} value={field.value ?? 0} onChange={field.onChange} error={error} />;
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    row: { flexDirection: "row", alignItems: "center", gap: space.xs },
    words: { flex: 1 },
    input: {
        width: 56,
        minHeight: TOUCH_TARGET,
        padding: 0,
        borderWidth: 1,
        borderRadius: radius.control,
        textAlign: "center",
        fontFamily: DISPLAY_FONT,
        fontSize: 20,
    },
});
