export const SEARCH_RULES = true;
