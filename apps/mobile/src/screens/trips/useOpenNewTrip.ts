import type { Booking } from "@boat-rental/api";
import { CommonActions, NavigationContainerRefContext, StackActions, useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { Platform } from "react-native";

/** Goes on to the links or the payment. Going back then leads to the trip, never to the form that made it. */
export function useOpenNewTrip(): (booking: Booking) => void {
    const navigation = useNavigation();
    const root = useContext(NavigationContainerRefContext);

    // Under the stack's own key, the browser's history drops the screens that were left.
    const resetTo = (routes: { name: string }[]): void =>
        navigation.dispatch((stack) => CommonActions.reset({ ...stack, index: routes.length - 1, routes }));

    return ({ id, paymentMode }) => {
        const params = { bookingId: id };
        const trip = [
            { name: "Tabs", state: { routes: [{ name: "MyTrips" }] } },
            { name: "BookingDetail", params },
        ];
        const next = { name: paymentMode === "group" ? "GroupLinks" : "Payment", params };
        if (Platform.OS !== "web" || !root) return resetTo([...trip, next]);

        // A browser's history gains one entry for each change, so the trip has to be a change of its own.
        const stopListening = root.addListener("state", () => {
            stopListening();
            // After the history has taken note, and before the trip is painted.
            queueMicrotask(() => root.dispatch(StackActions.push(next.name, params)));
        });
        resetTo(trip);
    };
}
