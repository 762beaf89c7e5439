import { DAY_MS, MINUTE_MS } from "@boat-rental/core";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { everyPage, ok } from "../../testing/api-client";
import { addVessel, book, pay, setClock } from "../../testing/fixtures";
import { START, startTestServer } from "../../testing/test-server";

let server, staff;
beforeAll(async () => {
    server = await startTestServer();
    staff = await server.signUpStaff();
});
afterAll(() => server.close());
beforeEach(() => setClock(server.visitor, START));

const names = async (person, path) => (await everyPage(person, path)).map(({ name }) => name);

test("vessels are paged without repeats or gaps: the queue oldest first, the owner's newest first, staff's by name", async () => {
    const owner = await server.signUp();
    const inOrder = Array.from({ length: 45 }, (_, index) => `Maré ${10 + index}`);
    for (const [index, name] of inOrder.entries()) {
        const at = new Date(START + index * MINUTE_MS);
        await addVessel(server.db, owner.user.id, {
            vessel: { name, status: "pending_review", submittedAt: at, createdAt: at },
        });
    }
    expect(await names(staff, "/staff/review-queue")).toEqual(inOrder);
    expect(await names(owner, "/me/vessels")).toEqual([...inOrder].reverse());
    expect(await names(staff, "/staff/vessels?status=pending_review")).toEqual(inOrder);
    expect(await names(staff, "/staff/vessels?status=pending_review&name=MARE 2")).toEqual(inOrder.slice(10, 20));
    expect(await names(staff, "/staff/vessels?status=pending_review&name=%25")).toEqual([]);
    expect(await names(staff, "/staff/vessels?status=suspended")).toEqual([]);
});

describe("a paid trip", () => {
    let owner, boat, renter, booking;
    beforeEach(async () => {
        ({ owner, boat } = await server.addBoat());
        renter = await server.signUp();
        booking = await book(renter, boat, "2027-03-03");
        await pay(renter, booking.paymentUrl);
    });
    const bookings = (person, when) => everyPage(person, `/vessels/${boat.vesselId}/bookings?when=${when}`);
    const due = async (kind, id) =>
        (await everyPage(staff, "/staff/money-due")).find((item) => item.kind === kind && item.id === id);

    test("shows to the owner without its payment links, or the renter's CPF or e-mail", async () => {
        expect(await bookings(owner, "upcoming")).toEqual([
            {
                id: booking.id,
                code: booking.code,
                renterName: "Ana Teste",
                renterPhone: renter.user.phone,
                itineraryTitle: "Ilhas",
                date: "2027-03-03",
                startTime: "09:00",
                partySize: 4,
                priceCents: 200_000,
                status: "confirmed",
                stage: "confirmed",
                marina: booking.marina,
                keepsFormerMarina: false,
                postponedUntil: null,
                cancelledBy: null,
                cancelNote: null,
                cancelReason: null,
                canCallOff: true,
                canPostpone: true,
            },
        ]);
        expect(await bookings(owner, "past")).toEqual([]);
    });

    test("owes the owner a payout, which staff mark as paid once", async () => {
        const bankDetails = {
            holderName: "Otto Dono",
            bankName: "Banco",
            branch: "1",
            accountNumber: "2-3",
            pixKey: null,
        };
        await server.db
            .insertInto("bankDetails")
            .values({ ...bankDetails, userId: owner.user.id })
            .execute();
        await setClock(server.visitor, START + 3 * DAY_MS);
        expect(await due("payout", booking.id)).toMatchObject({
            amountCents: 200_000,
            ownerCpf: owner.user.cpf,
            bankDetails,
        });
        expect(await bookings(owner, "past")).toMatchObject([{ status: "completed", canCallOff: false }]);
        expect(await bookings(staff, "past")).toMatchObject([{ canCallOff: true }]);

        const markPaid = () => staff.post(`/staff/payouts/${booking.id}/paid`, { reference: "E123" });
        await ok(markPaid());
        expect((await markPaid()).status).toBe(409);
        expect(await due("payout", booking.id)).toBeUndefined();
        expect(await everyPage(owner, "/me/payouts")).toMatchObject([
            { status: "paid", reference: "E123", date: "2027-03-03" },
        ]);
        expect(await bookings(staff, "past")).toMatchObject([{ canCallOff: false }]);
    });

    test("whose refund the gateway cannot make stays with staff until they return it", async () => {
        const trip = await book(renter, boat, "2027-08-01");
        await pay(renter, trip.paymentUrl);
        await setClock(server.visitor, START + 91 * DAY_MS);
        await server.db
            .updateTable("sessions")
            .set({ expiresAt: new Date(START + 99 * DAY_MS) })
            .execute();
        await ok(owner.post(`/bookings/${trip.id}/call-off`, { reason: "breakdown" }));
        await server.jobs.runUntilIdle();

        const { refunds, payments } = await ok(renter.get(`/bookings/${trip.id}`));
        expect(await due("refund", refunds[0].id)).toMatchObject({
            amountCents: 220_000,
            method: "pix",
            paymentReference: payments[0].providerRef,
        });
        await ok(staff.post(`/staff/refunds/${refunds[0].id}/paid`, { reference: "D456" }));
        expect(await due("refund", refunds[0].id)).toBeUndefined();
        expect((await ok(renter.get(`/bookings/${trip.id}`))).refunds).toMatchObject([{ status: "succeeded" }]);
    });
});
