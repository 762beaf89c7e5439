import { useGetCapabilitiesQuery, useGetVesselQuery } from "@boat-rental/api";
import { PAYMENT_METHODS } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { BookingForm } from "./BookingForm";

export function BookingScreen({ route: { params } }: RouteProps<"Booking">): ReactElement {
    const { t } = useTranslation();
    const query = useGetVesselQuery({ id: params.vesselId });
    const methods = useGetCapabilitiesQuery().data?.paymentMethods ?? PAYMENT_METHODS;
    const vessel = query.currentData;
    const firstItinerary = vessel?.itineraries[0];

    if (vessel && firstItinerary) {
        return <BookingForm vessel={vessel} firstItinerary={firstItinerary} wish={params} methods={methods} />;
    }
    const error = vessel ? "itinerary_unavailable" : query.error;
    return (
        <Screen title={t("booking.title")}>
            <QueryPlaceholder query={{ ...query, error }} />
        </Screen>
    );
}
