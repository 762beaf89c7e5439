import { createHttpClient, generatedApi } from "@boat-rental/api";
import { expect, it } from "vitest";
import { signedOut } from "../session";
import { createAppStore } from "../store";
import { filtersChanged, selectStoredFilters, withoutPastDays } from "./filters";
import { findSaved, SAVED_LIMITS, searchShown, selectSaved } from "./saved";
import { joinPages, vesselPagesApi } from "./vessel-pages";

const range = (count, from = 0) => Array.from({ length: count }, (_, index) => from + index);

/** A store over an endless catalogue, where the vessels in `gone` answer 404. */
function openStore(gone = new Set()) {
    const http = createHttpClient("", async (config) => {
        const [, , id] = config.url.split("/");
        const start = Number(config.params?.cursor ?? 0);
        const page = { items: range(20, start).map((n) => ({ id: `v${n}` })), nextCursor: `${start + 20}`, total: 999 };
        return { status: gone.has(id) ? 404 : 200, data: id ? { id } : page, config, headers: {} };
    });
    const storage = { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} };
    const { store } = createAppStore({ http, storage });
    return {
        store,
        saved: () => selectSaved(store.getState()),
        async search(filters, options) {
            const { data } = await store.dispatch(vesselPagesApi.endpoints.vesselPages.initiate(filters, options));
            store.dispatch(searchShown({ filters, answer: joinPages(data.pages) }));
        },
        open: (id) => store.dispatch(generatedApi.endpoints.getVessel.initiate({ id }, { forceRefetch: true })),
    };
}

it("keeps only the latest searches", async () => {
    const { search, saved } = openStore();
    for (const n of range(30, 1)) await search({ city: `City ${n}` });
    expect(saved().searches.map(({ filters }) => filters.city)).toEqual(
        range(SAVED_LIMITS.searches).map((age) => `City ${30 - age}`)
    );
});

it("lets no run of headcounts push out the other searches", async () => {
    const { search, saved } = openStore();
    await search({ city: "Paraty" });
    for (const partySize of range(8, 7)) await search({ partySize });
    expect(saved().searches.map(({ filters }) => filters)).toEqual([
        { partySize: 14 },
        { partySize: 13 },
        { partySize: 12 },
        { city: "Paraty" },
    ]);
});

it("trims a range that has begun, and drops days that are over", () => {
    const weekend = { city: "Paraty", date: "2027-03-13", dateTo: "2027-03-14" };
    expect(withoutPastDays(weekend, "2027-03-14")).toEqual({ ...weekend, date: "2027-03-14" });
    expect(withoutPastDays(weekend, "2027-03-15")).toEqual({ city: "Paraty" });
});

it("keeps only the top of a long search, with its true total", async () => {
    const { search, saved } = openStore();
    await search({});
    for (let page = 0; page < 10; page++) await search({}, { direction: "forward" });
    const { items, total } = findSaved(saved().searches, {});
    expect(items.map(({ id }) => id)).toEqual(range(SAVED_LIMITS.vesselsPerSearch).map((n) => `v${n}`));
    expect(total).toBe(999);
});

it("finds a search by the same filters in any order, and by no others", async () => {
    const { search, saved } = openStore();
    await search({ city: "Paraty", partySize: 4, date: undefined });
    expect(findSaved(saved().searches, { partySize: 4, city: "Paraty" })).toBeDefined();
    expect(findSaved(saved().searches, { city: "Paraty" })).toBeUndefined();
    expect(findSaved(saved().searches, { partySize: 4, city: "Paraty", sort: "price" })).toBeUndefined();
});

it("keeps the vessels opened last, once each, and forgets one that was unlisted", async () => {
    const gone = new Set();
    const { open, saved } = openStore(gone);
    for (const n of [...range(50), 40]) await open(`v${n}`);
    expect(saved().vessels).toHaveLength(SAVED_LIMITS.vessels);
    expect(saved().vessels.slice(0, 2)).toEqual([{ id: "v40" }, { id: "v49" }]);

    gone.add("v40");
    await open("v40");
    expect(saved().vessels).not.toContainEqual({ id: "v40" });
});

it("leaves no searches to the next person who signs in", async () => {
    const { store, search, saved } = openStore();
    store.dispatch(filtersChanged({ city: "Paraty" }));
    await search({ city: "Paraty" });
    store.dispatch(signedOut());
    expect(saved().searches).toEqual([]);
    expect(selectStoredFilters(store.getState())).toEqual({});
});

it("lists once a vessel that moved into a later page", () => {
    const pages = [{ items: [{ id: "a" }, { id: "b" }] }, { items: [{ id: "c" }, { id: "a" }] }];
    expect(joinPages(pages).items.map(({ id }) => id)).toEqual(["a", "b", "c"]);
});
