import type { Booking, Share } from "@boat-rental/api";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { space, tabular, useAppTheme, type Tone } from "../../../theme";
import { attemptState } from "../progress";
import { useTripWords } from "../useTripWords";

const TONES = {
    open: "waiting",
    processing: "info",
    failed: "error",
    paid: "paid",
    covered: "paid",
    refunded: "info",
    expired: "neutral",
} satisfies Record<string, Tone>;

function stateOf({ payments }: Booking, { id, status, coveredByOrganiser }: Share): keyof typeof TONES {
    if (status === "paid" && coveredByOrganiser) return "covered";
    const attempt = attemptState(payments, id);
    return status === "open" && (attempt === "processing" || attempt === "failed") ? attempt : status;
}

interface ShareListProps {
    booking: Booking;
    /** The buttons of a share that is still open. */
    renderActions: (share: Share, name: string) => ReactNode;
}

export function ShareList({ booking, renderActions }: ShareListProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { money } = useFormat();
    const { payer } = useTripWords();

    return (
        <View role="list">
            {booking.shares.map((share) => {
                const state = stateOf(booking, share);
                const name = payer(booking, share.id);
                return (
                    <View key={share.id} role="listitem" style={[styles.row, { borderColor: colors.outlineVariant }]}>
                        <View style={styles.who}>
                            <Text variant="titleMedium">{name}</Text>
                            <View style={styles.standing}>
                                <QuietText style={tabular}>{money(share.amountCents)}</QuietText>
                                <StatusLabel tone={TONES[state]} label={t(`shareStatus.${state}`)} />
                            </View>
                        </View>
                        {share.status === "open" && renderActions(share, name)}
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
