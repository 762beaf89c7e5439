import { DAY_MS, HOUR_MS } from "@boat-rental/core";
import { describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { addVessel, book, orderFor, pay, setClock } from "../../testing/fixtures";
import { approve, submitVessel } from "../../testing/fleet-fixtures";
import { mailTo, reverse } from "../../testing/gateway-controls";

const scene = setUpBookingScene();

const STARTS_AT = Date.parse(`${TRIP_DATE}T09:00:00-03:00`);
const ENDS_AT = STARTS_AT + 6 * HOUR_MS;

const at = (instant) => setClock(scene.server.visitor, instant);
const listed = async (when = "upcoming", reader = scene.owner, { vesselId } = scene.boat) =>
    (await ok(reader.get(`/vessels/${vesselId}/bookings?when=${when}`))).items;

async function paidTrip(renter = scene.renter, boat = scene.boat) {
    const booking = await book(renter, boat, TRIP_DATE);
    return { ...booking, paymentId: await pay(renter, booking.paymentUrl) };
}

describe("an owner's bookings", () => {
    test("say where each trip stands, and give the renter's phone only around a confirmed one", async () => {
        const { phone } = scene.renter.user;
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        expect(await listed()).toMatchObject([{ stage: "collecting", renterPhone: null, canPostpone: false }]);
        await pay(scene.renter, booking.paymentUrl);
        expect(await listed("upcoming", await scene.server.signUpStaff())).toMatchObject([{ renterPhone: null }]);

        await at(STARTS_AT);
        expect(await listed()).toMatchObject([{ stage: "under_way", renterPhone: phone, canCallOff: false }]);
        expect(await listed("past")).toEqual([]);
        await at(ENDS_AT + DAY_MS - 1);
        expect(await listed("past")).toMatchObject([{ stage: "completed", renterPhone: phone }]);
        await at(ENDS_AT + DAY_MS);
        expect(await listed("past")).toMatchObject([{ renterPhone: null }]);
    });

    test("keep a postponed trip among the upcoming after its old date", async () => {
        const { id } = await paidTrip();
        await at(STARTS_AT - DAY_MS);
        await ok(scene.owner.post(`/bookings/${id}/postpone`, { reason: "weather" }));
        await at(ENDS_AT + DAY_MS);
        expect(await listed()).toMatchObject([{ stage: "postponed", canCallOff: true, canPostpone: false }]);
    });

    test("offer staff nothing on their own booking, and only an owner's powers on their own boat", async () => {
        const staff = await scene.server.signUpStaff();
        const ownBoat = await addVessel(scene.server.db, staff.user.id);
        await paidTrip(staff);
        await paidTrip(scene.renter, ownBoat);
        expect(await listed("upcoming", staff)).toMatchObject([{ canCallOff: false, canPostpone: false }]);
        await at(ENDS_AT);
        expect(await listed("past", staff, ownBoat)).toMatchObject([{ canCallOff: false }]);
    });
});

test.each(["call-off", "postpone"])("%s for weather leaves a block, which the owner can lift", async (action) => {
    const { owner, boat } = scene;
    await ok(owner.post(`/bookings/${(await paidTrip()).id}/${action}`, { reason: "weather" }));
    expect(await ok(owner.get(`/vessels/${boat.vesselId}/calendar`))).toMatchObject({
        blocked: [TRIP_DATE],
        booked: [],
    });
    const rival = await scene.server.signUp();
    expect((await rival.post("/bookings", orderFor(boat, TRIP_DATE))).status).toBe(409);
    await ok(owner.send("DELETE", `/vessels/${boat.vesselId}/blocks/${TRIP_DATE}`));
    expect((await rival.post("/bookings", orderFor(boat, TRIP_DATE))).status).toBe(201);
});

test.each([
    ["suspend", {}, ["reinstate", "review"]],
    ["review", { decision: "reject" }, ["review"]],
])(
    "after %s %j a confirmed renter is told, and may leave at 100%% until the next approval",
    async (action, body, mends) => {
        const { owner, renter, server } = scene;
        const staff = await server.signUpStaff();
        const { vessel, boat, form } = await submitVessel(owner);
        await approve(staff, vessel.id);
        const { id } = await paidTrip(renter, boat);
        await at(STARTS_AT - 5 * DAY_MS);
        const percent = async () => (await ok(renter.get(`/bookings/${id}/cancellation`))).percent;
        const save = (capacity) => ok(owner.send("PUT", `/vessels/${vessel.id}`, { ...form, capacity }));
        await save(10);
        expect(await percent()).toBe(50);

        const earlierLetters = (await mailTo(renter, renter.user.email)).length;
        await ok(staff.post(`/vessels/${vessel.id}/${action}`, { ...body, reason: "Seguro vencido" }));
        expect(await mailTo(renter, renter.user.email)).toHaveLength(earlierLetters + 1);
        await save(9);
        expect(await percent()).toBe(100);
        for (const mend of mends) await ok(staff.post(`/vessels/${vessel.id}/${mend}`, { decision: "approve" }));
        expect(await percent()).toBe(50);
    }
);

describe("a payout", () => {
    const payouts = async () => (await ok(scene.owner.get("/me/payouts"))).items;
    const lastLetter = async () =>
        (await mailTo(scene.owner, scene.owner.user.email))
            .findLast(({ subject }) => subject.startsWith("Repasse"))
            .text.replaceAll("\u00a0", " ");

    test("for a trip is announced when it falls due and when it is paid", async () => {
        const { id } = await paidTrip();
        await at(ENDS_AT);
        expect(await payouts()).toMatchObject([{ origin: "trip", amountCents: 200_000, itineraryTitle: "Ilhas" }]);
        expect(await lastLetter()).toMatch(
            /R\$ 2\.000,00 a receber.*Passeio concluído: Ilhas.*Ainda não temos a sua conta/s
        );

        const staff = await scene.server.signUpStaff();
        await ok(staff.post(`/staff/payouts/${id}/paid`, { reference: "E123" }));
        expect(await lastLetter()).toMatch(/Transferimos R\$ 2\.000,00.*E123/);
    });

    test("for a cancellation says what the renter got back", async () => {
        const { id } = await paidTrip();
        await at(STARTS_AT - 5 * DAY_MS);
        await ok(scene.renter.post(`/bookings/${id}/cancel`, {}));
        expect(await payouts()).toMatchObject([{ origin: "cancellation", amountCents: 100_000, refundCents: 110_000 }]);
        expect(await lastLetter()).toContain("recebeu de volta R$ 1.100,00 de R$ 2.200,00");
    });

    test("that the bank cut down, or that staff voided, says so", async () => {
        const { id, paymentId } = await paidTrip();
        await reverse(scene.renter, paymentId, { amountCents: 55_000 });
        await at(ENDS_AT);
        expect(await payouts()).toMatchObject([{ amountCents: 150_000, reversedCents: 55_000 }]);
        expect(await lastLetter()).toContain("O banco devolveu R$ 550,00");

        await ok((await scene.server.signUpStaff()).post(`/bookings/${id}/call-off`, { reason: "no_show" }));
        expect(await payouts()).toMatchObject([{ status: "void", origin: "returned" }]);
        expect(await lastLetter()).toContain("não será feito");
    });
});
