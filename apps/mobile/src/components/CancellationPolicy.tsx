import { policyDeadlines } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../hooks/useFormat";
import { useServerNow } from "../hooks/useServerNow";
import { space } from "../theme";
import type { IconName } from "./Icon";
import { InfoRow } from "./InfoRow";
import { QuietText } from "./QuietText";

interface CancellationPolicyProps {
    /** The trip's start. With it, the rules read as real dates, and those already past are left out. */
    startsAt?: number;
    /** For a booking whose free change is gone. */
    hideDateChange?: boolean;
}

const ICONS = {
    full: "cash-check",
    half: "cash-minus",
    none: "cash-remove",
    change: "calendar-sync-outline",
} satisfies Record<string, IconName>;

export function CancellationPolicy({ startsAt, hideDateChange }: CancellationPolicyProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    const deadlines = startsAt === undefined ? undefined : policyDeadlines(startsAt);
    const rules = [
        { name: "full", at: deadlines?.fullRefundBefore },
        { name: "half", at: deadlines?.halfRefundUntil },
        { name: "none", at: deadlines?.halfRefundUntil },
        { name: "change", at: deadlines?.dateChangeBefore },
    ] as const;
    const shown = rules.filter(({ name, at }) => {
        if (name === "change" && hideDateChange) return false;
        return name === "none" || at === undefined || now <= at;
    });

    return (
        <View style={{ gap: space.md }}>
            {shown.map(({ name, at }) => (
                <InfoRow
                    key={name}
                    icon={ICONS[name]}
                    title={t(`policy.${name}.title`)}
                    detail={at ? t(`policy.${name}.dated`, { when: format.instant(at) }) : t(`policy.${name}.general`)}
                />
            ))}
            <InfoRow icon="weather-pouring" title={t("policy.rain.title")} detail={t("policy.rain.text")} />
            <QuietText variant="bodySmall">{t("policy.footnote")}</QuietText>
        </View>
    );
}
