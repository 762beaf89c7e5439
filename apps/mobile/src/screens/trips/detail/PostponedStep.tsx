import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { useErrorText } from "../../../hooks/useErrorText";

/** A new day, or the refund. */
export function PostponedStep({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const errorText = useErrorText();
    const { id: bookingId, dateChangeRefusal } = booking;

    return (
        <>
            {dateChangeRefusal ? (
                <QuietText>{errorText(dateChangeRefusal)}</QuietText>
            ) : (
                <Button
                    kind="main"
                    icon="calendar-sync-outline"
                    label={t("postponed.pickDay")}
                    onPress={() => navigation.navigate("ChangeDate", { bookingId })}
                />
            )}
            <Button label={t("postponed.takeRefund")} onPress={() => navigation.navigate("Cancel", { bookingId })} />
        </>
    );
}
