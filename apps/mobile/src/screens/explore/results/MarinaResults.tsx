import { useListMarinaPinsQuery, type Marina, type MarinaPin } from "@boat-rental/api";
import { findSaved, selectIsOffline, selectSaved, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { MapPin } from "../../../components/map/map-types";
import { HAS_MAP, PinMap } from "../../../components/map/PinMap";
import { QueryPlaceholder } from "../../../components/QueryView";
import { useFormat } from "../../../hooks/useFormat";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { space } from "../../../theme";
import { DemoNote } from "../DemoNote";
import { StaleNotice } from "../../../components/StaleNotice";
import { useMarinas } from "../useCatalogue";
import type { SearchControl } from "../useFilters";
import { MarinaRow } from "./MarinaRow";
import { NoMatches } from "./NoMatches";
import { ResultsHeading } from "./ResultsHeading";

interface MarinaResultsProps {
    control: SearchControl;
    onPicked: () => void;
}

/** The marinas with matching boats. The list is always there, so a map without tiles takes nothing away. */
export function MarinaResults({ control, onPicked }: MarinaResultsProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { filters } = control;
    const isOffline = useAppSelector(selectIsOffline);
    // The chosen marina is only marked, so that its neighbours stay one tap away.
    const pinFilters = { ...filters, marinaId: undefined, sort: undefined };
    const query = useListMarinaPinsQuery(pinFilters);
    useRefreshOnReturn(query.refetch);
    const saved = useAppSelector((state) => findSaved(selectSaved(state).pinSets, pinFilters));
    const marinas = useMarinas().currentData;

    // Offline, the marinas themselves are still known, though not what each has for this search.
    const isInPlace = ({ city, state }: Marina): boolean =>
        city === (filters.city ?? city) && state === (filters.state ?? state);
    const uncounted = isOffline ? marinas?.filter(isInPlace) : undefined;
    const places: (MarinaPin | { marina: Marina })[] | undefined =
        query.currentData?.items ?? saved ?? uncounted?.map((marina) => ({ marina }));

    const pins = (places ?? []).map((place): MapPin => {
        const { id, name, lat, lng } = place.marina;
        const label =
            "count" in place
                ? `${t("explore.boats", { count: place.count })} · ${format.money(place.fromTotalCents, "short")}`
                : undefined;
        return { id, title: name, lat, lng, label };
    });

    const onPick = (marinaId: string): void => {
        control.onChange({ marinaId });
        onPicked();
    };
    const total = places?.reduce((sum, place) => sum + ("count" in place ? place.count : 0), 0);

    return (
        <View style={styles.view}>
            <ResultsHeading {...control} total={total} overMarinas />
            {HAS_MAP && pins.length > 0 && (
                <View style={styles.map}>
                    <PinMap pins={pins} onPinPress={onPick} />
                </View>
            )}
            <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
                {!places && <QueryPlaceholder query={query} />}
                {places && <StaleNotice error={query.error} onRetry={query.refetch} />}
                {places?.length === 0 && <NoMatches filters={filters} />}
                {places?.map((place) => (
                    <MarinaRow
                        key={place.marina.id}
                        {...place}
                        selected={place.marina.id === filters.marinaId}
                        onPress={() => onPick(place.marina.id)}
                    />
                ))}
                <DemoNote />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1, gap: space.md, paddingTop: space.xs },
    map: { flex: 3, marginHorizontal: space.lg },
    list: { flex: 2 },
    rows: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
