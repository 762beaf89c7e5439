import type { FleetVessel } from "@boat-rental/api";
import { HOUR_MS, isReviewOverdue, MINUTE_MS } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { VesselStatusLabel } from "../VesselSummary";

/** How long a vessel has waited for review or, when it is not waiting, its status. */
export function ReviewStatus({
    status,
    awaitsReview,
    submittedAt,
}: Pick<FleetVessel, "status" | "awaitsReview" | "submittedAt">): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    if (status !== "pending_review" || !submittedAt)
        return <VesselStatusLabel status={status} awaitsReview={awaitsReview} />;

    const since = Date.parse(submittedAt);
    const waited = Math.max(0, now - since);
    const span =
        waited < HOUR_MS ? t("review.minutes", { minutes: Math.floor(waited / MINUTE_MS) }) : format.span(waited);
    return isReviewOverdue(since, now) ? (
        <StatusLabel tone="error" label={t("review.overdue", { span })} />
    ) : (
        <StatusLabel tone="info" icon="clock-outline" label={t("review.waiting", { span })} />
    );
}
