import { sql } from "kysely";
import { afterAll, beforeAll, expect, test } from "vitest";
import { approve, submitVessel, vesselForm } from "../../testing/fleet-fixtures";
import { startTestServer } from "../../testing/test-server";

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());

test("two approvals at once list one marina", async () => {
    const staff = await server.signUpStaff();
    const owner = await server.signUp();
    const { newMarina } = await vesselForm(owner);
    const boats = [await submitVessel(owner, { newMarina }), await submitVessel(owner, { newMarina })];
    // Each lingers after looking for a twin, so that without the lock neither would find one.
    await sql`
        create function linger() returns trigger language plpgsql as $$ begin perform pg_sleep(0.3); return new; end $$;
        create trigger linger before update on marinas for each row execute function linger()`.execute(server.db);

    const [one, other] = await Promise.all(boats.map(({ vessel }) => approve(staff, vessel.id)));
    expect(one.marinaId).toBe(other.marinaId);
});
