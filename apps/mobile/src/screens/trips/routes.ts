import type { Occasion } from "@boat-rental/core";
import { lazyScreens } from "../../navigation/lazy-screens";
import type { Routes } from "../../navigation/types";

interface TripChoice {
    vesselId: string;
    itineraryId?: string;
    date?: string;
    partySize?: number;
    /** An earlier group booking, whose shares' names are offered again. */
    namesFrom?: string;
}

export type TripParams = {
    Booking: TripChoice & { occasion?: Occasion };
    GroupSetup: TripChoice & { itineraryId: string; date: string; startTime: string; partySize: number };
    ResumeGroupSetup: { bookingId: string };
    GroupLinks: { bookingId: string };
    EditGroup: { bookingId: string };
    BookingDetail: { bookingId: string };
    ChangeDate: { bookingId: string };
    Cancel: { bookingId: string };
};

declare module "../../navigation/types" {
    interface AreaParams extends TripParams {}
}

const screen = lazyScreens(() => import("./screens"), { preload: true });

export const MyTripsTab = screen("MyTripsScreen");

export const tripRoutes: Routes<TripParams> = {
    Booking: { component: screen("BookingScreen"), path: "boats/:vesselId/book", parse: { partySize: Number } },
    GroupSetup: { component: screen("GroupSetupScreen"), path: "boats/:vesselId/split", parse: { partySize: Number } },
    ResumeGroupSetup: { component: screen("ResumeGroupSetupScreen"), path: "trips/:bookingId/split" },
    GroupLinks: { component: screen("GroupLinksScreen"), path: "trips/:bookingId/links" },
    EditGroup: { component: screen("EditGroupScreen"), path: "trips/:bookingId/group" },
    BookingDetail: { component: screen("BookingDetailScreen"), path: "trips/:bookingId" },
    ChangeDate: { component: screen("ChangeDateScreen"), path: "trips/:bookingId/change-date" },
    Cancel: { component: screen("CancelScreen"), path: "trips/:bookingId/cancel" },
};
