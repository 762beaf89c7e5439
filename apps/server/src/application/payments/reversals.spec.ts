import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, instantOf } from "@boat-rental/core";
import { describe, expect, test, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, bookAsGroup, openAttempt, pay, setClock, settle } from "../../testing/fixtures";
import { mailTo, reverse, setGatewayDown } from "../../testing/gateway-controls";
import { holdForStatement, confirmStatement } from "../bookings/money-due";
import { withId } from "../bookings/filters";
import { loadBooking } from "../bookings/record";
import { inTransaction } from "../transaction";

const scene = setUpBookingScene();
const gateway = () => scene.server.context.gateways[0];
const goTo = (hoursBefore) => setClock(scene.renter, instantOf(TRIP_DATE, "09:00") - hoursBefore * HOUR_MS);
const recordOf = (booking) => loadBooking(scene.server.db, withId(booking.id));
const refundsOf = async (booking) => (await recordOf(booking)).refunds.map((r) => [r.cause, r.amountCents, r.status]);

async function paidTrip() {
    const booking = await book(scene.renter, scene.boat, TRIP_DATE);
    return { ...booking, paymentId: await pay(scene.renter, booking.paymentUrl) };
}

async function cancel(booking) {
    const cancelled = await ok(scene.renter.post(`/bookings/${booking.id}/cancel`));
    await scene.wait(0);
    return cancelled;
}

/** A refund that we asked for, and whose record a restore then took away. */
function refundAndForget({ paymentId }, amountCents) {
    return gateway().refund({ charge: { paymentId }, refundId: randomUUID(), amountCents });
}

describe("money that the gateway returns by itself", () => {
    test("opens a pending group's share again, for what went back", async () => {
        const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await reverse(scene.renter, await pay(scene.renter, booking.shares[1].linkUrl), {
            amountCents: 333,
            callbacks: 3,
        });
        expect((await scene.reload(booking)).shares[1]).toMatchObject({
            status: "open",
            paidCents: 73_000,
            owedCents: 333,
        });

        for (const share of booking.shares) await pay(scene.renter, share.linkUrl);
        expect((await scene.reload(booking)).status).toBe("confirmed");
        expect(await refundsOf(booking)).toEqual([["reversal", 333, "succeeded"]]);
    });

    test("confirms nothing when it is gone before the payment is heard of", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        const pix = await openAttempt(scene.renter, booking.paymentUrl);
        await settle(scene.renter, pix, "succeeded", 0);
        await reverse(scene.renter, pix);
        expect(await scene.reload(booking)).toMatchObject({ status: "pending_payment", paidCents: 0 });
    });

    test("leaves a confirmed trip standing, tells the owner and staff, and lowers the payout", async () => {
        const staff = await scene.server.signUpStaff();
        const booking = await paidTrip();
        await reverse(scene.renter, booking.paymentId, { amountCents: 110_000 });
        expect((await scene.reload(booking)).status).toBe("confirmed");
        for (const { user } of [scene.owner, staff]) {
            const subjects = (await mailTo(scene.renter, user.email)).map((letter) => letter.subject);
            expect(subjects).toContain(`O banco devolveu R$\u00a01.100,00 da reserva ${booking.code}`);
        }

        await goTo(-6);
        expect((await recordOf(booking)).payout).toMatchObject({ status: "due", amountCents: 100_000 });
        await reverse(scene.renter, booking.paymentId);
        expect(await recordOf(booking)).toMatchObject({
            payout: { status: "void" },
            payments: [{ status: "refunded" }],
        });
    });

    test("is found at the trip's end, and again before the payout is marked, when its callback was lost", async () => {
        const staff = await scene.server.signUpStaff();
        const booking = await paidTrip();
        await reverse(scene.renter, booking.paymentId, { amountCents: 110_000, callbacks: 0 });
        await goTo(-6);
        expect((await recordOf(booking)).payout.amountCents).toBe(100_000);

        await reverse(scene.renter, booking.paymentId, { callbacks: 0 });
        expect((await staff.post(`/staff/payouts/${booking.id}/paid`, { reference: "E1" })).body.code).toBe("not_due");
    });

    test("counts toward a later cancellation", async () => {
        const booking = await paidTrip();
        await reverse(scene.renter, booking.paymentId, { amountCents: 20_000 });
        await goTo(100);
        expect(await ok(scene.renter.get(`/bookings/${booking.id}/cancellation`))).toMatchObject({
            refundCents: 110_000,
            alreadyReturnedCents: 20_000,
        });
        await cancel(booking);
        expect(await refundsOf(booking)).toEqual([
            ["reversal", 20_000, "succeeded"],
            ["cancellation", 90_000, "succeeded"],
        ]);
        expect((await recordOf(booking)).payout.amountCents).toBe(100_000);
    });
});

