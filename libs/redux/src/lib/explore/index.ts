import { combineReducers } from "@reduxjs/toolkit";
import { filtersReducer } from "./filters";
import { savedReducer } from "./saved";
import { shortlistReducer } from "./shortlist";

export * from "./filters";
export * from "./saved";
export * from "./shortlist";
export * from "./vessel-pages";

export const exploreReducer = combineReducers({
    filters: filtersReducer,
    saved: savedReducer,
    shortlist: shortlistReducer,
});
