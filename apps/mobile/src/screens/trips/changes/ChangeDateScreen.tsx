import { useChangeBookingDateMutation, type Booking } from "@boat-rental/api";
import { instantOf, startRefusal } from "@boat-rental/core";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useNotify } from "../../../components/SnackbarHost";
import { useErrorText } from "../../../hooks/useErrorText";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import type { RouteProps } from "../../../navigation/types";
import { TripSummary } from "../parts/BoatSummary";
import { TripLoader } from "../parts/TripLoader";
import { useReturnToTrip } from "../useReturnToTrip";

function ChangeDate({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const errorText = useErrorText();
    const notify = useNotify();
    const now = useServerNow();
    const [date, setDate] = useState<string | null>(null);
    const [changeDate, { error, isLoading, reset }] = useChangeBookingDateMutation();
    const { id, startTime, dateChangeRefusal } = booking;

    // Read from the booking, so that a move whose answer was lost also counts.
    const moved = booking.date === date;
    useReturnToTrip(id, moved);
    useEffect(() => {
        if (moved) notify(t("changeDate.done"));
    }, [moved, notify, t]);

    if (dateChangeRefusal && !moved) {
        return (
            <Screen title={t("changeDate.title")}>
                <TripSummary booking={booking} />
                <Notice announce tone="neutral" text={errorText(dateChangeRefusal)} />
            </Screen>
        );
    }

    const confirm = (): void => void (date && changeDate({ id, body: { date } }));
    const footer = (
        <>
            <ErrorNotice error={error} onRetry={confirm} />
            <Button
                kind="main"
                label={date ? t("changeDate.confirm", { date: format.date(date) }) : t("changeDate.pick")}
                disabled={!date}
                loading={isLoading}
                onPress={confirm}
            />
        </>
    );

    return (
        <Screen title={t("changeDate.title")} footer={footer}>
            <TripSummary booking={booking} />
            <Notice text={t("changeDate.terms", { time: startTime })} />
            <FreeDatesCalendar
                vesselId={booking.vesselId}
                openAt={booking.date}
                value={date}
                accepts={(day) => day !== booking.date && !startRefusal(instantOf(day, startTime), now)}
                onChange={(day) => {
                    reset();
                    setDate(day);
                }}
            />
            {date && (
                <Section title={t("changeDate.newPolicy")}>
                    <CancellationPolicy startsAt={instantOf(date, startTime)} hideDateChange />
                </Section>
            )}
        </Screen>
    );
}

export function ChangeDateScreen({ route }: RouteProps<"ChangeDate">): ReactElement {
    const { t } = useTranslation();
    return (
        <TripLoader bookingId={route.params.bookingId} title={t("changeDate.title")}>
            {(booking) => <ChangeDate booking={booking} />}
        </TripLoader>
    );
}
