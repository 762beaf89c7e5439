import { apiClient, ok } from "../apps/server/src/testing/api-client";
import { book } from "../apps/server/src/testing/fixtures";
import { approve, submitVessel, vesselForm } from "../apps/server/src/testing/fleet-fixtures";
import { expect, expectAccessible, logIn, openApp, register } from "./support";
import { field } from "./support/controls";
import { button, SATURDAY, shown, test as withOrganiser } from "./support/organiser";
import { goOnTo, group } from "./support/wizard";

/** A new owner's vessel that awaits review, and what they and staff can do to it from elsewhere. */
async function newListing(server, page) {
    const session = await register(server, "Otto Dono");
    const api = apiClient(server.url, session.token);
    const staff = await logIn(server, "staff");
    const { vessel, boat, form } = await submitVessel(api);
    return {
        vessel,
        boat,
        staff,
        session,
        approve: () => approve(apiClient(server.url, staff.token), vessel.id),
        file: () => ok(api.get(`/vessels/${vessel.id}/file`)),
        repriceElsewhere: (price) =>
            ok(api.send("PUT", `/vessels/${vessel.id}`, { ...form, itineraries: [{ ...form.itineraries[0], price }] })),
        async edit() {
            await openApp(page, session, "my-vessels");
            await button(page, "Edit").click();
            await expect(field(page, "Vessel name")).toHaveValue("Vento Leste");
        },
    };
}

const test = withOrganiser.extend<{ listing: Awaited<ReturnType<typeof newListing>> }>({
    listing: async ({ server, page, organiser: _clockIsSet }, provide) => provide(await newListing(server, page)),
});

const part = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const expectSaved = (page, status) => expect(group(page, "Vento Leste").getByText(status)).toBeVisible();

async function addSeason(page, from, to, price) {
    await button(page, "Add a season").click();
    await page.getByTestId(`day-${from}`).click();
    await page.getByTestId(`day-${to}`).click();
    await field(page, "Season price in R$").last().fill(price);
}

test("a save after another device's keeps the draft, and undoes no newer price", async ({ page, listing }) => {
    await listing.approve();
    await listing.edit();
    await field(page, "About the boat (optional)").fill("Convés amplo.\nSom novo.");
    await listing.repriceElsewhere("3000");
    await button(page, "Save changes").click();

    await expect(shown(page, "This boat was saved after you began")).toBeInViewport();
    await expect(field(page, "About the boat (optional)")).toHaveValue("Convés amplo.\nSom novo.");
    await expectAccessible(page);
    await button(page, "Save changes").click();
    await expectSaved(page, "Approved");
    expect(await listing.file()).toMatchObject({
        description: "Convés amplo.\nSom novo.",
        itineraries: [{ priceCents: 300_000 }],
    });
});

test("a save whose answer is lost is found to have worked", async ({ page, listing }) => {
    await listing.edit();
    await field(page, "Vessel name").fill("Vento Sul");
    await page.route(`**/vessels/${listing.vessel.id}`, (route) => route.fetch().then(() => route.abort()));
    await button(page, "Save changes").click();
    await expect(shown(page, "Changes saved.")).toBeInViewport();
    await expect(field(page, "Vessel name")).toHaveValue("Vento Sul");
});

test("a save across an approval leaves the boat in search, at the one marina", async ({ page, listing }) => {
    await listing.edit();
    await field(page, "Cabins").fill("2");
    await listing.approve();
    await button(page, "Save changes").click();
    await expectSaved(page, "Approved");
    expect(await listing.file()).toMatchObject({ cabins: 2, marinaId: listing.vessel.marinaId });
});

test("an owner who moves a booked boat first sees the trips that stay, a new one included", async ({
    page,
    server,
    listing,
    organiser,
}) => {
    await listing.approve();
    await server.pay((await book(organiser.api, listing.boat, SATURDAY)).paymentUrl);
    await listing.edit();
    await part(page, "Marina");
    await page.getByLabel("Search by marina or city").fill("buzios");
    await page.getByRole("radio", { name: "Porto Veleiro" }).click();
    await button(page, "Save changes").click();

    const dialog = page.getByRole("dialog");
    await expect(dialog).toContainText(`board at ${listing.vessel.marina.name}, Ubatuba`);
    await expect(dialog.getByText("4 people")).toHaveCount(1);
    await book(organiser.api, listing.boat, "2030-03-17");
    await button(page, "Move the boat").click();
    await expect(dialog.getByText("4 people")).toHaveCount(2);
    await expectAccessible(page);
    await button(page, "Move the boat").click();
    await expectSaved(page, "Approved");
    expect((await listing.file()).marina.name).toBe("Porto Veleiro");
    await button(page, "Calendar and bookings").click();
    await expect(page.getByText(`This trip still leaves from ${listing.vessel.marina.name}.`).first()).toBeVisible();
});

