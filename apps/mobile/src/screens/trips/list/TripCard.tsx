import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { pressedLook } from "../../../theme";
import { HoldLabel } from "../parts/HoldCountdown";
import { ShareProgress } from "../parts/ShareProgress";
import { Ticket } from "../parts/Ticket";
import { TripStanding } from "../parts/TripStanding";

export function TripCard({ booking }: { booking: Booking }): ReactElement {
    const navigation = useNavigation();
    const { money } = useFormat();
    const isPending = booking.status === "pending_payment";

    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
            style={({ pressed }) => pressed && pressedLook}
        >
            <Ticket booking={booking}>
                {isPending ? <HoldLabel holdUntil={booking.holdUntil} /> : <TripStanding booking={booking} />}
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
