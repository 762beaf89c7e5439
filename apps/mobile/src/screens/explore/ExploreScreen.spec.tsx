import { networkChanged } from "@boat-rental/redux";
import { act, screen } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { CATALOGUE_REPLIES, searchPage } from "../../testing/catalogue";
import { Refusal, renderScreen } from "../../testing/render";
import { press, settle } from "../../testing/touch";
import { ExploreScreen } from "./ExploreScreen";

jest.mock("expo-location", () => ({
    Accuracy: {},
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));

const failSlowly = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, new Refusal(500, { code: "server_error" })));

async function openExplore(replies = {}, language = "en") {
    const { store, requests } = await renderScreen(ExploreScreen, {
        replies: { ...CATALOGUE_REPLIES, ...replies },
        language,
    });
    return { store, lastSearch: () => requests.findLast(({ route }) => route === "GET /vessels").params };
}

test("each occasion shows its count, and a celebration is priced for a full boat until the party is known", async () => {
    const { lastSearch } = await openExplore();
    expect(screen.getByRole("checkbox", { name: "Leisure, 1 boat" })).not.toBeChecked();
    await press("checkbox", "Celebrations, 5 boats");
    expect(screen.getByRole("link")).toHaveTextContent(/R\$183\.33.*each, for 12/);

    await press("checkbox", "10");
    await press("checkbox", "Next weekend, Mar 13–14");
    expect(lastSearch()).toEqual({ occasion: "celebration", partySize: 10, date: "2027-03-13", dateTo: "2027-03-14" });
    expect(screen.getByRole("link")).toHaveTextContent(/R\$220.*each, for 10/);
    expect(screen.getByText("Fits all 10, with sound system and grill")).toBeOnTheScreen();

    await press("link", /Brisa/);
    await settle();
    expect(screen.getByText("Available on Sat, Mar 13")).toBeOnTheScreen();
});

test("luxury reads in Portuguese, with its installments", async () => {
    await openExplore({}, "pt-BR");
    await press("checkbox", /^Luxo/);
    expect(screen.getByText("32,5 pés, com suíte")).toBeOnTheScreen();
    expect(screen.getByRole("link")).toHaveTextContent(/12 × R\$\s183,33.*sem juros/);
});

test("a real server without cards promises no installments and is not called a demo", async () => {
    await openExplore({ "GET /capabilities": { paymentMethods: ["pix"], sandbox: false } });
    await press("checkbox", /^Luxury/);
    expect(screen.getByRole("link")).toHaveTextContent(/R\$2,200.*fee included/);
    expect(screen.queryByText(/12 ×|demo/)).toBeNull();
});

test("a schooner is called one, a boat of another type is not called Other, and a varying price says from", async () => {
    const [card] = searchPage().items;
    const items = [
        { ...card, type: "other", style: "schooner", priceVaries: true },
        { ...card, id: "raft", name: "Jangada", type: "other" },
    ];
    await openExplore({ "GET /vessels": { ...searchPage(), items, total: 2 } });
    expect(screen.getByText("Schooner · 32.5 ft · up to 12 people")).toBeOnTheScreen();
    expect(screen.getByText("from R$2,200")).toBeOnTheScreen();
    expect(screen.getByText("32.5 ft · up to 12 people")).toBeOnTheScreen();
});

test("Réveillon asks for trips past midnight, as does 31 December for an occasion, and no other day", async () => {
    const { lastSearch } = await openExplore();
    await press("checkbox", /^Réveillon/);
    expect(lastSearch()).toEqual({ date: "2027-12-31", pastMidnight: true });
    await press("button", "When: Réveillon");
    await press("button", /December 30, 2027/);
    expect(lastSearch()).toEqual({ date: "2027-12-30" });

    await press("checkbox", /^Luxury/);
    await press("button", /^When/);
    await press("button", /December 31, 2027/);
    expect(lastSearch()).toEqual({ occasion: "luxury", date: "2027-12-31", pastMidnight: true });
});

test("a boat opens from its card before the server has answered", async () => {
    await openExplore({ "GET /vessels/boat-1": () => new Promise(() => {}) });
    await press("link", /Brisa/);
    expect(screen.getByRole("heading", { name: "Brisa" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book" })).toBeEnabled();
});

test("while a search is slow or has failed, the boats of the one before are not shown", async () => {
    let answer = async () => searchPage();
    await openExplore({ "GET /vessels": () => answer() });
    answer = failSlowly;
    await press("checkbox", /^Next weekend/);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    expect(screen.queryByText("Brisa")).toBeNull();

    await settle(5000);
    expect(screen.queryByText("Brisa")).toBeNull();
    answer = async () => searchPage(["Calmaria"]);
    await press("button", "Retry");
    expect(screen.getByText("Calmaria")).toBeOnTheScreen();
});

test("a search made before shows at once with a spinner, and with the reason when it cannot be refreshed", async () => {
    let answer = async () => searchPage();
    await openExplore({ "GET /vessels": () => answer() });
    await press("checkbox", /^Leisure/);
    await settle(5000);
    answer = failSlowly;
    await press("checkbox", /^Leisure/);
    expect(screen.getByText("Brisa")).toBeOnTheScreen();
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();

    await settle(5000);
    expect(screen.getByText("Brisa")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("offline, the results stay under the banner", async () => {
    const { store } = await openExplore();
    act(() => void store.dispatch(networkChanged({ online: false })));
    expect(screen.getByText("You're offline. Showing what was saved.")).toBeOnTheScreen();
    expect(screen.getByText("Brisa")).toBeOnTheScreen();
});

test("without a key no map is mounted, and a marina replaces the chosen city", async () => {
    const { lastSearch } = await openExplore();
    await press("button", /^Where/);
    await press("radio", /Búzios, RJ/);
    await press("button", "Marinas");
    expect(screen.UNSAFE_root.findAll(({ props }) => props.initialRegion)).toEqual([]);
    await press("button", /Travessa do Cais, 2/);
    expect(lastSearch()).toEqual({ marinaId: "porto-veleiro" });
});

test("Near me picks the nearest marina's city, and sends no position to the server", async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -22.88, longitude: -42.02 } });
    const { lastSearch } = await openExplore();
    await press("button", "Near me");
    expect(lastSearch()).toEqual({ city: "Búzios", state: "RJ" });
});

test.each([
    ["is denied", false, "Location is off for this app. Pick a city instead."],
    ["never answers", true, "We couldn't find where you are. Pick a city instead."],
])("when location %s, the city picker appears", async (_case, granted, message) => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    await openExplore();
    await press("button", "Near me");
    await settle(15_000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /Angra dos Reis, RJ/ })).toBeOnTheScreen();
});
