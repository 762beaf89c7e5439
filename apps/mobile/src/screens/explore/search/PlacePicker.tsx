import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/form/TextField";
import { Notice } from "../../../components/Notice";
import { QueryView } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { space } from "../../../theme";
import { PlaceRow } from "./PlaceRow";
import { useMarinas } from "../useCatalogue";
import type { PickerProps } from "./pickers";
import { citiesOf, type City } from "./suggestions";
import type { NearMe } from "./useNearMe";

export function PlacePicker({ filters, onChange, nearMe }: PickerProps & { nearMe: NearMe }): ReactElement {
    const { t } = useTranslation();
    const marinas = useMarinas();
    const [typed, setTyped] = useState("");
    // The sheet keeps its height as the list narrows, so that the field stays under the finger.
    const minHeight = useWindowDimensions().height;

    const rowsOf = ({ name, state, marinas }: City): ReactElement => {
        // A city's only marina is the same choice as the city, so it gets a row of its own only when asked for.
        const listsMarinas = marinas.length > 1 || typed !== "" || marinas[0]?.id === filters.marinaId;
        return (
            <Fragment key={name}>
                <PlaceRow
                    icon="map-marker-outline"
                    title={`${name}, ${state}`}
                    detail={listsMarinas ? undefined : marinas[0]?.name}
                    selected={filters.city === name}
                    onPress={() => onChange({ city: name })}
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
            {nearMe.problem && <Notice announce icon="crosshairs-off" text={t(`explore.place.${nearMe.problem}`)} />}
            <TextField
                label={t("explore.place.search")}
                placeholder={t("explore.place.example")}
                value={typed}
                onChangeText={setTyped}
                autoCorrect={false}
                inputMode="search"
                maxLength={60}
            />
            {!typed && nearMe.problem !== "denied" && (
                <Button
                    kind="tonal"
                    icon="crosshairs-gps"
                    label={t("explore.place.nearMe")}
                    loading={nearMe.locating}
                    onPress={nearMe.locate}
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
                                    onPress={() => onChange({ city: undefined })}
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
