import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";

/** Goes on to the links or the payment. Going back then leads to the trip, never to the form that made it. */
export function useOpenNewTrip(): (booking: Booking) => void {
    const navigation = useNavigation();
    return ({ id, paymentMode }) => {
        const params = { bookingId: id };
        navigation.reset({
            index: 2,
            routes: [
                { name: "Tabs", state: { routes: [{ name: "MyTrips" }] } },
                { name: "BookingDetail", params },
                { name: paymentMode === "group" ? "GroupLinks" : "Payment", params },
            ],
        });
    };
}
