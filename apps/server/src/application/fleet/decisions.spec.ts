import { HOUR_MS } from "@boat-rental/core";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, bookAsGroup, orderFor, pay, setClock } from "../../testing/fixtures";
import { approve, submitVessel } from "../../testing/fleet-fixtures";
import { START, startTestServer } from "../../testing/test-server";

let server, staff, owner, vessel, boat, form;
beforeAll(async () => {
    server = await startTestServer();
    staff = await server.signUpStaff();
});
afterAll(() => server.close());
beforeEach(async () => {
    await setClock(server.visitor, START);
    owner = await server.signUp({ name: "Otto Dono" });
    ({ vessel, boat, form } = await submitVessel(owner, { name: `Barco ${owner.user.id}` }));
});

const decide = (action, body) => staff.post(`/vessels/${vessel.id}/${action}`, body);
const save = (change = {}) => ok(owner.send("PUT", `/vessels/${vessel.id}`, { ...form, ...change }));
const found = async () => (await ok(server.visitor.get(`/vessels?marinaId=${vessel.marina.id}`))).items.length;

async function lettersTo(person) {
    await server.jobs.runUntilIdle();
    return server.letters.filter(
        (letter) => JSON.stringify(letter.to).includes(person.user.email) && letter.text.includes(vessel.name)
    );
}

describe("review", () => {
    test("approval lists the vessel and its new marina, once", async () => {
        expect(await found()).toBe(0);
        expect((await approve(staff, vessel.id)).status).toBe("approved");
        expect(await found()).toBe(1);
        expect((await ok(server.visitor.get("/marinas"))).items.map(({ id }) => id)).toContain(vessel.marina.id);
        expect((await decide("review", { decision: "reject", reason: "Não" })).body.code).toBe("already_decided");
    });

    test("rejection needs a reason, which the owner reads before resubmitting", async () => {
        expect((await decide("review", { decision: "reject", reason: " " })).body.fields).toEqual({
            reason: "required",
        });
        await ok(decide("review", { decision: "reject", reason: "Seguro vencido" }));
        expect((await ok(owner.get("/me/vessels"))).items).toMatchObject([
            { status: "rejected", rejectReason: "Seguro vencido" },
        ]);
        expect((await lettersTo(owner)).at(-1).text).toContain("Seguro vencido");

        await setClock(server.visitor, START + HOUR_MS);
        expect(await save()).toMatchObject({
            status: "pending_review",
            submittedAt: new Date(START + HOUR_MS).toISOString(),
        });
        expect((await approve(staff, vessel.id)).rejectReason).toBeNull();
    });

    test("a change while waiting keeps the place in the queue, and stops the approval of what was seen before", async () => {
        await setClock(server.visitor, START + HOUR_MS);
        const changed = await save({ capacity: 30 });
        expect(changed.submittedAt).toBe(vessel.submittedAt);
        const approveAt = (expectedRevision) => decide("review", { decision: "approve", expectedRevision });
        expect((await approveAt(vessel.revision)).body.code).toBe("vessel_changed");
        expect((await approveAt(changed.revision)).status).toBe(200);
    });

    test("staff neither decide on their own vessel nor are asked to", async () => {
        ({ vessel } = await submitVessel(staff, { name: "Barco da casa" }));
        for (const action of ["review", "suspend", "reinstate"]) {
            const answer = await decide(action, { decision: "approve", reason: "Porque sim" });
            expect(answer).toMatchObject({ status: 403, body: { code: "own_vessel" } });
        }
        expect((await lettersTo(staff)).map(({ subject }) => subject)).toEqual([
            "Recebemos o cadastro de Barco da casa",
        ]);
    });

    test("the history says who did what, and keeps staff's names from the owner", async () => {
        await ok(decide("review", { decision: "reject", reason: "Seguro vencido" }));
        await save();
        await approve(staff, vessel.id);
        await save({ name: "Outro nome" });
        const history = async (reader) =>
            (await ok(reader.get(`/vessels/${vessel.id}/file`))).history.map(({ kind, actorName }) => [
                kind,
                actorName,
            ]);
        const withStaffAs = (name) => [
            ["edit", "Otto Dono"],
            ["approve", name],
            ["submit", "Otto Dono"],
            ["reject", name],
            ["submit", "Otto Dono"],
        ];
        expect(await history(staff)).toEqual(withStaffAs(staff.user.name));
        expect(await history(owner)).toEqual(withStaffAs(null));
    });

    test("the owner gets a receipt, and staff hear at submission and once more at 20 hours", async () => {
        expect(await lettersTo(owner)).toHaveLength(1);
        const staffLetters = [];
        for (const elapsed of [20 * HOUR_MS - 1, 20 * HOUR_MS, 50 * HOUR_MS]) {
            await setClock(server.visitor, START + elapsed);
            staffLetters.push((await lettersTo(staff)).length);
        }
        expect(staffLetters).toEqual([1, 2, 2]);
    });
});

