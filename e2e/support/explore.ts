import type { Locator, Page } from "@playwright/test";
import { apiClient, ok } from "../../apps/server/src/testing/api-client";
import { approve, submitVessel } from "../../apps/server/src/testing/fleet-fixtures";
import { logIn } from "./accounts";
import { button } from "./organiser";
import type { StandIn } from "./stand-in";

export function boat(page: Page, name: string): Locator {
    return page.getByRole("link", { name: new RegExp(`^${name} `) });
}

export function occasion(page: Page, name: string): Locator {
    return page.getByRole("checkbox", { name: new RegExp(`^${name}`) });
}

export function heading(page: Page, name: string | RegExp): Locator {
    return page.getByRole("heading", { name, exact: true });
}

export async function pickCity(page: Page, city: string): Promise<void> {
    await button(page, /^Where/).click();
    await page.getByRole("radio", { name: new RegExp(`^${city},`) }).click();
}

export async function pickDate(page: Page, date: string): Promise<void> {
    await button(page, /^When/).click();
    await page.getByRole("dialog").getByTestId(`day-${date}`).click();
}

/** The cards that the list has drawn, from the top down. It recycles them, so the page's own order means nothing. */
export function drawnBoats(page: Page): Promise<{ name: string; top: number }[]> {
    return page.getByTestId("vessel-results").evaluate((list) =>
        [...list.querySelectorAll("a")]
            .map((card) => ({
                name: card.innerText.match(/^\p{L}.*/mu)[0],
                top: Math.round(card.getBoundingClientRect().top - list.getBoundingClientRect().top),
            }))
            .filter(({ top }) => top > -innerHeight / 2 && top < innerHeight * 1.5)
            .sort((a, b) => a.top - b.top)
    );
}

export async function firstBoat(page: Page): Promise<string | undefined> {
    return (await drawnBoats(page))[0]?.name;
}

export async function scrollResults(page: Page, by: number): Promise<void> {
    await page.getByTestId("vessel-results").hover({ position: { x: 5, y: 5 } });
    await page.mouse.wheel(0, by);
}

/** One of the answers of one tap: a headcount, a weekend, a holiday, a city or a must-have. */
export function suggestion(page: Page, name: string): Locator {
    return page.getByRole("checkbox", { name: new RegExp(`^${name}(,|$)`) });
}

export async function pickPartySize(page: Page, size: number): Promise<void> {
    await button(page, /^People/).click();
    await page.getByRole("textbox", { name: "People" }).fill(String(size));
    await button(page, /^(Show \d+ boats?|No boats match)$/).click();
}

export async function idOfBoat(server: StandIn, city: string, name: string): Promise<string> {
    const { items } = await server.call<{ items: { id: string; name: string }[] }>("GET", `/vessels?city=${city}`);
    return items.find((item) => item.name === name).id;
}

/** The demo's owner and staff, acting through the API while a renter's screen is open. */
export async function otherPeople(server: StandIn) {
    const owner = apiClient(server.url, (await logIn(server, "owner")).token);
    const staff = apiClient(server.url, (await logIn(server, "staff")).token);
    return {
        /** Submits and approves a boat: by default "Vento Leste" in Ubatuba, for 8, at 09:00 for R$ 2.200 in all. */
        async list(overrides = {}) {
            const listed = await submitVessel(owner, overrides);
            await approve(staff, listed.vessel.id);
            return listed;
        },
        reprice: ({ vessel, form }, price: string) =>
            ok(
                owner.send("PUT", `/vessels/${vessel.id}`, {
                    ...form,
                    itineraries: [{ ...form.itineraries[0], price }],
                })
            ),
        block: (vesselId: string, date: string) => ok(owner.send("PUT", `/vessels/${vesselId}/blocks/${date}`)),
        suspend: (vesselId: string) => ok(staff.post(`/vessels/${vesselId}/suspend`, { reason: "Seguro vencido" })),
    };
}
