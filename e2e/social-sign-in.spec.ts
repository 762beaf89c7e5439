import type { Page } from "@playwright/test";
import { startOidcProvider } from "../apps/server/src/testing/oidc-provider";
import { codeSentTo, expect, expectAccessible, test as base } from "./support";
import { field, press } from "./support/controls";

const test = base.extend<{ provider: Awaited<ReturnType<typeof startOidcProvider>> }>({
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    provider: async ({}, provide) => {
        const provider = await startOidcProvider();
        await provide(provider);
        provider.stop();
    },
    serverEnv: ({ provider }, provide) => provide(provider.env),
});

test.beforeEach(({ provider, server }) => provider.serve(server.url));

async function openProvider(page: Page, button: string) {
    const [popup] = await Promise.all([page.context().waitForEvent("page"), press(page, button)]);
    return popup;
}

async function signInAtProvider(page: Page, button: string, account: string) {
    const popup = await openProvider(page, button);
    await field(popup, "Account").fill(account);
    await Promise.all([popup.waitForEvent("close"), field(popup, "Account").press("Enter")]);
}

test("a newcomer signs up through the provider, confirms bank details there, and comes back", async ({ page }) => {
    await page.goto("/app/");
    await signInAtProvider(page, "Continue with Farol", "bia");
    await expect(field(page, "Full name")).toHaveValue("Bia Social");
    await field(page, "CPF").fill("529.982.247-25");
    await field(page, "Mobile number").fill("(11) 98765-4321");
    await expectAccessible(page);
    await page.getByRole("dialog").getByRole("button", { name: "Create account" }).click();

    await page.getByRole("tab", { name: "Profile" }).click();
    await press(page, "Payout bank details");
    await field(page, "Bank").fill("Banco do Porto");
    await field(page, "Branch").fill("1234");
    await field(page, "Account number with check digit").fill("12345-6");
    await press(page, "Save");
    await expect(page.getByText("Confirm it is you first.")).toBeVisible();
    await signInAtProvider(page, "Confirm with Farol", "bia");
    await expect(page.getByText("Confirmed. You can go on.")).toBeVisible();
    await press(page, "Save");
    await expect(page.getByText(/Bank details saved/)).toBeVisible();

    await press(page, "Sign out");
    await signInAtProvider(page, "Continue with Farol", "bia");
    await page.getByRole("tab", { name: "Profile" }).click();
    await expect(page.getByText("bia@example.com")).toBeVisible();
});

test("closing the provider's window changes nothing, and a matching e-mail is sent to its password", async ({
    page,
}) => {
    await page.goto("/app/");
    const abandoned = await openProvider(page, "Continue with Farol");
    await expect(field(abandoned, "Account")).toBeVisible();
    await abandoned.close();

    await signInAtProvider(page, "Continue with Farol", "renter");
    await expect(page.getByRole("alert")).toContainText(
        "This e-mail already has an account. Sign in with its password"
    );
});

test("the next person is asked who they are, starts from an empty form, and cannot delete without proof", async ({
    page,
    server,
}) => {
    await page.goto("/app/");
    await signInAtProvider(page, "Continue with Farol", "bia");
    await field(page, "Full name").fill("Beatriz Prado");
    await field(page, "CPF").fill("529.982.247-25");
    await press(page, "Not now");

    await signInAtProvider(page, "Continue with Farol", "caio");
    await expect(page.getByText(/the account of caio@example.com/)).toBeVisible();
    await expect(field(page, "CPF")).toHaveValue("");
    await expect(field(page, "Full name")).toHaveValue("Bia Social");
    await field(page, "CPF").fill("012.345.678-90");
    await field(page, "Mobile number").fill("(11) 98765-4321");
    await page.getByRole("dialog").getByRole("button", { name: "Create account" }).click();

    await page.getByRole("tab", { name: "Profile" }).click();
    await press(page, "Delete my data");
    await press(page, "Delete my data");
    await press(page, "Delete for good");
    await expect(page.getByText("Confirm it is you first.")).toBeVisible();
    await press(page, "Confirm with a code by e-mail");
    await expect(page.getByText("Sent to caio@example.com")).toBeVisible();
    await field(page, "6-digit code").fill(await codeSentTo(server, "caio@example.com"));
    await expectAccessible(page);
    await press(page, "Delete for good");
    await expect(page.getByText("Your data has been deleted.")).toBeVisible();
});
