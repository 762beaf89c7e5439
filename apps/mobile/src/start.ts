import { selectChosenLanguage, selectIsSignedIn, startReconnecting } from "@boat-rental/redux";
import { getLinkingURL } from "expo-linking";
import { API_URL } from "./config";
import { prepareFonts } from "./fonts";
import { deviceLanguage, speak } from "./i18n";
import { later } from "./later/later";
import { opensOnExplore } from "./navigation/links";
import { receiveBoatLink } from "./screens/explore/arrival/boat-link";
import { searchAhead } from "./screens/explore/search-ahead";
import { loadSignIn } from "./screens/sign-in/routes";
import { store, whenRestored } from "./store";
import { forwardDeviceSignals } from "./store/device-signals";

async function startLiveUpdates(): Promise<void> {
    (await import("@boat-rental/redux/live-updates")).startLiveUpdates(store, API_URL);
}

/** Sets going, side by side, all that the first screen needs, and resolves when it can be drawn. */
export async function start(): Promise<void> {
    await whenRestored;
    // The opening screen stays up until the browser has left.
    if (receiveBoatLink(store) === "leaving") return new Promise(() => {});
    const state = store.getState();
    const isSignedIn = selectIsSignedIn(state);
    const search = isSignedIn && opensOnExplore(getLinkingURL()) && searchAhead(store);

    forwardDeviceSignals(store.dispatch);
    startReconnecting(store);
    later(startLiveUpdates, { preload: true });
    await Promise.allSettled([
        search,
        prepareFonts(),
        speak(selectChosenLanguage(state) ?? deviceLanguage()),
        isSignedIn || loadSignIn(),
    ]);
}
