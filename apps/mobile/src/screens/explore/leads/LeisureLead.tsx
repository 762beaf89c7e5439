import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/form/Chip";
import { FAMILY_MUST_HAVES, MUST_HAVE_ICONS, nameOfMustHave, requiredBy, toggling } from "../search/must-haves";
import { useSuggestions } from "../search/useSuggestions";
import type { SearchControl } from "../useFilters";
import { ChipRow } from "./ChipRow";
import { Lead } from "./Lead";
import { PeriodChips, WEEKENDS } from "./PeriodChips";

/** The weekend, and what a family cannot do without. */
export function LeisureLead({ filters, onChange, onOpen }: SearchControl): ReactElement {
    const { t } = useTranslation();
    const { periods } = useSuggestions(filters);
    const required = requiredBy(filters);

    return (
        <Lead title={t("explore.lead.weekend")}>
            <ChipRow>
                <PeriodChips periods={periods} first={WEEKENDS} filters={filters} onChange={onChange} />
                {periods && <Chip label={t("explore.lead.otherDay")} onPress={() => onOpen("date")} />}
            </ChipRow>
            <ChipRow>
                {FAMILY_MUST_HAVES.map((mustHave) => (
                    <Chip
                        key={mustHave}
                        role="checkbox"
                        icon={MUST_HAVE_ICONS[mustHave]}
                        label={nameOfMustHave(mustHave, t)}
                        selected={required.includes(mustHave)}
                        onPress={() => onChange(toggling(mustHave, filters))}
                    />
                ))}
            </ChipRow>
        </Lead>
    );
}
