import { bookableWindow, dateOf, type DateRange } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { MonthCalendar } from "../../../components/calendar/MonthCalendar";
import { monthOf } from "../../../components/calendar/months";
import { QuietText } from "../../../components/QuietText";
import { Sheet } from "../../../components/Sheet";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { useRangePick } from "../useRangePick";

interface SeasonSheetProps {
    /** Left out for a new season. */
    season?: DateRange;
    others: DateRange[];
    onPick: (range: DateRange) => void;
    onDismiss: () => void;
}

export function SeasonSheet({ season, others, onPick, onDismiss }: SeasonSheetProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    const today = dateOf(now);
    const { lastDate } = bookableWindow(now);
    const [month, setMonth] = useState(monthOf(season && season.from > today ? season.from : today));
    const { anchor, tap } = useRangePick(onPick);

    const lookOf = (date: string): DayLook => {
        const covers = (range?: DateRange): boolean => range !== undefined && date >= range.from && date <= range.to;
        if (date < today || date > lastDate) return { disabled: true };
        if (others.some(covers)) return { disabled: true, tone: "neutral", note: t("wizard.seasons.other") };
        return { selected: anchor ? date === anchor : covers(season) };
    };

    return (
        <Sheet visible title={t("wizard.seasons.dates")} onDismiss={onDismiss}>
            <QuietText aria-live="polite">
                {anchor ? t("dateRange.last", { date: format.date(anchor, "medium") }) : t("dateRange.first")}
            </QuietText>
            <MonthCalendar
                month={month}
                onMonthChange={setMonth}
                firstDate={today}
                lastDate={lastDate}
                lookOf={lookOf}
                onDayPress={tap}
            />
        </Sheet>
    );
}
