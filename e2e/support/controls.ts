import type { Locator, Page } from "@playwright/test";
import { button } from "./organiser";

export function press(page: Page, name: string): Promise<void> {
    return button(page, name).click();
}

export function field(page: Page, name: string): Locator {
    return page.getByRole("textbox", { name, exact: true });
}
