import type { Page } from "@playwright/test";
import { expect } from "./support";
import { field } from "./support/controls";
import { button, SATURDAY, shown, test } from "./support/organiser";

const CHECKING = /^No answer came\. We're checking whether the booking was made/;
const tripScreen = (page: Page) => page.getByRole("heading", { name: "Your trip" });

/** The order reaches the server, and its answer never comes back. */
function loseAnswer(page: Page) {
    return page.route(
        "**/bookings",
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 }
    );
}

test("an answer to Book that takes 17 s opens the one booking that it made", async ({ page, server, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await server.addFault({ method: "POST", path: "/bookings", delayMs: 17_000 });
    await button(page, "Book").click();
    await expect(button(page, "Book")).toHaveAttribute("aria-busy", "true");
    await expect(shown(page, CHECKING)).toBeVisible({ timeout: 25_000 });

    await expect(tripScreen(page)).toBeVisible();
    expect(await organiser.bookings()).toHaveLength(1);
});

test("after a lost answer, booking another date opens the booking that exists", async ({ page, organiser }) => {
    await organiser.openBooking();
    await page.getByTestId(`day-${SATURDAY}`).click();
    await loseAnswer(page);
    // The network stays down for the app's own inquiries, until the renter orders again.
    let orders = 0;
    page.on("request", (request) => void (request.method() === "POST" && orders++));
    await page.route("**/bookings/by-key/*", (route) => (orders < 2 ? route.abort() : route.continue()));
    await button(page, "Book").click();
    await expect(shown(page, CHECKING)).toBeInViewport();
    await expect(shown(page, /not free|nothing was sent/)).toHaveCount(0);

    await page.getByTestId("day-2030-03-23").click();
    await button(page, "Book").click();
    await expect(tripScreen(page)).toBeVisible();
    await expect(shown(page, "This booking was already made. Nothing was booked twice.")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ date: SATURDAY }]);
});

test("a group whose answer is lost still gets its links", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await field(page, "Share 2").fill("Bia");
    await loseAnswer(page);
    await button(page, "Create links").click();

    await expect(page.getByRole("heading", { name: "Payment links" })).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ shares: [{ label: "Ana" }, { label: "Bia" }] }]);
});

test("an order that never arrived goes through on Retry", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await page.route("**/bookings", (route) => route.abort(), { times: 1 });
    await button(page, "Book").click();
    await expect(shown(page, CHECKING)).toBeInViewport();

    await button(page, "Retry").click();
    await expect(tripScreen(page)).toBeVisible();
    expect(await organiser.bookings()).toHaveLength(1);
});

test("a restart while Book is unanswered opens the booking that it made", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await page.route("**/bookings", (route) => route.fetch(), { times: 1 });
    await button(page, "Book").click();
    await expect.poll(organiser.bookings).toHaveLength(1);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("sentAt");

    await page.reload();
    await expect(tripScreen(page)).toBeVisible();
});
