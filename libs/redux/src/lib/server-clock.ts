import { serverAnswered } from "@boat-rental/api";
import { createSlice } from "@reduxjs/toolkit";

/** A smaller difference is only the network's delay, and would make countdowns stutter. */
const TOLERANCE_MS = 1500;

/** How far the server's clock is ahead of the device's. */
export const serverClockSlice = createSlice({
    name: "serverClock",
    initialState: { offsetMs: 0 },
    reducers: {},
    extraReducers(builder): void {
        builder.addCase(serverAnswered, (state, { payload: { clockOffsetMs } }) => {
            if (Math.abs(clockOffsetMs - state.offsetMs) > TOLERANCE_MS) state.offsetMs = clockOffsetMs;
        });
    },
    selectors: { selectClockOffset: (state): number => state.offsetMs },
});

export const { selectClockOffset } = serverClockSlice.selectors;
