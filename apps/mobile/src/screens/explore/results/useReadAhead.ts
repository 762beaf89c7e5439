import { OCCASIONS } from "@boat-rental/core";
import { useAppDispatch, vesselPagesApi, type SearchFilters } from "@boat-rental/redux";
import { useEffect } from "react";

/** The first pictures have come by then, and a renter who is still adjusting the search has moved on. */
const AFTER_MS = 800;

/** While the posters are on show, fetches the first page behind each, so that a tap on one needs no round trip. */
export function useReadAhead(filters: SearchFilters, hasResults: boolean): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        if (!hasResults || filters.occasion) return;
        const { initiate } = vesselPagesApi.endpoints.vesselPages;
        const timer = setTimeout(() => {
            for (const occasion of OCCASIONS) {
                void dispatch(initiate({ ...filters, occasion, sort: undefined }, { subscribe: false }));
            }
        }, AFTER_MS);
        return () => clearTimeout(timer);
    }, [dispatch, filters, hasResults]);
}
