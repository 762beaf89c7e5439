import { randomUUID } from "node:crypto";
import { DAY_MS } from "@boat-rental/core";
import { afterAll, expect, it, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { pay, setClock } from "../../testing/fixtures";
import { browserOf, mailTo, newOuting, textOf } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read, submit } = browserOf(server);
afterAll(server.close);

/** Bia has paid her third of R$ 1.000, and left her e-mail. */
async function followedGroup() {
    const outing = await newOuting(server, 90_909);
    const booking = await outing.asGroup();
    const { linkUrl } = booking.shares[1];
    const email = `${randomUUID()}@example.com`;
    await pay(visitor, linkUrl);
    const saved = await submit(`${linkUrl}/news`, { email: ` ${email.toUpperCase()} ` });
    expect(textOf(saved.body)).toContain(`os avisos vão para ${email}`);
    return {
        ...outing,
        booking,
        linkUrl,
        email,
        news: async () => (await mailTo(server, email)).map(({ subject }) => subject.split(":")[0]),
        isStored: async () =>
            (await server.db.selectFrom("followers").select("id").where("email", "=", email).execute()).length > 0,
    };
}

it("tells a friend of each change, the confirmation, the cancellation and their own refunds", async () => {
    const { booking, linkUrl, email, news, regroup, renter, owner } = await followedGroup();
    const steps = [
        () => regroup(booking, [...booking.shares, { label: "Davi" }]),
        () => pay(visitor, booking.paymentUrl),
        () => ok(owner.post(`/bookings/${booking.id}/postpone`, { reason: "weather" })),
        () => ok(renter.post(`/bookings/${booking.id}/change-date`, { date: "2027-03-21" })),
        () => ok(renter.post(`/bookings/${booking.id}/cancel`)),
    ];
    for (const step of steps) await server.jobs.runUntilIdle().then(step);
    await server.jobs.runUntilIdle();

    expect((await news()).sort()).toEqual(
        [
            "Avisos ativados",
            "O grupo mudou",
            "Reembolso feito",
            "Passeio confirmado",
            "Passeio adiado",
            "Nova data",
            "Passeio cancelado",
            "Reembolso feito",
        ].sort()
    );
    const texts = (await mailTo(server, email)).map(({ text }) => text);
    expect(texts.join().match(/R\$ [\d,]+ voltaram/g)).toEqual(["R$ 83,33 voltaram", "R$ 250,00 voltaram"]);
    for (const text of texts) expect(text).toMatch(new RegExp(`${linkUrl}.*/stop/`, "s"));
    expect(await read(linkUrl)).not.toContain(email);
});

it("stops at the button behind the stop link, and not when the link is only fetched", async () => {
    const { booking, email, news, isStored } = await followedGroup();
    const [stop] = /http\S+\/stop\/\S+/.exec((await mailTo(server, email))[0].text);
    expect(await read(stop)).toContain("Parar os avisos deste passeio?");
    expect(await isStored()).toBe(true);

    expect(textOf((await submit(stop, {})).body)).toContain("O seu e-mail foi apagado");
    await pay(visitor, booking.paymentUrl);
    expect([await isStored(), await news()]).toEqual([false, ["Avisos ativados"]]);
});

it("erases the address a day after the trip", async () => {
    const { booking, isStored } = await followedGroup();
    await pay(visitor, booking.paymentUrl);
    await setClock(visitor, START + 13 * DAY_MS);
    expect(await isStored()).toBe(true);
    await setClock(visitor, START + 14 * DAY_MS);
    expect(await isStored()).toBe(false);
});

it("keeps the address while a refund is owed", async () => {
    const { news, isStored } = await followedGroup();
    // Letters that are due together leave side by side, in no set order.
    expect(await news()).toEqual(["Avisos ativados"]);
    const refund = vi
        .spyOn(server.context.gateways[0], "refund")
        .mockResolvedValue({ status: "pending", providerRef: null, lastWord: "EM_PROCESSAMENTO" });
    for (const days of [2, 20]) await setClock(visitor, START + days * DAY_MS);
    expect(await isStored()).toBe(true);

    refund.mockRestore();
    for (const days of [20.5, 22]) await setClock(visitor, START + days * DAY_MS);
    expect([await isStored(), await news()]).toEqual([
        false,
        ["Avisos ativados", "Reserva expirada", "Reembolso feito"],
    ]);
});

it("refuses a bad address with what was typed, a fourth address, and a link on which nothing was paid", async () => {
    const { booking, linkUrl, email, news } = await followedGroup();
    const leave = (address, url = linkUrl) => submit(`${url}/news`, { email: address });
    const bad = await leave("bia..l@example.com");
    expect([bad.status, textOf(bad.body)]).toEqual([422, expect.stringContaining("Confira o e-mail")]);
    expect(bad.body).toContain('value="bia..l@example.com"');

    for (const address of [email, "b@example.com", "c@example.com"]) expect((await leave(address)).status).toBe(200);
    expect(await news()).toEqual(["Avisos ativados"]);
    expect(textOf((await leave("d@example.com")).body)).toContain("já recebeu 3 e-mails");
    expect((await leave("d@example.com", booking.shares[2].linkUrl)).status).toBe(409);
});
