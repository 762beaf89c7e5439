import { MINUTE_MS } from "@boat-rental/core";
import { expect, onTestFinished, test, vi } from "vitest";
import { listenTo } from "../../testing/live-events";
import { startTestServer } from "../../testing/test-server";
import { GENERAL_LIMIT } from "./rate-limits";

test("an address that floods the socket server is refused until the minute is over", async () => {
    const server = await startTestServer({ guards: { rateLimits: true } });
    onTestFinished(() => server.close());
    const { token } = await server.signUp();
    const knock = () => server.visitor.get("/socket.io/?EIO=4&transport=polling");

    // The limiter reads the machine's clock. Signing up and setting the server's were a minute ago.
    vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + MINUTE_MS });
    onTestFinished(() => void vi.useRealTimers());
    for (let sent = 1; sent < GENERAL_LIMIT.max; sent++) await knock();
    expect((await knock()).status).toBe(200);
    await expect(listenTo(server.url, token)).rejects.toThrow("websocket error");

    vi.setSystemTime(Date.now() + MINUTE_MS);
    const { socket } = await listenTo(server.url, token);
    expect(socket.connected).toBe(true);
    socket.close();
});
