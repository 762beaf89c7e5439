import { act, screen, userEvent } from "@testing-library/react-native";
import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { renderScreen } from "../../../testing/render";
import { aBooking, aGroupBooking } from "../../../testing/trips";
import { BookingDetailScreen } from "../detail/BookingDetailScreen";

jest.mock("expo-web-browser", () => require("../../../testing/web-browser"));

beforeEach(() => jest.clearAllMocks());

function openPayment(booking, paymentMethods = ["pix", "card"]) {
    return renderScreen(BookingDetailScreen, {
        params: { bookingId: "trip" },
        replies: { "GET /bookings/trip": booking, "GET /capabilities": { paymentMethods } },
    });
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test("it opens the hosted page, then polls until the trip is confirmed", async () => {
    let booking = aBooking();
    await openPayment(() => booking);
    jest.clearAllMocks();
    await userEvent.press(screen.getByRole("button", { name: "Pay now" }));
    expect(openBrowserAsync).toHaveBeenCalledWith(booking.paymentUrl, expect.anything());

    booking = aBooking({ status: "confirmed" });
    await wait(3500);
    expect(await screen.findByText("All set!")).toBeOnTheScreen();
    expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("the organiser's own share opens its own link", async () => {
    await openPayment(aGroupBooking());
    await userEvent.press(screen.getByRole("button", { name: "Pay my share" }));
    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/pay/Ana", expect.anything());
});

test("without a card gateway, it says that the payer's bank may spread a Pix", async () => {
    await openPayment(aBooking({ standing: { can: { pay: true, switchMode: true } } }), ["pix"]);
    expect(await screen.findByText(/Your own bank may offer to spread a Pix/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Pay in installments instead" })).toBeNull();
});

test("paying stops at the deadline, before the server has expired the booking", async () => {
    await openPayment(aBooking({ holdUntil: "2027-03-01T12:00:08.000Z" }));
    expect(screen.getByText("00:07 left")).toBeOnTheScreen();
    await wait(11_000);
    expect(screen.getByText("Time is up")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Pay now" })).toBeNull();
});
