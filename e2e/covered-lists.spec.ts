import { expect } from "./support";
import { drawnBoats } from "./support/explore";
import { button, shown, test } from "./support/organiser";

function watchSearches(page) {
    const searches = [];
    page.on("request", (request) => new URL(request.url()).pathname === "/vessels" && searches.push(request.url()));
    return searches;
}

test("the results draw and fetch no more while a boat's screen covers them", async ({ page, organiser }) => {
    const searches = watchSearches(page);
    const cards = page.getByTestId("vessel-results").locator("a");
    await organiser.open();
    await page.getByRole("link").first().scrollIntoViewIfNeeded();
    await page.getByRole("link").first().hover();
    const before = await drawnBoats(page);

    await page.getByRole("link").first().click();
    await expect(page.getByRole("button", { name: /, free$/ }).first()).toBeVisible();
    await expect(cards.first()).toBeHidden();
    expect(await cards.count()).toBeLessThan(10);
    expect(searches.filter((url) => url.includes("cursor"))).toEqual([]);

    await button(page, "Back").click();
    await expect.poll(() => drawnBoats(page)).toEqual(before);
});

test("a link to a trip searches for no boats until Explore is shown", async ({ page, organiser }) => {
    const { id } = await organiser.bookGroup();
    const searches = watchSearches(page);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "0 of 3 paid")).toBeVisible();
    expect(searches).toEqual([]);

    await button(page, "Back").click();
    await expect(page.getByTestId("vessel-results").getByRole("link").first()).toBeVisible();
});
