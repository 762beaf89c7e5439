import { lazyScreens } from "../../navigation/lazy-screens";
import type { Routes } from "../../navigation/types";

export type FleetParams = {
    MyVessels: undefined;
    /** Without a vessel, it adds one. */
    VesselWizard: { vesselId?: string } | undefined;
    VesselBookings: { vesselId: string };
    MyPayouts: undefined;
    ReviewQueue: undefined;
    VesselReview: { vesselId: string };
    StaffTasks: undefined;
    BookingSearch: undefined;
    StaffBooking: { bookingId: string };
};

declare module "../../navigation/types" {
    interface AreaParams extends FleetParams {}
}

const screen = lazyScreens(() => import("./screens"));

export const fleetRoutes: Routes<FleetParams> = {
    MyVessels: { component: screen("MyVesselsScreen"), path: "my-vessels" },
    VesselWizard: { component: screen("VesselWizardScreen"), path: "my-vessels/form" },
    VesselBookings: { component: screen("VesselBookingsScreen"), path: "vessel-bookings/:vesselId" },
    MyPayouts: { component: screen("MyPayoutsScreen"), path: "my-payouts" },
    ReviewQueue: { component: screen("ReviewQueueScreen"), path: "review-queue" },
    VesselReview: { component: screen("VesselReviewScreen"), path: "review-queue/:vesselId" },
    StaffTasks: { component: screen("StaffTasksScreen"), path: "staff" },
    BookingSearch: { component: screen("BookingSearchScreen"), path: "staff/bookings" },
    StaffBooking: { component: screen("StaffBookingScreen"), path: "staff/bookings/:bookingId" },
};
