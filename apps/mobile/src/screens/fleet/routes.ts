import type { Routes } from "../../navigation/types";

export type FleetParams = {
    MyVessels: undefined;
    ReviewQueue: undefined;
    MoneyDue: undefined;
};

export const fleetRoutes: Routes<FleetParams> = {
    MyVessels: { component: () => null, path: "my-vessels" },
    ReviewQueue: { component: () => null, path: "review-queue" },
    MoneyDue: { component: () => null, path: "money-due" },
};
