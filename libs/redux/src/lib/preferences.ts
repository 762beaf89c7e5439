import type { Language } from "@boat-rental/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedIn } from "./session";

export interface PreferencesState {
    /** null follows the device. */
    language: Language | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
    name: "preferences",
    initialState,
    reducers: {
        languageChosen(state, action: PayloadAction<Language | null>): void {
            state.language = action.payload;
        },
    },
    extraReducers(builder): void {
        builder.addCase(signedIn, (state, { payload: { user } }) => {
            if (user.languageChosen) state.language = user.language;
        });
    },
    selectors: { selectChosenLanguage: (state): Language | null => state.language },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectChosenLanguage } = preferencesSlice.selectors;
