export * from "./lib/catalogues";
export * from "./lib/dates";
