export * from "./lib/connectivity";
export * from "./lib/explore";
export * from "./lib/fleet";
export * from "./lib/hooks";
export * from "./lib/live-updates";
export * from "./lib/preferences";
export * from "./lib/session";
export * from "./lib/store";
