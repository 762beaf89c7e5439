import { DAY_MS, HOUR_MS } from "@boat-rental/core";
import { afterAll, expect, it } from "vitest";
import { ok } from "../../testing/api-client";
import { book, pay, setClock, settle } from "../../testing/fixtures";
import { approve, submitVessel } from "../../testing/fleet-fixtures";
import { browserOf, mailTo, newOuting } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read } = browserOf(server);
afterAll(server.close);

const lastLetter = async ({ user }) => (await mailTo(server, user.email)).at(-1).text;

it("never says that nothing was paid, or that it came late, while a card is under review", async () => {
    const { renter, alone } = await newOuting(server);
    const { paymentUrl } = await alone();
    const { paymentId } = await ok(visitor.post(`${paymentUrl}/attempts`, { method: "card" }));
    await settle(visitor, paymentId, "pending");
    expect(await read(paymentUrl)).toContain("ou com a reserva já encerrada, este valor volta");

    await setClock(visitor, START + 7 * HOUR_MS);
    expect(await read(paymentUrl)).toMatch(/não foi confirmado a tempo.*Nenhum pagamento por este link foi confirmado/);
    expect(await lastLetter(renter)).toContain("Se algum foi feito ou ainda for aprovado, ele volta inteiro");
});

it("says that there is nothing to refund when no payment was begun", async () => {
    const { renter, alone } = await newOuting(server);
    await alone();
    await setClock(visitor, START + HOUR_MS);
    expect(await lastLetter(renter)).toContain("Não há valor a reembolsar");
});

it("does not credit the cancellation policy with what the bank returned", async () => {
    const { renter, alone } = await newOuting(server);
    const { id, paymentUrl } = await alone();
    const paymentId = await pay(visitor, paymentUrl);
    await ok(visitor.post(`/stand-in/payments/${paymentId}/reversal`, { amountCents: 50_000 }));
    await setClock(visitor, START + 11 * DAY_MS);
    await ok(renter.post(`/bookings/${id}/cancel`, {}));
    expect(await read(paymentUrl)).toContain("voltam R$ 500,00, contando o que o banco já devolveu");
});

it("does not blame the owner when a postponement runs out", async () => {
    const { renter, owner, alone } = await newOuting(server);
    const { id, paymentUrl } = await alone();
    await pay(visitor, paymentUrl);
    await ok(owner.post(`/bookings/${id}/postpone`, { reason: "weather" }));
    await setClock(visitor, START + 14 * DAY_MS);
    for (const reader of [renter, owner]) {
        expect(await lastLetter(reader)).toContain("o prazo para escolher outro dia terminou");
        expect(await lastLetter(reader)).not.toContain("feito pelo proprietário");
    }
});

it("announces no new date when a postponed trip comes back to its own day", async () => {
    const { renter, owner, alone } = await newOuting(server);
    const { id, vesselId, date, paymentUrl } = await alone();
    await pay(visitor, paymentUrl);
    await ok(owner.post(`/bookings/${id}/postpone`, { reason: "weather" }));
    await ok(owner.send("DELETE", `/vessels/${vesselId}/blocks/${date}`));
    await ok(renter.post(`/bookings/${id}/change-date`, { date }));
    expect(await read(paymentUrl)).toContain("Passeio confirmado");
    expect(await read(paymentUrl)).not.toContain("A data mudou");
});

it("promises no trip on a suspended boat, and says when the offer of a full refund ends", async () => {
    await setClock(visitor, START);
    const [staff, owner, renter] = [await server.signUpStaff(), await server.signUp(), await server.signUp()];
    const { vessel, boat } = await submitVessel(owner);
    await approve(staff, vessel.id);
    const { paymentUrl } = await book(renter, boat, "2027-03-13");
    await pay(visitor, paymentUrl);
    await ok(staff.post(`/vessels/${vessel.id}/suspend`, { reason: "Denúncia" }));
    expect(await read(paymentUrl)).toMatch(/barco em avaliação.*reembolso integral/);
    expect(await read(paymentUrl)).not.toContain("só esperar o dia");

    await setClock(visitor, Date.parse("2027-03-12T12:00:00-03:00"));
    const reminder = (await mailTo(server, renter.user.email)).find(({ subject }) => subject.includes("chegando"));
    expect(reminder.text).toContain("cancelar com reembolso integral");

    await ok(staff.post(`/vessels/${vessel.id}/reinstate`));
    expect(await lastLetter(renter)).toContain("Nossa equipe liberou este barco");
    expect(await read(paymentUrl)).toContain("só esperar o dia");
});
