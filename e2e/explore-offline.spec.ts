import { expect, expectAccessible } from "./support";
import { boat, heading, otherPeople, pickCity, suggestion } from "./support/explore";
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

    await pickCity(page, "Paraty");
    await expect(shown(page, "This search needs a connection")).toBeVisible();
    await page.unrouteAll();
    await expect(page.getByRole("link").first()).toContainText("Paraty, RJ");
    await expect(heading(page, /^\d+ boats$/)).toBeInViewport();
    await expect(shown(page, BANNER)).toBeHidden();
});

test("stepping the party from 7 to 14 leaves the searches that were really used", async ({
    page,
    context,
    organiser,
    rival,
}) => {
    await organiser.open();
    for (const city of ["Paraty", "Búzios", "Angra dos Reis"]) {
        await pickCity(page, city);
        await expect(page.getByRole("link").first()).toContainText(city);
    }
    await button(page, /^People/).click();
    await page.getByRole("textbox", { name: "People" }).fill("7");
    await rival.book();
    for (let size = 8; size <= 14; size++) {
        const answered = page.waitForResponse(new RegExp(`/vessels\\?.*partySize=${size}`));
        await button(page, /^Increase: People/).click();
        await answered;
    }
    await button(page, /^Show \d+ boats$/).click();

    await context.setOffline(true);
    await pickCity(page, "Recife");
    const saved = shown(page, "Searches saved on this device").locator("..").getByRole("button");
    await expect(saved).toHaveText(["Angra dos Reis · 14 people", "Angra dos Reis", "Búzios", "Paraty", "All Brazil"]);
});

test("a server that hangs gets the banner, and the list catches up by itself when it recovers", async ({
    page,
    server,
    organiser,
}) => {
    const others = await otherPeople(server);
    await browse(page, organiser);
    await page.route(
        (url) => !isApp(url),
        () => {}
    );
    await suggestion(page, "This weekend").click();
    await expect(shown(page, BANNER)).toBeVisible({ timeout: 30_000 });
    await expect(shown(page, "This search needs a connection")).toBeVisible();

    const [first] = (await server.call("GET", "/vessels?city=Angra dos Reis")).items;
    await others.suspend(first.id);
    const { total } = await server.call("GET", "/vessels?city=Angra dos Reis&date=2030-03-09&dateTo=2030-03-10");
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await expect(heading(page, `${total} boats available`)).toBeVisible({ timeout: 30_000 });
    await expect(shown(page, BANNER)).toBeHidden();
    await expect(button(page, "Retry")).toHaveCount(0);
});
