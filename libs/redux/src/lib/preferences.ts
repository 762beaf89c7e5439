import type { Language } from "@boat-rental/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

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
    selectors: { selectChosenLanguage: (state): Language | null => state.language },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectChosenLanguage } = preferencesSlice.selectors;
