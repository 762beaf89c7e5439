import { DAY_MS, formatCpf, HOUR_MS } from "@boat-rental/core";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { everyPage, logInAgain, ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { addVessel, book, bookAsGroup, openAttempt, pay, settle } from "../../testing/fixtures";
import { submitVessel } from "../../testing/fleet-fixtures";
import { reverse } from "../../testing/gateway-controls";
import { follow } from "../bookings/followers";
import { holdForStatement } from "../bookings/money-due";
import { inTransaction } from "../transaction";

const scene = setUpBookingScene();
let staff;

beforeEach(async () => {
    staff = await scene.server.signUpStaff();
    await ok(staff.send("PATCH", "/me", { name: "Sofia Equipe" }));
});

const gateway = () => scene.server.context.gateways[0];
const find = async (q) => (await everyPage(staff, `/staff/bookings?${new URLSearchParams({ q })}`)).map(({ id }) => id);
const fileOf = ({ id }) => ok(staff.get(`/staff/bookings/${id}`));
const askBank = ({ id }) => staff.post(`/staff/bookings/${id}/ask-bank`);
const markPaid = ({ id }, body = {}) => staff.post(`/staff/payouts/${id}/paid`, { reference: "E123", ...body });

async function listed(path = "/staff/tasks", vesselId = scene.boat.vesselId) {
    return (await everyPage(staff, path)).filter((task) => task.vesselId === vesselId);
}

async function paidTrip(date = TRIP_DATE) {
    const { renter } = scene;
    const booking = await book(renter, scene.boat, date);
    return { ...booking, paymentId: await pay(renter, booking.paymentUrl) };
}

async function finishedTrip() {
    const trip = await paidTrip("2027-03-03");
    await scene.wait(3 * DAY_MS);
    return trip;
}

describe("finding a booking", () => {
    test("by code, payment reference, e-mail or CPF, however they are typed", async () => {
        const { renter, owner } = scene;
        const trip = await paidTrip();
        await scene.wait(1000);
        const later = await book(renter, scene.boat, "2027-03-21");
        const [{ providerRef }] = (await scene.reload(trip)).payments;

        const code = ` ${trip.code.slice(0, 3)}-\u200e${trip.code.slice(3)}`.toLowerCase();
        const [, onReceipt] = /Referência\W[^]*?>([\dA-F]{8})</.exec((await renter.get(trip.paymentUrl)).body);
        for (const q of [code, providerRef, onReceipt, trip.paymentId, trip.paymentId.replaceAll("-", "")]) {
            expect(await find(q), q).toEqual([trip.id]);
        }
        for (const q of [` ${renter.user.email.toUpperCase()}`, formatCpf(renter.user.cpf), owner.user.cpf]) {
            expect(await find(q), q).toEqual([later.id, trip.id]);
        }
        for (const q of ["%", "nobody@example.com", "' or true --"]) expect(await find(q), q).toEqual([]);
        expect((await staff.get("/staff/bookings?q=%20")).body.fields).toEqual({ q: "required" });
    });

    test("by the e-mail that a friend left on their link", async () => {
        const { id, shares } = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE);
        await pay(scene.renter, shares[1].linkUrl);
        await follow(scene.server.context, id, shares[1].id, "bia@example.com");
        expect(await find("Bia@example.com")).toEqual([id]);
    });

    test("shows each attempt, the refunds, the payout and who did what, but no payment link", async () => {
        const { renter, boat } = scene;
        const group = await bookAsGroup(renter, boat, "2027-03-06", ["Ana", "Bia"]);
        await settle(renter, await openAttempt(renter, group.shares[0].linkUrl, "card", 2), "failed");
        for (const { linkUrl, label } of group.shares) {
            const { paymentId } = await ok(renter.post(`${linkUrl}/attempts`, { method: "pix", payerName: label }));
            await settle(renter, paymentId);
        }
        await ok(renter.post(`/bookings/${group.id}/cancel`));
        await scene.wait(0);
        await ok(markPaid(group));

        const file = await fileOf(group);
        expect(file).toMatchObject({
            renter: { email: renter.user.email, cpf: renter.user.cpf },
            standing: { stage: "cancelled", receivedCents: 220_000, returnedCents: 110_000 },
            payments: [{ status: "failed", installments: 2 }, { payerName: "Ana" }, { payerName: "Bia" }],
            refunds: [{ status: "succeeded", amountCents: 55_000 }, { status: "succeeded" }],
            payout: { status: "paid", amountCents: 100_000, reference: "E123" },
        });
        expect(file.history.map(({ kind, actorName }) => `${kind} ${actorName}`)).toEqual(
            expect.arrayContaining(["payment Bia", "cancelled Ana Teste", "payout_paid Sofia Equipe"])
        );
        for (const link of [group.paymentUrl, group.groupUrl, group.shares[0].linkUrl]) {
            expect(JSON.stringify(file)).not.toContain(link.split("/").at(-1));
        }
    });

    test("asking the bank again finds what no callback told, and says when the bank is silent", async () => {
        const trip = await paidTrip();
        await reverse(staff, trip.paymentId, { amountCents: 5000, callbacks: 0 });
        const outage = vi.spyOn(gateway(), "readCharge").mockRejectedValue(new Error("The bank is down."));
        expect(await ok(askBank(trip))).toEqual({ answered: false });
        expect((await fileOf(trip)).refunds).toEqual([]);

        outage.mockRestore();
        expect(await ok(askBank(trip))).toEqual({ answered: true });
        expect((await fileOf(trip)).refunds).toMatchObject([{ cause: "reversal", amountCents: 5000 }]);
    });

    test("asking the bank again confirms a booking whose payment we had not heard of", async () => {
        const booking = await book(scene.renter, scene.boat, TRIP_DATE);
        await gateway().settle(await openAttempt(scene.renter, booking.paymentUrl), "succeeded", 0);
        expect((await fileOf(booking)).status).toBe("pending_payment");
        await ok(askBank(booking));
        expect((await fileOf(booking)).status).toBe("confirmed");
    });
});

