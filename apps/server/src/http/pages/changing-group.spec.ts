import { DAY_MS } from "@boat-rental/core";
import { afterAll, describe, expect, it } from "vitest";
import { ok } from "../../testing/api-client";
import { openAttempt, pay, setClock, settle } from "../../testing/fixtures";
import { browserOf, newOuting, phoneOf } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read, submit } = browserOf(server);
afterAll(server.close);

const paymentIdOf = ({ url }) => url.split("/").at(-1);
const pixCodeOf = ({ text }) => /SANDBOX-PIX[\w-]+/.exec(text)?.[0];

/** R$ 1.000 among four. */
async function groupOfFour(labels = ["Ana", "Bia", "Caio", "Davi"]) {
    const outing = await newOuting(server, 90_909);
    const booking = await outing.asGroup(labels);
    return { ...outing, booking, shares: booking.shares };
}

describe("two friends who pick one unnamed share", () => {
    it("each get their own Pix code, and only the one who paid is told so", async () => {
        const { linkUrl } = (await groupOfFour(["", "", "", ""])).shares[1];
        const [bia, caio] = [phoneOf(server), phoneOf(server)];
        const bias = await bia.pay(await bia.open(linkUrl), { method: "pix", payerName: "Bia Lima" });
        const caiosForm = await caio.open(linkUrl);
        expect([pixCodeOf(caiosForm), caiosForm.text]).toEqual([undefined, expect.stringContaining("outro aparelho")]);
        const caios = await caio.pay(caiosForm, { method: "pix" });
        expect(pixCodeOf(caios)).not.toBe(pixCodeOf(bias));
        expect(pixCodeOf(await bia.open(linkUrl))).toBe(pixCodeOf(bias));

        await settle(visitor, paymentIdOf(bias));
        expect((await bia.open(linkUrl)).text).toMatch(/Sua parte está paga.*Quem pagou Bia Lima/);
        for (const url of [linkUrl, caios.url]) {
            expect((await caio.open(url)).text).toMatch(/Outra pessoa pagou esta parte antes Quem pagou: Bia Lima/);
        }
        expect(await read(linkUrl)).toContain("Esta parte já está paga");
    });
});

describe("paying for several", () => {
    it("takes one card plan for a couple, and keeps both shares through a decline", async () => {
        const { booking, shares, reload } = await groupOfFour();
        const phone = phoneOf(server);
        const form = await phone.open(`${booking.groupUrl}/pay?cota=2&cota=3`);
        expect(form.text).toMatch(/Partes de Bia e Caio R\$ 500,00.*10 × R\$ 50,00/);
        const card = await phone.pay(form, { method: "card", installments: "10", payerName: "Bia Lima" });
        expect(card.text).toContain("Partes de Bia e Caio R$ 500,00");

        await settle(visitor, paymentIdOf(card), "failed");
        const retry = await phone.open(card.url);
        expect(retry.text).toMatch(/ou pague com Pix.*Partes de Bia e Caio R\$ 500,00/);
        await settle(visitor, paymentIdOf(await phone.pay(retry, { method: "pix", payerName: "Bia Lima" })));
        expect((await reload(booking)).shares.map(({ status }) => status)).toEqual(["open", "paid", "paid", "open"]);
        expect(await read(shares[2].linkUrl)).toContain("Quem pagou Bia Lima Referente a Partes de Bia e Caio");
    });

    it("asks again, with the new amount and the typed name, when one of them has paid meanwhile", async () => {
        const { booking, shares, reload } = await groupOfFour();
        const phone = phoneOf(server);
        const form = await phone.open(`${booking.groupUrl}/pay?cota=2&cota=3`);
        await pay(visitor, shares[2].linkUrl);
        const again = await phone.pay(form, { method: "pix", payerName: "Bia Lima" });
        expect([again.status, again.text]).toEqual([
            409,
            expect.stringMatching(/O valor mudou.*Parte de Bia R\$ 250,00/),
        ]);
        expect(again.body).toContain('value="Bia Lima"');
        expect((await reload(booking)).payments).toHaveLength(1);
        expect(pixCodeOf(await phone.pay(again, { method: "pix" }))).toBeDefined();
    });

    it("says why there is no form", async () => {
        const { booking, shares } = await groupOfFour();
        await pay(visitor, shares[1].linkUrl);
        expect(await read(`${booking.groupUrl}/pay`)).toContain("Marque por quem você vai pagar");
        expect(await read(`${booking.groupUrl}/pay?cota=2&cota=99`)).toContain("Não há mais nada a pagar");
    });
});

