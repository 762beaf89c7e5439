import { generatedApi } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface TypedShares {
    labels: string[];
    /** They hold only for a trip that is still for the party that the form was opened with. */
    sizes?: { openedWith: number; partySize: number; count: number };
}

const initialState: TypedShares = { labels: [] };

/** What was typed in Group setup, kept until its links exist: going back for another date must not lose it. */
export const shareNamesSlice = createSlice({
    name: "shareNames",
    initialState,
    reducers: {
        sharesTyped: (_state, action: PayloadAction<TypedShares>): TypedShares => action.payload,
    },
    extraReducers(builder): void {
        builder.addMatcher(generatedApi.endpoints.splitBooking.matchFulfilled, () => initialState);
    },
    selectors: { selectTypedShares: (state): TypedShares => state },
});

export const { sharesTyped } = shareNamesSlice.actions;
export const { selectTypedShares } = shareNamesSlice.selectors;
