import { expect } from "vitest";
import * as model from "./booking-model";
import type { Charge, Trip } from "./booking-model";

// When news reaches the server depends on lost callbacks and outages. So the model hears it in the order in which the
// booking's history says that the server did, and judges each consequence, and what should have been heard by now.

/** All that is true outside the server. */
export interface World {
    now: number;
    isDown: boolean;
    charges: Map<string, Charge>;
    /** What the gateway has sent back, by payment. */
    returns: Map<string, { refundId: string | null; amountCents: number }[]>;
}

/** A trip, and the booking as the server last showed it. */
export interface Followed {
    trip: Trip;
    shown: { history: unknown[]; payments: { id: string; status: string }[] };
}

/** What went back without a refund in these books asking for it, and is not recorded yet. */
export function unheardReturns(world: World, trip: Trip, booking, paymentId: string) {
    const isAskedFor = ({ refundId }) => booking.refunds.some(({ id }) => id === refundId);
    const unasked = (world.returns.get(paymentId) ?? []).filter((part) => !isAskedFor(part));
    return model.total(unasked, (part) => part.amountCents) - model.paymentOf(trip, paymentId).reversed;
}

/** Whether an answer that is missing, or a review that is running, could still confirm a lapsed hold. */
function isInDoubt(world: World, { trip, shown }: Followed) {
    const unheard = trip.payments.filter(({ received }) => received === 0).map(({ id }) => world.charges.get(id));
    const mayStillWait = world.now < model.checkingEnd(trip);
    const isAwaited = (charge: Charge) =>
        world.isDown
            ? mayStillWait && shown.payments.find(({ id }) => id === charge.id)?.status !== "failed"
            : (charge.state === "review" && mayStillWait) || (charge.state === "paid" && model.wasInTime(trip, charge));
    return model.couldComplete(trip, unheard.filter(isAwaited));
}

function judge(world: World, followed: Followed, booking, { kind, paymentId, amountCents, by }) {
    const { trip } = followed;
    const payment = model.paymentOf(trip, paymentId);
    if ((kind === "payment" || kind === "surplus_payment") && payment.received === 0) {
        expect(world.charges.get(paymentId).state).toBe("paid");
        model.receive(trip, world.charges.get(paymentId));
    } else if (kind === "reversal") {
        expect(amountCents, "a reversal is what went back unasked").toBe(
            unheardReturns(world, trip, booking, paymentId)
        );
        model.reverse(trip, paymentId, amountCents);
    } else if (kind === "refund_returned") {
        expect(unheardReturns(world, trip, booking, paymentId), "no refund goes out over a reversal").toBe(0);
        expect(amountCents, "only what is owed is refunded").toBeLessThanOrEqual(payment.owed);
        payment.owed -= amountCents;
        payment.refunded += amountCents;
    } else if (kind === "confirmed") {
        expect([trip.status, model.counted(trip)]).toEqual(["pending_payment", model.TOTAL]);
        trip.status = "confirmed";
    } else if (kind === "expired") {
        expect(model.isPending(trip) && world.now >= trip.holdUntil, "only a lapsed hold expires").toBe(true);
        expect(isInDoubt(world, followed), "no hold expires while in doubt").toBe(false);
        model.expire(trip);
    } else if (kind === "completed") {
        expect(model.isOver(trip, world.now), "only a trip that is over completes").toBe(true);
        trip.status = "completed";
    } else if (kind === "cancelled" && by === "system") {
        expect(world.now).toBeGreaterThanOrEqual(trip.postponedUntil ?? Infinity);
        model.close(trip, "cancelled", 100);
    }
}

/** Takes in what the booking's history has gained. The player has already told the model of its own acts. */
export function follow(world: World, followed: Followed, booking) {
    for (const entry of booking.history.slice(followed.shown.history.length)) judge(world, followed, booking, entry);
    followed.shown = booking;
}

export function expectAgreement(world: World, trip: Trip, booking, payoutCents: number) {
    const { status, date, refundCents, holdUntil, postponedUntil } = trip;
    const iso = (instant: number | null) => instant && new Date(instant).toISOString();
    expect({ ...booking, payoutCents }).toMatchObject({
        status,
        date,
        refundCents,
        holdUntil: iso(holdUntil),
        postponedUntil: iso(postponedUntil),
        paidCents: model.counted(trip),
        payoutCents: model.payoutOf(trip),
        shares: model
            .currentShares(trip)
            .map(({ id, cents }) => ({ id, amountCents: cents, paidCents: model.paidOn(trip, id) })),
        payments: trip.payments.map(({ id, counted }) => ({ id, countedCents: counted })),
    });
    expect(model.isPending(trip) && model.counted(trip) === model.TOTAL, "a paid hold is confirmed").toBe(false);

    for (const { id, received, owed, refunded, reversed } of trip.payments) {
        const refunds = booking.refunds.filter(({ paymentId }) => paymentId === id);
        const sumOf = (isDone: boolean) =>
            model.total(refunds, (refund) => ((refund.status === "succeeded") === isDone ? refund.amountCents : 0));
        expect({ done: sumOf(true), owed: sumOf(false) }).toEqual({ done: refunded + reversed, owed });
        if (!world.isDown) expect(owed, "a gateway that is up gets every refund").toBe(0);
        const readsRefunded = booking.payments.find((payment) => payment.id === id).status === "refunded";
        expect(readsRefunded).toBe(received > 0 && refunded + reversed === received);
    }
}

/** After time has passed, nothing may be left waiting but for an answer that is really missing. */
export function expectCaughtUp(world: World, followed: Followed) {
    const { trip } = followed;
    const isLapsed = model.isPending(trip) && world.now >= trip.holdUntil;
    expect(isLapsed && !isInDoubt(world, followed), "a lapsed hold that is not in doubt expires").toBe(false);
    expect(model.isOver(trip, world.now), "a trip that is over completes").toBe(false);
    expect(world.now, "a postponement ends").toBeLessThan(trip.postponedUntil ?? Infinity);
    for (const { id, received } of world.isDown ? [] : trip.payments) {
        const { state, cents } = world.charges.get(id);
        expect(received, "every payment is heard of").toBe(state === "paid" ? cents : 0);
    }
}
