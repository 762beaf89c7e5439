import { createHttpClient } from "@boat-rental/api";
import { expect, it, vi } from "vitest";
import { createAppStore } from "../store";
import { STORED_VERSION } from "./index";
// Written by release 0.1.0, used against its own demo server.
import version1 from "./version-1.sample.json";

const KEY = "persist:a-bordo";
const asStored = (slices) =>
    JSON.stringify(Object.fromEntries(Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)])));

async function openStore(disk) {
    const storage = { getItem: async (key) => disk.get(key), setItem: async (key, text) => void disk.set(key, text) };
    const { store, persistor } = createAppStore({ http: createHttpClient(""), storage });
    await vi.waitUntil(() => persistor.getState().bootstrapped);
    await persistor.flush();
    return store.getState();
}

it("opens a version 1 store whole: the session, tickets, searches and an owner's draft", async () => {
    const { _persist, ...slices } = version1;
    expect(await openStore(new Map([[KEY, asStored(version1)]]))).toMatchObject(slices);
});

it("writes it back as the present version, which opens unchanged", async () => {
    const disk = new Map([[KEY, asStored(version1)]]);
    const migrated = await openStore(disk);
    expect(JSON.parse(JSON.parse(disk.get(KEY))["_persist"]).version).toBe(STORED_VERSION);
    expect(await openStore(disk)).toEqual(migrated);
});

it("gives a slice the first value of a key that was not stored", async () => {
    const state = await openStore(new Map([[KEY, asStored({ ...version1, preferences: {} })]]));
    expect(state.preferences.language).toBeNull();
});
