import { useGetCapabilitiesQuery, type Booking } from "@boat-rental/api";
import { maxInstallments, methodsOfMode } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow } from "../../../components/InfoRow";
import { QuietText } from "../../../components/QuietText";
import { useAppTheme } from "../../../theme";
import { useTripWords } from "../useTripWords";

const ICONS = { pix: "qrcode", card: "credit-card-outline" } as const;

/** What the payment page will offer, and what this server cannot take. */
export function WaysToPay({ booking, amountCents }: { booking: Booking; amountCents: number }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const words = useTripWords();
    const capabilities = useGetCapabilitiesQuery().data;
    const { paymentMode } = booking;
    const parts = paymentMode === "group" ? maxInstallments(amountCents) : booking.installments;
    const inParts = t(paymentMode === "group" ? "checkout.cardUpTo" : "checkout.cardPlan", {
        plan: words.plan(amountCents, parts),
    });
    const offers = {
        pix: { title: t("checkout.pix") },
        card: {
            title: parts > 1 ? inParts : t("checkout.cardOnce"),
            detail: words.firstInstallment(amountCents, parts),
        },
    };

    return (
        <>
            {methodsOfMode(paymentMode).map((method) =>
                capabilities?.paymentMethods.includes(method) === false ? (
                    <InfoRow
                        key={method}
                        icon="minus-circle-outline"
                        iconColor={colors.outline}
                        title={t(`paymentMethod.lacking.${method}`)}
                    />
                ) : (
                    <InfoRow key={method} icon={ICONS[method]} {...offers[method]} />
                )
            )}
            {capabilities?.sandbox && <QuietText>{t("checkout.sandbox")}</QuietText>}
        </>
    );
}
