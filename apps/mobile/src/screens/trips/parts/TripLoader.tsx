import type { Booking } from "@boat-rental/api";
import type { ReactElement } from "react";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { useTrip } from "../useTrip";

interface TripLoaderProps {
    bookingId: string;
    /** Heads the screen until the booking comes. */
    title: string;
    /** Renders the whole screen. */
    children: (booking: Booking) => ReactElement;
}

export function TripLoader({ bookingId, title, children }: TripLoaderProps): ReactElement {
    const query = useTrip(bookingId);
    if (query.currentData) return children(query.currentData);
    return (
        <Screen title={title}>
            <QueryPlaceholder query={query} />
        </Screen>
    );
}
