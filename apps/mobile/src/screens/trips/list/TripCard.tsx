import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { pressedLook } from "../../../theme";
import { HoldLabel } from "../parts/HoldCountdown";
import { ShareProgress } from "../parts/ShareProgress";
import { Ticket } from "../parts/Ticket";
import { shownStatus, TripStanding } from "../parts/TripStanding";

export function TripCard({ booking }: { booking: Booking }): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { money, instant } = useFormat();
    const isPending = booking.status === "pending_payment";
    const status = shownStatus(booking);

    function advice(): string | undefined {
        if (status === "under_review" || status === "checking") return t("myTrips.noNeedToPay");
        if (status === "postponed")
            return t("myTrips.pickDayBy", { when: instant(booking.postponedUntil ?? booking.startsAt) });
        return status === "confirmed" && booking.vesselWithdrawn ? t("withdrawn.title") : undefined;
    }

    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
            style={({ pressed }) => pressed && pressedLook}
        >
            <Ticket booking={booking}>
                {status === "pending_payment" ? (
                    <HoldLabel holdUntil={booking.holdUntil} />
                ) : (
                    <TripStanding booking={booking} />
                )}
                {advice() && <Text variant="titleSmall">{advice()}</Text>}
                {isPending && booking.shares.length > 0 ? (
                    <ShareProgress booking={booking} />
                ) : (
                    <QuietText>
                        {[booking.marina.name, booking.marina.city, money(booking.totalCents)].join(" · ")}
                    </QuietText>
                )}
            </Ticket>
        </Pressable>
    );
}
