import { useBlockRangeMutation, useGetVesselCalendarQuery, useUnblockRangeMutation } from "@boat-rental/api";
import type { DateRange } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DayLook } from "../../../components/calendar/CalendarDay";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Choice } from "../../../components/form/Choice";
import { Notice } from "../../../components/Notice";
import { QueryView } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { BookableCalendar } from "../BookableCalendar";
import { layout } from "../layout";
import { useRangePick } from "../useRangePick";

const REACHES = ["oneDay", "severalDays"] as const;

export function BlockingCalendar({ vesselId: id }: { vesselId: string }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [reach, setReach] = useState<(typeof REACHES)[number]>("oneDay");
    const [outcome, setOutcome] = useState<{ error?: unknown; taken?: string[] }>({});
    const query = useGetVesselCalendarQuery({ id });
    const [block, blocking] = useBlockRangeMutation();
    const [unblock, unblocking] = useUnblockRangeMutation();
    const { blocked = [], booked = [], held = [] } = query.currentData ?? {};
    useRefreshOnReturn(query.refetch);

    /** The day that was tapped first says whether the range is blocked or freed. */
    const toggle = (body: DateRange, first: string): void => {
        setOutcome({});
        const change = blocked.includes(first)
            ? unblock({ id, body }).unwrap()
            : block({ id, body }).unwrap().then(setOutcome);
        change.catch((error: unknown) => setOutcome({ error }));
    };
    const range = useRangePick(toggle);

    const lookOf = (date: string): DayLook => {
        if (date === range.anchor) return { selected: true };
        if (held.includes(date))
            return {
                disabled: true,
                tone: "waiting",
                caption: t("vesselBookings.heldShort"),
                note: t("vesselBookings.held"),
            };
        if (booked.includes(date)) return { disabled: true, tone: "paid", note: t("vesselBookings.booked") };
        if (blocked.includes(date)) return { struck: true, tone: "error", note: t("vesselBookings.blocked") };
        return { note: t("calendar.free") };
    };

    const hint = range.anchor
        ? t(blocked.includes(range.anchor) ? "vesselBookings.freeUntil" : "vesselBookings.blockUntil", {
              date: format.date(range.anchor, "medium"),
          })
        : t(`vesselBookings.${reach}Hint`);
    const kept = outcome.taken?.map((date) => format.date(date)) ?? [];

    return (
        <QueryView query={query}>
            {() => (
                <View style={layout.lines}>
                    <Choice
                        hideLabel
                        label={t("vesselBookings.reach")}
                        options={REACHES.map((value) => ({ value, label: t(`vesselBookings.${value}`) }))}
                        value={reach}
                        onChange={(chosen) => {
                            setReach(chosen);
                            range.reset();
                        }}
                    />
                    <QuietText aria-live="polite" style={layout.twoLines}>
                        {hint}
                    </QuietText>
                    <BookableCalendar
                        lookOf={lookOf}
                        onDayPress={reach === "oneDay" ? (date) => toggle({ from: date, to: date }, date) : range.tap}
                        loading={query.isFetching || blocking.isLoading || unblocking.isLoading}
                    />
                    {kept.length > 0 && (
                        <Notice
                            announce
                            tone="waiting"
                            icon="calendar-blank-outline"
                            text={t("vesselBookings.kept", { count: kept.length, dates: format.list(kept) })}
                        />
                    )}
                    <ErrorNotice error={outcome.error ?? query.error} />
                    <View style={layout.wrap}>
                        <StatusLabel tone="paid" label={t("vesselBookings.booked")} />
                        <StatusLabel tone="waiting" label={t("vesselBookings.held")} />
                        <StatusLabel
                            tone="error"
                            icon="format-strikethrough-variant"
                            label={t("vesselBookings.blocked")}
                        />
                    </View>
                </View>
            )}
        </QueryView>
    );
}
