import type { AppStore } from "@boat-rental/redux";

/** A phone app is never reloaded, so its navigator holds on to a link until its user has signed in. */
export function receiveBoatLink(_store: AppStore): "leaving" | "staying" {
    return "staying";
}

/** The address of the Booking that waits for someone to sign in. */
export function awaitedBookingLink(): string | null {
    return null;
}
