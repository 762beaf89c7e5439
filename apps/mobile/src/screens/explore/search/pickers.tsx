import { SEARCH_SORTS, SIZE_BANDS, VESSEL_TYPES } from "@boat-rental/core";
import type { SearchFilters } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { MonthCalendar, monthOf } from "../../../components/calendar/MonthCalendar";
import { Choice } from "../../../components/form/Choice";
import { Stepper } from "../../../components/form/Stepper";
import { useBookableDates } from "../useFilters";
import { COMMON_PARTY_SIZES } from "./suggestions";

export interface PickerProps {
    filters: SearchFilters;
    onChange: (change: SearchFilters) => void;
}

/** The most that the stepper's three digits hold. */
const LARGEST_PARTY = 999;
const ANY = "any";

export function DatePicker({ filters, onChange }: PickerProps): ReactElement {
    const { t } = useTranslation();
    const { firstDate, lastDate } = useBookableDates();
    const [month, setMonth] = useState(monthOf(filters.date ?? firstDate));
    const lookOf = (date: string): DayLook =>
        date === filters.date
            ? { selected: true, note: t("calendar.selected") }
            : { disabled: date < firstDate || date > lastDate };

    return (
        <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            firstDate={firstDate}
            lastDate={lastDate}
            lookOf={lookOf}
            onDayPress={(date) => onChange({ date })}
        />
    );
}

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
