import type { BookingStatus } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "../theme";
import type { IconName } from "./Icon";
import { StatusLabel } from "./StatusLabel";

const LOOKS: Record<BookingStatus, { tone: Tone; icon?: IconName }> = {
    pending_payment: { tone: "waiting" },
    confirmed: { tone: "paid" },
    completed: { tone: "info", icon: "flag-checkered" },
    cancelled: { tone: "error", icon: "close-circle-outline" },
    expired: { tone: "neutral", icon: "timer-off-outline" },
};

export function BookingStatusLabel({ status }: { status: BookingStatus }): ReactElement {
    const { t } = useTranslation();
    return <StatusLabel {...LOOKS[status]} label={t(`bookingStatus.${status}`)} />;
}
