// Someone else changes a boat while the renter has it on screen.
import { book } from "../apps/server/src/testing/fixtures";
import { ITINERARY } from "../apps/server/src/testing/fleet-fixtures";
import { expect, expectAccessible } from "./support";
import { boat, drawnBoats, heading, idOfBoat, otherPeople, pickCity, pickDate, scrollResults } from "./support/explore";
import { button, SATURDAY, shown, test } from "./support/organiser";

const day = (page, date) => page.getByTestId(`day-${date}`).filter({ visible: true });

test("on coming back, the list drops a boat that was booked, blocked or suspended, and shows a new price", async ({
    page,
    server,
    organiser,
    rival,
}) => {
    const others = await otherPeople(server);
    const listed = [];
    for (const name of ["Alfa", "Bravo", "Coral", "Delta"]) listed.push(await others.list({ name }));
    const [alfa, bravo, coral, delta] = listed;
    await organiser.open();
    await pickCity(page, "Ubatuba");
    await pickDate(page, SATURDAY);
    await expect(heading(page, "4 boats available")).toBeVisible();

    await page.getByRole("link").first().click();
    await book(rival.api, alfa.boat, SATURDAY);
    await others.block(bravo.vessel.id, SATURDAY);
    await button(page, "Back").click();
    await expect(heading(page, "2 boats available")).toBeVisible();

    await page.getByRole("tab", { name: "Profile" }).click();
    await others.suspend(coral.vessel.id);
    await others.reprice(delta, "3.000");
    await page.getByRole("tab", { name: "Explore" }).click();
    await expect(heading(page, "1 boat available")).toBeVisible();
    await expect(page.getByRole("link")).toHaveCount(1);
    await expect(boat(page, "Delta")).toContainText("R$3,300");

    await boat(page, "Delta").click();
    await button(page, "Book").click();
    await others.reprice(delta, "4.000");
    await button(page, "Back").click();
    await expect(day(page, SATURDAY)).toHaveAccessibleName(/R\$4,400/);
});

test("a list that is refreshed keeps its place on a later page, though boats above it have gone", async ({
    page,
    server,
    organiser,
}) => {
    const others = await otherPeople(server);
    // With these to spare, two pages stay full, and so as long as they were.
    for (const name of ["Alfa", "Bravo", "Coral", "Delta"]) await others.list({ name });
    const { items, total } = await server.call("GET", "/vessels");
    const firstPage = items.map(({ name }) => name);
    await organiser.open();
    await expect(heading(page, `${total} boats`)).toBeVisible();
    const inView = async () => (await drawnBoats(page)).filter(({ top }) => top >= 0 && top < 400);
    await expect(async () => {
        await scrollResults(page, 900);
        expect(firstPage).not.toContain((await inView())[0].name);
    }).toPass({ intervals: [200] });

    await page.getByRole("tab", { name: "Profile" }).hover();
    await page.waitForLoadState("networkidle");
    const before = await inView();
    let left = total;
    // Three at once move the boat in view out of the rows that are drawn.
    for (const gone of [items.slice(1, 2), items.slice(2, 5)]) {
        await page.getByRole("tab", { name: "Profile" }).click();
        for (const { id } of gone) await others.suspend(id);
        left -= gone.length;
        await page.getByRole("tab", { name: "Explore" }).click();
        await expect(heading(page, `${left} boats`)).toBeAttached();
        await expect.poll(inView).toEqual(before);
    }
});

