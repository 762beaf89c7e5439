import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, pay } from "../../testing/fixtures";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const setStatus = (id: string, status: string) =>
    server.db.updateTable("vessels").set({ status }).where("id", "=", id).execute();

describe("vessel detail", () => {
    test("has the active itineraries and the skipper's first name, and nothing of the owner or licence", async () => {
        const { owner, boat } = await server.addBoat();
        const retired = {
            title: "Antigo",
            durationHours: 2,
            priceCents: 1000,
            startTimes: ["08:00"],
            occasions: ["leisure"],
        };
        await server.db
            .insertInto("itineraries")
            .values({ ...retired, vesselId: boat.vesselId, active: false })
            .execute();

        const vessel = await ok(server.visitor.get(`/vessels/${boat.vesselId.toUpperCase()}`));

        expect(vessel).toMatchObject({
            skipperName: "João",
            coverUrl: null,
            marina: { address: "Cais 1", lat: -23 },
            itineraries: [{ id: boat.itineraryId, priceCents: 200_000, totalCents: 220_000, startTimes: ["09:00"] }],
        });
        expect(JSON.stringify(vessel)).not.toMatch(new RegExp(`Silva|MAC-|Otto|${owner.user.id}`));
    });

    test.each(["draft", "pending_review", "rejected", "suspended"])("is gone once the vessel is %s", async (status) => {
        const { vesselId } = (await server.addBoat()).boat;
        await ok(server.visitor.get(`/vessels/${vesselId}`));
        await setStatus(vesselId, status);

        expect((await server.visitor.get(`/vessels/${vesselId}`)).status).toBe(404);
        expect((await server.visitor.get(`/vessels/${vesselId}/free-dates`)).status).toBe(404);
    });
});

describe("free dates", () => {
    const freeDates = async (id: string, query: string) =>
        (await ok(server.visitor.get(`/vessels/${id}/free-dates?${query}`))).dates;

    test("leave out blocks and live holds, and keep a lapsed hold", async () => {
        const { vesselId } = (await server.addBoat()).boat;
        await server.db
            .insertInto("takenDates")
            .values([
                { vesselId, date: "2027-03-10" },
                { vesselId, date: "2027-03-11", holdUntil: new Date(START + 1) },
                { vesselId, date: "2027-03-12", holdUntil: new Date(START) },
            ])
            .execute();

        expect(await freeDates(vesselId, "from=2027-03-09&to=2027-03-13")).toEqual([
            "2027-03-09",
            "2027-03-12",
            "2027-03-13",
        ]);
    });

    test("run from two hours to eighteen months ahead, by start time", async () => {
        const { vesselId } = (await server.addBoat({ itinerary: { startTimes: ["09:00", "11:00"] } })).boat;
        const ends = async (query: string) =>
            (await freeDates(vesselId, query)).filter((_, at, all) => at % (all.length - 1) === 0);

        expect(await ends("from=1900-01-01&to=2999-12-31")).toEqual(["2027-03-01", "2028-09-01"]);
        expect(await ends("startTime=09:00")).toEqual(["2027-03-02", "2028-09-01"]);
        expect(await ends("from=&to=&startTime=11:00")).toEqual(["2027-03-01", "2028-08-31"]);
    });

    test("still answer for a vessel under review that has a confirmed trip", async () => {
        const { boat } = await server.addBoat();
        const renter = await server.signUp();
        await pay(renter, (await book(renter, boat, "2027-03-20")).paymentUrl);
        await setStatus(boat.vesselId, "pending_review");

        expect(await freeDates(boat.vesselId, "from=2027-03-20&to=2027-03-21")).toEqual(["2027-03-21"]);
    });

    test.each([
        ["from=2027-02-30", { from: "invalid_date" }],
        ["from=2027-03-10&to=2027-03-09", { to: "before_from" }],
        ["startTime=25:00", { startTime: "invalid_time" }],
    ])("refuse %s", async (query, fields) => {
        const { status, body } = await server.visitor.get(`/vessels/${crypto.randomUUID()}/free-dates?${query}`);
        expect([status, body.fields]).toEqual([422, fields]);
    });
});

test("the list of marinas leaves out one that is not public yet", async () => {
    await server.addBoat({ city: "Aberta" });
    await server.addBoat({ city: "Oculta", vessel: { status: "pending_review" } });
    await server.db.updateTable("marinas").set({ listed: false }).where("city", "=", "Oculta").execute();

    const cities = (await ok(server.visitor.get("/marinas"))).items.map((marina) => marina.city);

    expect(cities).toContain("Aberta");
    expect(cities).not.toContain("Oculta");
});
