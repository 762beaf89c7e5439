import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import QRCode from "qrcode";
import sharp from "sharp";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { ok } from "../../testing/api-client";
import { openAttempt, pay, settle } from "../../testing/fixtures";
import { browserOf, newOuting, textOf } from "../../testing/pages";
import { startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
const { read, submit } = browserOf(server);
afterAll(server.close);

const htmlOf = (url: string) => ok(visitor.get(url));
const download = async (url: string) =>
    (await server.app.inject({ url, headers: { "accept-encoding": "gzip, br" } })).rawPayload;
const pixelsOf = (png: Buffer) => sharp(png).removeAlpha().greyscale().raw().toBuffer();
const showsQrCodeOf = async (url: string, text: string) =>
    (await pixelsOf(await download(url))).equals(await pixelsOf(await QRCode.toBuffer(text, { scale: 16 })));
const offered = (html: string, name: string) =>
    [...html.matchAll(new RegExp(`name="${name}" value="(\\w+)"( checked| disabled)?`, "g"))].map(
        ([, value, flag = ""]) => value + flag
    );

describe("an unpaid link", () => {
    it("tells a friend whose share it is, the trip, the amount, the deadline and who has paid", async () => {
        const { shares } = await (await newOuting(server, 90_909)).asGroup();
        await pay(visitor, shares[0].linkUrl);

        const text = await read(shares[1].linkUrl);
        for (const fact of [
            "Ana chamou você",
            "Parte de Bia R$ 333,33",
            "Barco de Teste",
            "sábado, 13 de março de 2027 09:00 horário de Brasília",
            "1 de 3 cotas pagas",
            "Prazo: qua, 3 mar, 09:00 (faltam 48 h)",
            "nenhum dinheiro é movimentado",
        ])
            expect(text).toContain(fact);
        expect(offered(await htmlOf(shares[1].linkUrl), "method")).toEqual(["pix checked", "card"]);
    });

    it("starts Installments mode on the chosen count, by card only", async () => {
        const { paymentUrl } = await (await newOuting(server)).alone({ paymentMode: "installments", installments: 12 });
        const html = await htmlOf(paymentUrl);
        expect(offered(html, "method")).toEqual(["card checked"]);
        expect(offered(html, "installments").at(-1)).toBe("12 checked");
        expect(textOf(html)).toContain("12 × R$ 183,33 1ª de R$ 183,37");
    });

    it("offers Full mode no installments", async () => {
        const html = await htmlOf((await (await newOuting(server)).alone()).paymentUrl);
        expect(offered(html, "method")).toEqual(["pix checked", "card"]);
        expect(offered(html, "installments")).toEqual([]);
    });

    it("allows 3 installments of R$ 150,00 and 2 of R$ 149,99, in the picker and on the server", async () => {
        const { shares } = await (await newOuting(server, 27_272)).asGroup(["Ana", "Bia"]);
        expect(shares.map((share) => share.amountCents)).toEqual([150_00, 149_99]);
        expect(offered(await htmlOf(shares[0].linkUrl), "installments")).toEqual(["1 checked", "2", "3"]);
        expect(offered(await htmlOf(shares[1].linkUrl), "installments")).toEqual(["1 checked", "2"]);

        const inThree = { method: "card", installments: "3" };
        expect((await submit(`${shares[0].linkUrl}/attempts`, inThree)).status).toBe(303);
        const refused = await submit(`${shares[1].linkUrl}/attempts`, { ...inThree, payerName: 'Bia "B"' });
        expect(refused.status).toBe(422);
        expect(textOf(refused.body)).toContain("no máximo 2 ×");
        expect(offered(refused.body, "method")).toEqual(["pix", "card checked"]);
        expect(refused.body).toContain('value="Bia &quot;B&quot;"');
    });

    it("shows a method without a gateway as unavailable", async () => {
        const { shares } = await (await newOuting(server)).asGroup();
        vi.spyOn(server.context.gateways[0], "methods", "get").mockReturnValue(["pix"]);
        const html = await htmlOf(shares[1].linkUrl);
        vi.restoreAllMocks();
        expect(offered(html, "method")).toEqual(["pix checked", "card disabled"]);
        expect(offered(html, "installments")).toEqual([]);
        expect(textOf(html)).toContain("Indisponível: este site ainda não recebe cartões");
        expect(textOf(html)).toContain("O app do seu banco pode oferecer o parcelamento do Pix");
    });

    it("has a QR picture of itself, as the group link has", async () => {
        const { shares, groupUrl } = await (await newOuting(server)).asGroup();
        for (const url of [shares[1].linkUrl, groupUrl]) expect(await showsQrCodeOf(`${url}/qr.png`, url)).toBe(true);
    });

    it("asks the organiser for the rest, and leads only the organiser back to the app", async () => {
        const { id, shares, paymentUrl } = await (await newOuting(server, 90_909)).asGroup();
        await pay(visitor, shares[1].linkUrl);
        const html = await htmlOf(paymentUrl);
        expect(textOf(html)).toContain("Restante do grupo (2 cotas) R$ 666,67");
        expect(html).toContain(`href="abordo://trips/${id}"`);
        expect(html).toContain(`href="/app/trips/${id}"`);
        expect(await htmlOf(shares[2].linkUrl)).not.toContain(id);
    });
});

describe("an attempt", () => {
    it("is the same one for a form, a JSON post and a reload", async () => {
        const { linkUrl } = (await (await newOuting(server)).asGroup()).shares[1];
        const form = await submit(`${linkUrl}/attempts`, { method: "pix", installments: "4", payerName: "" });
        const json = await visitor.post(`${linkUrl}/attempts`, { method: "pix" });
        expect([form.status, json.status]).toEqual([303, 201]);
        expect(form.headers.get("location")).toBe(json.body.url);

        const code = /SANDBOX-PIX[\w-]+/.exec(await read(json.body.url))[0];
        expect(await read(linkUrl)).toContain(code);
        expect(offered(await htmlOf(`${linkUrl}?trocar`), "method")).toEqual(["pix checked", "card"]);
        expect(await showsQrCodeOf(`${json.body.url}/qr.png`, code)).toBe(true);
    });

    it("shows pending, then a failure with Retry on the same choice", async () => {
        const { linkUrl } = (await (await newOuting(server)).asGroup()).shares[1];
        const paymentId = await openAttempt(visitor, linkUrl, "card", 4);
        expect(await htmlOf(linkUrl)).toContain(`href="${server.url}/sandbox/checkout/`);

        await settle(visitor, paymentId, "pending");
        expect(await read(linkUrl)).toContain("Pagamento em análise");

        await settle(visitor, paymentId, "failed");
        const html = await htmlOf(`${linkUrl}/attempts/${paymentId}`);
        expect(textOf(html)).toMatch(/O cartão não foi aprovado.*Tentar de novo/);
        expect(offered(html, "installments")).toContain("4 checked");
    });

    it("withdraws a Pix code for the rest once a friend has paid part of it", async () => {
        const { shares, paymentUrl } = await (await newOuting(server, 90_909)).asGroup();
        const attempt = `${paymentUrl}/attempts/${await openAttempt(visitor, paymentUrl)}`;
        await pay(visitor, shares[1].linkUrl);
        const text = await read(attempt);
        expect(text).toMatch(/O valor a pagar mudou.*R\$ 666,67/);
        expect(text).not.toContain("SANDBOX-PIX");
        expect(await read(`${attempt}/status`)).toContain("Este código não vale mais");
    });

    it("keeps the form when the gateway is down, and resumes afterwards", async () => {
        const outing = await newOuting(server);
        const booking = await outing.asGroup();
        const fields = { method: "card", installments: "5", payerName: "Beatriz" };
        vi.spyOn(server.context.gateways[0], "openCharge").mockRejectedValueOnce(new Error("down"));

        const refused = await submit(`${booking.shares[1].linkUrl}/attempts`, fields);
        expect(refused.status).toBe(503);
        expect(textOf(refused.body)).toContain("nada foi cobrado");
        expect(offered(refused.body, "installments")).toContain("5 checked");
        expect(refused.body).toContain('value="Beatriz"');

        expect((await submit(`${booking.shares[1].linkUrl}/attempts`, fields)).status).toBe(303);
        expect((await outing.reload(booking)).payments).toMatchObject([{ payerName: "Beatriz", installments: 5 }]);
    });

    it("names what is wrong: as a page for a form, and as JSON for a program", async () => {
        const { linkUrl } = (await (await newOuting(server)).asGroup()).shares[1];
        const payerName = "a".repeat(101);
        const form = await submit(`${linkUrl}/attempts`, { method: "pix", payerName });
        expect(textOf(form.body)).toContain("Use um nome de até 100 caracteres");
        expect(form.body).toContain(`value="${payerName}"`);
        expect(textOf((await submit(`${linkUrl}/attempts`, {})).body)).toContain("Escolha uma das formas");
        const huge = await submit(`${linkUrl}/attempts`, { payerName: "a".repeat(100_000) });
        expect([huge.status, textOf(huge.body)]).toEqual([413, expect.stringContaining("grande demais")]);

        const json = await visitor.post(`${linkUrl}/attempts`, { method: "pix", payerName });
        expect([form.status, json.status, json.body.fields]).toEqual([422, 422, { payerName: "too_long" }]);
    });

    it("is limited to 30 a minute from one address, with a page that says to wait", async () => {
        const limited = await startTestServer({ guards: { rateLimits: true } });
        onTestFinished(limited.close);
        const { paymentUrl } = await (await newOuting(limited)).alone();
        const post = () => browserOf(limited).submit(`${paymentUrl}/attempts`, { method: "pix" });
        for (let count = 0; count < 30; count++) expect((await post()).status).toBe(303);
        const { status, body } = await post();
        expect([status, textOf(body)]).toEqual([429, expect.stringContaining("Espere um minuto")]);
    });

    it("answers a stale form with the receipt", async () => {
        const { linkUrl } = (await (await newOuting(server)).asGroup()).shares[1];
        await pay(visitor, linkUrl);
        const { status, body } = await submit(`${linkUrl}/attempts`, { method: "pix" });
        expect([status, textOf(body)]).toEqual([409, expect.stringContaining("Sua parte está paga")]);
    });
});

describe("every page", () => {
    async function busyGroup(labels: string[]) {
        const outing = await newOuting(server, 200_000, { vessel: { capacity: 20 } });
        const booking = await outing.asGroup(labels);
        const [first, second, third] = booking.shares.map((share) => share.linkUrl);
        const { paymentId } = await ok(
            visitor.post(`${first}/attempts`, { method: "pix", payerName: "Pagador Oculto" })
        );
        await settle(visitor, paymentId);
        const attempt = `${second}/attempts/${await openAttempt(visitor, second)}`;
        return { ...outing, booking, urls: [first, second, third, attempt, booking.paymentUrl, booking.groupUrl] };
    }

    it("is private, changes nothing, and shows labels as text", async () => {
        const label = '"><script>{{amount}}$&</script>';
        const { renter, booking, reload, urls } = await busyGroup([label, label, label]);
        const before = await reload(booking);
        for (const url of urls) {
            const { headers, body } = await visitor.get(url);
            expect(Object.fromEntries(headers)).toMatchObject({
                "cache-control": "no-store",
                "referrer-policy": "no-referrer",
                "x-robots-tag": expect.stringContaining("noindex"),
                "content-security-policy": expect.stringMatching(/^default-src 'none'; style-src 'self'/),
            });
            expect(body).toContain(
                '<meta property="og:title" content="Passeio de barco: Barco de Teste, sáb, 13 mar">'
            );
            const { cpf, email } = renter.user;
            for (const secret of [cpf, email, "987654321", "Sobrenome", "Otto", "MAC-", "<script>"])
                expect(body).not.toContain(secret);
            expect(body.includes("Oculto")).toBe(url === urls[0]);
        }
        expect(await read(urls[2])).toContain("Parte de &quot;&gt;&lt;script&gt;{{amount}}$&amp;&lt;/script&gt;");
        expect(await reload(booking)).toEqual(before);
    });

    it("takes at most 14 KB compressed, with its style and script", async () => {
        for (const url of (await busyGroup(["Ana", ...Array.from({ length: 19 }, () => randomUUID())])).urls) {
            const page = await download(url);
            const assets = String(gunzipSync(page)).match(/\/pages\/\w+\.(css|js)/g);
            expect(assets).toHaveLength(2);
            expect(Buffer.concat([page, ...(await Promise.all(assets.map(download)))]).length).toBeLessThan(14_000);
        }
    });

    it("is found through a link copied with punctuation", async () => {
        const { pathname } = new URL((await (await newOuting(server)).asGroup()).groupUrl);
        for (const tail of [".", "/", ")!", "%20"])
            expect((await visitor.get(pathname + tail)).headers.get("location")).toBe(pathname);
    });

    it("is a friendly 404 for an unknown or cut link, or another link's attempt", async () => {
        const [first, , , attempt] = (await busyGroup(["Ana", "Bia", "Caio"])).urls;
        const unknown = "x".repeat(22);
        for (const url of [
            `/pay/${unknown}`,
            `/group/${unknown}`,
            `/pay/${unknown}/qr.png`,
            `/sandbox/checkout/${unknown}`,
            first.slice(0, -3),
            `${first}/more`,
            `${first}/attempts/${attempt.split("/").at(-1)}`,
        ]) {
            const { status, body } = await visitor.get(url);
            expect([status, textOf(body)]).toEqual([404, expect.stringContaining("Não encontramos este link")]);
        }
        expect((await submit(`/pay/${unknown}/attempts`, { method: "pix" })).body).toContain("Não encontramos");
    });
});
