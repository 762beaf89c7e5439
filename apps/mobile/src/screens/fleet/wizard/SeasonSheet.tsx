import type { DateRange } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { QuietText } from "../../../components/QuietText";
import { Sheet } from "../../../components/Sheet";
import { useFormat } from "../../../hooks/useFormat";
import { BookableCalendar } from "../BookableCalendar";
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
    const { anchor, tap } = useRangePick(onPick);

    const lookOf = (date: string): DayLook => {
        const covers = (range?: DateRange): boolean => range !== undefined && date >= range.from && date <= range.to;
        if (others.some(covers)) return { disabled: true, tone: "neutral", note: t("wizard.seasons.other") };
        return { selected: anchor ? date === anchor : covers(season) };
    };

    return (
        <Sheet visible title={t("wizard.seasons.dates")} onDismiss={onDismiss}>
            <QuietText aria-live="polite">
                {anchor ? t("dateRange.last", { date: format.date(anchor, "medium") }) : t("dateRange.first")}
            </QuietText>
            <BookableCalendar openAt={season?.from} lookOf={lookOf} onDayPress={tap} />
        </Sheet>
    );
}
