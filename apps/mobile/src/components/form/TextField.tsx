import { useId, useState, type ReactElement, type Ref } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { Text } from "react-native-paper";
import { radius, space, useAppTheme } from "../../theme";
import { IconButton } from "../IconButton";
import { FieldMessage } from "./FieldMessage";
import { useField, type FieldBinding } from "./useField";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
    label: string;
    hint?: string;
    error?: string;
    /** Hides the text, and adds a button that shows it. */
    password?: boolean;
    ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, password, onFocus, onBlur, ...input }: TextFieldProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const messageId = useId();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const calmBorder = focused ? colors.primary : colors.outline;

    return (
        <View style={styles.field}>
            <Text variant="labelLarge" aria-hidden>
                {label}
            </Text>
            <View
                style={[
                    styles.box,
                    focused && styles.focused,
                    { backgroundColor: colors.surface, borderColor: error ? colors.error : calmBorder },
                ]}
            >
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    aria-describedby={error || hint ? messageId : undefined}
                    // The keyboard stays open on the way to the next field.
                    submitBehavior={input.enterKeyHint === "next" ? "submit" : undefined}
                    placeholderTextColor={colors.onSurfaceVariant}
                    {...(password && { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false })}
                    {...input}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, input.multiline && styles.multiline, { color: colors.onSurface }]}
                />
                {password && (
                    <IconButton
                        icon={revealed ? "eye-off-outline" : "eye-outline"}
                        label={t(revealed ? "common.hideText" : "common.showText")}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            <FieldMessage id={messageId} error={error} hint={hint} />
        </View>
    );
}

interface Tidying {
    /** Rewrites the text once the field is left. Doing so while typing would move the cursor. */
    tidy?: (typed: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    tidy,
    ...props
}: FieldBinding<Values, Output> & TextFieldProps & Tidying): ReactElement {
    const { field, error } = useField({ control, name });
    const { ref, value, onChange, onBlur } = field;
    const leave = (): void => {
        if (tidy && value) onChange(tidy(value));
        onBlur();
    };
    return <TextField {...props} ref={ref} value={value ?? ""} onChangeText={onChange} onBlur={leave} error={error} />;
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    box: { flexDirection: "row", alignItems: "center", borderRadius: radius.control, borderWidth: 1, padding: 1 },
    focused: { borderWidth: 2, padding: 0 },
    // The box draws the focus ring.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingHorizontal: space.md,
        fontSize: 16,
        outlineStyle: "solid",
        outlineWidth: 0,
        // A browser scrolls to a focused field alone, which would leave its label and its error out of sight.
        ...Platform.select<object>({ web: { scrollMarginTop: space.xxl, scrollMarginBottom: 48 } }),
    },
    multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
});
