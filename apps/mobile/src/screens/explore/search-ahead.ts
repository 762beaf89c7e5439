import { bookableWindow, sizedPhoto } from "@boat-rental/core";
import {
    findSaved,
    selectClockOffset,
    selectSaved,
    selectStoredFilters,
    vesselPagesApi,
    withoutPastDays,
    type AppStore,
} from "@boat-rental/redux";
import { experienceOf } from "./experiences";
import { prefetchPhoto } from "./prefetch-photo";

/** Explore has taken the answer over long before. */
const HELD_FOR_MS = 10_000;

/** A round trip on a weak signal. A slower answer finds Explore drawn and waiting. */
const WORTH_WAITING_MS = 400;

/**
 * Sends Explore's first search before anything is drawn, and resolves when Explore should be. With no saved answer to
 * show, that is when this one comes: Explore is then drawn once, and its first picture downloads meanwhile.
 */
export async function searchAhead(store: AppStore): Promise<void> {
    const state = store.getState();
    const { firstDate } = bookableWindow(Date.now() + selectClockOffset(state));
    const filters = withoutPastDays(selectStoredFilters(state), firstDate);
    const search = store.dispatch(vesselPagesApi.endpoints.vesselPages.initiate(filters));
    setTimeout(search.unsubscribe, HELD_FOR_MS);
    if (findSaved(selectSaved(state).searches, filters)) return;

    const answered = search.then(({ data }) => {
        const cover = data?.pages[0]?.items[0]?.coverUrl;
        if (cover) prefetchPhoto(sizedPhoto(cover, experienceOf(filters.occasion).shape));
    });
    await Promise.race([answered, new Promise((resolve) => setTimeout(resolve, WORTH_WAITING_MS))]);
}