describe("suspension", () => {
    beforeEach(() => approve(staff, vessel.id));

    test("refunds pending bookings in full and leaves confirmed ones, until staff reinstate", async () => {
        const renter = await server.signUp();
        const confirmed = await book(renter, boat, "2027-03-20");
        await pay(renter, confirmed.paymentUrl);
        const pending = await bookAsGroup(renter, boat, "2027-03-21");
        await pay(renter, pending.shares[1].linkUrl);

        await ok(decide("suspend", { reason: "Denúncia" }));
        expect(await found()).toBe(0);
        expect((await renter.post("/bookings", orderFor(boat, "2027-03-22"))).status).toBe(404);
        expect((await ok(renter.get(`/bookings/${confirmed.id}`))).status).toBe("confirmed");
        expect(await ok(renter.get(`/bookings/${pending.id}`))).toMatchObject({
            status: "cancelled",
            cancelReason: "vessel_suspended",
            refunds: [{ amountCents: pending.shares[1].amountCents }],
        });

        await ok(decide("reinstate"));
        expect(await found()).toBe(1);
    });

    test("outlasts every edit, and lifting it approves nothing that awaits review", async () => {
        await ok(decide("suspend", { reason: "Habilitação vencida" }));
        const earlierLetters = (await lettersTo(staff)).length;
        expect(await save({ capacity: 8 })).toMatchObject({ status: "suspended", awaitsReview: false });
        for (const skipperLicense of ["MAC-2", "MAC-3"]) {
            expect(await save({ skipperLicense })).toMatchObject({ status: "suspended", awaitsReview: true });
        }
        expect((await lettersTo(staff)).slice(earlierLetters)).toMatchObject([
            { subject: `Barco suspenso foi alterado: ${vessel.name}` },
        ]);
        expect((await decide("review", { decision: "approve" })).status).toBe(409);

        expect((await ok(decide("reinstate"))).status).toBe("pending_review");
        expect((await lettersTo(owner)).at(-1).subject).toContain("Suspensão encerrada");
        expect(await found()).toBe(0);
        await approve(staff, vessel.id);
        expect(await found()).toBe(1);
    });

    test("and rejection are left to a colleague by staff who have booked the vessel", async () => {
        const trip = await book(staff, boat, "2027-03-20");
        await save({ capacity: 12 });
        const expectRefusals = async () => {
            for (const action of ["suspend", "review"]) {
                const answer = await decide(action, { decision: "reject", reason: "Denúncia" });
                expect(answer).toMatchObject({ status: 403, body: { code: "own_trip" } });
            }
        };
        await expectRefusals();
        await pay(staff, trip.paymentUrl);
        await expectRefusals();

        await ok(staff.post(`/bookings/${trip.id}/cancel`, {}));
        expect((await ok(decide("suspend", { reason: "Denúncia" }))).status).toBe("suspended");
    });

    test("of a vessel that was waiting for review ends in the queue", async () => {
        await save({ capacity: 12 });
        await ok(decide("suspend", { reason: "Denúncia" }));
        expect((await ok(decide("reinstate"))).status).toBe("pending_review");
    });
});

test("rejecting a changed vessel cancels its holds, as a suspension does", async () => {
    await approve(staff, vessel.id);
    const renter = await server.signUp();
    const hold = await bookAsGroup(renter, boat, "2027-03-21");
    await pay(renter, hold.shares[1].linkUrl);
    await save({ capacity: 12 });

    await ok(decide("review", { decision: "reject", reason: "Lotação acima do TIE.\nEnvie o novo." }));
    expect(await ok(renter.get(`/bookings/${hold.id}`))).toMatchObject({
        status: "cancelled",
        refunds: [{ amountCents: hold.shares[1].amountCents }],
    });
    expect((await lettersTo(owner)).map(({ text }) => text).join()).toContain("Lotação acima do TIE.\nEnvie o novo.");
});
