export * from "./lib/api-error";
export * from "./lib/base-api";
export * from "./lib/base-query";
export * from "./lib/generated/endpoints";
export * from "./lib/trip-pages";
