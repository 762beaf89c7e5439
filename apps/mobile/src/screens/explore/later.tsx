import { lazyScreens } from "../../navigation/lazy-screens";

/** All that Explore does not need for its first list. */
const later = lazyScreens(() => import("./screens"), { preload: true });

export const VesselDetailScreen = later("VesselDetailScreen");
export const SavedBoatsScreen = later("SavedBoatsScreen");
export const SearchSheets = later("SearchSheets");
export const MarinaResults = later("MarinaResults");
