import type { OccasionCounts } from "@boat-rental/api";
import {
    findSaved,
    joinPages,
    searchKey,
    selectIsOffline,
    selectSaved,
    useAppSelector,
    useVesselPagesInfiniteQuery,
    type SearchFilters,
    type SearchResults,
} from "@boat-rental/redux";
import { useEffect, useMemo, useState } from "react";

export interface VesselSearch {
    /** The server's answer to these filters or, until it comes, its saved answer to the same ones. */
    results?: SearchResults;
    occasionCounts?: OccasionCounts;
    /** Saved results are showing while the server is asked for fresh ones. */
    isChecking: boolean;
    /** There is no boat to show, and none is on its way. */
    isBare: boolean;
    /** Set once a request has failed and no other is under way. */
    error?: unknown;
    isFetching: boolean;
    loadMore: () => void;
    refetch: () => Promise<unknown>;
}

const countsKey = (filters: SearchFilters): string => searchKey({ ...filters, occasion: undefined, sort: undefined });

export function useVesselSearch(filters: SearchFilters): VesselSearch {
    const query = useVesselPagesInfiniteQuery(filters, { refetchOnFocus: true });
    const { currentData, isFetching, hasNextPage, fetchNextPage } = query;
    const live = useMemo(() => currentData && joinPages(currentData.pages), [currentData]);
    const searches = useAppSelector((state) => selectSaved(state).searches);
    const isOffline = useAppSelector(selectIsOffline);
    const saved = findSaved(searches, filters);
    const results = live ?? (saved?.total ? saved : undefined);
    const error = query.isError && !isFetching ? query.error : undefined;
    // The counts do not depend on the occasion or the order, so they stay up while either changes.
    const counted = results ?? searches.find((other) => countsKey(other.filters) === countsKey(filters))?.answer;

    // The list reports its end only once, perhaps during a refetch: the wish is kept until it can be met.
    const listEnd = `${searchKey(filters)}:${results?.items.length}`;
    const [reachedEnd, setReachedEnd] = useState<string | null>(null);
    const shouldLoad = reachedEnd === listEnd && live !== undefined && hasNextPage && !isFetching && !query.isError;
    useEffect(() => {
        if (shouldLoad) void fetchNextPage();
    }, [shouldLoad, fetchNextPage]);

    return {
        results,
        occasionCounts: counted?.occasionCounts,
        isChecking: !live && isFetching && !isOffline,
        isBare: results ? results.items.length === 0 : isOffline || error !== undefined,
        error,
        isFetching,
        loadMore: () => setReachedEnd(listEnd),
        refetch: query.isFetchNextPageError ? fetchNextPage : query.refetch,
    };
}
