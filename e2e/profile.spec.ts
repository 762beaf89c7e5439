import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { startSmtpServer } from "../apps/server/src/testing/smtp-server";
import { expect, expectAccessible, logIn, openApp, register, test as base } from "./support";
import { field, press } from "./support/controls";

const test = base.extend<{ smtp: Awaited<ReturnType<typeof startSmtpServer>> }>({
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    smtp: async ({}, provide) => {
        const smtp = await startSmtpServer();
        await provide(smtp);
        await smtp.stop();
    },
    serverEnv: ({ smtp }, provide) => provide(smtp.env),
});

test("the profile changes personal data, bank details and language, then signs out", async ({ page, server, smtp }) => {
    const session = await logIn(server, "owner");
    await openApp(page, session, "profile");
    await expect(page.getByRole("button", { name: "My vessels" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Review queue" })).toBeHidden();
    await expectAccessible(page);

    await press(page, "Personal data");
    await field(page, "Full name").fill("Otávio Marinho");
    await press(page, "Save");
    await expect(page.getByText("Otávio Marinho")).toBeVisible();

    await press(page, "Payout bank details");
    await field(page, "Bank").fill("Banco do Porto");
    await field(page, "Branch").fill("1234");
    await field(page, "Account number with check digit").fill("12.345-x");
    await field(page, "Current password").fill("not-the-password");
    await press(page, "Save");
    await expect(page.getByText("That is not your current password.")).toBeVisible();
    await expectAccessible(page);
    await field(page, "Current password").fill(DEMO_PASSWORD);
    await press(page, "Save");
    await expect
        .poll(() => smtp.mailTo(session.user.email))
        .toMatchObject([{ subject: "Sua conta para repasses foi alterada" }]);
    await press(page, "Payout bank details");
    await expect(field(page, "Account number with check digit")).toHaveValue("12345-X");
    await press(page, "Back");

    await press(page, "Terms and conditions");
    await expect(page.getByText(/up to 12 interest-free installments of at least R\$50\.00/)).toBeVisible();
    await press(page, "Back");

    await page.getByRole("radio", { name: "Português" }).click();
    await press(page, "Sair da conta");
    await expect(page.getByRole("button", { name: "Entrar", exact: true })).toBeVisible();
    await expect(() => expect(server.call("GET", "/me", session)).rejects.toThrow("401")).toPass();
});

test("a forgotten password is replaced through a link that works once", async ({ page, server, smtp }) => {
    const { user } = await register(server);
    await page.goto("/app/");
    await field(page, "E-mail").fill(user.email);
    await press(page, "Forgot my password");
    await press(page, "Send link");
    await expect(page.getByText(/the link is on its way/)).toBeVisible();
    await expect.poll(() => smtp.mailTo(user.email)).toHaveLength(2);
    const [link] = /http\S+/.exec(smtp.mailTo(user.email)[1].text);

    await page.goto(link);
    await field(page, "New password").fill("uma-senha-nova");
    await expectAccessible(page);
    await press(page, "Save and sign in");
    await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
    await expect(page).not.toHaveURL(/token/);
    await server.call("POST", "/auth/login", { body: { email: user.email, password: "uma-senha-nova" } });

    await page.goto(link);
    await expect(page.getByText("This link no longer works")).toBeVisible();
    await press(page, "Ask for a new link");
    await expect(page.getByRole("button", { name: "Send link" })).toBeVisible();
});

test("Delete my data asks first, then erases the account and leaves nothing on the device", async ({
    page,
    server,
}) => {
    const session = await register(server);
    await openApp(page, session, "profile/delete");
    await press(page, "Delete my data");
    await press(page, "Not now");
    await server.call("GET", "/me", session);

    await press(page, "Delete my data");
    await press(page, "Delete for good");
    await expect(page.getByText("Fill in this field.")).toBeVisible();
    await field(page, "Current password").fill(DEMO_PASSWORD);
    await press(page, "Delete for good");
    await expect(page.getByText("Your data has been deleted.")).toBeVisible();
    await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
    await expect(page.getByText(/session has ended/)).toBeHidden();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(session.user.cpf);
});

test("a deletion says what it is waiting for, can be withdrawn, and says so when that is over", async ({
    page,
    server,
}) => {
    await server.setClock("2027-03-01T09:00:00-03:00");
    const session = await register(server);
    const { items } = await server.call("GET", "/vessels");
    const { id: vesselId, itineraries } = await server.call("GET", `/vessels/${items[0].id}`);
    const [{ id: itineraryId, startTimes }] = itineraries;
    const body = {
        vesselId,
        itineraryId,
        date: "2028-03-20",
        startTime: startTimes[0],
        partySize: 2,
        paymentMode: "full",
    };
    await server.call("POST", "/bookings", { ...session, body });

    await openApp(page, session, "profile/delete");
    async function askToLeave() {
        await press(page, "Delete my data");
        await field(page, "Current password").fill(DEMO_PASSWORD);
        await press(page, "Delete for good");
    }
    await askToLeave();
    await press(page, "Keep my account");
    await expect(page.getByText("The request is withdrawn.")).toBeVisible();
    expect(await server.call("GET", "/me", session)).toMatchObject({ deletionRequestedAt: null });

    await press(page, "Delete my data");
    await askToLeave();
    await expect(page.getByRole("alert").filter({ hasText: "You asked" })).toContainText(
        "You asked for your data to be deleted."
    );
    await expect(page.getByText("1 pending or confirmed booking of yours")).toBeVisible();
    await expectAccessible(page);

    await server.setClock("2027-03-01T09:30:00-03:00");
    await expect(page.getByText("Your data has been deleted.")).toBeVisible();
    await expect(page.getByText(/session has ended/)).toBeHidden();
});
