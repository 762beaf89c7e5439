import { DAY_MS } from "@boat-rental/core";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { openAttempt, pay, setClock, settle } from "../../testing/fixtures";
import { browserOf, newOuting } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read } = browserOf(server);
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

/** R$ 1.000 among three, of whom Bia has paid. */
async function groupWithOnePaid() {
    const outing = await newOuting(server, 90_909);
    const booking = await outing.asGroup();
    const [, bia, caio] = booking.shares.map((share) => share.linkUrl);
    const spare = await openAttempt(visitor, bia, "card", 2);
    await pay(visitor, bia);
    const act = (action: string, body = {}, person = outing.renter) =>
        ok(person.post(`/bookings/${booking.id}/${action}`, body));
    return { ...outing, booking, bia, caio, spare, act };
}

describe("a link as a receipt", () => {
    it("follows the trip from paid to confirmed, moved and completed", async () => {
        const { booking, bia, caio, act } = await groupWithOnePaid();
        expect(await read(bia)).toMatch(/Sua parte está paga.*R\$ 333,33 Pago Forma Pix Quando seg, 1 mar, 09:00/);

        await pay(visitor, booking.paymentUrl);
        expect(await read(bia)).toMatch(/Passeio confirmado!.*Marina de Teste Cais 1 Marinheiro: João .*Como chegar/);
        expect(await ok(visitor.get(bia))).toContain("destination=-23,-44.2");
        expect(await read(caio)).toContain("Ana pagou esta parte");

        await act("change-date", { date: "2027-03-21" });
        expect(await read(bia)).toMatch(/A data mudou de sáb, 13 mar para dom, 21 mar.*domingo, 21 de março de 2027/);

        await setClock(visitor, START + 21 * DAY_MS);
        expect(await read(bia)).toContain("Passeio concluído");
    });

    it("explains a duplicate payment and its refund", async () => {
        const { bia, spare } = await groupWithOnePaid();
        await settle(visitor, spare);
        expect(await read(bia)).toMatch(
            /Sua parte está paga.*Cartão em 2 × R\$ 166,66.*Reembolso de R\$ 333,33 Devolvido Pagamento em duplicidade/
        );
    });

    it("tells how the refund is going after expiry", async () => {
        const { bia, caio } = await groupWithOnePaid();
        const late = await openAttempt(visitor, caio);
        const refund = vi
            .spyOn(server.context.gateways[0], "refund")
            .mockResolvedValue({ status: "pending", providerRef: null, lastWord: "EM_PROCESSAMENTO" });
        await setClock(visitor, START + 2 * DAY_MS);
        expect(await read(bia)).toMatch(/A reserva expirou.*O reembolso é integral: R\$ 333,33.*A caminho/);
        expect(await read(caio)).toContain("Nada foi cobrado por este link");

        refund.mockResolvedValue({ status: "impossible", providerRef: null, lastWord: "NAO_REALIZADO" });
        await setClock(visitor, START + 3 * DAY_MS);
        expect(await read(bia)).toContain("Com a equipe");

        refund.mockRestore();
        await settle(visitor, late);
        expect(await read(caio)).toContain("Devolvido O pagamento chegou quando a reserva já estava encerrada");
    });

    it("takes no payment between the deadline and the sweep", async () => {
        const { caio } = await groupWithOnePaid();
        await openAttempt(visitor, caio);
        vi.spyOn(server.context.clock, "now").mockReturnValue(START + 2 * DAY_MS);
        const text = await read(caio);
        expect(text).toContain("O prazo terminou");
        expect(text).not.toContain("SANDBOX-PIX");
    });

    it.each([
        [0, "O reembolso é integral: R$ 333,33"],
        [7, "o reembolso é de R$ 166,67 dos R$ 333,33 pagos"],
        [11, "não há reembolso tão perto do passeio"],
    ])("gives the payer's own refund when the trip is cancelled after %i days", async (days, refund) => {
        const { booking, bia, caio, act } = await groupWithOnePaid();
        await pay(visitor, booking.paymentUrl);
        await setClock(visitor, START + days * DAY_MS);
        await act("cancel");
        expect(await read(bia)).toContain("Passeio cancelado Ana cancelou a reserva");
        expect(await read(bia)).toContain(refund);
        expect(await read(caio)).toContain("Ana pagou esta parte, e é quem recebe o reembolso");
    });

    it("gives the owner's reason", async () => {
        const { booking, bia, owner, act } = await groupWithOnePaid();
        await pay(visitor, booking.paymentUrl);
        await act("call-off", { reason: "weather" }, owner);
        expect(await read(bia)).toContain("Motivo: mau tempo. O reembolso é integral");
    });
});

describe("the group link", () => {
    it("leads each name to its share, and shows who has paid", async () => {
        const { shares, groupUrl, paymentUrl } = await (await newOuting(server, 90_909)).asGroup(["Ana", "Bia", ""]);
        await pay(visitor, shares[1].linkUrl);
        expect(await read(groupUrl)).toContain("Ana R$ 333,34 A pagar Bia R$ 333,33 Pago Cota 3 R$ 333,33 A pagar");
        expect((await ok(visitor.get(groupUrl))).match(/\/pay\/[\w-]+/g)).toEqual(
            shares.map((share) => new URL(share.linkUrl).pathname)
        );

        await pay(visitor, paymentUrl);
        expect(await read(groupUrl)).toMatch(/Passeio confirmado!.*3 de 3 cotas pagas/);
    });
});
