import { generatedApi, tripPagesApi, type Booking } from "@boat-rental/api";
import { STATUSES_OF_TAB } from "@boat-rental/core";
import { createSlice, isAnyOf } from "@reduxjs/toolkit";

export interface SavedTripsState {
    /** The latest word on each booking, so that a ticket opens at once, and at a marina without signal. */
    bookings: Booking[];
}

export const MAX_SAVED_TRIPS = 30;

const initialState: SavedTripsState = { bookings: [] };
const isPast = (booking: Booking): boolean => STATUSES_OF_TAB.past.includes(booking.status);

/** Past trips are the first to be forgotten, then those seen longest ago. */
function withFresh(saved: Booking[], fresh: Booking[]): SavedTripsState {
    const freshIds = new Set(fresh.map(({ id }) => id));
    const all = [...fresh, ...saved.filter(({ id }) => !freshIds.has(id))];
    return {
        bookings: [...all.filter((booking) => !isPast(booking)), ...all.filter(isPast)].slice(0, MAX_SAVED_TRIPS),
    };
}

const { endpoints } = generatedApi;
const bringsBooking = isAnyOf(
    endpoints.getBooking.matchFulfilled,
    endpoints.findBookingByKey.matchFulfilled,
    endpoints.createBooking.matchFulfilled,
    endpoints.splitBooking.matchFulfilled,
    endpoints.changeGroup.matchFulfilled,
    endpoints.switchPaymentMode.matchFulfilled,
    endpoints.cancelBooking.matchFulfilled,
    endpoints.changeBookingDate.matchFulfilled,
    endpoints.rebook.matchFulfilled
);

export const savedTripsSlice = createSlice({
    name: "savedTrips",
    initialState,
    reducers: {},
    extraReducers(builder): void {
        builder
            .addMatcher(bringsBooking, (state, { payload }) => withFresh(state.bookings, [payload]))
            .addMatcher(tripPagesApi.endpoints.tripPages.matchFulfilled, (state, { payload, meta }) => {
                const listed = STATUSES_OF_TAB[meta.arg.originalArgs];
                const others = state.bookings.filter(({ status }) => !listed.includes(status));
                return withFresh(
                    others,
                    payload.pages.flatMap((page) => page.items)
                );
            });
    },
    selectors: {
        selectSavedTrips: (state): Booking[] => state.bookings,
        selectSavedTrip: (state, id: string | undefined): Booking | undefined =>
            state.bookings.find((booking) => booking.id === id),
    },
});

export const { selectSavedTrips, selectSavedTrip } = savedTripsSlice.selectors;
