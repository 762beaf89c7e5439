export * from "./drafts";
export * from "./endpoints";
