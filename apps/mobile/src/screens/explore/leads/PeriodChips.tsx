import type { PeriodName } from "@boat-rental/core";
import type { SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { useFormat } from "../../../hooks/useFormat";
import { daysOf, isChosen, type SuggestedPeriod } from "../search/useSuggestions";

export const GREAT_PARTIES: readonly PeriodName[] = ["reveillon", "carnival"];
export const WEEKENDS: readonly PeriodName[] = ["this_weekend", "next_weekend"];

interface PeriodChipsProps {
    periods?: readonly SuggestedPeriod[];
    /** These lead, in this order. The others follow, soonest first. */
    first: readonly PeriodName[];
    filters: SearchFilters;
    onChange: (days: SearchFilters) => void;
}

/** The coming weekends and holidays that have boats. Pressing the chosen one again goes back to any day. */
export function PeriodChips({ periods = [], first, filters, onChange }: PeriodChipsProps): ReactElement[] {
    const { t } = useTranslation();
    const format = useFormat();
    const leading = first.flatMap((name) => periods.filter((period) => period.name === name));

    return [...new Set([...leading, ...periods])].map((period) => {
        const selected = isChosen(period, filters);
        return (
            <Chip
                role="checkbox"
                key={period.name}
                label={t(`period.${period.name}`)}
                caption={format.dateRange(period.from, period.to)}
                selected={selected}
                onPress={() => onChange(selected ? { date: undefined } : daysOf(period))}
            />
        );
    });
}
