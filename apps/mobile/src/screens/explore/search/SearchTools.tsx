import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { useFilters } from "../useFilters";
import { ChipRow } from "./ChipRow";
import type { SheetName } from "./SearchSheets";
import type { NearMe } from "./useNearMe";

interface SearchToolsProps {
    nearMe: NearMe;
    onOpen: (sheet: SheetName) => void;
    /** Marinas have no order to choose, and no posters above them to show the occasion. */
    overMarinas?: boolean;
}

export function SearchTools({ nearMe, onOpen, overMarinas }: SearchToolsProps): ReactElement {
    const { t } = useTranslation();
    const [{ type, sizeBand, sort, occasion }, change] = useFilters();
    const chosen = [type && t(`vesselType.${type}`), sizeBand && t(`explore.sizeName.${sizeBand}`)].filter(Boolean);

    return (
        <ChipRow>
            {overMarinas && occasion && (
                <Chip
                    role="checkbox"
                    selected
                    icon="close"
                    label={t(`occasion.${occasion}`)}
                    onPress={() => change({ occasion: undefined })}
                />
            )}
            <Chip
                icon="tune-variant"
                label={chosen.join(" · ") || t("explore.filters.title")}
                selected={chosen.length > 0}
                onPress={() => onOpen("filters")}
            />
            {!overMarinas && (
                <Chip
                    icon="swap-vertical"
                    label={t(`explore.sort.${sort ?? "action"}`)}
                    selected={sort !== undefined}
                    onPress={() => onOpen("sort")}
                />
            )}
            <Chip
                icon="crosshairs-gps"
                label={t(nearMe.locating ? "explore.place.locating" : "explore.place.nearMe")}
                disabled={nearMe.locating}
                onPress={nearMe.locate}
            />
        </ChipRow>
    );
}
