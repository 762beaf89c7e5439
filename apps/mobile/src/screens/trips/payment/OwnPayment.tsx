import { useSwitchPaymentModeMutation, type Booking } from "@boat-rental/api";
import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { PriceBar } from "../../../components/PriceBar";
import { QuietText } from "../../../components/QuietText";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { ownLink } from "../progress";
import { useTripWords } from "../useTripWords";
import { useOpenPage } from "./useOpenPage";
import { usePaymentMethods } from "./usePaymentMethods";

/** The renter's own amount, how their latest try stands, and the way to the payment page. */
export function OwnPayment({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { plan } = useTripWords();
    const openPage = useOpenPage();
    const methods = usePaymentMethods().currentData;
    const isOffline = useAppSelector(selectIsOffline);
    const [switchMode] = useSwitchPaymentModeMutation();
    const { id, paymentMode, installments } = booking;
    const [mine] = booking.shares;
    const { stage, declinedMethod, owedCents, url } = ownLink(booking);

    // The Installments page takes cards only. The hold and its deadline stay.
    const payByPix = useAction(async () => {
        if (paymentMode === "installments") await switchMode({ id, body: { paymentMode: "full" } }).unwrap();
        openPage(url);
    });
    const offersPix = declinedMethod === "card" && methods?.includes("pix");

    function caption(): string {
        if (mine) return t(mine.paidCents > 0 ? "checkout.difference" : "checkout.mine");
        return installments > 1 && !offersPix
            ? t("checkout.cardPlan", { plan: plan(owedCents, installments) })
            : t("checkout.whole");
    }
    function label(): string {
        if (stage === "pix_open") return t("checkout.seePix");
        if (stage === "card_open") return t("checkout.resume");
        if (stage === "declined") return t(offersPix ? "checkout.payByPix" : "common.retry");
        return t(mine ? "board.payMine" : "checkout.pay");
    }

    return (
        <>
            {stage === "declined" && <Notice tone="error" text={t("checkout.declined")} />}
            {stage === "pix_open" && <Notice announce icon="qrcode" text={t("checkout.pix_open")} />}
            <ErrorNotice error={payByPix.error} />
            {methods?.includes("card") === false && (
                <QuietText variant="bodySmall">{t("checkout.spreadPix")}</QuietText>
            )}
            {isOffline && <QuietText variant="bodySmall">{t("checkout.offline")}</QuietText>}
            <PriceBar price={money(owedCents)} caption={caption()}>
                <Button
                    kind="main"
                    label={label()}
                    disabled={isOffline}
                    loading={payByPix.running}
                    onPress={offersPix ? payByPix.run : () => openPage(url)}
                />
            </PriceBar>
            {offersPix && <Button kind="text" label={t("checkout.otherCard")} onPress={() => openPage(url)} />}
        </>
    );
}
