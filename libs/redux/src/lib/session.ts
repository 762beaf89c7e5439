import { generatedApi, sessionRejected, type User } from "@boat-rental/api";
import { createAction, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

export interface SessionState {
    token: string | null;
    user: User | null;
    /** The server ended the last session; the user did not sign out. */
    wasRejected: boolean;
}

const initialState: SessionState = { token: null, user: null, wasRejected: false };

/** Forgets the session and all personal data on this device. */
export const signedOut = createAction("session/signedOut");
export const endsSession = isAnyOf(signedOut, sessionRejected);

export const sessionSlice = createSlice({
    name: "session",
    initialState,
    reducers: {
        signedIn(_state, { payload }: PayloadAction<{ token: string; user: User }>): SessionState {
            return { token: payload.token, user: payload.user, wasRejected: false };
        },
    },
    extraReducers(builder): void {
        builder
            .addMatcher(endsSession, (_state, action) => ({
                ...initialState,
                wasRejected: sessionRejected.match(action),
            }))
            .addMatcher(generatedApi.endpoints.getMe.matchFulfilled, (state, { payload }) => {
                if (state.user?.id === payload.id) state.user = payload;
            });
    },
    selectors: {
        selectToken: (state): string | null => state.token,
        selectUser: (state): User | null => state.user,
        selectIsSignedIn: (state): boolean => state.token !== null,
        selectSessionWasRejected: (state): boolean => state.wasRejected,
    },
});

export const { signedIn } = sessionSlice.actions;
export const { selectToken, selectUser, selectIsSignedIn, selectSessionWasRejected } = sessionSlice.selectors;
