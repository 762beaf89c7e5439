import { expect } from "./support";
import { button, test } from "./support/organiser";

test("the page paints its splash without any script", async ({ page }) => {
    await page.route("**/*.js", (route) => route.abort());
    await page.goto("/app/");
    await expect(page.locator("#splash svg")).toBeInViewport();
    await page.waitForFunction(() => performance.getEntriesByName("first-contentful-paint").length);
});

test("Explore shows boats with at most 400 KB of JavaScript, and without its fonts", async ({ page, organiser }) => {
    const scripts = [];
    // Only English may join the page's own scripts: the rest never comes.
    await page.route(/\/(__common|screens|live-updates)-\w+\.js$/, (route) => route.abort());
    page.on("response", (response) => {
        if (response.request().resourceType() === "script") scripts.push(response.headers());
    });
    await page.route("**/*.ttf", (route) => route.abort());
    await organiser.open();
    await expect(page.getByRole("link", { name: /R\$/ }).first()).toBeVisible();
    await expect(page.locator("#splash")).toHaveCount(0);

    expect(new Set(scripts.map((headers) => headers["content-encoding"]))).toEqual(new Set(["br"]));
    expect(scripts.reduce((sum, headers) => sum + Number(headers["content-length"]), 0)).toBeLessThanOrEqual(400_000);
});

test("Explore's first search and first picture leave before anything is drawn", async ({ page, organiser }) => {
    // Nothing is drawn until the language has come.
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(/\/en-\w+\.js$/, (route) => released.then(() => route.continue()));
    const picture = page.waitForRequest(/\/photos\//);
    const opening = organiser.open();
    const address = (await picture).url();
    await expect(page.locator("#splash")).toBeVisible();
    release();
    await opening;
    await expect(page.getByRole("link", { name: /R\$/ }).first().locator("img")).toHaveAttribute("src", address);
});

test("Explore is drawn while its first search hangs", async ({ page, organiser }) => {
    await page.route(/\/vessels(\?|$)/, () => {});
    await organiser.open();
    await expect(button(page, /^Where/)).toBeVisible({ timeout: 10_000 });
    await expect(page.locator("#splash")).toHaveCount(0);
});

test("a part that failed to download opens on Retry", async ({ page, organiser }) => {
    await page.route(/__common/, (route) => route.abort());
    await organiser.open("profile");
    await expect(button(page, "Retry")).toBeVisible();
    await page.unrouteAll();
    await button(page, "Retry").click();
    await expect(button(page, "Sign out")).toBeVisible();
});
