import { useGetVesselFileQuery, type VesselBooking } from "@boat-rental/api";
import { isWithdrawn } from "@boat-rental/core";
import { fleetApi, selectUser, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { Choice } from "../../../components/form/Choice";
import { PagedList } from "../../../components/PagedList";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { PayoutsButton } from "../PayoutsButton";
import { BlockingCalendar } from "./BlockingCalendar";
import { BookingRow } from "./BookingRow";
import { CallOffDialog } from "./CallOffDialog";

const TABS = ["upcoming", "past"] as const;

/** Staff see the bookings. The owner also gets the calendar. */
export function VesselBookingsScreen({ route }: RouteProps<"VesselBookings">): ReactElement {
    const { t } = useTranslation();
    const { vesselId: id } = route.params;
    const [when, setWhen] = useState<(typeof TABS)[number]>("upcoming");
    const [callingOff, setCallingOff] = useState<VesselBooking | null>(null);
    const userId = useAppSelector(selectUser)?.id;
    const vesselQuery = useGetVesselFileQuery({ id });
    const bookings = fleetApi.useVesselBookingPagesInfiniteQuery({ id, when });
    const vessel = vesselQuery.currentData;
    const isOwner = vessel?.owner.id === userId;
    // The dialog goes once its work is done, even when the answer was lost.
    const latest = bookings.currentData?.pages.flatMap(({ items }) => items).find(({ id }) => id === callingOff?.id);
    const isCalledOff = !latest?.canCallOff || (latest.stage === "postponed" && callingOff?.stage !== "postponed");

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
        <Screen title={vessel?.name ?? t("vesselBookings.title")} layout="fixed" actions={isOwner && <PayoutsButton />}>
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
            {vessel && callingOff && !isCalledOff && (
                <CallOffDialog
                    booking={callingOff}
                    isWithdrawn={isWithdrawn(vessel)}
                    onClose={() => setCallingOff(null)}
                />
            )}
        </Screen>
    );
}
