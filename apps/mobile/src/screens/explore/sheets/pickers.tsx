import { SEARCH_SORTS, SIZE_BANDS, VESSEL_TYPES } from "@boat-rental/core";
import type { SearchFilters } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../../components/form/Choice";
import { Stepper } from "../../../components/form/Stepper";
import { MUST_HAVE_ICONS, MUST_HAVES, nameOfMustHave, requiredBy, toggling } from "../search/must-haves";

export interface PickerProps {
    filters: SearchFilters;
    onChange: (change: SearchFilters) => void;
}

/** The most that the stepper's three digits hold. */
const LARGEST_PARTY = 999;
const COMMON_PARTY_SIZES = [2, 4, 6, 8, 10, 12, 15, 20, 25, 30];
const ANY = "any";

export function PartyPicker({ filters, onChange }: PickerProps): ReactElement {
    const { t } = useTranslation();
    const setSize = (size: number): void => onChange({ partySize: size || undefined });
    return (
        <>
            <Stepper
                label={t("explore.search.party")}
                hint={t("explore.party.hint")}
                min={1}
                max={LARGEST_PARTY}
                value={filters.partySize ?? 0}
                onChange={setSize}
            />
            <Choice
                label={t("explore.party.common")}
                hideLabel
                options={COMMON_PARTY_SIZES.map((value) => ({ value, label: String(value) }))}
                value={filters.partySize}
                onChange={setSize}
            />
        </>
    );
}

export function BoatPicker({ filters, onChange }: PickerProps): ReactElement {
    const { t } = useTranslation();
    const any = { value: ANY, label: t("explore.filters.any") } as const;
    return (
        <>
            <Choice
                label={t("explore.filters.mustHave")}
                multiple
                options={MUST_HAVES.map((value) => ({
                    value,
                    label: nameOfMustHave(value, t),
                    icon: MUST_HAVE_ICONS[value],
                }))}
                value={requiredBy(filters)}
                onChange={(mustHave) => onChange(toggling(mustHave, filters))}
            />
            <Choice
                label={t("explore.filters.type")}
                options={[any, ...VESSEL_TYPES.map((value) => ({ value, label: t(`vesselType.${value}`) }))]}
                value={filters.type ?? ANY}
                onChange={(type) => onChange({ type: type === ANY ? undefined : type })}
            />
            <Choice
                label={t("explore.filters.size")}
                hint={t("explore.filters.sizeHint")}
                options={[any, ...SIZE_BANDS.map((value) => ({ value, label: t(`explore.sizeName.${value}`) }))]}
                value={filters.sizeBand ?? ANY}
                onChange={(size) => onChange({ sizeBand: size === ANY ? undefined : size })}
            />
        </>
    );
}

export function SortPicker({ filters, onChange }: PickerProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Choice
            label={t("explore.sort.title")}
            hideLabel
            look="cards"
            options={SEARCH_SORTS.map((value) => ({
                value,
                label: t(`explore.sort.${value}`),
                detail: value === "recommended" ? t(`explore.order.${filters.occasion ?? "any"}`) : undefined,
            }))}
            value={filters.sort ?? "recommended"}
            onChange={(sort) => onChange({ sort: sort === "recommended" ? undefined : sort })}
        />
    );
}
