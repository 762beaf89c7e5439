import { generatedApi } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: { labels: string[] } = { labels: [] };

/** The names typed in Group setup, kept until their links exist: going back for another date must not lose them. */
export const shareNamesSlice = createSlice({
    name: "shareNames",
    initialState,
    reducers: {
        shareNamesTyped(state, action: PayloadAction<string[]>): void {
            state.labels = action.payload;
        },
    },
    extraReducers(builder): void {
        builder.addMatcher(generatedApi.endpoints.splitBooking.matchFulfilled, () => initialState);
    },
    selectors: { selectShareNames: (state): string[] => state.labels },
});

export const { shareNamesTyped } = shareNamesSlice.actions;
export const { selectShareNames } = shareNamesSlice.selectors;
