import { bookableWindow, isCalendarDate, offersOn, type OfferedItinerary } from "@boat-rental/core";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn";
import { useServerNow } from "../../hooks/useServerNow";
import { space } from "../../theme";
import { Button } from "../Button";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { QuietText } from "../QuietText";
import type { DayLook } from "./CalendarDay";
import { MonthCalendar } from "./MonthCalendar";
import { monthOf } from "./months";
import { useFreeDays, type FreeDaysOptions } from "./useFreeDays";

interface FreeDatesCalendarProps extends Pick<FreeDaysOptions, "trip"> {
    vesselId: string;
    /** Prices each day, and rules out those on which it does not run or has left. */
    itinerary?: OfferedItinerary;
    /** Keeps a day open when another itinerary can stand in on it, at this total. */
    standInOn?: (date: string) => number | undefined;
    /** Rules out more days. */
    accepts?: (totalCents: number) => boolean;
    value: string | null | undefined;
    onChange: (date: string) => void;
    /** Where to open while nothing is chosen. */
    openAt?: string;
    /** Takes the place of the calendar's own word that the chosen day is not free. */
    message?: ReactNode;
}

const TICK_MS = 60_000;

/** Apart from the calendar, which is then not drawn again when its screen is covered. */
function PollWhileInView({ vesselId, trip }: Pick<FreeDatesCalendarProps, "vesselId" | "trip">): null {
    useFreeDays(vesselId, { polls: useIsFocused(), trip });
    return null;
}

/** A vessel's free days, each with its total. Someone else may take one at any time, so a tap also reads them again. */
export function FreeDatesCalendar(props: FreeDatesCalendarProps): ReactElement {
    const { vesselId, itinerary, standInOn, accepts, value, onChange, openAt, message } = props;
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow(TICK_MS);
    const { firstDate, lastDate } = bookableWindow(now);
    const free = useFreeDays(vesselId, { trip: props.trip });
    useRefreshOnReturn(free.refetch);
    const freeDays = free.currentData;

    const ownTotalOn = (date: string): number | undefined =>
        itinerary
            ? offersOn([itinerary], date, now)[0]?.totalCents
            : free.days?.find((day) => day.date === date)?.totalCents;
    const totalOn = (date: string): number | undefined => {
        const total = freeDays?.includes(date) ? (ownTotalOn(date) ?? standInOn?.(date)) : undefined;
        return total !== undefined && (accepts?.(total) ?? true) ? total : undefined;
    };
    const isOpen = (date: string): boolean => totalOn(date) !== undefined;

    const isInReach = (date: string): boolean => isCalendarDate(date) && date >= firstDate && date <= lastDate;
    const home = monthOf(
        [value, openAt].find((date) => date && isInReach(date)) ??
            freeDays?.find((date) => ownTotalOn(date) !== undefined) ??
            firstDate
    );
    // Browsing lasts until the chosen day or the itinerary leads to another month.
    const [browsed, setBrowsed] = useState({ from: home, month: home });
    if (browsed.from !== home) setBrowsed({ from: home, month: home });
    const { month } = browsed;
    const browse = (other: string): void => setBrowsed({ from: home, month: other });
    const nextOpen = freeDays?.find((date) => monthOf(date) >= month && isOpen(date));

    const lookOf = (date: string): DayLook => {
        const total = totalOn(date);
        if (!freeDays) return { disabled: true, caption: "", selected: date === value };
        if (total === undefined) {
            return { disabled: true, caption: "", struck: date >= firstDate, note: t("calendar.unavailable") };
        }
        const selected = date === value;
        return {
            selected,
            tone: itinerary?.tariff.seasonalOnly && ownTotalOn(date) !== undefined ? "info" : undefined,
            caption: format.decimal(Math.ceil(total / 100)),
            note: `${format.money(total, "short")}, ${t(selected ? "calendar.selected" : "calendar.free")}`,
        };
    };
    const choose = (date: string): void => {
        onChange(date);
        free.refetch();
    };

    return (
        <View style={{ gap: space.sm }}>
            <PollWhileInView vesselId={vesselId} trip={props.trip} />
            {message ??
                (value && freeDays && !isOpen(value) ? (
                    <Notice
                        tone="waiting"
                        icon="calendar-remove-outline"
                        announce
                        text={t("calendar.lost", { date: format.date(value) })}
                    />
                ) : null)}
            <MonthCalendar
                month={month}
                onMonthChange={browse}
                firstDate={firstDate}
                lastDate={lastDate}
                lookOf={lookOf}
                onDayPress={choose}
                loading={!freeDays && free.isFetching}
            />
            {freeDays &&
                (nextOpen && monthOf(nextOpen) === month ? (
                    <QuietText variant="bodySmall">{t("calendar.prices")}</QuietText>
                ) : (
                    <>
                        <QuietText>{t("calendar.noneFree")}</QuietText>
                        {nextOpen && (
                            <Button
                                kind="tonal"
                                label={t("calendar.nextFree", { date: format.date(nextOpen) })}
                                onPress={() => browse(monthOf(nextOpen))}
                            />
                        )}
                    </>
                ))}
            {!freeDays && !free.isFetching && <ErrorNotice error={free.error} onRetry={free.refetch} />}
        </View>
    );
}
