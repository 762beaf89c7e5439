import { screen, userEvent } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { NOW, renderScreen, USER } from "../../testing/render";
import { SignInScreen } from "../sign-in/SignInScreen";
import { DeleteDataScreen } from "./DeleteDataScreen";
import { ProfileTab } from "./ProfileTab";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const press = (name) => userEvent.press(screen.getByRole("button", { name }));

test.each([
    [["renter", "owner"], 0],
    [["renter", "staff"], 3],
])("the profile of %j has %i staff entries", async (roles, count) => {
    await renderScreen(ProfileTab, { user: { ...USER, roles } });
    expect(screen.queryAllByRole("button", { name: /Review queue|Staff to-do|Find a booking/ })).toHaveLength(count);
});

test("signing out does not wait for a server that hangs", async () => {
    const { store } = await renderScreen(ProfileTab, { replies: { "POST /auth/logout": () => new Promise(() => {}) } });
    await press("Sign out");
    expect(store.getState()).toMatchObject({ session: { token: null }, device: { leftSessions: ["token"] } });
});

test("deletion lists what it waits for, and sends nothing before it is confirmed", async () => {
    const { requests, store } = await renderScreen(DeleteDataScreen, {
        user: { ...USER, hasPassword: true },
        replies: {
            "GET /me/deletion": { trips: 2, vesselBookings: 0, refunds: 0, payouts: 1 },
            "POST /me/deletion": { ...USER, hasPassword: true, deletionRequestedAt: NOW, deleted: false },
        },
    });
    expect(screen.getByText("2 pending or confirmed bookings of yours")).toBeOnTheScreen();
    expect(screen.getByText("1 payout due to you")).toBeOnTheScreen();

    await press("Delete my data");
    expect(requests.map(({ route }) => route)).not.toContain("POST /me/deletion");
    await userEvent.paste(screen.getByLabelText("Current password"), "a senha do barco");
    await press("Delete for good");
    expect(await screen.findByText(/You asked for your data to be deleted/)).toBeOnTheScreen();
    expect(store.getState().session.token).toBe("token");
});

test("without a provider there is no social button", async () => {
    await renderScreen(SignInScreen, { user: null, replies: { "GET /capabilities": { socialSignIn: null } } });
    expect(screen.queryByRole("button", { name: /Continue with/ })).toBeNull();
});

test("on a phone, the code handed back is sent with the secret that stayed in the app", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "success", url: "abordo://social-return?code=handed-back" });
    const { requests, store } = await renderScreen(SignInScreen, {
        user: null,
        replies: {
            "GET /capabilities": { socialSignIn: "Farol" },
            "POST /auth/social/start": { url: "https://id.example.com/auth", secret: "kept" },
            "POST /auth/social/finish": { signedIn: { token: "fresh", user: USER }, newcomer: null },
        },
    });
    await press("Continue with Farol");

    expect(openAuthSessionAsync).toHaveBeenCalledWith("https://id.example.com/auth", "abordo://social-return", {
        preferEphemeralSession: true,
    });
    expect(requests.at(-1).body).toEqual({ secret: "kept", code: "handed-back" });
    expect(store.getState().session.token).toBe("fresh");
});
