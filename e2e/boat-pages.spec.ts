import type { Page } from "@playwright/test";
import { expect, expectAccessible, test, type StandIn } from "./support";

const YEAR = new Date().getFullYear();
const NEW_YEARS_EVE = `${YEAR + 1}-12-31`;
const MAX_BYTES_BEFORE_PICTURES = 14_000;

interface Card {
    id: string;
    name: string;
    itinerary: { id: string };
}

test.beforeEach(({ server }) => server.setClock(`${YEAR + 1}-03-01T12:00:00Z`));

async function findBoats(server: StandIn, query: string, ...names: string[]): Promise<Card[]> {
    const { items } = await server.call<{ items: Card[] }>("GET", `/vessels?${query}`);
    const cards = names.flatMap((name) => items.filter((item) => item.name === name));
    expect(cards).toHaveLength(names.length);
    return cards;
}

async function blockAsOwner(server: StandIn, vesselId: string, date: string): Promise<void> {
    const body = { email: "owner@example.com", password: "passeio-de-barco" };
    const { token } = await server.call<{ token: string }>("POST", "/auth/login", { body });
    await server.call("PUT", `/vessels/${vesselId}/blocks/${date}`, { token });
}

/** Opens the page, and counts what came over the wire apart from photos. */
async function bytesBeforePictures(page: Page, path: string): Promise<number> {
    const sizes: Promise<number>[] = [];
    page.on("requestfinished", (request) => {
        if (!request.url().includes("/photos/")) sizes.push(request.sizes().then((size) => size.responseBodySize));
    });
    await page.goto(path);
    return (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
}

test.describe("without JavaScript or an account", () => {
    test.use({ javaScriptEnabled: false });

    test("a friend opens a boat, prices another day, and is told when the owner takes it", async ({ page, server }) => {
        const [boat] = await findBoats(server, "city=Rio de Janeiro", "Carioca da Gema");
        const path = `/boats/${boat?.id}?date=${NEW_YEARS_EVE}&partySize=30`;
        expect(await bytesBeforePictures(page, path)).toBeLessThan(MAX_BYTES_BEFORE_PICTURES);

        for (const shown of [
            page.getByRole("img", { name: /^Foto 1 de/ }),
            page.getByRole("heading", { name: "Carioca da Gema" }),
            page.getByText("R$ 693,00 para cada um dos 20 que pagam"),
            page.getByRole("link", { name: "Reservar" }),
        ]) {
            await expect(shown).toBeInViewport({ ratio: 1 });
        }
        await expect(page.getByRole("list", { name: "O que está incluso" })).toContainText("Pago a bordo: bebidas");

        await page.getByRole("link", { name: /Réveillon em Copacabana/ }).click();
        await page.getByLabel("Pessoas").fill("18");
        await page.getByRole("button", { name: "Ver o preço" }).click();
        await expect(page.getByText("R$ 1.650,00 por pessoa, em 18")).toBeVisible();

        await blockAsOwner(server, boat?.id ?? "", NEW_YEARS_EVE);
        await page.reload();
        await expect(page.getByText("O dia pedido não está disponível")).toBeInViewport();
        await expect(page.getByRole("link", { name: "Reservar" })).not.toHaveAttribute("href", /12-31/);
    });

    test("a group compares five boats, and opens one on the same trip", async ({ page, server }) => {
        const names = ["Saideira", "Batucada", "Vem Que Tem", "Dendê", "Ipanema"];
        const boats = await findBoats(server, `date=${NEW_YEARS_EVE}&pastMidnight=true`, ...names);
        const itineraries = boats.map(({ itinerary }) => itinerary.id).join("_");
        const path = `/compare/${boats.map(({ id }) => id).join("_")}?date=${NEW_YEARS_EVE}&partySize=12`;

        const bytes = await bytesBeforePictures(page, `${path}&itineraryId=${itineraries}`);

        expect(bytes).toBeLessThan(MAX_BYTES_BEFORE_PICTURES);
        await expect(page.getByRole("link", { name: /1 Saideira R\$\s880,00.*Mais em conta/ })).toBeInViewport();
        await page.getByRole("link", { name: /5 Ipanema/ }).click();
        await expect(page.getByRole("heading", { name: "5. Ipanema" })).toBeInViewport();
        await page.getByRole("link", { name: "Ver detalhes" }).last().click();
        await expect(page.getByRole("heading", { name: "Réveillon em Copacabana, com ceia" })).toBeVisible();
        await expect(page.getByText("R$ 2.933,33 por pessoa, em 12")).toBeVisible();
    });
});

test("both pages are accessible in light and dark, and fit the narrowest phone", async ({ page, server }) => {
    const ids = (await findBoats(server, "occasion=luxury", "Aurora", "Ouro Velho")).map(({ id }) => id);
    await page.setViewportSize({ width: 320, height: 568 });

    for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        for (const path of [`/boats/${ids[0]}`, `/compare/${ids.join("_")}`]) {
            await page.goto(`${path}?date=${NEW_YEARS_EVE}&partySize=16`);
            await expectAccessible(page);
            expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(320);
        }
    }
});
