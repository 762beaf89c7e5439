import { selectChosenLanguage, startLiveUpdates, startReconnecting, useAppSelector } from "@boat-rental/redux";
import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { AppFrame } from "./components/AppFrame";
import { letSpacePressToggles } from "./components/space-key";
import { CrashGuard } from "./components/CrashGuard";
import { API_URL } from "./config";
import { deviceLanguage, i18n } from "./i18n";
import { CoveredScreensStyle } from "./navigation/CoveredScreensStyle";
import { Navigation } from "./navigation/Navigation";
import { persistor, store } from "./store";
import { forwardDeviceSignals } from "./store/device-signals";
import { DISPLAY_FONT } from "./theme";

function RestoredApp(): ReactElement {
    const language = useAppSelector(selectChosenLanguage) ?? deviceLanguage();

    useEffect(() => {
        void i18n.changeLanguage(language);
        if (Platform.OS === "web") document.documentElement.lang = language;
    }, [language]);
    useEffect(() => (Platform.OS === "web" ? letSpacePressToggles() : undefined), []);
    useEffect(() => forwardDeviceSignals(store.dispatch), []);
    useEffect(() => startReconnecting(store), []);
    useEffect(() => startLiveUpdates(store, API_URL), []);

    return (
        <AppFrame>
            <StatusBar />
            <CoveredScreensStyle />
            <CrashGuard>
                <Navigation />
            </CrashGuard>
        </AppFrame>
    );
}

export function App(): ReactElement | null {
    const [fontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: BarlowSemiCondensed_600SemiBold });
    if (!fontLoaded && !fontError) return null;

    return (
        <Provider store={store}>
            <PersistGate persistor={persistor}>
                <SafeAreaProvider>
                    <RestoredApp />
                </SafeAreaProvider>
            </PersistGate>
        </Provider>
    );
}
