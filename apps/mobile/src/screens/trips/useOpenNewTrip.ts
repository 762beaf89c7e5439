import type { Booking } from "@boat-rental/api";
import { CommonActions, NavigationContainerRefContext, StackActions, useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { Platform } from "react-native";
import { useOpenPage } from "./payment/useOpenPage";

export interface NewTripOpener {
    /** Only the trip. Going back then leads to My trips, never to the form that made it. */
    show: (booking: Booking) => void;
    /** The trip, and in front of it what comes next: the group's links, or the payment page. */
    proceed: (booking: Booking) => void;
}

function tripStack(bookingId: string): { name: string; params?: object; state?: object }[] {
    return [
        { name: "Tabs", state: { routes: [{ name: "MyTrips" }] } },
        { name: "BookingDetail", params: { bookingId } },
    ];
}

export function useOpenNewTrip(): NewTripOpener {
    const navigation = useNavigation();
    const root = useContext(NavigationContainerRefContext);
    const openPage = useOpenPage();

    // Under the stack's own key, the browser's history drops the screens that were left.
    const resetTo = (routes: { name: string }[]): void =>
        navigation.dispatch((stack) => CommonActions.reset({ ...stack, index: routes.length - 1, routes }));
    const show = ({ id }: Booking): void => resetTo(tripStack(id));

    const showLinks = (booking: Booking): void => {
        const links = { name: "GroupLinks", params: { bookingId: booking.id } };
        if (Platform.OS !== "web" || !root) return resetTo([...tripStack(booking.id), links]);

        // A browser's history gains one entry for each change, so the trip has to be a change of its own.
        const stopListening = root.addListener("state", () => {
            stopListening();
            // After the history has taken note, and before the trip is painted.
            queueMicrotask(() => root.dispatch(StackActions.push(links.name, links.params)));
        });
        show(booking);
    };

    return {
        show,
        proceed(booking) {
            if (booking.shares.length > 0) return showLinks(booking);
            // After a slow answer a browser blocks the page unannounced. The trip's own Pay button is then in view.
            if (booking.paymentMode !== "group" && booking.standing.can.pay) openPage(booking.paymentUrl);
            show(booking);
        },
    };
}
