import { DAY_MS, HOUR_MS, instantOf } from "@boat-rental/core";
import { describe, expect, test } from "vitest";
import { logInAgain, ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { addVessel, book, bookAsGroup, orderFor, pay, setClock } from "../../testing/fixtures";
import { mailTo } from "../../testing/gateway-controls";

const scene = setUpBookingScene();
const goTo = (hoursBefore) => setClock(scene.renter, instantOf(TRIP_DATE, "09:00") - hoursBefore * HOUR_MS);
const act = (person, booking, action, body?) => person.post(`/bookings/${booking.id}/${action}`, body);
const move = (booking, date) => act(scene.renter, booking, "change-date", { date });
const calendar = (boat = scene.boat, owner = scene.owner) => ok(owner.get(`/vessels/${boat.vesselId}/calendar`));

async function paidTrip(renter = scene.renter, boat = scene.boat) {
    const booking = await book(renter, boat, TRIP_DATE);
    await pay(renter, booking.paymentUrl);
    return booking;
}

describe("calling a trip off", () => {
    test.each([
        ["weather", [TRIP_DATE]],
        ["breakdown", [TRIP_DATE]],
        ["no_show", []],
    ])("for %s leaves these dates blocked: %j", async (reason, blocked) => {
        await ok(act(scene.owner, await paidTrip(), "call-off", { reason }));
        expect(await calendar()).toMatchObject({ blocked, booked: [] });
    });

    test("takes only a true reason, and tells the renter the note", async () => {
        const booking = await paidTrip();
        const callOff = (body) => act(scene.owner, booking, "call-off", body);
        expect((await callOff({ reason: "other", note: " " })).body.fields).toEqual({ note: "required" });
        expect((await callOff({ reason: "vessel_suspended" })).body.code).toBe("vessel_not_suspended");

        await ok(callOff({ reason: "other", note: "A marina fechou." }));
        const cancelled = await scene.reload(booking);
        expect(cancelled).toMatchObject({
            cancelReason: "other",
            cancelNote: "A marina fechou.",
            refundCents: 220_000,
        });
        expect(cancelled.history.at(-1)).toMatchObject({ kind: "cancelled", by: "owner" });
    });

    test.each(["call-off", "postpone"])("by %s stops when the renter has just moved the trip", async (action) => {
        const booking = await paidTrip();
        await ok(move(booking, "2027-03-22"));
        const answer = await act(scene.owner, booking, action, { reason: "weather", expectedDate: TRIP_DATE });
        expect(answer).toMatchObject({ status: 409, body: { code: "trip_moved" } });
    });

    test("is not open to staff on their own booking, and on their own boat they are just its owner", async () => {
        const staff = await scene.server.signUpStaff();
        const rented = await paidTrip(staff);
        const hosted = await paidTrip(scene.renter, await addVessel(scene.server.db, staff.user.id));
        expect((await act(staff, rented, "postpone", { reason: "weather" })).status).toBe(403);

        await goTo(-6);
        expect(await act(staff, rented, "call-off", { reason: "no_show" })).toMatchObject({
            status: 403,
            body: { code: "own_booking" },
        });
        expect((await act(staff, hosted, "call-off", { reason: "no_show" })).body.code).toBe("booking_closed");
        for (const { id } of [rented, hosted])
            expect((await staff.post(`/staff/payouts/${id}/paid`, { reference: "E1" })).status).toBe(403);
    });
});

describe("a postponed trip", () => {
    async function postponed(boat = scene.boat, owner = scene.owner) {
        const booking = await paidTrip(scene.renter, boat);
        await goTo(2);
        await ok(act(owner, booking, "postpone", { reason: "weather" }));
        return booking;
    }

    test("stays confirmed, blocks its old date and does not complete", async () => {
        const booking = await postponed();
        expect(await calendar()).toMatchObject({ blocked: [TRIP_DATE], booked: [] });
        expect((await act(scene.owner, booking, "postpone", { reason: "weather" })).body.code).toBe(
            "already_postponed"
        );
        await goTo(-48);
        expect(await scene.reload(booking)).toMatchObject({
            status: "confirmed",
            postponedUntil: new Date(instantOf("2027-04-03", "07:00")).toISOString(),
            standing: { stage: "postponed", refundPercent: 100, can: { changeDate: true, cancel: true } },
        });
        expect(await ok(act(scene.renter, booking, "cancel"))).toMatchObject({
            refundCents: 220_000,
            postponedUntil: null,
        });
    });

    test("takes any free date that is no dearer, and keeps its free change", async () => {
        const seasons = JSON.stringify([{ from: "2027-03-26", to: "2027-03-28", priceCents: 400_000 }]);
        const { boat, owner } = await scene.server.addBoat({ itinerary: { weekendPriceCents: 260_000, seasons } });
        const booking = await postponed(boat, owner);
        expect((await move(booking, "2027-03-27")).body).toMatchObject({
            code: "date_change_price_differs",
            amountCents: 440_000,
        });
        expect((await move(booking, TRIP_DATE)).body.code).toBe("date_taken");

        const moved = await ok(move(booking, "2027-03-30"));
        expect(moved).toMatchObject({
            date: "2027-03-30",
            totalCents: 286_000,
            postponedUntil: null,
            dateChangeRefusal: null,
        });
        expect(await ok(move(booking, "2027-03-30"))).toEqual(moved);
        expect(await calendar(boat, owner)).toMatchObject({ blocked: [TRIP_DATE], booked: ["2027-03-30"] });

        // The free change needs the price that was paid: a weekend's.
        expect((await move(booking, "2027-03-31")).body.code).toBe("date_change_price_differs");
        await ok(move(booking, "2027-04-03"));
    });

    test("is cancelled with everything back after 14 days", async () => {
        const booking = await postponed();
        await scene.wait(14 * DAY_MS - 1);
        scene.renter = await logInAgain(scene.server.url, scene.renter);
        expect((await scene.reload(booking)).status).toBe("confirmed");
        await scene.wait(1);
        expect(await scene.reload(booking)).toMatchObject({
            status: "cancelled",
            cancelledBy: "owner",
            cancelReason: "weather",
            standing: { returnedCents: 220_000 },
        });
    });

    test("has to be a confirmed one", async () => {
        const hold = await book(scene.renter, scene.boat, TRIP_DATE);
        expect((await act(scene.owner, hold, "postpone", { reason: "weather" })).body.code).toBe("not_confirmed");
    });
});

test("suspending a boat ends its holds, and its confirmed renters are told and may leave at 100% until it is back", async () => {
    const staff = await scene.server.signUpStaff();
    const booking = await paidTrip();
    await goTo(100);
    const hold = await bookAsGroup(scene.renter, scene.boat, "2027-03-28");
    await pay(scene.renter, hold.shares[1].linkUrl);
    const terms = () => ok(scene.renter.get(`/bookings/${booking.id}/cancellation`));

    await ok(staff.post(`/vessels/${scene.boat.vesselId}/suspend`, { reason: "Seguro vencido" }));
    expect(await scene.reload(hold)).toMatchObject({ cancelReason: "vessel_suspended", refundCents: 73_333 });
    expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", vesselWithdrawn: true });
    expect(await terms()).toMatchObject({ percent: 100, basis: "withdrawn" });
    expect(
        (await mailTo(staff, scene.renter.user.email)).some(({ text }) => text.includes("tirou este barco do ar"))
    ).toBe(true);

    await ok(staff.post(`/vessels/${scene.boat.vesselId}/reinstate`));
    expect(await terms()).toMatchObject({ percent: 50, basis: "tier" });
});

test("cancelling stops when the percentage changed, even though the cents did not", async () => {
    await goTo(120);
    const booking = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE, ["Ana", "Bia"]);
    await pay(scene.renter, booking.shares[0].linkUrl);
    const shown = await ok(scene.renter.get(`/bookings/${booking.id}/cancellation`));
    await pay(scene.renter, booking.shares[1].linkUrl);
    const expected = { expectedRefundCents: shown.refundCents, expectedPercent: shown.percent };
    expect(await act(scene.renter, booking, "cancel", expected)).toMatchObject({
        status: 409,
        body: { code: "refund_changed", amountCents: shown.refundCents, percent: 50 },
    });
});

test("the boat's contact shows from confirmation until a day after the trip", async () => {
    const contact = { phone: "+5524999990000", boardingNote: "Píer 3" };
    const { boat } = await scene.server.addBoat({ vessel: { contactPhone: contact.phone, boardingNote: "Píer 3" } });
    const booking = await ok(scene.renter.post("/bookings", orderFor(boat, TRIP_DATE)));
    expect(booking.contact).toBeNull();
    await pay(scene.renter, booking.paymentUrl);
    await goTo(-29.99);
    expect((await scene.reload(booking)).contact).toEqual(contact);
    await goTo(-30);
    expect((await scene.reload(booking)).contact).toBeNull();
});
