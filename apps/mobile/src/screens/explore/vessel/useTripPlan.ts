import { useGetFreeDatesQuery, type Itinerary, type Vessel } from "@boat-rental/api";
import { instantOf, isCalendarDate, OCCASIONS, type Occasion } from "@boat-rental/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { openTimesOn } from "../../../components/calendar/open-times";
import { useServerNow } from "../../../hooks/useServerNow";
import type { ExploreParams } from "../routes";

/** What the renter has settled so far. All of it goes on to Booking. */
export interface TripPlan {
    itinerary?: Itinerary;
    occasion?: Occasion;
    partySize?: number;
    date?: string;
    /** The server has said that the date is free. */
    isDateFree: boolean;
    /** A date that was asked for and cannot be booked. */
    refusedDate?: string;
    /** The itinerary's first start on that date that can still be booked. */
    firstStartOn: (date: string) => number | undefined;
}

/** The params may come from an old or edited link, so each is checked against the vessel. */
export function useTripPlan(vessel: Vessel, params: ExploreParams["VesselDetail"]): TripPlan {
    const now = useServerNow();
    const occasion = OCCASIONS.find((known) => known === params.occasion);
    const suited = vessel.itineraries.filter(({ occasions }) => occasion && occasions.includes(occasion));
    const [cheapest] = [...(suited.length > 0 ? suited : vessel.itineraries)].sort(
        (a, b) => a.totalCents - b.totalCents
    );
    const itinerary = vessel.itineraries.find(({ id }) => id === params.itineraryId) ?? cheapest;

    const firstStartOn: TripPlan["firstStartOn"] = (date) => {
        const time = itinerary && openTimesOn(itinerary, date, now)[0];
        return time ? instantOf(date, time) : undefined;
    };

    const asked = params.date && isCalendarDate(params.date) ? params.date : undefined;
    const free = useGetFreeDatesQuery(asked ? { id: vessel.id, from: asked, to: asked } : skipToken).currentData;
    const isRefused = asked !== undefined && (free?.dates.length === 0 || firstStartOn(asked) === undefined);
    const { partySize = 0 } = params;

    return {
        itinerary,
        occasion,
        partySize: Number.isInteger(partySize) && partySize > 0 ? partySize : undefined,
        date: isRefused ? undefined : asked,
        isDateFree: free !== undefined && !isRefused,
        refusedDate: isRefused ? asked : undefined,
        firstStartOn,
    };
}
