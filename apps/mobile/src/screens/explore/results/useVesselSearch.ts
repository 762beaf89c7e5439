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
    const { currentData, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
    const refresh = useCallback(() => refetch({ refetchCachedPages: true }), [refetch]);
    useRefreshOnReturn(refresh);

    const live = useMemo(() => currentData && joinPages(currentData.pages), [currentData]);
    useEffect(() => {
        if (live && isSettled) dispatch(searchShown({ filters, answer: live }));
    }, [dispatch, filters, live, isSettled]);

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

    return {
        results,
        occasionCounts: counted?.occasionCounts,
        isChecking: isFetching && !isFetchingNextPage && !isOffline,
        isLoadingMore: isFetchingNextPage,
        isBare: results ? results.items.length === 0 : isOffline || error !== undefined,
        error,
        loadMore: useCallback(() => setReachedEnd(listEnd), [listEnd]),
        refresh,
        retry: query.isFetchNextPageError ? fetchNextPage : refresh,
    };
}
