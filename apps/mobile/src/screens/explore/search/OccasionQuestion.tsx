import type { SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/form/Chip";
import { useFormat } from "../../../hooks/useFormat";
import { radius, space, useAppTheme } from "../../../theme";
import { EXPERIENCES, type Question } from "../occasions";
import { useMarinas } from "../useCatalogue";
import { useBookableDates, useFilters } from "../useFilters";
import { ChipRow } from "./ChipRow";
import { CELEBRATION_SIZES, citiesOf, comingWeekends } from "./suggestions";
import { useAnswers } from "./useAnswers";

const MOST_CITIES = 12;

/** The chosen occasion's first open question, with answers of one tap. It never blocks the results. */
export function OccasionQuestion({ onAsk }: { onAsk: (question: Question) => void }): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const [filters, change] = useFilters();
    const answers = useAnswers()(filters);
    const { firstDate } = useBookableDates();
    const marinas = useMarinas().currentData ?? [];

    const question = filters.occasion && EXPERIENCES[filters.occasion].asks.find((asked) => !answers[asked]);
    if (!question) return null;

    const suggestions: Record<Question, () => [label: string, answer: SearchFilters][]> = {
        party: () => CELEBRATION_SIZES.map((partySize) => [String(partySize), { partySize }]),
        date: () => comingWeekends(firstDate).map((date) => [format.date(date), { date }]),
        place: () =>
            citiesOf(marinas)
                .slice(0, MOST_CITIES)
                .map(({ name }) => [name, { city: name }]),
    };
    const title = t(`explore.ask.${question}`);

    return (
        <View role="group" aria-label={title} style={[styles.panel, { backgroundColor: colors.primaryContainer }]}>
            <View style={styles.head}>
                <Text
                    variant="titleLarge"
                    aria-live="polite"
                    style={[styles.title, { color: colors.onPrimaryContainer }]}
                >
                    {title}
                </Text>
                <Button kind="text" label={t(`explore.ask.other.${question}`)} onPress={() => onAsk(question)} />
            </View>
            <ChipRow key={question}>
                {suggestions[question]().map(([label, answer]) => (
                    <Chip key={label} label={label} onPress={() => change(answer)} />
                ))}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        marginHorizontal: space.lg,
        paddingTop: space.xs,
        paddingBottom: space.lg,
        borderRadius: radius.panel,
        overflow: "hidden",
    },
    head: { flexDirection: "row", alignItems: "center", paddingStart: space.lg },
    title: { flex: 1 },
});
