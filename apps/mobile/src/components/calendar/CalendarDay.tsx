import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, radius, tabular, useAppTheme, useTone, type Tone } from "../../theme";

export interface DayLook {
    selected?: boolean;
    disabled?: boolean;
    /** Strikes the number out. */
    struck?: boolean;
    tone?: Tone;
    /** A few characters under the number, such as a price. */
    caption?: string;
    /** What a screen reader says after the date. */
    note?: string;
}

interface CalendarDayProps extends DayLook {
    date: string;
    /** The date in words. */
    name: string;
    onPress: (date: string) => void;
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
    const { date, name, selected, disabled, struck, tone, caption, note, onPress } = props;
    const { colors } = useAppTheme();
    const toned = useTone(tone ?? "neutral");
    const plain = { ink: disabled ? colors.outline : colors.onSurface, tint: undefined };
    const unselected = tone ? toned : plain;
    const { ink, tint } = selected ? { ink: colors.onPrimary, tint: colors.primary } : unselected;

    return (
        <>
            <Pressable
                role="button"
                testID={`day-${date}`}
                aria-label={note ? `${name}, ${note}` : name}
                disabled={disabled}
                onPress={() => onPress(date)}
                style={({ pressed }) => [
                    styles.day,
                    caption !== undefined && styles.overCaption,
                    { backgroundColor: tint },
                    pressed && pressedLook,
                ]}
            >
                <Text
                    variant={disabled ? "bodyLarge" : "titleMedium"}
                    maxFontSizeMultiplier={1.5}
                    style={[tabular, { color: ink }, struck && styles.struck]}
                >
                    {Number(date.slice(8))}
                </Text>
            </Pressable>
            {caption ? (
                // The button's name says it in full.
                <Text
                    aria-hidden
                    variant="titleLarge"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                    style={[styles.caption, { color: selected || tone ? ink : colors.onSurfaceVariant }]}
                >
                    {caption}
                </Text>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    day: {
        minHeight: 46,
        marginVertical: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
    },
    overCaption: { paddingBottom: 14 },
    // The condensed face fits a six-figure price into a seventh of a small phone.
    caption: {
        position: "absolute",
        start: 0,
        end: 0,
        bottom: 6,
        textAlign: "center",
        fontSize: 12,
        lineHeight: 14,
        pointerEvents: "none",
    },
    struck: { textDecorationLine: "line-through" },
});
