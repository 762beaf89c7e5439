import type { Routes } from "../../navigation/types";
import { VesselBookingsScreen } from "./bookings/VesselBookingsScreen";
import { MyPayoutsScreen } from "./owner/MyPayoutsScreen";
import { MyVesselsScreen } from "./owner/MyVesselsScreen";
import { MoneyDueScreen } from "./staff/MoneyDueScreen";
import { ReviewQueueScreen } from "./staff/ReviewQueueScreen";
import { VesselReviewScreen } from "./staff/VesselReviewScreen";
import { VesselWizardScreen } from "./wizard/VesselWizardScreen";

export type FleetParams = {
    MyVessels: undefined;
    /** Without a vessel, it adds one. */
    VesselWizard: { vesselId?: string } | undefined;
    VesselBookings: { vesselId: string };
    MyPayouts: undefined;
    ReviewQueue: undefined;
    VesselReview: { vesselId: string };
    MoneyDue: undefined;
};

export const fleetRoutes: Routes<FleetParams> = {
    MyVessels: { component: MyVesselsScreen, path: "my-vessels" },
    VesselWizard: { component: VesselWizardScreen, path: "my-vessels/form" },
    VesselBookings: { component: VesselBookingsScreen, path: "vessel-bookings/:vesselId" },
    MyPayouts: { component: MyPayoutsScreen, path: "my-payouts" },
    ReviewQueue: { component: ReviewQueueScreen, path: "review-queue" },
    VesselReview: { component: VesselReviewScreen, path: "review-queue/:vesselId" },
    MoneyDue: { component: MoneyDueScreen, path: "money-due" },
};
