import { act, screen, userEvent } from "@testing-library/react-native";
import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { renderScreen } from "../../../testing/render";
import { aBooking, aGroupBooking } from "../../../testing/trips";
import { BookingDetailScreen } from "../detail/BookingDetailScreen";

jest.mock("expo-web-browser", () => ({
    openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
    dismissBrowser: jest.fn(async () => ({ type: "dismiss" })),
}));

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
    await userEvent.press(screen.getByRole("button", { name: "Pay now" }));
    expect(openBrowserAsync).toHaveBeenCalledWith(booking.paymentUrl, expect.anything());

    booking = aBooking({ status: "confirmed" });
    await wait(10_500);
    expect(await screen.findByText("All set!")).toBeOnTheScreen();
    expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("the organiser's own share opens its own link", async () => {
    await openPayment(aGroupBooking());
    await userEvent.press(screen.getByRole("button", { name: "Pay my share" }));
    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/pay/Ana", expect.anything());
});

test("paying stops at the deadline, before the server has expired the booking", async () => {
    await openPayment(aBooking({ holdUntil: "2027-03-01T12:00:08.000Z" }));
    expect(screen.getByText("00:07 left")).toBeOnTheScreen();
    await wait(11_000);
    expect(screen.getByText("Time is up")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pay now" })).toBeDisabled();
});
