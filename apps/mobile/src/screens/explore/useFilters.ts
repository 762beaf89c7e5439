import { bookableWindow } from "@boat-rental/core";
import {
    filtersChanged,
    selectStoredFilters,
    useAppDispatch,
    useAppSelector,
    withoutPastDays,
    type SearchFilters,
} from "@boat-rental/redux";
import { useCallback, useMemo } from "react";
import { useServerNow } from "../../hooks/useServerNow";

const TICK_MS = 60_000;

export type Question = "place" | "date" | "party";
export type SheetName = Question | "nearMe" | "filters" | "sort";

/** What each control of the search is given. */
export interface SearchControl {
    filters: SearchFilters;
    onChange: (change: SearchFilters) => void;
    onOpen: (sheet: SheetName) => void;
}

export function useBookableDates(): { firstDate: string; lastDate: string } {
    const now = useServerNow(TICK_MS);
    return useMemo(() => bookableWindow(now), [now]);
}

/** The stored filters, without the days that have passed, and the way to change them. */
export function useFilters(): [SearchFilters, SearchControl["onChange"]] {
    const dispatch = useAppDispatch();
    const stored = useAppSelector(selectStoredFilters);
    const { firstDate } = useBookableDates();
    return [
        useMemo(() => withoutPastDays(stored, firstDate), [stored, firstDate]),
        useCallback((change) => void dispatch(filtersChanged(change)), [dispatch]),
    ];
}
