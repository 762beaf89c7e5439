import {
    findSaved,
    joinPages,
    searchKey,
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
    /** Set once a request has failed and no other is under way. */
    error?: unknown;
    isFetching: boolean;
    loadMore: () => void;
    refetch: () => Promise<unknown>;
}

export function useVesselSearch(filters: SearchFilters): VesselSearch {
    const query = useVesselPagesInfiniteQuery(filters);
    const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
    const live = useMemo(() => currentData && joinPages(currentData.pages), [currentData]);
    const saved = useAppSelector((state) => (live ? undefined : findSaved(selectSaved(state).searches, filters)));
    const results = live ?? saved;

    // The list reports its end only once, perhaps during a refetch: the wish is kept until it can be met.
    const listEnd = `${searchKey(filters)}:${results?.items.length}`;
    const [reachedEnd, setReachedEnd] = useState<string | null>(null);
    const shouldLoad = reachedEnd === listEnd && live !== undefined && hasNextPage && !isFetching && !query.isError;
    useEffect(() => {
        if (shouldLoad) void fetchNextPage();
    }, [shouldLoad, fetchNextPage]);

    return {
        results,
        error: query.isError && !isFetching ? error : undefined,
        isFetching,
        loadMore: () => setReachedEnd(listEnd),
        refetch: query.isFetchNextPageError ? fetchNextPage : query.refetch,
    };
}
