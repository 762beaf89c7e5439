import { useCallOffBookingMutation, type VesselBooking } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { Choice } from "../../../components/form/Choice";
import { useFormat } from "../../../hooks/useFormat";

const REASONS = ["weather", "breakdown", "no_show"] as const;

export function CallOffDialog({ booking, onClose }: { booking: VesselBooking; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [reason, setReason] = useState<(typeof REASONS)[number]>("weather");
    const [callOff, { isLoading, error }] = useCallOffBookingMutation();

    const confirm = async (): Promise<void> => {
        const answer = await callOff({ id: booking.id, body: { reason } });
        if (!answer.error) onClose();
    };

    return (
        <ConfirmDialog
            visible
            destructive
            title={t("vesselBookings.callOff")}
            text={t("vesselBookings.callOffText", {
                name: booking.renterName,
                date: format.date(booking.date, "long"),
            })}
            confirmLabel={t("vesselBookings.callOffConfirm")}
            loading={isLoading}
            error={error}
            onConfirm={confirm}
            onDismiss={onClose}
        >
            <Choice
                label={t("vesselBookings.reason")}
                options={REASONS.map((value) => ({ value, label: t(`callOffReason.${value}`) }))}
                value={reason}
                onChange={setReason}
            />
        </ConfirmDialog>
    );
}
