import { OCCASIONS, PERIOD_NAMES, seasonProblems } from "@boat-rental/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ok } from "../testing/api-client";
import { startTestServer, type TestServer } from "../testing/test-server";
import { DEMO_VESSELS } from "./catalogue";
import { seedDemo } from "./seed";

let server: TestServer;
beforeAll(async () => {
    server = await startTestServer();
    await seedDemo(server.context);
});
afterAll(() => server.close());

test("every demo vessel can be found, once, however often the seed runs", async () => {
    await seedDemo(server.context);
    expect((await ok(server.visitor.get("/vessels"))).total).toBe(DEMO_VESSELS.length);
});

test("Maré Mansa leads Angra dos Reis, with its two prices and a picture", async () => {
    const [card] = (await ok(server.visitor.get("/vessels?city=Angra dos Reis"))).items;
    const vessel = await ok(server.visitor.get(`/vessels/${card.id}`));

    expect(vessel).toMatchObject({
        name: "Maré Mansa",
        capacity: 8,
        itineraries: [{ priceCents: 200_000 }, { priceCents: 90_909 }],
    });
    expect((await server.visitor.get(card.coverUrl)).headers.get("content-type")).toBe("image/jpeg");
});

test("every occasion has boats for each coming weekend and holiday, and two have Réveillon trips", async () => {
    const pastMidnight = [];
    for (const occasion of OCCASIONS) {
        const { periods } = await ok(server.visitor.get(`/suggestions?occasion=${occasion}`));
        expect(periods).toHaveLength(PERIOD_NAMES.length);
        if (periods.some((period) => period.pastMidnight)) pastMidnight.push(occasion);
    }
    expect(pastMidnight).toEqual(["celebration", "luxury"]);
});

test("no demo itinerary has seasons that its owner could not save", async () => {
    const itineraries = await server.db.selectFrom("itineraries").select("seasons").execute();
    expect(itineraries.flatMap(({ seasons }) => seasonProblems(seasons))).toEqual([]);
});
