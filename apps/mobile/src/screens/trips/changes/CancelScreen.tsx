import { toApiError, useCancelBookingMutation, type Booking, type CancellationPreview } from "@boat-rental/api";
import { isLive } from "@boat-rental/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { QueryPlaceholder } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { useErrorText } from "../../../hooks/useErrorText";
import { useFormat } from "../../../hooks/useFormat";
import { TripSummary } from "../parts/BoatSummary";
import { tripScreen } from "../trip-screen";
import { useReturnToTrip } from "../useReturnToTrip";
import { RefundPreview } from "./RefundPreview";
import { useRefundOffer } from "./useRefundOffer";

function Cancel({ booking }: { booking: Booking }): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { money } = useFormat();
    const errorText = useErrorText();
    const { id, cancelRefusal } = booking;
    const query = useRefundOffer(booking);
    const [cancel, { error, isLoading }] = useCancelBookingMutation();
    const preview = query.currentData;
    useReturnToTrip(id, !isLive(booking.status));

    if (cancelRefusal || !preview) {
        return (
            <Screen title={t("cancelTrip.title")}>
                <TripSummary booking={booking} />
                {cancelRefusal ? (
                    <Notice tone="neutral" text={errorText(cancelRefusal)} />
                ) : (
                    <QueryPlaceholder query={query} />
                )}
            </Screen>
        );
    }

    const labelOf = ({ refundCents, payers }: CancellationPreview): string => {
        if (refundCents > 0) return t("cancelTrip.confirm", { amount: money(refundCents) });
        return t(payers.length > 0 ? "cancelTrip.confirmNoRefund" : "cancelTrip.confirmUnpaid");
    };
    // The server cancels only for the figures that are on the screen.
    const confirm = async (): Promise<void> => {
        const answer = await cancel({
            id,
            body: { expectedRefundCents: preview.refundCents, expectedPercent: preview.percent },
        });
        if (toApiError(answer.error).code === "refund_changed") await query.renew();
    };
    const { code, amountCents = 0, percent } = toApiError(error);
    const footer = (
        <>
            {code === "refund_changed" ? (
                <Notice tone="error" text={t("cancelTrip.changed", { percent, amount: money(amountCents) })} />
            ) : (
                <ErrorNotice error={error} onRetry={confirm} />
            )}
            <Button kind="danger" label={labelOf(preview)} loading={isLoading || query.isFetching} onPress={confirm} />
            <Button
                kind="text"
                label={t("cancelTrip.keep")}
                onPress={() => navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId: id }))}
            />
        </>
    );

    return (
        <Screen title={t("cancelTrip.title")} footer={footer}>
            <TripSummary booking={booking} />
            <RefundPreview booking={booking} preview={preview} />
            {booking.standing.stage === "checking" && <Notice text={t("outcome.review")} />}
            {preview.percent < 100 && !booking.dateChangeRefusal && (
                <Notice icon="calendar-sync-outline" text={t("cancelTrip.moveInstead")}>
                    <Button
                        label={t("changeDate.title")}
                        onPress={() => navigation.dispatch(StackActions.replace("ChangeDate", { bookingId: id }))}
                    />
                </Notice>
            )}
            <QuietText>{t("cancelTrip.final")}</QuietText>
        </Screen>
    );
}

export const CancelScreen = tripScreen("cancelTrip.title", Cancel);
