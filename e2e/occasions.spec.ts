import { expect, expectAccessible } from "./support";
import { boat, firstBoat, heading, occasion, pickCity } from "./support/explore";
import { button, SATURDAY, shown, test } from "./support/organiser";

test("a celebration asks for the headcount and the day, prices per person and suggests a group split", async ({
    page,
    organiser,
}) => {
    await organiser.open();
    await occasion(page, "Celebrations").click();
    await expect(shown(page, "How many are coming?")).toBeVisible();
    await expectAccessible(page);
    await button(page, "12").click();
    await button(page, "Sat, Mar 16").click();
    await pickCity(page, "Angra dos Reis");

    const { occasionCounts } = await organiser.api
        .get(`/vessels?city=Angra dos Reis&partySize=12&date=${SATURDAY}`)
        .then((reply) => reply.body);
    await expect(occasion(page, "Celebrations")).toContainText(`${occasionCounts.celebration} boats`);
    await expect(occasion(page, "Luxury")).toContainText(`${occasionCounts.luxury} boats`);
    await expect.poll(() => firstBoat(page)).toBe("Alto Astral");
    const card = boat(page, "Alto Astral");
    await expect(card).toContainText("Festa na Gipoia");
    await expect(card).toContainText("Fits all 12, with sound system, grill and toilet");
    await expect(card).toContainText("R$385 each, for 12");
    await expect(card).toContainText("R$4,620 in total, fee included");

    await card.click();
    await expect(shown(page, "Available on Sat, Mar 16")).toBeVisible();
    await expect(page.getByRole("radio", { name: /^Festa na Gipoia/ })).toBeChecked();
    await expectAccessible(page);

    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Group split/ })).toBeChecked();
    await expect(page.getByRole("textbox", { name: "Party size" })).toHaveValue("12");
    await expect(shown(page, "Saturday, March 16, 2030")).toBeVisible();
});

test("leisure asks for the day, orders by total price and suggests paying in full", async ({ page, organiser }) => {
    await organiser.open();
    await occasion(page, "Leisure").click();
    await expect(shown(page, "On which day?")).toBeVisible();
    await button(page, "Calendar").click();
    await expectAccessible(page);
    await page.getByTestId("day-2030-03-20").click();
    await expect(shown(page, "On which day?")).toBeHidden();

    await expect.poll(() => firstBoat(page)).toBe("Maré Mansa");
    const card = boat(page, "Maré Mansa");
    await expect(card).toContainText("Lagoa Azul › Freguesia de Santana");
    await expect(card).toContainText("4 h and 2 stops, with shade and snorkel");
    await expect(card).toContainText("R$1,000 fee included");

    await card.press("Enter");
    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Full/ })).toBeChecked();
    await button(page, "Book").click();
    await expect(button(page, "Pay now")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ date: "2030-03-20", totalCents: 100_000 }]);
});

test("luxury asks for the day and the place, shows 12 installments and suggests them", async ({ page, organiser }) => {
    await organiser.open();
    await occasion(page, "Luxury").click();
    await button(page, "Sat, Mar 16").click();
    await expect(shown(page, "From where?")).toBeVisible();
    await button(page, "Angra dos Reis").click();

    await expect(heading(page, "3 boats available")).toBeVisible();
    await expect.poll(() => firstBoat(page)).toBe("Imperatriz");
    const card = boat(page, "Imperatriz");
    await expect(card).toContainText("90 ft, with suite and air conditioning");
    await expect(card).toContainText("12 × R$1,375 interest-free");
    await expectAccessible(page);

    await card.click();
    await page.getByRole("radio", { name: /^Dia exclusivo/ }).click();
    await expect(shown(page, /^12 × R\$1,833\.33 interest-free/)).toBeVisible();
    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Installments/ })).toBeChecked();
    await expect(page.getByRole("radio", { name: /^Installments/ })).toContainText("12 × R$1,833.33");
});

test("Vessel detail shows its gallery, skipper and marina, and dates the policy once a day is chosen", async ({
    page,
    organiser,
}) => {
    await organiser.open();
    await boat(page, "Maré Mansa").click();
    await button(page, /^Maré Mansa, picture 3 of/).click();
    await expect(shown(page, /^3 \/ \d$/)).toBeVisible();
    await expect(page.getByRole("img", { name: /^Maré Mansa, picture 3 of/ })).toBeInViewport({ ratio: 0.9 });
    await expect(shown(page, /^Your skipper is \S+$/)).toBeVisible();
    await expect(button(page, "Directions")).toBeVisible();
    await expect(shown(page, /invented.*OpenStreetMap contributors/)).toBeVisible();
    await expect(shown(page, "When you cancel more than 7 days before the trip")).toBeVisible();

    await page.getByTestId(`day-${SATURDAY}`).click();
    await expect(shown(page, "When you cancel before Sat, Mar 9, 09:00")).toBeVisible();
    await page.reload();
    await expect(shown(page, "When you cancel by Thu, Mar 14, 09:00")).toBeVisible();
    await page.emulateMedia({ colorScheme: "dark" });
    await expectAccessible(page);

    await button(page, "Back").click();
    await expect(occasion(page, "Leisure")).toBeVisible();
    await expectAccessible(page);
});
