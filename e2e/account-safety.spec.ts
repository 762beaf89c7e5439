import type { Page } from "@playwright/test";
import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { apiClient, newRegistration } from "../apps/server/src/testing/api-client";
import { mailTo } from "../apps/server/src/testing/gateway-controls";
import { codeSentTo, expect, expectAccessible, openApp, register, test, type StandIn } from "./support";
import { field, press } from "./support/controls";

const NEW_PASSWORD = "a senha do barco azul";
const profileTab = (page: Page) => page.getByRole("tab", { name: "Profile" });

async function signIn(page: Page, email: string) {
    await field(page, "E-mail").fill(email);
    await field(page, "Password").fill(DEMO_PASSWORD);
    await press(page, "Sign in");
}

async function recoveryPath(server: StandIn, email: string) {
    await server.call("POST", "/auth/recovery", { body: { email } });
    const letters = await mailTo(apiClient(server.url), email);
    return /reset-password\S+/.exec(letters.map(({ text }) => text).join())[0];
}

test("a slip in the e-mail is pointed out, mended and confirmed by its code", async ({ page, server }) => {
    await page.goto("/app/sign-up");
    const typed = {
        "Full name": "Nina Prado",
        CPF: "012.345.678-90",
        "Mobile number": "+55\ufe0d 11 98765-4321",
        "E-mail": "nina@hotmial.com",
        Password: "senha123",
    };
    for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
    await press(page, "Did you mean nina@hotmail.com?");
    await expect(field(page, "E-mail")).toHaveValue("nina@hotmail.com");
    await field(page, "E-mail").fill("nina@gmial.con");
    await press(page, "Create account");
    await expect(page.getByText(/This password is too common/)).toBeVisible();
    await field(page, "Password").fill(NEW_PASSWORD);
    await press(page, "Create account");

    await profileTab(page).click();
    await expect(page.getByText(/our e-mails leave the details out/)).toBeVisible();
    await press(page, "Confirm e-mail");
    await press(page, "Did you mean nina@gmail.com?");
    await field(page, "Current password").fill(NEW_PASSWORD);
    await press(page, "Save");

    await expect(page.getByText(/Type the code we sent to nina@gmail.com/)).toBeVisible();
    await field(page, "6-digit code").fill("12");
    await press(page, "Confirm");
    await expect(page.getByText("The code has 6 digits.")).toBeVisible();
    await expectAccessible(page);
    await field(page, "6-digit code").fill(await codeSentTo(server, "nina@gmail.com"));
    await press(page, "Confirm");
    await press(page, "Continue");
    await expect(page.getByText("nina@gmail.com", { exact: true })).toBeVisible();
    await expect(page.getByRole("button", { name: "Confirm e-mail" })).toBeHidden();
});

test("signing out while the server hangs lasts through a restart, and reaches the server later", async ({
    page,
    server,
}) => {
    const session = await register(server);
    await page.route("**/auth/logout", () => {});
    await openApp(page, session, "profile");
    await press(page, "Sign out");
    await expect(field(page, "E-mail")).toBeVisible();
    await page.reload();
    await expect(field(page, "E-mail")).toBeVisible();
    await server.call("GET", "/me", session);

    await page.unroute("**/auth/logout");
    await page.reload();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(session.token);
    await expect(server.call("GET", "/me", session)).rejects.toThrow("401");
});

test("a second phone takes the account's language, and is known at the next sign-in", async ({ page, server }) => {
    const session = await register(server);
    await server.call("PATCH", "/me", { ...session, body: { language: "pt-BR" } });
    await page.goto("/app/");
    const [first] = await Promise.all([page.waitForResponse("**/auth/login"), signIn(page, session.user.email)]);
    await page.getByRole("tab", { name: "Perfil" }).click();
    await page.getByRole("radio", { name: "English" }).click();
    await press(page, "Sign out");

    const [second] = await Promise.all([page.waitForRequest("**/auth/login"), signIn(page, session.user.email)]);
    expect(second.postDataJSON().deviceTokens).toEqual([(await first.json()).deviceToken]);
});

test("editing the name leaves a mobile that another device changed meanwhile", async ({ page, server }) => {
    const session = await register(server);
    await openApp(page, session, "profile/personal-data");
    await field(page, "Full name").fill("Ana Marinho");
    await server.call("PATCH", "/me", { ...session, body: { phone: "(21) 99876-5432" } });
    await press(page, "Save");
    await expect(page.getByText("Personal data saved.")).toBeVisible();
    expect(await server.call("GET", "/me", session)).toMatchObject({ name: "Ana Marinho", phone: "+5521998765432" });
});

test("a fourth request for a recovery link is told the truth", async ({ page, server }) => {
    const { email } = (await register(server)).user;
    for (let asked = 0; asked < 3; asked++) await server.call("POST", "/auth/recovery", { body: { email } });
    await page.goto(`/app/password-recovery?email=${email}`);
    await press(page, "Send link");
    await expect(page.getByText(/Three links were already asked for.*in 60 min/)).toBeVisible();
    await expect(page.getByText(/on its way/)).toBeHidden();
    await expect(page.getByRole("button", { name: "ajuda@example.com" })).toBeVisible();
});

test("a reset while signed in says that it worked, though its answer is lost", async ({ page, server }) => {
    const session = await register(server);
    await page.route("**/auth/reset-password", async (route) => {
        await route.fetch();
        await route.abort();
    });
    await openApp(page, session, await recoveryPath(server, session.user.email));
    await field(page, "New password").fill(NEW_PASSWORD);
    await press(page, "Save and sign in");
    await expect(page.getByText(/Password saved/)).toBeVisible();
    await expect(profileTab(page)).toBeVisible();
});

test("recovering an account whose e-mail was never confirmed asks for its CPF", async ({ page, server }) => {
    const body = newRegistration();
    await server.call("POST", "/auth/register", { body });
    await page.goto(`/app/${await recoveryPath(server, body.email)}`);
    await field(page, "CPF").fill("529.982.247-25");
    await field(page, "New password").fill(NEW_PASSWORD);
    await press(page, "Save and sign in");
    await expect(page.getByText("That is not this account's CPF.")).toBeVisible();
    await field(page, "CPF").fill(body.cpf);
    await press(page, "Save and sign in");
    await expect(profileTab(page)).toBeVisible();
});
