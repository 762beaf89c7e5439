import type { Booking } from "@boat-rental/api";
import type { ParseKeys } from "i18next";
import type { ComponentType, FunctionComponent, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { useTrip } from "./useTrip";

type TripRoute = { route: { params: { bookingId: string } } };

/** The screen of a route that names a booking. `title` heads it until the booking comes. */
export function tripScreen(
    title: ParseKeys,
    Loaded: ComponentType<{ booking: Booking }>
): FunctionComponent<TripRoute> {
    return function TripScreen({ route }: TripRoute): ReactElement {
        const { t } = useTranslation();
        const query = useTrip(route.params.bookingId);
        const booking = query.currentData;
        if (booking) return <Loaded key={booking.id} booking={booking} />;
        return (
            <Screen title={t(title)}>
                <QueryPlaceholder query={query} />
            </Screen>
        );
    };
}
