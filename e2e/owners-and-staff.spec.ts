import { readFile } from "node:fs/promises";
import { apiClient, ok } from "../apps/server/src/testing/api-client";
import { pdfSaying, submitVessel, upload, vesselForm } from "../apps/server/src/testing/fleet-fixtures";
import { expect, expectAccessible, logIn, openApp, register } from "./support";
import { field } from "./support/controls";
import { boat, pickCity } from "./support/explore";
import { button, SATURDAY, shown, test } from "./support/organiser";
import { group } from "./support/wizard";

test("check 3: a vessel that staff approve is listed when a renter searches its city", async ({
    page,
    server,
    organiser,
}) => {
    const owner = apiClient(server.url, (await register(server, "Otto Dono")).token);
    const form = await vesselForm(owner);
    const insurance = await pdfSaying("Apólice 42");
    form.documentIds.insurance = (await ok(upload(owner, "documents", insurance))).id;
    await ok(owner.post("/vessels", form));
    await server.setClock("2030-03-05T05:30:00-03:00");
    await submitVessel(owner, { name: "Recém-chegado" });

    await openApp(page, await logIn(server, "staff"), "profile");
    await page.getByText("Review queue").click();
    await expect(page.getByRole("button", { name: /Ubatuba/ })).toHaveText([
        /Vento Leste.*Urgent: waiting for 20\sh 30\smin/,
        /Recém-chegado.*Waiting for 0 min/,
    ]);
    await expectAccessible(page);
    await shown(page, "Vento Leste").click();
    const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Open: Insurance").click()]);
    expect((await readFile(await download.path())).equals(insurance)).toBe(true);
    await expect(page.getByRole("img", { name: "Owner ID" })).toHaveJSProperty("naturalWidth", 300);
    await expectAccessible(page);
    await button(page, "Approve").click();
    await expect(page.getByRole("button", { name: /Ubatuba/ })).toHaveText([/Recém-chegado/]);

    await organiser.open();
    await pickCity(page, "Ubatuba");
    await expect(boat(page, "Vento Leste")).toBeVisible();
});

test("an owner reads why a vessel was rejected, and resubmits it", async ({ page, server }) => {
    const owner = await register(server);
    const { vessel } = await submitVessel(apiClient(server.url, owner.token));
    await openApp(page, await logIn(server, "staff"), `review-queue/${vessel.id}`);
    await button(page, "Reject").click();
    await field(page, "Reason, which the owner will read").fill("<b>Licença</b> vencida");
    await page.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
    await expect(shown(page, "Nothing waits for review")).toBeVisible();

    await openApp(page, owner, "my-vessels");
    await expect(shown(page, "<b>Licença</b> vencida")).toBeVisible();
    await button(page, "Edit and resubmit").click();
    await page.getByRole("radio", { name: "Skipper" }).click();
    await field(page, "Licence number").fill("MAC-654321");
    await button(page, "Submit for review").click();
    await expect(group(page, "Vento Leste").getByText("Pending review")).toBeVisible();
});

test("an owner blocks and frees a date, and cancels a trip for weather", async ({ page, server, organiser }) => {
    const booking = await organiser.bookConfirmed();
    await openApp(page, await logIn(server, "owner"), `vessel-bookings/${booking.vesselId}`);
    await expect(page.getByTestId(`day-${SATURDAY}`)).toBeDisabled();
    const day = page.getByTestId("day-2030-03-20");
    await day.click();
    await expect(day).toHaveAccessibleName(/Blocked/);
    expect(await organiser.freeDates()).not.toContain("2030-03-20");
    await expectAccessible(page);
    await day.click();
    await expect(day).toHaveAccessibleName(/free/);

    await button(page, "Cancel the trip").click();
    await button(page, "Cancel and refund").click();
    await expect(shown(page, "Cancelled")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ cancelReason: "weather", refundCents: 220_000 }]);
});

test("staff find a vessel by name, suspend it and reinstate it", async ({ page, server, organiser }) => {
    await organiser.book();
    await openApp(page, await logIn(server, "staff"), "review-queue");
    await page.getByRole("radio", { name: "Approved" }).click();
    await page.getByLabel("Vessel name starts with").pressSequentially("mare man");
    await shown(page, "Maré Mansa").click();
    await button(page, "Suspend").click();
    await field(page, "Reason, which the owner will read").fill("Seguro vencido");
    await page.getByRole("dialog").getByRole("button", { name: "Suspend" }).click();
    await button(page, "Bookings").click();
    await expect(shown(page, "Vessel suspended")).toBeVisible();

    await button(page, "Back").click();
    await button(page, "Reinstate").click();
    await expect(page.getByRole("button", { name: /Maré Mansa.*Approved/ })).toBeVisible();
});

test("staff mark a payout as paid, and the owner sees its reference", async ({ page, server, organiser }) => {
    await organiser.bookConfirmed();
    await server.setClock("2030-03-17T09:00:00-03:00");
    await openApp(page, await logIn(server, "staff"), "money-due");
    await expect(shown(page, "R$2,000.00")).toBeVisible();
    await expect(page.getByText("CPF 900.000.002-56")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Mark as paid").click();
    await field(page, "Transfer reference").fill("E123");
    await page.getByRole("dialog").getByRole("button", { name: "Mark as paid" }).click();
    await expect(shown(page, "Nothing to pay")).toBeVisible();

    await openApp(page, await logIn(server, "owner"), "my-vessels");
    await button(page, "Payouts").click();
    await expect(page.getByText("Reference: E123")).toBeVisible();
});
