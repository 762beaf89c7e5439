import type { Occasion } from "@boat-rental/core";
import type { Routes } from "../../navigation/types";
import { BookingScreen } from "./booking/BookingScreen";
import { CancelScreen } from "./changes/CancelScreen";
import { ChangeDateScreen } from "./changes/ChangeDateScreen";
import { BookingDetailScreen } from "./detail/BookingDetailScreen";
import { GroupLinksScreen } from "./group/GroupLinksScreen";
import { GroupSetupScreen } from "./group/GroupSetupScreen";
import { ResumeGroupSetupScreen } from "./group/ResumeGroupSetupScreen";
import { PaymentScreen } from "./payment/PaymentScreen";

export { MyTripsScreen as MyTripsTab } from "./list/MyTripsScreen";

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
    /** Without a share, it pays all that is still owed. */
    Payment: { bookingId: string; shareId?: string };
    BookingDetail: { bookingId: string };
    ChangeDate: { bookingId: string };
    Cancel: { bookingId: string };
};

export const tripRoutes: Routes<TripParams> = {
    Booking: { component: BookingScreen, path: "boats/:vesselId/book", parse: { partySize: Number } },
    GroupSetup: { component: GroupSetupScreen, path: "boats/:vesselId/split", parse: { partySize: Number } },
    ResumeGroupSetup: { component: ResumeGroupSetupScreen, path: "trips/:bookingId/split" },
    GroupLinks: { component: GroupLinksScreen, path: "trips/:bookingId/links" },
    Payment: { component: PaymentScreen, path: "trips/:bookingId/pay" },
    BookingDetail: { component: BookingDetailScreen, path: "trips/:bookingId" },
    ChangeDate: { component: ChangeDateScreen, path: "trips/:bookingId/change-date" },
    Cancel: { component: CancelScreen, path: "trips/:bookingId/cancel" },
};
