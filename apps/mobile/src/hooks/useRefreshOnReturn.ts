import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/**
 * Calls `refresh` each time the screen comes back into view: from behind another screen, another tab or another app.
 * It listens without drawing, so that leaving a screen costs that screen nothing.
 */
export function useRefreshOnReturn(refresh: () => unknown): void {
    const navigation = useNavigation();
    const onReturn = useEffectEvent(refresh);

    useEffect(() => {
        // A new screen gets a focus event too, just after its first request.
        let wasAway = !navigation.isFocused();
        const stopBlur = navigation.addListener("blur", () => (wasAway = true));
        const stopFocus = navigation.addListener("focus", () => wasAway && onReturn());
        const appState = AppState.addEventListener("change", (state) => {
            if (state === "active" && navigation.isFocused()) onReturn();
        });
        return () => {
            stopBlur();
            stopFocus();
            appState.remove();
        };
    }, [navigation]);
}
