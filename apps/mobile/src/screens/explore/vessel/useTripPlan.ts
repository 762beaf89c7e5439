import { toApiError, useGetVesselQuery, type Itinerary, type Vessel } from "@boat-rental/api";
import {
    isCalendarDate,
    knownOccasion,
    nearestOffer,
    priceVaries,
    type TripWish,
    type TrueOffer,
} from "@boat-rental/core";
import { selectSaved, useAppSelector } from "@boat-rental/redux";
import { useFreeDays } from "../../../components/calendar/useFreeDays";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";
import { useServerNow } from "../../../hooks/useServerNow";
import { quietRefetch, type QueryState } from "../../../components/QueryView";
import type { Offer } from "../pitch";

/** The nearest true offer to what the renter came with. All of it goes on to Booking. */
export interface TripPlan extends Offer, Pick<TrueOffer<Itinerary>, "startTimes" | "changed"> {
    vessel: Vessel;
    itinerary: Itinerary;
    wish: TripWish;
    /** Left out until the server has said which days are free. */
    freeDays?: string[];
    /** What the same wish would get on another day. */
    offerOn: (date: string) => TrueOffer<Itinerary> | undefined;
}

interface PlannedBoat {
    query: QueryState<Vessel>;
    plan?: TripPlan;
    /** Unlisted since, left without a trip to offer, or named by a damaged link. */
    isGone: boolean;
}

const GONE_STATUSES: unknown[] = [404, 422];
const TICK_MS = 60_000;

/** Reads a boat and its free days, again whenever the screen comes back into view, and holds the wish against them. */
export function useTripPlan(vesselId: string, wish: TripWish): PlannedBoat {
    const now = useServerNow(TICK_MS);
    const query = useGetVesselQuery({ id: vesselId }, { selectFromResult: quietRefetch });
    const free = useFreeDays(vesselId);
    useRefreshOnReturn(() => [query.refetch(), free.refetch()]);
    const vessel = useAppSelector(
        (state) => query.currentData ?? selectSaved(state).vessels.find(({ id }) => id === vesselId)
    );

    const wasRefused = GONE_STATUSES.includes(toApiError(query.error).status);
    if (!vessel || wasRefused) return { query, isGone: wasRefused };

    const freeDays = free.currentData;
    // No answer is not "taken": until one comes, a real date stands, and nothing calls it free.
    const presumed = wish.date && isCalendarDate(wish.date) ? [wish.date] : [];
    const offer = nearestOffer(vessel, freeDays ?? presumed, wish, now);
    if (!offer) return { query, isGone: true };

    const plan: TripPlan = {
        ...offer,
        vessel,
        wish,
        freeDays,
        occasion: knownOccasion(wish),
        isFrom: !offer.date && priceVaries(offer.itinerary.tariff),
        changed: offer.changed.filter((part) => part !== "date" || freeDays || free.error),
        offerOn(date) {
            const other = freeDays?.includes(date) ? nearestOffer(vessel, [date], { ...wish, date }, now) : undefined;
            return other?.date ? other : undefined;
        },
    };
    return { query, plan, isGone: false };
}
