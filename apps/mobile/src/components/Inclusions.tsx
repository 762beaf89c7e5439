import { groupInclusions, type Inclusions as Answers, type InclusionTerm } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../hooks/useFormat";
import { space, useAppTheme } from "../theme";
import type { IconName } from "./Icon";
import { InfoRow } from "./InfoRow";
import { Section } from "./Section";

const ICONS: Record<InclusionTerm, IconName> = {
    included: "check-circle-outline",
    bring: "bag-personal-outline",
    aboard: "cash-plus",
};

/** What an itinerary includes, what to bring and what is paid aboard. What the owner has not answered is left out. */
export function Inclusions({ inclusions, hint }: { inclusions: Answers; hint?: string }): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const groups = groupInclusions(inclusions);
    if (groups.length === 0) return null;
    const inks = { included: colors.paid, bring: colors.primary, aboard: colors.waiting };

    return (
        <Section title={t("inclusion.title")} hint={hint}>
            <View role="list" style={{ gap: space.md }}>
                {groups.map(({ term, items }) => (
                    <View key={term} role="listitem">
                        <InfoRow
                            icon={ICONS[term]}
                            iconColor={inks[term]}
                            title={t(`inclusion.term.${term}`)}
                            detail={format.list(
                                items
                                    .map((item) => t(`inclusion.item.${item}`))
                                    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
                            )}
                        />
                    </View>
                ))}
            </View>
        </Section>
    );
}
