import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { LinkSheet } from "../group/LinkSheet";
import { useGroupMessages } from "../group/useGroupMessages";
import { friendsToPay, isUnderReview, ownLink } from "../progress";
import { useIsCollecting } from "../useTrip";
import { OwnPayment } from "./OwnPayment";

/** What an unpaid booking needs next: its links, the renter's own payment, or a reminder to the others. */
export function PayStep({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reminder } = useGroupMessages(booking);
    const [reminding, setReminding] = useState(false);
    const isCollecting = useIsCollecting(booking);
    const inReview = isUnderReview(booking);
    const owes = ownLink(booking).owedCents > 0 && !inReview;
    const hasFriendsToPay = friendsToPay(booking).length > 0;

    if (!isCollecting) return <Notice text={t("hold.checking")} />;
    if (booking.paymentMode === "group" && booking.shares.length === 0) {
        return (
            <>
                <Notice text={t("groupSetup.missing")} />
                <Button
                    kind="main"
                    label={t("groupSetup.create")}
                    onPress={() => navigation.navigate("ResumeGroupSetup", { bookingId: booking.id })}
                />
            </>
        );
    }

    return (
        <>
            {inReview && <Notice announce icon="shield-search" text={t("checkout.under_review")} />}
            {owes && <OwnPayment booking={booking} />}
            {hasFriendsToPay && (
                <Button
                    kind={owes ? "tonal" : "main"}
                    icon="bell-outline"
                    label={t("board.remind")}
                    onPress={() => setReminding(true)}
                />
            )}
            {reminding && <LinkSheet message={reminder} onDismiss={() => setReminding(false)} />}
        </>
    );
}
