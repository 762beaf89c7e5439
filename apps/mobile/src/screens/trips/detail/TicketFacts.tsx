import type { Booking } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { space, tabular } from "../../../theme";

export function TicketFacts({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const bothClocks = useBothClocks(booking.marina);
    const clock = bothClocks(booking.startTime) ?? t("trip.timeZone");

    return (
        <View style={styles.row}>
            <QuietText
                style={styles.words}
            >{`${t("common.people", { count: booking.partySize })} · ${clock}`}</QuietText>
            {/* A ticket saved by an earlier release has no code until the server answers. */}
            {booking.code ? (
                <View style={styles.code}>
                    <QuietText variant="bodySmall">{t("trip.code")}</QuietText>
                    <Text selectable variant="titleLarge" style={[tabular, styles.letters]}>
                        {booking.code}
                    </Text>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1 },
    code: { alignItems: "flex-end" },
    letters: { letterSpacing: 1.5 },
});
