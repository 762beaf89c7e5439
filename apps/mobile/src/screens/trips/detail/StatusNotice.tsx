import type { Booking } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import { HoldCountdown } from "../parts/HoldCountdown";

/** What the status means for the renter, and for their money. */
export function StatusNotice({ booking }: { booking: Booking }): ReactElement | null {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { refundCents, cancelReason } = booking;
    const nothingBack = t(booking.paidCents > 0 ? "trip.noRefund" : "trip.nothingCharged");
    const refund = refundCents ? t("trip.refundOf", { amount: money(refundCents) }) : nothingBack;

    switch (booking.status) {
        case "pending_payment":
            return <HoldCountdown holdUntil={booking.holdUntil} />;
        case "confirmed": {
            const text = t("trip.confirmedText", { skipper: booking.skipperName });
            return <Notice announce tone="paid" icon="party-popper" title={t("trip.confirmedTitle")} text={text} />;
        }
        case "expired":
            return (
                <Notice
                    announce
                    tone="neutral"
                    title={t("trip.expiredTitle")}
                    text={`${t("trip.expiredText")} ${refund}`}
                />
            );
        case "cancelled": {
            const reason = cancelReason && t("trip.reason", { reason: t(`callOffReason.${cancelReason}`) });
            const title = t(`trip.cancelledBy.${booking.cancelledBy ?? "renter"}`);
            return <Notice announce tone="neutral" title={title} text={[reason, refund].filter(Boolean).join(" ")} />;
        }
        case "completed":
            return null;
    }
}
