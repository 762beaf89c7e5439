import { generatedApi, type SearchPage, type VesselCard } from "@boat-rental/api";
import type { RootState } from "../store";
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
            // Long enough for a search that was read ahead to be asked for.
            keepUnusedDataFor: 300,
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

/** A vessel's card in the search on show, from which its own page is drawn until the rest of it comes. */
export function selectListedCard(state: RootState, vesselId: string): VesselCard | undefined {
    const selectPages = vesselPagesApi.endpoints.vesselPages.select(state.explore.filters);
    // The store's type comes from the API before its tags were declared.
    const { data } = selectPages(state as unknown as Parameters<typeof selectPages>[0]);
    const cards = data ? joinPages(data.pages).items : state.explore.saved.searches[0]?.answer.items;
    return cards?.find(({ id }) => id === vesselId);
}
