import type { Quote } from "@boat-rental/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { Panel } from "../../../components/Panel";
import { Section } from "../../../components/Section";
import { AmountRow } from "./AmountRow";

export function PriceBreakdown({ price, children }: { price: Quote; children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    return (
        <Section title={t("booking.price")}>
            <Panel>
                <AmountRow label={t("price.itinerary")} cents={price.priceCents} />
                <AmountRow label={t("price.fee")} cents={price.feeCents} />
                <Divider />
                <AmountRow strong label={t("price.total")} cents={price.totalCents} />
                {children}
            </Panel>
        </Section>
    );
}