describe("each friend's same link", () => {
    it("explains a dropout", async () => {
        const { booking, shares, regroup } = await groupOfFour();
        const [ana, bia, caio, davi] = shares;
        for (const { linkUrl } of [bia, caio]) await pay(visitor, linkUrl);
        const phone = phoneOf(server);
        const stale = await phone.open(davi.linkUrl);
        await regroup(booking, [ana, bia, davi]);
        await server.jobs.runUntilIdle();

        expect(await read(bia.linkUrl)).toContain(
            "O grupo mudou de 4 para 3 cotas. A sua parte agora é R$ 333,33: R$ 250,00 já estão pagos, e faltam R$ 83,33."
        );
        expect(await read(caio.linkUrl)).toMatch(/Esta cota saiu do grupo.*Reembolso de R\$ 250,00 Devolvido/);
        expect(await read(booking.groupUrl)).toMatch(
            /já devolvemos R\$ 250,00.*Bia Faltam R\$ 83,33.*Caio Saiu do grupo Reembolsado/
        );
        expect((await phone.pay(stale, { method: "card" })).text).toMatch(/O valor mudou.*R\$ 333,33/);
    });

    it("explains newcomers to everyone but them", async () => {
        const { booking, shares, regroup } = await groupOfFour();
        await pay(visitor, shares[1].linkUrl);
        const after = await regroup(booking, [...shares, { label: "Eva" }]);
        expect(await read(shares[1].linkUrl)).toMatch(/A sua parte agora é R\$ 200,00\..*Reembolso de R\$ 50,00/);
        expect(await read(after.shares[4].linkUrl)).not.toContain("O grupo mudou");
    });

    it("leads to the same friend's share of the new booking after a rebook", async () => {
        const { booking, shares, regroup, renter } = await groupOfFour();
        const [ana, bia, caio, davi] = shares;
        await pay(visitor, davi.linkUrl);
        await regroup(booking, [ana, caio, davi]);
        await setClock(visitor, START + 2 * DAY_MS);
        const again = await ok(renter.post(`/bookings/${booking.id}/rebook`, {}));

        const leadsTo = async (url) => /href="([^"]+)">Ir para a nova reserva/.exec(await ok(visitor.get(url)))?.[1];
        expect(await leadsTo(booking.groupUrl)).toBe(again.groupUrl);
        expect(await leadsTo(davi.linkUrl)).toBe(again.shares.find(({ label }) => label === "Davi").linkUrl);
        expect(await leadsTo(bia.linkUrl)).toBeUndefined();
        expect(await read(davi.linkUrl)).toContain("O reembolso é integral: R$ 250,00");
    });
});

it("offers Pix after a declined card in Installments mode, on the same hold", async () => {
    const { alone, reload } = await newOuting(server);
    const booking = await alone({ paymentMode: "installments", installments: 12 });
    await settle(visitor, await openAttempt(visitor, booking.paymentUrl, "card", 12), "failed");
    expect(await read(booking.paymentUrl)).toContain("Pagar R$ 2.200,00 com Pix");

    const { headers } = await submit(`${booking.paymentUrl}/pix`, { method: "pix" });
    expect(await read(headers.get("location"))).toContain("SANDBOX-PIX");
    expect(await reload(booking)).toMatchObject({ paymentMode: "full", holdUntil: booking.holdUntil });
});
