import { selectIsSignedIn, useAppSelector } from "@boat-rental/redux";
import { NavigationContainer, useNavigationContainerRef, type NavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from "react";
import { raiseTapShield } from "../components/TapShield";
import { useAppTheme } from "../theme";
import { useReturnAfterSignIn } from "./interruption";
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
    const navigation = useNavigationContainerRef<RootParams>();
    const returnAfterSignIn = useReturnAfterSignIn(navigation);
    const screenInFront = useRef<string>(undefined);

    const noteScreenInFront = (state?: NavigationState): boolean => {
        const before = screenInFront.current;
        screenInFront.current = state?.routes[state.index]?.key;
        return before !== screenInFront.current;
    };

    useEffect(() => {
        const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <NavigationContainer
            ref={navigation}
            onReady={() => noteScreenInFront(navigation.getRootState())}
            onStateChange={(state) => {
                if (noteScreenInFront(state)) raiseTapShield();
                returnAfterSignIn();
            }}
            theme={theme.navigation}
            linking={linking}
            documentTitle={documentTitle}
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
