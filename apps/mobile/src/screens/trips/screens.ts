export { BookingScreen } from "./booking/BookingScreen";
export { CancelScreen } from "./changes/CancelScreen";
export { ChangeDateScreen } from "./changes/ChangeDateScreen";
export { BookingDetailScreen } from "./detail/BookingDetailScreen";
export { GroupLinksScreen } from "./group/GroupLinksScreen";
export { GroupSetupScreen } from "./group/GroupSetupScreen";
export { ResumeGroupSetupScreen } from "./group/ResumeGroupSetupScreen";
export { MyTripsScreen } from "./list/MyTripsScreen";
