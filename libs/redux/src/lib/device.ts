import { serverAnswered, type ApiServices } from "@boat-rental/api";
import { MAX_DEVICE_TOKENS } from "@boat-rental/core";
import { createSlice, isAction, type Middleware, type PayloadAction } from "@reduxjs/toolkit";
import { REHYDRATE } from "redux-persist";
import { networkChanged } from "./connectivity";
import { signedIn, signedOut, type SessionState } from "./session";

/** What outlasts a session. It names nobody. */
export interface DeviceState {
    /** Show the server that an account has signed in here before. Newest first. */
    tokens: string[];
    /** Sessions that were signed out of, until the server has heard so. */
    leftSessions: string[];
}

const initialState: DeviceState = { tokens: [], leftSessions: [] };

export const deviceSlice = createSlice({
    name: "device",
    initialState,
    reducers: {
        sessionLeft(state, { payload }: PayloadAction<string>): void {
            state.leftSessions.push(payload);
        },
        sessionRevoked(state, { payload }: PayloadAction<string>): void {
            state.leftSessions = state.leftSessions.filter((token) => token !== payload);
        },
    },
    extraReducers(builder): void {
        builder.addCase(signedIn, (state, { payload: { deviceToken } }) => {
            state.tokens = [deviceToken, ...state.tokens.filter((token) => token !== deviceToken)].slice(
                0,
                MAX_DEVICE_TOKENS
            );
        });
    },
    selectors: { selectDeviceTokens: (state): string[] => state.tokens },
});

export const { selectDeviceTokens } = deviceSlice.selectors;

const REVOKE_PATIENCE_MS = 15_000;
const OCCASIONS_TO_REVOKE: string[] = [signedOut.type, REHYDRATE, networkChanged.type, serverAnswered.type];

/** Signing out never waits for the server. This tells it afterwards, for as long as that takes. */
export function revokeLeftSessions({
    http,
}: ApiServices): Middleware<object, { session: SessionState; device: DeviceState }> {
    const { sessionLeft, sessionRevoked } = deviceSlice.actions;
    return (store) => {
        const underWay = new Set<string>();

        async function revoke(token: string): Promise<void> {
            if (underWay.has(token)) return;
            underWay.add(token);
            const status = await http
                .post(
                    "/auth/logout",
                    {},
                    { headers: { Authorization: `Bearer ${token}` }, timeout: REVOKE_PATIENCE_MS }
                )
                .then(
                    (response) => response.status,
                    () => null
                );
            underWay.delete(token);
            if (status === 200 || status === 401) store.dispatch(sessionRevoked(token));
        }

        return (next) => (action) => {
            const { token } = store.getState().session;
            if (signedOut.match(action) && token) next(sessionLeft(token));
            const result = next(action);
            if (isAction(action) && OCCASIONS_TO_REVOKE.includes(action.type))
                store.getState().device.leftSessions.forEach(revoke);
            return result;
        };
    };
}
