import { createSlice } from "@reduxjs/toolkit";

export const exploreReducer = createSlice({ name: "explore", initialState: {}, reducers: {} }).reducer;
