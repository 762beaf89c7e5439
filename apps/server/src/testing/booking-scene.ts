import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from "vitest";
import { auditBooks } from "../application/payments/audit";
import { ok, type Person } from "./api-client";
import { setClock, type Boat } from "./fixtures";
import { START, startTestServer, type TestServer } from "./test-server";

export const TRIP_DATE = "2027-03-20";

/** Gives each test of a file a fresh renter, owner and boat at the starting time, and audits the books after it. */
export function setUpBookingScene() {
    const scene = {} as { server: TestServer; renter: Person; owner: Person; boat: Boat };
    beforeAll(async () => {
        scene.server = await startTestServer();
    });
    afterAll(() => scene.server.close());
    beforeEach(async () => {
        await setClock(scene.server.visitor, START);
        Object.assign(scene, { renter: await scene.server.signUp() }, await scene.server.addBoat());
    });
    afterEach(async () => {
        vi.restoreAllMocks();
        await expectBalancedBooks(scene.server);
    });

    return Object.assign(scene, {
        reload: (booking: { id: string }) => ok(scene.renter.get(`/bookings/${booking.id}`)),
        /** Lets time pass as it does in production: unlike the control route, it brings no retry forward. */
        async wait(ms: number) {
            const { clock } = scene.server.context;
            clock.stopAt(clock.now() + ms);
            await scene.server.jobs.runUntilIdle();
        },
    });
}

export async function expectBalancedBooks(server: TestServer) {
    expect((await auditBooks(server.context, [])).differences).toEqual([]);
}
