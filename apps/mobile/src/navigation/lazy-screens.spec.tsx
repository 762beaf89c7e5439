import { screen, userEvent } from "@testing-library/react-native";
import { renderScreen } from "../testing/render";
import { lazyScreens } from "./lazy-screens";

test("a screen whose download failed opens on Retry", async () => {
    const load = jest
        .fn(() => import("../screens/sign-in/SignUpScreen"))
        .mockRejectedValueOnce(new Error("no network"));
    await renderScreen(lazyScreens(load)("SignUpScreen"));

    await userEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByLabelText("CPF")).toBeOnTheScreen();
});
