import { test as base } from "@playwright/test";
import { StandIn } from "./stand-in";
import { waitOutTapShield } from "./tap-shield";

export { expect } from "@playwright/test";
export * from "./accessibility";
export * from "./accounts";
export * from "./stand-in";
export * from "./tap-shield";

interface Fixtures {
    /** Extra environment for the server, set with `test.use`. */
    serverEnv: Record<string, string>;
    /** A server of this test's own, so that its clock, faults and bookings reach no other. */
    server: StandIn;
}

export const test = base.extend<Fixtures>({
    serverEnv: [{}, { option: true }],
    server: [
        async ({ serverEnv }, provide) => {
            const server = await StandIn.start(serverEnv);
            await provide(server);
            await server.stop();
        },
        { timeout: 150_000 },
    ],
    baseURL: ({ server }, provide) => provide(server.url),
    page: async ({ page }, provide) => {
        await waitOutTapShield(page);
        await provide(page);
    },
});
