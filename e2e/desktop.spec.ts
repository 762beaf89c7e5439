import { expect } from "./support";
import { field, press } from "./support/controls";
import { boat, occasion, pickCity } from "./support/explore";
import { button, SATURDAY, shown, test } from "./support/organiser";

test.use({ viewport: { width: 1366, height: 680 } });

test("a newcomer on a laptop sees Create account, and reads the terms without losing what was typed", async ({
    page,
}) => {
    await page.goto("/");
    await expect(button(page, "Create account")).toBeInViewport({ ratio: 1 });
    await press(page, "Create account");
    await field(page, "Full name").fill("Nina Prado");

    await press(page, "Read the terms and conditions");
    await expect(shown(page, "100% refund")).toBeVisible();
    await page.goBack();
    await expect(field(page, "Full name")).toHaveValue("Nina Prado");
});

test("a newcomer enters the demo as its owner in one tap", async ({ page }) => {
    await page.goto("/");
    await expect(button(page, "Owner")).toBeInViewport({ ratio: 1 });
    await press(page, "Owner");
    await page.getByRole("tab", { name: "Profile" }).click();
    await expect(shown(page, "owner@example.com")).toBeVisible();
});

for (const [mode, actions, arrival] of [
    ["Full", ["Book"], "Pay now"],
    ["Group split", ["Book", "Create links"], "Send to the group"],
] as const) {
    test(`the browser's Back after booking as ${mode} leads to the trip, never to the form`, async ({
        page,
        organiser,
    }) => {
        await organiser.open();
        await pickCity(page, "Angra dos Reis");
        await boat(page, "Maré Mansa").click();
        await page.getByTestId(`day-${SATURDAY}`).click();
        await press(page, "Book");
        await page.getByRole("radio", { name: new RegExp(`^${mode}`) }).click();
        // Both the trip and the screen after it show the deadline.
        const paintsTrip = page.evaluate(async () => {
            while (!document.body.innerText.includes("to keep the date")) await new Promise(requestAnimationFrame);
            return document.body.innerText.includes("Your trip");
        });
        for (const action of actions) await press(page, action);
        expect(await paintsTrip).toBe(mode === "Full");
        await expect(button(page, arrival)).toBeVisible();

        // The payment page has a window of its own.
        if (mode === "Group split") {
            await expect(page).toHaveURL(/\/links$/);
            await page.goBack();
        }
        await expect(page).toHaveURL(/\/trips\/[\da-f-]+$/);
        await expect(shown(page, "Your trip")).toBeVisible();
        await page.goBack();
        await expect(page.getByRole("tab", { name: "My trips" })).toBeVisible();
    });
}

test("Space works checkboxes and radios", async ({ page, organiser }) => {
    await organiser.open();
    await occasion(page, "Luxury").press("Space");
    await expect(occasion(page, "Luxury")).toBeChecked();

    await organiser.openBooking({ date: SATURDAY });
    const installments = page.getByRole("radio", { name: /^Installments/ });
    await installments.press("Space");
    await expect(installments).toBeChecked();
});

test("a passing message stays clear of the screen's buttons, and goes by itself", async ({ page, organiser }) => {
    await organiser.open(`trips/${(await organiser.bookGroup()).id}/links`);
    const action = await button(page, "Send to the group").boundingBox();
    await press(page, "Copy link");

    const message = await page.getByRole("alert").boundingBox();

    expect(message.y + message.height).toBeLessThan(action.y);
    await expect(page.getByRole("alert")).toBeHidden();
});
