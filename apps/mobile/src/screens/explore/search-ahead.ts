import { selectStoredFilters, vesselPagesApi, type AppStore } from "@boat-rental/redux";

/** Explore has taken the answer over long before. */
const HELD_FOR_MS = 10_000;

/** Sends Explore's first search before anything is drawn, so that the answer travels meanwhile. */
export function searchAhead(store: AppStore): void {
    const search = store.dispatch(vesselPagesApi.endpoints.vesselPages.initiate(selectStoredFilters(store.getState())));
    setTimeout(search.unsubscribe, HELD_FOR_MS);
}
