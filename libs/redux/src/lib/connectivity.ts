import { serverAnswered, serverLost } from "@boat-rental/api";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface ConnectivityState {
    deviceOnline: boolean;
    serverReachable: boolean;
    /** How far the server's clock is ahead of the device's. */
    clockOffsetMs: number;
}

/** A smaller difference is only the network's delay, and would make countdowns stutter. */
const CLOCK_TOLERANCE_MS = 1500;

const initialState: ConnectivityState = { deviceOnline: true, serverReachable: true, clockOffsetMs: 0 };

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
            .addCase(serverAnswered, (state, { payload: { clockOffsetMs } }) => {
                state.serverReachable = true;
                if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
                    state.clockOffsetMs = clockOffsetMs;
                }
            })
            .addCase(serverLost, (state) => {
                state.serverReachable = false;
            });
    },
    selectors: {
        selectIsOffline: (state): boolean => !state.deviceOnline || !state.serverReachable,
        selectClockOffset: (state): number => state.clockOffsetMs,
    },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectIsOffline, selectClockOffset } = connectivitySlice.selectors;
