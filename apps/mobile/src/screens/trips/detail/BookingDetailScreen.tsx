import type { Booking } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow } from "../../../components/InfoRow";
import { MarinaMap } from "../../../components/map/MarinaMap";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import type { RouteProps } from "../../../navigation/types";
import { Ticket } from "../parts/Ticket";
import { TripLoader } from "../parts/TripLoader";
import { TripStanding } from "../parts/TripStanding";
import { ChangesSection } from "./ChangesSection";
import { GroupBoard } from "./GroupBoard";
import { HistorySection } from "./HistorySection";
import { PriceSection, RefundsSection } from "./MoneySections";
import { PayStep } from "./PayStep";
import { RebookStep } from "./RebookStep";
import { StatusNotice } from "./StatusNotice";

function BookingDetail({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const isPending = booking.status === "pending_payment";
    const isAhead = isPending || booking.status === "confirmed";
    const board = booking.shares.length > 0 && <GroupBoard booking={booking} />;
    // A confirmed trip has no next step: the renter only waits for the day.
    const nextStep = isPending ? <PayStep booking={booking} /> : !isAhead && <RebookStep booking={booking} />;

    return (
        <Screen title={t("trip.title")} footer={nextStep}>
            <Ticket booking={booking}>
                <TripStanding booking={booking} />
                <QuietText>{`${t("common.people", { count: booking.partySize })} · ${t("trip.timeZone")}`}</QuietText>
                <StatusNotice booking={booking} />
            </Ticket>
            {isPending && board}

            {isAhead && (
                <Section title={t("trip.meetingPoint")}>
                    <InfoRow
                        icon="ship-wheel"
                        title={t("trip.skipper", { name: booking.skipperName })}
                        detail={t("trip.skipperDetail")}
                    />
                    <MarinaMap marina={booking.marina} />
                </Section>
            )}
            <RefundsSection booking={booking} />
            {!isPending && board}
            <PriceSection booking={booking} />
            {isAhead && <ChangesSection booking={booking} />}
            <HistorySection booking={booking} />
        </Screen>
    );
}

export function BookingDetailScreen({ route }: RouteProps<"BookingDetail">): ReactElement {
    const { t } = useTranslation();
    return (
        <TripLoader bookingId={route.params.bookingId} title={t("trip.title")}>
            {(booking) => <BookingDetail key={booking.id} booking={booking} />}
        </TripLoader>
    );
}
