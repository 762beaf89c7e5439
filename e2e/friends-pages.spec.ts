import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { button, SATURDAY, test } from "./support/organiser";
import { openPix, payByCard, payByPix } from "./support/payment-pages";

const title = (page) => page.getByRole("heading", { level: 1 });
const link = (page, name) => page.getByRole("link", { name });

/** In view, and not under the bar that holds the main button. */
async function expectAboveTheBar(page, control) {
    const [box, bar] = [await control.boundingBox(), await page.locator(".bar").boundingBox()];
    expect(box.y + box.height).toBeLessThan(bar.y);
}

test("a friend sees Pix or card before the button acts, also after the group has changed", async ({
    page,
    organiser,
}) => {
    const { id, shares } = await organiser.bookGroup(["Ana", "Maria Aparecida dos Santos", "Caio", "Davi"]);
    const expectChoiceInView = async () => {
        for (const name of [/^Pix/, /^Cartão/]) await expectAboveTheBar(page, page.getByRole("radio", { name }));
    };
    await page.goto(shares[1].linkUrl);
    await expectChoiceInView();
    await expectAboveTheBar(page, page.getByLabel("Seu nome"));

    await payByPix(page, { payerName: "Cida" });
    await ok(organiser.api.send("PUT", `/bookings/${id}/group`, { shares: shares.slice(0, 3) }));
    await expect(page.getByText("faltam R$ 83,33")).toBeVisible({ timeout: 30_000 });
    await expectChoiceInView();
});

test("two friends on one unnamed share get a code each, and the slower one is told", async ({
    page,
    browser,
    organiser,
}) => {
    const { shares } = await organiser.bookGroup(["", "", ""]);
    const other = await browser.newPage();
    await Promise.all([page, other].map((phone) => phone.goto(shares[1].linkUrl)));
    for (const phone of [page, other]) await openPix(phone);
    const codes = await Promise.all([page, other].map((phone) => phone.getByLabel("Pix Copia e Cola").inputValue()));
    expect(codes[0]).not.toBe(codes[1]);

    await payByPix(other, { payerName: "Bia Lima" });
    await expect(title(other)).toHaveText("Sua parte está paga");
    await expect(title(page)).toHaveText("Outra pessoa pagou esta parte antes");
    await expect(page.getByText("Quem pagou: Bia Lima")).toBeVisible();
    await expect(link(page, /^Ver o grupo/)).toBeInViewport();
    await other.close();
});

test("a declined card plan offers Pix on the same hold", async ({ page, organiser }) => {
    const { paymentUrl, holdUntil } = await organiser.book(SATURDAY, { paymentMode: "installments", installments: 12 });
    await payByCard(page, { link: paymentUrl, outcome: "failed" });
    await expect(button(page, /com Pix$/)).toBeInViewport();
    await button(page, /com Pix$/).click();
    await link(page, "Simular o pagamento").click();
    await button(page, "Simular pagamento aprovado").click();
    await expect(title(page)).toHaveText("Passeio confirmado!");
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed", holdUntil }]);
});

test.describe("without JavaScript", () => {
    test.use({ javaScriptEnabled: false });

    test("a couple pays once, leaves an e-mail, and gets the day's details and a receipt", async ({
        page,
        server,
        organiser,
    }) => {
        const { groupUrl, paymentUrl, code } = await organiser.bookGroup(["Ana", "Bia", "Caio", "Davi"]);
        await page.goto(groupUrl);
        await page.getByText("Pagar por mais de uma pessoa").click();
        for (const name of [/^Bia/, /^Caio/]) await page.getByRole("checkbox", { name }).check();
        await button(page, "Continuar").click();
        await expect(title(page)).toHaveText("Pagar 2 partes de uma vez");
        await payByPix(page, { payerName: "Bia Lima" });
        await expect(page.getByText("2 de 4 cotas pagas")).toBeVisible();

        await page.getByLabel("Quer receber avisos").fill("bia@example.com");
        await button(page, "Receber avisos").click();
        await expect(page.getByRole("status")).toBeInViewport();
        await server.pay(paymentUrl);
        const { items } = await server.call("GET", "/stand-in/mail?to=bia@example.com");
        await page.goto(/http\S+\/pay\/[\w-]+$/m.exec(items.at(-1).text)[0]);
        await expect(page.getByText(`Código da reserva: ${code}`)).toBeVisible();
        await expect(link(page, "Ligar")).toHaveAttribute("href", /^tel:\+55/);

        await link(page, "Recibo para imprimir").click();
        await expect(page.getByText("Bia Lima")).toBeVisible();
    });
});

test("the new pages are accessible, and fit 320 points", async ({ page, server, organiser }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const { groupUrl, paymentUrl, shares } = await organiser.bookGroup(["Ana", "W".repeat(40), "Caio", "Davi"]);
    async function expectUsable(url) {
        await page.goto(url);
        await expectAccessible(page);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }
    await expectUsable(`${groupUrl}/pay`);
    await expectUsable(`${groupUrl}/pay?cota=2&cota=3`);
    await server.pay(shares[1].linkUrl);
    await server.pay(paymentUrl);
    for (const url of [groupUrl, shares[1].linkUrl, `${shares[1].linkUrl}/receipt`]) await expectUsable(url);
});
