import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { Icon, type IconName } from "../Icon";

interface ChipProps {
    label: string;
    /** A second, smaller line. */
    caption?: string;
    role?: "radio" | "checkbox" | "button";
    selected?: boolean;
    disabled?: boolean;
    icon?: IconName;
    onPress: () => void;
}

export function Chip(props: ChipProps): ReactElement {
    const { label, caption, role = "button", selected = false, disabled, icon, onPress } = props;
    const { colors } = useAppTheme();
    const ink = selected ? colors.onPrimary : colors.onSurface;
    return (
        <Pressable
            role={role}
            aria-label={caption ? `${label}, ${caption}` : label}
            aria-checked={role === "button" ? undefined : selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.chip,
                Boolean(caption) && styles.twoLines,
                selected
                    ? { backgroundColor: colors.primary, borderColor: colors.primary }
                    : { backgroundColor: colors.surface, borderColor: colors.outline },
                disabled && styles.disabled,
                pressed && pressedLook,
            ]}
        >
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text variant="labelLarge" style={{ color: ink, flexShrink: 1 }}>
                {label}
            </Text>
            {caption ? (
                <Text variant="bodySmall" style={{ color: selected ? ink : colors.onSurfaceVariant }}>
                    {caption}
                </Text>
            ) : null}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    twoLines: { flexDirection: "column", alignItems: "flex-start", gap: 0 },
    disabled: { opacity: 0.45 },
});
