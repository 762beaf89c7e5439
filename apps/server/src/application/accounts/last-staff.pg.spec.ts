import { sql } from "kysely";
import { expect, test } from "vitest";
import { startTestServer } from "../../testing/test-server";

test("of the last two staff members, who leave at once, one has to stay", async ({ onTestFinished }) => {
    const { db, signUpStaff, close } = await startTestServer();
    onTestFinished(close);
    const staff = [await signUpStaff(), await signUpStaff()];
    // Widens the race: each has counted on the other long before either commits.
    await sql`
        create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(0.1); return new; end';
        create trigger dawdle before update on users for each row execute function dawdle()`.execute(db);

    const answers = await Promise.all(staff.map((member) => member.send("DELETE", "/me")));
    expect(answers.map(({ body }) => body.code ?? body.deleted).sort()).toEqual(["last_staff", true]);
});
