import { baseApi, generatedApi } from "@boat-rental/api";
import { selectIsOffline } from "./connectivity";
import { selectIsSignedIn } from "./session";
import type { AppStore } from "./store";

export const PROBE_EVERY_MS = 4000;

const AFRESH = { subscribe: false, forceRefetch: true };

/**
 * Asks the server for as long as the app seems offline, and refetches what is on screen once it answers. It asks even
 * when the device reports no network, since Android can go on saying so after the network is back. Returns its undo.
 */
export function startReconnecting(store: AppStore): () => void {
    const { getMe, getCapabilities } = generatedApi.endpoints;
    let wasOffline = selectIsOffline(store.getState());

    const probe = setInterval(() => {
        if (!wasOffline) return;
        if (selectIsSignedIn(store.getState())) void store.dispatch(getMe.initiate(undefined, AFRESH));
        else void store.dispatch(getCapabilities.initiate(undefined, AFRESH));
    }, PROBE_EVERY_MS);
    const unsubscribe = store.subscribe(() => {
        const isOffline = selectIsOffline(store.getState());
        const cameBack = wasOffline && !isOffline;
        wasOffline = isOffline;
        if (cameBack) store.dispatch(baseApi.internalActions.onOnline());
    });

    return () => {
        clearInterval(probe);
        unsubscribe();
    };
}
