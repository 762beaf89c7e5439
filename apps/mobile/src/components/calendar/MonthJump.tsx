import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../../theme";
import { Chip } from "../form/Chip";

interface MonthJumpProps {
    months: string[];
    shown: string;
    onPick: (month: string) => void;
}

const yearOf = (month: string): string => month.slice(0, 4);

/** Every month that the calendar has, by year. */
export function MonthJump({ months, shown, onPick }: MonthJumpProps): ReactElement {
    const { t } = useTranslation();
    const names = t("dates.months", { returnObjects: true });

    return (
        <View style={styles.years}>
            {[...new Set(months.map(yearOf))].map((year) => (
                <View key={year} role="radiogroup" aria-label={year}>
                    <Text variant="titleSmall" style={styles.year}>
                        {year}
                    </Text>
                    <View style={styles.months}>
                        {months
                            .filter((month) => yearOf(month) === year)
                            .map((month) => (
                                <View key={month} style={styles.month}>
                                    <Chip
                                        role="radio"
                                        label={names[Number(month.slice(5)) - 1]?.slice(0, 3) ?? month}
                                        selected={month === shown}
                                        onPress={() => onPick(month)}
                                    />
                                </View>
                            ))}
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    years: { gap: space.sm, paddingHorizontal: 6 },
    year: { paddingHorizontal: space.xs },
    months: { flexDirection: "row", flexWrap: "wrap" },
    month: { width: "25%", padding: space.xs },
});
