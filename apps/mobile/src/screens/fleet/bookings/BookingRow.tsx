import type { VesselBooking } from "@boat-rental/api";
import { formatMobile } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { BookingStatusLabel } from "../../../components/BookingStatusLabel";
import { Button } from "../../../components/Button";
import { ContactButtons } from "../../../components/ContactButtons";
import { Notice } from "../../../components/Notice";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { useFormat } from "../../../hooks/useFormat";
import { layout } from "../layout";
import { lines } from "../lines";

export function BookingRow({ booking, onCallOff }: { booking: VesselBooking; onCallOff: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { stage, renterPhone, marina, postponedUntil, cancelledBy, cancelReason } = booking;
    const onBothClocks = useBothClocks(marina);
    const when = `${format.date(booking.date, "medium")} · ${booking.startTime}`;

    return (
        <Panel role="group" aria-label={when}>
            <View style={layout.spread}>
                <Text variant="titleMedium">{when}</Text>
                {stage === "under_way" ? (
                    <StatusLabel tone="info" icon="sail-boat" label={t("vesselBookings.underWay")} />
                ) : (
                    <BookingStatusLabel status={stage === "collecting" ? "pending_payment" : stage} />
                )}
            </View>
            <View style={layout.lines}>
                <Text variant="bodyLarge">
                    {[booking.renterName, t("common.people", { count: booking.partySize })].filter(Boolean).join(" · ")}
                </Text>
                <QuietText selectable>
                    {lines(
                        onBothClocks(booking.startTime),
                        `${booking.itineraryTitle} · ${format.money(booking.priceCents)}`,
                        [t("vesselBookings.code", { code: booking.code }), renterPhone && formatMobile(renterPhone)]
                            .filter(Boolean)
                            .join(" · "),
                        stage === "postponed" &&
                            postponedUntil &&
                            t("vesselBookings.postponed", { until: format.instant(postponedUntil) }),
                        cancelledBy &&
                            [
                                t(`vesselBookings.cancelledBy.${cancelledBy}`),
                                cancelReason && t(`callOffReason.${cancelReason}`),
                            ]
                                .filter(Boolean)
                                .join(" · "),
                        booking.cancelNote
                    )}
                </QuietText>
            </View>
            {booking.keepsFormerMarina && (
                <Notice
                    tone="waiting"
                    icon="map-marker-outline"
                    text={t("vesselBookings.formerMarina", { marina: marina.name })}
                />
            )}
            {renterPhone && <ContactButtons phone={renterPhone} />}
            {booking.canCallOff && (
                <Button label={t(booking.canPostpone ? "callOff.either" : "callOff.title")} onPress={onCallOff} />
            )}
        </Panel>
    );
}
