import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { apiClient, newRegistration, ok } from "../apps/server/src/testing/api-client";
import { book } from "../apps/server/src/testing/fixtures";
import version1 from "../libs/redux/src/lib/migrations/version-1.sample.json" with { type: "json" };
import { expect, expectAccessible, openApp, type Session } from "./support";
import { button, pageOpenedBy, SATURDAY, shown, test } from "./support/organiser";

test("the ticket gains the boat's contact, the calendar file and the receipt once it is confirmed", async ({
    page,
    server,
    organiser,
}) => {
    const { id, paymentUrl, code } = await organiser.book();
    await organiser.open(`trips/${id}`);
    await expect(shown(page, code)).toBeVisible();
    await expect(shown(page, /^The phone and boarding note show here once/)).toBeVisible();
    await expect(button(page, "Call")).toHaveCount(0);

    await server.pay(paymentUrl);
    const [{ contact, calendarUrl, receiptUrl }] = await organiser.bookings();
    await expect(shown(page, contact.boardingNote)).toBeVisible();
    await expectAccessible(page);
    await expect(await pageOpenedBy(page, "See the receipt")).toHaveURL(receiptUrl);

    // Noted, not followed: the chat's address is outside this machine.
    await page.evaluate(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
    await button(page, "WhatsApp").click();
    const chat = new RegExp(`^https://wa\\.me/${contact.phone.slice(1)}\\?text=.*${code}`);
    await expect(page.locator("body")).toHaveAttribute("data-opened", chat);
    await button(page, "Add to calendar").click();
    await expect(page.locator("body")).toHaveAttribute("data-opened", calendarUrl);
});

test("a trip from Manaus shows the day's price, what is included and both clocks, before and after booking", async ({
    page,
    organiser,
}) => {
    const [found] = (await ok(organiser.api.get(`/vessels?city=Manaus&date=${SATURDAY}`))).items;
    await organiser.open(`boats/${found.id}/book?date=${SATURDAY}&itineraryId=${found.itinerary.id}`);
    const bothClocks = shown(page, /\d\d:\d\d Brasília time \(\d\d:\d\d in Manaus\)/);
    await expect(bothClocks).toBeVisible();
    await expect(shown(page, "What is included")).toBeVisible();

    await pageOpenedBy(page, "Book");
    await expect(page.getByRole("heading", { name: "Your trip" })).toBeVisible();
    await expect(bothClocks).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ totalCents: found.fromTotalCents }]);
});

test("a trip tells a renter whose e-mail is unconfirmed", async ({ page, server, organiser }) => {
    const body = newRegistration({ password: DEMO_PASSWORD });
    const session = await server.call<Session>("POST", "/auth/register", { body });
    const { boat, startTime } = await organiser.boatFor(4);
    const { id } = await book(apiClient(server.url, session.token), boat, SATURDAY, { startTime });
    await openApp(page, session, `trips/${id}`);
    await expect(shown(page, new RegExp(body.email))).toBeVisible();
});

test("tickets that release 0.1.0 saved open with the server out of reach", async ({ page }) => {
    const slices = Object.entries(version1).map(([name, slice]) => [name, JSON.stringify(slice)]);
    await page.goto("/health");
    await page.evaluate(
        (stored) => localStorage.setItem("persist:a-bordo", stored),
        JSON.stringify(Object.fromEntries(slices))
    );
    await page.route(
        (url) => !url.pathname.startsWith("/app/"),
        (route) => route.abort()
    );

    expect(version1.savedTrips.bookings).not.toEqual([]);
    for (const { id, marina, shares } of version1.savedTrips.bookings) {
        await page.goto(`/app/trips/${id}`);
        await expect(shown(page, marina.name)).toBeVisible();
        await expect(page.getByRole("listitem")).toHaveCount(shares.length);
    }
});
