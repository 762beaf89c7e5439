import { useChangeBookingDateMutation, type Booking } from "@boat-rental/api";
import { acceptsDatePrice, instantOf, refundPercent } from "@boat-rental/core";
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
import { LinkSheet } from "../group/LinkSheet";
import { useGroupMessages } from "../group/useGroupMessages";
import { TripSummary } from "../parts/BoatSummary";
import { tripScreen } from "../trip-screen";
import { useReturnToTrip } from "../useReturnToTrip";

/** Refund tiers count from the new date, so a nearer one can cost the renter their way out. */
function RefundLossNotice({ booking, date }: { booking: Booking; date: string }): ReactElement | null {
    const { t } = useTranslation();
    const moved = { status: booking.status, startsAt: instantOf(date, booking.startTime) };
    const after = refundPercent(moved, "renter", useServerNow());
    const before = booking.standing.refundPercent;
    if (after >= before) return null;
    return <Notice announce tone="waiting" icon="cash-minus" text={t("changeDate.refundLoss", { before, after })} />;
}

function ChangeDate({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const errorText = useErrorText();
    const notify = useNotify();
    const { news } = useGroupMessages(booking);
    const [date, setDate] = useState<string | null>(null);
    const [hasTold, setTold] = useState(booking.shares.length === 0);
    const [changeDate, { error, isLoading, reset }] = useChangeBookingDateMutation();
    const { id, itineraryId, startTime, totalCents, dateChangeRefusal } = booking;
    const isPostponed = booking.standing.stage === "postponed";
    const title = t(isPostponed ? "postponed.pickDay" : "changeDate.title");

    // Read from the booking, so that a move whose answer was lost also counts.
    const moved = booking.date === date && booking.standing.stage === "confirmed";
    useReturnToTrip(id, moved && hasTold);
    useEffect(() => {
        if (moved && hasTold) notify(t("changeDate.done"));
    }, [moved, hasTold, notify, t]);

    if (moved || dateChangeRefusal) {
        return (
            <Screen title={title}>
                <TripSummary booking={booking} />
                {!moved && <Notice announce tone="neutral" text={errorText(dateChangeRefusal)} />}
                {moved && !hasTold && (
                    <LinkSheet message={{ ...news, title: t("changeDate.tell") }} onDismiss={() => setTold(true)} />
                )}
            </Screen>
        );
    }

    const confirm = (): void => void (date && changeDate({ id, body: { date } }));
    const footer = (
        <>
            <ErrorNotice error={error} onRetry={confirm} />
            {date && !error && <RefundLossNotice booking={booking} date={date} />}
            <Button
                kind="main"
                label={date ? t("changeDate.confirm", { date: format.date(date) }) : t("changeDate.pick")}
                disabled={!date}
                loading={isLoading}
                onPress={confirm}
            />
        </>
    );
    const terms = { time: startTime, amount: format.money(totalCents) };

    return (
        <Screen title={title} footer={footer}>
            <TripSummary booking={booking} />
            <Notice text={t(isPostponed ? "postponed.terms" : "changeDate.terms", terms)} />
            <FreeDatesCalendar
                vesselId={booking.vesselId}
                trip={{ itineraryId, startTime }}
                openAt={booking.date}
                value={date}
                // Totals compare as their prices do.
                accepts={(dayCents) => acceptsDatePrice({ priceCents: totalCents, isPostponed }, dayCents)}
                // The move itself takes the day, and a refusal is beside the button.
                message={isLoading || error ? false : undefined}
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

export const ChangeDateScreen = tripScreen("changeDate.title", ChangeDate);
