import { generatedApi, sessionRejected, type SignedIn, type User } from "@boat-rental/api";
import { createAction, createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

export interface SessionState {
    token: string | null;
    user: User | null;
    /** The server ended the last session; the user did not sign out. */
    wasRejected: boolean;
    /** The last session ended because its account was erased. */
    wasDeleted: boolean;
}

const initialState: SessionState = { token: null, user: null, wasRejected: false, wasDeleted: false };

/** Forgets the session and all personal data on this device. */
export const signedOut = createAction("session/signedOut");
export const endsSession = isAnyOf(signedOut, sessionRejected);

const ACCOUNT_DELETED = "account_deleted";
export const accountDeleted = (): ReturnType<typeof sessionRejected> => sessionRejected({ code: ACCOUNT_DELETED });

const { endpoints } = generatedApi;
const answersWithUser = isAnyOf(
    endpoints.getMe.matchFulfilled,
    endpoints.changeEmail.matchFulfilled,
    endpoints.confirmEmail.matchFulfilled,
    endpoints.dropPendingEmail.matchFulfilled,
    endpoints.requestDeletion.matchFulfilled,
    endpoints.withdrawDeletion.matchFulfilled
);

export const sessionSlice = createSlice({
    name: "session",
    initialState,
    reducers: {
        signedIn(_state, { payload }: PayloadAction<SignedIn>): SessionState {
            return { ...initialState, token: payload.token, user: payload.user };
        },
    },
    extraReducers(builder): void {
        builder
            .addMatcher(endsSession, (_state, action) => {
                const wasDeleted = action.payload?.code === ACCOUNT_DELETED;
                return { ...initialState, wasDeleted, wasRejected: sessionRejected.match(action) && !wasDeleted };
            })
            .addMatcher(answersWithUser, (state, { payload }) => {
                if (state.user?.id === payload.id) state.user = payload;
            });
    },
    selectors: {
        selectToken: (state): string | null => state.token,
        selectUser: (state): User | null => state.user,
        selectIsSignedIn: (state): boolean => state.token !== null,
        selectSessionWasRejected: (state): boolean => state.wasRejected,
        selectAccountWasDeleted: (state): boolean => state.wasDeleted,
    },
});

export const { signedIn } = sessionSlice.actions;
export const { selectToken, selectUser, selectIsSignedIn, selectSessionWasRejected, selectAccountWasDeleted } =
    sessionSlice.selectors;
