import type { Locator, Page } from "@playwright/test";
import { button } from "./organiser";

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
