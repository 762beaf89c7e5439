import { expect } from "vitest";
import { auditBooks } from "../application/payments/audit";
import { ok, type Person } from "./api-client";
import { dumpBooks, emptyBooks, restoreBooks } from "./book-copies";
import * as model from "./booking-model";
import { orderFor, setClock, settle } from "./fixtures";
import { reverse, setGatewayDown } from "./gateway-controls";
import { expectAgreement, expectCaughtUp, follow, unheardReturns, type Followed, type World } from "./history-referee";
import { START, type TestServer } from "./test-server";

/** Sessions last 30 days. */
const LAST_INSTANT = START + 29 * 24 * 3_600_000;
const REFUSED = [409, 422];

const pick = (items, index) => items[index % items.length];

/** One renter, one boat and its owner, and a member of staff. */
export async function castHistories(server: TestServer) {
    const { owner, boat } = await server.addBoat({ itinerary: { priceCents: model.PRICE } });
    return { owner, boat, renter: (await server.signUp()) as Person, staff: await server.signUpStaff() };
}

/** Plays steps against the server and the model side by side, from empty books. `met` collects what came up. */
export async function startHistory(server: TestServer, { renter, owner, staff, boat }, met: Set<string>) {
    await emptyBooks(server.db);
    await setClock(renter, START);
    await setGatewayDown(renter, false);
    const [gateway] = server.context.gateways;
    const world: World = { now: START, isDown: false, charges: new Map(), returns: new Map() };
    const ownersPaid = new Set<string>();
    let books = { followed: [] as Followed[], blocks: [] as string[], dumpedIds: [] as string[] };
    let dump: typeof books | undefined;

    const trips = () => books.followed.map(({ trip }) => trip);
    const isFree = (date) =>
        !books.blocks.includes(date) && !trips().some((trip) => model.holdsDate(trip) && trip.date === date);
    const attempts = () =>
        books.followed.flatMap((followed) =>
            followed.trip.payments.map(({ id }) => ({ ...followed, charge: world.charges.get(id) }))
        );
    const heldAtGateway = ({ id, state, cents }: model.Charge) =>
        state === "paid" ? cents - model.total(world.returns.get(id) ?? [], (part) => part.amountCents) : 0;

    /** Most steps would be refused on most trips, so three in four go to a trip that fits them. */
    function choose(index: number, fits: (trip: model.Trip) => boolean): Followed {
        const fitting = books.followed.filter(({ trip }) => fits(trip));
        return pick(index % 4 > 0 && fitting.length > 0 ? fitting : books.followed, Math.floor(index / 4));
    }
    const isConfirmed = (trip: model.Trip) => trip.status === "confirmed";

    /** Lets the jobs finish, and holds each booking against the model. */
    async function compare() {
        await server.jobs.runUntilIdle();
        const { db } = server;
        const [returns, payouts, ...bookings] = await Promise.all([
            db.selectFrom("sandboxRefunds").selectAll().execute(),
            db.selectFrom("payouts").selectAll().where("status", "!=", "void").execute(),
            ...trips().map(({ id }) => ok(renter.get(`/bookings/${id}`))),
        ]);
        for (const id of world.charges.keys())
            world.returns.set(
                id,
                returns.filter(({ paymentId }) => paymentId === id)
            );
        books.followed.forEach((followed, index) => {
            const booking = bookings[index];
            follow(world, followed, booking);
            const payout = payouts.find(({ bookingId }) => bookingId === booking.id);
            expectAgreement(world, followed.trip, booking, payout?.amountCents ?? 0);
            for (const { kind } of booking.history) met.add(kind);
            if (booking.standing.stage === "checking")
                met.add(world.isDown ? "checking in an outage" : "checking a review");
        });
        const heldDates = trips()
            .filter(model.holdsDate)
            .map(({ date }) => date);
        expect(new Set(heldDates).size, "no date is sold twice").toBe(heldDates.length);
    }

    async function catchUp() {
        await setClock(renter, world.now);
        await compare();
        for (const followed of books.followed) expectCaughtUp(world, followed);
    }

    function expectReturnsHeard({ trip, shown }: Followed) {
        for (const { id } of world.isDown ? [] : trip.payments) expect(unheardReturns(world, trip, shown, id)).toBe(0);
    }

    /** `shares` picks none for the renter's own link, one for a share's link, and several for the group's. */
    async function open({ trip: index, shares, method }) {
        const { trip, shown } = choose(index, model.isPending);
        const links = [...shown.shares, ...shown.removedShares];
        const chosen = trip.shares.filter((_share, place) => shares.some((at) => at % trip.shares.length === place));
        const shareIds = chosen.map(({ id }) => id);
        // Whoever picked a share that has since been removed is asked to pick again.
        const cents = chosen.some((share) => share.cents === 0) ? 0 : model.askedFor(trip, shareIds, world.now);
        const url =
            shareIds.length > 1
                ? shown.groupUrl
                : (links.find(({ id }) => id === shareIds[0])?.linkUrl ?? shown.paymentUrl);
        // An attempt that the gateway never got cannot be paid, so there is nothing to follow.
        if (world.isDown && cents > 0) return undefined;
        const { status, body } = await server.visitor.post(`${url}/attempts`, {
            method,
            ...(shareIds.length > 1 && { shareIds }),
        });
        expect(status).toBe(cents > 0 ? 201 : 409);
        if (status !== 201) return undefined;
        if (!model.paymentOf(trip, body.paymentId)) {
            const unpaid = shareIds.filter((id) => model.askedFor(trip, [id], world.now) > 0);
            world.charges.set(body.paymentId, { id: body.paymentId, cents, shareIds: unpaid, state: "unpaid" });
            model.addAttempt(trip, world.charges.get(body.paymentId));
            if (unpaid.length > 1) met.add("one attempt for several shares");
        }
        return { trip, charge: world.charges.get(body.paymentId) };
    }

    async function finish({ trip, charge }, { outcome, callbacks }) {
        if (outcome === "pending" && !gateway.isPayable(await gateway.findCharge("paymentId", charge.id))) return;
        await settle(renter, charge.id, outcome, callbacks);
        if (charge.state !== "paid") {
            if (outcome === "pending") Object.assign(charge, { state: "review", reviewFrom: world.now });
            if (outcome === "failed") Object.assign(charge, { state: "unpaid", reviewFrom: undefined });
            if (outcome === "succeeded") Object.assign(charge, { state: "paid", paidAt: world.now });
        }
        if (callbacks === 0 || world.isDown || charge.state !== "paid") return;
        await compare();
        expect(model.paymentOf(trip, charge.id).received, "a callback is acted on").toBe(charge.cents);
    }

    /** After weather the boat stays in port. */
    async function stopTrip(
        { trip }: Followed,
        action: string,
        isAllowed: (trip: model.Trip) => boolean,
        reason: string
    ) {
        const heldDate = model.holdsDate(trip);
        const stops = isAllowed(trip);
        expect((await owner.post(`/bookings/${trip.id}/${action}`, { reason })).status).toBe(stops ? 200 : 409);
        if (stops && heldDate && reason === "weather") books.blocks.push(trip.date);
    }

    const steps = {
        async book({ date, isGroup }) {
            const holdUntil = isFree(date) ? model.deadlineFor(trips(), date, isGroup, world.now) : null;
            const order = orderFor(boat, date, { partySize: 8, paymentMode: isGroup ? "group" : "full" });
            const { status, body } = await renter.post("/bookings", order);
            expect(holdUntil ? [201] : REFUSED, body.code).toContain(status);
            if (!holdUntil) return;
            const trip = model.newTrip({ id: body.id, date, isGroup, holdUntil });
            books.followed.push({ trip, shown: body });
            if (!isGroup) return;
            const { shares } = await ok(renter.post(`/bookings/${body.id}/group`, { shares: [{}, {}, {}] }));
            model.split(
                trip,
                shares.map(({ id }) => id)
            );
        },
        open,
        async pay(step) {
            const attempt = await open(step);
            if (attempt) await finish(attempt, step);
        },
        async settleEarlier(step) {
            const unsettled = attempts().filter(({ charge }) => charge.state !== "paid" || step.attempt % 4 === 0);
            if (unsettled.length > 0) await finish(pick(unsettled, step.attempt), step);
        },
        async reverse({ attempt, percent, callbacks }) {
            const charges = attempts()
                .map(({ charge }) => charge)
                .filter(heldAtGateway);
            if (charges.length === 0) return;
            const charge = pick(charges, attempt);
            await reverse(renter, charge.id, {
                amountCents: Math.ceil((heldAtGateway(charge) * percent) / 100),
                callbacks,
            });
            if (callbacks === 0 || world.isDown) return;
            await compare();
            const { trip, shown } = attempts().find((other) => other.charge === charge);
            expect(unheardReturns(world, trip, shown, charge.id), "a callback is acted on").toBe(0);
        },
        async changeGroup({ trip: index, leaving, joining }) {
            const { trip } = choose(index, (candidate) => model.mayResplit(candidate, world.now));
            const current = model.currentShares(trip).map(({ id }) => ({ id }));
            const staying = current.filter((_share, place) => !leaving.includes(place));
            const shares = [...staying, ...Array.from({ length: joining }, () => ({}))];
            if (shares.length < 2 || shares.length > 8 || (joining === 0 && staying.length === current.length)) return;
            const { status, body } = await renter.send("PUT", `/bookings/${trip.id}/group`, { shares });
            expect(model.mayResplit(trip, world.now) ? [200] : REFUSED).toContain(status);
            if (status !== 200) return;
            expect(body.shares.slice(0, staying.length)).toMatchObject(staying);
            model.split(
                trip,
                body.shares.map(({ id }) => id)
            );
        },
        async move({ trip: index, date }) {
            const { trip, shown } = choose(index, isConfirmed);
            const hasMoved = shown.history.some(({ kind }) => kind === "date_changed" || kind === "rescheduled");
            const isRetry = isConfirmed(trip) && model.holdsDate(trip) && hasMoved && trip.date === date;
            const moves = isFree(date) && model.move(trip, date, world.now);
            expect(moves || isRetry ? [200] : REFUSED).toContain(
                (await renter.post(`/bookings/${trip.id}/change-date`, { date })).status
            );
        },
        async cancel({ trip: index }) {
            const { trip } = choose(index, isConfirmed);
            expect((await renter.post(`/bookings/${trip.id}/cancel`)).status).toBe(
                model.cancel(trip, true, world.now) ? 200 : 409
            );
        },
        callOff: ({ trip: index, reason }) =>
            stopTrip(choose(index, isConfirmed), "call-off", (trip) => model.cancel(trip, false, world.now), reason),
        postpone: ({ trip: index }) =>
            stopTrip(choose(index, isConfirmed), "postpone", (trip) => model.postpone(trip, world.now), "weather"),
        async payOwner({ trip: index }) {
            const followed = choose(index, (trip) => trip.paidOut === null && model.payoutOf(trip) > 0);
            const { trip } = followed;
            const record = () => staff.post(`/staff/payouts/${trip.id}/paid`, { reference: "TED 1" });
            let answer = await record();
            const wasHeld = answer.body.code === "check_statement";
            if (wasHeld) {
                expect(books.dumpedIds, "only a restore holds a payout").toContain(trip.id);
                await ok(staff.post(`/staff/bookings/${trip.id}/statement-checked`));
                answer = await record();
            }
            await compare();
            expectReturnsHeard(followed);
            expect(answer.status).toBe(trip.paidOut === null && model.payoutOf(trip) > 0 ? 200 : 409);
            if (answer.status !== 200) return;
            if (ownersPaid.has(trip.id)) met.add("a paid payout that fell due again");
            expect(ownersPaid.has(trip.id) && !wasHeld, "no owner is paid twice unawares").toBe(false);
            trip.paidOut = model.payoutOf(trip);
            ownersPaid.add(trip.id);
        },
        wait({ minutes }) {
            world.now = Math.min(world.now + minutes * 60_000, LAST_INSTANT);
            return catchUp();
        },
        /** To some minutes after a hold's deadline. */
        reachDeadline({ trip: index, minutes }) {
            world.now = Math.max(world.now, choose(index, model.isPending).trip.holdUntil);
            return steps.wait({ minutes });
        },
        async gateway({ down }) {
            await setGatewayDown(renter, (world.isDown = down));
            if (!down) await catchUp();
        },
        async dump() {
            await dumpBooks(server.db);
            dump = structuredClone({ ...books, dumpedIds: trips().map(({ id }) => id) });
        },
        async restore() {
            if (!dump) return;
            await restoreBooks(server.db);
            books = structuredClone(dump);
            await catchUp();
            books.followed.forEach(expectReturnsHeard);
        },
    };

    /** Once all news is in, the audit finds only the money whose attempts a restore lost. */
    async function end() {
        await steps.gateway({ down: false });
        await steps.wait({ minutes: Infinity });
        for (const attempt of attempts()) await finish(attempt, { outcome: "failed", callbacks: 1 });
        await compare();
        const lost = [...world.charges.values()].filter(
            (charge) => heldAtGateway(charge) && !attempts().some((known) => known.charge === charge)
        );
        if (lost.length > 0) met.add("a payment that a restore lost");
        const { differences, unread, stuckRefunds } = await auditBooks(server.context);
        const named = differences.map(({ problem }) => lost.find(({ id }) => problem.includes(id))?.id ?? problem);
        expect([new Set(named), unread, stuckRefunds]).toEqual([new Set(lost.map(({ id }) => id)), [], []]);
    }

    async function play(step) {
        if (books.followed.length > 0 || step.trip === undefined) await steps[step.do](step);
        await compare();
    }
    return { play, end };
}
