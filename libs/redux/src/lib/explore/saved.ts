import { generatedApi, type Capabilities, type Marina, type MarinaPin, type Vessel } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { endsSession } from "../session";
import type { RootState } from "../store";
import { searchKey, type SearchFilters } from "./filters";
import type { SearchResults } from "./vessel-pages";

/** Together about half a megabyte when full. Android cannot read back a stored value above 2 MB. */
export const SAVED_LIMITS = {
    searches: 8,
    partySizesPerSearch: 3,
    vesselsPerSearch: 40,
    pinSets: 2,
    vessels: 20,
    marinas: 300,
} as const;

export interface SavedAnswer<Answer> {
    filters: SearchFilters;
    answer: Answer;
}

/** What Explore shows without a connection. Each list has its newest entry first. */
export interface SavedCatalogue {
    searches: SavedAnswer<SearchResults>[];
    pinSets: SavedAnswer<MarinaPin[]>[];
    vessels: Vessel[];
    marinas?: Marina[];
    capabilities?: Capabilities;
}

const initialState: SavedCatalogue = { searches: [], pinSets: [], vessels: [] };

function withNewest<Entry>(entries: Entry[], newest: Entry, keyOf: (entry: Entry) => string, limit: number): Entry[] {
    return [newest, ...entries.filter((entry) => keyOf(entry) !== keyOf(newest))].slice(0, limit);
}

const keyOfAnswer = ({ filters }: SavedAnswer<unknown>): string => searchKey(filters);
const keyForAnyParty = ({ filters }: SavedAnswer<unknown>): string => searchKey({ ...filters, partySize: undefined });

const { getCapabilities, getVessel, listMarinaPins, listMarinas } = generatedApi.endpoints;

const savedSlice = createSlice({
    name: "saved",
    initialState,
    reducers: {
        /** For a search that the renter has before them. One passed through on the way to another is never saved. */
        searchShown(state, { payload: { filters, answer } }: PayloadAction<SavedAnswer<SearchResults>>): void {
            const search = {
                filters,
                answer: { ...answer, items: answer.items.slice(0, SAVED_LIMITS.vesselsPerSearch) },
            };
            const searches = withNewest(state.searches, search, keyOfAnswer, Infinity);
            // Trying one headcount after another must not push out the other searches.
            const surplus = searches
                .filter((other) => keyForAnyParty(other) === keyForAnyParty(search))
                .slice(SAVED_LIMITS.partySizesPerSearch);
            state.searches = searches.filter((other) => !surplus.includes(other)).slice(0, SAVED_LIMITS.searches);
        },
    },
    extraReducers(builder): void {
        builder
            .addMatcher(listMarinaPins.matchFulfilled, (state, { payload, meta }) => {
                const pins = { filters: meta.arg.originalArgs, answer: payload.items.slice(0, SAVED_LIMITS.marinas) };
                state.pinSets = withNewest(state.pinSets, pins, keyOfAnswer, SAVED_LIMITS.pinSets);
            })
            .addMatcher(getVessel.matchFulfilled, (state, { payload }) => {
                state.vessels = withNewest(state.vessels, payload, ({ id }) => id, SAVED_LIMITS.vessels);
            })
            .addMatcher(getVessel.matchRejected, (state, { payload, meta }) => {
                if (payload?.status !== 404) return;
                state.vessels = state.vessels.filter(({ id }) => id !== meta.arg.originalArgs.id);
            })
            .addMatcher(listMarinas.matchFulfilled, (state, { payload }) => {
                state.marinas = payload.items.slice(0, SAVED_LIMITS.marinas);
            })
            .addMatcher(getCapabilities.matchFulfilled, (state, { payload }) => {
                state.capabilities = payload;
            })
            .addMatcher(endsSession, () => initialState);
    },
});

export const savedReducer = savedSlice.reducer;
export const { searchShown } = savedSlice.actions;

export const selectSaved = (state: RootState): SavedCatalogue => state.explore.saved;

/** Only an answer to these very filters: never that of a similar search. */
export function findSaved<Answer>(entries: readonly SavedAnswer<Answer>[], filters: SearchFilters): Answer | undefined {
    const key = searchKey(filters);
    return entries.find((entry) => keyOfAnswer(entry) === key)?.answer;
}
