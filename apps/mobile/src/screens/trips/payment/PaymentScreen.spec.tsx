import { act, screen, userEvent } from "@testing-library/react-native";
import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { renderScreen } from "../../../testing/render";
import { aBooking, aGroupBooking } from "../../../testing/trips";
import { PaymentScreen } from "./PaymentScreen";

jest.mock("expo-web-browser", () => ({
    openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
    dismissBrowser: jest.fn(async () => ({ type: "dismiss" })),
}));

beforeEach(() => jest.clearAllMocks());

function openPayment(booking, params = {}, paymentMethods = ["pix", "card"]) {
    return renderScreen(PaymentScreen, {
        params: { bookingId: "trip", ...params },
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
    await wait(3500);
    expect(await screen.findByText("All set!")).toBeOnTheScreen();
    expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("the organiser's own share opens its own link, with its own limit of installments", async () => {
    await openPayment(aGroupBooking(), { shareId: "Ana" });
    expect(screen.getByText(/up to 6 × R\$55\.55/)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole("button", { name: "Pay now" }));
    expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/pay/Ana", expect.anything());
});

test("a method that the server lacks is shown as unavailable", async () => {
    await openPayment(aBooking(), {}, ["pix"]);
    expect(await screen.findByText(/^Cards are unavailable/)).toBeOnTheScreen();
});

test("a payment being processed tells the renter not to pay again", async () => {
    await openPayment(aBooking({ payments: [{ shareId: null, status: "pending", processing: true }] }));
    expect(screen.getByText(/no need to pay again/)).toBeOnTheScreen();
});

test("paying stops at the deadline, before the server has expired the booking", async () => {
    await openPayment(aBooking({ holdUntil: "2027-03-01T12:00:08.000Z" }));
    expect(screen.getByText("00:07 left")).toBeOnTheScreen();
    await wait(11_000);
    expect(screen.getByText("Time is up")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pay now" })).toBeDisabled();
});
