import type { Locator, Page } from "@playwright/test";

export function press(page: Page, name: string): Promise<void> {
    return page.getByRole("button", { name, exact: true }).click();
}

export function field(page: Page, name: string): Locator {
    return page.getByRole("textbox", { name, exact: true });
}
