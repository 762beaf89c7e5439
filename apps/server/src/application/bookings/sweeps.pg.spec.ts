import { MINUTE_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, bookAsGroup, pay } from "../../testing/fixtures";
import { expireHolds } from "./sweeps";

const scene = setUpBookingScene();

test("a locked hold is passed over, without holding up the others or spinning the sweep", async () => {
    const locked = await book(scene.renter, scene.boat, TRIP_DATE);
    const other = await book(scene.renter, scene.boat, "2027-03-21");
    await scene.server.db.transaction().execute(async (stranger) => {
        await sql`select from bookings where id = ${locked.id} for update`.execute(stranger);
        await scene.wait(30 * MINUTE_MS);
        expect(await expireHolds(scene.server.context)).toBe(0);
        expect((await scene.reload(other)).status).toBe("expired");
    });
    await scene.wait(0);
    expect((await scene.reload(locked)).status).toBe("expired");
});

test("the database itself refuses to count more than a booking's total or a share's amount", async () => {
    const { db } = scene.server;
    const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
    const paymentId = await pay(scene.renter, booking.shares[0].linkUrl);
    const count = (cents) =>
        sql`
        with part as (update allocations set cents = ${cents} where payment_id = ${paymentId})
        update payments set amount_cents = ${cents}, counted_cents = ${cents} where id = ${paymentId}`.execute(db);
    await expect(count(220_001)).rejects.toThrow("more than its total");
    await expect(count(73_335)).rejects.toThrow("paid beyond its amount");
});
