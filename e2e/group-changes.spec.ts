import type { Page } from "@playwright/test";
import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { field } from "./support/controls";
import { addPerson, button, copyWith, shareRow, shown, test } from "./support/organiser";

const FOUR = ["Ana", "Bia", "Caio", "Duda"];
const list = (page: Page, name: string) => page.getByRole("list", { name });

test("removing a friend who had paid shows who gets money back and who owes, and words it for the chat", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares, groupUrl } = await organiser.bookGroup(FOUR);
    for (const { linkUrl } of shares.slice(1, 3)) await server.pay(linkUrl);
    await organiser.open(`trips/${id}`);
    await button(page, "Edit the group").click();
    await button(page, "Take off the split: Caio").click();
    await expectAccessible(page);
    await button(page, "See what changes").click();

    await expect(shown(page, "That makes 3 shares, and each goes from R$250.00 to R$333.33.")).toBeInViewport();
    await expect(list(page, "Gets money back")).toHaveText("CaioR$250.00");
    await expect(list(page, "Has paid, and owes the difference")).toHaveText("BiaR$83.33");
    await expectAccessible(page);
    expect(await organiser.bookings()).toMatchObject([{ refunds: [], shares: { length: 4 } }]);

    await button(page, "Confirm the change").click();
    const message = await copyWith(page, "Copy");
    expect(message).toContain("Money back: Caio (R$250.00).\nA difference to pay: Bia (R$83.33).");
    expect(message).toContain(groupUrl);
    await expect(shareRow(page, "Bia")).toContainText("R$83.33 more");
    await expect(list(page, "Refunds")).toContainText(/CaioThe group changed.*R\$250\.00/);
    await expect(shown(page, "Caio left the split")).toBeVisible();
});

test("a friend who pays while the preview is open changes it, and nothing is applied unseen", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares } = await organiser.bookGroup(FOUR);
    await organiser.open(`trips/${id}/group`);
    await addPerson(page, "Edu");
    await button(page, "See what changes").click();
    await expect(shown(page, /^Nothing changes for anyone who has paid/)).toBeVisible();

    await server.pay(shares[1].linkUrl);
    await button(page, "Confirm the change").click();
    await expect(shown(page, /^Someone paid while you were looking/)).toBeInViewport();
    await expect(list(page, "Gets money back")).toHaveText("BiaR$50.00");
    expect(await organiser.bookings()).toMatchObject([{ shares: { length: 4 } }]);

    await button(page, "Confirm the change").click();
    await expect(shown(page, "Done! Tell the group")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ partySize: 5, shares: { length: 5 } }]);
});

test("a change whose answer is lost adds its newcomer once", async ({ page, organiser }) => {
    const { id } = await organiser.bookGroup();
    await organiser.open(`trips/${id}/group`);
    await addPerson(page, "Duda");
    await button(page, "See what changes").click();
    await page.route(`**/bookings/${id}/group`, async (route) => {
        await route.fetch();
        await route.abort();
    });
    await button(page, "Confirm the change").click();

    await expect(shown(page, "Done! Tell the group")).toBeVisible();
    const [{ shares }] = await organiser.bookings();
    expect(shares.map(({ label }) => label)).toEqual(FOUR);
});

test("once the trip is confirmed nobody leaves the split, and names still change", async ({
    page,
    server,
    organiser,
}) => {
    const { id, paymentUrl } = await organiser.bookGroup();
    await organiser.open(`trips/${id}/group`);
    await button(page, "Take off the split: Caio").click();
    await server.pay(paymentUrl);
    await expect(shown(page, /so nobody can join or leave the split\.$/)).toBeInViewport();
    await expect(button(page, "See what changes")).toBeDisabled();

    await button(page, "Undo: Caio").click();
    await field(page, "Share 2").fill("Beatriz");
    await button(page, "Save").click();
    await expect(shareRow(page, "Beatriz")).toContainText(/Paid.*by you/);
});

test("the group's link can be sent when the trip is confirmed, and when it is cancelled", async ({
    page,
    server,
    organiser,
}) => {
    const { id, paymentUrl, groupUrl } = await organiser.bookGroup();
    await server.pay(paymentUrl);
    await organiser.open(`trips/${id}`);
    await button(page, "See the links").click();
    expect(await copyWith(page, "Send to the group")).toMatch(new RegExp(`^We're confirmed![^]*${groupUrl}$`));

    await ok(organiser.api.post(`/bookings/${id}/cancel`, {}));
    await expect(shown(page, "Cancelled")).toBeVisible();
    expect(await copyWith(page, "Send to the group")).toMatch(new RegExp(`was cancelled[^]*${groupUrl}$`));
});

test("a group that can no longer split is offered only the rebooking that would succeed", async ({
    page,
    server,
    organiser,
}) => {
    const { id, holdUntil } = await organiser.bookGroup();
    await server.setClock(holdUntil);
    await organiser.open(`trips/${id}`);
    await expect(shown(page, "“Group split” is no longer possible for this date.")).toBeInViewport();
    await button(page, "Rebook and pay R$1,000.00 yourself").click();
    await expect(button(page, "Pay now")).toBeVisible();

    await organiser.open(`trips/${id}`);
    await button(page, "Open the new booking").click();
    await expect(button(page, "Pay now")).toBeVisible();
});
