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

test("an owner tells a hold from a booking, and blocks a day or a range around them", async ({
    page,
    server,
    organiser,
}) => {
    const { vesselId } = await organiser.bookConfirmed();
    await organiser.book("2030-03-17");
    await openApp(page, await logIn(server, "owner"), `vessel-bookings/${vesselId}`);
    const day = (number) => page.getByTestId(`day-2030-03-${number}`);
    await expect(day(16)).toHaveAccessibleName(/Booked/);
    await expect(day(17)).toHaveAccessibleName(/Unpaid hold/);
    await day(25).click();
    await expect(day(25)).toHaveAccessibleName(/Blocked/);
    await day(25).click();
    await expect(day(25)).toHaveAccessibleName(/free/);

    await page.getByRole("radio", { name: "Several days" }).click();
    await day(20).click();
    await day(14).click();
    await expect(page.getByText(/16.*17.* have bookings, and were not blocked/)).toBeInViewport();
    await expect(day(18)).toHaveAccessibleName(/Blocked/);
    await expectAccessible(page);
    const freeInMidMarch = async () =>
        (await organiser.freeDates()).filter((date) => date > "2030-03-12" && date < "2030-03-22");
    expect(await freeInMidMarch()).toEqual(["2030-03-13", "2030-03-21"]);
    await day(19).click();
    await day(20).click();
    await expect.poll(freeInMidMarch).toEqual(["2030-03-13", "2030-03-19", "2030-03-20", "2030-03-21"]);
});

test("an owner reaches the renter and postpones for weather, which blocks the day", async ({
    page,
    server,
    organiser,
}) => {
    const { vesselId, code } = await organiser.bookConfirmed();
    await openApp(page, await logIn(server, "owner"), `vessel-bookings/${vesselId}`);
    await expect(page.getByText(`Booking ${code} · (11) 98765-4321`)).toBeVisible();
    await expect(button(page, "Call")).toBeVisible();
    await button(page, "Postpone or cancel").click();
    const dialog = page.getByRole("dialog");
    await expect(dialog.getByRole("radio")).toHaveText([
        "Bad weather",
        "Breakdown",
        "The skipper did not come",
        "Another reason",
    ]);
    await expect(dialog.getByRole("radio", { checked: true })).toHaveCount(0);
    await button(page, "Confirm").click();
    await expect(shown(page, "Choose the reason.")).toBeInViewport();
    await dialog.getByRole("radio", { name: "Bad weather" }).click();
    await dialog.getByRole("radio", { name: /^Postpone/ }).click();
    await expectAccessible(page);
    await button(page, "Postpone the trip").click();

    await expect(page.getByText("The renter picks another date or the refund by")).toBeVisible();
    await expect(page.getByTestId(`day-${SATURDAY}`)).toHaveAccessibleName(/Blocked/);
    expect(await organiser.bookings()).toMatchObject([{ status: "confirmed", postponeReason: "weather" }]);
});

test("another reason needs a note, and a cancellation whose answer is lost still shows", async ({
    page,
    server,
    organiser,
}) => {
    const { vesselId } = await organiser.bookConfirmed();
    await openApp(page, await logIn(server, "owner"), `vessel-bookings/${vesselId}`);
    await button(page, "Postpone or cancel").click();
    await page.getByRole("radio", { name: "Another reason" }).click();
    await button(page, "Cancel and refund").click();
    await expect(field(page, "What happened")).toHaveAttribute("aria-invalid", "true");
    await field(page, "What happened").fill("Porto fechado");
    await page.route("**/call-off", (route) => route.fetch().then(() => route.abort()));
    await button(page, "Cancel and refund").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(page.getByText(/By the owner · Another reason\s+Porto fechado/)).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ cancelNote: "Porto fechado", refundCents: 220_000 }]);
});

test("a trip that has left is under way, and not yet past", async ({ page, server, organiser }) => {
    const { vesselId } = await organiser.bookConfirmed();
    await server.setClock(`${SATURDAY}T09:30:00-03:00`);
    await openApp(page, await logIn(server, "owner"), `vessel-bookings/${vesselId}`);
    await expect(shown(page, "Under way")).toBeVisible();
    await page.getByRole("radio", { name: "Past" }).click();
    await expect(shown(page, "No past bookings")).toBeVisible();
});

test("staff find a vessel by name, suspend it, settle its trip and reinstate it", async ({
    page,
    server,
    organiser,
}) => {
    await organiser.bookConfirmed();
    await openApp(page, await logIn(server, "staff"), "review-queue");
    await page.getByRole("radio", { name: "Approved" }).click();
    await page.getByLabel("Vessel name starts with").pressSequentially("mare man");
    await shown(page, "Maré Mansa").click();
    await button(page, "Suspend").click();
    await field(page, "Reason, which the owner will read").fill("Seguro vencido");
    await page.getByRole("dialog").getByRole("button", { name: "Suspend" }).click();
    await button(page, "Bookings").click();
    await button(page, "Postpone or cancel").click();
    await page.getByRole("radio", { name: "Vessel suspended" }).click();
    await button(page, "Cancel and refund").click();
    await expect(page.getByText("By staff · Vessel suspended")).toBeVisible();

    await button(page, "Back").click();
    await button(page, "Reinstate").click();
    await expect(page.getByRole("button", { name: /Maré Mansa.*Approved/ })).toBeVisible();
});

test("staff mark a payout as paid, and the owner sees its reference", async ({ page, server, organiser }) => {
    await organiser.bookConfirmed();
    await server.setClock("2030-03-17T09:00:00-03:00");
    await openApp(page, await logIn(server, "staff"), "staff");
    await expect(shown(page, "R$2,000.00")).toBeVisible();
    await expect(page.getByText("CPF 900.000.002-56")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Mark as paid").click();
    await field(page, "Transfer reference").fill("E123");
    await page.getByRole("dialog").getByRole("button", { name: "Mark as paid" }).click();
    await expect(shown(page, "Nothing to do")).toBeVisible();

    await openApp(page, await logIn(server, "owner"), "my-vessels");
    await button(page, "Payouts").click();
    await expect(page.getByText(/Completed trip: .*, booked at R\$2,000.00.*Reference: E123/s)).toBeVisible();
});
