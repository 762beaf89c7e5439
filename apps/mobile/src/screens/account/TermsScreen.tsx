import { MIN_INSTALLMENT_CENTS } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { CancellationPolicy } from "../../components/CancellationPolicy";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useFormat } from "../../hooks/useFormat";

const TOPICS = ["refunds", "price", "hold", "group"] as const;

export function TermsScreen(): ReactElement {
    const { t } = useTranslation();
    const minInstallment = useFormat().money(MIN_INSTALLMENT_CENTS);
    return (
        <Screen title={t("terms.title")}>
            <Section title={t("policy.title")}>
                <CancellationPolicy />
            </Section>
            {TOPICS.map((topic) => (
                <Section key={topic} title={t(`terms.${topic}.title`)}>
                    <Text variant="bodyLarge">{t(`terms.${topic}.text`, { minInstallment })}</Text>
                </Section>
            ))}
        </Screen>
    );
}