describe("the list of all that needs staff", () => {
    test("a payout is offered as the bank has it now, and stays visible once paid", async () => {
        const trip = await finishedTrip();
        expect(await listed()).toMatchObject([
            { kind: "payout", amountCents: 200_000, obstacle: null, code: trip.code },
        ]);

        await reverse(staff, trip.paymentId, { amountCents: 110_000, callbacks: 0 });
        expect(await listed("/staff/money-due")).toMatchObject([{ amountCents: 100_000 }]);
        expect((await markPaid(trip, { expectedCents: 200_000 })).body).toMatchObject({
            code: "amount_changed",
            amountCents: 100_000,
        });
        await ok(markPaid(trip, { expectedCents: 100_000 }));
        expect(await listed("/staff/tasks?topic=payouts")).toEqual([]);
        expect(await everyPage(staff, "/staff/payouts")).toContainEqual(
            expect.objectContaining({ id: trip.id, amountCents: 100_000, reference: "E123", ownerName: "Otto Dono" })
        );
    });

    test.each([
        ["fails", () => Promise.reject(new Error("The bank is down."))],
        ["hangs", () => new Promise(() => {})],
    ])("while the bank %s, a payout is listed but not offered", { timeout: 60_000 }, async (_how, read) => {
        await finishedTrip();
        vi.spyOn(gateway(), "readCharge").mockImplementation(read);
        const [tasks, due] = await Promise.all([listed(), listed("/staff/money-due")]);
        expect([tasks, due]).toMatchObject([[{ kind: "payout", obstacle: "unread" }], []]);
    });

    test("a payout that a restore put in doubt waits until staff have checked the statement", async () => {
        const trip = await finishedTrip();
        await inTransaction(scene.server.context, (work) => holdForStatement(work, [trip.id]));
        expect(await listed()).toMatchObject([{ obstacle: "check_statement" }]);
        expect(await listed("/staff/money-due")).toEqual([]);
        expect((await markPaid(trip)).body.code).toBe("check_statement");

        await ok(staff.post(`/staff/bookings/${trip.id}/statement-checked`));
        expect(await listed()).toMatchObject([{ obstacle: null }]);
        expect((await fileOf(trip)).history.at(-1)).toMatchObject({
            kind: "statement_checked",
            actorName: "Sofia Equipe",
        });
    });

    test("a refund that is not done after 24 hours shows the gateway's last word, until it is", async () => {
        const trip = await paidTrip();
        const outage = vi
            .spyOn(gateway(), "refund")
            .mockResolvedValue({ status: "pending", providerRef: null, lastWord: "Sem saldo" });
        await ok(scene.renter.post(`/bookings/${trip.id}/cancel`));
        await scene.wait(24 * HOUR_MS - 1);
        expect(await listed()).toEqual([]);
        await scene.wait(1);
        expect(await listed()).toMatchObject([{ kind: "stuck_refund", amountCents: 220_000, lastWord: "Sem saldo" }]);

        outage.mockRestore();
        await ok(askBank(trip));
        await scene.wait(0);
        expect(await listed()).toEqual([]);
    });

    test("a refund that the gateway cannot make is offered by hand, unless the bank has made it since", async () => {
        const trip = await paidTrip("2027-08-01");
        await scene.wait(91 * DAY_MS);
        staff = await logInAgain(scene.server.url, staff);
        await ok((await logInAgain(scene.server.url, scene.renter)).post(`/bookings/${trip.id}/cancel`));
        await scene.wait(0);
        expect(await listed()).toMatchObject([{ kind: "refund", amountCents: 220_000, method: "pix", obstacle: null }]);

        await reverse(staff, trip.paymentId, { callbacks: 0 });
        expect(await listed()).toMatchObject([{ kind: "reversal" }]);
    });

    test("a reversal stays until someone has seen to it", async () => {
        const trip = await paidTrip();
        await reverse(staff, trip.paymentId);
        const [reversal] = await listed();
        expect(reversal).toMatchObject({ kind: "reversal", amountCents: 220_000, bookingId: trip.id });
        for (let tap = 0; tap < 2; tap++) await ok(staff.post(`/staff/refunds/${reversal.id}/noted`));
        expect(await listed()).toEqual([]);
        expect((await fileOf(trip)).refunds).toMatchObject([{ notedBy: "Sofia Equipe" }]);
    });

    test("a suspended boat's confirmed trip is listed until it is settled, and so is a boat that awaits review", async () => {
        const trip = await paidTrip();
        await ok(staff.post(`/vessels/${scene.boat.vesselId}/suspend`, { reason: "Seguro vencido" }));
        expect(await listed("/staff/tasks?topic=vessels")).toMatchObject([
            { kind: "stranded_trip", bookingId: trip.id },
        ]);
        await ok(staff.post(`/bookings/${trip.id}/call-off`, { reason: "vessel_suspended" }));
        expect(await listed()).toEqual([]);

        const { boat } = await submitVessel(scene.owner);
        expect(await listed("/staff/tasks", boat.vesselId)).toMatchObject([{ kind: "review", obstacle: null }]);
    });

    test("its pages hold each task once, oldest first", async () => {
        const vessel = { status: "pending_review", submittedAt: new Date(scene.server.context.clock.now()) };
        for (let count = 0; count < 25; count++) await addVessel(scene.server.db, scene.owner.user.id, { vessel });
        const tasks = await everyPage(staff, "/staff/tasks");
        expect(new Set(tasks.map(({ id }) => id)).size).toBe(tasks.length);
        expect(tasks.filter(({ kind }) => kind === "review").length).toBeGreaterThanOrEqual(25);
        expect(tasks.map(({ since }) => since)).toEqual(tasks.map(({ since }) => since).sort());
    });

    test.each(["renter", "owner"])("staff who are a booking's %s can do nothing about it as staff", async (role) => {
        const trip = await finishedTrip();
        await reverse(staff, trip.paymentId, { amountCents: 100 });
        staff = scene[role];
        await scene.server.db
            .updateTable("users")
            .set({ roles: ["staff"] })
            .where("id", "=", staff.user.id)
            .execute();

        const tasks = await listed();
        expect(tasks.map(({ obstacle }) => obstacle)).toEqual(["own", "own"]);
        expect(await listed("/staff/money-due")).toEqual([]);
        const answers = [
            await markPaid(trip),
            await askBank(trip),
            await staff.post(`/staff/bookings/${trip.id}/statement-checked`),
            await staff.post(`/staff/refunds/${tasks.find(({ kind }) => kind === "reversal").id}/noted`),
        ];
        expect(answers.map(({ body }) => body.code)).toEqual(Array(4).fill("own_booking"));
    });
});
