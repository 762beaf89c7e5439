import { selectIsSignedIn, useAppSelector } from "@boat-rental/redux";
import { NavigationContainer, createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from "react";
import { raiseTapShield } from "../components/TapShield";
import { preloadTheRest } from "../later/later";
import { useAppTheme } from "../theme";
import { useReturnAfterSignIn } from "./interruption";
import { createLinking } from "./links";
import { signedInRoutes, signedOutRoutes } from "./routes";
import { Tabs } from "./Tabs";
import type { RootParams } from "./types";

const Stack = createNativeStackNavigator<RootParams>();
const navigation = createNavigationContainerRef<RootParams>();

/** By then Explore has its pictures, which the download would otherwise slow. */
const PRELOAD_AFTER_MS = 2500;

export function Navigation(): ReactElement {
    const theme = useAppTheme();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const [linking] = useState(() => createLinking(navigation.getRootState));
    const returnAfterSignIn = useReturnAfterSignIn(navigation);
    const screenInFront = useRef<string>(undefined);

    const onNavigated = (): void => {
        const stack = navigation.getRootState();
        const before = screenInFront.current;
        screenInFront.current = stack?.routes[stack.index]?.key;
        if (before && before !== screenInFront.current) raiseTapShield();
        if (navigation.getCurrentRoute()?.name !== "Explore") preloadTheRest();
        returnAfterSignIn();
    };

    useEffect(() => {
        const timer = setTimeout(preloadTheRest, PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <NavigationContainer
            ref={navigation}
            onReady={onNavigated}
            onStateChange={onNavigated}
            theme={theme.navigation}
            linking={linking}
            documentTitle={{ enabled: false }}
        >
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
