import { screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderScreen } from "../testing/render";
import { CrashGuard } from "./CrashGuard";

test("a screen that fails to draw offers Retry", async () => {
    const reported = jest.spyOn(console, "error").mockImplementation(() => {});
    const fault = { present: true };
    function Faulty() {
        if (fault.present) throw new Error("cannot draw");
        return <Text>Drawn</Text>;
    }
    await renderScreen(() => (
        <CrashGuard>
            <Faulty />
        </CrashGuard>
    ));

    fault.present = false;
    await userEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(screen.getByText("Drawn")).toBeOnTheScreen();
    reported.mockRestore();
});
