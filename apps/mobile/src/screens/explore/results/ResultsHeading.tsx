import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconButton } from "../../../components/IconButton";
import { QuietText } from "../../../components/QuietText";
import { space, useAppTheme } from "../../../theme";
import { dotted } from "../pitch";
import { useSearchWords } from "../search/useSearchWords";
import type { SearchControl } from "../useFilters";

interface ResultsHeadingProps extends SearchControl {
    /** Left out until it is known. */
    total?: number;
    isChecking?: boolean;
    /** Marinas have no order to choose, and no posters above them to show the occasion. */
    overMarinas?: boolean;
}

/** How many boats there are, what narrows and orders them, and the buttons that change both. */
export function ResultsHeading({ filters, onOpen, total, isChecking, overMarinas }: ResultsHeadingProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { occasion, date, sort } = filters;
    const { boat } = useSearchWords()(filters);
    const chosen = dotted(
        overMarinas ? occasion && t(`occasion.${occasion}`) : sort && t(`explore.sort.${sort}`),
        ...boat
    );

    return (
        <View style={styles.row}>
            <View style={styles.words}>
                <View style={styles.count}>
                    <Text role="heading" aria-level={2} aria-live="polite" variant="titleLarge">
                        {total
                            ? t(date ? "explore.freeBoats" : "explore.boats", { count: total })
                            : t("explore.results")}
                    </Text>
                    {isChecking && total ? (
                        <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />
                    ) : null}
                </View>
                {chosen ? (
                    <Text variant="labelMedium" style={{ color: colors.primary }}>
                        {chosen}
                    </Text>
                ) : (
                    <QuietText variant="bodySmall">{t("explore.included")}</QuietText>
                )}
            </View>
            <IconButton
                icon="tune-variant"
                label={t("explore.filters.title")}
                filled={boat.length > 0}
                onPress={() => onOpen("filters")}
            />
            {!overMarinas && (
                <IconButton
                    icon="swap-vertical"
                    label={t("explore.sort.action")}
                    filled={sort !== undefined}
                    onPress={() => onOpen("sort")}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingStart: space.lg, paddingEnd: space.sm },
    words: { flex: 1 },
    count: { flexDirection: "row", alignItems: "center", gap: space.md },
});
