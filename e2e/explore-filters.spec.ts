import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { boat, drawnBoats, firstBoat, heading, occasion, pickCity, pickDate, scrollResults } from "./support/explore";
import { button, NOW, SATURDAY, shown, test } from "./support/organiser";

const SERVER_ERROR = {
    status: 500,
    headers: { "server-time": String(Date.parse(NOW)) },
    json: { code: "server_error" },
};

async function pickBoatKind(page, ...names) {
    await button(page, "Filters").click();
    for (const name of names) await page.getByRole("radio", { name }).click();
    await expectAccessible(page);
    await button(page, /^Show \d+ boats?$/).click();
}

test("filters combine and outlast a restart, but a date that has passed is dropped", async ({
    page,
    server,
    organiser,
}) => {
    await organiser.open();
    await pickCity(page, "Angra dos Reis");
    await pickDate(page, SATURDAY);
    await button(page, /^People/).click();
    await page.getByRole("textbox", { name: "People" }).fill("11");
    await expectAccessible(page);
    await button(page, /^Show \d+ boats$/).click();
    await pickBoatKind(page, "Speedboat", "Medium");
    await expect(heading(page, "2 boats available")).toBeVisible();
    await expect.poll(() => firstBoat(page)).toBe("Alto Astral");
    await button(page, "Sort").click();
    await page.getByRole("radio", { name: "Lowest price" }).click();
    await expect.poll(() => firstBoat(page)).toBe("Pé na Areia");

    await page.reload();
    await expect(button(page, "When: Sat, Mar 16")).toBeVisible();
    await expect(shown(page, "Lowest price · Speedboat · Medium")).toBeVisible();
    await expect.poll(() => firstBoat(page)).toBe("Pé na Areia");

    await server.setClock("2030-03-17T09:00:00-03:00");
    await page.reload();
    await expect(button(page, "When: Any day")).toBeVisible();
    await expect(button(page, "Where: Angra dos Reis")).toBeVisible();
    await expect(heading(page, "2 boats")).toBeVisible();
});

test("scrolling lists every boat once, in the server's order, past a page that failed", async ({ page, organiser }) => {
    const expected = [];
    for (let cursor = ""; cursor !== null;) {
        const { items, nextCursor } = await ok(organiser.api.get(`/vessels?cursor=${cursor}`));
        expected.push(...items.map(({ name }) => name));
        cursor = nextCursor;
    }
    expect(expected.length).toBeGreaterThan(40);
    await organiser.open();
    await expect(heading(page, `${expected.length} boats`)).toBeVisible();
    await page.route(/cursor=/, (route) => route.fulfill(SERVER_ERROR), { times: 1 });

    const seen = [];
    const scrollUntil = (isThere) =>
        expect
            .poll(
                async () => {
                    const drawn = (await drawnBoats(page)).map(({ name }) => name);
                    expect(new Set(drawn).size).toBe(drawn.length);
                    seen.push(...drawn.filter((name) => !seen.includes(name)));
                    await scrollResults(page, 500);
                    return isThere();
                },
                { timeout: 60_000, intervals: [150] }
            )
            .toBe(true);

    await scrollUntil(() => seen.length === 20);
    await button(page, "Retry").last().click();
    await scrollUntil(() => seen.length === expected.length);
    expect(seen).toEqual(expected);
    await expect(shown(page, /^This is a demo/)).toBeVisible();
});

test("an empty search offers the nearest free dates, or to clear the filters", async ({ page, organiser, rival }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await rival.book(SATURDAY);
    await organiser.open();
    await pickCity(page, "Angra dos Reis");
    await button(page, /^People/).click();
    await page.getByRole("radio", { name: "8", exact: true }).click();
    await button(page, /^Show \d+ boats$/).click();
    await pickBoatKind(page, "Small");
    await pickDate(page, SATURDAY);

    await expect(shown(page, "No boats match these filters")).toBeInViewport();
    await expect(button(page, "Fri, Mar 15")).toBeInViewport();
    await expectAccessible(page);
    await button(page, "Sun, Mar 17").click();
    await expect(boat(page, "Maré Mansa")).toBeVisible();

    await occasion(page, "Luxury").click();
    await expect(shown(page, "Try another day, a nearby city or fewer filters.")).toBeVisible();
    await expect(button(page, "Clear filters")).toBeInViewport({ ratio: 1 });
    await button(page, "Clear filters").click();
    await expect(button(page, "Where: All Brazil")).toBeVisible();
    await expect(occasion(page, "Luxury")).not.toBeChecked();
    await expect(boat(page, "Maré Mansa")).toBeVisible();
});

test("without a map, the marinas show their address, count and lowest price, and filter", async ({
    page,
    organiser,
}) => {
    const { items } = await ok(organiser.api.get("/marinas/pins?occasion=leisure"));
    const { marina, count } = items.find((pin) => pin.marina.city === "Angra dos Reis");
    await organiser.open();
    await occasion(page, "Leisure").click();
    await button(page, "Marinas").click();

    const row = button(page, /^Marina Verolme/);
    await expect(row).toContainText(marina.address);
    await expect(row).toContainText(`${count} boats, from R$1,000`);
    await expectAccessible(page);
    await row.click();
    await expect(button(page, "Where: Marina Verolme")).toBeVisible();
    await expect(heading(page, `${count} boats`)).toBeVisible();
});
