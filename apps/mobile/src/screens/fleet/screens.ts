export { VesselBookingsScreen } from "./bookings/VesselBookingsScreen";
export { MyPayoutsScreen } from "./owner/MyPayoutsScreen";
export { MyVesselsScreen } from "./owner/MyVesselsScreen";
export { MoneyDueScreen } from "./staff/MoneyDueScreen";
export { ReviewQueueScreen } from "./staff/ReviewQueueScreen";
export { VesselReviewScreen } from "./staff/VesselReviewScreen";
export { VesselWizardScreen } from "./wizard/VesselWizardScreen";
