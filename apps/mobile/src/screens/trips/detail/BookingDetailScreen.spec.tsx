import { screen, userEvent } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Linking, Platform, Share } from "react-native";
import { renderScreen } from "../../../testing/render";
import { aBooking, aGroupBooking } from "../../../testing/trips";
import { BookingDetailScreen } from "./BookingDetailScreen";

jest.mock("expo-web-browser", () => require("../../../testing/web-browser"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
    Paths: { cache: "cache" },
    File: Object.assign(jest.fn(), { downloadFileAsync: async (url) => ({ uri: `copy of ${url}` }) }),
}));

function openTrip(booking, replies = {}, language = "en") {
    return renderScreen(BookingDetailScreen, {
        params: { bookingId: "trip" },
        replies: { "GET /bookings/trip": booking, ...replies },
        language,
    });
}

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

test("the reminder goes to the share sheet, naming only the friends who have not paid", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openTrip(aGroupBooking(["Bia"]), {}, "pt-BR");
    expect(screen.getByText("1 de 3 pagaram")).toBeOnTheScreen();
    await press("Lembrar quem falta");
    await press("Compartilhar");

    const [{ message }] = share.mock.lastCall;
    expect(message).toMatch(/Ainda falta pagar: Caio \(R\$\s333,33\)\. O prazo é seg, 1 mar, 09:30/);
    expect(message).toMatch(/\nhttps:\/\/example\.com\/group\/all$/);
});

test("a link's QR picture is shared as a local file", async () => {
    await openTrip(aGroupBooking());
    await press("Resend link: Caio");
    await press("Share the QR picture");
    expect(shareAsync).toHaveBeenCalledWith("copy of https://example.com/pay/Caio/qr.png", expect.anything());
});

test("Directions hands the marina to the phone's maps app", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openTrip(aBooking({ status: "confirmed" }));
    await press("Directions");
    const scheme = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:";
    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(`^${scheme}.*-22.993,-44.246$`));
});

test("a change of date that is not allowed says why, and what to do", async () => {
    await openTrip(aBooking({ status: "confirmed", dateChangeRefusal: "date_change_too_late" }));
    expect(screen.getByRole("button", { name: "Change date" })).toBeDisabled();
    expect(screen.getByText(/more than 72 hours ahead\. For another date, cancel and book again/)).toBeOnTheScreen();
});

test("a trip whose boat is off sale keeps its date, and says so", async () => {
    await openTrip(aBooking({ status: "confirmed", dateChangeRefusal: "date_change_not_offered" }));
    expect(screen.getByText(/takes no new dates now, but your trip stands/)).toBeOnTheScreen();
});

test("a trip called off by its owner gives the reason and the refund", async () => {
    const calledOff = {
        status: "cancelled",
        cancelledBy: "owner",
        cancelReason: "weather",
        standing: { receivedCents: 100_000, returningCents: 100_000 },
    };
    await openTrip(aBooking(calledOff));
    expect(screen.getByText("The owner cancelled this trip")).toBeOnTheScreen();
    expect(
        screen.getByText("Reason: Bad weather. We received R$1,000.00. R$1,000.00 is on its way back.")
    ).toBeOnTheScreen();
});

test("rebooking names a new price before the tap, and books only at that price", async () => {
    const { requests } = await openTrip(aBooking({ status: "expired" }), {
        "GET /bookings/trip/rebooking": { refusal: null, totalCents: 120_000, paymentModes: ["full"] },
        "POST /bookings/trip/rebook": aBooking({ id: "again" }),
    });
    await press("Rebook for R$1,200.00");
    expect(await screen.findByRole("button", { name: "Pay now" })).toBeOnTheScreen();
    expect(requests.find(({ body }) => body).body).toEqual({ paymentMode: "full", expectedTotalCents: 120_000 });
});

test("Call hands the boat's phone to the dialler", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openTrip(aBooking({ status: "confirmed", contact: { phone: "+5524998765432", boardingNote: null } }));
    await press("Call");
    expect(openURL).toHaveBeenCalledWith("tel:+5524998765432");
});

test("a trip that does not exist offers no Retry", async () => {
    await renderScreen(BookingDetailScreen, { params: { bookingId: "gone" } });
    expect(screen.getByText(/doesn't exist/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});
