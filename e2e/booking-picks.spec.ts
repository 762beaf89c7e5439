import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { expect } from "./support";
import { field } from "./support/controls";
import { button, mode, pageOpenedBy, SATURDAY, shown, test } from "./support/organiser";

test("the way to pay is in view with Book, which leads straight to the payment page", async ({ page, organiser }) => {
    await organiser.openBooking({ occasion: "luxury" });
    await page.getByTestId(`day-${SATURDAY}`).click();
    for (const name of ["Full", "Installments", "Group split"] as const) {
        await expect(mode(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(mode(page, "Installments")).toBeChecked();
    await expect(shown(page, "If it rains")).toBeVisible();

    const payment = await pageOpenedBy(page, "Book");
    const [booking] = await organiser.bookings();
    await expect(payment).toHaveURL(booking.paymentUrl);
});

test("when the browser blocks the payment page, the trip's own button opens it", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await page.evaluate(() => {
        const open = window.open;
        window.open = () => ((window.open = open), null);
    });
    await button(page, "Book").click();
    const payment = await pageOpenedBy(page, "Pay now");
    await expect(payment).toHaveURL((await organiser.bookings())[0].paymentUrl);
});

test("a double tap on the boat page's Book holds nothing", async ({ page, organiser }) => {
    const title = page.getByRole("heading", { name: "Your booking" });
    await organiser.open(`boats/${organiser.vessel.id}?date=${SATURDAY}`);
    // A first visit loads the screen, so that the second tap finds it there.
    await button(page, "Book").click();
    await expect(title).toBeVisible();
    await button(page, "Back").click();
    await button(page, "Book").click({ trial: true });

    // In the page, so that a slow machine cannot stretch the gap between the taps.
    await button(page, "Book").evaluate(async (first: HTMLElement) => {
        const { right, bottom } = first.getBoundingClientRect();
        const tap = () => (document.elementFromPoint(right - 20, bottom - 20) as HTMLElement).click();
        tap();
        while (!document.querySelector('[role="radiogroup"][aria-label="How to pay"]')) {
            await new Promise(requestAnimationFrame);
        }
        tap();
    });
    await expect(page.getByTestId("tap-shield")).toHaveCount(0);
    await expect(title).toBeVisible();
    await expect(button(page, "Book")).toHaveAttribute("aria-busy", "false");
    expect(await organiser.bookings()).toEqual([]);
});

test("a start time that passes while the screen is open is asked for again", async ({ page, server, organiser }) => {
    const [first, second] = ["09:00", "10:00"];
    await organiser.openBooking({ date: "2030-03-05" });
    await expect(page.getByRole("radio", { name: first })).toBeChecked();

    await server.setClock("2030-03-05T07:30:00-03:00");
    // The app may or may not have heard the new time by now.
    await button(page, "Book").click({ force: true });
    await expect(shown(page, `The ${first} start is no longer available. Pick another time.`)).toBeInViewport();
    await expect(button(page, "Book")).toBeDisabled();
    await expect(page.getByRole("radio", { name: second })).not.toBeChecked();

    await page.getByRole("radio", { name: second }).click();
    await pageOpenedBy(page, "Book");
    expect(await organiser.bookings()).toMatchObject([{ startTime: second }]);
});

test("a chosen Group split is never swapped for paying in full", async ({ page, organiser }) => {
    await organiser.openBooking();
    await mode(page, "Group split").click();
    await page.getByTestId("day-2030-03-06").click();
    await expect(shown(page, /^“Group split” is not possible for this trip/)).toBeInViewport({ ratio: 1 });
    await expect(mode(page, "Full")).not.toBeChecked();
    await expect(button(page, "Book")).toBeDisabled();

    await mode(page, "Full").click();
    await expect(button(page, "Book")).toBeEnabled();
});

test("an itinerary that is gone is asked for again", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY, itineraryId: crypto.randomUUID() });
    await expect(shown(page, /^The itinerary you chose is no longer offered/)).toBeInViewport({ ratio: 1 });
    await expect(button(page, "Book")).toBeDisabled();

    await page.getByRole("radiogroup", { name: "Itinerary" }).getByRole("radio").first().click();
    await expect(button(page, "Book")).toBeEnabled();
});

test("after a 401 on Book, signing in again returns to the form as it was", async ({ page, server, organiser }) => {
    await organiser.openBooking();
    await page.getByTestId(`day-${SATURDAY}`).click();
    await field(page, "Party size").fill("7");
    await mode(page, "Installments").click();
    await server.addFault({ method: "POST", path: "/bookings", status: 401 });
    await button(page, "Book").click();

    await field(page, "E-mail").fill(organiser.session.user.email);
    await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
    await button(page, "Sign in").click();
    await pageOpenedBy(page, "Book");
    expect(await organiser.bookings()).toMatchObject([{ date: SATURDAY, partySize: 7, paymentMode: "installments" }]);
});
