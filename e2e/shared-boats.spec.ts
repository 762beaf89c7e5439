import { expect, expectAccessible, waitOutTapShield } from "./support";
import { field } from "./support/controls";
import { boat, idOfBoat, otherPeople, pickCity, pickDate, pickPartySize, scrollResults } from "./support/explore";
import { button, copyWith, SATURDAY, shown, test } from "./support/organiser";
import { payByPix } from "./support/payment-pages";

const addressIn = (message) => message.match(/http\S+/)[0];
const tick = (page, name) => page.getByRole("checkbox", { name, exact: true });

test("someone without an account books a boat from the public page that a friend sent", async ({
    page,
    browser,
    organiser,
}) => {
    await organiser.open();
    await pickCity(page, "Angra dos Reis");
    await pickDate(page, SATURDAY);
    await pickPartySize(page, 4);
    await boat(page, "Maré Mansa").click();
    const address = addressIn(await copyWith(page, "Share this boat"));

    const friendsPhone = await browser.newContext();
    const friend = await friendsPhone.newPage();
    await waitOutTapShield(friend);
    await friend.goto(address);
    await expect(friend.getByRole("heading", { name: "Maré Mansa" })).toBeVisible();
    await expect(friend.getByText(/R\$\s?250\b/).first()).toBeVisible();
    await friend.getByRole("link", { name: /^(Reservar|Book)/ }).click();
    await expect(shown(friend, "Maré Mansa · Sat, Mar 16")).toBeInViewport();
    await expect(button(friend, "Create account")).toBeInViewport();
    await expectAccessible(friend);

    // As a phone's browser does when its user has gone to look up their CPF.
    await button(friend, "Create account").click();
    await expect(friend).toHaveURL(/sign-up$/);
    await friend.reload();
    await button(friend, "Create account").click();
    const typed = {
        "Full name": "Nina Prado",
        CPF: "012.345.678-90",
        "Mobile number": "11 9 8765-4321",
        "E-mail": "nina@example.com",
        Password: "uma senha comprida",
    };
    for (const [name, text] of Object.entries(typed)) await field(friend, name).fill(text);
    await button(friend, "Create account").click();

    await expect(shown(friend, "Saturday, March 16, 2030")).toBeVisible();
    await expect(field(friend, "Party size")).toHaveValue("4");
    await friend.getByRole("radio", { name: /^Full/ }).click();
    const paymentPage = friend.waitForEvent("popup");
    await button(friend, "Book").click();
    await payByPix(await paymentPage);
    await expect(shown(friend, "Confirmed")).toBeVisible();
    expect(await organiser.freeDates()).not.toContain(SATURDAY);
    await friendsPhone.close();
});

test("a link to the app's own boat screen opens the public page without a session, and the app with one", async ({
    page,
    server,
    organiser,
}) => {
    const id = await idOfBoat(server, "Angra dos Reis", "Maré Mansa");
    await page.goto(`/app/boats/${id}?date=${SATURDAY}`);
    await expect(page).toHaveURL(`${server.url}/boats/${id}?date=${SATURDAY}`);
    await expect(page.getByRole("heading", { name: "Maré Mansa" })).toBeVisible();

    await organiser.open(`boats/${id}?date=${SATURDAY}`);
    await expect(shown(page, "Available on Sat, Mar 16")).toBeVisible();
});

test("saved boats outlast a restart, follow what others do, and go to the group five at a time", async ({
    page,
    browser,
    server,
    organiser,
    rival,
}) => {
    const { items } = await server.call("GET", `/vessels?city=Angra dos Reis&date=${SATURDAY}`);
    const names = items.slice(0, 7).map(({ name }) => name);
    await organiser.open();
    await button(page, "Saved boats").click();
    await expect(shown(page, "No saved boats")).toBeVisible();
    await button(page, "Show boats").click();
    await pickCity(page, "Angra dos Reis");
    await pickDate(page, SATURDAY);
    for (const name of names) {
        await tick(page, `Save ${name}`).click();
        await expect(tick(page, `Save ${name}`)).toBeChecked();
        await scrollResults(page, 300);
    }

    await page.reload();
    await expect(button(page, "Saved boats: 7")).toBeVisible();
    await rival.book(SATURDAY);
    await (await otherPeople(server)).suspend(items[6].id);
    await button(page, "Saved boats: 7").click();
    const row = (name) => page.getByRole("listitem").filter({ hasText: name });
    await expect(row(names[6])).toContainText("This boat is no longer available");
    await expect(row("Maré Mansa")).toContainText("This boat isn't free on Sat, Mar 16.");
    await expect(row(names[5])).toContainText("Available on Sat, Mar 16");
    await expectAccessible(page);

    await tick(page, `Send ${names[0]}`).click();
    await expect(shown(page, /^One page compares up to 5 boats/)).toBeVisible();
    await tick(page, `Send ${names[5]}`).click();
    await tick(page, `Send ${names[0]}`).click();
    const group = await browser.newPage({ javaScriptEnabled: false });
    await group.goto(addressIn(await copyWith(page, "Send 5 boats to the group")));
    for (const name of names.slice(0, 5)) await expect(group.getByRole("heading", { name })).toBeVisible();
    await expect(group.getByText(names[5])).toHaveCount(0);
    await group.close();

    await button(page, `Remove ${names[6]}`).click();
    await expect(page.getByRole("listitem")).toHaveCount(6);
});
