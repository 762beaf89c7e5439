import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, space, tabular, useAppTheme } from "../../theme";
import { Icon } from "../Icon";
import { QuietText } from "../QuietText";

export interface ChoiceCardContent {
    label: string;
    /** A price, beside the label. */
    amount?: string;
    detail?: string;
    disabled?: boolean;
}

interface ChoiceCardProps extends ChoiceCardContent {
    role: "radio" | "checkbox";
    selected: boolean;
    onPress: () => void;
}

const MARKS = {
    radio: ["radiobox-blank", "radiobox-marked"],
    checkbox: ["checkbox-blank-outline", "checkbox-marked"],
} as const;

export function ChoiceCard(props: ChoiceCardProps): ReactElement {
    const { role, label, amount, detail, disabled, selected, onPress } = props;
    const { colors } = useAppTheme();
    return (
        <Pressable
            role={role}
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.card,
                { backgroundColor: disabled ? colors.surfaceVariant : colors.surface },
                { borderColor: colors.outlineVariant },
                selected && [
                    styles.selected,
                    { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
                ],
                pressed && pressedLook,
            ]}
        >
            <Icon
                name={disabled ? "minus-circle-outline" : MARKS[role][selected ? 1 : 0]}
                size={24}
                color={selected ? colors.primary : colors.outline}
            />
            <View style={styles.words}>
                <View style={styles.headline}>
                    <Text variant="titleMedium" style={[styles.label, disabled && { color: colors.onSurfaceVariant }]}>
                        {label}
                    </Text>
                    {amount ? (
                        <Text variant="titleLarge" style={tabular}>
                            {amount}
                        </Text>
                    ) : null}
                </View>
                {detail ? <QuietText>{detail}</QuietText> : null}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: space.md, padding: space.md + 1, borderWidth: 1, borderRadius: radius.control },
    selected: { borderWidth: 2, padding: space.md },
    words: { flex: 1, gap: space.xs },
    headline: {
        minHeight: 24,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    label: { flexShrink: 1 },
});