test("a day taken while the calendar is open is said so beside it, and nothing calls it free", async ({
    page,
    server,
    organiser,
    rival,
}) => {
    const id = await idOfBoat(server, "Angra dos Reis", "Maré Mansa");
    // The socket's first connection and the calendar's first draw also read the days, perhaps just before the tap.
    await page.routeWebSocket(/socket\.io/, () => {});
    const earlier = await server.call("GET", `/vessels/${id}/free-dates`);
    await page.route(/free-dates/, (route) => route.fulfill({ json: earlier }));
    await organiser.open(`boats/${id}`);
    await expect(day(page, SATURDAY)).toHaveAccessibleName("Saturday, March 16, 2030, R$1,000, free");
    await rival.book(SATURDAY);
    await page.unrouteAll({ behavior: "wait" });
    await day(page, SATURDAY).click();

    const message = page.getByRole("alert").filter({ hasText: "isn't free on Sat, Mar 16" });
    await expect(message).toContainText("The nearest free day is Sun, Mar 17.");
    await expect(message).toBeInViewport({ ratio: 1 });
    await expect(day(page, SATURDAY)).toHaveAccessibleName(/unavailable$/);
    await expect(shown(page, "Available on Sat, Mar 16")).toHaveCount(0);
    await expect(shown(page, /^Another day: Sun, Mar 17/)).toBeInViewport();
    await expectAccessible(page);

    await day(page, "2030-03-20").click();
    await expect(message).toBeHidden();
    await expect(shown(page, "Available on Wed, Mar 20")).toBeVisible();
});

test("a link with an impossible date or too large a party gets the nearest true offer", async ({
    page,
    server,
    organiser,
    rival,
}) => {
    const id = await idOfBoat(server, "Angra dos Reis", "Maré Mansa");
    await organiser.open(`boats/${id}?date=2020-01-01&partySize=30`);
    await expect(
        shown(page, /^This boat isn't free on Wed, Jan 1, 2020\. The nearest free day is/).first()
    ).toBeInViewport();
    await expect(shown(page, "This boat takes up to 8 people, not 30.")).toBeInViewport();
    await expect(button(page, /^March 2030/)).toBeVisible();

    await rival.book("2030-03-05");
    await organiser.open(`boats/${id}?date=2030-02-30&partySize=30`);
    await expect(
        shown(page, "The date in this link doesn't exist. The nearest free day is Wed, Mar 6.").first()
    ).toBeInViewport();
    await button(page, "See boats for 30").click();
    await expect(button(page, "People: 30")).toBeVisible();
});

test("when today's first trip has left, the evening's is offered, until someone takes the day", async ({
    page,
    server,
    organiser,
    rival,
}) => {
    const evening = { ...ITINERARY, title: "Pôr do sol", durationHours: "3", price: "2.500", startTimes: ["17:00"] };
    const { vessel, boat: morning } = await (await otherPeople(server)).list({ itineraries: [ITINERARY, evening] });
    await organiser.open(`boats/${vessel.id}?date=2030-03-04&itineraryId=${morning.itineraryId}`);
    await expect(
        shown(page, "“Ilhas” has no departure on Mon, Mar 4, but “Pôr do sol” does.").first()
    ).toBeInViewport();
    await expect(shown(page, "Available on Mon, Mar 4")).toBeVisible();
    await expect(page.getByRole("radio", { name: /^Pôr do sol/ })).toBeChecked();
    await expect(day(page, "2030-03-04")).toHaveAccessibleName(/R\$2,750/);

    await book(rival.api, { ...morning, itineraryId: vessel.itineraries[1].id }, "2030-03-04", { startTime: "17:00" });
    await day(page, "2030-03-04").click();
    await expect(shown(page, "Available on Tue, Mar 5")).toBeVisible();
    await expect(page.getByRole("radio", { name: /^Ilhas/ })).toBeChecked();
});

test("a party of 30 is told that at most 20 pay, with their figure, also after a new price", async ({
    page,
    server,
    organiser,
}) => {
    const others = await otherPeople(server);
    const itineraries = [{ ...ITINERARY, price: "7.000", occasions: ["celebration"] }];
    const schooner = await others.list({ type: "other", style: "schooner", capacity: 40, itineraries });
    await organiser.open();
    await pickCity(page, "Ubatuba");
    await page.getByRole("checkbox", { name: /^Celebrations/ }).click();
    await page.getByRole("checkbox", { name: "30", exact: true }).click();
    await expect(boat(page, "Vento Leste")).toContainText(/R\$385.*each, at most 20 pay.*Schooner/);

    await boat(page, "Vento Leste").click();
    await expect(shown(page, "R$385 each, at most 20 pay")).toBeInViewport();
    await expect(shown(page, "Other")).toHaveCount(0);
    await others.reprice(schooner, "8.000");
    await button(page, "Back").click();
    await expect(boat(page, "Vento Leste")).toContainText("R$440");
});
