import type { Booking, Share } from "@boat-rental/api";
import type { PayStage } from "@boat-rental/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { space, tabular, useAppTheme, type Tone } from "../../../theme";
import { useTripWords } from "../useTripWords";

const TONES: Record<PayStage, Tone> = {
    to_pay: "waiting",
    pix_open: "waiting",
    card_open: "waiting",
    under_review: "info",
    checking: "info",
    declined: "error",
    paid: "paid",
    refunding: "info",
    refunded: "info",
    closed: "neutral",
};

interface ShareListProps {
    booking: Booking;
    shares: Share[];
    renderActions?: (share: Share, name: string) => ReactNode;
}

export function ShareList({ booking, shares, renderActions }: ShareListProps): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { money, list } = useFormat();
    const { shareName } = useTripWords();
    if (shares.length === 0) return null;

    function paidBy({ id, coveredByOrganiser, payerNames, label }: Share): string {
        const wasPartPaid = booking.payments.some(
            ({ shareIds, countedCents }) => countedCents > 0 && shareIds.includes(id)
        );
        return [
            payerNames.some((name) => name !== label) && t("board.paidBy", { names: list(payerNames) }),
            coveredByOrganiser && t(wasPartPaid ? "board.restByYou" : "board.paidByYou"),
        ]
            .filter(Boolean)
            .join(", ");
    }

    return (
        <View role="list">
            {shares.map((share) => {
                const name = shareName(booking, share.id);
                const owesMore = share.paidCents > 0 && share.owedCents > 0;
                const payer = paidBy(share);
                return (
                    <View key={share.id} role="listitem" style={[styles.row, { borderColor: colors.outlineVariant }]}>
                        <View style={styles.who}>
                            <Text variant="titleMedium">{name}</Text>
                            <View style={styles.standing}>
                                <QuietText style={tabular}>
                                    {owesMore
                                        ? t("board.owesMore", { amount: money(share.owedCents) })
                                        : money(share.amountCents)}
                                </QuietText>
                                <StatusLabel tone={TONES[share.stage]} label={t(`shareStatus.${share.stage}`)} />
                                {payer ? <QuietText>{payer}</QuietText> : null}
                            </View>
                        </View>
                        {renderActions?.(share, name)}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm, borderBottomWidth: 1 },
    who: { flex: 1, gap: 2 },
    standing: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
