import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../hooks/useFormat";
import { pressedLook, radius, tabular, TOUCH_TARGET, useAppTheme, useTone, type Tone } from "../../theme";

export interface DayLook {
    selected?: boolean;
    disabled?: boolean;
    /** Strikes the number out. */
    struck?: boolean;
    tone?: Tone;
    /** What a screen reader says after the date. */
    note?: string;
}

interface CalendarDayProps extends DayLook {
    date: string;
    onPress: (date: string) => void;
}

export function CalendarDay({ date, selected, disabled, struck, tone, note, onPress }: CalendarDayProps): ReactElement {
    const { colors } = useAppTheme();
    const format = useFormat();
    const toned = useTone(tone ?? "neutral");
    const plain = { ink: disabled ? colors.outline : colors.onSurface, tint: undefined };
    const unselected = tone ? toned : plain;
    const { ink, tint } = selected ? { ink: colors.onPrimary, tint: colors.primary } : unselected;

    return (
        <Pressable
            role="button"
            testID={`day-${date}`}
            aria-label={[format.date(date, "long"), note].filter(Boolean).join(", ")}
            disabled={disabled}
            onPress={() => onPress(date)}
            style={({ pressed }) => [styles.target, pressed && pressedLook]}
        >
            <View style={[styles.face, { backgroundColor: tint }]}>
                <Text
                    variant={disabled ? "bodyLarge" : "titleMedium"}
                    maxFontSizeMultiplier={1.5}
                    style={[tabular, { color: ink }, struck && styles.struck]}
                >
                    {Number(date.slice(8))}
                </Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { alignSelf: "stretch", height: TOUCH_TARGET, paddingHorizontal: 2, paddingVertical: 1 },
    face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
    struck: { textDecorationLine: "line-through" },
});
