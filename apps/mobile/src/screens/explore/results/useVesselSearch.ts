import type { OccasionCounts } from "@boat-rental/api";
import {
    findSaved,
    joinPages,
    searchKey,
    searchShown,
    selectIsOffline,
    selectSaved,
    useAppDispatch,
    useAppSelector,
    useVesselPagesInfiniteQuery,
    type SearchFilters,
    type SearchResults,
} from "@boat-rental/redux";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";

export interface VesselSearch {
    /** The server's answer to these filters or, until it comes, its saved answer to the same ones. */
    results?: SearchResults;
    occasionCounts?: OccasionCounts;
    /** Earlier results are showing while the server is asked for fresh ones. */
    isChecking: boolean;
    isLoadingMore: boolean;
    /** There is no boat to show, and none is on its way. */
    isBare: boolean;
    /** Set once a request has failed and no other is under way. */
    error?: unknown;
    loadMore: () => void;
    /** Reads again all that the list holds. */
    refresh: () => Promise<unknown>;
    retry: () => Promise<unknown>;
}

/** An answer that was asked for ahead of the screen is not asked for again at once. */
const FRESH_FOR_SECONDS = 3;

const countsKey = (filters: SearchFilters): string => searchKey({ ...filters, occasion: undefined, sort: undefined });

/** `isSettled` is false while the renter is still putting the search together: only a settled one is saved. */
export function useVesselSearch(filters: SearchFilters, isSettled: boolean): VesselSearch {
    const dispatch = useAppDispatch();
    // A search that is made again starts from its top, so it needs its first page alone.
    const query = useVesselPagesInfiniteQuery(filters, {
        refetchCachedPages: false,
        refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
    });
    const { currentData, isFetching, isFetchingNextPage: isLoadingMore, hasNextPage, fetchNextPage, refetch } = query;
    const refresh = useCallback(() => refetch({ refetchCachedPages: true }), [refetch]);
    useRefreshOnReturn(refresh);

    const live = useMemo(() => currentData && joinPages(currentData.pages), [currentData]);
    // Only the top of a search is saved, so its later pages cost a scroll no writing.
    const [first, second] = currentData?.pages ?? [];
    useEffect(() => {
        if (first && isSettled)
            dispatch(searchShown({ filters, answer: joinPages(second ? [first, second] : [first]) }));
    }, [dispatch, filters, first, second, isSettled]);

    const searches = useAppSelector((state) => (live ? undefined : selectSaved(state).searches));
    const isOffline = useAppSelector(selectIsOffline);
    const saved = searches && findSaved(searches, filters);
    const results = live ?? (saved?.total ? saved : undefined);
    const error = query.isError && !isFetching ? query.error : undefined;
    // The counts do not depend on the occasion or the order, so they stay up while either changes.
    const counted = results ?? searches?.find((other) => countsKey(other.filters) === countsKey(filters))?.answer;

    // The list reports its end only once, perhaps during a refetch: the wish is kept until it can be met.
    const listEnd = `${searchKey(filters)}:${results?.items.length}`;
    const [reachedEnd, setReachedEnd] = useState<string | null>(null);
    const shouldLoad = reachedEnd === listEnd && live !== undefined && hasNextPage && !isFetching && !query.isError;
    useEffect(() => {
        if (shouldLoad) void fetchNextPage();
    }, [shouldLoad, fetchNextPage]);

    const occasionCounts = counted?.occasionCounts;
    const isChecking = isFetching && !isLoadingMore && !isOffline;
    const isBare = results ? results.items.length === 0 : isOffline || error !== undefined;
    const retry = query.isFetchNextPageError ? fetchNextPage : refresh;
    // The list is redrawn only when one of these changes.
    return useMemo(
        () => ({
            results,
            occasionCounts,
            isChecking,
            isLoadingMore,
            isBare,
            error,
            refresh,
            retry,
            loadMore: () => setReachedEnd(listEnd),
        }),
        [results, occasionCounts, isChecking, isLoadingMore, isBare, error, refresh, retry, listEnd]
    );
}
