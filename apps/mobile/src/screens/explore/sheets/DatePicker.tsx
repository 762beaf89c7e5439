import { addDays, MAX_SEARCH_DAYS } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { MonthCalendar } from "../../../components/calendar/MonthCalendar";
import { monthOf } from "../../../components/calendar/months";
import { Choice } from "../../../components/form/Choice";
import { space } from "../../../theme";
import { ChipRow } from "../leads/ChipRow";
import { GREAT_PARTIES, PeriodChips, WEEKENDS } from "../leads/PeriodChips";
import { daysOf, useSuggestions } from "../search/useSuggestions";
import { useBookableDates } from "../useFilters";
import type { PickerProps } from "./pickers";

/** The weekends and holidays by name, then a calendar for one day or a range. */
export function DatePicker({ filters, onChange }: PickerProps): ReactElement {
    const { t } = useTranslation();
    const { firstDate, lastDate } = useBookableDates();
    const { periods } = useSuggestions(filters);
    const [month, setMonth] = useState(monthOf(filters.date ?? firstDate));
    const [span, setSpan] = useState<"day" | "range">("day");
    const [rangeStart, setRangeStart] = useState<string>();

    const from = rangeStart ?? filters.date;
    const to = rangeStart ?? filters.dateTo ?? from;
    const lookOf = (date: string): DayLook => {
        if (date === from || date === to) return { selected: true, note: t("calendar.selected") };
        if (from && to && date > from && date < to) return { tone: "info", note: t("calendar.selected") };
        const isPastRange = rangeStart !== undefined && date >= addDays(rangeStart, MAX_SEARCH_DAYS);
        return { disabled: date < firstDate || date > lastDate || isPastRange };
    };
    const pickDay = (date: string): void => {
        // With an occasion, 31 December means its Réveillon trips, where it has any.
        const night = filters.occasion && periods?.find((period) => period.pastMidnight && period.from === date);
        if (span === "day" || date === rangeStart) onChange(night ? daysOf(night) : { date });
        else if (rangeStart && date > rangeStart) onChange({ date: rangeStart, dateTo: date });
        else setRangeStart(date);
    };

    return (
        <>
            <View style={styles.periods}>
                {[true, false].map((areWeekends) => {
                    const row = periods?.filter(({ name }) => WEEKENDS.includes(name) === areWeekends);
                    return row?.length === 0 ? null : (
                        <ChipRow key={String(areWeekends)}>
                            <PeriodChips periods={row} first={GREAT_PARTIES} filters={filters} onChange={onChange} />
                        </ChipRow>
                    );
                })}
            </View>
            <Choice
                label={t("explore.dates.span")}
                hideLabel
                hint={t(`explore.dates.hint.${span === "day" ? "day" : rangeStart ? "last" : "first"}`)}
                options={(["day", "range"] as const).map((value) => ({ value, label: t(`explore.dates.${value}`) }))}
                value={span}
                onChange={(chosen) => {
                    setSpan(chosen);
                    setRangeStart(undefined);
                }}
            />
            <View style={styles.calendar}>
                <MonthCalendar
                    month={month}
                    onMonthChange={setMonth}
                    firstDate={firstDate}
                    lastDate={lastDate}
                    lookOf={lookOf}
                    onDayPress={pickDay}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    periods: { gap: space.sm, marginHorizontal: -space.lg },
    // Six weeks high, so that the arrows stay under the finger from one month to the next.
    calendar: { minHeight: 360 },
});
