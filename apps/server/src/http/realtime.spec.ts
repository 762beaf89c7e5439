import { expect, test } from "vitest";
import { setUpBookingScene } from "../testing/booking-scene";
import { listenTo } from "../testing/live-events";

const scene = setUpBookingScene();

test("a socket needs a session", async () => {
    await expect(listenTo(scene.server.url, "made-up")).rejects.toThrow("no_session");
});

test("signing out closes that session's socket and no other", async () => {
    const [leaving, staying] = [
        await listenTo(scene.server.url, scene.renter.token),
        await listenTo(scene.server.url, scene.owner.token),
    ];
    await scene.renter.post("/auth/logout");
    await expect.poll(() => leaving.socket.connected).toBe(false);
    expect(staying.socket.connected).toBe(true);
    staying.socket.close();
});
