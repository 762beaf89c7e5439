import { openAttempt, settle } from "../apps/server/src/testing/fixtures";
import { expect, expectAccessible } from "./support";
import { button, copyWith, pageOpenedBy, SATURDAY, shareRow, shown, test } from "./support/organiser";
import { payByCard, payByPix } from "./support/payment-pages";

test("check 6: paying the last of 3 shares confirms the booking", async ({ page, server, organiser }) => {
    const { id, shares } = await organiser.bookGroup();
    await server.pay(shares[1].linkUrl);
    await server.pay(shares[2].linkUrl);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "2 of 3 paid")).toBeVisible();
    await expect(shown(page, "R$333.34 left")).toBeVisible();

    await payByPix(await pageOpenedBy(page, "Pay my share"));
    await expect(shown(page, "Confirmed")).toBeVisible();
    await expect(shown(page, "3 of 3 paid")).toBeVisible();
});

test("check 7: past the deadline the booking expires, paid shares are refunded and the date is free", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares, holdUntil } = await organiser.bookGroup();
    await server.pay(shares[0].linkUrl);
    await server.pay(shares[1].linkUrl);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "Pending payment")).toBeVisible();
    expect(await organiser.freeDates()).not.toContain(SATURDAY);

    await server.setClock(holdUntil);
    await expect(shown(page, "Expired")).toBeVisible();
    await expect(page.getByRole("list", { name: "Refunds" }).getByRole("listitem")).toHaveCount(2);
    await expect(shown(page, "Returned")).toHaveCount(2);
    await expect(
        shown(page, "The date was released. We received R$666.67. R$666.67 went back to whoever paid.")
    ).toBeVisible();
    await expectAccessible(page);

    await organiser.openBooking();
    await expect(page.getByTestId(`day-${SATURDAY}`)).toBeEnabled();
});

test("a group of 12 with a late, a double and a missing payer is confirmed by paying the rest", async ({
    page,
    server,
    organiser,
}) => {
    const { api } = organiser;
    const { boat, startTime } = await organiser.boatFor(12);
    const names = ["Ana", "Bia", "Caio", "Duda", "Edu", "Fê", "Gui", "Helô", "Igor", "Júlia", "Leo", "Mari"];
    const booking = await organiser.bookGroup(names, SATURDAY, boat, { startTime });
    const linkOf = (name: string) => booking.shares[names.indexOf(name)].linkUrl;
    await organiser.open(`trips/${booking.id}`);
    await expect(shown(page, "0 of 12 paid")).toBeVisible();

    // Bia has a card payment under way when she pays by Pix, and both go through.
    const biasCard = await openAttempt(api, linkOf("Bia"), "card");
    for (const name of names.slice(0, 9)) await server.pay(linkOf(name));
    await settle(api, biasCard);
    await expect(shown(page, "9 of 12 paid")).toBeVisible();
    await expect(page.getByRole("list", { name: "Refunds" })).toContainText(/BiaPaid twice.*Returned/);

    await button(page, "Remind the others").click();
    await expectAccessible(page);
    const reminder = await copyWith(page, "Copy");
    expect(reminder).toContain("Still to pay: Júlia, Leo and Mari (R$");
    expect(reminder).toContain(booking.groupUrl);

    // Júlia follows the reminder. Leo takes a Pix code and sits on it. Mari never shows up.
    const julia = await page.context().newPage();
    await payByPix(julia, { link: linkOf("Júlia") });
    const leosPix = await openAttempt(api, linkOf("Leo"));
    await expect(shown(page, "10 of 12 paid")).toBeVisible();
    await expectAccessible(page);

    await payByCard(await pageOpenedBy(page, /^Pay the rest/), { installments: 3 });
    await expect(shown(page, "Confirmed")).toBeVisible();
    await expect(shareRow(page, "Mari")).toContainText(/Paid.*by you/);

    await settle(api, leosPix);
    await expect(page.getByRole("list", { name: "Refunds" })).toContainText(/Leo.*Returned/);
    await expect(shown(page, "12 of 12 paid")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed", paidCents: booking.totalCents }]);
});

test("Resend link offers a friend's own link, with its QR picture", async ({ page, organiser }) => {
    const { id, shares } = await organiser.bookGroup();
    await organiser.open(`trips/${id}`);
    await button(page, "Resend link: Caio").click();

    const picture = page.getByRole("img", { name: "QR code of the payment link" });
    await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
    expect(await copyWith(page, "Copy")).toMatch(new RegExp(`R\\$333\\.33[^]*${shares[2].linkUrl}$`));
});

test("a label such as <script> shows as text", async ({ page, server, organiser }) => {
    const label = "<script>document.title='x'</script>";
    const { id, shares } = await organiser.bookGroup(["Ana", label, "{{link}} $t(tabs.explore)"]);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, label)).toBeVisible();
    await button(page, "Remind the others").click();
    expect(await copyWith(page, "Copy")).toContain(`${label} and {{link}} $t(tabs.explore) (`);

    await server.pay(shares[1].linkUrl);
    await expect(shown(page, `${label} paid R$333.33`)).toBeVisible();
    await expect(page).toHaveTitle("Your trip · A Bordo");
});

test("one tap rebooks an expired trip with the same names", async ({ page, server, organiser }) => {
    const { id, shares, holdUntil } = await organiser.bookGroup();
    await server.pay(shares[1].linkUrl);
    await server.setClock(holdUntil);
    await organiser.open(`trips/${id}`);

    await button(page, "Rebook").click();
    await expect(page.getByRole("heading", { name: "Payment links" })).toBeVisible();
    await expect(page.getByRole("listitem")).toHaveText([/Ana.*Pending/, /Bia.*Pending/, /Caio.*Pending/]);
    expect(await organiser.freeDates()).not.toContain(SATURDAY);
});

test("a trip that cannot be rebooked says why, and keeps the names for another date", async ({
    page,
    server,
    organiser,
    rival,
}) => {
    const { id, holdUntil } = await organiser.bookGroup();
    await server.setClock(holdUntil);
    await rival.book(SATURDAY);
    await organiser.open(`trips/${id}`);

    await expect(shown(page, "The boat is no longer free on this date. Pick another.")).toBeVisible();
    await expect(button(page, /^Rebook/)).toHaveCount(0);
    await button(page, "Choose another date").click();
    await page.getByTestId("day-2030-03-23").click();
    await expect(page.getByRole("radio", { name: /^Group split/ })).toBeChecked();
    await button(page, "Book").click();
    await expect(page.getByRole("textbox", { name: /^Share 3/ })).toHaveValue("Caio");
});
