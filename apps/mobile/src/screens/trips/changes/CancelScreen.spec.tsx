import { generatedApi } from "@boat-rental/api";
import { act } from "@testing-library/react-native";
import { Refusal, renderScreen } from "../../../testing/render";
import { press, settle } from "../../../testing/touch";
import { aBooking } from "../../../testing/trips";
import { CancelScreen } from "./CancelScreen";

test("a refund that falls while the screen is open changes only after the renter is told", async () => {
    let refundCents = 100_000;
    const { store, requests } = await renderScreen(CancelScreen, {
        params: { bookingId: "trip" },
        replies: {
            "GET /bookings/trip": aBooking({ status: "confirmed" }),
            "GET /bookings/trip/cancellation": () => ({
                percent: refundCents / 1000,
                refundCents,
                basis: "tier",
                payers: [{ paymentId: "pix", shareId: null, paidCents: 100_000, refundCents }],
            }),
            "POST /bookings/trip/cancel": new Refusal(409, {
                code: "refund_changed",
                amountCents: 50_000,
                percent: 50,
            }),
        },
    });
    await settle();
    refundCents = 50_000;
    act(() => void store.dispatch(generatedApi.util.invalidateTags(["bookings"])));
    await settle();

    await press("button", "Cancel and refund R$1,000.00");
    await settle();
    await press("button", "Cancel and refund R$500.00");
    const sent = requests.filter(({ body }) => body).map(({ body }) => body.expectedRefundCents);
    expect(sent).toEqual([100_000, 50_000]);
});