test("an owner gives dated prices, inclusions, a contact and a marina in degrees, and staff see them", async ({
    page,
    listing,
}) => {
    await listing.edit();
    await page.getByRole("radio", { name: "Schooner" }).click();
    await page.getByRole("checkbox", { name: /life jackets/i }).click();
    await part(page, "Marina");
    await field(page, "City").fill("Manaus");
    await field(page, "State (UF)").fill("am");
    await field(page, "Coordinates").fill(`3°03'00"S 60°06'00"W`);
    await expect(shown(page, "Latitude -3.05, longitude -60.1")).toBeVisible();
    await part(page, "Skipper");
    await field(page, "Mobile for the day of the trip (optional)").fill("92 99876-5432");
    await field(page, "Boarding note (optional)").fill("Píer 3, às 8h40");

    await part(page, "Itineraries");
    await field(page, "Start times").fill("10h");
    await expect(page.getByText(/10:00 .*\(09:00 in Manaus\)/)).toBeVisible();
    await field(page, "Weekend price in R$ (optional)").fill("2.600");
    await group(page, "Itinerary 1")
        .getByRole("radiogroup", { name: "Fuel" })
        .getByRole("radio", { name: "Included" })
        .click();
    await addSeason(page, "2030-03-20", "2030-03-22", "4000");
    await addSeason(page, "2030-03-18", "2030-03-25", "3000");
    await button(page, "Save changes").click();
    await expect(page.getByText("Two seasons share some days").last()).toBeInViewport();
    await expectAccessible(page);

    await button(page, /^[^R]*18.*25[^R]*$/)
        .first()
        .click();
    await page.getByTestId("day-2030-03-25").click();
    await page.getByTestId("day-2030-03-23").click();
    await expect(page.getByText("Two seasons share some days")).toHaveCount(0);
    await button(page, "Save changes").click();
    await expectSaved(page, "Pending review");

    await openApp(page, listing.staff, `review-queue/${listing.vessel.id}`);
    for (const fact of [
        /Schooner/,
        /On the day: \(92\) 99876-5432\s+Píer 3/,
        /holidays: R\$2,600/,
        /20.*22.*R\$4,000/,
        /23.*25.*R\$3,000/,
        /Included: Fuel/,
        /09:00 in Manaus/,
    ]) {
        await expect(page.getByText(fact)).toBeVisible();
    }
    await expect(page.getByText(/^Otto Dono · /)).toHaveCount(2);
});

test("a seasonal itinerary needs a season and no everyday price, and the error clears once it has one", async ({
    page,
    listing,
}) => {
    await listing.edit();
    await part(page, "Itineraries");
    await field(page, "Price in R$").fill("");
    await part(page, "In seasons only");
    await button(page, "Save changes").click();
    await expect(page.getByText("Add a season, or choose").last()).toBeInViewport();
    await addSeason(page, "2030-03-30", "2030-03-31", "5000");
    await expect(page.getByText("Add a season, or choose")).toHaveCount(0);
    await button(page, "Save changes").click();
    await expectSaved(page, "Pending review");
    expect((await listing.file()).itineraries).toMatchObject([
        { seasonalOnly: true, seasons: [{ priceCents: 500_000 }] },
    ]);
});

test("a suspension outlasts the owner's edit, and lifting it leads to a review", async ({ page, server, listing }) => {
    await listing.approve();
    await server.call("POST", `/vessels/${listing.vessel.id}/suspend`, {
        token: listing.staff.token,
        body: { reason: "Habilitação vencida" },
    });
    await listing.edit();
    await part(page, "Skipper");
    await field(page, "Licence number").fill("MAC-654321");
    await expect(page.getByText("The boat stays suspended")).toBeInViewport();
    await button(page, "Submit for review").click();
    await expectSaved(page, "Suspended, with a review to come");

    await openApp(page, listing.staff, `review-queue/${listing.vessel.id}`);
    await expect(page.getByText("Reinstating approves nothing")).toBeInViewport();
    await button(page, "Reinstate").click();
    await expect(button(page, "Approve")).toBeVisible();
    expect((await listing.file()).status).toBe("pending_review");
});

test("a draft that store version 1 kept opens whole, and can be submitted", async ({ page, server }) => {
    const session = await register(server);
    const { documentIds, newMarina } = await vesselForm(apiClient(server.url, session.token));
    const itinerary = {
        savedId: null,
        title: "Ilhas",
        description: "",
        stops: "Anchieta",
        durationHours: "6",
        startTimes: "9h",
        occasions: ["leisure"],
        price: "2.000",
    };
    const draft = {
        key: "draft-1",
        revision: null,
        isTouched: true,
        step: 4,
        values: {
            name: "Vento Leste",
            type: "sailboat",
            lengthFt: "30",
            capacity: 8,
            amenities: ["shade"],
            marinaSource: "new",
            marinaId: "",
            newMarina,
            itineraries: [itinerary],
            skipperName: "João da Silva",
            skipperLicense: "MAC-123456",
        },
        files: Object.entries(documentIds).map(([slot, id]) => ({
            key: id,
            slot,
            upload: { id, url: "", mediaType: "image/jpeg" },
        })),
    };
    const slices = { session, fleet: { drafts: { new: draft } }, _persist: { version: 1, rehydrated: true } };
    const stored = Object.fromEntries(Object.entries(slices).map(([name, slice]) => [name, JSON.stringify(slice)]));
    await page.goto("/health");
    await page.evaluate((text) => localStorage.setItem("persist:a-bordo", text), JSON.stringify(stored));

    await page.goto("/app/my-vessels");
    await button(page, "Continue the draft").click();
    await expect(field(page, "Price in R$")).toHaveValue("2.000");
    await goOnTo(page, "Skipper");
    await button(page, "Submit for review").click();
    await expectSaved(page, "Pending review");
});
