import { DAY_MS, HOUR_MS, instantOf, MINUTE_MS } from "@boat-rental/core";
import { describe, expect, test, vi } from "vitest";
import { logInAgain, ok } from "../../testing/api-client";
import { TRIP_DATE, setUpBookingScene } from "../../testing/booking-scene";
import { book, bookAsGroup, pay, setClock } from "../../testing/fixtures";

const scene = setUpBookingScene();
const gateway = () => scene.server.context.gateways[0];
const goTo = (hoursBefore) => setClock(scene.renter, instantOf(TRIP_DATE, "09:00") - hoursBefore * HOUR_MS);
const cancel = (booking, body?) => scene.renter.post(`/bookings/${booking.id}/cancel`, body);
const callOff = (person, booking) => person.post(`/bookings/${booking.id}/call-off`, { reason: "weather" });
const move = (booking, date) => scene.renter.post(`/bookings/${booking.id}/change-date`, { date });
const payoutsOf = (booking) =>
    scene.server.db
        .selectFrom("payouts")
        .select(["amountCents", "status"])
        .where("bookingId", "=", booking.id)
        .execute();

async function paidTrip(date = TRIP_DATE) {
    const booking = await book(scene.renter, scene.boat, date);
    await pay(scene.renter, booking.paymentUrl);
    return booking;
}

describe("cancelling", () => {
    test.each([
        [169, 220_000, []],
        [168, 110_000, [{ amountCents: 100_000, status: "due" }]],
        [47, 0, [{ amountCents: 200_000, status: "due" }]],
    ])(
        "%i hours ahead refunds %i cents, and the owner gets their part of the rest",
        async (hours, refundCents, payouts) => {
            const booking = await paidTrip();
            await goTo(hours);
            expect((await scene.renter.get(`/bookings/${booking.id}/cancellation`)).body.refundCents).toBe(refundCents);
            expect((await cancel(booking, { expectedRefundCents: refundCents })).body).toMatchObject({
                status: "cancelled",
                refundCents,
            });
            expect(await payoutsOf(booking)).toEqual(payouts);
            expect((await cancel(booking)).status).toBe(409);
        }
    );

    test("spreads a half refund over the payers in share order, whoever paid first", async () => {
        const { boat } = await scene.server.addBoat({ itinerary: { priceCents: 90_909 } });
        const booking = await bookAsGroup(scene.renter, boat, TRIP_DATE);
        for (const share of [...booking.shares].reverse()) await pay(scene.renter, share.linkUrl);
        await goTo(120);
        const { payers } = await ok(scene.renter.get(`/bookings/${booking.id}/cancellation`));
        expect(payers.map((payer) => [payer.shareId, payer.refundCents])).toEqual(
            booking.shares.map((share, index) => [share.id, [16_667, 16_667, 16_666][index]])
        );

        await cancel(booking);
        await scene.wait(0);
        const after = await scene.reload(booking);
        expect(after.refunds).toMatchObject(
            payers.map(({ paymentId, refundCents }) => ({ paymentId, amountCents: refundCents, status: "succeeded" }))
        );
        expect(after.shares.map((share) => share.status)).toEqual(["paid", "paid", "paid"]);
    });

    test("stops when the refund is no longer what the screen showed", async () => {
        const booking = await paidTrip();
        await goTo(168);
        expect(await cancel(booking, { expectedRefundCents: 220_000 })).toMatchObject({
            status: 409,
            body: { code: "refund_changed", amountCents: 110_000 },
        });
        expect((await scene.reload(booking)).status).toBe("confirmed");
    });

    test("an unconfirmed group gets everything back", async () => {
        await goTo(100);
        const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await pay(scene.renter, booking.shares[0].linkUrl);
        expect((await cancel(booking)).body.refundCents).toBe(73_334);
    });

    test("by the owner refunds everything, and is not open to others", async () => {
        const booking = await paidTrip();
        await goTo(1);
        expect((await callOff(scene.renter, booking)).status).toBe(404);
        await ok(callOff(scene.owner, booking));
        expect(await scene.reload(booking)).toMatchObject({
            refundCents: 220_000,
            cancelledBy: "owner",
            cancelReason: "weather",
        });
    });

    test("by staff voids a completed trip's payout, until that is paid", async () => {
        const [voided, settled] = [await paidTrip(), await paidTrip("2027-03-19")];
        const staff = await scene.server.signUpStaff();
        await goTo(-5.99);
        expect((await cancel(voided)).body.code).toBe("trip_started");
        await goTo(-6);
        expect((await scene.reload(voided)).status).toBe("completed");
        expect(await payoutsOf(voided)).toEqual([{ amountCents: 200_000, status: "due" }]);

        await ok(staff.post(`/staff/payouts/${settled.id}/paid`, { reference: "TED 1" }));
        expect((await callOff(staff, settled)).body.code).toBe("payout_paid");
        await ok(callOff(staff, voided));
        expect(await payoutsOf(voided)).toEqual([{ amountCents: 200_000, status: "void" }]);
        expect((await scene.reload(voided)).refundCents).toBe(220_000);
    });
});

