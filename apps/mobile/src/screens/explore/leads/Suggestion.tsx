import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, space, TOUCH_TARGET, useAppTheme } from "../../../theme";

interface SuggestionProps {
    label: string;
    detail: string;
    selected: boolean;
    onPress: () => void;
}

/** A chip of two lines, for an answer that needs a word of explanation: a holiday's days, a city's boats. */
export function Suggestion({ label, detail, selected, onPress }: SuggestionProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="checkbox"
            aria-checked={selected}
            aria-label={`${label}, ${detail}`}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.chip,
                selected
                    ? { backgroundColor: colors.primary, borderColor: colors.primary }
                    : { backgroundColor: colors.surface, borderColor: colors.outline },
                pressed && pressedLook,
            ]}
        >
            <Text variant="labelLarge" style={{ color: selected ? colors.onPrimary : colors.onSurface }}>
                {label}
            </Text>
            <Text variant="bodySmall" style={{ color: selected ? colors.onPrimary : colors.onSurfaceVariant }}>
                {detail}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.control,
    },
});
