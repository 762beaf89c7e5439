import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { expect } from "./support";
import { button, test } from "./support/organiser";

const TYPED = "Ana Souza Nogueira";
const nameField = (page) => page.getByRole("textbox", { name: "Full name" });

async function signIn(page, { session }) {
    await page.getByRole("textbox", { name: "E-mail" }).fill(session.user.email);
    await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
    await button(page, "Sign in").click();
}

test.beforeEach(async ({ page, server, organiser }) => {
    await organiser.open("profile/personal-data");
    await nameField(page).fill(TYPED);
    await server.addFault({ method: "PATCH", path: "/me", status: 401 });
    await button(page, "Save").click();
    await expect(button(page, "Sign in")).toBeVisible();
});

test("after a 401, the same person is back at the same screen and form", async ({ page, organiser }) => {
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(TYPED);
    await signIn(page, organiser);
    await expect(nameField(page)).toHaveValue(TYPED);
    await expect(page).toHaveURL(/profile\/personal-data$/);
});

test("after a 401, another person starts at Explore and finds nothing that was typed", async ({ page, rival }) => {
    await signIn(page, rival);
    await expect(page).toHaveURL(/\/app\/?$/);
    await page.getByRole("tab", { name: "Profile" }).click();
    await button(page, "Personal data").click();
    await expect(nameField(page)).toHaveValue("Rui Lima");
});
