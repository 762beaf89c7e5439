import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { useErrorText } from "../../../hooks/useErrorText";

/** Change date and Cancel. One that is not allowed stays in view, with the reason and what to do instead. */
export function ChangesSection({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const errorText = useErrorText();
    const { id: bookingId, dateChangeRefusal, cancelRefusal, standing } = booking;

    return (
        <Section title={t("policy.title")}>
            {standing.stage === "confirmed" && !booking.vesselWithdrawn && (
                <CancellationPolicy
                    startsAt={Date.parse(booking.startsAt)}
                    hideDateChange={dateChangeRefusal !== null}
                />
            )}
            {standing.can.editParty && booking.paymentMode !== "group" && (
                <Button
                    icon="account-edit-outline"
                    label={t("groupEdit.partyOnly")}
                    onPress={() => navigation.navigate("EditGroup", { bookingId })}
                />
            )}
            <Button
                icon="calendar-sync-outline"
                label={t("changeDate.title")}
                disabled={dateChangeRefusal !== null}
                onPress={() => navigation.navigate("ChangeDate", { bookingId })}
            />
            {dateChangeRefusal && !cancelRefusal && <QuietText>{errorText(dateChangeRefusal)}</QuietText>}
            <Button
                icon="close-circle-outline"
                label={t("cancelTrip.title")}
                disabled={cancelRefusal !== null}
                onPress={() => navigation.navigate("Cancel", { bookingId })}
            />
            {cancelRefusal && <QuietText>{errorText(cancelRefusal)}</QuietText>}
        </Section>
    );
}
