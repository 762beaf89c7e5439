import type { Booking, CancellationPreview } from "@boat-rental/api";
import { sumCents } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Notice } from "../../../components/Notice";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { tabular } from "../../../theme";
import { AmountRow } from "../parts/AmountRow";
import { useTripWords } from "../useTripWords";

/** What cancelling now would give back: in total, why, and to whom. */
export function RefundPreview({ booking, preview }: { booking: Booking; preview: CancellationPreview }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { payer } = useTripWords();
    const { percent, refundCents, payers, basis, alreadyReturnedCents } = preview;
    if (payers.length === 0) return <Notice text={t("cancelTrip.unpaid")} />;
    const paid = money(sumCents(payers.map(({ paidCents }) => paidCents)));

    return (
        <>
            <Panel>
                <View>
                    <Text variant="titleMedium">{t("cancelTrip.percent", { percent })}</Text>
                    <Text variant="headlineLarge" style={tabular}>
                        {money(refundCents)}
                    </Text>
                </View>
                <QuietText>
                    {t(`cancelTrip.why.${basis === "tier" ? (percent as 100 | 50 | 0) : basis}`, { paid })}
                </QuietText>
                {alreadyReturnedCents > 0 && (
                    <QuietText>{t("cancelTrip.alreadyReturned", { amount: money(alreadyReturnedCents) })}</QuietText>
                )}
            </Panel>
            {booking.shares.length > 0 && refundCents > 0 && (
                <Section title={t("cancelTrip.payers")} hint={t("cancelTrip.payersHint")}>
                    <Panel role="list">
                        {payers.map((part) => (
                            <AmountRow
                                key={part.paymentId}
                                role="listitem"
                                label={payer(booking, part.paymentId)}
                                detail={t("cancelTrip.paid", { amount: money(part.paidCents) })}
                                cents={part.refundCents}
                            />
                        ))}
                    </Panel>
                </Section>
            )}
        </>
    );
}
