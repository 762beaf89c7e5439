import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { SearchPage } from "../../domain/vessels";
import { ok, type Person } from "../../testing/api-client";
import { addVessel, book, pay, setClock } from "../../testing/fixtures";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

const SATURDAY = "2027-03-20";

let server: TestServer;
let owner: Person;
beforeAll(async () => {
    server = await startTestServer();
    owner = await server.signUp();
});
beforeEach(() => setClock(server.visitor, START));
afterAll(() => server.close());

const add = (city: string, vessel = {}, itinerary = {}) =>
    addVessel(server.db, owner.user.id, { city, vessel, itinerary });
const search = (query: string) => ok(server.visitor.get(`/vessels?${query}`));
const names = async (query: string) => (await search(query)).items.map((item) => item.name);
const block = (vesselId: string, ...dates: string[]) =>
    server.db
        .insertInto("takenDates")
        .values(dates.map((date) => ({ vesselId, date })))
        .execute();

describe("a search result", () => {
    test("is a card with the matching itinerary at its price with the fee, and nothing private", async () => {
        const photoId = crypto.randomUUID();
        const boat = await add(
            "Búzios",
            { name: 'Maré "Alta" </script>', photoIds: [photoId] },
            { priceCents: 90_909 }
        );

        const page = await search("city=buzios");

        expect(page).toEqual(SearchPage.parse(page));
        expect(page).toMatchObject({
            nextCursor: null,
            total: 1,
            occasionCounts: { celebration: 0, leisure: 1, luxury: 0 },
        });
        expect(page.items[0]).toMatchObject({
            id: boat.vesselId,
            name: 'Maré "Alta" </script>',
            sizeBand: "medium",
            fromTotalCents: 100_000,
            coverUrl: `${server.url}/photos/${photoId}/card`,
            marina: { city: "Búzios" },
            itinerary: { id: boat.itineraryId, totalCents: 100_000 },
        });
    });

    test("follows each occasion's own order", async () => {
        const all = { occasions: ["celebration", "leisure", "luxury"] };
        const party = ["sound", "grill", "toilet"];
        await add("Ordem", { name: "cheap", capacity: 4, lengthFt: 70 }, { ...all, priceCents: 50_000 });
        await add("Ordem", { name: "small party", capacity: 6, amenities: party }, { ...all, priceCents: 120_000 });
        await add(
            "Ordem",
            { name: "big party", capacity: 30, lengthFt: 50, amenities: party },
            { ...all, priceCents: 300_000 }
        );
        await add("Ordem", { name: "suite", capacity: 8, amenities: ["suite"] }, { ...all, priceCents: 900_000 });

        expect(await names("city=ordem&occasion=celebration")).toEqual(["big party", "small party", "cheap", "suite"]);
        expect(await names("city=ordem&occasion=celebration&partySize=6")).toEqual([
            "small party",
            "big party",
            "suite",
        ]);
        expect(await names("city=ordem&occasion=leisure")).toEqual(["cheap", "small party", "big party", "suite"]);
        expect(await names("city=ordem&occasion=luxury")).toEqual(["suite", "cheap", "big party", "small party"]);
        expect(await names("city=ordem&occasion=luxury&sort=capacity")).toEqual([
            "big party",
            "suite",
            "small party",
            "cheap",
        ]);
    });
});

describe("paging", () => {
    let cursor: string;
    beforeAll(async () => {
        for (let n = 10; n < 35; n++) await add("Fila", { name: `${n}` }, { priceCents: n * 1000 });
        cursor = (await search("city=fila&sort=price")).nextCursor;
    });

    test.each([
        ["cut short", () => `sort=price&cursor=${cursor.slice(0, -2)}`],
        ["altered", () => `sort=price&cursor=9${cursor.slice(1)}`],
        ["made up", () => "sort=price&cursor=abc"],
        ["from another order", () => `sort=capacity&cursor=${cursor}`],
        ["from another occasion", () => `sort=price&occasion=leisure&cursor=${cursor}`],
    ])("refuses a cursor that is %s", async (_kind, query) => {
        const { status, body } = await server.visitor.get(`/vessels?city=fila&${query()}`);
        expect([status, body.fields]).toEqual([422, { cursor: "invalid_cursor" }]);
    });

    test("neither repeats nor skips when vessels come and go between pages, the cursor's own included", async () => {
        await server.db
            .updateTable("vessels")
            .set({ status: "suspended" })
            .where("name", "in", ["10", "11", "29"])
            .execute();
        await add("Fila", { name: "earlier" }, { priceCents: 1000 });

        const page = await search(`city=fila&sort=price&cursor=${cursor}`);

        expect(page).toEqual({ items: expect.any(Array), nextCursor: null });
        expect(page.items.map((item) => item.name)).toEqual(["30", "31", "32", "33", "34"]);
    });
});

