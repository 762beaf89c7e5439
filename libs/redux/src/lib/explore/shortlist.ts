import type { VesselCard } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedOut } from "../session";
import type { RootState } from "../store";

export const MAX_SHORTLISTED = 20;

/** Enough to show a boat without a connection, or after it was unlisted. Its price is always read afresh. */
export interface ShortlistedBoat extends Pick<VesselCard, "id" | "name" | "coverUrl"> {
    /** The one on show when it was saved. */
    itineraryId?: string;
    place: string;
}

const initialState: { boats: ShortlistedBoat[] } = { boats: [] };

/** The boats that the renter has saved on this device, newest first. An expired session does not cost them. */
const shortlistSlice = createSlice({
    name: "shortlist",
    initialState,
    reducers: {
        boatShortlisted(state, { payload }: PayloadAction<ShortlistedBoat>): void {
            state.boats = [payload, ...state.boats.filter(({ id }) => id !== payload.id)];
        },
        boatDropped(state, { payload }: PayloadAction<string>): void {
            state.boats = state.boats.filter(({ id }) => id !== payload);
        },
    },
    extraReducers(builder): void {
        builder.addCase(signedOut, () => initialState);
    },
});

export const shortlistReducer = shortlistSlice.reducer;
export const { boatShortlisted, boatDropped } = shortlistSlice.actions;

export const selectShortlist = (state: RootState): ShortlistedBoat[] => state.explore.shortlist.boats;
