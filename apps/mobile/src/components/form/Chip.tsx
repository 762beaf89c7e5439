import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { Icon, type IconName } from "../Icon";

interface ChipProps {
    label: string;
    role?: "radio" | "checkbox" | "button";
    selected?: boolean;
    disabled?: boolean;
    icon?: IconName;
    onPress: () => void;
}

export function Chip({ label, role = "button", selected = false, disabled, icon, onPress }: ChipProps): ReactElement {
    const { colors } = useAppTheme();
    const ink = selected ? colors.onPrimary : colors.onSurface;
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-checked={role === "button" ? undefined : selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.chip,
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
    disabled: { opacity: 0.45 },
});
