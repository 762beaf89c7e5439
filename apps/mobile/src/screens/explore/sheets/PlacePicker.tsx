import { ANY_PLACE } from "@boat-rental/redux";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/form/TextField";
import { Notice } from "../../../components/Notice";
import { QueryView } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { useNotify } from "../../../components/SnackbarHost";
import { space } from "../../../theme";
import { dotted } from "../pitch";
import { useSuggestions } from "../search/useSuggestions";
import { useMarinas } from "../useCatalogue";
import { citiesOf, keyOfCity, type City } from "./cities";
import type { PickerProps } from "./pickers";
import { PlaceRow } from "./PlaceRow";
import { useNearMe } from "./useNearMe";

export function PlacePicker({ filters, onChange, locates }: PickerProps & { locates: boolean }): ReactElement {
    const { t } = useTranslation();
    const notify = useNotify();
    const marinas = useMarinas({ fresh: true });
    const suggestions = useSuggestions(filters);
    const [typed, setTyped] = useState("");
    const [nearMe, setNearMe] = useNearMe(
        locates,
        async () => (await suggestions.read()).cities,
        ({ city, state }) => {
            onChange({ city, state });
            notify(t("explore.place.nearest", { city: `${city}, ${state}` }));
        }
    );
    // The sheet keeps its height as the list narrows, so that the field stays under the finger.
    const minHeight = useWindowDimensions().height;

    const counts = suggestions.cities && new Map(suggestions.cities.map((city) => [keyOfCity(city), city.count]));
    const rowsOf = (place: City): ReactElement => {
        const { city, state, marinas } = place;
        // A city's only marina is the same choice as the city, so it gets a row of its own only when asked for.
        const listsMarinas = marinas.length > 1 || typed !== "" || marinas[0]?.id === filters.marinaId;
        const count = counts?.get(keyOfCity(place));
        const boats = counts && (count ? t("explore.boats", { count }) : t("explore.place.none"));
        return (
            <Fragment key={keyOfCity(place)}>
                <PlaceRow
                    icon="map-marker-outline"
                    title={`${city}, ${state}`}
                    detail={dotted(!listsMarinas && marinas[0]?.name, boats) || "\u00a0"}
                    selected={filters.city === city && (filters.state ?? state) === state}
                    onPress={() => onChange({ city, state })}
                />
                {listsMarinas &&
                    marinas.map(({ id, name }) => (
                        <PlaceRow
                            key={id}
                            icon="anchor"
                            title={name}
                            nested
                            selected={filters.marinaId === id}
                            onPress={() => onChange({ marinaId: id })}
                        />
                    ))}
            </Fragment>
        );
    };

    return (
        <View style={{ gap: space.md, minHeight }}>
            {nearMe !== "idle" && nearMe !== "locating" && (
                <Notice announce icon="crosshairs-off" text={t(`explore.place.${nearMe}`)} />
            )}
            <TextField
                label={t("explore.place.search")}
                placeholder={t("explore.place.example")}
                value={typed}
                onChangeText={(text) => {
                    setTyped(text);
                    if (nearMe === "locating") setNearMe("idle");
                }}
                autoCorrect={false}
                inputMode="search"
                maxLength={60}
            />
            {!typed && nearMe !== "denied" && (
                <Button
                    kind="tonal"
                    icon="crosshairs-gps"
                    label={t(nearMe === "locating" ? "explore.place.locating" : "explore.place.nearMe")}
                    loading={nearMe === "locating"}
                    onPress={() => setNearMe("locating")}
                />
            )}
            <QueryView query={marinas}>
                {(all) => {
                    const cities = citiesOf(all, typed);
                    if (typed && cities.length === 0) {
                        return <QuietText aria-live="polite">{t("explore.place.noMatch", { typed })}</QuietText>;
                    }
                    return (
                        <View role="radiogroup" aria-label={t("explore.search.place")}>
                            {!typed && (
                                <PlaceRow
                                    icon="earth"
                                    title={t("explore.search.any.place")}
                                    selected={!filters.city && !filters.marinaId}
                                    onPress={() => onChange(ANY_PLACE)}
                                />
                            )}
                            {cities.map(rowsOf)}
                        </View>
                    );
                }}
            </QueryView>
        </View>
    );
}
