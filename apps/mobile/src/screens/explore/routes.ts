import type { TripWish } from "@boat-rental/core";
import type { Routes } from "../../navigation/types";
import { SavedBoatsScreen, VesselDetailScreen } from "./later";

export { ExploreTab } from "./ExploreTab";

export type ExploreParams = {
    VesselDetail: TripWish & { vesselId: string };
    SavedBoats: undefined;
};

declare module "../../navigation/types" {
    interface AreaParams extends ExploreParams {}
}

export const exploreRoutes: Routes<ExploreParams> = {
    VesselDetail: { component: VesselDetailScreen, path: "boats/:vesselId", parse: { partySize: Number } },
    SavedBoats: { component: SavedBoatsScreen, path: "saved" },
};
