import { screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { renderScreen } from "../../testing/render";
import { PinMap } from "./PinMap";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));

test.each([false, true])(
    "a price is drawn on its pin, except where it would be clipped (Expo Go: %s)",
    async (inGo) => {
        isRunningInExpoGo.mockReturnValue(inGo);
        await renderScreen(() => (
            <PinMap pins={[{ id: "a", lat: -23, lng: -44, title: "Verolme", label: "R$ 2.200" }]} />
        ));
        expect(screen.queryAllByText("R$ 2.200")).toHaveLength(inGo && Platform.OS === "android" ? 0 : 1);
    }
);
