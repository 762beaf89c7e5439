import { accountRoutes, signedOutAccountRoutes } from "../screens/account/routes";
import { exploreRoutes } from "../screens/explore/routes";
import { fleetRoutes } from "../screens/fleet/routes";
import { signInRoutes } from "../screens/sign-in/routes";
import { tripRoutes } from "../screens/trips/routes";

export const signedOutRoutes = { ...signInRoutes, ...signedOutAccountRoutes };
export const signedInRoutes = { ...exploreRoutes, ...tripRoutes, ...fleetRoutes, ...accountRoutes };
