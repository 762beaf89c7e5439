import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { pressedLook, radius, space, useAppTheme } from "../../../theme";
import type { Question, SearchControl } from "../useFilters";
import { useSearchWords } from "./useSearchWords";

const QUESTIONS: Question[] = ["place", "date", "party"];

/** Where, when and how many: stays in view above the results. */
export function SearchBar({ filters, onOpen }: SearchControl): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const answers = { ...useSearchWords()(filters), party: filters.partySize?.toString() };

    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            {QUESTIONS.map((question) => {
                const label = t(`explore.search.${question}`);
                const answer = answers[question];
                const shown = answer ?? t(`explore.search.any.${question}`);
                return (
                    <Pressable
                        key={question}
                        role="button"
                        aria-label={`${label}: ${shown}`}
                        onPress={() => onOpen(question)}
                        style={({ pressed }) => [
                            styles.part,
                            question === "place"
                                ? styles.place
                                : [styles.ruled, { borderColor: colors.outlineVariant }],
                            pressed && pressedLook,
                        ]}
                    >
                        <QuietText variant="bodySmall" maxFontSizeMultiplier={1.3}>
                            {label}
                        </QuietText>
                        <Text
                            variant={answer ? "titleSmall" : "bodyMedium"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                            style={answer ? { color: colors.primary } : undefined}
                        >
                            {shown}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        marginHorizontal: space.lg,
        marginBottom: space.sm,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: radius.panel,
    },
    part: { flexGrow: 1, minHeight: 44, justifyContent: "center", paddingStart: space.md, paddingEnd: space.xs },
    place: { flexGrow: 2, flexShrink: 1 },
    ruled: { borderStartWidth: 1 },
});
