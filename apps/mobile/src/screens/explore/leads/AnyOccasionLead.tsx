import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { useSuggestions } from "../search/useSuggestions";
import type { SearchControl } from "../useFilters";
import { ChipRow } from "./ChipRow";
import { GREAT_PARTIES, PeriodChips } from "./PeriodChips";

export function AnyOccasionLead({ filters, onChange, onOpen }: SearchControl): ReactElement {
    const { t } = useTranslation();
    const { periods } = useSuggestions(filters);
    return (
        <ChipRow>
            <Chip icon="crosshairs-gps" label={t("explore.place.nearMe")} onPress={() => onOpen("nearMe")} />
            <PeriodChips
                periods={periods}
                first={["this_weekend", ...GREAT_PARTIES]}
                filters={filters}
                onChange={onChange}
            />
        </ChipRow>
    );
}
