import { ANY_DAY, type SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { space } from "../../../theme";
import { useFilters, type SheetName } from "../useFilters";
import { DatePicker } from "./DatePicker";
import { BoatPicker, PartyPicker, SortPicker } from "./pickers";
import { PlacePicker } from "./PlacePicker";

interface SearchSheetsProps {
    open: SheetName;
    /** How many boats the filters match, once known. */
    total?: number;
    onClose: () => void;
}

/** Every choice applies at once, so closing a sheet never loses one. A sheet with one choice closes with it. */
export function SearchSheets({ open, total, onClose }: SearchSheetsProps): ReactElement {
    const { t } = useTranslation();
    const [filters, change] = useFilters();

    const pick = (answer: SearchFilters): void => {
        change(answer);
        onClose();
    };
    const clearOrShow = (cleared: SearchFilters): ReactElement => (
        <View style={styles.actions}>
            <Button kind="text" label={t("explore.clear")} onPress={() => change(cleared)} />
            <Button
                kind="main"
                label={total === undefined ? t("explore.showBoats") : t("explore.show", { count: total })}
                onPress={onClose}
                style={styles.show}
            />
        </View>
    );
    const place = {
        title: t("explore.ask.place"),
        body: <PlacePicker filters={filters} onChange={pick} locates={open === "nearMe"} />,
        footer: null,
    };
    const { title, body, footer } = {
        place,
        nearMe: place,
        date: {
            title: t("explore.ask.date"),
            body: <DatePicker filters={filters} onChange={pick} />,
            footer: <Button label={t("explore.search.any.date")} onPress={() => pick(ANY_DAY)} />,
        },
        party: {
            title: t("explore.ask.party"),
            body: <PartyPicker filters={filters} onChange={change} />,
            footer: clearOrShow({ partySize: undefined }),
        },
        filters: {
            title: t("explore.filters.title"),
            body: <BoatPicker filters={filters} onChange={change} />,
            footer: clearOrShow({
                type: undefined,
                sizeBand: undefined,
                amenities: undefined,
                fuelIncluded: undefined,
            }),
        },
        sort: { title: t("explore.sort.title"), body: <SortPicker filters={filters} onChange={pick} />, footer: null },
    }[open];

    return (
        <Sheet visible title={title} footer={footer} onDismiss={onClose}>
            {body}
        </Sheet>
    );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", gap: space.sm }, show: { flex: 1 } });
