import type { SearchVesselsApiArg } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { endsSession } from "../session";
import type { RootState } from "../store";

export type SearchFilters = Omit<SearchVesselsApiArg, "cursor">;

export const ANY_PLACE = { city: undefined, state: undefined, marinaId: undefined } satisfies SearchFilters;
export const ANY_DAY = { date: undefined, dateTo: undefined, pastMidnight: undefined } satisfies SearchFilters;

const initialState: SearchFilters = {};

const filtersSlice = createSlice({
    name: "filters",
    initialState,
    reducers: {
        /** A filter given as `undefined` is removed. A new place or date replaces all of the one before. */
        filtersChanged: (state, { payload }: PayloadAction<SearchFilters>): SearchFilters => ({
            ...state,
            ...(("city" in payload || "marinaId" in payload) && ANY_PLACE),
            ...("date" in payload && ANY_DAY),
            ...payload,
        }),
        filtersReplaced: (_state, { payload }: PayloadAction<SearchFilters>): SearchFilters => payload,
    },
    extraReducers(builder): void {
        builder.addMatcher(endsSession, () => initialState);
    },
});

export const filtersReducer = filtersSlice.reducer;
export const { filtersChanged, filtersReplaced } = filtersSlice.actions;

export const selectStoredFilters = (state: RootState): SearchFilters => state.explore.filters;

/** The same text for the same search, in whatever order its filters were set. */
export function searchKey(filters: SearchFilters): string {
    return JSON.stringify(filters, Object.keys(filters).sort());
}

/** The same search without the days before `firstDate`. */
export function withoutPastDays(filters: SearchFilters, firstDate: string): SearchFilters {
    const { date, dateTo } = filters;
    if (!date || date >= firstDate) return filters;
    return dateTo && dateTo >= firstDate ? { ...filters, date: firstDate } : { ...filters, ...ANY_DAY };
}
