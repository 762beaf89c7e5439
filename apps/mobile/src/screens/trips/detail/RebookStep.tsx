import { usePreviewRebookingQuery, useRebookMutation, type Booking } from "@boat-rental/api";
import type { PaymentMode } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { useAction } from "../../../hooks/useAction";
import { useErrorText } from "../../../hooks/useErrorText";
import { useFormat } from "../../../hooks/useFormat";
import { useOpenNewTrip } from "../useOpenNewTrip";

/** Opens Booking filled in, for another date. */
export function BookAgainButton({ booking, ...look }: { booking: Booking } & Partial<ButtonProps>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, vesselId, itineraryId, partySize } = booking;
    const namesFrom = booking.shares.length > 0 ? id : undefined;

    return booking.vesselWithdrawn ? (
        <Button
            kind="tonal"
            label={t("booking.otherBoats")}
            onPress={() => navigation.navigate("Tabs", { screen: "Explore" }, { pop: true })}
        />
    ) : (
        <Button
            kind="tonal"
            label={t("trip.bookAgain")}
            {...look}
            onPress={() => navigation.navigate("Booking", { vesselId, itineraryId, partySize, namesFrom })}
        />
    );
}

/** One tap books the same trip again, in a mode and at a price that the server has said it would take. */
function RebookOffer({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const errorText = useErrorText();
    const { proceed } = useOpenNewTrip();
    const { id } = booking;
    const { currentData: offer, error, refetch } = usePreviewRebookingQuery({ id }, { refetchOnFocus: true });
    const [rebook] = useRebookMutation();
    const action = useAction(async (paymentMode: PaymentMode, expectedTotalCents: number) =>
        proceed(await rebook({ id, body: { paymentMode, expectedTotalCents } }).unwrap())
    );

    if (!offer) {
        return (
            <>
                <ErrorNotice error={error} onRetry={refetch} />
                {!error && <Button kind="main" label={t("trip.rebook")} loading onPress={refetch} />}
            </>
        );
    }
    const mode = offer.paymentModes.find((one) => one === booking.paymentMode) ?? offer.paymentModes[0];
    if (!mode) {
        return (
            <>
                <Notice tone="neutral" text={errorText(offer.refusal)} />
                <BookAgainButton booking={booking} kind="main" label={t("trip.bookOther")} />
            </>
        );
    }

    const isSameMode = mode === booking.paymentMode;
    const amount = money(offer.totalCents);
    const sameModeLabel = offer.totalCents === booking.totalCents ? t("trip.rebook") : t("trip.rebookFor", { amount });
    return (
        <>
            <ErrorNotice error={action.error} />
            {!isSameMode && (
                <Notice tone="neutral" text={t("trip.modeGone", { mode: t(`paymentMode.${booking.paymentMode}`) })} />
            )}
            <Button
                kind="main"
                icon="restore"
                label={isSameMode ? sameModeLabel : t("trip.rebookAlone", { amount })}
                loading={action.running}
                onPress={() => action.run(mode, offer.totalCents)}
            />
            {!isSameMode && <BookAgainButton booking={booking} kind="text" label={t("trip.bookOther")} />}
        </>
    );
}

export function RebookStep({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { rebookedAs } = booking;

    if (rebookedAs) {
        const open = (): void => navigation.navigate("BookingDetail", { bookingId: rebookedAs });
        return <Button kind="main" label={t("trip.openRebooking")} onPress={open} />;
    }
    return booking.standing.can.rebook ? <RebookOffer booking={booking} /> : <BookAgainButton booking={booking} />;
}
