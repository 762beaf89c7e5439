import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, space, TOUCH_TARGET, useAppTheme } from "../theme";
import { Icon, type IconName } from "./Icon";

export interface ButtonProps {
    label: string;
    onPress: () => void;
    /** `main` is the orange one: at most one to a screen. */
    kind?: "main" | "tonal" | "outlined" | "text" | "danger";
    icon?: IconName;
    disabled?: boolean;
    /** Shows a spinner and ignores presses. */
    loading?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's, its label wraps, so that large text and narrow phones cut nothing off. */
export function Button(props: ButtonProps): ReactElement {
    const { label, onPress, kind = "outlined", icon, disabled = false, loading = false } = props;
    const { colors } = useAppTheme();
    const looks = {
        main: { ink: colors.onAccent, fill: colors.accent },
        danger: { ink: colors.onError, fill: colors.error },
        tonal: { ink: colors.onPrimaryContainer, fill: colors.primaryContainer },
        outlined: { ink: colors.primary, fill: undefined },
        text: { ink: colors.primary, fill: undefined },
    }[kind];
    const ink = disabled ? colors.onSurfaceVariant : looks.ink;

    return (
        <Pressable
            role="button"
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={loading}
            disabled={disabled || loading}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.button,
                (kind === "main" || kind === "danger") && styles.tall,
                kind === "outlined" && {
                    borderWidth: 1,
                    borderColor: disabled ? colors.outlineVariant : colors.outline,
                },
                { backgroundColor: disabled && looks.fill ? colors.surfaceVariant : looks.fill },
                pressed && pressedLook,
                props.style,
            ]}
        >
            {loading ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
            <Text variant={kind === "main" ? "titleMedium" : "labelLarge"} style={[styles.label, { color: ink }]}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    tall: { minHeight: 52 },
    label: { flexShrink: 1, textAlign: "center" },
});
