import { expect, expectAccessible } from "./support";
import { boat, firstBoat, heading, idOfBoat, occasion, pickCity, suggestion } from "./support/explore";
import { button, SATURDAY, shown, test } from "./support/organiser";
import { payByCard, payByPix } from "./support/payment-pages";

async function expectFirstBoatInView(page) {
    const card = boat(page, await firstBoat(page));
    await expect(card.locator("img")).toBeInViewport({ ratio: 1 });
    await expect(card.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
    await expect(card.getByText(await firstBoat(page), { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(card.getByText(/R\$/).first()).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
}

/** Books from the boat's page, and answers the payment page that opens. */
async function bookAndOpenPayment(page) {
    const paymentPage = page.waitForEvent("popup");
    await button(page, "Book").click();
    return paymentPage;
}

test("a celebration leads with the headcount and what each pays, and suggests a group split", async ({
    page,
    server,
    organiser,
}) => {
    await organiser.open();
    await occasion(page, "Celebrations").click();
    await expect(shown(page, "How many are coming?")).toBeVisible();
    await suggestion(page, "12").click();
    await suggestion(page, "Next weekend").click();
    await pickCity(page, "Angra dos Reis");

    const search = `city=Angra dos Reis&partySize=12&date=${SATURDAY}&dateTo=2030-03-17`;
    const { occasionCounts } = await server.call("GET", `/vessels?${search}`);
    await expect(occasion(page, "Celebrations")).toContainText(`${occasionCounts.celebration} boats`);
    await expect(occasion(page, "Luxury")).toContainText(`${occasionCounts.luxury} boats`);
    await expect.poll(() => firstBoat(page)).toBe("Alto Astral");
    await expectFirstBoatInView(page);
    const card = boat(page, "Alto Astral");
    await expect(card).toContainText(/R\$462\.91.*Festa na Gipoia.*each, for 12.*R\$5,555 in all/);
    await expect(card).toContainText("Available on Sat, Mar 16");
    await expect(card).toContainText("Fits all 12, with sound system, grill and toilet");

    await card.click();
    await expect(page.getByRole("radio", { name: /^Festa na Gipoia/ })).toBeChecked();
    await page.getByRole("textbox", { name: "People" }).fill("10");
    await expect(shown(page, "R$555.50 each, for 10")).toBeInViewport();
    await expectAccessible(page);

    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Group split/ })).toBeChecked();
    await expect(page.getByRole("textbox", { name: "Party size" })).toHaveValue("10");
    await expect(shown(page, "Saturday, March 16, 2030")).toBeVisible();
});

test("a family books a weekend with a toilet and shade from Leisure", async ({ page, server, organiser, rival }) => {
    await rival.book(SATURDAY);
    await organiser.open();
    await occasion(page, "Leisure").click();
    for (const name of ["Next weekend", "Toilet", "Shade"]) await suggestion(page, name).click();

    const search = `occasion=leisure&date=${SATURDAY}&dateTo=2030-03-17&amenities=toilet,shade`;
    const { total } = await server.call("GET", `/vessels?${search}`);
    await expect(heading(page, `${total} boats available`)).toBeVisible();
    await expect(button(page, "When: Mar 16–17")).toBeVisible();
    await expect.poll(() => firstBoat(page)).toBe("Maré Mansa");
    await expectFirstBoatInView(page);
    const card = boat(page, "Maré Mansa");
    await expect(card).toContainText("Available on Sun, Mar 17");
    await expect(card).toContainText(/R\$1,000 fee included.*Lagoa Azul › Freguesia de Santana.*Toilet.*Shade/);

    await card.press("Enter");
    await expect(page.getByRole("list", { name: "For a family" })).toContainText(/Toilet.*Shade/);
    await expect(suggestion(page, "Sun, Mar 17")).toBeChecked();
    await expect(suggestion(page, "Sat, Mar 16")).toHaveCount(0);
    await expect(heading(page, "What is included")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Full/ })).toBeChecked();
    await payByPix(await bookAndOpenPayment(page));
    await expect(shown(page, "Confirmed")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ date: "2030-03-17", totalCents: 100_000 }]);
});

