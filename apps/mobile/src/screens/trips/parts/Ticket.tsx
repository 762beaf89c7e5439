import type { Booking } from "@boat-rental/api";
import { sizedPhoto } from "@boat-rental/core";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../../hooks/useFormat";
import { radius, space, tabular, useAppTheme } from "../../../theme";
import { returnTime } from "../progress";

const NOTCH = 18;
const DASHES = Array.from({ length: 28 }, (_, index) => index);

/** Drawn as dashes, because iOS cannot dash one side of a border. */
function TearLine(): ReactElement {
    const { colors } = useAppTheme();
    const hole = { backgroundColor: colors.background };
    const notch = [styles.notch, hole];
    return (
        <View style={styles.tear}>
            <View style={notch} />
            {DASHES.map((dash) => (
                <View key={dash} style={[styles.dash, hole]} />
            ))}
            <View style={notch} />
        </View>
    );
}

/** A trip as a boarding ticket. `children` fill the stub below the tear line. */
export function Ticket({ booking, children }: { booking: Booking; children: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const ink = { color: colors.onBand };
    const isPostponed = booking.standing.stage === "postponed";
    const facts = [
        [t("trip.date"), isPostponed ? t("postponed.noDate") : format.date(booking.date, "medium")],
        [t("trip.departure"), booking.startTime],
        [t("trip.back"), returnTime(booking.date, booking.startTime, booking.durationHours)],
    ];

    return (
        <View style={[styles.ticket, { backgroundColor: colors.surface }]}>
            <View style={[styles.head, { backgroundColor: colors.band }]}>
                <View style={styles.boat}>
                    <View style={styles.name}>
                        <Text variant="headlineSmall" style={ink}>
                            {booking.vesselName}
                        </Text>
                        <Text variant="bodyMedium" style={ink}>
                            {booking.itineraryTitle}
                        </Text>
                    </View>
                    {booking.photoUrl ? (
                        <Image
                            source={sizedPhoto(booking.photoUrl, "thumb")}
                            accessibilityLabel=""
                            style={styles.picture}
                        />
                    ) : null}
                </View>
                <View style={styles.facts}>
                    {facts.map(([label, value]) => (
                        <View key={label}>
                            <Text variant="bodySmall" style={[ink, styles.caption]}>
                                {label}
                            </Text>
                            <Text variant="titleLarge" style={[ink, tabular]}>
                                {value}
                            </Text>
                        </View>
                    ))}
                </View>
            </View>
            <TearLine />
            <View style={styles.stub}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    ticket: { borderRadius: radius.panel, overflow: "hidden" },
    head: { gap: space.md, padding: space.lg },
    boat: { flexDirection: "row", gap: space.md },
    name: { flex: 1 },
    picture: { width: 84, height: 56, borderRadius: radius.control },
    facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.sm },
    caption: { opacity: 0.8 },
    tear: {
        height: NOTCH,
        margin: -NOTCH / 2,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
    notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2 },
    dash: { width: 5, height: 4, borderRadius: 1 },
    stub: { gap: space.sm, padding: space.lg },
});
