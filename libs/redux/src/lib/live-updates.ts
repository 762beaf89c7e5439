import { generatedApi } from "@boat-rental/api";
import { LIVE_EVENTS } from "@boat-rental/core";
import { io } from "socket.io-client";
import { selectToken } from "./session";
import type { AppStore } from "./store";

const RETRY_MS = 4000;

function refreshUser(store: AppStore): void {
    void store.dispatch(generatedApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }));
}

/** Events only say that something changed, and can be lost: the bookings themselves always come over HTTP. */
function listen(store: AppStore, url: string, token: string): () => void {
    // Without the polling transport, any server process can take the connection.
    const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true });
    const refetchBookings = (): void => void store.dispatch(generatedApi.util.invalidateTags(["bookings"]));
    let retry: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO reconnects by itself, with backoff, unless the server turned it away.
    const onClosed = (): void => {
        if (socket.active) return;
        refreshUser(store);
        retry = setTimeout(() => socket.connect(), RETRY_MS);
    };

    for (const event of [...LIVE_EVENTS, "connect"]) socket.on(event, refetchBookings);
    socket.on("connect_error", onClosed).on("disconnect", onClosed);
    refreshUser(store);

    return () => {
        clearTimeout(retry);
        socket.off().disconnect();
    };
}

/** Keeps the store in step with the server while someone is signed in. Returns its undo. */
export function startLiveUpdates(store: AppStore, url: string): () => void {
    let token: string | null = null;
    let stopListening: (() => void) | undefined;

    const follow = (): void => {
        const state = store.getState();
        if (token !== selectToken(state)) {
            token = selectToken(state);
            stopListening?.();
            stopListening = token ? listen(store, url, token) : undefined;
        }
    };

    const unsubscribe = store.subscribe(follow);
    follow();

    return () => {
        unsubscribe();
        stopListening?.();
    };
}
