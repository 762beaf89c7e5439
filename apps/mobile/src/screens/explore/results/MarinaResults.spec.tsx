import { fireEvent, screen } from "@testing-library/react-native";
import { CATALOGUE_REPLIES, PORTO_VELEIRO, VEROLME } from "../../../testing/catalogue";
import { renderScreen } from "../../../testing/render";
import { press, settle } from "../../../testing/touch";
import { ExploreScreen } from "../ExploreScreen";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: { hasMapsKey: true } } } }));
// As in a store build: Expo Go on Android draws stock pins.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const markerOf = ({ name }) => screen.UNSAFE_getAllByProps({ title: name }).find(({ props }) => props.coordinate);

test("with a key, the map pins each marina with its count and lowest price, and a pin filters", async () => {
    const { requests } = await renderScreen(ExploreScreen, { replies: CATALOGUE_REPLIES });
    await press("checkbox", /^Leisure/);
    await press("button", "Map");
    await settle();
    expect(requests.findLast(({ route }) => route === "GET /marinas/pins").params).toEqual({ occasion: "leisure" });
    expect(markerOf(VEROLME).props.coordinate).toEqual({ latitude: -22.993, longitude: -44.246 });
    expect(screen.getByText("3 boats · R$1,100")).toBeOnTheScreen();
    expect(screen.getByText("1 boat · R$2,500.50")).toBeOnTheScreen();
    expect(screen.getByText(VEROLME.address)).toBeOnTheScreen();

    fireEvent.press(markerOf(PORTO_VELEIRO));
    await settle();
    expect(requests.findLast(({ route }) => route === "GET /vessels").params).toEqual({
        occasion: "leisure",
        marinaId: PORTO_VELEIRO.id,
    });

    await press("link", /Brisa/);
    await settle();
    expect(markerOf(VEROLME).props.coordinate).toEqual({ latitude: -22.993, longitude: -44.246 });
});
