import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { accountRoutes, signedOutAccountRoutes } from "../screens/account/routes";
import { exploreRoutes } from "../screens/explore/routes";
import { fleetRoutes } from "../screens/fleet/routes";
import { signInRoutes } from "../screens/sign-in/routes";
import { tripRoutes } from "../screens/trips/routes";
import type { RootParams } from "./types";

export const signedOutRoutes = { ...signInRoutes, ...signedOutAccountRoutes };
export const signedInRoutes = { ...exploreRoutes, ...tripRoutes, ...fleetRoutes, ...accountRoutes };

const paths = Object.entries({ ...signedOutRoutes, ...signedInRoutes }).map(([name, { path, parse }]) => [
    name,
    { path, parse },
]);

export function createLinking(): LinkingOptions<RootParams> {
    return {
        prefixes: [createURL("/"), "abordo://"],
        config: {
            path: Platform.OS === "web" ? "app" : undefined,
            // Whatever a link opens, going back leads into the app.
            initialRouteName: "Tabs",
            screens: {
                Tabs: { screens: { Explore: "", MyTrips: "trips", Profile: "profile" } },
                ...Object.fromEntries(paths),
            },
        },
    };
}
