import { generatedApi, type SearchPage } from "@boat-rental/api";
import type { SearchFilters } from "./filters";

export const vesselPagesApi = generatedApi.injectEndpoints({
    endpoints: (build) => ({
        vesselPages: build.infiniteQuery<SearchPage, SearchFilters, string>({
            query: ({ queryArg, pageParam }) => ({
                url: "/vessels",
                params: { ...queryArg, cursor: pageParam || undefined },
            }),
            infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
            providesTags: (_pages, _error, { date }) => (date ? ["catalogue", "bookings"] : ["catalogue"]),
            // Going back to a search would otherwise fetch every page that it once reached.
            keepUnusedDataFor: 0,
        }),
    }),
});

export const { useVesselPagesInfiniteQuery } = vesselPagesApi;

export type SearchResults = Omit<SearchPage, "nextCursor">;

/** A vessel whose price changes between two requests can move into a later page: it is listed once. */
export function joinPages(pages: readonly SearchPage[]): SearchResults {
    const { total, occasionCounts, nearestFreeDates } = pages[0] ?? {};
    const byId = new Map(pages.flatMap((page) => page.items).map((vessel) => [vessel.id, vessel]));
    return { items: [...byId.values()], total, occasionCounts, nearestFreeDates };
}
