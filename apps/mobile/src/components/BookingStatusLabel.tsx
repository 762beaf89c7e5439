import type { BookingStatus } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "../theme";
import type { IconName } from "./Icon";
import { StatusLabel } from "./StatusLabel";

/** A status, or a stage within one that it would misdescribe. */
export type ShownStatus = BookingStatus | "under_review" | "checking" | "postponed";

const LOOKS: Record<ShownStatus, { tone: Tone; icon?: IconName }> = {
    pending_payment: { tone: "waiting" },
    under_review: { tone: "info", icon: "shield-search" },
    checking: { tone: "info", icon: "shield-search" },
    confirmed: { tone: "paid" },
    postponed: { tone: "waiting", icon: "calendar-question" },
    completed: { tone: "info", icon: "flag-checkered" },
    cancelled: { tone: "error", icon: "close-circle-outline" },
    expired: { tone: "neutral", icon: "timer-off-outline" },
};

export function BookingStatusLabel({ status }: { status: ShownStatus }): ReactElement {
    const { t } = useTranslation();
    return <StatusLabel {...LOOKS[status]} label={t(`bookingStatus.${status}`)} />;
}