test("a Réveillon is booked in installments from Luxury", async ({ page, server, organiser }) => {
    // The demo's seasons are those of the years after its start.
    const year = new Date().getFullYear() + 1;
    await server.setClock(`${year}-03-04T09:00:00-03:00`);
    const search = `occasion=luxury&city=Angra dos Reis&date=${year}-12-31&pastMidnight=true`;
    const [{ name, cabins, fromTotalCents }] = (await server.call("GET", `/vessels?${search}`)).items;
    const installment = `12 × R$${(Math.floor(fromTotalCents / 12) / 100).toLocaleString("en-US")}`;
    await organiser.open();
    await occasion(page, "Luxury").click();
    await expect(suggestion(page, "Rio de Janeiro")).toBeVisible();
    await expect(suggestion(page, "Manaus")).toHaveCount(0);
    await suggestion(page, "Angra dos Reis").click();
    await suggestion(page, "Réveillon").click();

    const card = boat(page, name);
    await expect(card).toContainText("Réveillon na Ilha Grande");
    await expect(card).toContainText(installment);
    await expect(card).toContainText(`, Dec 31${cabins} cabins`);
    await expectFirstBoatInView(page);

    await card.click();
    await expect(shown(page, "Cabins")).toBeInViewport();
    await expect(page.getByText(installment).filter({ visible: true })).toBeInViewport();
    await expect(page.getByRole("radio", { name: /^Réveillon na Ilha Grande/ })).toBeChecked();
    await expectAccessible(page);
    await button(page, "Book").click();
    await expect(page.getByRole("radio", { name: /^Installments/ })).toBeChecked();
    await payByCard(await bookAndOpenPayment(page));
    await expect(shown(page, "Confirmed")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([
        { date: `${year}-12-31`, totalCents: fromTotalCents, payments: [{ installments: 12, status: "succeeded" }] },
    ]);
});

test("any month is two taps away, a range is searched whole, and another year says so", async ({ page, organiser }) => {
    await organiser.open();
    await button(page, /^When/).click();
    const sheet = page.getByRole("dialog");
    await expect(sheet.getByRole("checkbox", { name: /^Réveillon/ })).toBeInViewport();
    await expect(sheet.getByRole("checkbox", { name: /^Carnaval/ })).toBeInViewport();
    await sheet.getByRole("radio", { name: "A range" }).click();
    await button(page, /^March 2030/).click();
    await expectAccessible(page);
    await sheet.getByRole("radiogroup", { name: "2031" }).getByRole("radio", { name: "Jan" }).click();
    await sheet.getByTestId("day-2031-01-10").click();
    await button(page, "Next month").click();
    await expect(sheet.getByTestId("day-2031-02-10")).toBeDisabled();
    await sheet.getByTestId("day-2031-02-09").click();

    await expect(button(page, "When: Jan 10 – Feb 9, 2031")).toBeVisible();
    await expect(boat(page, "Maré Mansa")).toContainText("Available on Fri, Jan 10, 2031");
});

test("the calendar prices each free day, and the bar follows the chosen one", async ({ page, server, organiser }) => {
    await organiser.open(`boats/${await idOfBoat(server, "Angra dos Reis", "Alto Astral")}?occasion=celebration`);
    await page.getByRole("radio", { name: /^Festa na Gipoia.*from R\$4,620/ }).click();
    await expect(page.getByTestId("day-2030-03-15").locator("..")).toContainText("4,620");
    await expect(page.getByTestId(`day-${SATURDAY}`).locator("..")).toContainText("5,555");
    await page.getByTestId(`day-${SATURDAY}`).click();
    await expect(shown(page, "R$5,555").last()).toBeInViewport();
    await expect(shown(page, "Sat, Mar 16 · fee included")).toBeInViewport();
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
