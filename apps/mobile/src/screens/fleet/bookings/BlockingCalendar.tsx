import { useBlockDateMutation, useGetVesselCalendarQuery, useUnblockDateMutation } from "@boat-rental/api";
import { bookableWindow, dateOf } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { MonthCalendar, monthOf } from "../../../components/calendar/MonthCalendar";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { QueryView } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useServerNow } from "../../../hooks/useServerNow";
import { layout } from "../layout";

export function BlockingCalendar({ vesselId }: { vesselId: string }): ReactElement {
    const { t } = useTranslation();
    const now = useServerNow();
    const today = dateOf(now);
    const { lastDate } = bookableWindow(now);
    const [month, setMonth] = useState(monthOf(today));
    const [error, setError] = useState<unknown>(null);
    const query = useGetVesselCalendarQuery({ id: vesselId });
    const [block, blocking] = useBlockDateMutation();
    const [unblock, unblocking] = useUnblockDateMutation();
    const { blocked = [], booked = [] } = query.currentData ?? {};

    const lookOf = (date: string): DayLook => {
        if (booked.includes(date)) return { disabled: true, tone: "paid", note: t("vesselBookings.booked") };
        if (blocked.includes(date)) return { struck: true, tone: "error", note: t("vesselBookings.blocked") };
        return date < today || date > lastDate ? { disabled: true } : { note: t("calendar.free") };
    };

    const toggle = (date: string): void => {
        setError(null);
        const change = blocked.includes(date) ? unblock : block;
        change({ id: vesselId, date }).unwrap().catch(setError);
    };

    return (
        <QueryView query={query}>
            {() => (
                <View style={layout.lines}>
                    <QuietText>{t("vesselBookings.calendarHint")}</QuietText>
                    <MonthCalendar
                        month={month}
                        onMonthChange={setMonth}
                        firstDate={today}
                        lastDate={lastDate}
                        lookOf={lookOf}
                        onDayPress={toggle}
                        loading={query.isFetching || blocking.isLoading || unblocking.isLoading}
                    />
                    <View style={layout.row}>
                        <StatusLabel tone="paid" label={t("vesselBookings.booked")} />
                        <StatusLabel
                            tone="error"
                            icon="format-strikethrough-variant"
                            label={t("vesselBookings.blocked")}
                        />
                    </View>
                    <ErrorNotice error={error ?? query.error} />
                </View>
            )}
        </QueryView>
    );
}
