import type { SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { space, useAppTheme } from "../../../theme";

interface ResultsHeadingProps {
    filters: SearchFilters;
    total: number;
    isChecking: boolean;
}

export function ResultsHeading({ filters, total, isChecking }: ResultsHeadingProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { occasion, date, sort } = filters;
    return (
        <View>
            <View style={styles.count}>
                <Text role="heading" aria-level={2} aria-live="polite" variant="headlineSmall">
                    {t(date ? "explore.freeBoats" : "explore.boats", { count: total })}
                </Text>
                {isChecking && <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />}
            </View>
            <QuietText>{occasion && !sort ? t(`explore.order.${occasion}`) : t("explore.included")}</QuietText>
        </View>
    );
}

const styles = StyleSheet.create({ count: { flexDirection: "row", alignItems: "center", gap: space.md } });
