import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../testing/render";
import { MARINA } from "../../testing/trips";
import { MarinaMap } from "./MarinaMap";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasMapsKey: true } } }));

test("with a key, the marina has its pin as well as its address", async () => {
    await renderScreen(() => <MarinaMap marina={MARINA} />);
    const coordinates = screen.UNSAFE_root.findAll((node) => node.props.coordinate).map(
        (node) => node.props.coordinate
    );
    expect(coordinates).toContainEqual({ latitude: MARINA.lat, longitude: MARINA.lng });
    expect(screen.getByText(/Jacuecanga/)).toBeOnTheScreen();
});
