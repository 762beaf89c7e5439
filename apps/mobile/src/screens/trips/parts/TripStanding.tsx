import type { Booking } from "@boat-rental/api";
import { dateOf, DAY_MS } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { BookingStatusLabel, type ShownStatus } from "../../../components/BookingStatusLabel";
import { useServerNow } from "../../../hooks/useServerNow";
import { space } from "../../../theme";
import { isUnderReview } from "../progress";

export function shownStatus(booking: Booking): ShownStatus {
    const { stage } = booking.standing;
    if (stage !== "collecting") return stage;
    return isUnderReview(booking) ? "under_review" : "pending_payment";
}

/** The status, and how long until a confirmed trip. */
export function TripStanding({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const status = shownStatus(booking);
    const days = (Date.parse(booking.date) - Date.parse(dateOf(useServerNow()))) / DAY_MS;
    return (
        <View style={styles.row}>
            <BookingStatusLabel status={status} />
            {status === "confirmed" && (
                <Text variant="titleSmall">{days > 0 ? t("trip.inDays", { count: days }) : t("trip.today")}</Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: space.sm,
    },
});
