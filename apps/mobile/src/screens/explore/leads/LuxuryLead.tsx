import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { useSuggestions } from "../search/useSuggestions";
import type { SearchControl } from "../useFilters";
import { ChipRow } from "./ChipRow";
import { Lead } from "./Lead";
import { GREAT_PARTIES, PeriodChips } from "./PeriodChips";

const MOST_CITIES = 12;

/** The place, among those that have such boats. Once it is chosen, the day. */
export function LuxuryLead({ filters, onChange, onOpen }: SearchControl): ReactElement {
    const { t } = useTranslation();
    const { cities, periods } = useSuggestions(filters);

    if (filters.city || filters.marinaId) {
        return (
            <Lead key="day" title={t("explore.ask.date")}>
                <ChipRow>
                    <PeriodChips periods={periods} first={GREAT_PARTIES} filters={filters} onChange={onChange} />
                    <Chip label={t("explore.lead.otherDay")} onPress={() => onOpen("date")} />
                </ChipRow>
            </Lead>
        );
    }
    return (
        <Lead key="place" title={t("explore.lead.destination")}>
            <ChipRow>
                {cities?.slice(0, MOST_CITIES).map(({ city, state, count }) => (
                    <Chip
                        role="checkbox"
                        key={city + state}
                        label={`${city}, ${state}`}
                        caption={t("explore.boats", { count })}

                        onPress={() => onChange({ city, state })}
                    />
                ))}
                {periods && <Chip label={t("explore.lead.otherPlace")} onPress={() => onOpen("place")} />}
            </ChipRow>
        </Lead>
    );
}
