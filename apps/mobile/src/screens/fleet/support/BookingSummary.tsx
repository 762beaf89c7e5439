import type { StaffBooking } from "@boat-rental/api";
import type { TripStage } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import type { Tone } from "../../../theme";
import { layout } from "../layout";

const TONES: Record<TripStage, Tone> = {
    collecting: "waiting",
    checking: "waiting",
    confirmed: "paid",
    postponed: "waiting",
    completed: "info",
    cancelled: "error",
    expired: "neutral",
};

export function BookingSummary({ booking }: { booking: StaffBooking }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { stage } = booking.standing;
    return (
        <View style={layout.lines}>
            <View style={layout.spread}>
                <Text variant="titleLarge">{booking.code}</Text>
                <StatusLabel tone={TONES[stage]} label={t(`staffBooking.stage.${stage}`)} />
            </View>
            <Text variant="bodyLarge">{`${booking.renter?.name ?? t("staffBooking.erased")} · ${format.money(booking.totalCents)}`}</Text>
            <QuietText>{`${booking.vesselName} · ${format.date(booking.date, "medium")}, ${booking.startTime}`}</QuietText>
        </View>
    );
}
