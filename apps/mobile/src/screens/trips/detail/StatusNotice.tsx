import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import { HoldCountdown } from "../parts/HoldCountdown";
import { isUnderReview } from "../progress";

/** What came in and what went back, whenever it came. */
function useMoneyOutcome({ standing, payments }: Booking): string {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { receivedCents, returnedCents, returningCents } = standing;
    const awaitsReview = payments.some(({ processing }) => processing);
    return [
        receivedCents > 0 && t("outcome.received", { amount: money(receivedCents) }),
        returnedCents > 0 && t("outcome.returned", { amount: money(returnedCents) }),
        returningCents > 0 && t("outcome.returning", { amount: money(returningCents) }),
        receivedCents > 0 && returnedCents + returningCents === 0 && t("trip.noRefund"),
        awaitsReview && t("outcome.review"),
        receivedCents === 0 && !awaitsReview && t("trip.nothingCharged"),
    ]
        .filter(Boolean)
        .join(" ");
}

function WithdrawnNotice({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Notice announce tone="waiting" icon="alert-outline" title={t("withdrawn.title")} text={t("withdrawn.text")}>
            {booking.standing.can.cancel && (
                <Button
                    label={t("postponed.takeRefund")}
                    onPress={() => navigation.navigate("Cancel", { bookingId: booking.id })}
                />
            )}
        </Notice>
    );
}

/** What the stage means for the renter, and for their money. */
export function StatusNotice({ booking }: { booking: Booking }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const outcome = useMoneyOutcome(booking);
    const { standing, cancelReason, cancelNote, postponeReason, postponedUntil } = booking;

    switch (standing.stage) {
        case "collecting": {
            const wasReversed = booking.refunds.some(({ cause }) => cause === "reversal");
            // When a review would complete the total, the date outlasts the deadline.
            return standing.payStage === "under_review" ? (
                <Notice icon="timer-sand" text={t("hold.keptInReview")} />
            ) : (
                <>
                    <HoldCountdown holdUntil={booking.holdUntil} />
                    {wasReversed && !isUnderReview(booking) && <Notice icon="cash-refund" text={t("trip.reopened")} />}
                </>
            );
        }
        case "checking": {
            const text = t("hold.checkingText", { when: format.instant(standing.checkingUntil ?? booking.holdUntil) });
            return <Notice announce icon="shield-search" title={t("hold.checkingTitle")} text={text} />;
        }
        case "confirmed": {
            if (booking.vesselWithdrawn) return <WithdrawnNotice booking={booking} />;
            const text = t("trip.confirmedText", { skipper: booking.skipperName });
            return <Notice announce tone="paid" icon="party-popper" title={t("trip.confirmedTitle")} text={text} />;
        }
        case "postponed":
            return (
                <Notice
                    announce
                    tone="waiting"
                    icon={postponeReason === "breakdown" ? "wrench-outline" : "weather-pouring"}
                    title={t(`postponed.${postponeReason ?? "weather"}`, { date: format.date(booking.date) })}
                    text={t("postponed.text", { when: format.instant(postponedUntil ?? booking.startsAt) })}
                />
            );
        case "expired": {
            const text = `${t("trip.expiredText")} ${outcome}`;
            return <Notice announce tone="neutral" title={t("trip.expiredTitle")} text={text} />;
        }
        case "cancelled": {
            const why = cancelReason && (cancelNote ?? t(`callOffReason.${cancelReason}`));
            const reason = why && t("trip.reason", { reason: why.replace(/\.$/, "") });
            const lapsed = booking.history.some(({ kind, by }) => kind === "cancelled" && by === "system");
            const title = t(
                lapsed && postponeReason ? "postponed.lapsed" : `trip.cancelledBy.${booking.cancelledBy ?? "renter"}`
            );
            return <Notice announce tone="neutral" title={title} text={[reason, outcome].filter(Boolean).join(" ")} />;
        }
        case "completed":
            return null;
    }
}
