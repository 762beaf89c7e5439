import { apiClient } from "../apps/server/src/testing/api-client";
import { reverse, setGatewayDown } from "../apps/server/src/testing/gateway-controls";
import { expect, expectAccessible, logIn, openApp, type StandIn } from "./support";
import { field, press } from "./support/controls";
import { shown, test } from "./support/organiser";

async function asStaff(server: StandIn, { id }: { id: string }) {
    const staff = await logIn(server, "staff");
    return { client: apiClient(server.url), staff, booking: await server.call("GET", `/staff/bookings/${id}`, staff) };
}

test("staff find a booking, see its money and who did what, and ask the bank again", async ({
    page,
    server,
    organiser,
}) => {
    const { client, staff, booking } = await asStaff(server, await organiser.bookConfirmed());
    const { code, payments, renter } = booking;
    await reverse(client, payments[0].id, { amountCents: 55_000, callbacks: 0 });

    await openApp(page, staff, "profile");
    await press(page, "Find a booking");
    const query = page.getByRole("searchbox", { name: "Code, payment reference, e-mail or CPF" });
    await query.fill("nobody@example.com");
    await press(page, "Search");
    await expect(shown(page, "No booking found")).toBeVisible();
    await query.fill(code.toLowerCase());
    await query.press("Enter");
    await expectAccessible(page);
    await page.getByRole("button", { name: new RegExp(code) }).click();
    await expect(page.getByText(`Reference: ${payments[0].reference}`)).toBeVisible();
    await expect(page.getByText(`${renter.name} (Renter)`)).toBeVisible();

    await press(page, "Ask the bank again");
    await expect(page.getByText("The bank answered.")).toBeVisible();
    await expect(page.getByText("Returned: R$550.00")).toBeVisible();
    await expectAccessible(page);
    await setGatewayDown(client, true);
    await press(page, "Ask the bank again");
    await expect(page.getByText("That does not mean unpaid")).toBeVisible();
    await page.getByText("Who did what").scrollIntoViewIfNeeded();
    await expectAccessible(page);
});

test("one list holds what needs staff, offers no payout on the bank's silence, and keeps the paid ones", async ({
    page,
    server,
    organiser,
}) => {
    const trip = await organiser.bookConfirmed();
    await server.setClock("2030-03-17T09:00:00-03:00");
    const { client, staff, booking } = await asStaff(server, trip);
    const { payments } = booking;
    await reverse(client, payments[0].id, { amountCents: 110_000 });
    await setGatewayDown(client, true);

    await openApp(page, staff, "staff");
    await expect(page.getByText("Do not transfer yet")).toBeVisible();
    await expect(page.getByRole("button", { name: "Mark as paid" })).toBeHidden();
    await expectAccessible(page);
    await setGatewayDown(client, false);
    await press(page, "Ask the bank again");
    await press(page, "Mark as seen to");
    await expect(shown(page, "Returned by the bank")).toBeHidden();

    await press(page, "Mark as paid");
    await reverse(client, payments[0].id, { amountCents: 55_000, callbacks: 0 });
    const dialog = page.getByRole("dialog");
    async function record() {
        await field(page, "Transfer reference").fill("E123");
        await dialog.getByRole("button", { name: "Mark as paid" }).click();
    }
    await record();
    await expect(dialog.getByText("The amount is now R$500.00")).toBeVisible();
    await press(page, "Not now");
    await press(page, "Mark as seen to");
    await press(page, "Mark as paid");
    await record();
    await expect(shown(page, "Nothing to do")).toBeVisible();

    await page.getByRole("radio", { name: "Paid payouts" }).click();
    await expect(page.getByRole("button", { name: /R\$500\.00[^]*Reference: E123/ })).toBeVisible();
    await expectAccessible(page);
});