describe("input", () => {
    test.each([
        "type=submarine",
        "sizeBand=huge",
        "occasion=wedding",
        "sort=name",
        "date=2027-02-30",
        "date=20/03/2027",
        "partySize=0",
        "partySize=2.5",
        "partySize=many",
        "marinaId=7",
        "state=XX",
        "amenities=toilet,jacuzzi",
        "fuelIncluded=maybe",
        "dateTo=2027-03-19&date=2027-03-20",
        "dateTo=2027-04-01&date=2027-03-01",
        "date=&dateTo=2027-03-20",
        "type=yacht&type=other",
        `city=${"a".repeat(201)}`,
    ])("%.30s is refused by name", async (query) => {
        const { status, body } = await server.visitor.get(`/vessels?${query}`);
        expect([status, Object.keys(body.fields)]).toEqual([422, [query.split("=")[0]]]);
    });

    test("blank values count as absent, and a city is found however it is typed", async () => {
        await add("São Sebastião", { name: "found" });
        const blanks =
            "marinaId=&date=&partySize=+&type=&sizeBand=&occasion=&sort=&cursor=&state=&dateTo=&amenities=&fuelIncluded=";

        expect(await names(`city=+SAO++sebastião&${blanks}`)).toEqual(["found"]);
        expect(await search(`city=&${blanks}`)).toEqual(await search(""));
    });

    test.each(["city=Atlântida", "city=%00x'%25", `marinaId=${crypto.randomUUID()}`, "partySize=99999999999"])(
        "%s is an empty list",
        async (query) => expect(await search(query)).toMatchObject({ items: [], nextCursor: null, total: 0 })
    );
});

describe("with a date", () => {
    test("a vessel leaves as it is held, returns as the hold lapses, and follows a trip that moves", async () => {
        const boat = await add("Reserva", { name: "boat" });
        const renter = await server.signUp();
        const freeOn = async (date: string) => (await names(`city=reserva&date=${date}`)).length === 1;
        expect([await freeOn(SATURDAY), await freeOn("2027-03-21")]).toEqual([true, true]);

        await book(renter, boat, SATURDAY);
        expect(await freeOn(SATURDAY)).toBe(false);
        await setClock(server.visitor, START + 30 * 60_000);
        expect(await freeOn(SATURDAY)).toBe(true);

        const trip = await book(renter, boat, SATURDAY);
        await pay(renter, trip.paymentUrl);
        await setClock(server.visitor, START + 90 * 60_000);
        expect(await freeOn(SATURDAY)).toBe(false);
        await ok(renter.post(`/bookings/${trip.id}/change-date`, { date: "2027-03-21" }));
        expect([await freeOn(SATURDAY), await freeOn("2027-03-21")]).toEqual([true, false]);
        await ok(renter.post(`/bookings/${trip.id}/cancel`));
        expect(await freeOn("2027-03-21")).toBe(true);
    });

    test("the nearest free dates are offered only when the date alone is in the way", async () => {
        const { vesselId } = await add("Lotada");
        await block(vesselId, "2027-03-19", SATURDAY, "2027-03-22");
        const nearest = async (query: string) => (await search(`city=lotada&${query}`)).nearestFreeDates;

        expect(await nearest(`date=${SATURDAY}`)).toEqual(["2027-03-18", "2027-03-21", "2027-03-23"]);
        expect(await nearest("date=2026-12-31")).toEqual(["2027-03-02", "2027-03-03", "2027-03-04"]);
        expect(await nearest("date=2030-01-01")).toEqual(["2028-08-30", "2028-08-31", "2028-09-01"]);
        expect(await nearest(`date=${SATURDAY}&occasion=luxury`)).toBeUndefined();
        expect(await nearest("date=2027-03-21")).toBeUndefined();
    });

    test("a vessel with no free date at all brings no suggestion, until its table is emptied", async () => {
        const { vesselId } = await add("Fechada", { name: "boat" });
        await sql`insert into taken_dates select ${vesselId}, date '2027-03-01' + n from generate_series(0, 600) n`.execute(
            server.db
        );
        expect(await search(`city=fechada&date=${SATURDAY}`)).not.toHaveProperty("nearestFreeDates");

        await sql`truncate taken_dates`.execute(server.db);
        expect(await names(`city=fechada&date=${SATURDAY}`)).toEqual(["boat"]);
    });
});

test("a change to more vessels than are patched one by one still shows", async () => {
    const { vesselId } = await add("Frota");
    expect((await search("city=frota")).total).toBe(1);

    await sql`
        with copies as (
            insert into vessels (owner_id, type, name, length_ft, capacity, marina_id, skipper_name, skipper_license, status, created_at)
            select owner_id, type, name, length_ft, capacity, marina_id, skipper_name, skipper_license, status, created_at
            from vessels, generate_series(1, 1100) where id = ${vesselId} returning id)
        insert into itineraries (vessel_id, title, duration_hours, price_cents, start_times, occasions)
        select id, 'Ilhas', 4, 1000, '{09:00}', '{leisure}' from copies`.execute(server.db);

    const { total, items } = await search("city=frota");
    expect([total, items[0].fromTotalCents]).toEqual([1101, 1100]);
});
