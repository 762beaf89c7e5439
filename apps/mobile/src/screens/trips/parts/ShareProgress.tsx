import type { Booking } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../../hooks/useFormat";
import { space, tabular, useAppTheme } from "../../../theme";

/** "9 of 12 paid", the amount left, and a bar with one segment to a share. */
export function ShareProgress({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { money } = useFormat();
    const count = { paid: booking.shares.filter(({ paidAt }) => paidAt !== null).length, all: booking.shares.length };

    return (
        <View style={styles.progress}>
            <View style={styles.figures}>
                <Text variant="titleLarge" aria-live="polite" style={tabular}>
                    {t("board.paidCount", count)}
                </Text>
                {booking.standing.owedCents > 0 && (
                    <Text variant="bodyLarge" style={tabular}>
                        {t("board.left", { amount: money(booking.standing.owedCents) })}
                    </Text>
                )}
            </View>
            <View style={styles.bar}>
                {booking.shares.map(({ id }, index) => (
                    <View
                        key={id}
                        style={[
                            styles.segment,
                            { backgroundColor: index < count.paid ? colors.paid : colors.outlineVariant },
                        ]}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: space.sm },
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: space.md,
    },
    bar: { flexDirection: "row", gap: 3 },
    segment: { flex: 1, height: 8, borderRadius: 2 },
});