describe("a refund", () => {
    test("whose answer is lost is settled by polling, and made once", async () => {
        const booking = await paidTrip();
        const refund = gateway().refund.bind(gateway());
        vi.spyOn(gateway(), "refund")
            .mockRejectedValueOnce(new Error("down"))
            .mockImplementationOnce((request) => refund(request).then(() => ({ status: "pending" })));
        await cancel(booking);
        await scene.wait(0);
        await scene.wait(MINUTE_MS);
        expect((await scene.reload(booking)).refunds).toMatchObject([{ status: "pending" }]);

        await scene.wait(MINUTE_MS);
        const { payments, refunds } = await scene.reload(booking);
        expect([payments[0].status, refunds[0].status]).toEqual(["refunded", "succeeded"]);
        expect((await gateway().readCharge({ paymentId: payments[0].id })).returns).toMatchObject([
            { amountCents: 220_000 },
        ]);
    });

    test("of a Pix older than 90 days stays owed until staff return it by hand", async () => {
        const booking = await paidTrip("2027-09-01");
        await scene.wait(91 * DAY_MS);
        scene.renter = await logInAgain(scene.server.url, scene.renter);
        await cancel(booking);
        await scene.wait(0);
        const { refunds } = await scene.reload(booking);
        expect(refunds).toMatchObject([{ status: "manual", amountCents: 220_000 }]);

        await ok(
            (await scene.server.signUpStaff()).post(`/staff/refunds/${refunds[0].id}/paid`, { reference: "TED 2" })
        );
        expect((await scene.reload(booking)).payments).toMatchObject([{ status: "refunded" }]);
        await expect(
            ok((await scene.server.signUpStaff()).post(`/staff/refunds/${refunds[0].id}/paid`, { reference: "TED 3" }))
        ).rejects.toThrow("not waiting");
    });
});

describe("changing the date", () => {
    test("keeps the trip confirmed, charges nothing and frees the old date", async () => {
        const booking = await paidTrip();
        await goTo(120);
        const moved = await ok(move(booking, "2027-04-20"));
        expect(moved).toMatchObject({
            status: "confirmed",
            date: "2027-04-20",
            payments: [{ status: "succeeded" }],
            dateChangeRefusal: "date_change_used",
        });
        expect((await scene.renter.get(`/bookings/${booking.id}/cancellation`)).body.percent).toBe(100);

        const rival = await scene.server.signUp();
        expect((await book(rival, scene.boat, TRIP_DATE)).status).toBe("pending_payment");
        await expect(book(rival, scene.boat, "2027-04-20")).rejects.toThrow("date_taken");
    });

    test("is free once: a refusal does not use it up, and a retry does not count twice", async () => {
        const booking = await paidTrip();
        await paidTrip("2027-03-21");
        expect((await move(booking, "2027-03-21")).body.code).toBe("date_taken");
        expect((await move(booking, TRIP_DATE)).body.code).toBe("same_date");
        expect((await move(booking, "2027-03-22")).status).toBe(200);
        expect((await move(booking, "2027-03-22")).status).toBe(200);
        expect(await move(booking, "2027-03-23")).toMatchObject({ status: 409, body: { code: "date_change_used" } });
    });

    test.each([
        ["vessels", { status: "suspended" }, 409],
        ["vessels", { status: "draft" }, 200],
        ["itineraries", { active: false }, 409],
        ["vessels", { status: "pending_review" }, 200],
    ])("with %s set to %o answers %i", async (table, change, status) => {
        const booking = await paidTrip();
        const id = table === "vessels" ? scene.boat.vesselId : scene.boat.itineraryId;
        await scene.server.db.updateTable(table).set(change).where("id", "=", id).execute();
        expect((await move(booking, "2027-04-01")).status).toBe(status);
    });

    test("is refused unpaid, at another price, or 72 hours ahead", async () => {
        const unpaid = await book(scene.renter, scene.boat, "2027-03-25");
        expect((await move(unpaid, "2027-04-01")).body.code).toBe("not_confirmed");

        const booking = await paidTrip();
        await scene.server.db
            .updateTable("itineraries")
            .set({ priceCents: 250_000 })
            .where("id", "=", scene.boat.itineraryId)
            .execute();
        expect((await move(booking, "2027-04-01")).body.code).toBe("date_change_price_differs");
        await goTo(72);
        expect((await move(booking, "2027-04-01")).body.code).toBe("date_change_too_late");
    });
});
