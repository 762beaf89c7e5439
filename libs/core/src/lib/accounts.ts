export const ACCOUNTS_RULES = true;
