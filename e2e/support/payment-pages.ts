import { expect, type Page } from "@playwright/test";

export type Outcome = "succeeded" | "failed" | "pending";

export const TEST_CARDS: Record<Outcome, string> = {
    succeeded: "4111 1111 1111 1111",
    failed: "4000 0000 0000 0002",
    pending: "4000 0000 0000 0044",
};

const PIX_BUTTONS: Record<Outcome, string> = {
    succeeded: "Simular pagamento aprovado",
    failed: "Simular falha",
    pending: "Deixar em análise",
};

interface Payment {
    /** Left out, the page is already on the link. */
    link?: string;
    outcome?: Outcome;
    payerName?: string;
}

async function submitChoice(
    page: Page,
    method: RegExp,
    { link, payerName }: Payment,
    installments?: number
): Promise<void> {
    if (link) await page.goto(link);
    const submit = page.getByRole("button", { name: /^(Pagar agora|Tentar de novo)$/ });
    const changeMethod = page.getByRole("link", { name: "Mudar a forma de pagamento" });
    await expect(submit.or(changeMethod)).toBeVisible();
    if (await changeMethod.isVisible()) await changeMethod.click();

    await page.getByRole("radio", { name: method }).check();
    if (installments) await page.getByRole("radio", { name: new RegExp(`^${installments} ×`) }).check();
    if (payerName) await page.getByLabel("Seu nome").fill(payerName);
    await submit.click();
}

/** Goes as far as the page with the Pix code. */
export async function openPix(page: Page, payment: Payment = {}): Promise<void> {
    await submitChoice(page, /^Pix/, payment);
    await expect(page.getByLabel("Pix Copia e Cola")).toBeVisible();
}

/** Ends on the attempt's page, which then shows the outcome. */
export async function payByPix(page: Page, payment: Payment = {}): Promise<void> {
    await openPix(page, payment);
    await page.getByRole("link", { name: "Simular o pagamento" }).click();
    await page.getByRole("button", { name: PIX_BUTTONS[payment.outcome ?? "succeeded"] }).click();
    await page.waitForURL(/\/attempts\//);
}

/** Ends on the attempt's page, which then shows the outcome. Needs JavaScript, which leads on to the card form. */
export async function payByCard(page: Page, payment: Payment & { installments?: number } = {}): Promise<void> {
    await submitChoice(page, /^Cartão/, payment, payment.installments);
    await page.getByLabel("Número do cartão").fill(TEST_CARDS[payment.outcome ?? "succeeded"]);
    await page.getByRole("button", { name: /^Pagar R\$/ }).click();
    await page.waitForURL(/\/attempts\//);
}
