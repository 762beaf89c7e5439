import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { SearchPage } from "../../domain/vessels";
import { ok, type Person } from "../../testing/api-client";
import { addVessel } from "../../testing/fixtures";
import { startTestServer, type TestServer } from "../../testing/test-server";

const seasons = (from: string, to: string, priceCents: number) => JSON.stringify([{ from, to, priceCents }]);
const DATED = { weekendPriceCents: 260_000, seasons: seasons("2027-12-26", "2028-01-02", 400_000) };
const REVEILLON = {
    title: "Réveillon",
    durationHours: 6,
    priceCents: 1000,
    startTimes: ["20:00"],
    occasions: ["luxury"],
    seasonalOnly: true,
    seasons: seasons("2027-12-31", "2027-12-31", 900_000),
};

let server: TestServer;
let owner: Person;
beforeAll(async () => {
    server = await startTestServer();
    owner = await server.signUp();
});
afterAll(() => server.close());

const get = (path: string) => ok(server.visitor.get(path));
const add = (city: string, itinerary = {}, vessel = {}) =>
    addVessel(server.db, owner.user.id, { city, itinerary, vessel });
const block = (vesselId: string, date: string) =>
    server.db.insertInto("takenDates").values({ vesselId, date }).execute();

async function addWithReveillon(city: string) {
    const boat = await add(city, DATED);
    const { id } = await server.db
        .insertInto("itineraries")
        .values({ ...REVEILLON, vesselId: boat.vesselId, position: 1 })
        .returning("id")
        .executeTakeFirstOrThrow();
    return { ...boat, reveillonId: id };
}

describe("a card", () => {
    test("offers a range's cheapest free day, and says which", async () => {
        const { vesselId } = await add("Faixa", { ...DATED, inclusions: { fuel: "included" } }, { style: "schooner" });
        const search = () => get("/vessels?city=faixa&date=2027-03-06&dateTo=2027-03-08");

        const page = await search();
        expect(page).toEqual(SearchPage.parse(page));
        expect(page.items).toMatchObject([
            {
                date: "2027-03-08",
                fromTotalCents: 220_000,
                priceVaries: true,
                style: "schooner",
                itinerary: { totalCents: 220_000, inclusions: { fuel: "included" } },
            },
        ]);

        await block(vesselId, "2027-03-08");
        expect((await search()).items).toMatchObject([{ date: "2027-03-06", fromTotalCents: 286_000 }]);
    });

    test("without a date, leaves out a season that has passed or is sold out", async () => {
        await add("Passada", { seasons: seasons("2027-01-10", "2027-02-10", 1000) });
        const { vesselId } = await add("Esgotada", { seasons: seasons("2027-06-01", "2027-06-01", 1000) });
        const from = async (city: string) => (await get(`/vessels?city=${city}`)).items[0].fromTotalCents;
        expect([await from("passada"), await from("esgotada")]).toEqual([220_000, 1100]);

        await block(vesselId, "2027-06-01");
        expect(await from("esgotada")).toBe(220_000);
    });
});

test("a vessel has the itineraries that run on a date, at that date's prices", async () => {
    const { vesselId } = await addWithReveillon("Datas");
    const prices = async (query: string) =>
        (await get(`/vessels/${vesselId}?${query}`)).itineraries.map(({ priceCents }) => priceCents);

    expect(await prices("")).toEqual([200_000, 900_000]);
    expect(await prices("date=2027-11-02")).toEqual([260_000]);
    expect(await prices("date=2027-12-31")).toEqual([400_000, 900_000]);
    expect((await server.visitor.get(`/vessels/${vesselId}?date=2027-02-30`)).body.fields).toEqual({
        date: "invalid_date",
    });
});

test("an itinerary's free dates are those on which it runs, each with its total", async () => {
    const { vesselId, itineraryId, reveillonId } = await addWithReveillon("Livres");
    const days = async (query: string) => (await get(`/vessels/${vesselId}/free-dates?${query}`)).days;

    expect(await days(`itineraryId=${reveillonId}`)).toEqual([{ date: "2027-12-31", totalCents: 990_000 }]);
    expect(await days(`itineraryId=${itineraryId}&from=2027-12-24&to=2027-12-26`)).toEqual([
        { date: "2027-12-24", totalCents: 220_000 },
        { date: "2027-12-25", totalCents: 286_000 },
        { date: "2027-12-26", totalCents: 440_000 },
    ]);
});

describe("suggestions", () => {
    test("name only the days that have such boats, and a Réveillon is the trip past midnight", async () => {
        const { vesselId } = await addWithReveillon("Fogos");
        const periods = async (query: string) => (await get(`/suggestions?city=fogos&${query}`)).periods;
        const reveillon = { name: "reveillon", from: "2027-12-31", to: "2027-12-31", count: 1 };

        expect(await periods("occasion=luxury&date=2027-05-05")).toEqual([
            { ...reveillon, pastMidnight: true, fromTotalCents: 990_000 },
        ]);
        expect(await periods("occasion=leisure")).toContainEqual({
            ...reveillon,
            pastMidnight: false,
            fromTotalCents: 440_000,
        });

        await block(vesselId, "2027-12-31");
        expect(await periods("occasion=luxury")).toEqual([]);
    });

    test("name only the cities that fit the party, and two of one name are two", async () => {
        for (const capacity of [100, 100, 101]) await add("Valença", {}, { capacity });
        await server.db
            .updateTable("marinas")
            .set({ state: "BA" })
            .where("id", "in", server.db.selectFrom("vessels").select("marinaId").where("capacity", "=", 100))
            .execute();

        expect((await get("/suggestions?partySize=100&city=fogos")).cities).toMatchObject([
            { city: "Valença", state: "BA", count: 2, fromTotalCents: 220_000 },
            { city: "Valença", state: "RJ", count: 1 },
        ]);
        expect((await get("/vessels?city=valenca&state=ba")).total).toBe(2);
    });
});
