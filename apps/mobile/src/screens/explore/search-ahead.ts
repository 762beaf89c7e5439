import { bookableWindow } from "@boat-rental/core";
import {
    selectClockOffset,
    selectStoredFilters,
    vesselPagesApi,
    withoutPastDays,
    type AppStore,
} from "@boat-rental/redux";

/** Explore has taken the answer over long before. */
const HELD_FOR_MS = 10_000;

/** Sends Explore's first search before anything is drawn, so that the answer travels meanwhile. */
export function searchAhead(store: AppStore): void {
    const state = store.getState();
    const { firstDate } = bookableWindow(Date.now() + selectClockOffset(state));
    const filters = withoutPastDays(selectStoredFilters(state), firstDate);
    const search = store.dispatch(vesselPagesApi.endpoints.vesselPages.initiate(filters));
    setTimeout(search.unsubscribe, HELD_FOR_MS);
}
