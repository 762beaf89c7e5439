import { useGetSuggestionsQuery, type GetSuggestionsApiResponse } from "@boat-rental/api";
import type { SearchFilters } from "@boat-rental/redux";
import { useRefreshOnReturn } from "../../../hooks/useRefreshOnReturn";

export type SuggestedCity = GetSuggestionsApiResponse["cities"][number];
export type SuggestedPeriod = GetSuggestionsApiResponse["periods"][number];

interface Suggestions extends Partial<GetSuggestionsApiResponse> {
    /** Asks the server now, and fails if it does not answer. */
    read: () => Promise<GetSuggestionsApiResponse>;
}

/** The places and days that have boats under the other filters. Those of the search before stay up until it answers. */
export function useSuggestions(filters: SearchFilters): Suggestions {
    const { data, isError, refetch } = useGetSuggestionsQuery({ ...filters, sort: undefined } as SearchFilters);
    useRefreshOnReturn(refetch);
    return { ...(isError ? { cities: undefined, periods: [] } : data), read: () => refetch().unwrap() };
}

export function daysOf({ from, to, pastMidnight }: SuggestedPeriod): SearchFilters {
    return { date: from, dateTo: to === from ? undefined : to, pastMidnight: pastMidnight || undefined };
}

export function isChosen(
    period: SuggestedPeriod,
    { date, dateTo = date, pastMidnight = false }: SearchFilters
): boolean {
    return period.from === date && period.to === dateTo && Boolean(period.pastMidnight) === pastMidnight;
}
