import { once } from "node:events";
import { createServer } from "node:http";
import { createHttpClient, generatedApi } from "@boat-rental/api";
import { SERVER_TIME_HEADER } from "@boat-rental/core";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { networkChanged, selectIsOffline } from "./connectivity";
import { languageChosen } from "./preferences";
import { MAX_SAVED_TRIPS, selectSavedTrips } from "./saved-trips";
import { PROBE_EVERY_MS, startReconnecting } from "./reconnection";
import { selectClockOffset } from "./server-clock";
import { selectToken, signedIn, signedOut } from "./session";
import { selectTypedShares, sharesTyped } from "./share-names";
import { createAppStore } from "./store";

const AHEAD_MS = 3_600_000;
const { getBooking, cancelBooking } = generatedApi.endpoints;
const session = (token) => signedIn({ token, user: { id: token } });

/** A store against a server whose clock is an hour ahead. `answer` gives a request's status and body. */
async function startApp(answer = async ({ url }) => [200, { id: url.split("/").at(-1), status: "confirmed" }]) {
    const requests = [];
    const server = createServer(async (request, response) => {
        requests.push(request);
        const [status, body] = await answer(request);
        const headers = status === 502 ? {} : { [SERVER_TIME_HEADER]: Date.now() + AHEAD_MS };
        response.writeHead(status, headers).end(JSON.stringify(body));
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => void server.close());

    const disk = new Map();
    const storage = { getItem: async (key) => disk.get(key), setItem: async (key, text) => void disk.set(key, text) };
    const restart = async () => {
        const app = createAppStore({ http: createHttpClient(`http://127.0.0.1:${server.address().port}`), storage });
        await vi.waitUntil(() => app.persistor.getState().bootstrapped);
        return app;
    };
    const app = await restart();
    app.store.dispatch(session("first"));
    return { ...app, requests, restart };
}

describe("the store", () => {
    it("keeps the session, the trips and the server's clock over a restart", async () => {
        const { store, persistor, requests, restart } = await startApp();
        await store.dispatch(getBooking.initiate({ id: "trip" }));
        await persistor.flush();

        const state = (await restart()).store.getState();
        expect(requests[0].headers.authorization).toBe("Bearer first");
        expect(selectToken(state)).toBe("first");
        expect(selectSavedTrips(state)).toMatchObject([{ id: "trip" }]);
        expect(selectClockOffset(state) / AHEAD_MS).toBeCloseTo(1, 1);
    });

    it("saves a bounded number of trips, and forgets past ones first", async () => {
        const { store } = await startApp(async ({ url }) => [
            200,
            { id: url, status: url.endsWith("/0") ? "confirmed" : "completed" },
        ]);
        for (let id = 0; id < MAX_SAVED_TRIPS + 5; id++) await store.dispatch(getBooking.initiate({ id }));
        expect(selectSavedTrips(store.getState())).toHaveLength(MAX_SAVED_TRIPS);
        expect(selectSavedTrips(store.getState())[0].status).toBe("confirmed");
    });

    it("forgets the person at sign-out, but not the language", async () => {
        const { store } = await startApp();
        store.dispatch(languageChosen("en"));
        await store.dispatch(getBooking.initiate({ id: "secret-trip" }));
        store.dispatch(signedOut());
        await expect.poll(() => JSON.stringify(store.getState())).not.toMatch(/secret-trip|first/);
        expect(store.getState().preferences.language).toBe("en");
    });

    it.each([200, 401])("lets no late %i to one session reach the next", async (status) => {
        let release;
        const { store, requests } = await startApp(async () => {
            await new Promise((resolve) => (release = resolve));
            return [status, { id: "secret-trip", status: "cancelled", code: "no_session" }];
        });
        const call = store.dispatch(cancelBooking.initiate({ id: "trip", body: {} }));
        await vi.waitUntil(() => requests.length > 0);
        store.dispatch(signedOut());
        store.dispatch(session("second"));
        release();
        await call;

        expect(selectToken(store.getState())).toBe("second");
        expect(JSON.stringify(store.getState())).not.toContain("secret-trip");
    });

    it("refuses a write while the device is offline, without sending it", async () => {
        const { store, requests } = await startApp();
        store.dispatch(networkChanged({ online: false }));
        const { error } = await store.dispatch(cancelBooking.initiate({ id: "trip", body: {} }));
        expect(error).toEqual({ status: null, code: "offline" });
        expect(requests).toEqual([]);
    });

    it("believes the server's answer over a device that goes on reporting no network", async () => {
        const { store } = await startApp();
        vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
        onTestFinished(() => void vi.useRealTimers());
        onTestFinished(startReconnecting(store));
        store.dispatch(networkChanged({ online: false }));

        vi.advanceTimersByTime(PROBE_EVERY_MS);
        await vi.waitUntil(() => !selectIsOffline(store.getState()));
        expect(await store.dispatch(cancelBooking.initiate({ id: "trip", body: {} }))).toHaveProperty("data");
    });

    it("counts a server that hangs as offline, and refetches once it answers", async () => {
        let hangs = true;
        const { store } = await startApp(async () => (hangs ? new Promise(() => {}) : [200, { id: "trip" }]));
        const { impatient } = generatedApi.injectEndpoints({
            endpoints: (build) => ({
                impatient: build.query({ query: () => ({ url: "/", timeoutMs: hangs ? 20 : 0 }) }),
            }),
        }).endpoints;
        onTestFinished(startReconnecting(store));
        expect((await store.dispatch(impatient.initiate())).error.code).toBe("timeout");
        expect(selectIsOffline(store.getState())).toBe(true);

        hangs = false;
        await store.dispatch(getBooking.initiate({ id: "trip" }));
        await vi.waitUntil(() => impatient.select()(store.getState()).isSuccess);
        expect(selectIsOffline(store.getState())).toBe(false);
    });

    it.each([
        [["first"], ["Bia"]],
        [["second"], []],
        [["second", "first"], []],
    ])("after a 401, signing in as %j finds the typed names %j", async (people, names) => {
        const { store } = await startApp(async () => [401, { code: "no_session" }]);
        store.dispatch(sharesTyped({ labels: ["Bia"] }));
        await store.dispatch(getBooking.initiate({ id: "trip" }));
        expect(JSON.stringify(store.getState())).not.toContain("Bia");

        for (const person of people) store.dispatch(session(person));
        expect(selectTypedShares(store.getState()).labels).toEqual(names);
    });

    it("counts a proxy's error as offline, and the server's own as not", async () => {
        const { store } = await startApp(async ({ url }) => [Number(url.slice(-3)), { code: "server_error" }]);
        await store.dispatch(getBooking.initiate({ id: "502" }));
        expect(selectIsOffline(store.getState())).toBe(true);
        await store.dispatch(getBooking.initiate({ id: "500" }));
        expect(selectIsOffline(store.getState())).toBe(false);
    });
});
