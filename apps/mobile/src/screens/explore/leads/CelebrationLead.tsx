import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { useSuggestions } from "../search/useSuggestions";
import type { SearchControl } from "../useFilters";
import { ChipRow } from "./ChipRow";
import { Lead } from "./Lead";
import { GREAT_PARTIES, PeriodChips } from "./PeriodChips";

const HEADCOUNTS = [6, 8, 10, 12, 15, 20, 25, 30];

/** The headcount, since it sets what each person pays. The day comes after it. */
export function CelebrationLead({ filters, onChange, onOpen }: SearchControl): ReactElement {
    const { t } = useTranslation();
    const { periods = [] } = useSuggestions(filters);
    const { partySize } = filters;

    return (
        <Lead title={partySize ? t("explore.lead.partyOf", { count: partySize }) : t("explore.ask.party")}>
            <ChipRow>
                {HEADCOUNTS.map((size) => (
                    <Chip
                        key={size}
                        role="checkbox"
                        label={String(size)}
                        selected={size === partySize}
                        onPress={() => onChange({ partySize: size === partySize ? undefined : size })}
                    />
                ))}
                <Chip label={t("explore.lead.otherSize")} onPress={() => onOpen("party")} />
            </ChipRow>
            {partySize && periods.length > 0 ? (
                <ChipRow>
                    <PeriodChips
                        periods={periods}
                        first={["next_weekend", ...GREAT_PARTIES]}
                        filters={filters}
                        onChange={onChange}
                    />
                </ChipRow>
            ) : null}
        </Lead>
    );
}
