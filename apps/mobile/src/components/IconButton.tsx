import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { pressedLook, radius, TOUCH_TARGET, useAppTheme } from "../theme";
import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    filled?: boolean;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, disabled }: IconButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.button,
                filled && { backgroundColor: colors.primaryContainer },
                pressed && pressedLook,
                disabled && styles.disabled,
            ]}
        >
            <Icon name={icon} size={24} color={colors.primary} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
    },
    disabled: { opacity: 0.35 },
});
