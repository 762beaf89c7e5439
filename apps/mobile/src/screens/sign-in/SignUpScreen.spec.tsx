import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Refusal, renderScreen, USER } from "../../testing/render";
import { SignUpScreen } from "./SignUpScreen";

const TYPED = {
    "Full name": "Ana Souza",
    CPF: "529.982.247-25",
    "Mobile number": "(11) 98765-4321",
    "E-mail": "ana@example.com",
    Password: "passeio-de-barco",
};

async function signUp(reply, typed = {}) {
    const app = await renderScreen(SignUpScreen, { user: null, replies: { "POST /auth/register": reply } });
    for (const [label, text] of Object.entries({ ...TYPED, ...typed })) {
        await userEvent.paste(screen.getByLabelText(label), text);
    }
    await userEvent.press(screen.getByRole("button", { name: "Create account" }));
    return app;
}

test("a new account is signed in", async () => {
    const { store } = await signUp({ token: "fresh", user: USER });
    expect(store.getState().session).toMatchObject({ token: "fresh", user: USER });
});

test("a wrong CPF is named, and nothing is sent", async () => {
    const { requests } = await signUp({}, { CPF: "111.111.111-11" });
    expect(await screen.findByText(/This CPF is not valid/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
});

test("the server's refusal shows beside its field, and what was typed stays", async () => {
    await signUp(new Refusal(409, { code: "email_taken", fields: { email: "email_taken" } }));
    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText("CPF")).toHaveDisplayValue(TYPED.CPF);
});

test("bare digits get their punctuation once the field is left", async () => {
    await signUp(new Refusal(500, {}), { CPF: "52998224725", "Mobile number": "11987654321" });
    expect(screen.getByLabelText("CPF")).toHaveDisplayValue(TYPED.CPF);
    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue(TYPED["Mobile number"]);
});

test("a field's error is spoken on iOS, where live regions do not exist", async () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
    await signUp({}, { CPF: "111.111.111-11" });
    const spoken = [expect.stringMatching(/CPF is not valid/)];
    expect(announce.mock.calls.flat()).toEqual(Platform.OS === "ios" ? spoken : []);
});
