import { createSlice } from "@reduxjs/toolkit";

export const fleetReducer = createSlice({ name: "fleet", initialState: {}, reducers: {} }).reducer;
