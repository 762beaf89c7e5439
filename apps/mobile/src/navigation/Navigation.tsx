import { selectIsSignedIn, useAppSelector } from "@boat-rental/redux";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { useAppTheme } from "../theme";
import { preloadScreens } from "./lazy-screens";
import { createLinking, signedInRoutes, signedOutRoutes } from "./routes";
import { Tabs } from "./Tabs";
import type { RootParams } from "./types";

const Stack = createNativeStackNavigator<RootParams>();

/** By then the first screen has its pictures, which the download would otherwise slow. */
const PRELOAD_AFTER_MS = 2500;

const documentTitle = {
    formatter: (options?: { title?: string }): string => [options?.title, "A Bordo"].filter(Boolean).join(" · "),
};

export function Navigation(): ReactElement {
    const theme = useAppTheme();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const [linking] = useState(createLinking);

    useEffect(() => {
        const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <NavigationContainer theme={theme.navigation} linking={linking} documentTitle={documentTitle}>
            {/* A link that needs a session opens once its user has signed in. */}
            <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
                {isSignedIn && <Stack.Screen name="Tabs" component={Tabs} />}
                {Object.entries(isSignedIn ? signedInRoutes : signedOutRoutes).map(([name, { component }]) => (
                    <Stack.Screen key={name} name={name as keyof RootParams} component={component as ComponentType} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
