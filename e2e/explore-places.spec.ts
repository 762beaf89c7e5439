import { expect, expectAccessible } from "./support";
import { boat, heading, otherPeople, pickPartySize } from "./support/explore";
import { button, shown, test } from "./support/organiser";

const SAO_PAULO = { latitude: -23.55, longitude: -46.63 };
const marinaIn = (city, state, coordinates) => ({
    name: "Marina do Porto",
    address: "Cais, 1",
    city,
    state,
    coordinates,
});

test("Near me finds the nearest city with a match, as it is when the renter asks", async ({
    page,
    context,
    server,
    organiser,
}) => {
    const others = await otherPeople(server);
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation(SAO_PAULO);
    await others.list({ name: "Pequena", newMarina: marinaIn("São Paulo", "SP", "-23.68, -46.73") });
    const large = await others.list({ capacity: 99, newMarina: marinaIn("Santos", "SP", "-23.99, -46.30") });
    await others.list({ name: "Distante", capacity: 99 });
    await organiser.open();
    await pickPartySize(page, 99);
    await button(page, "Near me").click();
    await expect(button(page, "Where: Santos")).toBeVisible();
    await expect(boat(page, "Vento Leste")).toBeVisible();

    await others.suspend(large.vessel.id);
    await button(page, "Near me").click();
    await expect(shown(page, "Nearest city with boats for this search: Ubatuba, SP")).toBeVisible();
    await expect(boat(page, "Distante")).toBeVisible();

    await pickPartySize(page, 500);
    await button(page, "Near me").click();
    await expect(shown(page, /^No city has a boat for this search/)).toBeInViewport();
});

test("a position that comes late never overrides a later choice", async ({ page, context, organiser }) => {
    await context.grantPermissions(["geolocation"]);
    await page.addInitScript((coords) => {
        navigator.geolocation.getCurrentPosition = (answer) =>
            (window.answerPosition = () => answer({ coords, timestamp: 0 }));
    }, SAO_PAULO);
    await organiser.open();
    await button(page, "Near me").click();
    await expect(button(page, "Locating…")).toBeVisible();
    await page.getByRole("radio", { name: /^Paraty, RJ/ }).click();

    await page.evaluate(() => window.answerPosition());
    await pickPartySize(page, 2);
    await expect(button(page, "Where: Paraty")).toBeVisible();
    await expect(page.getByRole("link").first()).toContainText("Paraty, RJ");
});

test("with location denied the city picker appears, and ignores accents and case", async ({ page, organiser }) => {
    await organiser.open();
    await button(page, "Near me").click();
    await expect(shown(page, "Location is off for this app. Pick a city instead.")).toBeVisible();
    await expectAccessible(page);

    const field = page.getByLabel("City or marina");
    await field.fill("Belém");
    await expect(shown(page, /^We have no marina matching “Belém”/)).toBeVisible();
    await field.fill("BUZIOS ");
    await expect(page.getByRole("radio")).toHaveCount(2);
    await page.getByRole("radio", { name: "Búzios, RJ" }).click();
    await expect(page.getByRole("link").first()).toContainText("Búzios, RJ");
});

test("Valença in Bahia and Valença in Rio de Janeiro are two cities", async ({ page, server, organiser }) => {
    const others = await otherPeople(server);
    await others.list({ name: "Baiana", newMarina: marinaIn("Valença", "BA", "-13.37, -39.07") });
    await organiser.open();
    await expect(page.getByRole("link").first()).toBeVisible();
    await others.list({ name: "Fluminense", newMarina: marinaIn("Valença", "RJ", "-22.25, -43.70") });

    for (const [place, name] of [
        ["Valença, RJ", "Fluminense"],
        ["Valença, BA", "Baiana"],
    ]) {
        await button(page, /^Where/).click();
        await page.getByLabel("City or marina").fill("valenca");
        await page.getByRole("radio", { name: place }).click();
        await expect(button(page, `Where: ${place}`)).toBeVisible();
        await expect(boat(page, name)).toBeVisible();
        await expect(heading(page, "1 boat")).toBeVisible();
    }
});

test("a boat in Manaus shows both clocks", async ({ page, server, organiser }) => {
    await organiser.open();
    await expect(page.getByRole("link").first()).toBeVisible();
    await (await otherPeople(server)).list({ newMarina: marinaIn("Manaus", "AM", "-3.14, -60.02") });

    await button(page, /^Where/).click();
    await page.getByRole("radio", { name: /^Manaus, AM/ }).click();
    await boat(page, "Vento Leste").click();
    await expect(page.getByRole("radio", { name: /^Ilhas/ })).toContainText("09:00 Brasília time (08:00 in Manaus)");
});
