import { useSwitchPaymentModeMutation, type Booking } from "@boat-rental/api";
import { maxInstallments } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { InstallmentsSheet } from "./InstallmentsSheet";
import { usePaymentMethods } from "./usePaymentMethods";

/** Between Full and Installments, while nothing is paid. */
export function SwitchModeButton({ booking }: { booking: Booking }): ReactElement | null {
    const { t } = useTranslation();
    const takesCards = usePaymentMethods().currentData?.includes("card");
    const [switchMode, { error, isLoading }] = useSwitchPaymentModeMutation();
    const [counting, setCounting] = useState(false);
    const { id, totalCents } = booking;
    const isInFull = booking.paymentMode === "full";
    if (isInFull && !(takesCards && maxInstallments(totalCents) > 1)) return null;

    return (
        <>
            <Button
                icon={isInFull ? "credit-card-outline" : "cash"}
                label={t(isInFull ? "checkout.toInstallments" : "checkout.toFull")}
                loading={isLoading}
                onPress={() => (isInFull ? setCounting(true) : switchMode({ id, body: { paymentMode: "full" } }))}
            />
            <ErrorNotice error={error} />
            {counting && (
                <InstallmentsSheet
                    totalCents={totalCents}
                    value={null}
                    onPick={(installments) => {
                        setCounting(false);
                        void switchMode({ id, body: { paymentMode: "installments", installments } });
                    }}
                    onDismiss={() => setCounting(false)}
                />
            )}
        </>
    );
}
