import { DAY_MS } from "@boat-rental/core";
import { afterAll, expect, it } from "vitest";
import { ok } from "../../testing/api-client";
import { pay, setClock, settle } from "../../testing/fixtures";
import { browserOf, mailTo, newOuting } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read } = browserOf(server);
afterAll(server.close);

const BOAT = {
    vessel: { name: "Sol, Sal; Mar", contactPhone: "+5524999990000", boardingNote: "Píer 3 <b>\nEND:VEVENT" },
    itinerary: { inclusions: { fuel: "included", drinks: "bring" } },
};

async function group() {
    const outing = await newOuting(server, 90_909, BOAT);
    const booking = await outing.asGroup();
    const confirm = () => pay(visitor, booking.paymentUrl);
    return { ...outing, booking, confirm, links: [booking.groupUrl, booking.shares[1].linkUrl] };
}

it("says what is included, and what rain brings, before anyone pays", async () => {
    const { links } = await group();
    for (const url of links) expect(await read(url)).toContain("Incluso: combustível Você leva: bebidas");
    expect(await read(links[1])).toContain("tem 14 dias para escolher outro dia ou 100% de volta");
});

it("shows the boat's phone and note from confirmation until a day after the trip, and never to a dropout", async () => {
    const { booking, links, confirm, regroup, renter, owner } = await group();
    const [ana, bia, caio] = booking.shares;
    const shown = (urls) => Promise.all(urls.map(async (url) => /99999|Píer/.test(await ok(visitor.get(url)))));
    expect(await shown(links)).toEqual([false, false]);

    await regroup(booking, [ana, bia]);
    await confirm();
    for (const url of links) {
        expect(await read(url)).toMatch(new RegExp(`Píer 3 &lt;b&gt;.*Código da reserva: ${booking.code}`));
        expect(await ok(visitor.get(url))).toMatch(
            /href="tel:\+5524999990000".*href="https:\/\/wa.me\/5524999990000"/s
        );
    }
    expect(await shown([caio.linkUrl])).toEqual([false]);
    expect((await mailTo(server, renter.user.email)).at(-1).text).toMatch(/Píer 3.*\(24\) 99999-0000.*trip\.ics/s);
    expect((await mailTo(server, owner.user.email)).at(-1).text).toContain("(11) 98765-4321");

    await setClock(visitor, START + 13 * DAY_MS);
    expect(await shown(links)).toEqual([true, true]);
    await setClock(visitor, START + 14 * DAY_MS);
    expect(await shown(links)).toEqual([false, false]);
});

it("gives a confirmed trip as one calendar event, which follows a postponement", async () => {
    const { booking, links, confirm, owner, renter } = await group();
    const file = (url = links[0]) => visitor.get(`${url}/trip.ics`);
    const lines = async (url?) => (await ok(file(url))).split("\r\n");
    expect((await file()).status).toBe(404);

    await confirm();
    const id = `UID:${booking.code}@127.0.0.1`;
    expect((await file()).headers.get("content-type")).toContain("text/calendar");
    for (const url of links) {
        const event = await lines(url);
        expect(event).toEqual(
            expect.arrayContaining([id, "DTSTART:20270313T120000Z", "SUMMARY:Passeio de barco: Sol\\, Sal\\; Mar"])
        );
        expect(event.filter((line) => line === "END:VEVENT")).toHaveLength(1);
    }

    await ok(owner.post(`/bookings/${booking.id}/postpone`, { reason: "weather" }));
    expect((await file()).status).toBe(404);
    expect(await read(links[1])).toMatch(
        /Passeio adiado Motivo: mau tempo.*até seg, 15 mar, 09:00.*Nova data a escolher/
    );
    await ok(renter.post(`/bookings/${booking.id}/change-date`, { date: "2027-03-20" }));
    expect(await lines()).toEqual(expect.arrayContaining([id, "SEQUENCE:1", "DTSTART:20270320T120000Z"]));
});

it("prints a receipt with the payer, the operator and the amounts", async () => {
    const { booking, links, confirm, renter } = await group();
    const { paymentId } = await ok(visitor.post(`${links[1]}/attempts`, { method: "pix", payerName: "Bia Lima" }));
    await settle(visitor, paymentId);
    await confirm();
    await setClock(visitor, START + 7 * DAY_MS);
    await ok(renter.post(`/bookings/${booking.id}/cancel`));

    const friends = await read(`${links[1]}/receipt`);
    expect(friends).toMatch(/Barcos de Teste Ltda\. CNPJ 11\.222\.333\/0001-81.*Cancelado.*Quem pagou Bia Lima/);
    expect(friends).toContain("Pago R$ 333,33 Reembolsos R$ 166,67 Pago, menos reembolsos R$ 166,66");
    expect(friends).not.toContain("Sobrenome");
    expect(await read(`${booking.paymentUrl}/receipt`)).toMatch(
        /Bia Lima.*Ana Sobrenome.*Pago R\$ 1\.000,00 Reembolsos R\$ 500,00/
    );
});

it("shows both clocks where the marina keeps its own", async () => {
    const { booking, links, confirm, renter } = await group();
    const manaus = { city: "Manaus", state: "AM", lat: -3.07, lng: -60.09 };
    await server.db.updateTable("marinas").set(manaus).where("id", "=", booking.marina.id).execute();
    await confirm();
    expect(await read(links[1])).toContain("09:00 horário de Brasília (08:00 em Manaus)");
    expect((await mailTo(server, renter.user.email)).at(-1).text).toContain(
        "09:00 (horário de Brasília; 08:00 em Manaus)"
    );
});
