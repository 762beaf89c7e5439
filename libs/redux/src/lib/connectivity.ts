import { serverAnswered, serverLost } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface ConnectivityState {
    deviceOnline: boolean;
    serverReachable: boolean;
}

const initialState: ConnectivityState = { deviceOnline: true, serverReachable: true };

export const connectivitySlice = createSlice({
    name: "connectivity",
    initialState,
    reducers: {
        networkChanged(state, action: PayloadAction<{ online: boolean }>): void {
            state.deviceOnline = action.payload.online;
        },
    },
    extraReducers(builder): void {
        builder
            .addCase(serverAnswered, (state, { payload }) => {
                state.serverReachable = true;
                if (payload.wasAskedOffline) state.deviceOnline = true;
            })
            .addCase(serverLost, (state) => {
                state.serverReachable = false;
            });
    },
    selectors: {
        selectIsOffline: (state): boolean => !state.deviceOnline || !state.serverReachable,
    },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
