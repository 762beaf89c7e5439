import type { TripTab } from "@boat-rental/core";
import { generatedApi, type ListBookingsApiResponse } from "./generated/endpoints";

/** The generator writes no endless lists. */
export const tripPagesApi = generatedApi.injectEndpoints({
    endpoints: (build) => ({
        tripPages: build.infiniteQuery<ListBookingsApiResponse, TripTab, string>({
            infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
            query: ({ queryArg, pageParam }) => ({
                url: "/bookings",
                params: { tab: queryArg, cursor: pageParam || undefined },
            }),
            providesTags: ["bookings"],
        }),
    }),
});

export const { useTripPagesInfiniteQuery } = tripPagesApi;
