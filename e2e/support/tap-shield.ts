import type { Page } from "@playwright/test";

/**
 * A screen that has just opened takes no taps for a moment. Left to itself, Playwright scrolls the page another way at
 * each refused click, so what is in view afterwards would depend on the machine's speed.
 */
export function waitOutTapShield(page: Page): Promise<unknown> {
    return page.addLocatorHandler(page.getByTestId("tap-shield").first(), () =>
        page.waitForFunction(() => !document.querySelector('[data-testid="tap-shield"]'))
    );
}
