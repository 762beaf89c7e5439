import type { Booking } from "@boat-rental/api";
import { sizedPhoto } from "@boat-rental/core";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { radius, space, useAppTheme } from "../../../theme";

interface BoatSummaryProps {
    photoUrl: string | null;
    name: string;
    lines: string[];
}

/** Keeps the boat in view on the screens that are mostly figures. */
export function BoatSummary({ photoUrl, name, lines }: BoatSummaryProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.row}>
            <Image
                source={photoUrl && sizedPhoto(photoUrl, "thumb")}
                accessibilityLabel=""
                style={[styles.picture, { backgroundColor: colors.surfaceVariant }]}
            />
            <View style={styles.words}>
                <Text variant="titleLarge">{name}</Text>
                <QuietText>{lines.join("\n")}</QuietText>
            </View>
        </View>
    );
}

export function TripSummary({ booking }: { booking: Booking }): ReactElement {
    const { photoUrl, vesselName, itineraryTitle, startsAt } = booking;
    const { t } = useTranslation();
    const format = useFormat();
    const when = booking.standing.stage === "postponed" ? t("bookingStatus.postponed") : format.instant(startsAt);
    return <BoatSummary photoUrl={photoUrl} name={vesselName} lines={[itineraryTitle, when]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    picture: { width: 102, height: 68, borderRadius: radius.control },
    words: { flex: 1 },
});
