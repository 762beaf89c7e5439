import { useGetVesselFileQuery, type VesselBooking } from "@boat-rental/api";
import { fleetApi, selectUser, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { BookingStatusLabel } from "../../../components/BookingStatusLabel";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Choice } from "../../../components/form/Choice";
import { PagedList } from "../../../components/PagedList";
import { Panel } from "../../../components/Panel";
import { QueryView } from "../../../components/QueryView";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import type { RouteProps } from "../../../navigation/types";
import { layout } from "../layout";
import { PayoutsButton } from "../PayoutsButton";
import { BlockingCalendar } from "./BlockingCalendar";
import { CallOffDialog } from "./CallOffDialog";

const TABS = ["upcoming", "past"] as const;

function BookingRow({ booking, onCallOff }: { booking: VesselBooking; onCallOff: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Panel>
            <View style={layout.spread}>
                <Text variant="titleMedium">{`${format.date(booking.date, "medium")} · ${booking.startTime}`}</Text>
                <BookingStatusLabel status={booking.status} />
            </View>
            <View style={layout.lines}>
                <Text variant="bodyLarge">
                    {[booking.renterName, t("common.people", { count: booking.partySize })].filter(Boolean).join(" · ")}
                </Text>
                <QuietText>{`${booking.itineraryTitle} · ${format.money(booking.priceCents)}`}</QuietText>
                {booking.cancelReason && <QuietText>{t(`callOffReason.${booking.cancelReason}`)}</QuietText>}
            </View>
            {booking.canCallOff && <Button label={t("vesselBookings.callOff")} onPress={onCallOff} />}
        </Panel>
    );
}

/** Staff see the bookings. The owner also gets the calendar. */
export function VesselBookingsScreen({ route }: RouteProps<"VesselBookings">): ReactElement {
    const { t } = useTranslation();
    const { vesselId: id } = route.params;
    const [when, setWhen] = useState<(typeof TABS)[number]>("upcoming");
    const [callingOff, setCallingOff] = useState<VesselBooking | null>(null);
    const userId = useAppSelector(selectUser)?.id;
    const vesselQuery = useGetVesselFileQuery({ id });
    const bookings = fleetApi.useVesselBookingPagesInfiniteQuery({ id, when });
    const isOwner = vesselQuery.currentData?.owner.id === userId;

    const header = (
        <>
            {isOwner && <BlockingCalendar vesselId={id} />}
            <Choice
                hideLabel
                label={t("vesselBookings.bookings")}
                options={TABS.map((value) => ({ value, label: t(`vesselBookings.${value}`) }))}
                value={when}
                onChange={setWhen}
            />
        </>
    );

    return (
        <Screen
            title={vesselQuery.currentData?.name ?? t("vesselBookings.title")}
            layout="fixed"
            actions={isOwner && <PayoutsButton />}
        >
            <QueryView query={vesselQuery}>
                {() => (
                    <PagedList
                        query={bookings}
                        header={header}
                        empty={<EmptyState icon="calendar-blank-outline" title={t(`vesselBookings.none.${when}`)} />}
                    >
                        {(booking: VesselBooking) => (
                            <BookingRow booking={booking} onCallOff={() => setCallingOff(booking)} />
                        )}
                    </PagedList>
                )}
            </QueryView>
            {callingOff && <CallOffDialog booking={callingOff} onClose={() => setCallingOff(null)} />}
        </Screen>
    );
}
