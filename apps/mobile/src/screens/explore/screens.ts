export { MarinaResults } from "./results/MarinaResults";
export { SavedBoatsScreen } from "./saved/SavedBoatsScreen";
export { SearchSheets } from "./sheets/SearchSheets";
export { VesselDetailScreen } from "./vessel/VesselDetailScreen";
