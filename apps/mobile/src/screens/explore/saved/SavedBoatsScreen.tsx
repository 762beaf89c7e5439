import { comparePageUrl, boatPageUrl, MAX_COMPARED_BOATS, type TripWish } from "@boat-rental/core";
import { selectShortlist, useAppSelector } from "@boat-rental/redux";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Chip } from "../../../components/form/Chip";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { useNotify } from "../../../components/SnackbarHost";
import { API_URL } from "../../../config";
import { useFormat } from "../../../hooks/useFormat";
import { useShare } from "../../../hooks/useShare";
import type { RouteProps } from "../../../navigation/types";
import { space } from "../../../theme";
import { SearchSheets } from "../sheets/SearchSheets";
import { useFilters, type SheetName } from "../useFilters";
import { SavedBoatRow } from "./SavedBoatRow";

/** The saved boats, priced for the search's day and party, and the way to send some of them as one page. */
export function SavedBoatsScreen({ navigation }: RouteProps<"SavedBoats">): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const notify = useNotify();
    const { share } = useShare();
    const boats = useAppSelector(selectShortlist);
    const [{ date, partySize, occasion }] = useFilters();
    const wish: TripWish = { date, partySize, occasion };
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const [tickedIds, setTickedIds] = useState<string[]>();
    const [gone, setGone] = useState<Record<string, boolean>>({});
    const noteGone = useCallback((id: string, isGone: boolean) => setGone((all) => ({ ...all, [id]: isGone })), []);

    // Until the renter ticks their own, the newest are ticked.
    const ticked = boats
        .filter(({ id }) => !gone[id] && (tickedIds?.includes(id) ?? true))
        .slice(0, MAX_COMPARED_BOATS);
    const ids = ticked.map(({ id }) => id);
    const tick = (id: string): void => {
        if (ids.includes(id)) setTickedIds(ids.filter((other) => other !== id));
        else if (ids.length < MAX_COMPARED_BOATS) setTickedIds([...ids, id]);
        else notify(t("savedBoats.tooMany"));
    };
    const send = (): void => {
        const chosen = { ...wish, itineraryId: ticked.flatMap(({ itineraryId }) => itineraryId ?? []).join("_") };
        const [only, second] = ids;
        const url = only && !second ? boatPageUrl(API_URL, only, chosen) : comparePageUrl(API_URL, ids, chosen);
        const names = format.list(ticked.map(({ name }) => name));
        void share(t("savedBoats.message", { count: ids.length, names, url }));
    };

    if (boats.length === 0) {
        return (
            <Screen title={t("savedBoats.title")}>
                <EmptyState icon="heart-outline" title={t("savedBoats.empty.title")} text={t("savedBoats.empty.text")}>
                    <Button
                        kind="main"
                        label={t("explore.showBoats")}
                        onPress={() => navigation.popTo("Tabs", { screen: "Explore" })}
                    />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen
            title={t("savedBoats.title")}
            layout="edge"
            footer={
                <Button
                    kind="main"
                    icon="share-variant-outline"
                    label={t("savedBoats.send", { count: ids.length })}
                    disabled={ids.length === 0}
                    onPress={send}
                />
            }
        >
            <View style={styles.intro}>
                <QuietText>{t("savedBoats.intro")}</QuietText>
                <View style={styles.chips}>
                    <Chip
                        icon="calendar-outline"
                        label={date ? format.date(date) : t("explore.search.any.date")}
                        onPress={() => setSheet("date")}
                    />
                    <Chip
                        icon="account-multiple-outline"
                        label={partySize ? t("common.people", { count: partySize }) : t("savedBoats.howMany")}
                        onPress={() => setSheet("party")}
                    />
                </View>
            </View>
            <View role="list">
                {boats.map((boat) => (
                    <SavedBoatRow
                        key={boat.id}
                        boat={boat}
                        wish={wish}
                        isTicked={ids.includes(boat.id)}
                        onTick={() => tick(boat.id)}
                        onGone={noteGone}
                    />
                ))}
            </View>
            {sheet && <SearchSheets open={sheet} onClose={() => setSheet(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    intro: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
    chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
