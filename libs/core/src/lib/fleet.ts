export const FLEET_RULES = true;
