import { toApiError, useRebookMutation, type Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useFormat } from "../../../hooks/useFormat";
import { useOpenNewTrip } from "../useOpenNewTrip";

/** An expired trip is booked again in one tap. Where it cannot be, and after any other ending, Booking opens filled in. */
export function RebookStep({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const navigation = useNavigation();
    const openNewTrip = useOpenNewTrip().proceed;
    const [rebook, { error, isLoading }] = useRebookMutation();
    const [newTotal, setNewTotal] = useState<number>();
    const { id, vesselId, itineraryId, partySize } = booking;
    const namesFrom = booking.shares.length > 0 ? id : undefined;
    const openBooking = (): void => navigation.navigate("Booking", { vesselId, itineraryId, partySize, namesFrom });

    if (booking.status !== "expired") return <Button kind="tonal" label={t("trip.bookAgain")} onPress={openBooking} />;

    const tryAgain = async (): Promise<void> => {
        const answer = await rebook({ id, body: { expectedTotalCents: newTotal } });
        if (answer.data) openNewTrip(answer.data);
        else setNewTotal(toApiError(answer.error).amountCents ?? newTotal);
    };
    const { status, code } = toApiError(error);
    const isRuledOut = (status === 409 || status === 422) && code !== "price_changed" && code !== "too_many_holds";

    return (
        <>
            <ErrorNotice error={error} />
            {isRuledOut ? (
                <Button kind="main" label={t("trip.bookOther")} onPress={openBooking} />
            ) : (
                <Button
                    kind="main"
                    icon="restore"
                    label={newTotal ? t("trip.rebookFor", { amount: money(newTotal) }) : t("trip.rebook")}
                    loading={isLoading}
                    onPress={tryAgain}
                />
            )}
        </>
    );
}
