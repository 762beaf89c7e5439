import { DAY_MS, HOUR_MS } from "@boat-rental/core";
import { expect, test, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, bookAsGroup, pay } from "../../testing/fixtures";
import { inTransaction } from "../transaction";
import { queueMail } from "./outbox";

const scene = setUpBookingScene();
const takeMailDown = () =>
    vi.spyOn(scene.server.context.mailer, "send").mockRejectedValue(new Error("The mail server is down."));

async function lettersFor({ user }) {
    await scene.wait(HOUR_MS);
    return scene.server.letters.filter(({ to }) => to === user.email);
}

async function confirmedBooking() {
    const booking = await book(scene.renter, scene.boat, TRIP_DATE);
    await pay(scene.renter, booking.paymentUrl);
    await scene.wait(0);
    return booking;
}

test("renter and owner hear of each step, each in their own language", async () => {
    const { server, renter, owner } = scene;
    await ok(owner.send("PATCH", "/me", { language: "en" }));
    const { id } = await confirmedBooking();
    await ok(renter.post(`/bookings/${id}/change-date`, { date: "2027-03-06" }));
    await scene.wait(0);
    await ok(renter.post(`/bookings/${id}/cancel`));

    const [confirmed, moved, cancelled] = await lettersFor(renter);
    expect(confirmed.text).toContain("sábado, 20 de março de 2027, 09:00 (horário de Brasília)");
    expect(confirmed.text).toContain(`${server.url}/app/trips/${id}`);
    expect(moved.subject).toBe("Nova data: Barco de Teste, sáb, 6 mar");
    expect(cancelled.text).toContain("Reembolso: R$\u00a01.100,00");
    expect((await lettersFor(owner)).map(({ subject }) => subject.split(":")[0])).toEqual([
        "Booking confirmed",
        "New date",
        "Booking cancelled",
        "A payout of R$1,000.00 is due",
    ]);
    expect(JSON.stringify(server.letters)).not.toMatch(/{{|mail\.\w+\./);
});

test("an expiry names what is refunded", async () => {
    const { shares } = await bookAsGroup(scene.renter, scene.boat, TRIP_DATE, ["Ana", "Bia"]);
    await pay(scene.renter, shares[0].linkUrl);
    await scene.wait(2 * DAY_MS);
    for (const person of [scene.renter, scene.owner]) {
        expect(await lettersFor(person)).toMatchObject([
            { subject: expect.stringContaining("expirada"), text: expect.stringContaining("1.100,00") },
        ]);
    }
});

test("a confirmation that was overtaken by a cancellation is not sent", async () => {
    const outage = takeMailDown();
    await ok(scene.renter.post(`/bookings/${(await confirmedBooking()).id}/cancel`));
    outage.mockRestore();
    expect(await lettersFor(scene.renter)).toMatchObject([{ subject: expect.stringContaining("cancelada") }]);
});

test("a late confirmation gives the date as it stands", async () => {
    const outage = takeMailDown();
    await ok(scene.renter.post(`/bookings/${(await confirmedBooking()).id}/change-date`, { date: "2027-03-27" }));
    outage.mockRestore();
    const onTheNewDate = { text: expect.stringContaining("27 de março") };
    expect(await lettersFor(scene.renter)).toMatchObject([onTheNewDate, onTheNewDate]);
});

test.each([
    ["pending_review", ["Recebemos o cadastro"], ["Análise urgente", "Barco para analisar"]],
    ["approved", ["Anúncio aprovado"], []],
    ["rejected", ["Anúncio não aprovado[^]*Motivo: Seguro vencido"], []],
    ["suspended", ["Anúncio suspenso[^]*Motivo: Seguro vencido"], []],
])("of all letters about a vessel that is now %s, only the true ones leave", async (status, toOwner, toStaff) => {
    const { server } = scene;
    const staff = await server.signUpStaff();
    const { owner, boat } = await server.addBoat({ vessel: { status, rejectReason: "Seguro vencido" } });
    const about = ({ user }, ...kinds) =>
        kinds.map((kind) => ({ userId: user.id, kind, params: { vesselId: boat.vesselId } }));
    await inTransaction(server.context, (work) =>
        queueMail(work, [
            ...about(
                owner,
                "vessel_submitted",
                "vessel_approved",
                "vessel_rejected",
                "vessel_suspended",
                "review_needed"
            ),
            ...about(staff, "review_needed", "review_overdue"),
        ])
    );

    for (const [person, patterns] of [
        [owner, toOwner],
        [staff, toStaff],
    ]) {
        const letters = (await lettersFor(person)).map(({ subject, text }) => `${subject}\n${text}`).sort();
        expect(letters).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
    }
});
