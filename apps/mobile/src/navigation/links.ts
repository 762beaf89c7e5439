import { getActionFromState, type LinkingOptions, type NavigationState } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { signedInRoutes, signedOutRoutes } from "./routes";
import type { RootParams } from "./types";

/** Whether the address that the app was started with names no screen. */
export function opensOnExplore(url: string | null): boolean {
    return url === null || /^\w+:\/\/([^/]*\/app)?\/?$/.test(url);
}

/** A link to a screen that is open, as a trip is under its payment page, goes back to it and stacks no second one. */
function returningToOpenScreens(readStack: () => NavigationState | undefined): typeof getActionFromState {
    return (state, options) => {
        const action = getActionFromState(state, options);
        const wanted = state.routes.at(-1);
        if (action?.type !== "NAVIGATE" || !wanted) return action;
        const open = readStack()?.routes.findLast(({ name }) => name === wanted.name);
        const shown: Record<string, unknown> = { ...open?.params };
        const isOpen = open && Object.entries(wanted.params ?? {}).every(([name, value]) => shown[name] === value);
        return isOpen ? ({ ...action, payload: { ...action.payload, pop: true } } as typeof action) : action;
    };
}

export function createLinking(readStack: () => NavigationState | undefined): LinkingOptions<RootParams> {
    const paths = Object.entries({ ...signedOutRoutes, ...signedInRoutes }).map(([name, { path, parse }]) => [
        name,
        { path, parse },
    ]);
    return {
        prefixes: [createURL("/"), "abordo://"],
        getActionFromState: returningToOpenScreens(readStack),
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
