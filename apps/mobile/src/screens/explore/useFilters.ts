import { bookableWindow } from "@boat-rental/core";
import {
    filtersChanged,
    selectStoredFilters,
    useAppDispatch,
    useAppSelector,
    type SearchFilters,
} from "@boat-rental/redux";
import { useMemo } from "react";
import { useServerNow } from "../../hooks/useServerNow";

const TICK_MS = 60_000;

export function useBookableDates(): { firstDate: string; lastDate: string } {
    return bookableWindow(useServerNow(TICK_MS));
}

/** The stored filters, without a date that has passed, and the way to change them. */
export function useFilters(): [SearchFilters, (change: SearchFilters) => void] {
    const dispatch = useAppDispatch();
    const stored = useAppSelector(selectStoredFilters);
    const { firstDate } = useBookableDates();
    const filters = useMemo(
        () => (stored.date && stored.date < firstDate ? { ...stored, date: undefined } : stored),
        [stored, firstDate]
    );
    return [filters, (change) => void dispatch(filtersChanged(change))];
}
