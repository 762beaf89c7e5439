import { selectIsSignedIn, type AppStore } from "@boat-rental/redux";

const KEY = "a-bordo:awaited-booking";
const BOAT = /^\/app(\/boats\/[\w-]+)\/?$/;
const BOOKING = /^\/app\/boats\/[\w-]+\/book$/;
const SIGNING_IN = /^\/app\/sign-(in|up)\b/;

/**
 * For a visitor without a session, before the navigator reads the address. A link to a boat goes on to its public page.
 * A link to Booking is kept for this tab until they sign in, since a phone's browser may reload it meanwhile.
 */
export function receiveBoatLink(store: AppStore): "leaving" | "staying" {
    if (selectIsSignedIn(store.getState())) return "staying";
    const { pathname, search } = location;
    const publicPath = BOAT.exec(pathname)?.[1];
    if (publicPath) {
        location.replace(publicPath + search);
        return "leaving";
    }

    const awaited = awaitedBookingLink();
    if (BOOKING.test(pathname)) sessionStorage.setItem(KEY, pathname + search);
    else if (awaited && SIGNING_IN.test(pathname)) history.replaceState(null, "", awaited);
    else sessionStorage.removeItem(KEY);

    const stop = store.subscribe(() => {
        if (!selectIsSignedIn(store.getState())) return;
        sessionStorage.removeItem(KEY);
        stop();
    });
    return "staying";
}

export function awaitedBookingLink(): string | null {
    return sessionStorage.getItem(KEY);
}
