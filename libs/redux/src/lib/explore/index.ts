import { combineReducers } from "@reduxjs/toolkit";
import { filtersReducer } from "./filters";
import { savedReducer } from "./saved";

export * from "./filters";
export * from "./saved";
export * from "./vessel-pages";

export const exploreReducer = combineReducers({ filters: filtersReducer, saved: savedReducer });
