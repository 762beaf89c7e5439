import {
    filtersReplaced,
    searchKey,
    selectIsOffline,
    selectSaved,
    useAppDispatch,
    useAppSelector,
    type SearchFilters,
} from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState, LoadingState } from "../../../components/QueryView";
import { space } from "../../../theme";
import { dotted } from "../pitch";
import { useSearchWords } from "../search/useSearchWords";
import { useBookableDates } from "../useFilters";

/** In place of results that neither the server nor the device has. Offline, it offers the searches that were saved. */
export function Unanswered({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const wordsOf = useSearchWords();
    const { firstDate } = useBookableDates();
    const isOffline = useAppSelector(selectIsOffline);
    const { searches } = useAppSelector(selectSaved);

    if (!isOffline) return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;

    const describe = (filters: SearchFilters): string => {
        const { occasion, sort } = filters;
        const { place, date, party, boat } = wordsOf(filters);
        return (
            dotted(
                occasion && t(`occasion.${occasion}`),
                place,
                date,
                party,
                ...boat,
                sort && t(`explore.sort.${sort}`)
            ) || t("explore.search.any.place")
        );
    };
    const usable = searches.filter(({ filters, answer }) => answer.total && (filters.date ?? firstDate) >= firstDate);

    return (
        <EmptyState icon="wifi-off" title={t("explore.unsaved.title")} text={t("explore.unsaved.text")}>
            {usable.length > 0 && (
                <View style={styles.saved}>
                    <Text variant="titleSmall">{t("explore.unsaved.saved")}</Text>
                    {usable.map(({ filters }) => (
                        <Button
                            key={searchKey(filters)}
                            kind="tonal"
                            label={describe(filters)}
                            onPress={() => dispatch(filtersReplaced(filters))}
                        />
                    ))}
                </View>
            )}
        </EmptyState>
    );
}

const styles = StyleSheet.create({ saved: { alignSelf: "stretch", gap: space.sm, paddingTop: space.sm } });
