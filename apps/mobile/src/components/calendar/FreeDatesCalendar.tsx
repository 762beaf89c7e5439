import { useGetFreeDatesQuery } from "@boat-rental/api";
import { bookableWindow } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServerNow } from "../../hooks/useServerNow";
import { space } from "../../theme";
import { ErrorNotice } from "../ErrorNotice";
import { QuietText } from "../QuietText";
import type { DayLook } from "./CalendarDay";
import { MonthCalendar, monthOf } from "./MonthCalendar";

interface FreeDatesCalendarProps {
    vesselId: string;
    value: string | null | undefined;
    onChange: (date: string) => void;
    /** Rules out more dates than the server does. */
    accepts?: (date: string) => boolean;
    /** The month to open on while nothing is chosen. */
    openAt?: string;
}

export function FreeDatesCalendar({
    vesselId,
    value,
    onChange,
    accepts,
    openAt,
}: FreeDatesCalendarProps): ReactElement {
    const { t } = useTranslation();
    const { firstDate, lastDate } = bookableWindow(useServerNow());
    const [browsedMonth, setBrowsedMonth] = useState<string | null>(null);
    const month = browsedMonth ?? monthOf(value || openAt || firstDate);
    const query = useGetFreeDatesQuery({ id: vesselId });
    const freeDates = query.currentData?.dates.filter((date) => monthOf(date) === month && (accepts?.(date) ?? true));

    const lookOf = (date: string): DayLook => {
        if (!freeDates) return { disabled: true, selected: date === value };
        if (!freeDates.includes(date)) {
            return { disabled: true, struck: date >= firstDate, note: t("calendar.unavailable") };
        }
        return date === value ? { selected: true, note: t("calendar.selected") } : { note: t("calendar.free") };
    };

    return (
        <View style={{ gap: space.sm }}>
            <MonthCalendar
                month={month}
                onMonthChange={setBrowsedMonth}
                firstDate={firstDate}
                lastDate={lastDate}
                lookOf={lookOf}
                onDayPress={onChange}
                loading={!freeDates && query.isFetching}
            />
            {freeDates?.length === 0 && <QuietText>{t("calendar.noneFree")}</QuietText>}
            {!freeDates && !query.isFetching && <ErrorNotice error={query.error} onRetry={query.refetch} />}
        </View>
    );
}
