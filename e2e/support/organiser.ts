import type { Locator, Page } from "@playwright/test";
import { apiClient, ok, type ApiClient } from "../../apps/server/src/testing/api-client";
import { book } from "../../apps/server/src/testing/fixtures";
import { logIn, openApp, register } from "./accounts";
import { test as withServer } from "./index";
import type { StandIn } from "./stand-in";

/** A Monday, far from the device's own clock, so that anything read from that clock shows as wrong. */
export const NOW = "2030-03-04T09:00:00-03:00";
/** The Saturday of the following week. */
export const SATURDAY = "2030-03-16";

/** A new account, and what it can do with the demo boat Maré Mansa through the API. */
async function newOrganiser(server: StandIn, page: Page, name?: string) {
    const session = await register(server, name);
    const api = apiClient(server.url, session.token);
    const { items } = await ok(api.get("/vessels?city=Angra dos Reis"));
    const vessel = await ok(api.get(`/vessels/${items.find((item) => item.name === "Maré Mansa").id}`));
    const boatAt = (priceCents: number) => ({
        vesselId: vessel.id,
        itineraryId: vessel.itineraries.find((itinerary) => itinerary.priceCents === priceCents).id,
    });
    async function boatFor(people: number) {
        const [found] = (await ok(api.get(`/vessels?partySize=${people}&date=${SATURDAY}`))).items;
        const [itinerary] = (await ok(api.get(`/vessels/${found.id}?date=${SATURDAY}`))).itineraries;
        return { boat: { vesselId: found.id, itineraryId: itinerary.id }, startTime: itinerary.startTimes[0] };
    }
    const open = (path?: string) => openApp(page, session, path);

    return {
        api,
        vessel,
        session,
        open,
        /** Opens Booking for the itinerary that totals R$ 2.200, or at 90909 for the one that totals R$ 1.000. */
        openBooking(query: Record<string, string> = {}, priceCents = 200_000) {
            const { vesselId, itineraryId } = boatAt(priceCents);
            return open(`boats/${vesselId}/book?${new URLSearchParams({ itineraryId, ...query })}`);
        },
        /** Opens Booking for a boat that takes this many, with the party already set. */
        async openBookingFor(people: number, query: Record<string, string> = {}) {
            const { vesselId, itineraryId } = (await boatFor(people)).boat;
            return open(
                `boats/${vesselId}/book?${new URLSearchParams({ itineraryId, date: SATURDAY, partySize: String(people), ...query })}`
            );
        },
        boatFor,
        book: (date = SATURDAY, overrides = {}) => book(api, boatAt(200_000), date, overrides),
        async bookGroup(labels = ["Ana", "Bia", "Caio"], date = SATURDAY, boat = boatAt(90_909), overrides = {}) {
            const { id } = await book(api, boat, date, {
                paymentMode: "group",
                partySize: labels.length,
                ...overrides,
            });
            return ok(api.post(`/bookings/${id}/group`, { shares: labels.map((label) => ({ label })) }));
        },
        async bookConfirmed(date = SATURDAY) {
            const booking = await book(api, boatAt(200_000), date);
            await server.pay(booking.paymentUrl);
            return booking;
        },
        bookings: async () => (await ok(api.get("/bookings"))).items,
        freeDates: async () => (await ok(api.get(`/vessels/${vessel.id}/free-dates`))).dates,
    };
}

type Organiser = Awaited<ReturnType<typeof newOrganiser>>;

export const test = withServer.extend<{ organiser: Organiser; rival: Organiser; staff: ApiClient }>({
    async organiser({ server, page }, provide) {
        await server.setClock(NOW);
        await provide(await newOrganiser(server, page));
    },
    async rival({ server, page, organiser: _clockIsSet }, provide) {
        await provide(await newOrganiser(server, page, "Rui Lima"));
    },
    async staff({ server, organiser: _clockIsSet }, provide) {
        await provide(apiClient(server.url, (await logIn(server, "staff")).token));
    },
});

/** Text on the screen in front: earlier screens stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true });
}

export function shareRow(page: Page, name: string): Locator {
    return page.getByRole("listitem").filter({ hasText: name });
}

/** Presses a Copy button, and answers what it copied. */
export async function copyWith(page: Page, name: string): Promise<string> {
    await page.bringToFront();
    await page.evaluate(() => navigator.clipboard.writeText(""));
    await button(page, name).click();
    await page.waitForFunction(() => navigator.clipboard.readText());
    return page.evaluate(() => navigator.clipboard.readText());
}

/** Presses a button that opens one of the server's pages, and answers that page. */
export async function pageOpenedBy(page: Page, name: string | RegExp): Promise<Page> {
    await page.bringToFront();
    const [opened] = await Promise.all([page.context().waitForEvent("page"), button(page, name).click()]);
    return opened;
}

/** Copies a text as from a chat, and makes it the group's shares. */
export async function pasteList(page: Page, list: string): Promise<void> {
    await page.evaluate((text) => navigator.clipboard.writeText(text), list);
    await button(page, "Paste the list from the chat").click();
    await button(page, /^Use these \d+ names$/).click();
}

export function mode(page: Page, name: "Full" | "Installments" | "Group split"): Locator {
    return page.getByRole("radio", { name: new RegExp(`^${name}`) });
}

/** In Edit the group. */
export async function addPerson(page: Page, name: string): Promise<void> {
    await button(page, "Add a person").click();
    await page
        .getByRole("textbox", { name: /^Share \d+$/ })
        .last()
        .fill(name);
}
