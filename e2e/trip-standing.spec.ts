import { ok } from "../apps/server/src/testing/api-client";
import { openAttempt, settle } from "../apps/server/src/testing/fixtures";
import { reverse, setGatewayDown } from "../apps/server/src/testing/gateway-controls";
import { expect, expectAccessible } from "./support";
import { button, pageOpenedBy, SATURDAY, shareRow, shown, test } from "./support/organiser";
import { openPix, payByCard, payByPix } from "./support/payment-pages";

const TWELVE = { paymentMode: "installments", installments: 12 };

test("a card under review says not to pay again everywhere, and keeps the date past the deadline", async ({
    page,
    server,
    organiser,
}) => {
    const { paymentUrl, holdUntil } = await organiser.book();
    const card = await openAttempt(organiser.api, paymentUrl, "card");
    await settle(organiser.api, card, "pending");
    await organiser.open("trips");
    await expect(button(page, /Maré Mansa/)).toContainText(/Payment under review.*Don't pay again/);

    await button(page, /Maré Mansa/).click();
    await expect(shown(page, "Your payment is under review. Don't pay again.")).toBeInViewport();
    await expect(button(page, /^Pay/)).toHaveCount(0);

    await server.setClock(holdUntil);
    await expect(shown(page, "We're checking your payment")).toBeVisible();
    await expectAccessible(page);
    await settle(organiser.api, card);
    await expect(shown(page, "All set!")).toBeVisible();
});

test("a group whose bank is silent across the deadline is checking, then confirmed", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares, holdUntil } = await organiser.bookGroup(["Ana", "Bia"]);
    await server.pay(shares[0].linkUrl);
    const last = await openAttempt(organiser.api, shares[1].linkUrl);
    await setGatewayDown(organiser.api, true);
    await settle(organiser.api, last);
    await server.setClock(holdUntil);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "Checking your payment")).toBeVisible();
    await expect(button(page, "Remind the others")).toHaveCount(0);

    await setGatewayDown(organiser.api, false);
    await expect(shown(page, "All set!")).toBeVisible();
});

test("money that arrives after expiry shows as come and gone back", async ({ page, server, organiser }) => {
    const { id, paymentUrl, holdUntil } = await organiser.book();
    const pix = await openAttempt(organiser.api, paymentUrl);
    await server.setClock(holdUntil);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "The date was released. Nothing was charged.")).toBeVisible();

    await settle(organiser.api, pix);
    await expect(shown(page, /We received R\$2,200\.00\. R\$2,200\.00 went back to whoever paid\.$/)).toBeVisible();
    await expect(shown(page, /Nothing was charged/)).toHaveCount(0);
    await expect(page.getByRole("list", { name: "Refunds" })).toContainText("Paid after the booking had closed");
});

test("Pix, a declined card and Pix again shows the live code", async ({ page, organiser }) => {
    const { id, paymentUrl } = await organiser.book();
    await organiser.open(`trips/${id}`);
    const payment = await page.context().newPage();
    await openPix(payment, { link: paymentUrl });
    await payByCard(payment, { link: paymentUrl, outcome: "failed" });
    await expect(shown(page, /^The payment failed/)).toBeVisible();

    await openPix(payment, { link: paymentUrl });
    await expect(shown(page, /^Your Pix code is live/)).toBeVisible();
    await expect(shown(page, /^The payment failed/)).toHaveCount(0);
    await expect((await pageOpenedBy(page, "See the Pix code")).getByLabel("Pix Copia e Cola")).toBeVisible();
});

test("the plan chosen on the page replaces the one chosen in the app", async ({ page, organiser }) => {
    const { id, paymentUrl } = await organiser.book(SATURDAY, TWELVE);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "Card, 12 × R$183.33 with no interest")).toBeVisible();
    await openAttempt(organiser.api, paymentUrl, "card", 6);
    await expect(shown(page, "Card, 6 × R$366.66 with no interest")).toBeVisible();
});

test("after a declined card in installments, Pix pays the same hold", async ({ page, organiser }) => {
    const { id, paymentUrl, holdUntil } = await organiser.book(SATURDAY, TWELVE);
    await settle(organiser.api, await openAttempt(organiser.api, paymentUrl, "card", 12), "failed");
    await organiser.open(`trips/${id}`);

    await payByPix(await pageOpenedBy(page, "Pay by Pix"));
    await expect(shown(page, "All set!")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ id, holdUntil, paymentMode: "full" }]);
});

test("an unpaid trip in full can become installments", async ({ page, organiser }) => {
    const { id } = await organiser.book();
    await organiser.open(`trips/${id}`);
    await button(page, "Pay in installments instead").click();
    await page.getByRole("radio", { name: "4 × R$550.00" }).click();
    await expect(shown(page, "Card, 4 × R$550.00 with no interest")).toBeVisible();
});

test("a payment that the bank returns opens its share again, and says why", async ({ page, organiser }) => {
    const { id, shares } = await organiser.bookGroup();
    const pix = await openAttempt(organiser.api, shares[1].linkUrl);
    await settle(organiser.api, pix);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "1 of 3 paid")).toBeVisible();

    await reverse(organiser.api, pix);
    await expect(shown(page, "The bank returned a payment, so that amount is open again.")).toBeVisible();
    await expect(shareRow(page, "Bia").first()).toContainText("Pending");
    await expect(page.getByRole("list", { name: "Refunds" })).toContainText("Returned by the bank");
});

test("a suspended boat's renter is told, and leaves at no cost", async ({ page, organiser, staff }) => {
    const { id, vesselId } = await organiser.bookConfirmed("2030-03-09");
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "All set!")).toBeVisible();
    await ok(staff.post(`/vessels/${vesselId}/suspend`, { reason: "Seguro vencido" }));
    await expect(shown(page, "This boat was suspended")).toBeVisible();
    await expect(shown(page, "All set!")).toHaveCount(0);
    await expect(shown(page, /· by the A Bordo team$/)).toBeVisible();

    await button(page, "Cancel for 100% back").click();
    await expect(shown(page, /^The boat was suspended, so it all goes back/)).toBeVisible();
    await button(page, "Cancel and refund R$2,200.00").click();
    await expect(button(page, "See other boats")).toBeVisible();

    await organiser.openBooking();
    await expect(shown(page, "This boat is not taking bookings at the moment.")).toBeVisible();
});

test("someone with only past trips is not told that they have none", async ({ page, organiser }) => {
    const { id } = await organiser.book();
    await ok(organiser.api.post(`/bookings/${id}/cancel`, {}));
    await organiser.open("trips");
    await expect(shown(page, "No upcoming trips")).toBeVisible();
    await expect(shown(page, "No trips yet")).toHaveCount(0);
});
