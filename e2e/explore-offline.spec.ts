import { expect, expectAccessible } from "./support";
import { boat, heading, occasion, pickCity } from "./support/explore";
import { button, shown, test } from "./support/organiser";

const BANNER = "You're offline. Showing what was saved.";
const isApp = (url) => url.pathname.startsWith("/app");

const loseServer = (page) =>
    page.route(
        (url) => !isApp(url),
        (route) => route.abort()
    );

/** Searches Angra and opens one boat, then waits until the device has stored both. */
async function browse(page, organiser) {
    await organiser.open();
    await pickCity(page, "Angra dos Reis");
    await expect(heading(page, "10 boats")).toBeVisible();
    await boat(page, "Maré Mansa").click();
    await expect(button(page, "Book")).toBeVisible();
    await button(page, "Back").click();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("skipperName");
}

async function expectSavedCatalogue(page) {
    await expect(shown(page, BANNER)).toBeVisible();
    await expect(heading(page, "10 boats")).toBeVisible();
    await expectAccessible(page);
    await boat(page, "Maré Mansa").click();
    await expect(page.getByRole("radio", { name: /^Manhã na Lagoa Azul/ })).toContainText("R$1,000");
    await expect(shown(page, BANNER)).toBeVisible();
    await button(page, "Back").click();
}

test("check 10: offline, Explore shows cached results and a banner, also after a restart", async ({
    page,
    context,
    organiser,
}) => {
    await browse(page, organiser);
    await context.setOffline(true);
    await expectSavedCatalogue(page);

    // A phone has the app itself installed. Here the test hands the browser its files.
    await page.route(isApp, async (route) => route.fulfill({ response: await route.fetch() }));
    await page.reload();
    expect(await page.evaluate(() => navigator.onLine)).toBe(false);
    await expectSavedCatalogue(page);

    await context.setOffline(false);
    await expect(shown(page, BANNER)).toBeHidden();
    await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("with the server unreachable, saved results show only for their own filters, until it is back", async ({
    page,
    organiser,
}) => {
    await browse(page, organiser);
    await loseServer(page);
    await page.reload();
    await expectSavedCatalogue(page);

    await pickCity(page, "Paraty");
    await expect(shown(page, "This search needs a connection")).toBeInViewport();
    await expect(page.getByRole("link")).toHaveCount(0);
    await expectAccessible(page);
    await button(page, "Angra dos Reis").click();
    await expect(boat(page, "Maré Mansa")).toBeVisible();

    await page.unrouteAll();
    await expect(shown(page, BANNER)).toBeHidden();
    await expect(boat(page, "Maré Mansa").locator("img")).not.toHaveJSProperty("naturalWidth", 0);
    await loseServer(page);

    await occasion(page, "Luxury").click();
    await expect(shown(page, "This search needs a connection")).toBeVisible();
    await page.unrouteAll();
    await expect(boat(page, "Imperatriz")).toBeVisible();
    await expect(heading(page, "3 boats")).toBeInViewport();
    await expect(shown(page, BANNER)).toBeHidden();
});
