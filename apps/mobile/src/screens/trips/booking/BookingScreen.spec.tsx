import { act, screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Refusal, renderScreen } from "../../../testing/render";
import { aBoat, aBooking } from "../../../testing/trips";
import { BookingScreen } from "./BookingScreen";

jest.mock("expo-web-browser", () => require("../../../testing/web-browser"));

function openBooking(params = {}, replies = {}) {
    return renderScreen(BookingScreen, {
        params: { vesselId: "boat", date: "2027-03-13", partySize: 4, ...params },
        replies: {
            "GET /vessels/boat": aBoat(),
            "GET /capabilities": { paymentMethods: ["pix", "card"] },
            "POST /bookings": ({ body }) => aBooking(body),
            "GET /bookings/trip": aBooking(),
            ...replies,
        },
    });
}

const radio = (name) => screen.getByRole("radio", { name });
const book = () => userEvent.press(screen.getByRole("button", { name: "Book" }));
const orders = (requests) => requests.filter(({ route }) => route === "POST /bookings");

test.each([
    ["celebration", /^Group split/],
    ["leisure", /^Full/],
    ["luxury", /^Installments/],
])("%s suggests its own way to pay", async (occasion, mode) => {
    await openBooking({ occasion });
    expect(radio(mode)).toBeChecked();
    expect(screen.getByText(/Suggested for/)).toBeOnTheScreen();
});

test("each mode shows its cost before it is chosen", async () => {
    await openBooking();
    expect(radio(/^Full/)).toHaveTextContent(/R\$2,200/);
    expect(radio(/^Installments/)).toHaveTextContent(/12 × R\$183\.33/);
    expect(radio(/^Group split/)).toHaveTextContent(/R\$550 each/);
});

test.each([
    [13_635, 2],
    [13_636, 3],
])("a price of %i cents, whose total is R$149.99 or R$150.00, offers %i installments", async (priceCents, most) => {
    await openBooking({ occasion: "luxury" }, { "GET /vessels/boat": aBoat(priceCents) });
    await userEvent.press(screen.getByRole("button", { name: "Change the count" }));
    expect(screen.getAllByLabelText(/^\d+ ×/)).toHaveLength(most);
});

test("a server without cards shows installments as unavailable, with the reason", async () => {
    await openBooking({ occasion: "luxury" }, { "GET /capabilities": { paymentMethods: ["pix"] } });
    expect(radio(/^Installments/)).toBeDisabled();
    expect(screen.getByText(/takes no cards yet, but your own bank may offer to spread a Pix/)).toBeOnTheScreen();
    expect(radio(/^Full/)).toBeChecked();
});

test("a party carried over that is too large is refused at once", async () => {
    await openBooking({ partySize: 12 });
    expect(screen.getByText("That is more people than this boat takes.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
});

test("a start time less than two hours away cannot be chosen", async () => {
    const { requests } = await openBooking({ date: "2027-03-01" });
    expect(radio("09:00")).toBeDisabled();
    await book();
    expect(orders(requests)[0].body).toMatchObject({ startTime: "14:00" });
});

test("without a date, Book asks for one and sends nothing", async () => {
    const { requests } = await openBooking({ date: "2027-02-30" });
    await book();
    expect(await screen.findByText("Pick a date.")).toBeOnTheScreen();
    expect(orders(requests)).toEqual([]);
});

test("a changed price is shown, and is booked only on a second tap", async () => {
    let boat = aBoat();
    const { requests } = await openBooking(
        {},
        {
            "GET /vessels/boat": () => boat,
            "POST /bookings": ({ body }) => {
                boat = aBoat(300_000);
                if (body.expectedTotalCents === 330_000) return aBooking(body);
                return new Refusal(409, { code: "price_changed", amountCents: 330_000 });
            },
        }
    );
    await book();
    expect(await screen.findByText(/the total is now R\$3,300\.00/)).toBeOnTheScreen();
    await book();
    expect(await screen.findByRole("button", { name: "Pay now" })).toBeOnTheScreen();
    expect(orders(requests).map(({ body }) => body.expectedTotalCents)).toEqual([220_000, 330_000]);
});

test("Book opens the payment page", async () => {
    await openBooking();
    await book();
    expect(await screen.findByRole("button", { name: "Pay now" })).toBeOnTheScreen();
    expect(openBrowserAsync).toHaveBeenCalledWith(aBooking().paymentUrl, expect.anything());
});

test("whatever is ordered after an unanswered order carries its key", async () => {
    const { requests } = await openBooking({}, { "POST /bookings": new Refusal(500, { code: "server_error" }) });
    await book();
    await userEvent.press(await screen.findByRole("button", { name: "Retry" }));
    await userEvent.press(radio("14:00"));
    await book();

    const [first, ...later] = orders(requests).map(({ headers }) => headers["idempotency-key"]);
    expect(later).toEqual([first, first]);
});

test("an unanswered order that made no booking is said so, once it can no longer arrive", async () => {
    await openBooking({}, { "POST /bookings": new Refusal(500, { code: "server_error" }) });
    await book();
    expect(await screen.findByText(/^No answer came/)).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 121_000);
    await act(() => jest.advanceTimersByTimeAsync(2500));
    expect(await screen.findByText(/^We checked: no booking/)).toBeOnTheScreen();
});

test("a boat that was suspended says so", async () => {
    await openBooking({}, { "GET /vessels/boat": new Refusal(404, { code: "not_found" }) });
    expect(screen.getByText("This boat is not taking bookings at the moment.")).toBeOnTheScreen();
});
