export * from "./lib/catalogues";
export * from "./lib/dates";
export { loadEnglish } from "./lib/english";
export * from "./lib/server-sections";
