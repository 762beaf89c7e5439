import { networkChanged } from "@boat-rental/redux";
import { act, screen } from "@testing-library/react-native";
import { renderScreen } from "../../testing/render";
import { SignInScreen } from "./SignInScreen";

test("a server with sandbox payments but no demo accounts offers none", async () => {
    const capabilities = { paymentMethods: ["pix"], sandbox: true, socialSignIn: "Acme", demoAccounts: [] };
    await renderScreen(SignInScreen, { user: null, replies: { "GET /capabilities": capabilities } });
    expect(screen.getByRole("button", { name: "Continue with Acme" })).toBeOnTheScreen();
    expect(screen.queryByText(/demo/)).toBeNull();
});

test("offline, Sign in does not claim to show saved data", async () => {
    const { store } = await renderScreen(SignInScreen, { user: null });
    act(() => store.dispatch(networkChanged({ online: false })));
    expect(screen.queryByText(/Showing what was saved/)).toBeNull();
});
