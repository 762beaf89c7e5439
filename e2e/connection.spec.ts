import { DEMO_PASSWORD } from "../apps/server/src/demo/accounts";
import { ok } from "../apps/server/src/testing/api-client";
import { expect } from "./support";
import { button, SATURDAY, shown, test } from "./support/organiser";

test("a double tap on Book makes one booking", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await button(page, "Book").dblclick();
    await expect(page.getByRole("heading", { name: "Your trip", exact: true })).toBeVisible();
    expect(await organiser.bookings()).toHaveLength(1);
});

test("Booking points to the renter's own unpaid hold of the boat", async ({ page, organiser }) => {
    await organiser.book();
    await organiser.openBooking({ date: SATURDAY });
    await expect(shown(page, "You already hold this boat for Sat, Mar 16, pending payment.")).toBeVisible();
    await button(page, "Open booking").click();
    await expect(button(page, "Pay now")).toBeVisible();
});

test("Group setup keeps its names through going back, a reload and a failed call", async ({
    page,
    server,
    organiser,
}) => {
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await page.getByRole("textbox", { name: /^Share 2/ }).fill("Bia");
    await button(page, "Back").click();
    await button(page, "Book").click();
    await page.reload();

    await server.addFault({ method: "POST", path: "/bookings/:id/group", status: 500 });
    await button(page, "Create links").click();
    await expect(shown(page, /^The date is held, but the links may not have been made/)).toBeVisible();
    await button(page, "Create links").click();
    await expect(page.getByRole("heading", { name: "Group setup" })).toBeVisible();
    await button(page, "Create links").click();
    await expect(page.getByRole("listitem")).toHaveText([/Ana/, /Bia/]);
    expect(await organiser.bookings()).toHaveLength(1);
});

test("a group booking left without links is finished from its own screen", async ({ page, organiser }) => {
    const { id } = await organiser.book(SATURDAY, { paymentMode: "group" });
    await organiser.open(`trips/${id}`);
    await button(page, "Create links").click();
    await expect(page.getByRole("heading", { name: "Group setup" })).toBeVisible();
    await button(page, "Create links").click();
    await expect(page.getByRole("listitem")).toHaveCount(4);
});

test("a 401 returns to Sign in and leaves no personal data on the phone", async ({ page, server, organiser }) => {
    await organiser.bookGroup();
    await organiser.open("trips");
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain("Caio");

    await server.addFault({ method: "GET", path: "/bookings/:id", status: 401 });
    await button(page, /Maré Mansa/).click();
    await expect(shown(page, "Your session has ended. Sign in again to continue.")).toBeVisible();
    const { token, user } = organiser.session;
    await expect.poll(stored).not.toMatch(new RegExp([token, user.cpf, user.email, "Caio"].join("|")));
});

test("a link to a trip opens it after signing in, and another person's is not found", async ({
    page,
    organiser,
    rival,
}) => {
    const [own, theirs] = [await organiser.bookConfirmed(), await rival.book("2030-03-17")];
    await page.goto(`/app/trips/${own.id}`);
    await page.getByRole("textbox", { name: "E-mail" }).fill(organiser.session.user.email);
    await page.getByLabel("Password", { exact: true }).fill("not-the-password");
    await button(page, "Sign in").click();
    await expect(shown(page, "The e-mail or password is wrong.")).toBeVisible();
    await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
    await button(page, "Sign in").click();
    await expect(shown(page, "All set!")).toBeVisible();

    await page.goto(`/app/trips/${theirs.id}`);
    await expect(shown(page, "This doesn't exist, or is no longer available.")).toBeVisible();
});

test("a dropped socket reconnects and fetches what it missed", async ({ page, organiser }) => {
    const { id } = await organiser.bookConfirmed();
    // Each connection waits here until the test lets it through.
    const waiting = [];
    await page.routeWebSocket(/socket\.io/, (socket) => new Promise((release) => waiting.push({ socket, release })));
    const tripFetched = () => page.waitForResponse(`**/bookings/${id}`);
    async function connect() {
        await expect.poll(() => waiting.length).toBe(1);
        const { socket, release } = waiting.pop();
        const refetched = tripFetched();
        socket.connectToServer();
        release();
        await refetched;
        return socket;
    }
    // A confirmed trip is not polled, so only the socket can bring this news.
    await Promise.all([tripFetched(), organiser.open(`trips/${id}`)]);
    const first = await connect();

    await first.close();
    await ok(organiser.api.post(`/bookings/${id}/change-date`, { date: "2030-03-23" }));
    await expect(shown(page, "Sat, Mar 16, 2030")).toBeVisible();
    await connect();
    await expect(shown(page, "Sat, Mar 23, 2030")).toBeVisible();

    await ok(organiser.api.post(`/bookings/${id}/cancel`, {}));
    await expect(shown(page, "Cancelled")).toBeVisible();
});

test("with the server out of reach a ticket still opens after a restart, and recovers by itself", async ({
    page,
    organiser,
}) => {
    await organiser.bookConfirmed();
    await organiser.open("trips");
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("Marina Verolme");

    await page.route(
        (url) => !url.pathname.startsWith("/app/"),
        (route) => route.abort()
    );
    await page.reload();
    await button(page, /Maré Mansa/).click();
    await expect(shown(page, "You're offline. Showing what was saved.")).toBeVisible();
    await expect(shown(page, "Marina Verolme")).toBeVisible();
    await expect(shown(page, "12 days to go")).toBeVisible();

    await page.unrouteAll();
    await expect(shown(page, "You're offline. Showing what was saved.")).toBeHidden();
});

test("offline, a booking is refused with a message and goes through once back", async ({
    page,
    context,
    organiser,
}) => {
    await organiser.openBooking({ date: SATURDAY });
    await expect(button(page, "Book")).toBeEnabled();
    await context.setOffline(true);
    await button(page, "Book").click();
    await expect(shown(page, /^You're offline, so nothing was sent/)).toBeVisible();

    await context.setOffline(false);
    await button(page, "Retry").click();
    await expect(button(page, "Pay now")).toBeEnabled();
});
