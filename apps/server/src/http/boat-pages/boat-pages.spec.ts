import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, setClock } from "../../testing/fixtures";
import { textOf } from "../../testing/pages";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

const SATURDAY = "2027-03-20";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => setClock(server.visitor, START));
afterAll(() => server.close());

const add = async (vessel = {}, itinerary = {}) => (await server.addBoat({ vessel, itinerary })).boat;

async function open(path: string) {
    const { status, body } = await server.visitor.get(path);
    expect(body).not.toMatch(/boatPages\.|{{/);
    const attribute = (pattern: string) => new RegExp(`${pattern}="([^"]*)"`).exec(body)?.[1].replaceAll("&amp;", "&");
    return {
        status,
        html: body,
        text: textOf(body),
        meta: (name: string) => attribute(`property="${name}" content`),
        bookPath: attribute('class="button main" href'),
    };
}

describe("a boat's page", () => {
    test("gives the date's price per person, what is included, and Book for that very trip", async () => {
        const photoId = crypto.randomUUID();
        const { vesselId, itineraryId } = await add(
            {
                type: "other",
                style: "schooner",
                photoIds: [photoId],
                contactPhone: "+5521987654321",
                boardingNote: "Píer 9",
            },
            { weekendPriceCents: 260_000, inclusions: { fuel: "included", ice: "included", food: "bring" } }
        );
        const { shareUrl } = await ok(server.visitor.get(`/vessels/${vesselId}`));

        const page = await open(`${shareUrl}?date=${SATURDAY}&partySize=4`);

        expect(page.text).toMatch(
            /Escuna de 30 pés.*sábado, 20 de março de 2027.*R\$ 2\.860,00.*R\$ 715,00 por pessoa, em 4/
        );
        expect(page.text).toContain("Incluso: combustível e gelo Você leva: comida Barco inteiro");
        expect(page.bookPath).toBe(
            `/app/boats/${vesselId}/book?itineraryId=${itineraryId}&date=${SATURDAY}&partySize=4`
        );
        expect(page.html).toContain(`<img src="/photos/${photoId}/720.webp"`);
        expect(page.meta("og:image")).toBe(`${server.url}/photos/${photoId}/card`);
        expect(page.meta("og:description")).toContain("715,00 por pessoa");
        expect(page.html).not.toMatch(/Silva|MAC-|987654321|Píer 9/);
        expect((await open(shareUrl)).text).toContain("a partir de R$ 275,00 por pessoa, em 8");
    });

    test("says that at most 20 pay, with their figure", async () => {
        const { vesselId } = await add({ capacity: 45 }, { priceCents: 700_000 });

        expect((await open(`/boats/${vesselId}?partySize=30`)).text).toMatch(
            /Vão 30 pessoas, mas no máximo 20.*R\$ 385,00 para cada um dos 20 que pagam/
        );
    });

    test("shows both clocks where the marina's differs", async () => {
        const { boat } = await server.addBoat({ city: "Manaus" });
        await server.db
            .updateTable("marinas")
            .set({ state: "AM", lat: -3, lng: -60 })
            .where("city", "=", "Manaus")
            .execute();

        expect((await open(`/boats/${boat.vesselId}`)).text).toContain("09:00 de Brasília (08:00 em Manaus)");
    });

    test("moves to the nearest true offer once the link's day is taken, and says so", async () => {
        const boat = await add();
        const path = `/boats/${boat.vesselId}?date=${SATURDAY}&partySize=30`;
        await book(await server.signUp(), boat, SATURDAY);

        const page = await open(path);

        expect(page.text).toMatch(/mais próximo é dom, 21 mar 2027.*leva até 8 pessoas, e vocês são 30/);
        expect(page.bookPath).toContain("date=2027-03-21&partySize=8");
    });

    test.each([
        ["?date=2020-01-01", "mais próximo é ter, 2 mar 2027"],
        ["?date=2027-02-31", "mais próximo é ter, 2 mar 2027"],
        ["?date=&partySize=&itineraryId=", "por pessoa, em 8"],
        ["?partySize=-3&occasion=wedding&date=a&date=b", "por pessoa, em 8"],
        ["?partySize=4).", "por pessoa, em 4"],
        ["?itineraryId=retired", "No lugar dele: Ilhas"],
        [".", "por pessoa, em 8"],
    ])("still opens from a link that ends in %s", async (ending, text) => {
        expect((await open(`/boats/${(await add()).vesselId}${ending}`)).text).toContain(text);
    });

    test("keeps an owner's words as text", async () => {
        const words = '"><script>alert(1)</script>';
        const { vesselId } = await add(
            { name: words, description: words },
            { title: words, description: words, stops: [words] }
        );

        for (const path of ["boats", "compare"]) {
            expect((await open(`/${path}/${vesselId}?date=${encodeURIComponent(words)}`)).html).not.toContain(
                "<script>"
            );
        }
    });

    test.each(["draft", "pending_review", "rejected", "suspended"])("is gone once the boat is %s", async (status) => {
        const { vesselId } = await add({ name: "Segredo" });
        expect((await open(`/boats/${vesselId}`)).status).toBe(200);
        await server.db.updateTable("vessels").set({ status }).where("id", "=", vesselId).execute();

        for (const path of ["boats", "compare"]) {
            const page = await open(`/${path}/${vesselId}`);
            expect([page.status, page.html.includes("Segredo")]).toEqual([404, false]);
        }
    });
});

describe("the comparison", () => {
    test("numbers the boats at the date's prices, each on its own itinerary, and keeps a number when one leaves", async () => {
        const boats = [
            await add({ name: "Um" }),
            await add({ name: "Dois" }),
            await add({ name: "Três" }, { priceCents: 100_000 }),
        ];
        const { id: dearer } = await server.db
            .insertInto("itineraries")
            .values({
                vesselId: boats[0].vesselId,
                title: "Luar",
                durationHours: 4,
                priceCents: 400_000,
                startTimes: ["19:00"],
                occasions: ["luxury"],
            })
            .returning("id")
            .executeTakeFirstOrThrow();
        const path = `/compare/${boats.map(({ vesselId }) => vesselId).join("_")}?date=${SATURDAY}&partySize=4&itineraryId=${dearer}_${boats[2].itineraryId}`;
        expect((await open(path)).text).toMatch(
            /1 Um R\$ 1\.100,00.*2 Dois R\$ 550,00.*3 Três R\$ 275,00 por pessoa, em 4 Mais em conta/
        );

        await server.db.updateTable("vessels").set({ status: "suspended" }).where("name", "=", "Dois").execute();
        await book(await server.signUp(), boats[2], SATURDAY);

        const page = await open(path);
        expect(page.text).toMatch(
            /2 Este barco não está disponível 3 Três R\$ 275,00 por pessoa, em 4 Só em outro dia/
        );
        expect(page.meta("og:description")).toMatch(/^1\. Um: .* · 3\. Três: /);
    });

    test("takes five boats at most", async () => {
        const ids = Array.from({ length: 6 }, () => crypto.randomUUID());
        const page = await open(`/compare/${ids.join("_")}`);

        expect([page.status, page.text]).toEqual([422, expect.stringContaining("até 5 barcos")]);
    });
});

test("either page of the fullest boats, with all that it loads but pictures, is at most 14 KB to download", async () => {
    const noise = (length: number) =>
        Buffer.from(crypto.getRandomValues(new Uint8Array(length)))
            .toString("base64")
            .slice(0, length);
    const ids: string[] = [];
    for (let n = 0; n < 5; n++) {
        const photoIds = Array.from({ length: 15 }, () => crypto.randomUUID());
        const stops = Array.from({ length: 12 }, () => noise(40));
        const boat = await add(
            { name: noise(80), description: noise(1000), photoIds },
            { title: noise(80), description: noise(1000), stops }
        );
        ids.push(boat.vesselId);
    }

    for (const path of [`/boats/${ids[0]}`, `/compare/${ids.join("_")}`]) {
        const { html, status } = await open(`${path}?date=${SATURDAY}`);
        const files = [...new Set<string>(html.match(/\/pages\/\w+\.\w+/g))].map((file) => server.visitor.get(file));
        const texts = [html, ...(await Promise.all(files)).map(({ body }) => body)];

        expect([status, texts.length > 2]).toEqual([200, true]);
        expect(texts.reduce((sum, text) => sum + gzipSync(text, { level: 2 }).length, 0)).toBeLessThan(14_000);
    }
});
