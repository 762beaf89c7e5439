import { selectChosenLanguage, useAppSelector } from "@boat-rental/redux";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { AppFrame } from "./components/AppFrame";
import { letSpacePressToggles } from "./components/space-key";
import { CrashGuard } from "./components/CrashGuard";
import { deviceLanguage, speak } from "./i18n";
import { CoveredScreensStyle } from "./navigation/CoveredScreensStyle";
import { Navigation } from "./navigation/Navigation";
import { start } from "./start";
import { store } from "./store";

const starting = start();

function StartedApp(): ReactElement {
    const language = useAppSelector(selectChosenLanguage) ?? deviceLanguage();

    useEffect(() => void speak(language), [language]);
    useEffect(() => {
        if (Platform.OS !== "web") return undefined;
        document.getElementById("splash")?.remove();
        return letSpacePressToggles();
    }, []);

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

export function App(): ReactElement {
    const [isStarted, setStarted] = useState(false);
    useEffect(() => void starting.then(() => setStarted(true)), []);

    return (
        <Provider store={store}>
            <SafeAreaProvider>{isStarted && <StartedApp />}</SafeAreaProvider>
        </Provider>
    );
}
