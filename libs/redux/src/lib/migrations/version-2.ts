import { exploreToVersion2 } from "./explore-to-version-2";
import { savedTripsToVersion2 } from "./saved-trips-to-version-2";

/** A slice that kept its shape, or only gained keys at its top level, needs no step. */
export const TO_VERSION_2 = { explore: exploreToVersion2, savedTrips: savedTripsToVersion2 };
