import { useGetVesselQuery } from "@boat-rental/api";
import { holdDeadline, instantOf, MIN_SHARES } from "@boat-rental/core";
import { selectSavedTrip, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import type { RouteProps } from "../../../navigation/types";
import { BoatSummary } from "../parts/BoatSummary";
import { usePlaceOrder } from "../usePlaceOrder";
import { SharesForm } from "./SharesForm";
import { useSplit } from "./useSplit";

/** Nothing is booked until the shares are confirmed here. */
export function GroupSetupScreen({ route }: RouteProps<"GroupSetup">): ReactElement {
    const { namesFrom, ...trip } = route.params;
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    const placeOrder = usePlaceOrder();
    const split = useSplit();
    const earlier = useAppSelector((state) => selectSavedTrip(state, namesFrom));
    const query = useGetVesselQuery({ id: trip.vesselId });
    const vessel = query.currentData;
    const itinerary = vessel?.itineraries.find(({ id }) => id === trip.itineraryId);
    const startsAt = instantOf(trip.date, trip.startTime);

    if (!vessel || !itinerary || Number.isNaN(startsAt) || !(trip.partySize >= MIN_SHARES)) {
        return (
            <Screen title={t("groupSetup.title")}>
                <QueryPlaceholder query={{ ...query, error: vessel ? "itinerary_unavailable" : query.error }} />
            </Screen>
        );
    }

    const { totalCents, title } = itinerary;
    return (
        <SharesForm
            totalCents={totalCents}
            partySize={trip.partySize}
            partyMayGrow={trip.partySize < vessel.capacity}
            deadline={holdDeadline("group", startsAt, now)}
            labels={earlier?.shares.map(({ label }) => label)}
            onSplit={async (shares) =>
                split(await placeOrder({ ...trip, paymentMode: "group", expectedTotalCents: totalCents }), shares)
            }
        >
            <BoatSummary photoUrl={vessel.coverUrl} name={vessel.name} lines={[title, format.instant(startsAt)]} />
        </SharesForm>
    );
}
