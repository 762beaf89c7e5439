import { expect } from "./support";
import { boat, occasion, scrollResults } from "./support/explore";
import { button, test } from "./support/organiser";

test("pictures are fetched at the size they are shown, and only near the view", async ({ page, organiser }) => {
    let sizes = [];
    page.on("request", (request) => request.url().includes("/photos/") && sizes.push(request.url().split("/").at(-1)));
    async function fetchedAfter(act) {
        sizes = [];
        await act();
        await expect.poll(() => sizes.length).toBeGreaterThan(0);
        await page.waitForLoadState("networkidle");
        return sizes;
    }

    const cards = await fetchedAfter(() => organiser.open());
    expect(new Set(cards)).toEqual(new Set(["720.webp"]));
    expect(cards.length).toBeLessThanOrEqual(4);

    const large = await fetchedAfter(() => occasion(page, "Luxury").click());
    expect(new Set(large)).toEqual(new Set(["1080.webp"]));
    expect(large.length).toBeLessThanOrEqual(4);

    expect(new Set(await fetchedAfter(() => occasion(page, "Leisure").click()))).toEqual(new Set(["320.webp"]));

    // The cover and its neighbour at full width, and the rest as thumbnails.
    const gallery = await fetchedAfter(async () => {
        await boat(page, "Maré Mansa").click();
        await expect(button(page, /picture 4 of/).locator("img")).toBeVisible();
    });
    expect(gallery.filter((size) => size !== "320.webp")).toEqual(["1080.webp", "1080.webp"]);
});

test("a fling skips the pictures that it passes, and shows those where it stops", async ({ page, organiser }) => {
    const [asked, dropped] = [[], []];
    page.on("request", (request) => request.url().includes("/photos/") && asked.push(request.url()));
    page.on("requestfailed", (request) => dropped.push(request.url()));
    await organiser.open();
    const list = page.getByTestId("vessel-results");
    await expect(list.locator("a img").first()).toBeVisible();
    await page.waitForLoadState("networkidle");
    // From here on no picture comes, as on a weak signal.
    await page.route(/\/photos\//, () => {});
    asked.length = 0;
    await scrollResults(page, 900);
    await expect.poll(() => asked.length).toBeGreaterThan(0);
    const [stuck] = asked;

    await list.evaluate(async (scroller) => {
        for (let last = performance.now(); scroller.scrollTop < 6000;) {
            await new Promise(requestAnimationFrame);
            scroller.scrollTop += Math.min(600, (performance.now() - last) * 6);
            last = performance.now();
        }
    });
    await expect.poll(() => list.locator("a img").count()).toBeGreaterThan(2);
    // Seventeen more boats have been drawn by now.
    expect(new Set(asked).size).toBeLessThan(13);
    await expect.poll(() => dropped).toContain(stuck);
});
