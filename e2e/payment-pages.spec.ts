import type { Page } from "@playwright/test";
import { settle } from "../apps/server/src/testing/fixtures";
import { expect, expectAccessible } from "./support";
import { button, copyWith, SATURDAY, test } from "./support/organiser";
import { openPix, payByCard, payByPix } from "./support/payment-pages";

const title = (page: Page) => page.getByRole("heading", { level: 1 });
const link = (page: Page, name: string | RegExp) => page.getByRole("link", { name });
const paymentIdOf = (page: Page) => page.url().split("/").at(-1) ?? "";
const selectedText = (page: Page) =>
    page.getByLabel("Pix Copia e Cola").evaluate((code) => code.value.slice(code.selectionStart, code.selectionEnd));

test.use({ timezoneId: "Asia/Tokyo" });

test("a friend picks their name, copies the Pix code, and watches the trip turn confirmed", async ({
    page,
    server,
    organiser,
}) => {
    const { groupUrl, shares } = await organiser.bookGroup(["Ana", "<script>", "Caio"]);
    await page.goto(groupUrl);
    await link(page, "<script>").click();
    await expect(page.getByText("Parte de <script>")).toBeVisible();
    await expect(page.getByText("09:00 horário de Brasília")).toBeVisible();
    await expect(page.getByText(/^Prazo: qua, 6 mar, 09:00/)).toBeVisible();

    await openPix(page);
    const paymentId = paymentIdOf(page);
    const code = await copyWith(page, "Copiar código");
    await page.goto(shares[1].linkUrl);
    await expect(page.getByLabel("Pix Copia e Cola")).toHaveValue(code);

    await page.getByLabel("Pix Copia e Cola").focus();
    await server.pay(shares[0].linkUrl);
    await expect(page.getByText("1 de 3 cotas pagas")).toBeVisible();
    expect(await selectedText(page)).toBe(code);

    await settle(organiser.api, paymentId);
    await expect(title(page)).toHaveText("Sua parte está paga");
    await server.pay(shares[2].linkUrl);
    await expect(title(page)).toHaveText("Passeio confirmado!", { timeout: 30_000 });
    await expect(link(page, "Como chegar")).toBeVisible();
});

test("a declined card keeps the choice and the name for Retry", async ({ page, organiser }) => {
    const { shares } = await organiser.bookGroup();
    await payByCard(page, { link: shares[1].linkUrl, installments: 3, payerName: "Beatriz", outcome: "failed" });
    await expect(page.getByRole("alert")).toContainText("O cartão não foi aprovado");
    await expect(page.getByRole("radio", { name: /^3 ×/ })).toBeChecked();

    await button(page, "Tentar de novo").click();
    await link(page, "Voltar ao A Bordo").click();
    await link(page, "Informar o cartão").click();
    await button(page, /Aprovado$/).click();
    await expect(title(page)).toHaveText("Sua parte está paga");
    expect((await organiser.bookings())[0].payments).toMatchObject([
        { status: "failed" },
        { status: "succeeded", installments: 3, payerName: "Beatriz" },
    ]);
});

test.describe("without JavaScript", () => {
    test.use({ javaScriptEnabled: false });

    test("Pix reports the payment in place, and never reloads under the code", async ({ page, organiser }) => {
        const { shares } = await organiser.bookGroup();
        await page.goto(shares[1].linkUrl);
        await page.getByRole("radio", { name: /^Cartão/ }).check();
        await page.getByRole("radio", { name: /^4 ×/ }).check();
        await openPix(page);
        const status = page.frameLocator("iframe");
        await expect(status.getByText("Aguardando o Pix")).toBeVisible();
        await page.getByLabel("Pix Copia e Cola").selectText();

        await settle(organiser.api, paymentIdOf(page));
        const receipt = status.getByRole("link", { name: "Pix recebido" });
        await expect(receipt).toBeVisible();
        expect(await selectedText(page)).toMatch(/^SANDBOX-PIX/);
        await receipt.click();
        await expect(title(page)).toHaveText("Sua parte está paga");
    });

    test("12 installments go from pending to confirmed by themselves", async ({ page, organiser }) => {
        const { paymentUrl } = await organiser.book(SATURDAY, { paymentMode: "installments", installments: 12 });
        await page.goto(paymentUrl);
        await expect(page.getByRole("radio", { name: "12 × R$ 183,33 1ª de R$ 183,37" })).toBeChecked();
        await button(page, "Pagar agora").click();
        await link(page, "Informar o cartão").click();
        await button(page, /Em análise$/).click();
        await expect(title(page)).toHaveText("Pagamento em análise");

        await settle(organiser.api, paymentIdOf(page));
        await expect(title(page)).toHaveText("Passeio confirmado!", { timeout: 30_000 });
    });
});

for (const colorScheme of ["light", "dark"] as const) {
    test.describe(`on a 320-point phone, ${colorScheme}`, () => {
        test.use({ colorScheme, viewport: { width: 320, height: 568 }, isMobile: true, hasTouch: true });

        test("every state is accessible, fits, and breaks no rule of its own policy", async ({ page, organiser }) => {
            const errors: string[] = [];
            page.on("pageerror", (error) => errors.push(error.message));
            page.on(
                "console",
                (message) => /Content.Security.Policy/.test(message.text()) && errors.push(message.text())
            );
            async function expectUsable(heading: string | RegExp) {
                await expect(title(page)).toHaveText(heading);
                await expectAccessible(page);
                expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
            }

            const { id, groupUrl, paymentUrl } = await organiser.bookGroup(["Ana", "W".repeat(40), ""]);
            await page.goto(groupUrl);
            await expectUsable(/^Ana chamou você/);
            await link(page, "WWW").click();
            await expectUsable(/^Ana chamou você/);
            await openPix(page);
            await expectUsable("Pague com Pix");
            await payByCard(page, { installments: 2, outcome: "failed" });
            await expectUsable("O pagamento não foi concluído");
            await button(page, "Tentar de novo").click();
            await expectUsable("Cartão de teste");
            await button(page, /Em análise$/).click();
            await expectUsable("Pagamento em análise");
            await payByPix(page, { link: paymentUrl });
            await expectUsable("Passeio confirmado!");
            await expect(link(page, "Voltar ao app")).toHaveAttribute("href", `abordo://trips/${id}`);
            await organiser.api.post(`/bookings/${id}/cancel`);
            await page.reload();
            await expectUsable("Passeio cancelado");
            expect(errors).toEqual([]);
        });
    });
}
