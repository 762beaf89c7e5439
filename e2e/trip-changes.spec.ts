import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { button, SATURDAY, shown, test } from "./support/organiser";

const IN_FIVE_DAYS = "2030-03-09";

test("check 8: cancelling a trip 5 days away shows the 50% refund before confirming", async ({ page, organiser }) => {
    const { id } = await organiser.bookConfirmed(IN_FIVE_DAYS);
    await organiser.open(`trips/${id}`);
    await button(page, "Cancel booking").click();
    await expect(shown(page, "50% refund")).toBeVisible();
    await expect(shown(page, "R$1,100.00")).toBeVisible();
    await expectAccessible(page);
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed" }]);

    await button(page, "Cancel and refund R$1,100.00").click();
    await expect(shown(page, "You cancelled this booking")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ status: "cancelled", refundCents: 110_000 }]);
});

test("a group's refund is shown per payer, and a changed amount is asked about again", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares } = await organiser.bookGroup();
    for (const share of shares) await server.pay(share.linkUrl);
    await organiser.open(`trips/${id}`);
    await button(page, "Cancel booking").click();
    await expect(button(page, "Cancel and refund R$1,000.00")).toBeEnabled();

    await server.setClock("2030-03-11T09:00:00-03:00");
    await button(page, "Cancel and refund R$1,000.00").click();
    await expect(page.getByRole("alert")).toContainText("The refund has changed: it is now 50%, R$500.00");
    await expect(page.getByRole("listitem")).toHaveText([/Ana.*R\$166\.67$/, /Bia.*R\$166\.67$/, /Caio.*R\$166\.66$/]);
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed" }]);

    await button(page, "Cancel and refund R$500.00").click();
    await expect(shown(page, "Returned")).toHaveCount(3);
});

test("a paid trip moves once, to a free date, and the list follows", async ({ page, organiser, rival }) => {
    await organiser.bookConfirmed();
    await rival.book("2030-03-17");
    await organiser.open("trips");
    await button(page, /Maré Mansa/).click();
    await button(page, "Change date").click();
    await page.getByTestId("day-2030-03-23").click();
    await expect(page.getByTestId("day-2030-03-17")).toBeDisabled();
    await expectAccessible(page);
    await button(page, "Move to Sat, Mar 23").click();

    await expect(shown(page, "Moved to Sat, Mar 23")).toBeVisible();
    await expect(button(page, "Change date")).toBeDisabled();
    await expect(shown(page, /^You have used the free change of date/)).toBeVisible();
    expect(await organiser.freeDates()).toContain(SATURDAY);

    await button(page, "Back").click();
    await expect(button(page, /Maré Mansa/)).toContainText(/Sat, Mar 23, 2030.*Confirmed/);
    await expectAccessible(page);
});

test("My trips sorts trips into its three tabs, and pages through a long one", async ({ page, organiser }) => {
    await organiser.bookConfirmed();
    for (let day = 1; day <= 22; day++) {
        const { id } = await organiser.book(`2030-04-${String(day).padStart(2, "0")}`);
        await organiser.api.post(`/bookings/${id}/cancel`, {});
    }
    await organiser.book("2030-03-20");
    await organiser.open("trips");

    await expect(button(page, /Maré Mansa/)).toContainText(/Mar 20.*\d\d:\d\d left/);
    await page.getByRole("tab", { name: "Upcoming" }).click();
    await expect(button(page, /Maré Mansa/)).toContainText(/Mar 16.*Confirmed/);
    await page.getByRole("tab", { name: "Past/Cancelled" }).click();
    await expect(shown(page, "Mon, Apr 22, 2030")).toBeVisible();
    await page.mouse.move(200, 400);
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(shown(page, "Mon, Apr 1, 2030")).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test("a refund that keeps its cents but changes its percentage is asked about again", async ({
    page,
    server,
    organiser,
}) => {
    const { id, shares } = await organiser.bookGroup(["Ana", "Bia"], IN_FIVE_DAYS);
    await server.pay(shares[0].linkUrl);
    await organiser.open(`trips/${id}/cancel`);
    await expect(shown(page, "100% refund")).toBeVisible();

    await server.pay(shares[1].linkUrl);
    await button(page, "Cancel and refund R$500.00").click();
    await expect(shown(page, /^The refund has changed: it is now 50%, R\$500\.00/)).toBeInViewport();
    await expect(shown(page, "50% refund")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed" }]);
});

test("a move that gives up the refund says so beside the button", async ({ page, organiser }) => {
    const { id } = await organiser.bookConfirmed();
    await organiser.open(`trips/${id}/change-date`);
    await page.getByTestId("day-2030-03-05").click();
    const warning = shown(page, "Cancelling today gives you 100% back. With this date it would be 0%.");
    await expect(warning).toBeInViewport({ ratio: 1 });

    await page.getByTestId("day-2030-03-23").click();
    await expect(warning).toHaveCount(0);
});

test("a weekday trip moves only to days at its own price", async ({ page, server, organiser }) => {
    const { boat, startTime } = await organiser.boatFor(14);
    const { id, paymentUrl } = await organiser.book("2030-03-20", { ...boat, startTime });
    await server.pay(paymentUrl);
    await organiser.open(`trips/${id}/change-date`);
    await expect(page.getByTestId("day-2030-03-21")).toBeEnabled();
    await expect(page.getByTestId("day-2030-03-23")).toBeDisabled();
});

test("a postponed trip can be given up for all of its money, however near it was", async ({
    page,
    organiser,
    staff,
}) => {
    const { id } = await organiser.bookConfirmed("2030-03-05");
    await ok(staff.post(`/bookings/${id}/postpone`, { reason: "breakdown" }));
    await organiser.open("trips");
    await expect(button(page, /Maré Mansa/)).toContainText(/To be picked.*Postponed.*by Mon, Mar 18/);

    await button(page, /Maré Mansa/).click();
    await button(page, "Cancel for 100% back").click();
    await button(page, "Cancel and refund R$2,200.00").click();
    await expect(shown(page, /R\$2,200\.00 went back to whoever paid/)).toBeVisible();
});
