import { filtersChanged, filtersReplaced, useAppDispatch, type SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import emptySearch from "../../../../assets/empty-search.webp";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Chip } from "../../../components/form/Chip";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";

interface NoMatchesProps {
    filters: SearchFilters;
    /** Given when only the date is in the way. */
    nearestFreeDates?: string[];
}

export function NoMatches({ filters, nearestFreeDates = [] }: NoMatchesProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useAppDispatch();
    const { date, dateTo } = filters;
    const offersDates = date !== undefined && nearestFreeDates.length > 0;

    return (
        <EmptyState
            picture={offersDates ? undefined : emptySearch}
            icon="calendar-search"
            title={t("explore.empty.title")}
            text={
                offersDates
                    ? t("explore.empty.nearDates", { date: format.dateRange(date, dateTo ?? date) })
                    : t("explore.empty.text")
            }
        >
            {offersDates && (
                <View style={styles.dates}>
                    {nearestFreeDates.map((free) => (
                        <Chip
                            key={free}
                            label={format.date(free)}
                            onPress={() => dispatch(filtersChanged({ date: free }))}
                        />
                    ))}
                </View>
            )}
            <Button
                kind={offersDates ? "text" : "main"}
                label={t("explore.empty.clear")}
                onPress={() => dispatch(filtersReplaced({}))}
            />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    dates: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