describe("nothing is returned twice", () => {
    test.each([
        [100, 110_000],
        [200, 220_000],
    ])("when a restore lost the refund of a cancellation %i hours ahead", async (hours, cents) => {
        const booking = await paidTrip();
        await goTo(hours);
        await refundAndForget(booking, cents);
        await cancel(booking);
        expect(await refundsOf(booking)).toEqual([["reversal", cents, "succeeded"]]);
    });

    test("when a chargeback comes while our own refund keeps failing", async () => {
        const booking = await paidTrip();
        await goTo(100);
        const failing = vi.spyOn(gateway(), "refund").mockRejectedValue(new Error("503 from the bank"));
        await cancel(booking);
        expect((await recordOf(booking)).refunds).toMatchObject([{ status: "pending", lastWord: "503 from the bank" }]);

        await reverse(scene.renter, booking.paymentId, { amountCents: 100_000 });
        failing.mockRestore();
        await scene.wait(HOUR_MS);
        expect(await refundsOf(booking)).toEqual([
            ["cancellation", 10_000, "succeeded"],
            ["reversal", 100_000, "succeeded"],
        ]);
    });

    test("while a return of the gateway's own is still under way", async () => {
        const booking = await paidTrip();
        const charge = await gateway().readCharge(booking);
        const underWay = { providerRef: "x", refundId: null, amountCents: 220_000, status: "pending" };
        const reading = vi.spyOn(gateway(), "readCharge").mockResolvedValue({ ...charge, returns: [underWay] });
        await cancel(booking);
        expect(await refundsOf(booking)).toEqual([["cancellation", 220_000, "pending"]]);

        // It failed, so ours goes after all.
        reading.mockRestore();
        await scene.wait(HOUR_MS);
        expect(await refundsOf(booking)).toEqual([["cancellation", 220_000, "succeeded"]]);
    });

    test("when the bank returns a payment that staff were to refund by hand", async () => {
        const booking = await book(scene.renter, scene.boat, "2027-12-01");
        const paymentId = await pay(scene.renter, booking.paymentUrl);
        await ok(scene.owner.post(`/bookings/${booking.id}/call-off`, { reason: "no_show" }));
        await scene.wait(91 * DAY_MS);
        const [refund] = (await recordOf(booking)).refunds;
        expect(refund).toMatchObject({ status: "manual", lastWord: expect.stringContaining("90 days") });

        await reverse(scene.server.visitor, paymentId, { callbacks: 0 });
        const staff = await scene.server.signUpStaff();
        expect((await staff.post(`/staff/refunds/${refund.id}/paid`, { reference: "E1" })).body.code).toBe("not_due");
        expect(await refundsOf(booking)).toEqual([["reversal", 220_000, "succeeded"]]);
    });
});

test("a second transfer to a paid Pix code is returned", async () => {
    const booking = await paidTrip();
    await scene.server.db
        .updateTable("sandboxCharges")
        .set({ amountCents: 440_000 })
        .where("paymentId", "=", booking.paymentId)
        .execute();
    await settle(scene.renter, booking.paymentId);
    expect(await scene.reload(booking)).toMatchObject({
        paidCents: 220_000,
        refunds: [{ cause: "surplus", amountCents: 220_000, status: "succeeded" }],
    });
});

test("a held payout waits for the statement, even while the gateway is down, and each step names who took it", async () => {
    const { context } = scene.server;
    const staff = await scene.server.signUpStaff();
    const booking = await paidTrip();
    await inTransaction(context, (work) => holdForStatement(work, [booking.id]));
    await goTo(-6);
    await setGatewayDown(staff, true);
    const markPaid = () => staff.post(`/staff/payouts/${booking.id}/paid`, { reference: "E1" });
    expect((await markPaid()).body.code).toBe("check_statement");

    await confirmStatement(context, { userId: staff.user.id }, booking.id);
    await ok(markPaid());
    await setGatewayDown(staff, false);
    expect((await recordOf(booking)).history.map(({ kind, actorRole, actorId }) => [kind, actorRole, actorId])).toEqual(
        [
            ["payment", "payer", null],
            ["confirmed", "system", null],
            ["completed", "system", null],
            ["statement_checked", "staff", staff.user.id],
            ["payout_paid", "staff", staff.user.id],
        ]
    );
    expect((await scene.reload(booking)).history.at(-1).kind).toBe("completed");
});
