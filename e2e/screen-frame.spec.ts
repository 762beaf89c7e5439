import { expect } from "./support";
import { button, test } from "./support/organiser";

test("the window is named after the screen in front, also on going back", async ({ page, organiser }) => {
    await organiser.open("profile");
    await expect(page).toHaveTitle("Profile · A Bordo");
    await page.getByRole("tab", { name: "Explore" }).click();
    await expect(page).toHaveTitle("Explore · A Bordo");
    await page.getByRole("link", { name: /^Maré Mansa/ }).click();
    await expect(page).toHaveTitle("Maré Mansa · A Bordo");
    await button(page, "Back").click();
    await expect(page).toHaveTitle("Explore · A Bordo");
});

test("a field that takes the focus brings its error out from under the bottom bar", async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 400 });
    await page.goto("/app/sign-up");
    await button(page, "Create account").click();
    const field = page.getByRole("textbox", { name: "E-mail", exact: true });
    await expect(field).toHaveAttribute("aria-invalid", "true");
    const error = page.locator(`[id="${await field.getAttribute("aria-describedby")}"]`);

    await field.evaluate((input) => input.parentElement.scrollIntoView({ block: "end" }));
    await expect(error).not.toBeInViewport();
    await field.focus();
    await expect(error).toBeInViewport({ ratio: 1 });
});
