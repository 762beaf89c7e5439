import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { PriceBar } from "../../../components/PriceBar";
import { useFormat } from "../../../hooks/useFormat";
import { LinkSheet } from "../group/LinkSheet";
import { useGroupMessages } from "../group/useGroupMessages";
import { useClosePageAfter, useOpenPage } from "../payment/useOpenPage";
import { amountLeft, attemptState, friendsToPay } from "../progress";
import { useTakesPayments } from "../useTrip";
import { useTripWords } from "../useTripWords";

/** What an unpaid booking needs next: its links, the renter's own payment, or a reminder to the others. */
export function PayStep({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { plan } = useTripWords();
    const navigation = useNavigation();
    const { reminder } = useGroupMessages(booking);
    const [reminding, setReminding] = useState(false);
    const disabled = !useTakesPayments(booking);
    const bookingId = booking.id;
    const [mine] = booking.shares;
    const openPage = useOpenPage();
    useClosePageAfter(mine?.status !== "paid");

    if (booking.paymentMode !== "group") {
        const failed = attemptState(booking.payments, null) === "failed";
        return (
            <>
                {failed && <Notice tone="error" text={t("checkout.failed")} />}
                <PriceBar
                    price={money(amountLeft(booking))}
                    caption={
                        booking.installments > 1
                            ? t("checkout.cardPlan", { plan: plan(booking.totalCents, booking.installments) })
                            : t("checkout.whole")
                    }
                >
                    <Button
                        kind="main"
                        label={t(failed ? "common.retry" : "checkout.pay")}
                        disabled={disabled}
                        onPress={() => openPage(booking.paymentUrl)}
                    />
                </PriceBar>
            </>
        );
    }

    if (!mine) {
        return (
            <>
                <Notice text={t("groupSetup.missing")} />
                <Button
                    kind="main"
                    label={t("groupSetup.create")}
                    disabled={disabled}
                    onPress={() => navigation.navigate("ResumeGroupSetup", { bookingId })}
                />
            </>
        );
    }

    const owesOwn = mine.status === "open";
    return (
        <>
            {owesOwn && (
                <PriceBar price={money(mine.amountCents)} caption={t("checkout.mine")}>
                    <Button
                        kind="main"
                        label={t("board.payMine")}
                        disabled={disabled}
                        onPress={() => openPage(mine.linkUrl)}
                    />
                </PriceBar>
            )}
            {friendsToPay(booking).length > 0 && (
                <>
                    <Button
                        kind={owesOwn ? "tonal" : "main"}
                        icon="bell-outline"
                        label={t("board.remind")}
                        disabled={disabled}
                        onPress={() => setReminding(true)}
                    />
                    {reminding && <LinkSheet message={reminder} onDismiss={() => setReminding(false)} />}
                </>
            )}
        </>
    );
}
