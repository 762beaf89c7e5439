import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { addPerson, button, copyWith, pageOpenedBy, pasteList, shareRow, shown, test } from "./support/organiser";
import { payByCard, payByPix } from "./support/payment-pages";

const FRIENDS = ["Bia", "Caio", "Duda", "Edu", "Fê", "Gui", "Helô", "Igor", "Júlia", "Leo", "Mari", "Nando", "Olívia"];
const NEW_DAY = "2030-03-23";

test("a group of 14 with a couple, a dropout who had paid, a newcomer and rain completes its trip", async ({
    page,
    server,
    organiser,
    staff,
}) => {
    test.slow();
    const trip = async () => (await organiser.bookings())[0];
    const shareOf = async (name: string) => (await trip()).shares.find(({ label }) => label === name);

    await test.step("one paste makes the links", async () => {
        await organiser.openBookingFor(14, { occasion: "celebration" });
        await button(page, "Book").click();
        await pasteList(
            page,
            ["Barco sábado:", ...["Ana", ...FRIENDS].map((name, at) => `${at + 1}. ${name}`)].join("\n")
        );
        await button(page, "Create links").click();
        expect(await copyWith(page, "Send to the group")).toContain((await trip()).groupUrl);
        await button(page, "Follow the payments").click();
        await expect(shown(page, "0 of 14 paid")).toBeVisible();
    });
    const { id, groupUrl, totalCents } = await trip();

    await test.step("a couple pays once, and Duda pays too", async () => {
        const caio = await page.context().newPage();
        await caio.goto(groupUrl);
        await caio.getByText("Pagar por mais de uma pessoa").click();
        for (const name of [/^Bia/, /^Caio/]) await caio.getByRole("checkbox", { name }).check();
        await caio.getByRole("button", { name: "Continuar" }).click();
        await payByPix(caio, { payerName: "Caio Prado" });
        await page.bringToFront();
        await server.pay((await shareOf("Duda")).linkUrl);

        await expect(shown(page, "3 of 14 paid")).toBeVisible();
        await expect(shareRow(page, "Bia")).toContainText(/Paid.*by Caio Prado/);
        await expect(page.getByRole("listitem").nth(1)).toContainText("Edu");
        await expectAccessible(page);
    });

    await test.step("Duda drops out, and the couple owes the difference", async () => {
        await button(page, "Edit the group").click();
        await button(page, "Take off the split: Duda").click();
        await button(page, "See what changes").click();
        await expect(page.getByRole("list", { name: "Gets money back" })).toContainText("Duda");
        await button(page, "Confirm the change").click();
        expect(await copyWith(page, "Copy")).toContain("A difference to pay: Bia and Caio");
        await expect(shown(page, "0 of 13 paid")).toBeVisible();
    });

    await test.step("Nina joins, after Edu has paid a thirteenth", async () => {
        await server.pay((await shareOf("Edu")).linkUrl);
        await expect(shown(page, "1 of 13 paid")).toBeVisible();
        await button(page, "Edit the group").click();
        await addPerson(page, "Nina");
        await button(page, "See what changes").click();
        await expect(page.getByRole("list", { name: "Gets money back" })).toContainText("Edu");
        await button(page, "Confirm the change").click();
        expect(await copyWith(page, "Copy")).toContain("Joined: Nina.");
        await expect(shown(page, "3 of 14 paid")).toBeVisible();
    });

    await test.step("everyone else pays, and the organiser last", async () => {
        const nina = await page.context().newPage();
        await payByPix(nina, { link: (await shareOf("Nina")).linkUrl });
        for (const { linkUrl, owedCents } of (await trip()).shares.slice(1)) {
            if (owedCents > 0) await server.pay(linkUrl);
        }
        await payByCard(await pageOpenedBy(page, "Pay my share"));
        await expect(shown(page, "All set!")).toBeVisible();
    });

    await test.step("it rains, and the organiser picks a new day", async () => {
        await server.setClock("2030-03-15T18:00:00-03:00");
        await ok(staff.post(`/bookings/${id}/postpone`, { reason: "weather" }));
        await page.bringToFront();
        await expect(shown(page, "The trip of Sat, Mar 16 was postponed for bad weather")).toBeInViewport();
        await expectAccessible(page);
        await button(page, "Pick a new day").click();
        await page.getByTestId(`day-${NEW_DAY}`).click();
        await button(page, "Move to Sat, Mar 23").click();
        expect(await copyWith(page, "Copy")).toMatch(/^The date has moved!.*Sat, Mar 23/);

        await expect(shown(page, "Sat, Mar 23, 2030")).toBeVisible();
        await expect(shown(page, (await trip()).code)).toBeVisible();
        await expect(button(page, "Call")).toBeVisible();
        await expect(button(page, "Change date")).toBeEnabled();
    });

    await server.setClock("2030-03-24T09:00:00-03:00");
    await expect(shown(page, "Completed")).toBeVisible();
    const { standing, paidCents } = await trip();
    expect([paidCents, standing.receivedCents - standing.returnedCents]).toEqual([totalCents, totalCents]);
    const audit = await server.call("GET", "/stand-in/audit");
    expect(audit).toMatchObject({ receivedCents: standing.receivedCents, differences: [] });
});
