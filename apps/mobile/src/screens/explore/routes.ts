import type { Occasion } from "@boat-rental/core";
import type { Routes } from "../../navigation/types";
import { VesselDetailScreen } from "./vessel/VesselDetailScreen";

export { ExploreTab } from "./ExploreTab";

export type ExploreParams = {
    VesselDetail: { vesselId: string; itineraryId?: string; date?: string; partySize?: number; occasion?: Occasion };
};

declare module "../../navigation/types" {
    interface AreaParams extends ExploreParams {}
}

export const exploreRoutes: Routes<ExploreParams> = {
    VesselDetail: { component: VesselDetailScreen, path: "boats/:vesselId", parse: { partySize: Number } },
};
