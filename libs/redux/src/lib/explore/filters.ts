import type { SearchVesselsApiArg } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { endsSession } from "../session";
import type { RootState } from "../store";

export type SearchFilters = Omit<SearchVesselsApiArg, "cursor">;

const initialState: SearchFilters = {};

const filtersSlice = createSlice({
    name: "filters",
    initialState,
    reducers: {
        /** A filter given as `undefined` is removed. A city and a marina replace each other. */
        filtersChanged(state, { payload }: PayloadAction<SearchFilters>): SearchFilters {
            const movesPlace = "city" in payload || "marinaId" in payload;
            return { ...state, ...(movesPlace && { city: undefined, marinaId: undefined }), ...payload };
        },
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
