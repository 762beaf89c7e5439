import { expect } from "vitest";
import { ok } from "./api-client";
import { isBookable, ModelBooking, REST, SHARES } from "./booking-model";
import { orderFor, setClock, settle } from "./fixtures";
import { START, type TestServer } from "./test-server";

const pick = (items, index) => items[index % items.length];
const sum = (items) => items.reduce((total, item) => total + item.amountCents, 0);

/** Plays steps against the server and the model side by side, for one renter and one boat. */
export async function startHistory(server: TestServer) {
    let now = START;
    await setClock(server.visitor, now);
    const renter = await server.signUp();
    const { owner, boat } = await server.addBoat({ itinerary: { priceCents: 90_909 } });
    const trips = [];
    const attempts = [];
    const isFree = (date) => !trips.some(({ model }) => model.isLive && model.date === date);

    function mayBook(date, isGroup) {
        const models = trips.map((trip) => trip.model);
        const wastedHold = models.some(
            (model) => model.isGroup && model.date === date && model.status === "expired" && model.paidCents === 0
        );
        const holds = models.filter((model) => model.status === "pending_payment").length;
        return isBookable(date, now, isGroup) && isFree(date) && holds < 3 && !(isGroup && wastedHold);
    }

    async function open({ trip: index, share, method }) {
        const trip = pick(trips, index);
        const link = trip.model.isGroup ? share : REST;
        const url = link === REST ? trip.paymentUrl : trip.shares[link].linkUrl;
        const { status, body } = await server.visitor.post(`${url}/attempts`, { method });
        const amountCents = trip.model.owed(link);
        expect(status).toBe(amountCents > 0 ? 201 : 409);
        if (status !== 201) return undefined;
        if (!attempts.some(({ id }) => id === body.paymentId))
            attempts.push({ id: body.paymentId, model: trip.model, link, amountCents });
        return attempts.find(({ id }) => id === body.paymentId);
    }

    async function finish(attempt, { outcome, callbacks }) {
        await settle(renter, attempt.id, outcome, callbacks);
        if (outcome === "succeeded" && attempt.paidAt === undefined) {
            attempt.paidAt = now;
            attempt.model.receivedCents += attempt.amountCents;
            attempt.model.unheard.push({ link: attempt.link, at: now });
        }
        if (attempt.paidAt !== undefined && callbacks > 0) attempt.model.hear(attempt.link, attempt.paidAt);
    }

    const steps = {
        async book({ date, isGroup }) {
            const { status, body } = await renter.post(
                "/bookings",
                orderFor(boat, date, { paymentMode: isGroup ? "group" : "full" })
            );
            expect(mayBook(date, isGroup) ? [201] : [409, 422]).toContain(status);
            if (status !== 201) return;
            const booking = isGroup
                ? await ok(renter.post(`/bookings/${body.id}/group`, { shares: SHARES.map(() => ({})) }))
                : body;
            trips.push({ ...booking, model: new ModelBooking(date, isGroup, now) });
        },
        open,
        async pay(step) {
            const attempt = await open(step);
            if (attempt) await finish(attempt, step);
        },
        async settleEarlier(step) {
            if (attempts.length > 0) await finish(pick(attempts, step.attempt), step);
        },
        async move({ trip: index, date }) {
            const { id, model } = pick(trips, index);
            const isRetry = model.status === "confirmed" && model.wasMoved && model.date === date;
            const moves = model.canMove(now) && isBookable(date, now) && isFree(date);
            expect(moves || isRetry ? [200] : [409, 422]).toContain(
                (await renter.post(`/bookings/${id}/change-date`, { date })).status
            );
            if (moves) Object.assign(model, { date, wasMoved: true });
        },
        async cancel({ trip: index, byRenter }) {
            const { id, model } = pick(trips, index);
            const answer = byRenter
                ? renter.post(`/bookings/${id}/cancel`)
                : owner.post(`/bookings/${id}/call-off`, { reason: "weather" });
            expect((await answer).status).toBe(model.cancel(byRenter, now) ? 200 : 409);
            await server.jobs.runUntilIdle();
        },
        async wait({ minutes }) {
            // Sessions last 30 days.
            now = Math.min(now + minutes * 60_000, START + 29 * 24 * 3_600_000);
            await setClock(renter, now);
            for (const { model } of trips) model.passTime(now);
        },
    };

    async function expectAgreement() {
        const bookings = await Promise.all(trips.map(({ id }) => ok(renter.get(`/bookings/${id}`))));
        bookings.forEach((booking, index) => {
            const { status, date, paidCents, refundCents, unheard, receivedCents } = trips[index].model;
            expect(booking).toMatchObject({ status, date, paidCents, refundCents });
            const received = sum(
                booking.payments.filter((payment) => ["succeeded", "refunded"].includes(payment.status))
            );
            expect(received).toBe(paidCents - (refundCents ?? 0) + sum(booking.refunds));
            if (unheard.length === 0) expect(received).toBe(receivedCents);
        });
        const liveDates = bookings
            .filter(({ status }) => !["cancelled", "expired"].includes(status))
            .map(({ date }) => date);
        expect(new Set(liveDates).size).toBe(liveDates.length);
        return bookings;
    }

    /** Answers the bookings as they stand afterwards. */
    return async function play(step) {
        if (trips.length > 0 || step.trip === undefined) await steps[step.do](step);
        return expectAgreement();
    };
}
