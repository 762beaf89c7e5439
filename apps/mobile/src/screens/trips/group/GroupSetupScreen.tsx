import { mayPass, usePreviewHoldQuery, type Itinerary, type Vessel } from "@boat-rental/api";
import { instantOf, MIN_SHARES, MINUTE_MS, tellApart } from "@boat-rental/core";
import { selectSavedTrip, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useNotify } from "../../../components/SnackbarHost";
import { useFormat } from "../../../hooks/useFormat";
import type { RootParams, RouteProps } from "../../../navigation/types";
import { quoteOn } from "../booking/plan";
import { BoatSummary } from "../parts/BoatSummary";
import { Unbookable, VesselLoader } from "../parts/VesselLoader";
import { useOpenNewTrip } from "../useOpenNewTrip";
import { useOrder } from "../useOrder";
import { SharesForm } from "./SharesForm";
import { useNewRoster } from "./useNewRoster";
import { useSplit } from "./useSplit";

interface GroupSetupProps {
    vessel: Vessel;
    itinerary: Itinerary;
    totalCents: number;
    params: RootParams["GroupSetup"];
}

function GroupSetup({ vessel, itinerary, totalCents, params }: GroupSetupProps): ReactElement {
    const { namesFrom, ...trip } = params;
    const { t } = useTranslation();
    const format = useFormat();
    const notify = useNotify();
    const split = useSplit();
    const { show } = useOpenNewTrip();
    const earlier = useAppSelector((state) => selectSavedTrip(state, namesFrom));
    const roster = useNewRoster(
        trip.partySize,
        earlier?.shares.map(({ label }) => label)
    );
    const { itineraryId, date, startTime } = trip;
    // The usual deadline moves with the clock, and an earlier hold of the date may leave less time or none.
    const hold = usePreviewHoldQuery(
        { vesselId: vessel.id, itineraryId, date, startTime, paymentMode: "group" },
        { pollingInterval: MINUTE_MS, refetchOnFocus: true }
    );
    // An unanswered refresh leaves the last deadline standing.
    const holdError = hold.currentData && mayPass(hold.error) ? undefined : hold.error;

    const { run, running, error } = useOrder(
        vessel.id,
        { ...trip, partySize: roster.partySize, paymentMode: "group", expectedTotalCents: totalCents },
        // Once the date is held, this form must not be able to hold another.
        (booking) =>
            split(booking, tellApart(roster.labels)).catch(() => {
                notify(t("groupSetup.heldOnly"));
                show(booking);
            })
    );

    return (
        <SharesForm
            roster={roster}
            totalCents={totalCents}
            capacity={vessel.capacity}
            deadline={holdError ? undefined : hold.currentData?.holdUntil}
            sending={running}
            error={error}
            onSend={run}
        >
            <BoatSummary
                photoUrl={vessel.coverUrl}
                name={vessel.name}
                lines={[itinerary.title, format.instant(instantOf(date, startTime))]}
            />
            {!error && <ErrorNotice error={holdError} onRetry={hold.refetch} />}
        </SharesForm>
    );
}

/** Nothing is booked until the shares are confirmed here. */
export function GroupSetupScreen({ route: { params } }: RouteProps<"GroupSetup">): ReactElement {
    const { t } = useTranslation();
    const title = t("groupSetup.title");
    const isWhole = !Number.isNaN(instantOf(params.date, params.startTime)) && params.partySize >= MIN_SHARES;

    return (
        <VesselLoader vesselId={params.vesselId} title={title}>
            {(vessel) => {
                const itinerary = vessel.itineraries.find(({ id }) => id === params.itineraryId);
                const totalCents = isWhole && itinerary && quoteOn(itinerary, params.date)?.totalCents;
                if (!totalCents) return <Unbookable title={title} reason="itinerary_unavailable" />;
                return <GroupSetup vessel={vessel} itinerary={itinerary} totalCents={totalCents} params={params} />;
            }}
        </VesselLoader>
    );
}
